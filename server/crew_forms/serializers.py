from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.limits import MAX_NAME_LENGTH
from core.serializers import CamelCaseSerializer, TimestampField
from crew_forms.models import FormAssignment
from crew_forms.template_fields import MAX_FIELD_COUNT, AnswerField, TemplateFieldSerializer


@extend_schema_field(TemplateFieldSerializer(many=True))
class StoredTemplateFieldsField(serializers.JSONField):
    """Serves the stored JSON as it is: clean_template_fields gave it the documented shape."""


@extend_schema_field(serializers.DictField(child=AnswerField()))
class StoredAnswersField(serializers.JSONField):
    pass


class AssignedTemplateSerializer(CamelCaseSerializer):
    title = serializers.CharField()
    fields = StoredTemplateFieldsField()  # type: ignore[assignment]


class FormSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    template_id = serializers.UUIDField(allow_null=True, help_text="Null once the office has deleted the template.")
    template = AssignedTemplateSerializer(source="*", help_text="The template as it was when the form was assigned.")
    kind = serializers.ChoiceField(FormAssignment.Kind.values)
    due_date = serializers.DateField()
    status = serializers.ChoiceField(FormAssignment.Status.values)
    revision = serializers.IntegerField(help_text="Raised by a submission and by a return, but not by a draft.")
    answers = StoredAnswersField(
        help_text="By field key; an unanswered field is absent. A signature is an opaque marker that changes with "
        "the image, which /forms/{id}/signatures/{key} serves."
    )
    signer_name = serializers.SerializerMethodField()
    attested = serializers.BooleanField(source="is_attested", help_text="Reset when the form is returned.")
    signed_at = serializers.DateTimeField(allow_null=True, help_text="Of the last submission, by the phone's clock.")
    submitted_at = serializers.DateTimeField(allow_null=True, help_text="Of the last submission.")
    staff_comment = serializers.SerializerMethodField(
        help_text="Why staff returned the form. It stays through drafts, until the next submission."
    )

    def get_signer_name(self, form: FormAssignment) -> str | None:
        return form.signer_name or None

    def get_staff_comment(self, form: FormAssignment) -> str | None:
        return form.staff_comment or None


class FormDraftSerializer(CamelCaseSerializer):
    answers = serializers.DictField(
        child=AnswerField(allow_null=True),
        help_text="Replaces all answers. A bool field takes a boolean, a date YYYY-MM-DD, and a signature a PNG data "
        "URL of at most 200 KB, or the served marker to keep the stored image. Null or blank means unanswered. "
        "Errors are keyed answers.KEY, with code required, invalid, invalid_choice, max_length, unknown_field, "
        "invalid_signature or signature_too_large.",
    )
    signer_name = serializers.CharField(
        default="",
        allow_blank=True,
        allow_null=True,
        max_length=MAX_NAME_LENGTH,
        help_text="Required to submit a declaration.",
    )
    attested = serializers.BooleanField(
        source="is_attested", default=False, help_text="Must be true to submit a declaration."
    )
    revision = serializers.IntegerField(
        required=False, help_text="The revision last seen. Any other than the form's gives 409 stale_revision."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs["answers"]) > MAX_FIELD_COUNT:
            message = f"answer_count={len(attrs['answers'])} exceeds {MAX_FIELD_COUNT}."
            raise serializers.ValidationError({"answers": message}, code="too_many_fields")
        # An error names its key, and a key with a lone surrogate cannot be encoded in the response.
        if not all(key.isprintable() for key in attrs["answers"]):
            raise serializers.ValidationError({"answers": "A key has an unprintable character."}, code="invalid")
        return attrs | {"signer_name": attrs["signer_name"] or ""}


class FormSubmitSerializer(FormDraftSerializer):
    signed_at = TimestampField(
        required=False, allow_null=True, help_text="When the user tapped Submit, by the phone's clock."
    )
