"""Decide which label each value belongs to. A cost measures how unusual a pair's arrangement is.

Distances are in line heights.
"""

import re
from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from extraction.labels import Label
from extraction.layout import Box, Span

MAX_COST = 3.2
MAX_VERTICAL_GAP = 4
MAX_ROW_OFFSET = 0.95
# A cell can hold a name in two scripts, of which only the second line is readable.
MAX_PHRASE_ROW_OFFSET = 1.5
ARRANGEMENT_BIAS = 0.5
PROSE_KINDS = {"name_cue", "issued_by"}
GENERIC_KINDS = {"bare_number", "bare_date", "range_start", "range_end", "validity"}


class Arrangement(Enum):
    """Where a value is, seen from its label."""

    SAME_LINE = auto()
    RIGHT = auto()
    LEFT = auto()
    BELOW = auto()
    ABOVE = auto()


@dataclass(frozen=True)
class Link:
    label: Label
    value: Span
    cost: float


def get_arrangement(label: Span, value: Span) -> Arrangement:
    is_same_row = abs(label.box.center_y - value.box.center_y) < value.line_height / 2
    if label.block is value.block and is_same_row:
        return Arrangement.SAME_LINE
    if is_same_row or label.box.measure_horizontal_overlap(value.box) < -value.line_height:
        return Arrangement.RIGHT if label.box.left < value.box.left else Arrangement.LEFT
    return Arrangement.BELOW if label.box.center_y < value.box.center_y else Arrangement.ABOVE


def find_usual_arrangement(links: Sequence[Link]) -> Arrangement | None:
    """Return the arrangement that most links share, if there is one."""
    counts = Counter(get_arrangement(link.label.span, link.value) for link in links)
    del counts[Arrangement.SAME_LINE]
    return next((arrangement for arrangement, count in counts.items() if count > max(counts.total() / 2, 1)), None)


def link_values(
    *,
    labels: Sequence[Label],
    values: Sequence[Span],
    all_labels: Sequence[Label],
    calculate_pair_cost: Callable[[Label, Span], float],
    usual_arrangement: Arrangement | None = None,
) -> list[Link]:
    """Pair labels with values, cheapest first, using each once. Any of all_labels can stand between a pair."""
    costs = (
        (label, value, calculate_pair_cost(label, value))
        for label in labels
        for value in values
        if is_near(label.span, value)
    )
    candidates = [
        Link(label, value, cost + calculate_bias(label, value, usual_arrangement))
        for label, value, cost in costs
        if cost <= MAX_COST
    ]
    links: list[Link] = []
    used: set[Label | Span] = set()
    for link in sorted(candidates, key=lambda link: link.cost):
        if used.isdisjoint((link.label, link.value)) and not is_obstructed(link.label, link.value, all_labels):
            links.append(link)
            used.update((link.label, link.value))
    return links


def calculate_bias(label: Label, value: Span, usual_arrangement: Arrangement | None) -> float:
    """Prefer a specific label, and an arrangement that is usual on the page."""
    bias = 0.3 if label.kind in GENERIC_KINDS else 0
    arrangement = get_arrangement(label.span, value)
    if usual_arrangement is None or arrangement == Arrangement.SAME_LINE or label.span.block is value.block:
        return bias
    return bias + (-ARRANGEMENT_BIAS / 2 if arrangement == usual_arrangement else ARRANGEMENT_BIAS)


def is_near(label: Span, value: Span) -> bool:
    return label.box.measure_vertical_overlap(value.box) > -MAX_VERTICAL_GAP * max(label.line_height, value.line_height)


def calculate_date_cost(label: Label, value: Span) -> float:
    """A place can stand between the label and the date, as in "issued at the port of Manila on"."""
    return calculate_cost(label, value, max_gap_word_count=7)


def calculate_number_cost(label: Label, value: Span) -> float:
    return calculate_cost(label, value, max_gap_word_count=1)


