"""Select the document's own number."""

import re
from collections.abc import Iterator, Sequence

from rapidfuzz.distance import Levenshtein

from extraction import mrz
from extraction.content import PageContent
from extraction.fields.candidates import (
    UNCERTAIN_CONFIDENCE,
    VERIFIED_CONFIDENCE,
    Candidate,
    build_field,
    select_candidate,
    weigh_link,
)
from extraction.layout import Span
from extraction.mrz_zone import MrzZone
from extraction.result import ExtractedField
from extraction.text import collapse_whitespace, compact_text, replace_homoglyphs
from extraction.vocabulary import contains_word

TRAVEL_WEIGHTS = {"document_number": 0.95, "bare_number": 0.9}
COMMON_WEIGHTS = {**TRAVEL_WEIGHTS, "reference_number": 0.75, "registration_number": 0.55}
CERTIFICATE_WEIGHTS = {**COMMON_WEIGHTS, "certificate_number": 1.0}
LABEL_WEIGHTS = {
    "passport": {**TRAVEL_WEIGHTS, "passport_number": 1.0},
    "visa": {**TRAVEL_WEIGHTS, "visa_number": 1.0},
    "seaman_book": {**COMMON_WEIGHTS, "book_number": 1.0, "certificate_number": 0.7},
    "coc": {**CERTIFICATE_WEIGHTS, "competency_number": 1.0, "licence_number": 0.85, "endorsement_number": 0.5},
    "coe": {**COMMON_WEIGHTS, "endorsement_number": 1.0, "certificate_number": 0.55, "licence_number": 0.5},
    "medical": CERTIFICATE_WEIGHTS,
    "stcw_basic": CERTIFICATE_WEIGHTS,
    "other": {**CERTIFICATE_WEIGHTS, "endorsement_number": 0.8, "competency_number": 0.6, "licence_number": 0.6},
}
# The MRZ of a visa of these states holds the number of the passport.
PASSPORT_NUMBER_VISA_STATES = {"USA"}
VISA_NUMBER_PATTERN = re.compile(r"[A-Z]{0,3} ?\d{7,9}|[A-Z]\d[A-Z\d]{5,8}")


def select_number(pages: Sequence[PageContent], zone: MrzZone | None, document_type: str) -> ExtractedField | None:
    printed = select_candidate(find_labelled_numbers(pages, LABEL_WEIGHTS[document_type]))
    if zone is None or zone.number_span is None:
        return printed
    if document_type == "visa":
        return printed if printed and not printed.is_uncertain else select_visa_number(pages, zone) or printed
    verified = verify_mrz_number(pages, zone.number, zone.number_span)
    # The MRZ has room for 9 characters, so a longer printed number is more complete.
    if printed and len(compact_text(printed.value)) > mrz.NUMBER_LENGTH and document_type != "passport":
        return printed
    return verified or printed


def clean_number(text: str) -> str:
    latin_text = collapse_whitespace(replace_homoglyphs(text))
    return re.sub(r"(?<=\d)[Oo]+(?=\d)", lambda match: "0" * len(match[0]), re.sub(r" ?([/-]) ?", r"\1", latin_text))


def find_labelled_numbers(pages: Sequence[PageContent], weights: dict[str, float]) -> Iterator[Candidate]:
    for page in pages:
        specific_numbers = {link.value.text for link in page.links if link.label.kind != "bare_number"}
        for link in page.get_links(*weights):
            # A bilingual sentence cites a number twice, and only one of its labels may be in the vocabulary.
            if link.label.kind == "bare_number" and link.label.is_embedded and link.value.text in specific_numbers:
                continue
            weight = weigh_link(link, weights[link.label.kind])
            # After a word that is not a title, as in "Approval No.", it is the number of something else.
            last_word = link.label.span.preceding_text[-20:].rstrip(" .").rpartition(" ")[2]
            if (
                link.label.kind == "bare_number"
                and last_word.isalpha()
                and not contains_word(last_word, "labels", "titles")
            ):
                weight -= 0.3
            if len(compact_text(link.value.text)) < 5:
                weight -= 0.35
            # Of two numbers with equal labels, the document's own is printed first.
            weight -= 0.06 * link.value.region.y + 0.1 * link.value.page.index
            yield Candidate(clean_number(link.value.text), link.value, weight)
        yield from find_title_numbers(page)


