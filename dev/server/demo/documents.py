from typing import Any

from accounts.models import User
from demo.dates import get_date, get_past_time
from demo.specimens import draw_specimen, get_field_region
from documents.models import EXTRACTED_FIELD_NAMES, Document
from documents.readings import build_reading
from documents.storage import save_with_files
from extraction.result import ExtractedField

Status = Document.Status

SEA_TRANSPORTATION = "Directorate General of Sea Transportation"
IMMIGRATION = "Kantor Imigrasi Semarang"
MARITIME_AUTHORITY = "Maritime Industry Authority"


def load_documents(*, rizky: User, maria: User, applicant: User) -> None:
    load_rizky_documents(rizky)
    load_maria_documents(maria)
    create_document(
        applicant, "passport", "E1170254", "Kantor Imigrasi Makassar", (-300, 3350), status=Status.SUBMITTED
    )


def load_rizky_documents(user: User) -> None:
    old_passport = create_document(
        user, "passport", "B7731046", IMMIGRATION, (-1940, -115), archived_at=get_past_time(days=60)
    )
    create_document(user, "passport", "X0482917", IMMIGRATION, (-150, 1676), page_count=2, replaces=old_passport)
    create_document(user, "seaman_book", "G 084215", "KSOP Tanjung Emas", (-400, 695), page_count=3)
    create_document(user, "coc", "6201234567N20322", SEA_TRANSPORTATION, (-1766, 60), page_count=2)
    create_document(user, "stcw_basic", "6201234567010524", SEA_TRANSPORTATION, (-900, 926), is_pdf=True)
    create_document(
        user,
        "visa",
        "R4410982",
        "US Embassy Jakarta",
        (-12, 1813),
        title="US C1/D crew visa",
        status=Status.REJECTED,
        reject_reason="The photo is cut off",
    )
    medical = create_document(
        user, "medical", "MC-26-11873", "Klinik Pelaut Sehat", (-3, 727), page_count=2, status=Status.REVIEW_NEEDED
    )
    add_readings(medical, uncertain_field_name="authority")


def load_maria_documents(user: User) -> None:
    # The passport outlasts the contract, but by less than 6 months.
    create_document(user, "passport", "P5520318C", "DFA Iloilo", (-3420, 230), page_count=2)
    create_document(user, "seaman_book", "C1290457", MARITIME_AUTHORITY, (-1500, 2150))
    create_document(user, "medical", "PEME-48210", "Harbourside Medical Clinic", (-150, 580), is_pdf=True)
    training = create_document(user, "stcw_basic", "BT-2210-77431", MARITIME_AUTHORITY, (-1838, -12))
    create_document(
        user,
        "coe",
        "SC-0093127",
        "Panama Maritime Authority",
        (-1750, 75),
        title="Flag state endorsement, ship's cook",
    )
    create_document(
        user, "other", "NC3-660412", "Iloilo Culinary Institute", (-2900, None), title="Ship's catering NC III"
    )
    create_document(
        user, "visa", "MCV-7720145", "Australian Home Affairs", (-1120, -25), title="Australian maritime crew visa"
    )
    create_document(
        user,
        "stcw_basic",
        "BT-2609-90215",
        MARITIME_AUTHORITY,
        (-140, 1686),
        status=Status.SUBMITTED,
        replaces=training,
        note="Refresher completed in Manila before joining.",
    )


def create_document(
    user: User,
    document_type: str,
    number: str,
    authority: str,
    validity_offsets: tuple[int, int | None],
    *,
    status: Document.Status = Status.VERIFIED,
    page_count: int = 1,
    is_pdf: bool = False,
    **values: Any,
) -> Document:
    """validity_offsets holds the issue and expiry dates in days from today; None means no expiry."""
    issue_offset, expiry_offset = validity_offsets
    document = Document(
        # Only the documents that the company already holds come from its system.
        external_id=f"{user.external_id}-{number.replace(' ', '')}" if status == Status.VERIFIED else None,
        user=user,
        type=document_type,
        status=status,
        number=number,
        authority=authority,
        holder_name=user.profile.full_name.upper(),
        issue_date=get_date(issue_offset),
        expiry_date=None if expiry_offset is None else get_date(expiry_offset),
        never_expires=expiry_offset is None,
        submitted_at=get_past_time(days=2) if status in (Status.SUBMITTED, Status.REJECTED) else None,
        **values,
    )
    document.full_clean()
    save_with_files(document=document, files=draw_specimen(document, page_count=page_count, is_pdf=is_pdf))
    return document


def add_readings(document: Document, *, uncertain_field_name: str) -> None:
    for name in EXTRACTED_FIELD_NAMES:
        confidence = 0.62 if name == uncertain_field_name else 0.97
        field = ExtractedField(str(getattr(document, name)), confidence, get_field_region(document, name))
        document.readings[name] = build_reading(field)
    document.save()
