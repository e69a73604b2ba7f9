"""Choose the fields of a document from its analysed pages."""

from collections.abc import Sequence

from extraction.content import PageContent
from extraction.fields.authority import select_authority
from extraction.fields.holder_name import select_holder_name
from extraction.fields.number import select_number
from extraction.fields.validity import select_validity
from extraction.result import ExtractionResult


def select_fields(pages: Sequence[PageContent], document_type: str) -> ExtractionResult:
    pages = [page for page in pages if not is_other_document(page, document_type)] or pages
    zone = next((page.mrz for page in pages if page.mrz), None)
    validity = select_validity(pages, zone, document_type)
    holder_name = select_holder_name(pages, zone, document_type)
    return ExtractionResult(
        number=select_number(pages, zone, document_type),
        issue_date=validity.issue_date,
        expiry_date=validity.expiry_date,
        authority=select_authority(pages, document_type, holder_name),
        holder_name=holder_name,
        never_expires=validity.never_expires,
    )


def is_other_document(page: PageContent, document_type: str) -> bool:
    """Whether the page is a visa that was uploaded with a passport, or a passport uploaded with something else."""
    document_code = page.mrz.name.document_code if page.mrz and page.mrz.name else None
    if document_code == "V":
        return document_type not in ("visa", "other")
    # The MRZ of a seaman's book also starts with P.
    return document_code == "P" and document_type not in ("passport", "seaman_book", "other")
