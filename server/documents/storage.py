"""The private files of a document."""

import secrets
from pathlib import PurePosixPath

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.http import Http404, HttpResponse
from django.utils.http import content_disposition_header

from documents.models import Document, delete_files_on_commit
from documents.preparation import PDF_MIME, PreparedFiles


def save_with_files(*, document: Document, files: PreparedFiles) -> None:
    """Save the document with files in place of its current ones. Call it in a transaction, after validation."""
    suffix = ".pdf" if files.mime == PDF_MIME else ".jpg"
    previous_keys = document.file_keys
    document.file_keys = [f"users/{document.user_id}/documents/{secrets.token_hex(12)}{suffix}" for _ in files.contents]
    document.mime = files.mime
    document.size_bytes = sum(map(len, files.contents))
    document.content_digest = files.calculate_digest()
    try:
        for file_key, content in zip(document.file_keys, files.contents, strict=True):
            default_storage.save(file_key, ContentFile(content))
        document.save()
    except Exception:
        for file_key in document.file_keys:
            default_storage.delete(file_key)
        raise
    delete_files_on_commit(previous_keys)


def build_file_response(*, document: Document, index: int) -> HttpResponse:
    """Return one file of the document. The caller has checked access."""
    if not 0 <= index < len(document.file_keys):
        raise Http404(f"document_id={document.id} has no file at index={index}.")
    file_key = document.file_keys[index]
    # Under ASGI, FileResponse also reads the whole file into memory, and warns about it.
    with default_storage.open(file_key) as file:
        content = file.read()
    file_name = f"{document.type}-{index + 1}{PurePosixPath(file_key).suffix}"
    headers = {"Content-Length": len(content), "Content-Disposition": content_disposition_header(False, file_name)}
    return HttpResponse(content, content_type=document.mime, headers=headers)
