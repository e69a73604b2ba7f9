"""Check uploaded files by their content and convert them for storage. Call this outside any transaction."""

import hashlib
import re
from collections.abc import Sequence
from contextlib import closing
from dataclasses import dataclass
from threading import Lock

import pypdfium2 as pdfium
from django.core.files import File

from documents.errors import InvalidFileError, TooLargeError
from documents.images import convert_to_jpeg
from documents.limits import MAX_FILE_BYTES, MAX_IMAGE_COUNT

JPEG_MIME = "image/jpeg"
PDF_MIME = "application/pdf"
IMAGE_SIGNATURE_PATTERN = re.compile(rb"\xff\xd8\xff|\x89PNG\r\n\x1a\n|.{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)", re.S)
PDF_HEADER_SEARCH_BYTES = 1024
PDF_TRAILER_SEARCH_BYTES = 4096

# PDFium is not thread-safe, even for different documents, and views run on threads.
pdfium_lock = Lock()


@dataclass(frozen=True)
class PreparedFiles:
    mime: str
    contents: list[bytes]

    def calculate_digest(self) -> str:
        return hashlib.sha256(b"".join(self.contents)).hexdigest()


def prepare_files(files: Sequence[File]) -> PreparedFiles:
    """Accept up to MAX_IMAGE_COUNT images or one PDF. The name and declared type of a file are ignored."""
    if not files:
        raise InvalidFileError("A document needs at least one file.", code="no_files")
    if len(files) > MAX_IMAGE_COUNT:
        raise InvalidFileError(f"file_count={len(files)} exceeds max_count={MAX_IMAGE_COUNT}.", code="too_many_files")
    contents = [read_content(file, file_index=index) for index, file in enumerate(files)]
    pdf_flags = [is_pdf(content, file_index=index) for index, content in enumerate(contents)]
    if not any(pdf_flags):
        pages = [convert_to_jpeg(content, file_index=index) for index, content in enumerate(contents)]
        return PreparedFiles(JPEG_MIME, pages)
    if len(contents) > 1:
        raise InvalidFileError(f"A PDF must be the only file, but file_count={len(files)}.", code="pdf_not_alone")
    validate_pdf(contents[0])
    return PreparedFiles(PDF_MIME, contents)


def read_content(file: File, *, file_index: int) -> bytes:
    file.seek(0)
    content: bytes = file.read(MAX_FILE_BYTES + 1)
    if not content:
        raise InvalidFileError(f"file_index={file_index} is empty.", code="file_empty")
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError(f"file_index={file_index} exceeds max_bytes={MAX_FILE_BYTES}.")
    return content


def is_pdf(content: bytes, *, file_index: int) -> bool:
    """Return False for a supported image, and raise for any other type."""
    if IMAGE_SIGNATURE_PATTERN.match(content):
        return False
    if b"%PDF-" in content[:PDF_HEADER_SEARCH_BYTES]:
        return True
    raise InvalidFileError(f"file_index={file_index} is not JPEG, PNG, HEIC or PDF.", code="unsupported_file_type")


def validate_pdf(content: bytes) -> None:
    """A PDF is stored byte for byte, which keeps a digital signature valid."""
    # PDFium rebuilds the cross-reference table of some truncated files and opens them with pages missing.
    if b"%%EOF" not in content.rstrip(b"\0 \r\n")[-PDF_TRAILER_SEARCH_BYTES:]:
        raise InvalidFileError("The PDF is truncated.", code="file_damaged")
    try:
        with pdfium_lock, closing(pdfium.PdfDocument(content)) as pdf:
            pdf.get_page_size(0)
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY):
            raise InvalidFileError("The PDF needs a password.", code="pdf_password_protected") from error
        raise InvalidFileError("The PDF is corrupt or has no pages.", code="file_damaged") from error
