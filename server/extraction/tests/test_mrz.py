from datetime import date

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from extraction.mrz import calculate_check_digit, parse_dates
from extraction.mrz_zone import find_mrz_zone
from extraction.tests.builders import build_data_line, build_mrz_rows, build_page

seeded = settings(derandomize=True, deadline=None, max_examples=100, database=None)
numbers = st.from_regex(r"[A-NP-Z]{0,2}[0-9]{6,7}", fullmatch=True)
calendar_dates = st.dates(date(1950, 1, 1), date(2049, 12, 31))
name_words = st.lists(st.from_regex(r"[A-Z]{2,8}", fullmatch=True), min_size=1, max_size=2)
NAME_LINE = "P<IDNKUSUMA<<RINA".ljust(44, "<")


def read_zone(rows):
    page = build_page(rows)
    return find_mrz_zone(page, page.lines)


def test_check_digit_matches_the_icao_example():
    assert calculate_check_digit("L898902C3") == "6"


@seeded
@given(numbers, calendar_dates, calendar_dates, name_words, name_words)
def test_encoded_values_are_recovered(number, birth_date, expiry_date, surnames, given_names):
    name_line = f"P<IDN{'<'.join(surnames)}<<{'<'.join(given_names)}"

    zone = read_zone(build_mrz_rows(name_line, number, birth_date=birth_date, expiry_date=expiry_date))

    assert (zone.number, zone.birth_date, zone.expiry_date) == (number, birth_date, expiry_date)
    assert (zone.name.surnames, zone.name.given_names) == (surnames, given_names)


@seeded
@given(numbers, calendar_dates, st.integers(0, 27), st.sampled_from("0123456789"))
def test_one_misread_digit_never_gives_a_wrong_value(number, expiry_date, index, digit):
    line = build_data_line(number, expiry_date=expiry_date)
    assume(line[index].isdigit())

    zone = read_zone([NAME_LINE, line[:index] + digit + line[index + 1 :]])

    assert zone is None or (zone.number in (number, None) and zone.expiry_date == expiry_date)


@seeded
@given(st.lists(st.text("AO01<P ", min_size=15, max_size=44), max_size=2), st.integers(0, 14))
def test_damaged_neighbouring_text_does_not_change_the_expiry(other_rows, cut_length):
    zone = read_zone([build_data_line("C1234567")[min(cut_length, 13) :], *other_rows])

    assert zone.expiry_date == date(2029, 3, 4)


@pytest.mark.parametrize("nationality", ["GBR", "IDN", "DOM"])
def test_nationality_with_digit_shaped_letters_never_makes_the_birth_date_an_expiry(nationality):
    lines = [build_data_line(f"C123{serial:05}", nationality=nationality) for serial in range(10_000, 10_400)]

    assert {parse_dates(line).expiry_date for line in lines} == {date(2029, 3, 4)}


def test_letter_o_read_for_zero_is_repaired():
    assert read_zone([NAME_LINE, build_data_line("C1004567").replace("0", "O")]).number == "C1004567"


def test_miscounted_fillers_do_not_matter():
    zone = read_zone(["P<IDNKUSUMA<<<RINA<<<<", build_data_line("C1234567")[:31]])

    assert (zone.number, zone.name.given_names) == ("C1234567", ["RINA"])


@pytest.mark.parametrize("prefix", ["P<D<<", "P<D<"])
def test_one_letter_state_code_is_not_part_of_the_surname(prefix):
    zone = read_zone(build_mrz_rows(f"{prefix}BRANDT<<ERIK", "C01X00T47", nationality="D<<"))

    assert zone.name.surnames == ["BRANDT"]


def test_digits_in_a_sentence_are_not_an_mrz():
    assert read_zone([f"certificate {build_data_line('C1234567')[13:28]} has been issued to"]) is None


def test_three_line_card_format_is_read():
    zone = read_zone(
        ["I<UTOD231458907<<<<<<<<<<<<<<<", "7408122F1204159UTO<<<<<<<<<<<6", "KUSUMA<<RINA".ljust(30, "<")]
    )

    assert (zone.number, zone.expiry_date, zone.name.surnames) == ("D23145890", date(2012, 4, 15), ["KUSUMA"])
