"""Locate the lines of an MRZ on a page."""

import re
from dataclasses import dataclass
from datetime import date

from extraction import mrz
from extraction.layout import Block, Glyph, Page, Span

MIN_LINE_LENGTH = 15
MAX_LINE_PITCH = 3
MAX_FOREIGN_CHARACTER_FRACTION = 0.2
NATIONALITY_LENGTH = 3
NUMBER_FIELD_LENGTH = mrz.NUMBER_LENGTH + 1


@dataclass(frozen=True)
class MrzZone:
    """number is None when its check digit fails. number_span includes the check digit."""

    birth_date: date | None
    expiry_date: date
    expiry_span: Span
    number: str | None
    number_span: Span | None
    name: mrz.MrzName | None
    name_span: Span | None


def normalize_line(line: Block) -> Block:
    glyphs = (Glyph(mrz.normalize_character(glyph.character), glyph.box, glyph.confidence) for glyph in line.glyphs)
    return Block(tuple(glyph for glyph in glyphs if glyph.character))


def is_mrz_line(line: Block) -> bool:
    text = normalize_line(line).text if has_mrz_alphabet(line) else ""
    return len(text) >= MIN_LINE_LENGTH and ("<<" in text or mrz.parse_dates(text) is not None)


def has_mrz_alphabet(line: Block) -> bool:
    """Without this test, a long number in a sentence could pass the check digits by chance."""
    return len(re.findall(r"[a-z/.,:-]", line.text)) <= MAX_FOREIGN_CHARACTER_FRACTION * len(line.text)


def find_adjacent_line(line: Block, lines: list[Block], direction: int) -> Block | None:
    """Return the nearest line above (direction -1) or below (direction 1)."""

    def measure_pitch(other: Block) -> float:
        return direction * (other.box.center_y - line.box.center_y) / line.glyphs[0].box.height

    adjacent_lines = [
        other
        for other in lines
        if 0.5 < measure_pitch(other) < MAX_LINE_PITCH and other.box.measure_horizontal_overlap(line.box) > 0
    ]
    return min(adjacent_lines, key=measure_pitch, default=None)


def find_mrz_zone(page: Page, page_lines: list[Block]) -> MrzZone | None:
    lines = [
        line
        for line in map(normalize_line, filter(has_mrz_alphabet, page_lines))
        if len(line.glyphs) >= MIN_LINE_LENGTH
    ]
    for line in lines:
        if dates := mrz.parse_dates(line.text):
            return read_zone(page, line, dates, lines)
    return None


def find_number_span(page: Page, line: Block, starts: list[int]) -> Span | None:
    """Return the number field at the first of starts where its check digit holds, or else at the first."""
    spans = [Span(page, line, start, start + NUMBER_FIELD_LENGTH) for start in starts if start >= 0]
    return max(spans, key=lambda span: mrz.parse_number(span.text) is not None, default=None)


def read_zone(page: Page, line: Block, dates: mrz.MrzDates, lines: list[Block]) -> MrzZone:
    # In the three-line format (TD1) the dates start the middle line, with the number above and the name below.
    has_three_lines = dates.start <= 1
    line_above = find_adjacent_line(line, lines, -1)
    if has_three_lines:
        name_line, nationality = find_adjacent_line(line, lines, 1), None
        number_span = find_number_span(page, line_above, [mrz.TYPE_AND_STATE_LENGTH]) if line_above else None
    else:
        nationality_start = max(dates.start - NATIONALITY_LENGTH, 0)
        name_line, nationality = line_above, line.text[nationality_start : dates.start]
        # OCR can add a character before the line, or miscount the fillers of the nationality "D<<".
        starts = [nationality_start - NUMBER_FIELD_LENGTH, *([0] if "<" in nationality else [])]
        number_span = find_number_span(page, line, starts)
    name = mrz.parse_name(name_line.text, nationality=nationality, line_length=len(line.text)) if name_line else None
    return MrzZone(
        birth_date=dates.birth_date,
        expiry_date=dates.expiry_date,
        expiry_span=Span(page, line, dates.start + 8, dates.start + 14),
        number=mrz.parse_number(number_span.text) if number_span else None,
        number_span=number_span,
        name=name,
        name_span=Span(page, name_line, name.start, name.end) if name_line and name else None,
    )
