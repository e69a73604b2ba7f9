"""Decide which label each value belongs to. A cost measures how unusual a pair's arrangement is.

Distances are in line heights.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from extraction.labels import Label
from extraction.layout import Box, Span

MAX_COST = 3.2
MAX_ROW_OFFSET = 0.95
GENERIC_KINDS = {"bare_number", "bare_date", "range_start", "range_end", "validity"}


@dataclass(frozen=True)
class Link:
    label: Label
    value: Span
    cost: float


def link_values(
    *, labels: Sequence[Label], values: Sequence[Span], all_labels: Sequence[Label], max_gap_word_count: int
) -> list[Link]:
    """Pair labels with values, cheapest first, using each once. Any of all_labels can stand between a pair."""
    links = []
    for label in labels:
        for value in values:
            cost = calculate_cost(label, value, max_gap_word_count)
            if cost <= MAX_COST and not is_obstructed(label, value, all_labels):
                links.append(Link(label, value, cost + (0.3 if label.kind in GENERIC_KINDS else 0)))
    accepted: list[Link] = []
    for link in sorted(links, key=lambda link: link.cost):
        if all(link.label is not other.label and link.value is not other.value for other in accepted):
            accepted.append(link)
    return accepted


def calculate_cost(label: Label, value: Span, max_gap_word_count: int) -> float:
    cost = calculate_sentence_cost(label.span, value, max_gap_word_count)
    # A label that more words follow is part of a sentence, and says nothing about the cells around it.
    if re.match(r",?\s[a-z]+\s[a-z]+", label.span.following_text) and not label.kind.startswith(("other", "birth")):
        return cost
    layout_cost = min(calculate_row_cost(label.span, value), calculate_column_cost(label.span, value))
    return min(cost, layout_cost + (0.4 if label.is_embedded else 0))


def calculate_sentence_cost(label: Span, value: Span, max_gap_word_count: int) -> float:
    if label.block is not value.block or value.start < label.end:
        return float("inf")
    gap = label.block.text[label.end : value.start]
    word_count = len(re.findall(r"\w{2,}", gap))
    if word_count > max_gap_word_count or re.search(r"[a-z\d]{4}\.\s[A-Z]", gap):
        return float("inf")
    return 0.1 + 0.2 * word_count + (0.6 if "\n" in gap else 0)


def calculate_row_cost(label: Span, value: Span) -> float:
    height = max(label.line_height, value.line_height)
    offset = abs(label.box.center_y - value.box.center_y) / height
    gap = -label.box.measure_horizontal_overlap(value.box) / height
    if offset > MAX_ROW_OFFSET or gap < -0.3 or label.block is value.block:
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
