"""Select the holder's name, given names first."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from extraction.content import PageContent
from extraction.fields.candidates import (
    TRAVEL_DOCUMENT_TYPES,
    UNCERTAIN_CONFIDENCE,
    Candidate,
    select_candidate,
    weigh_link,
)
from extraction.fields.mrz_name import verify_mrz_name
from extraction.fields.name_text import MIN_LEGIBLE_CONFIDENCE, cut_name, format_name, repair_capitals
from extraction.fields.neighbours import find_continuation, find_phrases_below
from extraction.layout import Span, merge_boxes
from extraction.mrz_zone import MrzZone
from extraction.result import ExtractedField
from extraction.text import UNREADABLE, collapse_whitespace, compact_text, fold_text, is_latin
from extraction.vocabulary import compile_word_list, contains_word

MIN_WRAPPED_LENGTH = 16
# How far below a cue such as "certify that" the name can be, in line heights.
MAX_CUE_DISTANCE = 5
# A slash between two scripts, and not the one in an abbreviation such as C/E or S/O.
SCRIPT_SEPARATOR = re.compile(r"(?:(?<!\b[A-Z\d])/|/(?![A-Z]{1,2}\b))\s*")


def select_holder_name(pages: Sequence[PageContent], zone: MrzZone | None, document_type: str) -> ExtractedField | None:
    printed = select_split_name(pages) or select_candidate(found for page in pages for found in find_names(page))
    if zone is None or zone.name is None or zone.name_span is None:
        return printed
    # The MRZ leaves out middle names and shortens long ones, so a printed name that contains it is more complete.
    if printed and document_type not in TRAVEL_DOCUMENT_TYPES:
        words = zone.name.given_names + zone.name.surnames
        if all(word.lower() in compact_text(printed.value) for word in words):
            return printed
    verified = verify_mrz_name(pages, zone.name, zone.name_span)
    # Labels on a data page are tiny, so a printed name can lack the part whose label was unreadable.
    is_complete = printed and len(printed.value.split()) == len(zone.name.given_names + zone.name.surnames)
    return verified or (replace(printed, confidence=UNCERTAIN_CONFIDENCE) if printed and is_complete else None)


def find_latin_name(page: PageContent, value: Span) -> Span | None:
    """Return the name in value. A name in two scripts has the Latin form after a slash or on the next line."""
    has_honorific = contains_word(value.text, "names", "honorifics")
    start = 0 if has_honorific else max((slash.end() for slash in SCRIPT_SEPARATOR.finditer(value.text)), default=0)
    name = cut_name(value.slice_text(start, len(value.text)))
    is_latin_mixed_case = is_latin(value.text) and sum(map(str.islower, value.text)) > 2
    if (is_latin_mixed_case and value.confidence > 0.9) or (name and measure_latin_legibility(name) >= 0.93):
        return name
    neighbours = [phrase for phrase in find_phrases_below(page, value, 1.9) if page.get_link(phrase) is None]
    neighbours += [phrase for phrase in page.phrases if phrase.block is value.block and phrase.start > value.end][:1]
    names = [found for found in map(cut_name, neighbours) if found and found.text.isupper() == value.text.isupper()]
    return max([name, *names] if name else names, key=measure_latin_legibility, default=None)


def measure_latin_legibility(name: Span) -> float:
    """OCR reads Cyrillic as the Latin letters of similar shape, and is sometimes sure of them."""
    is_beside_unreadable = UNREADABLE in name.preceding_text[-2:] + name.following_text[:2]
    has_only_lookalikes = re.fullmatch(r"[ABCEHIKMNOPTWXY\s]+", name.text) is not None
    return name.confidence - 0.08 * has_only_lookalikes - 0.2 * is_beside_unreadable


def select_split_name(pages: Sequence[PageContent]) -> ExtractedField | None:
    for page in pages:
        given_name = find_name_part(page, "given_name") or find_name_part(page, "holder_name")
        surname = find_name_part(page, "surname")
        if not given_name or not surname or compact_text(surname.value) in compact_text(given_name.value):
            continue
        parts = [part for part in (given_name, find_name_part(page, "middle_name"), surname) if part]
        weakest = min(parts, key=lambda part: part.confidence)
        field = select_candidate([replace(weakest, value=" ".join(part.value for part in parts))])
        region = weakest.span.page.calculate_region(merge_boxes(part.span.box for part in parts))
        return replace(field, region=region) if field else None
    return None


def find_name_part(page: PageContent, kind: str) -> Candidate | None:
    for link in page.get_links(kind):
        if name := find_latin_name(page, link.value):
            return Candidate(repair_capitals(collapse_whitespace(name.text).strip(",")), name, weigh_link(link, 1))
    return None


def find_names(page: PageContent) -> Iterator[Candidate]:
    has_surname_label = any(label.kind == "surname" for label in page.labels)
    for link in page.get_links("holder_name", "surname_first_name", "holder_role"):
        # Beside a surname that could not be read, "Name" holds only the given name.
        if (name := find_latin_name(page, link.value)) and (" " in name.text or not has_surname_label):
            # An official's name is labelled "Name" too, but further down.
            rank_penalty = 0.06 * sum(other.value.box.top < name.box.top for other in page.get_links("holder_name"))
            weight = weigh_link(link, 0.8 if link.label.kind == "holder_role" else 1) - rank_penalty
            lines = [name, *(find_continuation(page, name) if len(name.text) >= MIN_WRAPPED_LENGTH else ())]
            yield Candidate(format_name(" ".join(line.text for line in lines if cut_name(line))), name, weight)
    for link in page.get_links("name_cue"):
        if link.value.block is not link.label.span.block and (name := find_latin_name(page, link.value)):
            yield Candidate(format_name(name.text), name, weigh_link(link, 0.9))
    for label in page.labels:
        if label.kind == "name_cue" and (name := find_name_after_cue(page, label.span)):
            # One capitalised word below a cue is more often the next label than a name.
            is_doubtful = name.block is not label.span.block and name.text.istitle() and " " not in name.text
            yield Candidate(format_name(name.text), name, 0.6 if is_doubtful else 0.95)
    for name in find_capitals_in_prose(page):
        yield Candidate(format_name(name.text), name, 0.65)
    for name in find_names_before_cues(page):
        yield Candidate(format_name(name.text), name, 0.72)


def find_name_after_cue(page: PageContent, cue: Span) -> Span | None:
    rest = re.match(r"[\s:,._]*(?:\(name\)\s*)?([^\t]*)", cue.following_text)
    if rest and rest[1] and "\n" not in cue.following_text[: rest.start(1)]:
        start = cue.end + rest.start(1)
        ends = [label.span.start for label in page.labels if label.span.block is cue.block and label.span.start > start]
        trailing_cue = compile_word_list("names", "trailing_cues").search(fold_text(rest[1]))
        ends.append(start + (trailing_cue.start() if trailing_cue else len(rest[1])))
        name = cut_name(Span(cue.page, cue.block, start, min(ends)))
        if name and name.confidence >= MIN_LEGIBLE_CONFIDENCE:
            return cut_at_paragraph_end(name)
    if len(cue.following_text.split("\n")[0].split()) > 3:
        return None
    line_start = cue.preceding_text.rfind("\n") + 1
    for phrase in find_phrases_below(page, Span(cue.page, cue.block, line_start, cue.end), MAX_CUE_DISTANCE):
        link = page.get_link(phrase)
        name = cut_name(phrase) if link is None or link.label.kind == "name_cue" else None
        if name and name.confidence >= MIN_LEGIBLE_CONFIDENCE:
            return find_latin_name(page, phrase)
    return None


def cut_at_paragraph_end(name: Span) -> Span:
    """A name continues on the next line only if its own line is full."""
    first_line = name.slice_text(0, len(name.text.split("\n")[0]))
    is_line_full = name.block.box.right - first_line.box.right < 7 * name.line_height
    return name if is_line_full else first_line


def find_capitals_in_prose(page: PageContent) -> Iterator[Span]:
    """Yield a name in capitals inside a sentence, as in "granted by Ukraine to IRYNA MOROZ, is recognised"."""
    honorific_pattern = compile_word_list("names", "honorifics").pattern
    pattern = rf"\b(?:[Tt]o|that|Dear)\s(?i:{honorific_pattern}\.? )?([A-Z]{{2}}\S*(?:\s[A-Z]{{2}}\S*)+)"
    for block in page.blocks:
        for match in re.finditer(pattern, block.text):
            if name := cut_name(block.slice_text(*match.span(1))):
                yield name


def find_names_before_cues(page: PageContent) -> Iterator[Span]:
    """Yield a name on a line of its own above prose such as "has successfully completed"."""
    cue_pattern = compile_word_list("names", "trailing_cues")
    cues = [block for block in page.blocks if cue_pattern.match(fold_text(block.text)) and block.text[0].islower()]
    for phrase in page.phrases:
        name = cut_name(phrase)
        if name and name.end == phrase.end and any(is_directly_above(name, cue) for cue in cues):
            yield name


def is_directly_above(upper: Span, lower: Span) -> bool:
    gap = lower.box.top - upper.box.bottom
    return -0.5 < gap / upper.line_height < 1.5 and upper.box.measure_horizontal_overlap(lower.box) > 0
