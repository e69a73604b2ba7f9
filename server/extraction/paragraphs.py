"""Join text fragments into lines and wrapped lines into paragraphs, since labels and values wrap in prose."""

import re
from collections.abc import Sequence

from extraction.layout import Block, join_blocks
from extraction.text import UNREADABLE

# Distances are in line heights.
MAX_SPACE_WIDTH = 0.55
MAX_FRAGMENT_GAP = 1.2
MAX_YEAR_GAP = 2.2
MAX_LINE_PITCH = 1.9
MIN_PROSE_WORD_COUNT = 3
MIN_FULL_LINE_WORD_COUNT = 7
# Matching time grows faster than the length of a paragraph.
MAX_PARAGRAPH_LENGTH = 700


def join_fragments(fragments: Sequence[Block]) -> list[Block]:
    """Return lines from top to bottom."""
    lines: list[Block] = []
    for fragment in sorted(fragments, key=lambda block: block.box.left):
        for index, line in enumerate(lines):
            if separator := get_separator(line, fragment):
                lines[index] = join_blocks(line, separator, fragment)
                break
        else:
            lines.append(fragment)
    return sorted(lines, key=lambda line: line.box.center_y)


def get_separator(line: Block, fragment: Block) -> str | None:
    """Return the whitespace between line and fragment, or None if fragment does not continue line."""
    last, first = line.glyphs[-1].box, fragment.glyphs[0].box
    height = min(last.height, first.height)
    gap = (first.left - last.right) / height
    is_same_row = abs(last.center_y - first.center_y) < 0.35 * height and max(last.height, first.height) < 2 * height
    max_gap = MAX_YEAR_GAP if re.fullmatch(r"\d\d|\d{4}", fragment.text) else MAX_FRAGMENT_GAP
    if not is_same_row or not -0.5 < gap < max_gap:
        return None
    return " " if gap < MAX_SPACE_WIDTH else "\t"


def join_paragraphs(lines: Sequence[Block]) -> list[Block]:
    """lines must be sorted from top to bottom."""
    paragraphs: list[Block] = []
    open_paragraphs: dict[Block, int] = {}
    for line in lines:
        previous_line = next((other for other in open_paragraphs if is_wrapped_onto(other, line)), None)
        if previous_line is None:
            index = len(paragraphs)
            paragraphs.append(line)
        else:
            index = open_paragraphs.pop(previous_line)
            paragraphs[index] = join_blocks(paragraphs[index], "\n", line)
        if is_unfinished_prose(line.text) and not is_full(paragraphs[index]):
            open_paragraphs[line] = index
    return paragraphs


def is_full(paragraph: Block) -> bool:
    return len(paragraph.glyphs) > MAX_PARAGRAPH_LENGTH


def is_unfinished_prose(text: str) -> bool:
    if UNREADABLE in text:
        return False
    lower_case_word_count = len(re.findall(r"(?<!\S)[a-z]{2,}\b", text))
    is_long = len(text.split()) >= MIN_FULL_LINE_WORD_COUNT and lower_case_word_count >= 1
    is_form_row = re.search(r"[a-z.] ?/ ?[A-Z]|[a-z]{3}\.$", text)
    return (lower_case_word_count >= MIN_PROSE_WORD_COUNT or is_long) and not is_form_row


def is_wrapped_onto(line: Block, next_line: Block) -> bool:
    height = max(line.glyphs[0].box.height, next_line.glyphs[0].box.height)
    pitch = (next_line.box.center_y - line.box.center_y) / height
    offset = min(abs(line.box.left - next_line.box.left), abs(line.box.center_x - next_line.box.center_x))
    # Short lines that each start with a capital are the labels of a form.
    is_form_column = next_line.text[0].isupper() and len(line.text.split()) < MIN_FULL_LINE_WORD_COUNT
    return not is_form_column and 0.5 < pitch < MAX_LINE_PITCH and offset < 2 * height
