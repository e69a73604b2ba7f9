import pytest

from extraction.result import ExtractionResult
from extraction.tests.builders import CERTIFICATE_ROWS, CERTIFICATE_VALUES, get_values, select_from_rows


def test_form_gives_all_five_values():
    assert get_values(select_from_rows("stcw_basic", CERTIFICATE_ROWS)) == CERTIFICATE_VALUES


def test_endorsement_in_prose_gives_its_own_five_values():
    rows = [
        "ENDORSEMENT UNDER THE STCW CONVENTION, 1978, ADOPTED ON 7 JULY 1978",
        "",
        "The Coastal Maritime Authority certifies that certificate No. 6200112233N20117 has",
        "been issued to BUDI SANTOSO, who has been found duly qualified and may serve until 19",
        "December 2027 or until the date of any extension shown overleaf.",
        "",
        "Endorsement No. 6200112233NB0222 issued on 19 December 2022",
        "Date of birth of the holder: 6 June 1982",
    ]

    assert get_values(select_from_rows("coe", rows)) == {
        "number": "6200112233NB0222",
        "issue_date": "2022-12-19",
        "expiry_date": "2027-12-19",
        "authority": "Coastal Maritime Authority",
        "holder_name": "BUDI SANTOSO",
    }


def test_text_without_labels_gives_nothing():
    assert select_from_rows("coc", ["Lunch menu", "Nasi goreng 45000", "12 March 2024"]) == ExtractionResult()


def test_date_with_nothing_to_tell_day_from_month_is_uncertain():
    assert select_from_rows("coc", ["Date of expiry\t03/04/2025"]).expiry_date.is_uncertain


@pytest.mark.parametrize(("birth_text", "expected"), [("29/04/1985", "2025-04-03"), ("04/29/1985", "2025-03-04")])
def test_another_date_in_the_same_notation_tells_day_from_month(birth_text, expected):
    expiry = select_from_rows("coc", [f"Date of birth\t{birth_text}", "Date of expiry\t03/04/2025"]).expiry_date

    assert (expiry.value, expiry.is_uncertain) == (expected, False)


def test_cyrillic_letters_in_a_number_become_latin():
    rows = ["Document No.\t\N{CYRILLIC CAPITAL LETTER A}\N{CYRILLIC CAPITAL LETTER VE} 771204"]

    assert select_from_rows("seaman_book", rows).number.value == "AB 771204"


@pytest.mark.parametrize(
    "stamp_rows",
    [
        ["VALIDITY IS EXTENDED UNTIL", "18.03.2032", "Date of entry 18.01.2029"],
        ["PERPANJANGAN", "Berlaku sampai 18 Maret 2032", "Semarang, 18 Januari 2029"],
    ],
)
def test_extension_on_a_later_page_replaces_only_the_expiry(stamp_rows):
    result = select_from_rows("stcw_basic", CERTIFICATE_ROWS, stamp_rows)

    assert get_values(result) == {**CERTIFICATE_VALUES, "expiry_date": "2032-03-18"}


@pytest.mark.parametrize("row", ["Validity\tUnlimited", "Berlaku: seumur hidup", "This certificate does not expire."])
def test_unlimited_validity_never_expires(row):
    assert select_from_rows("coc", [row]).never_expires


@pytest.mark.parametrize("row", ["Tonnage\tUnlimited", "Valid for ships of unlimited tonnage", "Date of expiry"])
def test_unlimited_tonnage_or_a_blank_expiry_does_not_mean_never_expires(row):
    assert not select_from_rows("coc", [row]).never_expires


def test_dates_of_the_holders_passport_are_not_taken():
    result = select_from_rows(
        "medical", ["Holder of Passport No. C1234567 issued on 20 May 2018 valid until 20 May 2028"]
    )

    assert (result.number, result.issue_date, result.expiry_date) == (None, None, None)


def test_label_that_starts_the_line_wins_over_an_overlapping_one():
    result = select_from_rows("medical", ["Expiry date of certificate (day/month/year)\t\t22/08/2022"])

    assert (result.issue_date, result.expiry_date.value) == (None, "2022-08-22")


def test_date_in_the_future_is_not_an_issue_date():
    assert select_from_rows("coc", ["Date of issue\t5 March 2094"]).issue_date is None


def test_end_of_a_course_is_not_an_expiry():
    assert select_from_rows("other", ["The course was held from 3 May 2024 until 7 May 2024"]).expiry_date is None


