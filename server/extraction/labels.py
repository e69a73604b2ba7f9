"""Find the vocabulary's labels in a block of text, allowing for OCR errors."""

import re
from dataclasses import dataclass
from functools import cache

from rapidfuzz import fuzz, process

from extraction.layout import Span
from extraction.text import compact_text, fold_text
from extraction.vocabulary import load_vocabulary

# A label of this length is recognised even where OCR dropped the spaces around it.
MIN_UNDELIMITED_LENGTH = 9
MIN_FUZZY_LENGTH = 7
# The similarity, from 0 to 100, that text must have to a label. Text that OCR was sure of must be closer.
MIN_SIMILARITY = 74
MIN_CONFIDENT_SIMILARITY = 88
CONFIDENT_GLYPH_THRESHOLD = 0.8
MASK = "\0"


@dataclass(frozen=True)
class Label:
    span: Span
    kind: str

    @property
    def is_embedded(self) -> bool:
        """Whether the label continues a sentence or a name, as in "Maritime Industry Authority"."""
        return re.search(r"[^\W\d_]{2} $", self.span.preceding_text) is not None


@dataclass(frozen=True)
class LabelMatch:
    start: int
    end: int
    kind: str
    score: float


@cache
def get_label_kinds() -> dict[str, str]:
    """Map the compact text of each label to its kind."""
    vocabulary = load_vocabulary("labels")
    kinds = {
        compact_text(template.format(subject)): kind
        for kind, subjects in vocabulary["number_subjects"].items()
        for subject in subjects
        for template in vocabulary["number_templates"]
        # "no" and a short subject would spell ordinary words, such as "nosl".
        if template.startswith("{}") or len(subject) > 3
    }
    return kinds | {compact_text(text): kind for kind, texts in vocabulary["labels"].items() for text in texts}


@cache
def get_fuzzy_labels() -> list[str]:
    return [text for text in get_label_kinds() if len(text) >= MIN_FUZZY_LENGTH]


def find_labels(block_span: Span, masked_text: str) -> list[Label]:
    """masked_text is the text of block_span with MASK in place of the characters that are known to be values."""
    accepted: list[LabelMatch] = []
    for match in sorted(match_labels(block_span, masked_text), key=lambda match: -match.score):
        if all(match.end <= other.start or other.end <= match.start for other in accepted):
            accepted.append(match)
    accepted.sort(key=lambda match: match.start)
    matches = include_translations(merge_translations(accepted, masked_text), masked_text)
    return [Label(block_span.slice_text(match.start, match.end), match.kind) for match in matches]


def match_labels(block_span: Span, text: str) -> list[LabelMatch]:
    folded = fold_text(text)
    indexes = [index for index, character in enumerate(folded) if character.isalnum() or character == MASK]
    compact = "".join(folded[index] for index in indexes)
    matches = [LabelMatch(*sign.span(), "bare_number", 1) for sign in re.finditer(r"№|#|\bN[°º]", text)]
    for label, kind in get_label_kinds().items():
        for found in re.finditer(label, compact) if label in compact else ():
            start, end = indexes[found.start()], indexes[found.end() - 1] + 1
            is_delimited = is_word_boundary(text, start) and is_word_boundary(text, end)
            if (is_delimited or len(label) >= MIN_UNDELIMITED_LENGTH) and is_label_position(text, start, end):
                matches.append(LabelMatch(start, end, kind, len(label)))
    if block_span.confidence == 1 or len(compact) < MIN_FUZZY_LENGTH - 1:
        return matches
    similar = process.extract(
        compact, get_fuzzy_labels(), scorer=fuzz.partial_ratio, score_cutoff=MIN_SIMILARITY, limit=None
    )
    for label, _, _ in similar:
        alignment = fuzz.partial_ratio_alignment(label, compact)
        if alignment and MASK not in (found_text := compact[alignment.dest_start : alignment.dest_end]):
            start, end = snap_to_words(text, indexes[alignment.dest_start], indexes[alignment.dest_end - 1] + 1)
            similarity = min(fuzz.ratio(label, found_text), fuzz.ratio(label, compact_text(text[start:end])) + 5)
            if start < end and similarity >= get_min_similarity(block_span.slice_text(start, end), label):
                score = len(label) * (1 - 2.5 * (1 - similarity / 100)) - 0.5
                if is_label_position(text, start, end):
                    matches.append(LabelMatch(start, end, get_label_kinds()[label], score))
    return matches


