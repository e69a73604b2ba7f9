"""Find dates in text. Nothing here depends on the page or on the current date."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from functools import cache

from babel.dates import get_month_names
from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from extraction.text import UNREADABLE, compact_text, fold_text
from extraction.vocabulary import load_vocabulary

MIN_YEAR, MAX_YEAR = 1900, 2099
TWO_DIGIT_YEAR_PIVOT = 50
MIN_FUZZY_MONTH_LENGTH = 6
SLASH_LOOKALIKES = "ijl"

DAY = r"(?P<day>\d{1,2})(?:\s?(?:st|nd|rd|th|er)\b|th)?"
YEAR = r"(?P<year>\d{4}|\d{2})(?!\d|:\d\d)"
FULL_YEAR = r"(?P<year>\d{4})(?!\d)"
GAP = r"[\s.,/'’\"»”-]{0,4}"
MONTH_WORD = r"(?:0[ck]t|n0[vp]|[^\W\d_])[^\W\d_]{0,11}"
SLASH = r"[.-]?\s?/\s?"
# OCR returns arbitrary characters for the half of a bilingual month that is not in Latin script.
LOCAL_MONTH = r"(?:[^\s/]{1,9}|[^/\d\n]{1,9}|\d\d? 月)"
BILINGUAL_MONTH = rf"(?:{LOCAL_MONTH}{SLASH}|{UNREADABLE} )?{MONTH_WORD}(?:{SLASH}\d?{MONTH_WORD}){{0,2}}"
BILINGUAL_MONTH_WITHOUT_SLASH = rf"{MONTH_WORD} {MONTH_WORD}"
NUMERIC_START = r"(?<![\d/])(?<!\d\.)"
NUMERIC_END = r"(?!/\w|\.\d)"
PATTERNS = [
    re.compile(f"(?=(?P<all>{pattern}))")
    for pattern in (
        rf"(?<!\d){DAY}{GAP}(?:day\s?of\s?|of\s|de\s|bulan\s)?(?P<month>{MONTH_WORD}){GAP}(?:de\s|tahun\s)?{YEAR}",
        rf"(?<![\d/.]){DAY}[\s.-]{{0,2}}(?P<month>{BILINGUAL_MONTH})[\s.,'-]{{0,3}}{YEAR}",
        rf"(?<!\d){DAY} ?(?P<month>{BILINGUAL_MONTH_WITHOUT_SLASH})\s?{YEAR}",
        rf"(?<![^\W\d_])(?P<month>{MONTH_WORD}){GAP}{DAY}[\s.,/-]{{1,3}}{FULL_YEAR}",
        rf"(?<![\w/-]){FULL_YEAR}{GAP}(?P<month>{MONTH_WORD}){GAP}{DAY}(?!\d|{GAP}\d{{4}})",
        rf"{NUMERIC_START}{FULL_YEAR}\s?[./年-]\s?(?P<month>\d\d?)\s?[./月-]\s?{DAY}(?!\d){NUMERIC_END}",
        rf"{NUMERIC_START}{DAY}\s?(?P<separator>[./-])\s?(?P<month>\d\d?)\s?(?P=separator)\s?{YEAR}{NUMERIC_END}",
        rf"{NUMERIC_START}(?P<day>\d\d)(?P<separator>[ .,]) ?(?P<month>\d\d)[ .,]{{1,2}}{FULL_YEAR}",
        rf"{NUMERIC_START}(?P<day>\d\d)(?P<separator>\.)(?P<month>\d\d){FULL_YEAR}",
        r"^(?P<day>\d\d)(?P<separator> )(?P<month>\d\d) (?P<year>\d\d)$",
    )
]


@dataclass(frozen=True)
class DateMatch:
    """A date at text[start:end].

    day_first and month_first are the two interpretations, or None for one that is not a calendar date. They are
    equal when the notation has only one. separator is set for a numeric date that ends with the year.
    digit_indexes are the positions of the day, the year and a numeric month, counted from start.
    """

    start: int
    end: int
    day_first: date | None
    month_first: date | None
    separator: str | None
    digit_indexes: tuple[int, ...]

    @property
    def interpretations(self) -> list[date]:
        return list(dict.fromkeys(value for value in (self.day_first, self.month_first) if value))


@cache
def get_month_numbers() -> dict[str, int]:
    """Map month names to numbers. A name that differs between languages is left out, unless it is English."""
    vocabulary = load_vocabulary("dates")
    numbers_by_name: dict[str, set[int]] = defaultdict(set)
    for locale in vocabulary["month_locales"]:
        for context in ("format", "stand-alone"):
            for width in ("wide", "abbreviated"):
                for number, name in get_month_names(width, context, locale).items():
                    numbers_by_name[compact_text(name)].add(number)
    month_numbers = {name: min(numbers) for name, numbers in numbers_by_name.items() if len(numbers) == 1}
    english_numbers = {name.lower(): number for number, name in get_month_names("abbreviated", locale="en").items()}
    month_numbers |= english_numbers | vocabulary["other_month_names"]
    return {name: number for name, number in month_numbers.items() if len(name) >= 3}


def parse_month_word(word: str) -> int | None:
    month_numbers = get_month_numbers()
    if word in month_numbers:
        return month_numbers[word]
    if len(word) in (4, 7) and word[-4] in SLASH_LOOKALIKES and word[-3:] in month_numbers:
        return month_numbers[word[-3:]]
    if len(word) < MIN_FUZZY_MONTH_LENGTH:
        return None
    # The slash of APR/AVR is often dropped or read as a letter.
    if len(word) <= 7 and (number := month_numbers.get(word[:3])) and number == month_numbers.get(word[-3:]):
        return number
    matches = process.extract(word, list(month_numbers), scorer=Levenshtein.distance, score_cutoff=1)
    numbers = {month_numbers[name] for name, _, _ in matches}
    return numbers.pop() if len(numbers) == 1 else None


def parse_month(text: str) -> int | None:
    """Of a bilingual month the last readable name counts, since English or French is printed second."""
    if text.isdecimal():
        return int(text)
    if "/" not in text and " " in text and UNREADABLE not in text:
        first, second = (parse_month_word(word.replace("0", "o")) for word in text.split())
        return first if first == second else None
    numbers = (parse_month_word(compact_text(part).replace("0", "o")) for part in reversed(text.split("/")))
    return next(filter(None, numbers), None)


def build_date(year_text: str, month: int, day: int) -> date | None:
    year = int(year_text)
    if len(year_text) == 2:
        year += 2000 if year < TWO_DIGIT_YEAR_PIVOT else 1900
    try:
        return date(year, month, day) if MIN_YEAR <= year <= MAX_YEAR else None
    except ValueError:
        return None


def parse_match(match: re.Match[str]) -> DateMatch | None:
    start, end = match.span("all")
    month, day, separator = parse_month(match["month"]), int(match["day"]), match.groupdict().get("separator")
    is_inside_identifier = re.search(r"\w-$", match.string[:start]) or re.match(r"-\w", match.string[end:])
    if month is None or (is_inside_identifier and re.fullmatch(r"[\d-]+", match["all"])):
        return None
    day_first = build_date(match["year"], month, day)
    # No country that separates with dots or spaces writes the month first.
    month_first = build_date(match["year"], day, month) if separator in ("/", "-") else day_first
    groups = [name for name in ("day", "month", "year") if match[name].isdecimal()]
    digit_indexes = tuple(index - start for name in groups for index in range(*match.span(name)))
    return DateMatch(start, end, day_first, month_first, separator, digit_indexes) if day_first or month_first else None


def find_dates(text: str) -> list[DateMatch]:
    """Return the dates in text from left to right. Of overlapping matches, one with a full year is preferred."""
    folded = re.sub(r"(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])", "0", fold_text(text))
    matches = [match for pattern in PATTERNS for match in pattern.finditer(folded)]
    matches.sort(key=rank_match)
    dates: list[DateMatch] = []
    for found in filter(None, map(parse_match, matches)):
        if all(found.end <= other.start or other.end <= found.start for other in dates):
            dates.append(found)
    return sorted(dates, key=lambda found: found.start)


def rank_match(match: re.Match[str]) -> tuple[bool, int, int]:
    has_year_first = match.start("year") < match.start("day") and not match["month"].isdecimal()
    return has_year_first, -len(match["year"]), -len(match["all"])
