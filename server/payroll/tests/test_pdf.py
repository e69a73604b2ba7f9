from decimal import Decimal

import pypdfium2
import pytest

from payroll.pdf import render_payslip_pdf
from payroll.tests.factories import PayslipFactory, build_line

pytestmark = pytest.mark.django_db


def render_pdf(full_name="Rizky Pratama", language="en", **values):
    payslip = PayslipFactory(**values)
    payslip.user.profile.full_name = full_name
    return render_payslip_pdf(payslip=payslip, language=language)


def extract_text(pdf):
    with pypdfium2.PdfDocument(pdf) as document:
        return "\n".join(page.get_textpage().get_text_bounded() for page in document)


@pytest.mark.parametrize("full_name", ["Олександр Ґудзь", "Γιώργος Παπαδόπουλος", "Nguyễn Văn Đức", "王伟"])
def test_name_in_another_script_is_kept(full_name):
    assert full_name in extract_text(render_pdf(full_name))


@pytest.mark.parametrize(
    ("full_name", "expected_font"),
    [
        ("王伟", b"NotoSansCJK"),
        ("लक्ष्मी", b"NotoSansDevanagari"),
        ("محمد", b"NotoSansArabic"),
        ("สมชาย", b"NotoSansThai"),
    ],
)
def test_font_for_the_script_of_the_name_is_embedded(full_name, expected_font):
    assert expected_font in render_pdf(full_name)


def test_markup_in_a_name_is_shown_as_text():
    full_name = '<b>A</b> *B* #panic("C") $D$'

    assert full_name in extract_text(render_pdf(full_name))


def test_all_of_60_lines_are_printed():
    labels = [f"Overtime {index:02d}" for index in range(60)]

    text = extract_text(render_pdf(lines=[build_line("1.00", label=label) for label in labels], net=Decimal(60)))

    assert [label for label in labels if label not in text] == []


@pytest.mark.parametrize(
    ("language", "currency", "net", "expected_text"),
    [
        ("id", "IDR", "98765432109.55", "IDR 98.765.432.109,55"),
        ("id", "IDR", "1500000.500", "IDR 1.500.000,50"),
        ("en", "JPY", "250000.000", "JPY 250,000"),
        ("en", "KWD", "1500.120", "KWD 1,500.120"),
        ("en", "USD", "-250.200", "USD -250.20"),
        ("en", "USD", "0.125", "USD 0.125"),
    ],
)
def test_net_is_exact_in_the_number_format_of_the_language(language, currency, net, expected_text):
    pdf = render_pdf(language=language, currency=currency, lines=[build_line(net)], net=Decimal(net))

    assert f"{expected_text}\r\n" in extract_text(pdf)


def test_exchange_rate_is_printed():
    pdf = render_pdf(exchange_rate=Decimal("16250.50000000"), exchange_currency="IDR")

    assert "1 USD = 16,250.5 IDR" in extract_text(pdf)
