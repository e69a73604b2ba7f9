from typing import Any

from rest_framework import serializers

from accounts.models import User
from accounts.services import save_user
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer, NullAsOmittedSerializer
from crew import serializers as app_serializers
from crew.models import MAX_PHONE_LENGTH, CrewProfile, ProfileChange, SeaService
from integration.records import replace_values
from integration.serializers.base import RecordSerializer, UserRecordSerializer

KEPT_IF_OMITTED = "Crew can edit this, so omitting it keeps the stored value."


def build_profile_text_field(name: str) -> serializers.CharField:
    return serializers.CharField(source=f"profile.{name}", default="", allow_blank=True, max_length=MAX_NAME_LENGTH)


class NextOfKinSerializer(NullAsOmittedSerializer, app_serializers.NextOfKinSerializer):
    """Replaces the stored values: an omitted one becomes empty."""


class UserSerializer(RecordSerializer):
    """A crew member's account and profile."""

    full_name = build_profile_text_field("full_name")
    birth_date = serializers.DateField(source="profile.birth_date", default=None, allow_null=True)
    nationality = build_profile_text_field("nationality")
    rank = build_profile_text_field("rank")
    phone = serializers.CharField(
        source="profile.phone", required=False, allow_blank=True, max_length=MAX_PHONE_LENGTH, help_text=KEPT_IF_OMITTED
    )
    address = serializers.CharField(
        source="profile.address",
        required=False,
        allow_blank=True,
        max_length=MAX_TEXT_LENGTH,
        help_text=KEPT_IF_OMITTED,
    )
    next_of_kin = NextOfKinSerializer(source="profile.next_of_kin", required=False, help_text=KEPT_IF_OMITTED)
    available_from = serializers.DateField(source="profile.available_from", read_only=True, allow_null=True)

    class Meta:
        model = User
        fields = [
            *["id", "external_id", "email", "role", "approval_status"],
            *["is_invited", "is_payslip_eligible", "is_finance_eligible"],
            *["full_name", "birth_date", "nationality", "rank", "phone", "address", "next_of_kin", "available_from"],
        ]

    def replace_record(self, record: User, values: dict[str, Any]) -> None:
        profile_values = values.pop("profile")
        # A crew write locks the profile, then needs the user's row to commit; the same order avoids a deadlock.
        stored_profile = CrewProfile.objects.select_for_update().filter(user_id=record.id).first()
        replace_values(record, values, save=lambda: save_user(user=record))
        record.profile = stored_profile or CrewProfile.objects.get(user=record)
        replace_values(record.profile, profile_values)


class SeaServiceSerializer(UserRecordSerializer):
    """One contract served."""

    class Meta:
        model = SeaService
        fields = ["id", "external_id", "user_external_id", "vessel_name", "vessel_type", "rank", "sign_on", "sign_off"]


class ProfileChangeSerializer(CamelCaseSerializer):
    """A crew member's edits. A later revision of the same id supersedes an earlier one."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(ProfileChange.Status.values)
    revision = serializers.IntegerField()
    changes = app_serializers.ProfileEditsSerializer(help_text="Only the values that differ from the profile.")
    reject_reason = serializers.CharField()


class AvailabilitySerializer(CamelCaseSerializer):
    """The date from which a crew member can join."""

    available_from = serializers.DateField(allow_null=True)
