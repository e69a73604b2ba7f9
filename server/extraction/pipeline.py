"""The entry point: files in, fields out."""

import time
from collections.abc import Iterator, Sequence
from contextlib import closing
from dataclasses import replace
from pathlib import Path

import pypdfium2 as pdfium

from extraction import pdf, photos
from extraction.content import PageContent, analyze_page
from extraction.fields.candidates import TRAVEL_DOCUMENT_TYPES, UNCERTAIN_CONFIDENCE
from extraction.result import ExtractionResult
from extraction.selection import is_other_document, select_fields

MAX_PAGE_COUNT = 5
# Line detection cannot be interrupted, so none starts in this last part of the timeout.
MAX_RESERVE_SECONDS = 4
RESERVE_FRACTION = 0.25
MIN_TEXT_LAYER_LINK_COUNT = 3


def extract_fields(*, paths: Sequence[Path], document_type: str, timeout_seconds: float) -> ExtractionResult:
    """Read images or one PDF, and return the fields found before timeout_seconds has passed."""
    deadline = time.monotonic() + timeout_seconds - min(MAX_RESERVE_SECONDS, RESERVE_FRACTION * timeout_seconds)
    pages: list[PageContent] = []
    result = ExtractionResult()
    for page in read_pages(paths, document_type, deadline):
        pages.append(page)
        result = select_fields(pages, document_type)
        if is_final(result, document_type) and not is_other_document(page, document_type):
            return result
    if result.expiry_date and time.monotonic() >= deadline:
        # A page that was not read can hold an extension.
        confidence = min(result.expiry_date.confidence, UNCERTAIN_CONFIDENCE)
        return replace(result, expiry_date=replace(result.expiry_date, confidence=confidence))
    return result


def is_final(result: ExtractionResult, document_type: str) -> bool:
    """Whether later pages can add nothing. They can extend the expiry date of any certificate that has one."""
    has_final_expiry = result.never_expires or (document_type in TRAVEL_DOCUMENT_TYPES and result.expiry_date)
    return all((has_final_expiry, result.number, result.issue_date, result.authority, result.holder_name))


def read_pages(paths: Sequence[Path], document_type: str, deadline: float) -> Iterator[PageContent]:
    if paths and is_pdf(paths[0]):
        yield from read_pdf_pages(paths[0], document_type, deadline)
        return
    for index, path in enumerate(paths[:MAX_PAGE_COUNT]):
        if time.monotonic() < deadline:
            photo = photos.load_image(path)
            yield analyze_page(
                photos.read_photo(photo=photo, page_index=index, document_type=document_type, deadline=deadline)
            )


def is_pdf(path: Path) -> bool:
    with path.open("rb") as file:
        return b"%PDF-" in file.read(1024)


def read_pdf_pages(path: Path, document_type: str, deadline: float) -> Iterator[PageContent]:
    with closing(pdfium.PdfDocument(path)) as document:
        document.init_forms()
        for index in range(min(len(document), MAX_PAGE_COUNT)):
            if time.monotonic() < deadline:
                yield read_pdf_page(document[index], index, document_type, deadline)


def read_pdf_page(pdf_page: pdfium.PdfPage, index: int, document_type: str, deadline: float) -> PageContent:
    content = analyze_page(pdf.read_text_layer(pdf_page, index))
    # A scan can have a little text, such as the scanner app's footer, and a font can lack its Unicode mapping.
    is_sparse = len(content.links) < MIN_TEXT_LAYER_LINK_COUNT or not content.dates
    if not content.labels or (is_sparse and pdf.has_large_image(pdf_page)):
        photo = pdf.render_page(pdf_page)
        return analyze_page(
            photos.read_photo(photo=photo, page_index=index, document_type=document_type, deadline=deadline)
        )
    return content
