"""Give each printed date a value and a role (the kind of its label), using the whole document as context."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date

from extraction.content import PageContent
from extraction.dates import DateMatch
from extraction.fields.candidates import weigh_link
from extraction.fields.date_subjects import calculate_subject_penalty, get_clause_start
from extraction.layout import Span, combine_confidences
from extraction.mrz_zone import MrzZone
from extraction.text import fold_text
from extraction.vocabulary import compile_word_list, contains_word

UNLABELLED = "unlabelled"
PLACE_AND_DATE = "place_and_date"


@dataclass(frozen=True)
class PrintedDate:
    """is_guess means that day and month could be exchanged. weight is 1 for a date directly beside its label."""

    value: date
    span: Span
    role: str
    weight: float
    is_guess: bool
    ocr_confidence: float


def collect_dates(pages: Sequence[PageContent], zone: MrzZone | None, document_type: str) -> list[PrintedDate]:
    matches = [match for page in pages for match in page.dates.values()]
    blocks = [block for page in pages for block in page.blocks]
    prefers_month_first = any(contains_word(block.text, "dates", "month_first_countries") for block in blocks)
    dates: list[PrintedDate] = []
    for page in pages:
        for span, match in page.dates.items():
            value, is_guess = resolve_date(match, matches, zone, prefers_month_first)
            role, weight = get_role(page, span)
            if zone and zone.birth_date and f"{value:%y%m%d}" == f"{zone.birth_date:%y%m%d}":
                role = "birth_date"
            # On the page with the MRZ, these two can only be misread labels.
            elif page.mrz and role in ("birth_date", "extended_date"):
                role = UNLABELLED
            weight -= calculate_subject_penalty(page, span, document_type)
            confidence = combine_confidences(span.block.glyphs[span.start + index] for index in match.digit_indexes)
            dates.append(PrintedDate(value, span, role, weight, is_guess, confidence))
    return assign_range_roles(dates)


def resolve_date(
    match: DateMatch, matches: list[DateMatch], zone: MrzZone | None, prefers_month_first: bool
) -> tuple[date, bool]:
    """Return the date, and whether the order of day and month is a guess."""
    if len(match.interpretations) == 1:
        return match.interpretations[0], False
    day_first, month_first = match.interpretations
    known_dates = {other.interpretations[0] for other in matches if len(other.interpretations) == 1}
    known_dates |= {zone.expiry_date, zone.birth_date or zone.expiry_date} if zone else set()
    # Another date in the same notation shows the order, if it has one interpretation or one that is known.
    is_day_first_votes = {
        other.day_first in known_dates
        for other in matches
        if other.separator == match.separator and (other.day_first in known_dates) != (other.month_first in known_dates)
    }
    if len(is_day_first_votes) == 1:
        return (day_first if is_day_first_votes.pop() else month_first), False
    return (month_first if prefers_month_first else day_first), True


def get_role(page: PageContent, span: Span) -> tuple[str, float]:
    link = page.get_link(span)
    has_place = re.search(r"(?:^|[\t\n])[A-Z][A-Za-z .,]{2,30}, ?$", span.preceding_text)
    if has_place and (link is None or (link.cost > 1.5 and link.label.kind != "birth_date")):
        return PLACE_AND_DATE, 1
    if link is None:
        return ("issue_place" if is_in_issue_statement(page, span) else UNLABELLED), 1
    # In "conducted at Manila from 3 May until 7 May", the verb tells what the dates are of.
    if link.label.kind in ("range_start", "range_end", "bare_date", "validity"):
        clause_start = get_clause_start(span)
        kinds = [
            label.kind
            for label in page.labels
            if label.span.block is span.block and clause_start <= label.span.start < span.start
        ]
        for kind in reversed(kinds):
            if kind == "validity" and link.label.kind == "range_start":
                return "valid_from", 1
            if kind in ("other_date", "extended_date") or (kind == "birth_date" and link.label.kind == "bare_date"):
                return kind, 1
    return link.label.kind, weigh_link(link, 1)


def is_in_issue_statement(page: PageContent, span: Span) -> bool:
    """Whether span is the date of a sentence that starts like "Issued by the Port Authority on"."""
    return any(
        label.kind in ("issued_by", "authority_place")
        and label.span.block is span.block
        and not label.is_embedded
        and re.fullmatch(r"[^\d.]+\son\s", span.block.text[label.span.end : span.start])
        for label in page.labels
    )


def assign_range_roles(dates: list[PrintedDate]) -> list[PrintedDate]:
    """Treat "A to B" as one period: of validity if its label says so, and otherwise of a course or a voyage."""
    result = list(dates)
    for index in range(1, len(dates)):
        first, second = result[index - 1], result[index]
        gap = fold_text(first.span.block.text[first.span.end : second.span.start]).strip(" \t\n.")
        is_range = gap == "-" or compile_word_list("dates", "range_words").fullmatch(gap)
        if first.span.block is not second.span.block or not is_range:
            continue
        is_long = (second.value - first.value).days > 300
        if first.role in ("validity", "valid_from", "expiry_date") or (is_long and first.role != "other_date"):
            result[index - 1] = first if first.role == "issue_date" else replace(first, role="valid_from")
            result[index] = replace(second, role="expiry_date", weight=first.weight)
        elif first.role == "extended_date":
            result[index - 1], result[index] = replace(first, role="other_date"), replace(second, role="extended_date")
        elif first.role != "issue_date":
            result[index - 1], result[index] = replace(first, role="other_date"), replace(second, role="other_date")
    return result
