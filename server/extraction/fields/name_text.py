"""Recognise and format the text of a person's name."""

import re

from extraction.layout import Span
from extraction.text import collapse_whitespace, compact_text, fold_text, is_latin
from extraction.vocabulary import compile_word_list, contains_word, load_vocabulary

NAME_WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’.-][^\W\d_]+)*\.?,?")
# A rank before a name, such as C/E or 2/O.
RANK_PATTERN = r"[a-z\d]/[a-z]{1,2}\.? "
MAX_WORD_COUNT = 7
MIN_LEGIBLE_CONFIDENCE = 0.8
TO_CAPITALS = str.maketrans("01il", "OIII")


def repair_capitals(text: str) -> str:
    """Replace 0, 1, i and l by O and I in words that are otherwise in capitals. The length is unchanged."""
    return re.sub(r"\b(?=(?:[01il]?[A-Z]){3})[A-Z01il]+\b", lambda match: match[0].translate(TO_CAPITALS), text)


def cut_name(span: Span) -> Span | None:
    """Return the name with which span starts, or None."""
    text = repair_capitals(span.text)
    honorific_pattern = compile_word_list("names", "honorifics").pattern
    prefix = re.match(rf"(?:{honorific_pattern}[\s./]*|{RANK_PATTERN})*", fold_text(text))
    start = end = prefix.end() if prefix else 0
    particles = load_vocabulary("names")["particles"]
    is_in_capitals = text[start : start + 2].isupper()
    for index, token in enumerate(re.finditer(r"[^\s,;]+,?|;", text[start:])):
        word = token[0]
        is_name_word = NAME_WORD_PATTERN.fullmatch(word) and not contains_word(word, "names", "stop_words")
        has_name_case = word[:2].isupper() or word[:2] == "Mc" if is_in_capitals else word[0].isupper()
        if index > 0 and word in particles:
            continue
        if not is_name_word or not (has_name_case or contains_word(word, "names", "suffixes")):
            # "Deck Officer" starts like a name, but a capitalised stop word shows that it is a title.
            # One word before digits is the series of a number.
            if (has_name_case and word.isalpha()) or (index == 1 and word[0].isdigit() and text[end - 1] != ","):
                return None
            # A misread word in capitals belongs to the name, which would be wrong without it.
            if is_in_capitals and re.match(r"[A-Z]{4}\w*,?$", word) and text[end - 1] != ",":
                return None
            break
        end = start + token.end()
        if re.search(r"\w{4}\.$", word):
            break
    name = span.slice_text(start, end)
    is_plausible = len(compact_text(name.text)) >= 2 and len(name.text.split()) <= MAX_WORD_COUNT
    return name if is_plausible and is_latin(name.text) and not re.search(r"[A-Z]{2}[a-z]", text[start:end]) else None


def format_name(text: str) -> str:
    """Turn "SURNAME, GIVEN" around, and drop a degree after a comma."""
    first, _, rest = repair_capitals(collapse_whitespace(text)).strip(",").partition(",")
    rest = rest.strip()
    if compile_word_list("names", "suffixes").fullmatch(fold_text(rest).rstrip(".")):
        name = f"{first} {rest}"
    else:
        name = first if re.match(r"\w{1,3}\.\w", rest) else f"{rest.replace(',', '')} {first}"
    return re.sub(r"(?<=\w{3})\.$", "", name.strip())