def find_title_numbers(page: PageContent) -> Iterator[Candidate]:
    """Yield a number without a label that is in the document's title or alone below it.

    A serial number of the blank form is unlabelled too, but stands in the margin.
    """
    titles = [
        block for block in page.blocks if contains_word(block.text, "labels", "titles") and len(block.text.split()) <= 8
    ]
    for span in page.numbers:
        other_word_count = len(re.findall(r"\w{2,}", span.preceding_text + span.following_text))
        if page.get_link(span) or len(re.findall(r"\d", span.text)) < 5 or other_word_count > 3:
            continue
        for title in titles:
            is_below = other_word_count == 0 and 0 < (span.box.center_y - title.box.center_y) / title.line_height < 3.5
            if title.block is span.block or is_below:
                yield Candidate(clean_number(span.text), span, 0.6)
                break


def get_printed_numbers(pages: Sequence[PageContent]) -> list[tuple[str, Span]]:
    numbers = [(compact_text(clean_number(span.text)).upper(), span) for page in pages for span in page.numbers]
    return [(number, span) for number, span in numbers if number.isascii()]


def verify_mrz_number(pages: Sequence[PageContent], number: str | None, span: Span) -> ExtractedField | None:
    """Compare the MRZ with the printed number, because the check digit misses some errors, such as G for 6."""
    mrz_text = number or span.text[:-1].rstrip("<")
    matches = [
        (printed, printed_span)
        for printed, printed_span in get_printed_numbers(pages)
        if Levenshtein.distance(printed, mrz_text) <= 2 and mrz.is_valid_number(printed, span.text[-1])
    ]
    for printed, printed_span in matches:
        if printed == number:
            return build_field(printed, printed_span, VERIFIED_CONFIDENCE)
    for printed, printed_span in matches:
        if number is None:
            return build_field(printed, printed_span, printed_span.confidence)
        if printed_span.confidence > span.confidence and printed.replace("O", "0") != number:
            return build_field(printed, printed_span, UNCERTAIN_CONFIDENCE)
    return build_field(number, span, 0.7 + 0.25 * span.confidence) if number else None


def select_visa_number(pages: Sequence[PageContent], zone: MrzZone) -> ExtractedField | None:
    """The MRZ of a visa holds either its own number or the passport's, and only the printed text tells which."""
    if zone.number is None or zone.number_span is None:
        return None
    passport_numbers = [
        compact_text(link.value.text).upper() for page in pages for link in page.get_links("passport_number")
    ]
    has_passport_number = any(Levenshtein.distance(number, zone.number) <= 2 for number in passport_numbers)
    is_known_state = zone.name is not None and zone.name.issuing_state in PASSPORT_NUMBER_VISA_STATES
    unlabelled = [
        Candidate(clean_number(span.text), span, 0.78)
        for page in pages
        for span in page.numbers
        if page.get_link(span) is None and VISA_NUMBER_PATTERN.fullmatch(span.text)
    ]
    others = [found for found in unlabelled if Levenshtein.distance(compact_text(found.value).upper(), zone.number) > 3]
    if has_passport_number or is_known_state:
        return select_candidate(others)
    # A visa's own number is printed in its top part, and the passport number among the holder's details.
    first_date_top = min((span.box.top for page in pages for span in page.dates), default=0)
    is_in_heading = any(found not in others and found.span.box.center_y < first_date_top for found in unlabelled)
    if passport_numbers or is_in_heading:
        return verify_mrz_number(pages, zone.number, zone.number_span)
    return None