def get_min_similarity(span: Span, label: str) -> float:
    is_confident = all(glyph.confidence >= CONFIDENT_GLYPH_THRESHOLD for glyph in span.glyphs)
    return MIN_CONFIDENT_SIMILARITY if is_confident or len(label) < MIN_UNDELIMITED_LENGTH else MIN_SIMILARITY


def is_word_boundary(text: str, index: int) -> bool:
    before, after = text[index - 1 : index], text[index : index + 1]
    return not (before.isalpha() and after.isalpha()) or (before.islower() and after.isupper())


def snap_to_words(text: str, start: int, end: int) -> tuple[int, int]:
    """Move start and end to a word boundary, if there is one within two characters."""

    def snap_index(index: int) -> int:
        nearby = (index + offset for offset in (0, -1, 1, -2, 2) if 0 <= index + offset <= len(text))
        return next((other for other in nearby if is_word_boundary(text, other)), index)

    return snap_index(start), snap_index(end)


def is_label_position(text: str, start: int, end: int) -> bool:
    """Reject a match that crosses a column gap or a colon, or is part of an identifier such as BKKP/SIP/25."""
    is_in_identifier = re.match(r"[/-][A-Z/-]*\d", text[end:]) or re.search(r"\d[/-]$", text[:start])
    return not is_in_identifier and not re.search(r"[\t:]|[a-z]{4}\.\s[A-Z]", text[start:end])


def merge_translations(matches: list[LabelMatch], text: str) -> list[LabelMatch]:
    """Merge neighbours that form one label: the same kind twice, or two kinds of which one is generic."""
    merged: list[LabelMatch] = []
    for match in matches:
        previous = merged[-1] if merged else None
        gap = text[previous.end : match.start] if previous else ""
        if previous and re.fullmatch(r"[ /.,()]*", gap) and (kind := merge_kinds(previous.kind, match.kind, gap)):
            merged[-1] = LabelMatch(previous.start, match.end, kind, previous.score)
        else:
            merged.append(match)
    return merged


def merge_kinds(first: str, second: str, gap: str) -> str | None:
    if first == second and (first != "other_text" or "/" in gap):
        return first
    for generic, specific in ((first, second), (second, first)):
        if (
            (generic == "bare_number" and specific.endswith("_number"))
            or (generic == "bare_date" and specific.endswith("_date"))
            or (generic in ("validity", "range_end") and specific in ("expiry_date", "extended_date"))
            or (generic == "holder_name" and specific in ("surname", "given_name") and "/" in gap)
        ):
            return specific
    return None


def include_translations(matches: list[LabelMatch], text: str) -> list[LabelMatch]:
    """Extend each label over the unknown words that a slash joins to it, which are its translation."""
    extended: list[LabelMatch] = []
    for index, match in enumerate(matches):
        lower_limit = extended[-1].end if extended else 0
        upper_limit = matches[index + 1].start if index + 1 < len(matches) else len(text)
        head = re.search(r"(?:[^\W\d_]+[ .']{0,2}){1,4}/ ?$", text[lower_limit : match.start])
        # After a label in mixed case, a word in capitals is the value.
        word = r"[^\W\d_]+" if text[match.start : match.end].isupper() else r"(?![A-Z]{2})[^\W\d_]+"
        tail = re.match(rf"\.? ?/ ?(?:{word}\b[ .'’/]{{0,3}}){{1,5}}|\(s\)", text[match.end : upper_limit])
        start = match.start - len(head[0]) if head else match.start
        end = match.end + len(tail[0].rstrip()) if tail else match.end
        extended.append(LabelMatch(start, end, match.kind, match.score))
    return extended
