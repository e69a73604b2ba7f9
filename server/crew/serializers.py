from typing import Any

from rest_framework import serializers

from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer
from crew.models import MAX_PHONE_LENGTH
from crew.phones import normalize_phone


class PhoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_phone(super().to_internal_value(data))


class NextOfKinSerializer(CamelCaseSerializer):
    name = serializers.CharField(required=False, allow_blank=True, max_length=MAX_NAME_LENGTH)
    relation = serializers.CharField(required=False, allow_blank=True, max_length=MAX_NAME_LENGTH)
    phone = PhoneField(required=False, allow_blank=True, max_length=MAX_PHONE_LENGTH)


class ProfileEditsSerializer(CamelCaseSerializer):
    """An absent field is unchanged. A field sent with the profile's current value withdraws its pending change."""

    phone = PhoneField(
        required=False,
        allow_blank=True,
        max_length=MAX_PHONE_LENGTH,
        help_text="5 to 18 digits, with an optional +, spaces, hyphens, dots and parentheses; else invalid_phone.",
    )
    address = serializers.CharField(required=False, allow_blank=True, max_length=MAX_TEXT_LENGTH)
    next_of_kin = NextOfKinSerializer(required=False, help_text="Partial in a request; complete in a response.")
    correction_note = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_TEXT_LENGTH,
        help_text="Anything else that is wrong. Replaces the pending note; an empty string withdraws it.",
    )


class ProfileRejectionSerializer(CamelCaseSerializer):
    reason = serializers.CharField(source="reject_reason")
    changes = ProfileEditsSerializer(help_text="The rejected values.")
    rejected_at = serializers.DateTimeField(source="decided_at")


class ProfileSerializer(CamelCaseSerializer):
    """The accepted values, with the edits that await review. Text that the office has not supplied is empty."""

    user_id = serializers.UUIDField(source="user.id")
    email = serializers.CharField(source="user.email")
    full_name = serializers.CharField(source="profile.full_name")
    birth_date = serializers.DateField(source="profile.birth_date", allow_null=True)
    nationality = serializers.CharField(source="profile.nationality")
    rank = serializers.CharField(source="profile.rank")
    phone = serializers.CharField(source="profile.phone")
    address = serializers.CharField(source="profile.address")
    next_of_kin = NextOfKinSerializer(source="profile.next_of_kin")
    available_from = serializers.DateField(
        source="profile.available_from", allow_null=True, help_text="Set by the user. It can be in the past."
    )
    pending_changes = ProfileEditsSerializer(
        source="pending_change.changes", allow_null=True, help_text="Only the fields that await review."
    )
    pending_change_id = serializers.UUIDField(source="pending_change.id", allow_null=True)
    revision = serializers.IntegerField(
        source="pending_change.revision", allow_null=True, help_text="Of the pending change; each edit raises it."
    )
    rejection = ProfileRejectionSerializer(allow_null=True, help_text="The last rejection, until the next edit.")


class AvailabilitySerializer(CamelCaseSerializer):
    available_from = serializers.DateField(allow_null=True, help_text="A past date is accepted; null clears it.")


class SeaServiceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    vessel_name = serializers.CharField()
    vessel_type = serializers.CharField()
    rank = serializers.CharField()
    sign_on = serializers.DateField()
    sign_off = serializers.DateField(allow_null=True, help_text="Null while the contract is open.")
