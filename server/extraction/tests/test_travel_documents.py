from datetime import date

import pytest

from extraction.tests.builders import build_mrz_rows, get_values, select_from_rows

PASSPORT_MRZ = build_mrz_rows("P<IDNKUSUMA<<RINA", "C1234567")
CREW_VISA_MRZ = build_mrz_rows("VNUSAKUSUMA<<RINA", "C1234567")


def test_passport_combines_the_mrz_with_printed_fields():
    rows = ["Date of issue / Date de délivrance\tAuthority / Autorité", "04 MAR/MARS 24\tTANJUNG PRIOK", *PASSPORT_MRZ]

    assert get_values(select_from_rows("passport", rows)) == {
        "number": "C1234567",
        "issue_date": "2024-03-04",
        "expiry_date": "2029-03-04",
        "authority": "TANJUNG PRIOK",
        "holder_name": "RINA KUSUMA",
    }


def test_unlabelled_issue_date_is_the_one_that_the_mrz_lacks():
    result = select_from_rows("passport", ["14 MAY 1991", "04 MAR 2024", "04 MAR 2029", *PASSPORT_MRZ])

    assert result.issue_date.value == "2024-03-04"


def test_mrz_expiry_shows_the_order_of_day_and_month():
    result = select_from_rows("passport", ["Date of issue\t03/05/2024", "Date of expiry\t03/04/2029", *PASSPORT_MRZ])

    assert (result.issue_date.value, result.issue_date.is_uncertain) == ("2024-03-05", False)


def test_expiry_that_differs_between_mrz_and_print_is_uncertain():
    result = select_from_rows("passport", ["Date of expiry\t04 MAR 2028", *PASSPORT_MRZ])

    assert (result.expiry_date.value, result.expiry_date.is_uncertain) == ("2029-03-04", True)


def test_number_with_a_failed_check_digit_is_empty():
    rows = [PASSPORT_MRZ[0], PASSPORT_MRZ[1].replace("C1234567", "C1234587")]

    assert select_from_rows("passport", rows).number is None


def test_name_truncated_in_the_mrz_is_completed_from_print():
    mrz_rows = build_mrz_rows("P<INDVENKATARAMAN<<SUBRAMANIAN<LAKSHMINARAYA", "C1234567", nationality="IND")

    result = select_from_rows("passport", ["VENKATARAMAN", "SUBRAMANIAN LAKSHMINARAYANAN", *mrz_rows])

    assert result.holder_name.value == "SUBRAMANIAN LAKSHMINARAYANAN VENKATARAMAN"


def test_visa_with_the_passport_number_in_its_mrz_gives_the_printed_visa_number():
    rows = ["Control Number\tPassport Number", "20240650120003\tC1234567", "", "", "", "\t\tR4471902", *CREW_VISA_MRZ]

    assert select_from_rows("visa", rows).number.value == "R4471902"


def test_visa_without_a_readable_number_does_not_take_the_passport_number():
    assert select_from_rows("visa", ["Issue Date\t05MAR2024", *CREW_VISA_MRZ]).number is None


def test_visa_with_its_own_number_in_the_mrz_gives_that_number():
    rows = ["Number of passport\tC1234567", *build_mrz_rows("VCNLDKUSUMA<<RINA", "047718205")]

    assert select_from_rows("visa", rows).number.value == "047718205"


def test_passport_page_uploaded_with_a_visa_is_ignored():
    visa_mrz = build_mrz_rows("VNUSAKUSUMA<<RINA", "C1234567", expiry_date=date(2026, 1, 20))

    assert select_from_rows("visa", PASSPORT_MRZ, visa_mrz).expiry_date.value == "2026-01-20"


@pytest.mark.parametrize("name_line", ["P<IDNKUSUMARINADEWI", "P<IDNKUSUMA<<RINADEWI"])
def test_fillers_dropped_from_the_mrz_name_are_restored_from_print(name_line):
    result = select_from_rows("passport", ["Kusuma", "Rina Dewi", *build_mrz_rows(name_line, "C1234567")])

    assert result.holder_name.value == "RINA DEWI KUSUMA"


def test_wrapped_name_without_given_names_in_the_mrz_keeps_its_order():
    rows = ["RINA DEWI", "KUSUMA", *build_mrz_rows("P<IDNRINA<DEWI<KUSUMA", "C1234567")]

    assert select_from_rows("passport", rows).holder_name.value == "RINA DEWI KUSUMA"


def test_start_of_a_visas_validity_ranks_below_an_unlabelled_issue_date():
    rows = ["From\t04 MAR 2024", "", "", "", "20 FEB 2024", *build_mrz_rows("VCNLDKUSUMA<<RINA", "047718205")]

    assert select_from_rows("visa", rows).issue_date.value == "2024-02-20"


def test_space_after_a_comma_in_the_authority_is_restored():
    assert select_from_rows("passport", ["Authority\tKBRI,SINGAPURA"]).authority.value == "KBRI, SINGAPURA"
