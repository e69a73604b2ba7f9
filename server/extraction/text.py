"""Character normalisation."""

import unicodedata
from functools import cache

# Stands for a word that OCR could not read, and keeps its position.
UNREADABLE = "\ufffd"
HOMOGLYPHS = str.maketrans("АВЕІКМНОРСТУХΑΒΕΖΗΙΚΜΝΟΡΤΥΧ", "ABEIKMHOPCTYXABEZHIKMNOPTYX")


@cache
def fold_character(character: str) -> str:
    if character == "№":
        return "#"
    if unicodedata.category(character) == "Pd":
        return "-"
    return unicodedata.normalize("NFKD", character)[0].lower()[0]


def fold_text(text: str) -> str:
    """Return text in lower case without accents. The length is unchanged, so indexes stay valid."""
    return "".join(map(fold_character, text))


def compact_text(text: str) -> str:
    """Return only the folded letters and digits of text, because OCR often drops spaces and punctuation."""
    return "".join(filter(str.isalnum, fold_text(text)))


def replace_homoglyphs(text: str) -> str:
    """Replace Cyrillic and Greek capitals by the Latin capitals of the same shape."""
    return text.translate(HOMOGLYPHS)


def is_latin(text: str) -> bool:
    return all("LATIN" in unicodedata.name(character, "") for character in text if character.isalpha())


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
