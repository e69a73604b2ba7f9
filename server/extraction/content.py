"""Analyse one page: its MRZ, labels and values, and which label each value belongs to."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cached_property, partial

from extraction import linking
from extraction.dates import DateMatch, find_dates
from extraction.labels import MASK, Label, find_labels
from extraction.layout import Page, Span
from extraction.linking import GENERIC_KINDS, PROSE_KINDS, Link
from extraction.mrz_zone import MrzZone, find_mrz_zone, is_mrz_line
from extraction.paragraphs import join_fragments, join_paragraphs
from extraction.text import fold_text, replace_homoglyphs
from extraction.vocabulary import compile_word_list, contains_word

DATE_KINDS = {"valid_from", "validity", "range_start", "range_end", "issue_place"}
MIN_NUMBER_DIGIT_COUNT = 3
# Linking is quadratic, and no certificate has this many lines on a page.
MAX_LINE_COUNT = 400

NUMBER_GROUP = r"[^\W_]+(?:(?:[./_–-]{1,2}| ?[/–-] ?(?=[A-Z\d]+\b))[^\W_]+)*"
NUMBER_PATTERN = re.compile(
    rf"(?<![^\W_])(?:[A-Z]{{1,4}}\.? ){{0,2}}(?=[\w./–-]*\d){NUMBER_GROUP}(?: (?=[\w./-]*\d){NUMBER_GROUP})*"
)


@dataclass(frozen=True)
class PageContent:
    """blocks are whole paragraphs from top to bottom. phrases are the parts of lines that are not labels or dates."""

    blocks: list[Span]
    mrz: MrzZone | None
    labels: list[Label]
    dates: dict[Span, DateMatch]
    numbers: list[Span]
    phrases: list[Span]
    links: list[Link]

    @cached_property
    def links_by_value(self) -> dict[Span, Link]:
        return {link.value: link for link in self.links}

    def get_link(self, value: Span) -> Link | None:
        return self.links_by_value.get(value)

    def get_links(self, *kinds: str) -> list[Link]:
        return [link for link in self.links if link.label.kind in kinds]


def analyze_page(page: Page) -> PageContent:
    lines = join_fragments(page.lines[:MAX_LINE_COUNT])
    paragraphs = join_paragraphs([line for line in lines if not is_mrz_line(line)])
    blocks = [Span(page, paragraph, 0, len(paragraph.text)) for paragraph in paragraphs]
    dates = {block.slice_text(found.start, found.end): found for block in blocks for found in find_dates(block.text)}
    labels = [label for block in blocks for label in find_labels(block, mask_text(block, dates))]
    number_labels = [label for label in labels if label.kind.endswith("_number")]
    date_labels = [label for label in labels if label.kind.endswith("_date") or label.kind in DATE_KINDS]
    captions = [label for label in labels if is_caption(label)]
    text_labels = [label for label in captions if label not in number_labels and label not in date_labels]
    non_numbers = [*dates, *(label.span for label in labels)]
    non_phrases = [*dates, *(label.span for label in captions)]
    numbers = [number for block in blocks for number in find_numbers(block, mask_text(block, non_numbers))]
    phrases = [phrase for block in blocks for phrase in find_phrases(block, mask_text(block, non_phrases))]
    durations = [duration for block in blocks for duration in find_unlimited_values(block)]
    link = partial(linking.link_values, all_labels=captions)
    link_dates = partial(
        link, labels=date_labels, values=[*dates, *durations], calculate_pair_cost=linking.calculate_date_cost
    )
    link_numbers = partial(
        link, labels=number_labels, values=numbers, calculate_pair_cost=linking.calculate_number_cost
    )
    link_phrases = partial(link, labels=text_labels, values=phrases, calculate_pair_cost=linking.calculate_phrase_cost)
    # Dates and numbers are easy to recognise, so a first pass over them shows how the page arranges its fields.
    arrangement = linking.find_usual_arrangement(link_dates() + link_numbers())
    links = [
        found for step in (link_dates, link_numbers, link_phrases) for found in step(usual_arrangement=arrangement)
    ]
    return PageContent(blocks, find_mrz_zone(page, lines), labels, dates, numbers, phrases, links)


def is_caption(label: Label) -> bool:
    """Whether the label introduces a value, and is not a word inside a sentence or a name."""
    following_text = label.span.following_text
    if label.kind in PROSE_KINDS or re.match(r"\.? ?:", following_text):
        return True
    # Words such as "van" and "del" are also parts of names.
    if label.kind in GENERIC_KINDS and (
        re.search(r"[\w.] $", label.span.preceding_text) or re.match(r" [A-Z]", following_text)
    ):
        return False
    # "Seafarer Medical Certificate" and "AUTORIDAD MARÍTIMA" are headings.
    is_heading = re.fullmatch(r"[A-Z]+ [A-Z]{2}|\w+ [A-Z][a-z]", label.span.text + following_text[:3])
    if is_heading and label.kind in ("authority", "holder_role"):
        return False
    # "Authority" stays the last word of a name when an abbreviation or a translation follows it.
    text = re.split("[(/]", label.span.text)[0].strip() if label.kind == "authority" else label.span.text
    is_one_word = text.isalpha()
    return not (is_one_word and (label.is_embedded or re.match(r" (?:[a-z]{2}|OF\b)|['’][sS]", following_text)))


def mask_text(block: Span, spans: Iterable[Span]) -> str:
    characters = list(block.text)
    for span in spans:
        if span.block is block.block:
            characters[span.start : span.end] = MASK * (span.end - span.start)
    return "".join(characters)


def find_numbers(block: Span, masked_text: str) -> Iterator[Span]:
    for match in NUMBER_PATTERN.finditer(replace_homoglyphs(masked_text)):
        if sum(map(str.isdigit, match[0])) >= MIN_NUMBER_DIGIT_COUNT:
            yield block.slice_text(*match.span())


def find_phrases(block: Span, masked_text: str) -> Iterator[Span]:
    for match in re.finditer(rf"[^\W_][^\t\n:{MASK}]*", masked_text):
        text = match[0]
        # A passport numbers its labels, as in "PRAHA 10. Height".
        if masked_text[match.end() : match.end() + 1] == MASK:
            text = re.sub(r"(?:^|\s)\d\d?\.?\s*$", "", text)
        text = text.rstrip(" /(,;_-")
        if sum(map(str.isalnum, text)) >= 2 or text.isupper():
            yield block.slice_text(match.start(), match.start() + len(text))


def find_unlimited_values(block: Span) -> Iterator[Span]:
    for match in compile_word_list("dates", "unlimited_values").finditer(fold_text(block.text)):
        span = block.slice_text(*match.span())
        clause = re.split(r"[\t\n.;]", span.preceding_text)[-1] + re.split(r"[\t.;]", span.following_text)[0]
        if not contains_word(clause, "dates", "unlimited_subjects"):
            yield span
