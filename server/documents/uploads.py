"""Resumable transfer of one file."""

from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from core.errors import ConflictError
from documents.errors import InvalidFileError, TooLargeError, UploadNotFoundError
from documents.limits import (
    MAX_CHUNK_BYTES,
    MAX_FILE_BYTES,
    MAX_OPEN_UPLOAD_BYTES,
    MAX_OPEN_UPLOAD_COUNT,
    UPLOAD_LIFETIME,
)
from documents.models import Upload


def get_upload(*, user: User, upload_id: UUID, for_update: bool = False) -> Upload:
    uploads: QuerySet[Upload] = user.uploads.filter(pk=upload_id, expires_at__gt=timezone.now())
    upload = (uploads.select_for_update() if for_update else uploads).first()
    if upload is None:
        raise UploadNotFoundError(f"upload_id={upload_id} is unknown or expired.")
    return upload


@transaction.atomic
def create_upload(*, user: User, length: int, idempotency_key: UUID | None) -> Upload:
    """The key lives only as long as its upload, so a client whose upload expired can start again with the same key."""
    if length == 0:
        raise InvalidFileError("Upload-Length is 0.", code="file_empty")
    if length > MAX_FILE_BYTES:
        raise TooLargeError(f"length={length} exceeds max_bytes={MAX_FILE_BYTES}.")
    lock_user(user.id)
    user.uploads.filter(expires_at__lte=timezone.now()).delete()
    open_uploads = {upload.idempotency_key: upload for upload in user.uploads.all()}
    if idempotency_key in open_uploads:
        upload = open_uploads[idempotency_key]
        if upload.length != length:
            message = f"key={idempotency_key} was used for length={upload.length}."
            raise ConflictError(message, code="idempotency_key_reused")
        return upload
    reserved_bytes = sum(upload.length for upload in open_uploads.values())
    if reserved_bytes + length > MAX_OPEN_UPLOAD_BYTES or len(open_uploads) >= MAX_OPEN_UPLOAD_COUNT:
        message = f"Open uploads would exceed max_bytes={MAX_OPEN_UPLOAD_BYTES} or max_count={MAX_OPEN_UPLOAD_COUNT}."
        raise ConflictError(message, code="upload_quota_exceeded")
    return user.uploads.create(
        idempotency_key=idempotency_key or uuid4(), length=length, expires_at=timezone.now() + UPLOAD_LIFETIME
    )


@transaction.atomic
def append_chunk(*, user: User, upload_id: UUID, offset: int, content: bytes) -> Upload:
    if len(content) > MAX_CHUNK_BYTES:
        raise TooLargeError(f"chunk_bytes={len(content)} exceeds max_bytes={MAX_CHUNK_BYTES}.", code="chunk_too_large")
    upload = get_upload(user=user, upload_id=upload_id, for_update=True)
    if offset != upload.offset:
        raise ConflictError(f"offset={offset}, expected {upload.offset}.", code="upload_offset_mismatch")
    if offset + len(content) > upload.length:
        raise TooLargeError(f"The chunk ends after length={upload.length}.", code="upload_length_exceeded")
    if content:
        upload.chunks.create(offset=offset, content=content)
        upload.offset += len(content)
        upload.expires_at = timezone.now() + UPLOAD_LIFETIME
        upload.save(update_fields=["offset", "expires_at"])
    return upload


def read_upload(*, user: User, upload_id: UUID) -> ContentFile:
    upload = get_upload(user=user, upload_id=upload_id)
    if upload.offset < upload.length:
        raise ConflictError(f"offset={upload.offset} is less than length={upload.length}.", code="upload_incomplete")
    content = b"".join(upload.chunks.order_by("offset").values_list("content", flat=True))
    if not content:
        raise UploadNotFoundError(f"upload_id={upload_id} was deleted by a concurrent request.")
    return ContentFile(content)


@transaction.atomic
def delete_upload(*, user: User, upload_id: UUID) -> None:
    get_upload(user=user, upload_id=upload_id, for_update=True).delete()
