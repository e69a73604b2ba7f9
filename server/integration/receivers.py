from typing import Any

from django.dispatch import receiver

from accounts.models import User
from core.models import BaseModel
from integration.feed import append_event
from integration.serializers.events import DATA_SERIALIZERS
from sync.signals import submission_received


@receiver(submission_received)
def record_submission(event_type: str, user: User, record: BaseModel, **kwargs: Any) -> None:
    append_event(event_type=event_type, user=user, record_id=record.id, data=DATA_SERIALIZERS[event_type](record).data)
