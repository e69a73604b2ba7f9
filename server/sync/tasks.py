from celery import shared_task
from django.db import transaction
from django.utils import timezone

from sync.models import ResourceVersion
from sync.publisher import publish_change


@shared_task
def announce_scheduled_versions() -> None:
    """Tell open sockets of notices and payslips whose publication time has arrived."""
    with transaction.atomic():
        due_versions = ResourceVersion.objects.filter(scheduled_at__lte=timezone.now())
        for user_id in set(due_versions.values_list("user_id", flat=True)):
            publish_change(user_id=user_id)
        due_versions.update(scheduled_at=None)
