"""Find the phrases below a value."""

from extraction.content import PageContent
from extraction.layout import Span


def find_phrases_below(page: PageContent, span: Span, max_distance: float) -> list[Span]:
    phrases = [
        phrase
        for phrase in page.phrases
        if 0.5 < (phrase.box.center_y - span.box.center_y) / max(span.line_height, phrase.line_height) < max_distance
        and phrase.box.measure_horizontal_overlap(span.box) > 0
    ]
    return sorted(phrases, key=lambda phrase: phrase.box.top)


def find_continuation(page: PageContent, line: Span) -> list[Span]:
    """Return the second line of a value that wraps: directly below, aligned, in the same size and case."""
    return [
        phrase
        for phrase in page.phrases
        if 0.5 < (phrase.box.center_y - line.box.center_y) / line.line_height < 1.35
        and abs(phrase.box.left - line.box.left) < line.line_height
        and 0.8 < phrase.line_height / line.line_height < 1.25
        and phrase.text.isupper() == line.text.isupper()
        and phrase.confidence > 0.9
        and phrase.text == phrase.block.text
        and page.get_link(phrase) is None
    ][:1]
