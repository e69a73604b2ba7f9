from django.db import models
from rest_framework.utils.encoders import JSONEncoder

from accounts.models import User
from core.models import BaseModel


class IntegrationKey(BaseModel):
    """The credential of one client system. The secret itself is never stored."""

    name = models.CharField(max_length=100)
    secret_hash = models.CharField(max_length=64, unique=True, editable=False)
    revoked_at = models.DateTimeField(null=True, editable=False)

    # Read by DRF's IsAuthenticated.
    is_authenticated = True

    def __str__(self) -> str:
        return self.name


class Event(models.Model):
    """One submission by a crew member. It holds no personal data, so it outlives an erased user."""

    class Type(models.TextChoices):
        DOCUMENT_SUBMITTED = "document.submitted"
        FORM_SUBMITTED = "form.submitted"
        PROFILE_CHANGE_SUBMITTED = "profile_change.submitted"
        VACANCY_APPLIED = "vacancy.applied"
        AVAILABILITY_CHANGED = "availability.changed"

    type = models.CharField(max_length=40, choices=Type)
    created_at = models.DateTimeField(auto_now_add=True)
    # Both are null until integration.feed numbers the event.
    sequence = models.PositiveBigIntegerField(null=True, unique=True)
    cursor = models.UUIDField(null=True, unique=True)

    def __str__(self) -> str:
        return f"{self.type} {self.id}"


class EventPayload(models.Model):
    """The personal data of an event, as it was submitted. It is deleted with its user."""

    event = models.OneToOneField(Event, on_delete=models.CASCADE, primary_key=True, related_name="payload")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="event_payloads")
    record_id = models.UUIDField()
    data = models.JSONField(encoder=JSONEncoder)

    def __str__(self) -> str:
        return f"Payload of event {self.event_id}"


class EventCounter(models.Model):
    """A single row, whose lock serialises the numbering of events."""

    last_sequence = models.PositiveBigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Last sequence {self.last_sequence}"
