"""Select the issue date and the expiry date, and decide whether the document never expires."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta

from extraction.content import PageContent
from extraction.fields.candidates import (
    MIN_OCR_CONFIDENCE,
    MIN_WEIGHT,
    TRAVEL_DOCUMENT_TYPES,
    UNCERTAIN_CONFIDENCE,
    VERIFIED_CONFIDENCE,
    Candidate,
    build_field,
    select_candidate,
)
from extraction.fields.printed_dates import PLACE_AND_DATE, UNLABELLED, PrintedDate, collect_dates
from extraction.mrz_zone import MrzZone
from extraction.result import ExtractedField
from extraction.vocabulary import contains_word

ISSUE_WEIGHTS = {
    "issue_date": 1.0,
    "issue_place": 0.92,
    PLACE_AND_DATE: 0.88,
    "valid_from": 0.85,
    "bare_date": 0.8,
    "examination_date": 0.7,
}
EXPIRY_WEIGHTS = {"expiry_date": 1.0, "validity": 0.92, "range_end": 0.88}
# The conventions and amendments that certificates cite are older, and so are most birth dates.
MIN_ISSUE_YEAR = 1980
MAX_VALIDITY_DAYS = 11 * 366
DAYS_PER_YEAR = 365.25


@dataclass(frozen=True)
class Validity:
    issue_date: ExtractedField | None
    expiry_date: ExtractedField | None
    never_expires: bool


def select_validity(pages: Sequence[PageContent], zone: MrzZone | None, document_type: str) -> Validity:
    all_dates = collect_dates(pages, zone, document_type)
    birth_dates = {found.value for found in all_dates if found.role == "birth_date"}
    dates = [
        found
        for found in all_dates
        if found.value.year >= MIN_ISSUE_YEAR and not (found.value in birth_dates and found.role != "issue_date")
    ]
    expiry = select_expiry(dates, zone)
    issue = select_issue(dates, expiry, document_type)
    expiry = select_extension(pages, dates, expiry) or expiry or select_anniversary(dates, issue)
    never_expires = expiry is None and has_unlimited_validity(pages)
    return Validity(flag_guess(issue, dates), flag_guess(expiry, dates), never_expires)


def build_candidate(found: PrintedDate, role_weight: float) -> Candidate:
    return Candidate(found.value.isoformat(), found.span, role_weight + found.weight - 1, found.ocr_confidence)


def flag_guess(field: ExtractedField | None, dates: list[PrintedDate]) -> ExtractedField | None:
    sources = [found for found in dates if field and found.value.isoformat() == field.value]
    if field and sources and all(found.is_guess for found in sources):
        return replace(field, confidence=min(field.confidence, UNCERTAIN_CONFIDENCE))
    return field


def is_anniversary(start: date, end: date) -> bool:
    """Whether end is a whole number of years after start, to within the day by which conventions differ."""
    days = (end - start).days
    return 300 < days <= MAX_VALIDITY_DAYS and abs(days - round(days / DAYS_PER_YEAR) * DAYS_PER_YEAR) < 2


def select_expiry(dates: list[PrintedDate], zone: MrzZone | None) -> ExtractedField | None:
    issue_dates = [found.value for found in dates if found.role in ("issue_date", "valid_from")]
    printed = select_candidate(
        build_candidate(found, EXPIRY_WEIGHTS[found.role])
        for found in dates
        if found.role in EXPIRY_WEIGHTS and (zone or not issue_dates or found.value > min(issue_dates))
    )
    if zone is None:
        return printed
    for found in dates:
        if found.value == zone.expiry_date:
            return build_field(found.value.isoformat(), found.span, VERIFIED_CONFIDENCE)
    # The MRZ passed its check digit, so the printed date wins only where the issue date supports it.
    if printed and any(is_anniversary(issue_date, date.fromisoformat(printed.value)) for issue_date in issue_dates):
        is_mrz_supported = any(is_anniversary(issue_date, zone.expiry_date) for issue_date in issue_dates)
        if not is_mrz_supported:
            return replace(printed, confidence=UNCERTAIN_CONFIDENCE)
    confidence = UNCERTAIN_CONFIDENCE if printed and not printed.is_uncertain else 0.95
    return build_field(zone.expiry_date.isoformat(), zone.expiry_span, confidence)


def select_issue(dates: list[PrintedDate], expiry: ExtractedField | None, document_type: str) -> ExtractedField | None:
    expiry_date = date.fromisoformat(expiry.value) if expiry else None
    is_travel_document = document_type in TRAVEL_DOCUMENT_TYPES
    first_page_index = min((found.span.page.index for found in dates), default=0)
    extension_pages = {found.span.page for found in dates if found.role == "extended_date"}
    # The issuer's time zone can be a day ahead of UTC.
    latest_date = datetime.now(UTC).date() + timedelta(days=1)
    candidates = []
    for found in dates:
        is_extension_entry = found.span.page.index > first_page_index and found.span.page in extension_pages
        if found.value > latest_date or (expiry_date and found.value >= expiry_date) or is_extension_entry:
            continue
        weight = ISSUE_WEIGHTS.get(found.role, 0)
        if found.role == "examination_date" and document_type != "medical":
            weight = 0
        is_supported = expiry_date is not None and is_anniversary(found.value, expiry_date)
        # A visa is often issued before its validity starts, so any other plausible date ranks above "from".
        if document_type == "visa" and found.role == "range_start":
            weight = 0.55
        # The labels of a passport are tiny and often unreadable, but it has only three dates.
        elif is_travel_document and expiry_date and found.role not in ("other_date", "birth_date"):
            is_plausible = (expiry_date - found.value).days <= MAX_VALIDITY_DAYS
            weight = max(weight, 0.85 if is_supported else 0.65) if is_plausible else 0
        elif found.role == UNLABELLED and is_supported:
            weight = 0.62
        # A later page also has the dates of entries, such as an extension or a voyage.
        weight -= 0.15 if found.span.page.index > first_page_index else 0
        candidates.append(build_candidate(found, weight + (0.05 if is_supported and weight > 0 else 0)))
    return select_candidate(candidates)


def select_extension(
    pages: Sequence[PageContent], dates: list[PrintedDate], expiry: ExtractedField | None
) -> ExtractedField | None:
    """Return the latest extension. Below a heading about extension, a plain "valid until" is one too."""
    headings = [
        block
        for page in pages
        for block in page.blocks
        if page.mrz is None and contains_word(block.text, "dates", "extension_headings")
    ]

    def is_extension(found: PrintedDate) -> bool:
        is_below_heading = any(
            heading.page is found.span.page and heading.box.top < found.span.box.bottom for heading in headings
        )
        return found.role == "extended_date" or (is_below_heading and found.role in EXPIRY_WEIGHTS)

    expiry_date = date.fromisoformat(expiry.value) if expiry else date.min
    extensions = [
        found for found in dates if is_extension(found) and found.weight >= MIN_WEIGHT and found.value > expiry_date
    ]
    latest = max(extensions, key=lambda found: found.value, default=None)
    if latest is None:
        return None
    is_legible = latest.ocr_confidence >= MIN_OCR_CONFIDENCE
    confidence = 0.95 * latest.weight * latest.ocr_confidence if is_legible else UNCERTAIN_CONFIDENCE
    return build_field(latest.value.isoformat(), latest.span, confidence)


def select_anniversary(dates: list[PrintedDate], issue: ExtractedField | None) -> ExtractedField | None:
    """Return a date without a readable label that is a whole number of years after the issue date."""
    if issue is None:
        return None
    return select_candidate(
        build_candidate(found, 0.7)
        for found in dates
        if found.role in (UNLABELLED, "bare_date") and is_anniversary(date.fromisoformat(issue.value), found.value)
    )


def has_unlimited_validity(pages: Sequence[PageContent]) -> bool:
    return any(
        any(link.value not in page.dates and link.cost < 2 for link in page.get_links("expiry_date", "validity"))
        or any(contains_word(block.text, "dates", "never_expires_statements") for block in page.blocks)
        for page in pages
    )
