from typing import Any

from django.urls import reverse
from rest_framework import serializers

from crew_forms.models import FormAssignment, FormTemplate
from crew_forms.serializers import AssignedTemplateSerializer, StoredAnswersField, StoredTemplateFieldsField
from integration.serializers.base import RecordSerializer, ReferenceField, UserRecordSerializer


class FormTemplateSerializer(RecordSerializer):
    """Replacing a template does not change the forms that are already assigned."""

    fields = StoredTemplateFieldsField()  # type: ignore[assignment]

    class Meta:
        model = FormTemplate
        fields = ["id", "external_id", "title", "fields"]


class FormAssignmentSerializer(UserRecordSerializer):
    """A form given to one user. Once the user has started it, only dueDate can change."""

    template_external_id = ReferenceField(source="template", queryset=FormTemplate.objects.all())
    template = AssignedTemplateSerializer(source="*", read_only=True, help_text="As it was when it was assigned.")
    answers = StoredAnswersField(read_only=True, help_text="By field key. Empty while the status is draft.")
    attested = serializers.BooleanField(source="is_attested", read_only=True)
    signature_urls = serializers.SerializerMethodField(help_text="By field key, the path of each signature image.")

    class Meta:
        model = FormAssignment
        fields = [
            *["id", "external_id", "user_external_id", "template_external_id", "template", "kind", "due_date"],
            *["status", "revision", "answers", "signer_name", "attested", "signed_at", "submitted_at"],
            *["staff_comment", "signature_urls"],
        ]

    def to_representation(self, instance: FormAssignment) -> dict[str, Any]:
        data = super().to_representation(instance)
        # A draft is the user's own until it is submitted.
        if instance.status == FormAssignment.Status.DRAFT:
            data.update(answers={}, signerName="", attested=False, signatureUrls={})
        return data

    def get_signature_urls(self, form: FormAssignment) -> dict[str, str]:
        return {
            signature.key: reverse("integration:signature", args=[form.id, signature.id])
            for signature in form.signatures.all()
            if form.answers.get(signature.key) == signature.marker
        }
