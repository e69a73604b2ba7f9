"""The private files of a document."""

import secrets
from http import HTTPStatus
from pathlib import PurePosixPath

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.http import Http404, HttpResponse
from django.http.request import HttpHeaders
from django.utils.http import content_disposition_header

from documents.byte_ranges import parse_byte_range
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


def build_file_response(*, document: Document, index: int, request_headers: HttpHeaders | None = None) -> HttpResponse:
    """Return one file of the document, or the range that request_headers name. The caller has checked access."""
    if not 0 <= index < len(document.file_keys):
        raise Http404(f"document_id={document.id} has no file at index={index}.")
    file_path = PurePosixPath(document.file_keys[index])
    file_name = f"{document.type}-{index + 1}{file_path.suffix}"
    etag = f'"{file_path.name}"'
    headers = {"Content-Disposition": content_disposition_header(False, file_name), "ETag": etag}
    response = HttpResponse(content_type=document.mime, headers=headers)
    # Under ASGI, FileResponse also reads the whole file into memory, and warns about it.
    with default_storage.open(str(file_path)) as file:
        if request_headers and (offsets := parse_byte_range(request_headers, etag=etag, size_bytes=file.size)):
            file.seek(offsets.start)
            response.content = file.read(len(offsets))
            response.status_code = HTTPStatus.PARTIAL_CONTENT
            response["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{file.size}"
        else:
            response.content = file.read()
    response["Content-Length"] = len(response.content)
    return response
