from contextlib import suppress
from datetime import timedelta
from typing import Any

from axes.models import AccessAttempt, AccessLog
from celery import shared_task
from celery.signals import worker_ready
from django.conf import settings
from django.contrib.sessions.models import Session as AdminSession
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import Session, SignInCode, User
from accounts.sign_in import MAIL_LIMIT_WINDOW
from operations.health import store_heartbeat
from operations.orphaned_files import delete_orphaned_user_files
from operations.storage import lock_backups, remove_retained_files
from sync.models import IdempotencyRecord

IDEMPOTENCY_RETENTION = timedelta(days=400)
ACCESS_LOG_RETENTION = timedelta(days=90)
DELETE_BATCH_SIZE = 500


@shared_task
def record_heartbeat() -> None:
    """Scheduled by beat and run by a worker, so a live heartbeat shows that both processes work."""
    store_heartbeat()


@worker_ready.connect
def record_first_heartbeat(**kwargs: Any) -> None:
    store_heartbeat()


@shared_task
def delete_expired_records() -> None:
    now = timezone.now()
    # The daily mail limit counts rows, so a code's row is kept for the whole window.
    delete_in_batches(SignInCode.objects.filter(created_at__lt=now - MAIL_LIMIT_WINDOW))
    # An ended session is kept until it expires, so that a phone returning from sea is told the cause.
    delete_in_batches(Session.objects.filter(expires_at__lt=now))
    delete_in_batches(IdempotencyRecord.objects.filter(created_at__lt=now - IDEMPOTENCY_RETENTION))
    delete_in_batches(AdminSession.objects.filter(expire_date__lt=now))
    delete_in_batches(AccessAttempt.objects.filter(attempt_time__lt=now - settings.AXES_COOLOFF_TIME))
    delete_in_batches(AccessLog.objects.filter(attempt_time__lt=now - ACCESS_LOG_RETENTION))
    # A killed backup leaves retained files behind. A running one holds the lock.
    with suppress(BlockingIOError), lock_backups():
        remove_retained_files()


@shared_task
def delete_orphaned_files() -> None:
    """Only the directories of known users are read, so an empty or foreign database deletes nothing."""
    for user in User.objects.only("id"):
        delete_orphaned_user_files(user)


def delete_in_batches(records: QuerySet) -> None:
    """Each batch is its own transaction, which bounds the time for which SQLite's write lock is held."""
    while primary_keys := list(records.values_list("pk", flat=True)[:DELETE_BATCH_SIZE]):
        records.filter(pk__in=primary_keys).delete()
