from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from axes.models import AccessAttempt, AccessLog
from django.contrib.sessions.backends.db import SessionStore
from django.contrib.sessions.models import Session as AdminSession
from django.utils import timezone

from accounts.models import Session, SignInCode
from accounts.sessions import create_session
from accounts.sign_in import issue_sign_in_code
from operations import tasks
from sync.models import IdempotencyRecord

MARGIN = timedelta(minutes=1)


def create_idempotency_record(user):
    IdempotencyRecord.objects.create(user=user, key=uuid4())


RETENTION_CASES = [
    (SignInCode, lambda user: issue_sign_in_code(email=user.email), timedelta(days=1)),
    (Session, lambda user: create_session(user=user), timedelta(days=400)),
    (IdempotencyRecord, create_idempotency_record, timedelta(days=400)),
    (AdminSession, lambda user: SessionStore().create(), timedelta(hours=12)),
    (AccessAttempt, lambda user: AccessAttempt.objects.create(failures_since_start=1), timedelta(minutes=15)),
    (AccessLog, lambda user: AccessLog.objects.create(), timedelta(days=90)),
]


@pytest.mark.parametrize(("offset", "expected_count"), [(-MARGIN, 1), (MARGIN, 0)])
@pytest.mark.parametrize(("model", "create_record", "retention"), RETENTION_CASES)
def test_record_is_kept_for_exactly_its_retention(seafarer, model, create_record, retention, offset, expected_count):
    create_record(seafarer)

    with time_machine.travel(timezone.now() + retention + offset):
        tasks.delete_expired_records()

    assert model.objects.count() == expected_count


def test_clean_up_continues_past_the_first_batch(seafarer, monkeypatch):
    monkeypatch.setattr(tasks, "DELETE_BATCH_SIZE", 2)
    for _ in range(5):
        create_idempotency_record(seafarer)

    with time_machine.travel(timezone.now() + timedelta(days=401)):
        tasks.delete_expired_records()

    assert not IdempotencyRecord.objects.exists()
