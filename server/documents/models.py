from collections.abc import Iterable, Iterator
from datetime import timedelta
from functools import partial
from typing import Any

from django.core.exceptions import ValidationError
from django.core.files.storage import default_storage
from django.db import models, transaction
from django.db.models import F, Q
from django.db.models.signals import post_delete, pre_delete
from django.dispatch import receiver
from django.utils import timezone

from accounts.models import User
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.models import BaseModel, CompanyRecord
from sync.versions import Resource, register_resource

EXTRACTED_FIELD_NAMES = ("number", "issue_date", "expiry_date", "authority", "holder_name")
CONFIRMED_STATUSES = ("submitted", "verified")


class Document(CompanyRecord):
    class Type(models.TextChoices):
        PASSPORT = "passport"
        SEAMAN_BOOK = "seaman_book", "Seaman's book"
        COC = "coc", "Certificate of competency"
        COE = "coe", "Certificate of endorsement"
        MEDICAL = "medical", "Medical certificate"
        STCW_BASIC = "stcw_basic", "STCW basic training"
        VISA = "visa"
        OTHER = "other"

    class Status(models.TextChoices):
        """The app adds the status uploading, for a document that has not reached the server."""

        EXTRACTING = "extracting"
        REVIEW_NEEDED = "review_needed"
        SUBMITTED = "submitted"
        VERIFIED = "verified"
        REJECTED = "rejected"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="documents")
    type = models.CharField(max_length=20, choices=Type)
    status = models.CharField(max_length=20, choices=Status, default=Status.EXTRACTING, db_index=True)
    title = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    note = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    replaces = models.ForeignKey("self", on_delete=models.SET_NULL, null=True, blank=True, related_name="renewals")

    number = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    issue_date = models.DateField(null=True, blank=True)
    expiry_date = models.DateField(null=True, blank=True)
    never_expires = models.BooleanField(default=False)
    authority = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    holder_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)

    file_keys = models.JSONField(default=list, blank=True, editable=False)
    mime = models.CharField(max_length=40, blank=True, editable=False)
    size_bytes = models.PositiveIntegerField(default=0, editable=False)
    content_digest = models.CharField(max_length=64, blank=True, editable=False)

    extraction_deadline = models.DateTimeField(null=True, blank=True, editable=False)
    readings = models.JSONField(
        default=dict,
        blank=True,
        editable=False,
        help_text="What extraction read, by field name: value, confidence, is_uncertain and region. Written once.",
    )
    changed_field_names = models.JSONField(
        default=list, blank=True, editable=False, help_text="The fields that the seafarer changed when confirming."
    )

    reject_reason = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    submitted_at = models.DateTimeField(null=True, blank=True, editable=False)
    archived_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=~Q(status__in=CONFIRMED_STATUSES)
                | Q(never_expires=True, expiry_date=None)
                | Q(never_expires=False, expiry_date__isnull=False),
                name="confirmed_document_has_validity",
            ),
            models.CheckConstraint(
                condition=~Q(status__in=CONFIRMED_STATUSES)
                | Q(issue_date=None)
                | Q(expiry_date=None)
                | Q(expiry_date__gt=F("issue_date")),
                name="confirmed_document_expires_after_issue",
            ),
        ]

    def __str__(self) -> str:
        return self.title or self.get_type_display()

    def clean(self) -> None:
        errors = dict(self.iterate_date_errors()) if self.status in CONFIRMED_STATUSES else {}
        for predecessor in self.iterate_predecessors():
            if predecessor.pk == self.pk or predecessor.user_id != self.user_id:
                message = f"document_id={predecessor.pk} is this document or belongs to another user."
                errors["replaces"] = ValidationError(message, code="invalid_replacement")
        if errors:
            raise ValidationError(errors)

    def iterate_date_errors(self) -> Iterator[tuple[str, ValidationError]]:
        # The phone's date can be one day ahead of the company's.
        if self.issue_date and self.issue_date > timezone.localdate() + timedelta(days=1):
            yield "issue_date", ValidationError("The issue date is in the future.", code="issue_date_in_future")
        if not self.expiry_date and not self.never_expires:
            message = "An expiry date is required unless the document never expires."
            yield "expiry_date", ValidationError(message, code="expiry_required")
        elif self.expiry_date and self.never_expires:
            message = "A document that never expires has no expiry date."
            yield "expiry_date", ValidationError(message, code="expiry_conflict")
        elif self.expiry_date and self.issue_date and self.expiry_date <= self.issue_date:
            message = "The expiry date must be after the issue date."
            yield "expiry_date", ValidationError(message, code="expiry_not_after_issue")

    def iterate_predecessors(self) -> Iterator["Document"]:
        """Yield the document that this one replaces, then the one that it replaces, and so on."""
        visited_ids = set()
        predecessor = self.replaces
        while predecessor and predecessor.pk not in visited_ids:
            visited_ids.add(predecessor.pk)
            yield predecessor
            predecessor = predecessor.replaces


class Upload(BaseModel):
    """A resumable transfer of one file. It is deleted when it becomes a document."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="uploads", db_index=False)
    idempotency_key = models.UUIDField()
    length = models.PositiveIntegerField()
    offset = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "idempotency_key"], name="upload_key_unique_per_user"),
            models.CheckConstraint(condition=Q(offset__lte=F("length")), name="upload_offset_within_length"),
        ]

    def __str__(self) -> str:
        return f"Upload {self.id}"


class UploadChunk(models.Model):
    """Chunks are rows, so that the bytes and the acknowledged offset are committed together."""

    upload = models.ForeignKey(Upload, on_delete=models.CASCADE, related_name="chunks", db_index=False)
    offset = models.PositiveIntegerField()
    content = models.BinaryField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["upload", "offset"], name="upload_chunk_offset_unique")]

    def __str__(self) -> str:
        return f"Chunk at {self.offset} of upload {self.upload_id}"


def delete_files_on_commit(file_keys: Iterable[str]) -> None:
    for file_key in file_keys:
        transaction.on_commit(partial(default_storage.delete, file_key))


@receiver(pre_delete, sender=Document)
def relink_renewals(instance: Document, **kwargs: Any) -> None:
    """Keep a renewal chain whole when a document in its middle is deleted."""
    instance.renewals.update(replaces=instance.replaces_id)


@receiver(post_delete, sender=Document)
def delete_document_files(instance: Document, **kwargs: Any) -> None:
    delete_files_on_commit(instance.file_keys)


# Readiness items and the medical certificate's status are derived from documents.
DOCUMENT_RESOURCES = [Resource.DOCUMENTS, Resource.ASSIGNMENTS, Resource.HEALTH_RECORDS]
register_resource(Document, DOCUMENT_RESOURCES)
