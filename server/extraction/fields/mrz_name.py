"""Check the name in the MRZ, which has no check digit, against the printed text."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise, permutations

from rapidfuzz.distance import Levenshtein

from extraction.content import PageContent
from extraction.fields.candidates import UNCERTAIN_CONFIDENCE, build_field
from extraction.fields.name_text import MIN_LEGIBLE_CONFIDENCE
from extraction.layout import Span
from extraction.mrz import TO_LETTERS, MrzName
from extraction.result import ExtractedField
from extraction.text import compact_text

# The MRZ spells Ä, Å, Ö and Ü as AE, AA, OE and UE.
TRANSLITERATED_VOWEL = r"([AOU])[AE]"
MIN_MRZ_LETTER_CONFIDENCE = 0.65
MIN_SPLIT_CONFIDENCE = 0.9
# A shorter part is more often a space that OCR added to the printed name.
MIN_SPLIT_LENGTH = 3


def verify_mrz_name(pages: Sequence[PageContent], name: MrzName, span: Span) -> ExtractedField | None:
    """Return None if a word is neither printed nor clearly legible."""
    printed_words = [
        block.slice_text(*match.span())
        for page in pages
        for block in page.blocks
        for match in re.finditer(r"[^\W\d_]+", block.text)
    ]
    printed_text = " ".join(compact_text(block.text) for page in pages for block in page.blocks).upper()
    name = restore_fillers(pages, name)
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


def restore_fillers(pages: Sequence[PageContent], name: MrzName) -> MrzName:
    """Split the words between which OCR dropped the fillers, as the printed name shows."""
    phrases = [
        [compact_text(word).upper() for word in phrase.text.split()]
        for page in pages
        for phrase in page.phrases
        if phrase.confidence >= MIN_SPLIT_CONFIDENCE
    ]
    if not name.given_names:
        letters = "".join(name.surnames)
        parts = [
            words for words in phrases if all(word and any(word in part for part in name.surnames) for word in words)
        ]
        for surnames, given_names in permutations(parts, 2):
            # With no more words than the MRZ has, the two phrases can be the lines of one wrapped name.
            if "".join(surnames + given_names) == letters and len(surnames + given_names) > len(name.surnames):
                return replace(name, surnames=surnames, given_names=given_names)
    splits = {
        "".join(pair): pair for words in phrases for pair in pairwise(words) if min(map(len, pair)) >= MIN_SPLIT_LENGTH
    }
    return replace(
        name,
        surnames=[part for word in name.surnames for part in splits.get(word, [word])],
        given_names=[part for word in name.given_names for part in splits.get(word, [word])],
    )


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
