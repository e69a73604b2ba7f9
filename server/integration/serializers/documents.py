from typing import Any

from django.urls import reverse
from rest_framework import serializers
from rest_framework.utils.html import is_html_input

from accounts.models import User
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.naming import convert_to_camel_case
from core.serializers import CamelCaseSerializer
from documents import serializers as app_serializers
from documents.models import EXTRACTED_FIELD_NAMES, Document
from integration.serializers.base import ReferenceField, ValuesSerializer


class DocumentSerializer(app_serializers.DocumentSerializer):
    """A document that crew uploaded or that the company holds."""

    readings = None  # type: ignore[assignment]
    external_id = serializers.CharField(allow_null=True, help_text="Null for a document that crew uploaded.")
    user_external_id = serializers.CharField(source="user.external_id", allow_null=True)
    replaces_external_id = serializers.CharField(source="replaces.external_id", allow_null=True)
    changed_fields = serializers.SerializerMethodField(help_text="The values that the user changed from what was read.")
    file_urls = serializers.SerializerMethodField(help_text="The path of each file, in page order.")

    def get_changed_fields(self, document: Document) -> list[str]:
        return [convert_to_camel_case(name) for name in document.changed_field_names]

    def get_file_urls(self, document: Document) -> list[str]:
        return [reverse("integration:file", args=[document.id, index]) for index in range(len(document.file_keys))]


class DocumentValuesSerializer(ValuesSerializer):
    """In a multipart body, send this as JSON text, or as parts named like extracted.number."""

    class Meta:
        model = Document
        fields = EXTRACTED_FIELD_NAMES

    def get_value(self, dictionary: Any) -> Any:
        if is_html_input(dictionary) and self.field_name in dictionary:
            return dictionary[self.field_name]
        return super().get_value(dictionary)

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, str):
            data = serializers.JSONField(binary=True).run_validation(data)
        return super().to_internal_value(data)


class CompanyDocumentSerializer(CamelCaseSerializer):
    """A verified document that the company holds. Files need a multipart body; without them the stored ones stay."""

    user_external_id = ReferenceField(source="user", queryset=User.objects.all())
    type = serializers.ChoiceField(Document.Type.values)
    status = serializers.ChoiceField([Document.Status.VERIFIED.value], required=False)
    title = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True, allow_null=True)
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True, allow_null=True)
    extracted = DocumentValuesSerializer(source="*")
    never_expires = serializers.BooleanField(
        default=None, allow_null=True, help_text="Defaults to whether expiryDate is null."
    )
    replaces_external_id = ReferenceField(
        source="replaces",
        queryset=Document.objects.all(),
        required=False,
        allow_null=True,
        help_text="The document that this one renews, which is archived.",
    )
    files = serializers.ListField(
        child=serializers.FileField(allow_empty_file=True),
        required=False,
        help_text="Up to 5 images (JPEG, PNG or HEIC) in page order, or 1 PDF; 15 MB each.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {name: value for name, value in attrs.items() if value is not None}


class CorrectedValuesSerializer(CamelCaseSerializer):
    """An omitted value is kept."""

    number = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)
    issue_date = serializers.DateField(required=False, allow_null=True)
    expiry_date = serializers.DateField(required=False, allow_null=True)
    authority = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)
    holder_name = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)


class DocumentCorrectionSerializer(CamelCaseSerializer):
    """An omitted value is kept."""

    type = serializers.ChoiceField(Document.Type.values, required=False)
    title = serializers.CharField(max_length=MAX_NAME_LENGTH, required=False, allow_blank=True)
    extracted = CorrectedValuesSerializer(source="*", required=False)
    never_expires = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs:
            raise serializers.ValidationError("Expected type, title, extracted or neverExpires.", code="required")
        return {"values": attrs}
