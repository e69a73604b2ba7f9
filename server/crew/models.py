from typing import Any

from django.db import models
from django.db.models import F, Q
from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import User
from core.errors import build_field_error
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.models import BaseModel, CompanyRecord
from sync.versions import Resource, register_resource

MAX_PHONE_LENGTH = 50


class CrewProfile(BaseModel):
    """The values that staff have accepted. Only available_from is written directly by the crew member."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="profile")
    full_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    birth_date = models.DateField(null=True, blank=True)
    nationality = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    rank = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    address = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    next_of_kin_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    next_of_kin_relation = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    next_of_kin_phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    available_from = models.DateField(null=True, blank=True)

    def __str__(self) -> str:
        return self.full_name or f"Profile {self.id}"

    @property
    def next_of_kin(self) -> dict[str, str]:
        return {"name": self.next_of_kin_name, "relation": self.next_of_kin_relation, "phone": self.next_of_kin_phone}

    @next_of_kin.setter
    def next_of_kin(self, values: dict[str, str]) -> None:
        self.next_of_kin_name = values.get("name", "")
        self.next_of_kin_relation = values.get("relation", "")
        self.next_of_kin_phone = values.get("phone", "")


class ProfileChange(BaseModel):
    """A crew member's edits, merged into one row until staff decide on it."""

    class Status(models.TextChoices):
        PENDING = "pending"
        ACCEPTED = "accepted"
        REJECTED = "rejected"
        WITHDRAWN = "withdrawn"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="profile_changes")
    status = models.CharField(max_length=20, choices=Status, default=Status.PENDING, db_index=True)
    changes = models.JSONField(
        default=dict, help_text="Any of phone, address, next_of_kin {name, relation, phone} and correction_note."
    )
    revision = models.PositiveIntegerField(default=1, editable=False)
    reject_reason = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    is_rejection_visible = models.BooleanField(default=False, editable=False)
    decided_at = models.DateTimeField(null=True, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"], condition=Q(status="pending"), name="profile_change_one_pending_per_user"
            )
        ]

    def __str__(self) -> str:
        return f"Profile change {self.id}"


class SeaService(CompanyRecord):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sea_service")
    vessel_name = models.CharField(max_length=MAX_NAME_LENGTH)
    vessel_type = models.CharField(max_length=MAX_NAME_LENGTH)
    rank = models.CharField(max_length=MAX_NAME_LENGTH)
    sign_on = models.DateField()
    sign_off = models.DateField(null=True, blank=True)

    class Meta:
        verbose_name_plural = "sea service"
        constraints = [
            models.CheckConstraint(
                condition=Q(sign_off=None) | Q(sign_off__gte=F("sign_on")), name="sea_service_dates_ordered"
            )
        ]

    def __str__(self) -> str:
        return f"{self.vessel_name}, {self.sign_on}"

    def clean(self) -> None:
        if self.sign_on and self.sign_off and self.sign_off < self.sign_on:
            message = f"sign_off={self.sign_off} is before sign_on={self.sign_on}."
            raise build_field_error("sign_off", message, code="before_sign_on")


@receiver(post_save, sender=User)
def create_profile(instance: User, created: bool, raw: bool, **kwargs: Any) -> None:
    # A raw save comes from loaddata, whose dump holds the profiles too.
    if created and not raw:
        CrewProfile.objects.create(user=instance)


register_resource(CrewProfile, [Resource.PROFILE])
register_resource(ProfileChange, [Resource.PROFILE])
register_resource(SeaService, [Resource.SEA_SERVICE])
