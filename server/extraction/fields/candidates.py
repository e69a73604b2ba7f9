"""What the field selectors share: candidates, and the choice among them."""

from collections.abc import Iterable
from dataclasses import dataclass

from extraction.layout import Span
from extraction.linking import Link
from extraction.result import ExtractedField
from extraction.text import compact_text

TRAVEL_DOCUMENT_TYPES = ("passport", "visa")
# Below these a field stays empty, because a wrong value is worse than none.
MIN_OCR_CONFIDENCE = 0.68
MIN_WEIGHT = 0.4
UNCERTAIN_CONFIDENCE = 0.6
VERIFIED_CONFIDENCE = 0.99
AMBIGUITY_MARGIN = 0.04


@dataclass(frozen=True)
class Candidate:
    """weight, from 0 to 1, is how sure the rule is that the text of span is this field."""

    value: str
    span: Span
    weight: float
    # Set where only a part of span decides the value.
    partial_confidence: float | None = None

    @property
    def ocr_confidence(self) -> float:
        return self.partial_confidence or self.span.confidence

    @property
    def confidence(self) -> float:
        return min(self.weight, 1) * self.ocr_confidence


def weigh_link(link: Link, kind_weight: float) -> float:
    """Lower kind_weight for a label that is far from its value."""
    return kind_weight - 0.1 * max(link.cost - 1.2, 0) - 0.01 * link.cost


def build_field(value: str, span: Span, confidence: float) -> ExtractedField:
    return ExtractedField(value, round(confidence, 3), span.region)


def select_candidate(candidates: Iterable[Candidate]) -> ExtractedField | None:
    """Return the best candidate. Repeats of a value support it, and a close second score makes it uncertain."""
    groups: dict[str, list[Candidate]] = {}
    for candidate in candidates:
        if candidate.weight >= MIN_WEIGHT:
            groups.setdefault(compact_text(candidate.value), []).append(candidate)
    ranking = sorted(groups.values(), key=score_group, reverse=True)
    if not ranking:
        return None
    best = max(ranking[0], key=lambda candidate: candidate.confidence)
    if len(ranking[0]) == 1 and best.ocr_confidence < MIN_OCR_CONFIDENCE:
        return None
    is_ambiguous = len(ranking) > 1 and score_group(ranking[0]) - score_group(ranking[1]) < AMBIGUITY_MARGIN
    return build_field(best.value, best.span, min(best.confidence, UNCERTAIN_CONFIDENCE if is_ambiguous else 1))


def score_group(group: list[Candidate]) -> float:
    best_score = max(candidate.weight + 0.3 * candidate.ocr_confidence for candidate in group)
    return best_score + (0.04 if len(group) > 1 else 0)
