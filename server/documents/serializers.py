from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer
from documents.models import Document


class ExtractedValuesSerializer(CamelCaseSerializer):
    number = serializers.CharField()
    issue_date = serializers.DateField(allow_null=True)
    expiry_date = serializers.DateField(allow_null=True)
    authority = serializers.CharField()
    holder_name = serializers.CharField()


class RegionSerializer(CamelCaseSerializer):
    """A rectangle in fractions of the displayed page, from its top left corner."""

    page_index = serializers.IntegerField(help_text="The index of the image, or of the page in the PDF, from 0.")
    x = serializers.FloatField()
    y = serializers.FloatField()
    width = serializers.FloatField()
    height = serializers.FloatField()


class ReadingSerializer(CamelCaseSerializer):
    confidence = serializers.FloatField(help_text="From 0 to 1.")
    is_uncertain = serializers.BooleanField(help_text="The user should be asked to check the value.")
    region = RegionSerializer()


class ReadingsSerializer(CamelCaseSerializer):
    """A field that was not read is absent."""

    number = ReadingSerializer(required=False)
    issue_date = ReadingSerializer(required=False)
    expiry_date = ReadingSerializer(required=False)
    authority = ReadingSerializer(required=False)
    holder_name = ReadingSerializer(required=False)


class DocumentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    type = serializers.ChoiceField(Document.Type.values)
    status = serializers.ChoiceField(Document.Status.values)
    title = serializers.CharField()
    note = serializers.CharField()
    file_keys = serializers.SerializerMethodField(
        help_text="One opaque key per file, which changes with its content. Download a file by its index here."
    )
    mime = serializers.CharField(help_text="image/jpeg or application/pdf; empty for a document with no files.")
    size_bytes = serializers.IntegerField(help_text="The total of the stored files.")
    extracted = ExtractedValuesSerializer(
        source="*", help_text="What was read, until the user confirms; then the confirmed values."
    )
    never_expires = serializers.BooleanField()
    readings = serializers.SerializerMethodField(help_text="Null unless the status is review_needed.")
    reject_reason = serializers.SerializerMethodField(help_text="Null unless the status is rejected.")
    replaces_id = serializers.UUIDField(
        allow_null=True, help_text="The document that this one renews. It is archived when this one is verified."
    )
    archived_at = serializers.DateTimeField(allow_null=True, help_text="If set, not counted and not flagged.")
    created_at = serializers.DateTimeField()

    def get_file_keys(self, document: Document) -> list[str]:
        return [file_key.rpartition("/")[2] for file_key in document.file_keys]

    @extend_schema_field(ReadingsSerializer(allow_null=True))
    def get_readings(self, document: Document) -> dict[str, Any] | None:
        return ReadingsSerializer(document.readings).data if document.status == Document.Status.REVIEW_NEEDED else None

    def get_reject_reason(self, document: Document) -> str | None:
        return document.reject_reason or None


class DocumentCreationSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(Document.Type.values)
    files = serializers.ListField(
        child=serializers.FileField(allow_empty_file=True),
        required=False,
        help_text="Up to 5 images (JPEG, PNG or HEIC) in page order, or 1 PDF; 15 MB each.",
    )
    upload_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="A finished upload, in place of files."
    )
    title = serializers.CharField(
        max_length=MAX_NAME_LENGTH, allow_blank=True, required=False, help_text="A renewal defaults to the old title."
    )
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, required=False)
    replaces_id = serializers.UUIDField(
        required=False,
        allow_null=True,
        help_text="The document to renew, or a rejected one to upload again. A rejected one is archived at once.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("files") and attrs.get("upload_id"):
            raise serializers.ValidationError({"uploadId": "Send files or uploadId, not both."}, code="conflict")
        return attrs


class DocumentConfirmationSerializer(CamelCaseSerializer):
    """An omitted value is confirmed as empty; an omitted title is kept."""

    number = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")
    issue_date = serializers.DateField(allow_null=True, default=None)
    expiry_date = serializers.DateField(allow_null=True, default=None, help_text="Null exactly when neverExpires.")
    authority = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")
    holder_name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")
    never_expires = serializers.BooleanField(default=False)
    title = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, required=False)


class UploadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
