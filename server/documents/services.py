"""What crew do to their documents. The office's writes are in staff_services.

A write can reach every document of a renewal chain, so each one locks the user first, which prevents deadlocks.
"""

from collections.abc import Mapping
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from core.errors import ApiError, ConflictError, InvalidTransitionError
from documents.limits import EXTRACTION_TIMEOUT, MAX_DOCUMENT_COUNT
from documents.models import EXTRACTED_FIELD_NAMES, Document
from documents.preparation import PreparedFiles
from documents.readings import load_documents
from documents.storage import save_with_files
from documents.tasks import enqueue_extraction
from documents.uploads import delete_upload
from sync.signals import submission_received

REVIEWED_FIELD_NAMES = (*EXTRACTED_FIELD_NAMES, "never_expires")


def list_documents(*, user: User) -> list[Document]:
    return load_documents(user.documents.order_by("-created_at", "id"))


def get_document(*, user: User, document_id: UUID, for_update: bool = False) -> Document:
    queryset = user.documents.filter(pk=document_id)
    if for_update:
        lock_user(user.id)
        queryset = queryset.select_for_update(no_key=True)
    documents = load_documents(queryset)
    if not documents:
        raise Http404(f"document_id={document_id} does not exist.")
    return documents[0]


def require_status(document: Document, *statuses: Document.Status) -> None:
    if document.status not in statuses:
        raise InvalidTransitionError(
            f"document_id={document.id} has status={document.status}, expected {' or '.join(statuses)}."
        )


def check_document_quota(user: User) -> None:
    lock_user(user.id)
    if user.documents.count() >= MAX_DOCUMENT_COUNT:
        raise ConflictError(f"The user has max_count={MAX_DOCUMENT_COUNT} documents.", code="document_limit_reached")


def mark_archived(document: Document) -> None:
    if document.archived_at is None:
        document.archived_at = timezone.now()
        document.save(update_fields=["archived_at"])


@transaction.atomic
def create_document(
    *,
    user: User,
    document_type: str,
    files: PreparedFiles,
    title: str = "",
    note: str = "",
    replaces_id: UUID | None = None,
    upload_id: UUID | None = None,
) -> Document:
    """Store the result of prepare_files and start extraction. upload_id names the upload that the files came from."""
    check_document_quota(user)
    document = Document(user=user, type=document_type, title=title, note=note)
    if replaces_id:
        link_predecessor(document, replaces_id)
    if upload_id:
        delete_upload(user=user, upload_id=upload_id)
    document.extraction_deadline = timezone.now() + EXTRACTION_TIMEOUT
    save_with_files(document=document, files=files)
    transaction.on_commit(partial(enqueue_extraction, document.id))
    return document


def link_predecessor(document: Document, replaces_id: UUID) -> None:
    """A rejected document is archived at once, and passes on its link to the current document that it was to renew."""
    replaced = document.user.documents.select_for_update(no_key=True).filter(pk=replaces_id).first()
    if replaced is None:
        raise ApiError(f"replaces_id={replaces_id} does not exist.", code="replaced_document_not_found")
    document.replaces = replaced
    if replaced.type == document.type:
        document.title = document.title or replaced.title
    if replaced.status == Document.Status.REJECTED:
        mark_archived(replaced)
        if replaced.replaces and replaced.replaces.archived_at is None:
            document.replaces = replaced.replaces
    # The wrong type can be the reason for a rejection.
    if document.replaces.status != Document.Status.REJECTED and document.replaces.type != document.type:
        message = f"type={document.type}, expected {document.replaces.type} as in the document that it renews."
        raise ApiError(message, code="replaced_type_mismatch")


@transaction.atomic
def confirm_document(*, user: User, document_id: UUID, values: Mapping[str, Any]) -> Document:
    """Send the document to the office. values has each of REVIEWED_FIELD_NAMES, and optionally title."""
    document = get_document(user=user, document_id=document_id, for_update=True)
    require_status(document, Document.Status.REVIEW_NEEDED)
    document.changed_field_names = [name for name in REVIEWED_FIELD_NAMES if values[name] != getattr(document, name)]
    for name in REVIEWED_FIELD_NAMES:
        setattr(document, name, values[name])
    document.title = values.get("title", document.title)
    document.status = Document.Status.SUBMITTED
    document.submitted_at = timezone.now()
    document.full_clean()
    document.save()
    submission_received.send(sender=Document, event_type="document.submitted", user=user, record=document)
    return document


@transaction.atomic
def archive_own_document(*, user: User, document_id: UUID) -> Document:
    document = get_document(user=user, document_id=document_id, for_update=True)
    require_status(document, Document.Status.VERIFIED)
    mark_archived(document)
    return document


@transaction.atomic
def delete_own_document(*, user: User, document_id: UUID) -> None:
    document = get_document(user=user, document_id=document_id, for_update=True)
    if document.status == Document.Status.VERIFIED:
        raise InvalidTransitionError(f"document_id={document_id} has status=verified, so it can only be archived.")
    document.delete()
