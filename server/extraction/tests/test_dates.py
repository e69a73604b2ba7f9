from datetime import date

import pytest
from babel.dates import format_date
from hypothesis import given, settings
from hypothesis import strategies as st

from extraction.dates import find_dates

seeded = settings(derandomize=True, deadline=None, max_examples=150, database=None)
calendar_dates = st.dates(date(1950, 1, 1), date(2049, 12, 31))


def find_interpretations(text):
    return [value for match in find_dates(text) for value in match.interpretations]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("22 ЛЮТ/FEB 19", date(2019, 2, 22)),
        ("16APR/AVR07", date(2007, 4, 16)),
        ("12 Agustus 2021", date(2021, 8, 12)),
        ("3 Agt 2022", date(2022, 8, 3)),
        ("5th day of March 2024", date(2024, 3, 5)),
        ("March 5, 2024", date(2024, 3, 5)),
        ("8 Nopember 1990", date(1990, 11, 8)),
        ("15 Hunyo 2023", date(2023, 6, 15)),
        ("«15» березня 2020", date(2020, 3, 15)),
        ("12 3月/MAR 2015", date(2015, 3, 12)),
        ("12/MAR/2020", date(2020, 3, 12)),
        ("03.04.2025", date(2025, 4, 3)),
        ("05 06 2018", date(2018, 6, 5)),
        ("2025-04-03", date(2025, 4, 3)),
    ],
)
def test_printed_notation_gives_one_date(text, expected):
    assert find_interpretations(text) == [expected]


@pytest.mark.parametrize("text", ["12 0CT 2021", "12 10/OCT 2021", "12OCTIOCT21", "12 OKT OCT 21", "12 Octobcr 2021"])
def test_ocr_error_in_the_month_is_tolerated(text):
    assert find_interpretations(text) == [date(2021, 10, 12)]


@pytest.mark.parametrize(
    "text", ["STCW 1978", "10482/2017/02", "PK/12/03/2020", "12/03/2020/KL", "BT-12-03-2020", "31 February 2024"]
)
def test_identifier_or_impossible_day_is_not_a_date(text):
    assert find_dates(text) == []


def test_slashed_date_with_small_day_has_two_interpretations():
    assert find_interpretations("03/04/2025") == [date(2025, 4, 3), date(2025, 3, 4)]


def test_adjacent_bilingual_dates_stay_separate():
    assert find_interpretations("10 DEC/DEC 11 10 DEC/DEC 16") == [date(2011, 12, 10), date(2016, 12, 10)]


@seeded
@given(
    value=calendar_dates,
    pattern=st.sampled_from(["d MMMM y", "dd MMM yy", "ddMMMy", "MMMM d, y", "dd-MMM-y", "dd.MM.y", "y-MM-dd"]),
    locale=st.sampled_from(["en", "id", "fil", "uk"]),
    change_case=st.sampled_from([str, str.upper, str.lower]),
)
def test_formatted_date_is_recovered_from_a_sentence(value, pattern, locale, change_case):
    text = change_case(format_date(value, pattern, locale=locale))

    assert find_interpretations(f"valid until {text}, unless revoked") == [value]


@seeded
@given(value=calendar_dates, pattern=st.sampled_from(["%d/%m/%Y", "%m/%d/%Y", "%d-%m-%y"]))
def test_numeric_date_is_among_its_interpretations(value, pattern):
    assert value in find_interpretations(value.strftime(pattern))


@seeded
@given(st.text() | st.text("0123456789 /.-MARCHoct²٣"))
def test_matches_in_arbitrary_text_are_ordered_and_disjoint(text):
    indexes = [0, *(index for match in find_dates(text) for index in (match.start, match.end)), len(text)]

    assert indexes == sorted(indexes)
