"""Select the holder's name, given names first."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace

from rapidfuzz.distance import Levenshtein

from extraction.content import PageContent
from extraction.fields.candidates import (
    TRAVEL_DOCUMENT_TYPES,
    UNCERTAIN_CONFIDENCE,
    Candidate,
    build_field,
    select_candidate,
    weigh_link,
)
from extraction.layout import Span, merge_boxes
from extraction.mrz import TO_LETTERS, MrzName
from extraction.mrz_zone import MrzZone
from extraction.result import ExtractedField
from extraction.text import UNREADABLE, collapse_whitespace, compact_text, fold_text, is_latin
from extraction.vocabulary import compile_word_list, contains_word, load_vocabulary

NAME_WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’.-][^\W\d_]+)*\.?,?")
# The MRZ spells Ä, Å, Ö and Ü as AE, AA, OE and UE.
TRANSLITERATED_VOWEL = r"([AOU])[AE]"
MIN_MRZ_LETTER_CONFIDENCE = 0.65
MAX_WORD_COUNT = 7
MIN_LEGIBLE_CONFIDENCE = 0.8
# How far below a cue such as "certify that" the name can be, in line heights.
MAX_CUE_DISTANCE = 5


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


def verify_mrz_name(pages: Sequence[PageContent], name: MrzName, span: Span) -> ExtractedField | None:
    """The name has no check digit, so compare each word with the printed text."""
    printed_words = [
        block.slice_text(*match.span())
        for page in pages
        for block in page.blocks
        for match in re.finditer(r"[^\W\d_]+", block.text)
    ]
    printed_text = " ".join(compact_text(block.text) for page in pages for block in page.blocks).upper()
    last_word = (name.given_names or name.surnames)[-1]
    words, confidences = [], []
    for word in name.given_names + name.surnames:
        start = span.text.translate(TO_LETTERS).index(word)
        word_span = span.slice_text(start, start + len(word))
        is_cut = name.is_truncated and word == last_word
        if (word in printed_text or re.sub(TRANSLITERATED_VOWEL, r"\1", word) in printed_text) and not is_cut:
            words.append(word)
            confidences.append(0.98)
        elif corrected := correct_mrz_word(word, word_span, printed_words, is_cut):
            words.append(corrected)
            confidences.append(UNCERTAIN_CONFIDENCE)
        elif set(word) <= set("KC") and word_span.confidence < 0.9:
            continue  # These are fillers that were read as letters.
        elif any(
            glyph.confidence < MIN_MRZ_LETTER_CONFIDENCE for glyph in word_span.glyphs if glyph.character not in "O0I1"
        ):
            return None
        else:
            words.append(word)
            confidences.append(min(0.85 * word_span.confidence, UNCERTAIN_CONFIDENCE if is_cut else 1))
    return build_field(" ".join(words), span, min(confidences)) if words else None


def correct_mrz_word(word: str, word_span: Span, printed_words: list[Span], is_cut: bool) -> str | None:
    """Complete or correct word from a similar printed word. An accented one is spelt differently in the MRZ."""
    for printed in printed_words:
        text = printed.text.upper()
        if not text.isascii() or printed.confidence < MIN_LEGIBLE_CONFIDENCE:
            continue
        if is_cut and len(word) > 1 and text.startswith(word):
            return text
        if len(word) == len(text) and Levenshtein.distance(word, text) <= min(len(word) // 4, 2):
            glyph_pairs = zip(word_span.glyphs, printed.glyphs, strict=True)
            glyphs = (other if other.confidence > glyph.confidence + 0.1 else glyph for glyph, other in glyph_pairs)
            return "".join(glyph.character for glyph in glyphs).upper().translate(TO_LETTERS)
        is_more_legible = printed.confidence > 0.97 > word_span.confidence
        if len(word) > 3 and Levenshtein.distance(word, text) == 1 and is_more_legible:
            return text
    return None


def cut_name(span: Span) -> Span | None:
    """Return the name with which span starts, or None."""
    honorifics = re.match(rf"(?:{compile_word_list('names', 'honorifics').pattern}[\s./]*)*", fold_text(span.text))
    start = end = honorifics.end() if honorifics else 0
    particles = load_vocabulary("names")["particles"]
    is_in_capitals = span.text[start : start + 2].isupper()
    for index, token in enumerate(re.finditer(r"\S+", span.text[start:])):
        word = token[0]
        is_name_word = NAME_WORD_PATTERN.fullmatch(word) and not contains_word(word, "names", "stop_words")
        has_name_case = word[:2].isupper() or word[:2] == "Mc" if is_in_capitals else word[0].isupper()
        if index > 0 and word in particles:
            continue
        if not is_name_word or not (has_name_case or contains_word(word, "names", "suffixes")):
            # "Deck Officer" starts like a name, but a capitalised stop word shows that it is a title.
            if has_name_case and word.isalpha():
                return None
            break
        end = start + token.end()
        if re.search(r"\w{4}\.$", word):
            break
    name = span.slice_text(start, end)
    is_plausible = len(compact_text(name.text)) >= 2 and len(name.text.split()) <= MAX_WORD_COUNT
    return name if is_plausible and is_latin(name.text) and not re.search(r"[A-Z]{2}[a-z]", name.text) else None


def format_name(text: str) -> str:
    """Turn "SURNAME, GIVEN" around, and drop a degree after a comma."""
    first, _, rest = collapse_whitespace(text).strip(",").partition(",")
    rest = rest.strip()
    if compile_word_list("names", "suffixes").fullmatch(fold_text(rest).rstrip(".")):
        name = f"{first} {rest}"
    else:
        name = first if re.match(r"\w{1,3}\.\w", rest) else f"{rest.replace(',', '')} {first}"
    return re.sub(r"(?<=\w{3})\.$", "", name.strip())


def find_latin_name(page: PageContent, value: Span) -> Span | None:
    """Return the name in value. A name in two scripts has the Latin form after a slash or on the next line."""
    start = value.text.rfind("/") + 1 if not contains_word(value.text, "names", "honorifics") else 0
    start += len(value.text[start:]) - len(value.text[start:].lstrip())
    name = cut_name(value.slice_text(start, len(value.text)))
    if name and measure_latin_legibility(name) >= 0.93:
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


def find_phrases_below(page: PageContent, span: Span, max_distance: float) -> list[Span]:
    phrases = [
        phrase
        for phrase in page.phrases
        if 0.5 < (phrase.box.center_y - span.box.center_y) / max(span.line_height, phrase.line_height) < max_distance
        and phrase.box.measure_horizontal_overlap(span.box) > 0
    ]
    return sorted(phrases, key=lambda phrase: phrase.box.top)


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
            return Candidate(collapse_whitespace(name.text).strip(","), name, weigh_link(link, 1))
    return None


def find_names(page: PageContent) -> Iterator[Candidate]:
    for link in page.get_links("holder_name", "surname_first_name"):
        if name := find_latin_name(page, link.value):
            # An official's name is labelled "Name" too, but further down.
            rank_penalty = 0.06 * sum(other.value.box.top < name.box.top for other in page.get_links("holder_name"))
            yield Candidate(format_name(name.text), name, weigh_link(link, 1) - rank_penalty)
    for link in page.get_links("name_cue"):
        if link.value.block is not link.label.span.block and (name := find_latin_name(page, link.value)):
            yield Candidate(format_name(name.text), name, weigh_link(link, 0.9))
    for label in page.labels:
        if label.kind == "name_cue" and (name := find_name_after_cue(page, label.span)):
            yield Candidate(format_name(name.text), name, 0.95)
    for name in find_names_before_cues(page):
        yield Candidate(format_name(name.text), name, 0.72)


def find_name_after_cue(page: PageContent, cue: Span) -> Span | None:
    rest = re.match(r"[\s:,._]*([^\t]*)", cue.following_text)
    if rest and rest[1] and "\n" not in cue.following_text[: rest.start(1)]:
        name = cut_name(Span(cue.page, cue.block, cue.end + rest.start(1), cue.end + rest.end(1)))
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
