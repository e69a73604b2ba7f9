"""Find the vocabulary's labels in a block of text, allowing for OCR errors."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, cached_property

from rapidfuzz import fuzz, process
from rapidfuzz.distance import Levenshtein

from extraction.layout import Span
from extraction.text import UNREADABLE, compact_text, fold_text
from extraction.vocabulary import load_vocabulary

# A label of this length is recognised even where OCR dropped the spaces around it.
MIN_UNDELIMITED_LENGTH = 9
MIN_FUZZY_LENGTH = 7
MIN_MID_WORD_LENGTH = 15
# The similarity, from 0 to 100, that text must have to a label. Text that OCR was sure of may differ by one letter.
MIN_SIMILARITY = 72
CONFIDENT_GLYPH_THRESHOLD = 0.8
MASK = "\0"
# OCR reads the № of Cyrillic text as N, Ne or Ng.
NUMBER_SIGN_PATTERN = re.compile(r"№|(?<=[A-Za-z] )#|\bN[°º]|\bN[eg]?(?= [A-Z]{0,4}[ -]?\d{3})|\bN[eg](?=\d)")
# What can follow a label before its value, as in "Date of expiry of certificate (day/month/year)".
HINT_PATTERN = r"(?: ?\([A-Za-z/ ,.-]*\))?"
DATE_TAIL_PATTERN = rf"(?: of (?:the |this )?[A-Za-z]+)?{HINT_PATTERN}"
OWN_DATE_KINDS = ("issue_date", "expiry_date", "validity")
HEAD_WORD = rf"(?:[^\W\d_]++|{UNREADABLE})[ .,'&]{{0,3}}"
HEAD_PATTERN = rf"(?<![^\W\d_])(?:(?:{HEAD_WORD}){{1,5}}/ ?|(?:{UNREADABLE} )+)$"


@dataclass(frozen=True, eq=False)
class Label:
    span: Span
    kind: str

    @cached_property
    def is_embedded(self) -> bool:
        """Whether the label continues a sentence or a name, as in "Maritime Industry Authority"."""
        return re.search(r"(?:[^\W\d_]{2}|['’][sS]) $", self.span.preceding_text[-3:]) is not None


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
    kinds |= {
        compact_text(template.format(subject)): "holder_name"
        for subject in vocabulary["name_subjects"]
        for template in vocabulary["name_templates"]
    }
    kinds |= {compact_text(text): kind for kind, texts in vocabulary["labels"].items() for text in texts}
    # OCR often reads "rn" as "m".
    return {text.replace("rn", "m"): kind for text, kind in kinds.items() if len(text) > 3} | kinds


@cache
def get_fuzzy_labels() -> list[str]:
    return [text for text in get_label_kinds() if len(text) >= MIN_FUZZY_LENGTH]


def find_labels(block_span: Span, masked_text: str) -> list[Label]:
    """masked_text is the text of block_span with MASK in place of the characters that are known to be values."""
    folded = fold_text(masked_text)
    indexes = [index for index, character in enumerate(folded) if character.isalnum() or character == MASK]
    compact = "".join(folded[index] for index in indexes)
    found = [*match_exactly(masked_text, compact, indexes), *match_fuzzily(block_span, compact, indexes)]
    accepted: list[LabelMatch] = []
    for match in sorted(found, key=lambda match: -match.score - get_position_bonus(masked_text, match)):
        is_free = all(match.end <= other.start or other.end <= match.start for other in accepted)
        if is_free and is_label_position(masked_text, match.start, match.end):
            accepted.append(match)
    accepted.sort(key=lambda match: match.start)
    matches = include_translations(merge_translations(accepted, masked_text), masked_text)
    labels = [Label(block_span.slice_text(match.start, match.end), match.kind) for match in matches]
    # After an unknown word, as in "Doctor's name", it is the name of someone else.
    return [
        Label(label.span, "other_text") if label.is_embedded and label.span.text.lower() == "name" else label
        for label in labels
    ]


def get_position_bonus(text: str, match: LabelMatch) -> float:
    """In "Expiry date of certificate", the label is the one that starts the line, not "date of certificate"."""
    starts_line = not text[max(match.start - 2, 0) : match.start].strip(" ").isalpha()
    return min(match.score, 8) if starts_line else 0


def match_exactly(text: str, compact: str, indexes: list[int]) -> Iterator[LabelMatch]:
    """indexes holds the position in text of each character of compact."""
    for sign in NUMBER_SIGN_PATTERN.finditer(text):
        yield LabelMatch(*sign.span(), "bare_number", 1)
    for sign in re.finditer(r"\bN(?=\d{3})", text) if UNREADABLE in text else ():
        yield LabelMatch(*sign.span(), "bare_number", 1)
    for label, kind in get_label_kinds().items():
        for found in re.finditer(label, compact) if label in compact else ():
            start, end = indexes[found.start()], indexes[found.end() - 1] + 1
            is_start, is_end = is_word_boundary(text, start), is_word_boundary(text, end)
            # The last condition keeps "Certificate No" from being found in "Certificate Notes".
            can_be_undelimited = len(label) >= MIN_UNDELIMITED_LENGTH and len(text[start:end].split()[-1]) > 2
            if (is_start and is_end) or (can_be_undelimited and (is_start or is_end)):
                # One more letter is a slash that was misread.
                has_slash = not is_end and is_word_boundary(text, end + 1) and text[end].islower()
                yield LabelMatch(start, end + has_slash, kind, len(label))


def match_fuzzily(block_span: Span, compact: str, indexes: list[int]) -> Iterator[LabelMatch]:
    if block_span.confidence == 1 or len(compact) < MIN_FUZZY_LENGTH - 1:
        return
    labels = get_fuzzy_labels()
    for label, _, _ in process.extract_iter(compact, labels, scorer=fuzz.partial_ratio, score_cutoff=MIN_SIMILARITY):
        alignment = fuzz.partial_ratio_alignment(label, compact)
        if alignment is None or MASK in compact[alignment.dest_start : alignment.dest_end]:
            continue
        start, end = snap_to_words(block_span.text, indexes[alignment.dest_start], indexes[alignment.dest_end - 1] + 1)
        span, kind = block_span.slice_text(start, end), get_label_kinds()[label]
        is_word_start = is_word_boundary(block_span.text, start) or len(label) >= MIN_MID_WORD_LENGTH
        if is_word_start and is_misreading(span, label, kind):
            error_count = Levenshtein.distance(label, compact_text(span.text))
            yield LabelMatch(start, end, kind, len(label) - 2.5 * error_count - 0.5)


def is_misreading(span: Span, label: str, kind: str) -> bool:
    text = compact_text(span.text)
    # Without its word for "number", a label is only the title of the document.
    if kind.endswith("_number") and not re.search(r"\bn[o0ru]|n[o0]\b|numb", fold_text(span.text)):
        return False
    error_count = Levenshtein.distance(label, text)
    doubtful_count = sum(glyph.confidence < CONFIDENT_GLYPH_THRESHOLD for glyph in span.glyphs)
    is_similar = len(label) >= MIN_UNDELIMITED_LENGTH and fuzz.ratio(label, text) >= MIN_SIMILARITY
    return error_count <= 1 or (is_similar and error_count <= 1 + 2 * doubtful_count)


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
            or (generic == "holder_name" and specific in ("surname", "given_name", "middle_name") and "/" in gap)
        ):
            return specific
    return None


def include_translations(matches: list[LabelMatch], text: str) -> list[LabelMatch]:
    """Extend each label over the unknown words that a slash joins to it, which are its translation."""
    extended: list[LabelMatch] = []
    for index, match in enumerate(matches):
        lower_limit = extended[-1].end if extended else 0
        upper_limit = matches[index + 1].start if index + 1 < len(matches) else len(text)
        rest = text[match.end : upper_limit]
        head = re.search(HEAD_PATTERN, text[lower_limit : match.start])
        # After a label in mixed case, a word in capitals is the value.
        word = r"[^\W\d_]+" if text[match.start : match.end].isupper() else r"(?![A-Z]{2})[^\W\d_]+"
        tail = re.match(rf"\.? ?/ ?(?:{word}\b[ .'’/]{{0,3}}){{1,5}}", rest)
        tail = tail or re.match(DATE_TAIL_PATTERN if match.kind in OWN_DATE_KINDS else HINT_PATTERN, rest)
        start = match.start - len(head[0]) if head else match.start
        end = match.end + len(tail[0].rstrip()) if tail else match.end
        extended.append(LabelMatch(start, end, match.kind, match.score))
    return extended