def calculate_phrase_cost(label: Label, value: Span) -> float:
    """Any text can be a phrase, so doubt one that is illegible or may be part of the label."""
    cost = calculate_cost(label, value, max_gap_word_count=0, max_row_offset=MAX_PHRASE_ROW_OFFSET)
    cost += 4 * max(0.9 - value.confidence, 0)
    if label.kind.endswith("name") and re.search(r"\d\d", value.text[:8]):
        return float("inf")
    gap = label.span.block.text[label.span.end : value.start]
    is_same_line = get_arrangement(label.span, value) == Arrangement.SAME_LINE
    if is_same_line and label.kind not in PROSE_KINDS and not re.search("[:\t]", gap):
        # Without a separator, text in the label's own case is probably its translation.
        is_distinct = value.text[:2].isupper() or not value.text[:2].isalpha()
        cost += 0 if is_distinct and not label.span.text.isupper() else 1.5 if gap else MAX_COST
    return cost


def calculate_cost(label: Label, value: Span, max_gap_word_count: int, max_row_offset: float = MAX_ROW_OFFSET) -> float:
    cost = calculate_sentence_cost(label.span, value, max_gap_word_count)
    if is_inside_sentence(label):
        return cost
    layout_cost = min(calculate_row_cost(label.span, value, max_row_offset), calculate_column_cost(label.span, value))
    return min(cost, layout_cost + (0.4 if label.is_embedded else 0))


def is_inside_sentence(label: Label) -> bool:
    """A label that more words follow says nothing about the cells around it. A decoy may still claim one."""
    pattern = r" \w" if label.kind in PROSE_KINDS else r",?\s[a-z]+(?: [a-z]|\n)"
    return re.match(pattern, label.span.following_text) is not None and not label.kind.startswith("other")


def calculate_sentence_cost(label: Span, value: Span, max_gap_word_count: int) -> float:
    if label.block is not value.block or value.start < label.end:
        return float("inf")
    gap = label.block.text[label.end : value.start]
    word_count = len(re.findall(r"\w{2,}", gap))
    if word_count > max_gap_word_count or re.search(r"[a-z\d]{4}\.\s[A-Z]", gap):
        return float("inf")
    return 0.1 + 0.2 * word_count + (0.6 if "\n" in gap else 0)


def calculate_row_cost(label: Span, value: Span, max_offset: float) -> float:
    height = max(label.line_height, value.line_height)
    offset = abs(label.box.center_y - value.box.center_y) / height
    gap = -label.box.measure_horizontal_overlap(value.box) / height
    if offset > max_offset or gap < -0.3 or label.block is value.block:
        return float("inf")
    return (0.5 if label.box.left < value.box.left else 1.7) + 1.1 * offset + 0.025 * gap


def calculate_column_cost(label: Span, value: Span) -> float:
    height = max(label.line_height, value.line_height)
    offset = (value.box.center_y - label.box.center_y) / height
    if abs(offset) < 0.4 or label.box.measure_horizontal_overlap(value.box) < -0.5 * height:
        return float("inf")
    if label.block is value.block and offset < 0:
        return float("inf")
    gap = max(-label.box.measure_vertical_overlap(value.box) / height, 0)
    misalignment = min(
        abs(label.box.left - value.box.left),
        abs(label.box.center_x - value.box.center_x),
        abs(label.box.right - value.box.right) + height,
    )
    return (0.8 if offset > 0 else 1.5) + 0.7 * gap + min(0.15 * misalignment / height, 0.9)


def is_obstructed(label: Label, value: Span, all_labels: Sequence[Label]) -> bool:
    """Whether a label of another kind lies between label and value."""
    return any(
        other.kind != label.kind
        and other.kind not in GENERIC_KINDS
        and not other.is_embedded
        and other.span.block is not value.block
        and is_between(label.span.box, other.span.box, value.box)
        for other in all_labels
    )


def is_between(first: Box, middle: Box, last: Box) -> bool:
    if first.measure_horizontal_overlap(last) < 0:
        is_in_row = abs(middle.center_y - last.center_y) < last.height / 2
        return is_in_row and min(first.right, last.right) < middle.center_x < max(first.left, last.left)
    is_in_column = middle.measure_horizontal_overlap(last) > 0 and middle.measure_horizontal_overlap(first) > 0
    return is_in_column and min(first.bottom, last.bottom) < middle.center_y < max(first.top, last.top)