def test_period_of_validity_gives_both_dates():
    result = select_from_rows("other", ["Masa berlaku\t3 Mei 2024 s.d. 3 Mei 2029"])

    assert (result.issue_date.value, result.expiry_date.value) == ("2024-05-03", "2029-05-03")


def test_place_and_date_above_a_signature_is_the_issue_date():
    rows = ["Tempat dan tanggal lahir\tKlaten, 3 Februari 1996", "", "", "\tJakarta, 28 Oktober 2019"]

    assert select_from_rows("coc", rows).issue_date.value == "2019-10-28"


def test_serial_number_of_the_blank_form_is_not_the_number():
    assert select_from_rows("coc", ["Nomor Seri / Serial No. CA 0918273", "CERTIFICATE OF COMPETENCY"]).number is None


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["Surname\tGiven name\tMiddle name", "DELA CRUZ\tJOSE\tREYES"], "JOSE REYES DELA CRUZ"),
        (["Name: D'SOUZA, ANIL", "Father's name: MOHAN D'SOUZA"], "ANIL D'SOUZA"),
        (["Nama / Name\tWAHYUDIN"], "WAHYUDIN"),
        (["This is to certify that", "ІРИНА МОРОЗ", "IRYNA MOROZ"], "IRYNA MOROZ"),
        (["This is to certify that Mr. Anil Nair Date of Birth 14 May 1991"], "Anil Nair"),
        (["Surname\tVAN DIJK", "Given names\tJAN", "Doctor's name:\tIngrid Solheim"], "JAN VAN DIJK"),
        (["Name\tBUD1 SANT0SO"], "BUDI SANTOSO"),
        (["Name\tC/E PAOLO R. ABAD"], "PAOLO R. ABAD"),
        (["Name\tMOHAN LAL S/O HARI LAL"], "MOHAN LAL"),
        (["Name\tRAVI A/L KUMARAN"], "RAVI A/L KUMARAN"),
        (["Name\tІРИНА МОРОЗ/IRYNA MOROZ"], "IRYNA MOROZ"),
        (["Holder's name in full", "RINA KUSUMA"], "RINA KUSUMA"),
        (["Dear RINA KUSUMA,"], "RINA KUSUMA"),
        (["To Smt. LATA MENON"], "LATA MENON"),
    ],
)
def test_holder_name_is_latin_with_given_names_first(rows, expected):
    assert select_from_rows("other", rows).holder_name.value == expected


def test_approving_body_is_not_the_authority():
    rows = ["Approved by the Directorate General of Shipping.", "", "Konkan Maritime Institute"]

    assert select_from_rows("stcw_basic", rows).authority.value == "Konkan Maritime Institute"


def test_training_provider_is_not_the_authority():
    rows = ["Maritime Industry Authority (MARINA)", "", "Provider\tIsla Verde Training Center"]

    assert select_from_rows("stcw_basic", rows).authority.value == "Maritime Industry Authority"


def test_number_cited_in_two_languages_is_not_the_endorsement_number():
    rows = ["№ 55120/2020", "", "Видано диплом № 31877/2015", "", "Recognises certificate No. 31877/2015"]

    assert select_from_rows("coe", rows).number.value == "55120/2020"


def test_our_reference_is_the_number():
    assert select_from_rows("other", ["Our reference: GM-20-5531"]).number.value == "GM-20-5531"


@pytest.mark.parametrize("citation", ["Licence of the regional health board No. 88120", "Decree No. 412"])
def test_date_of_the_issuers_licence_or_of_a_decree_is_not_the_issue_date(citation):
    rows = [f"{citation} dated 20 May 2016", "", "Date of examination\t5 March 2024"]

    assert select_from_rows("medical", rows).issue_date.value == "2024-03-05"


@pytest.mark.parametrize("statement", ["Issued by the Port Authority", "Issued in Cebu", "Given in Cebu"])
def test_statement_of_issue_gives_the_issue_date(statement):
    assert select_from_rows("coc", [f"{statement} on 5 March 2024"]).issue_date.value == "2024-03-05"


def test_date_on_which_a_cited_certificate_was_issued_is_not_the_issue_date():
    assert select_from_rows("coe", ["Recognises a diploma issued by Poland on 5 March 2019"]).issue_date is None


def test_date_on_which_revalidation_is_due_is_the_expiry():
    assert select_from_rows("coc", ["Date of revalidation due\t4 March 2029"]).expiry_date.value == "2029-03-04"
