from rest_framework import serializers

from core.limits import MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer


class RevisionSerializer(CamelCaseSerializer):
    """The revision that the decision is about."""

    revision = serializers.IntegerField(
        required=False, allow_null=True, help_text="Any other than the record's gives 409 stale_revision."
    )


class ReasonSerializer(CamelCaseSerializer):
    """The reason is shown to the user."""

    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class ProfileChangeRejectionSerializer(ReasonSerializer, RevisionSerializer):
    pass


class FormReturnSerializer(RevisionSerializer):
    """The comment is shown to the user."""

    comment = serializers.CharField(max_length=MAX_TEXT_LENGTH)
