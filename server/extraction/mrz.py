"""Parse the machine-readable zone (ICAO 9303: TD1, TD2, TD3, MRV-A and MRV-B) from OCR text.

OCR miscounts runs of fillers, so fields are located by their check digits and not by the length of the line.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import cache
from itertools import cycle

from extraction.dates import build_date
from extraction.text import fold_text, replace_homoglyphs

TO_DIGITS = str.maketrans("OQDILZSGB", "000112568")
TO_LETTERS = str.maketrans("0124568", "OIZASGB")
FILLER_LOOKALIKES = "<>«‹〈くへヘ人^"
NUMBER_LENGTH = 9
TYPE_AND_STATE_LENGTH = 5
DATES_PATTERN = re.compile(r"(?=(\d{6})(\d)[MFX<](\d{6})(\d))")


@dataclass(frozen=True)
class MrzDates:
    """start is the index of the birth date in the line. The century of birth_date is a guess."""

    start: int
    birth_date: date | None
    expiry_date: date


@dataclass(frozen=True)
class MrzName:
    """The name is line[start:end]."""

    start: int
    end: int
    document_code: str
    issuing_state: str
    surnames: list[str]
    given_names: list[str]
    is_truncated: bool


@cache
def normalize_character(character: str) -> str:
    """Return a character of the MRZ alphabet, or an empty string."""
    if character in FILLER_LOOKALIKES:
        return "<"
    letter = fold_text(replace_homoglyphs(character)).upper()
    return letter if letter.isascii() and letter.isalnum() and len(letter) == 1 else ""


def calculate_check_digit(text: str) -> str:
    values = (0 if character == "<" else int(character, 36) for character in text)
    return str(sum(value * weight for value, weight in zip(values, cycle((7, 3, 1)))) % 10)


def parse_date(digits: str) -> date | None:
    return build_date(digits[:2], int(digits[2:4]), int(digits[4:]))


def parse_dates(line: str) -> MrzDates | None:
    """Find the birth date, sex and expiry date in a normalised line. Both check digits must hold."""
    for match in DATES_PATTERN.finditer(line.translate(TO_DIGITS)):
        birth, birth_check, expiry, expiry_check = match.groups()
        is_valid = calculate_check_digit(birth) == birth_check and calculate_check_digit(expiry) == expiry_check
        # With its letters read as digits, a nationality such as DOM looks like the end of a birth date and a sex.
        is_nationality = line[match.end(1) - 1 : match.end(2)].isalpha()
        # An unknown day or month of birth is written as 00.
        birth_date, expiry_date = parse_date(birth), parse_date(expiry)
        if is_valid and not is_nationality and expiry_date and (birth_date or birth.endswith("00")):
            return MrzDates(match.start(), birth_date, expiry_date)
    return None


def parse_number(field: str) -> str | None:
    """Return the number in a field of 9 characters and a check digit, or None if the check digit fails.

    Only O is replaced, by 0, to satisfy the check digit: with more freedom, a wrong number would pass by chance.
    """
    if len(field) != NUMBER_LENGTH + 1:
        return None
    for number in generate_zero_variants(field[:-1]):
        if is_valid_number(number, field[-1]) and re.fullmatch(r"[A-Z0-9]{5,}<*", number):
            return number.rstrip("<")
    return None


def is_valid_number(number: str, check_character: str) -> bool:
    return calculate_check_digit(number.ljust(NUMBER_LENGTH, "<")) == check_character.translate(TO_DIGITS)


def generate_zero_variants(number: str) -> Iterator[str]:
    """Yield number with each O read as 0, and then with O kept in the two positions that hold a series."""
    digits = number.replace("O", "0")
    for series_length in range(3):
        yield number[:series_length] + digits[series_length:]


def parse_name(line: str, *, nationality: str | None, line_length: int) -> MrzName | None:
    """nationality is None for TD1, whose name line has no document code and issuing state before the name."""
    letters = line.translate(TO_LETTERS)
    start = 0 if nationality is None else find_name_start(letters, nationality.translate(TO_LETTERS))
    # Three fillers before another word are a miscounted pair.
    match = re.match(r"([A-Z]+(?:<[A-Z]+)*)(?:<{2,3}([A-Z]+(?:<[A-Z]+)*))?", letters[start:])
    if match is None or "<" not in line:
        return None
    return MrzName(
        start=start,
        end=start + match.end(),
        document_code=letters[:start][:1],
        issuing_state=letters[:start][-3:],
        surnames=match[1].split("<"),
        given_names=match[2].split("<") if match[2] else [],
        is_truncated=start + match.end() >= line_length,
    )


def find_name_start(letters: str, nationality: str) -> int:
    """The issuing state is usually the nationality, which shows where the name starts if OCR dropped a character."""
    if len(nationality) == 3 and "<" not in nationality and (index := letters.find(nationality, 0, 6)) >= 0:
        return index + len(nationality)
    german_prefix = re.match(r"[A-Z][A-Z<]?D<+", letters)
    return german_prefix.end() if german_prefix else TYPE_AND_STATE_LENGTH
