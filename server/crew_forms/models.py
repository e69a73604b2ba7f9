import uuid
from typing import Any

from django.core.exceptions import ValidationError
from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from accounts.models import User
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.models import BaseModel, CompanyRecord
from crew_forms.template_fields import clean_template_fields
from sync.versions import Resource, register_resource


class FormTemplate(CompanyRecord):
    title = models.CharField(max_length=MAX_NAME_LENGTH)
    fields = models.JSONField(
        default=list,
        blank=True,
        help_text="A list of {key, type, label, required, options, requiredIf: {key, equals}}. "
        "The type is text, date, bool, choice or signature.",
    )

    def __str__(self) -> str:
        return self.title

    def clean(self) -> None:
        try:
            self.fields = clean_template_fields(self.fields)
        except ValidationError as error:
            raise ValidationError({"fields": error}) from error


class FormAssignment(CompanyRecord):
    """A form given to one user. title and fields are copied from the template, whose later edits do not reach it."""

    class Kind(models.TextChoices):
        FORM = "form"
        DECLARATION = "declaration"

    class Status(models.TextChoices):
        ASSIGNED = "assigned"
        DRAFT = "draft"
        SUBMITTED = "submitted"
        ACCEPTED = "accepted"
        RETURNED = "returned"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="form_assignments")
    template = models.ForeignKey(FormTemplate, on_delete=models.SET_NULL, null=True, related_name="assignments")
    kind = models.CharField(max_length=20, choices=Kind, default=Kind.FORM)
    due_date = models.DateField()
    title = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, editable=False)
    fields = models.JSONField(default=list, blank=True, editable=False)
    status = models.CharField(max_length=20, choices=Status, default=Status.ASSIGNED, editable=False, db_index=True)
    revision = models.PositiveIntegerField(default=1, editable=False)
    answers = models.JSONField(default=dict, blank=True, editable=False)
    signer_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, editable=False)
    is_attested = models.BooleanField(default=False, editable=False)
    signed_at = models.DateTimeField(null=True, blank=True, editable=False)
    submitted_at = models.DateTimeField(null=True, blank=True, editable=False)
    staff_comment = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True, editable=False)

    def __str__(self) -> str:
        return self.title

    def save(self, *args: Any, **kwargs: Any) -> None:
        if not kwargs.get("update_fields") and self.template:
            stored_form = FormAssignment.objects.filter(pk=self.pk).first()
            if stored_form is None or (
                stored_form.status == self.Status.ASSIGNED and stored_form.template_id != self.template_id
            ):
                self.title = self.template.title
                self.fields = clean_template_fields(self.template.fields)
                self.revision = stored_form.revision + 1 if stored_form else self.revision
        super().save(*args, **kwargs)

    def clean(self) -> None:
        stored_form = FormAssignment.objects.filter(pk=self.pk).exclude(status=self.Status.ASSIGNED).first()
        if stored_form is None:
            return
        errors = {
            name: ValidationError(f"{name} cannot change once status={stored_form.status}.", code="form_started")
            for name in ("user", "template", "kind")
            if stored_form.serializable_value(name) not in (None, self.serializable_value(name))
        }
        if errors:
            raise ValidationError(errors)


class FormSubmission(BaseModel):
    """What the user submitted at one revision. It is kept when the form is returned and submitted again."""

    form = models.ForeignKey(FormAssignment, on_delete=models.CASCADE, related_name="submissions", db_index=False)
    revision = models.PositiveIntegerField()
    answers = models.JSONField()
    signer_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    is_attested = models.BooleanField()
    signed_at = models.DateTimeField(null=True, help_text="By the phone's clock.")
    submitted_at = models.DateTimeField()
    staff_comment = models.TextField(blank=True, help_text="Why staff returned this submission.")

    class Meta:
        ordering = ["revision"]
        constraints = [models.UniqueConstraint(fields=["form", "revision"], name="form_submission_unique_per_revision")]

    def __str__(self) -> str:
        return f"Submission at revision {self.revision}"


def build_signature_path(signature: "FormSignature", filename: str) -> str:
    return f"users/{signature.form.user_id}/signatures/{uuid.uuid4().hex}.png"


class FormSignature(BaseModel):
    """A signature image. The answers of the form, or of a submission, hold its marker under key."""

    form = models.ForeignKey(FormAssignment, on_delete=models.CASCADE, related_name="signatures", db_index=False)
    key = models.CharField(max_length=MAX_NAME_LENGTH)
    marker = models.CharField(max_length=40)
    file = models.FileField(upload_to=build_signature_path)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["form", "key", "marker"], name="form_signature_unique")]

    def __str__(self) -> str:
        return f"Signature {self.key}"


@receiver(post_delete, sender=FormSignature)
def delete_signature_file(instance: FormSignature, **kwargs: Any) -> None:
    transaction.on_commit(lambda: instance.file.delete(save=False), robust=True)


register_resource(FormAssignment, [Resource.FORMS])
