"""Draw the invented documents that samples.json describes: server/.venv/bin/python dev/samples/generate.py"""

import json
from datetime import date
from itertools import cycle
from pathlib import Path

from drawing import LABEL_COLOR, Sheet
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm

OUTPUT_DIRECTORY = Path(__file__).parent
PASSPORT_SIZE = (125 * mm, 88 * mm)
PASSPORT_COLORS = {"accent_color": "#14594A", "paper_color": "#EEF5EF", "pattern_color": "#D3E6D9"}
BIRTH_DATE = "1994-05-04"
BIRTH_CITY = "SEMARANG"
MRZ_LINE_LENGTH = 44

Values = dict[str, str]


def format_date(iso_date: str, pattern: str = "%d %B %Y") -> str:
    return date.fromisoformat(iso_date).strftime(pattern)


def append_check_digit(text: str) -> str:
    """ICAO Doc 9303, part 3."""
    weighted = zip(text.replace("<", "0"), cycle((7, 3, 1)))
    return text + str(sum(int(character, 36) * weight for character, weight in weighted) % 10)


def build_mrz(values: Values) -> list[str]:
    given_name, surname = values["holderName"].split()
    number = append_check_digit(values["number"].ljust(9, "<"))
    birth = append_check_digit(format_date(BIRTH_DATE, "%y%m%d"))
    expiry = append_check_digit(format_date(values["expiryDate"], "%y%m%d"))
    personal_number = append_check_digit("<" * 14)
    composite_digit = append_check_digit(number + birth + expiry + personal_number)[-1]
    return [
        f"P<IDN{surname}<<{given_name}".ljust(MRZ_LINE_LENGTH, "<"),
        f"{number}IDN{birth}M{expiry}{personal_number}{composite_digit}",
    ]


def draw_passport_data_page(values: Values) -> Sheet:
    sheet = Sheet(PASSPORT_SIZE, **PASSPORT_COLORS)
    sheet.draw_compass(26, 22, 12)
    sheet.draw_centered_text(20, "REPUBLIK INDONESIA", 12, "Helvetica-Bold", sheet.accent_color)
    sheet.draw_centered_text(31, "PASPOR / PASSPORT", 7.5, color=sheet.accent_color)
    sheet.draw_portrait(14, 46, 88)
    fields = [
        (116, 50, "JENIS / TYPE", "P"),
        (172, 50, "KODE / CODE", "IDN"),
        (236, 50, "NO. PASPOR / PASSPORT NO.", values["number"]),
        (116, 75, "NAMA LENGKAP / FULL NAME", values["holderName"]),
        (236, 75, "KELAMIN / SEX", "L / M"),
        (116, 100, "TGL. LAHIR / DATE OF BIRTH", format_date(BIRTH_DATE, "%d %b %Y")),
        (236, 100, "TEMPAT LAHIR / PLACE OF BIRTH", BIRTH_CITY),
        (116, 125, "TGL. TERBIT / DATE OF ISSUE", format_date(values["issueDate"], "%d %b %Y")),
        (236, 125, "TGL. HABIS / DATE OF EXPIRY", format_date(values["expiryDate"], "%d %b %Y")),
        (116, 150, "KEBANGSAAN / NATIONALITY", "INDONESIA"),
        (236, 150, "KANTOR / ISSUING OFFICE", values["authority"]),
    ]
    for left, top, label, value in fields:
        sheet.draw_field(left, top, label, value.upper(), 9)
    sheet.draw_specimen_mark(186, 8)
    sheet.draw_rectangle(0, 195, sheet.width, sheet.height - 195, "#FBFCFA")
    for index, line in enumerate(build_mrz(values)):
        sheet.draw_centered_text(216 + 18 * index, line, 12.2, "Courier-Bold")
    return sheet


def draw_passport_signature_page() -> Sheet:
    sheet = Sheet(PASSPORT_SIZE, **PASSPORT_COLORS)
    sheet.draw_compass(sheet.width / 2, 42, 20)
    sheet.draw_centered_text(86, "CATATAN PENGESAHAN / ENDORSEMENTS", 10, "Helvetica-Bold", sheet.accent_color)
    sheet.draw_centered_text(106, "Paspor ini memuat 48 halaman.", 8.5)
    sheet.draw_centered_text(118, "This passport contains 48 pages.", 8.5, "Helvetica-Oblique", LABEL_COLOR)
    sheet.draw_signature(sheet.width / 2 - 65, 180, "Tanda tangan / Signature of bearer")
    sheet.draw_specimen_mark(230, 8)
    return sheet


def draw_certificate(sheet: Sheet, values: Values, *, title: str, subtitle: str, statement: list[str]) -> Sheet:
    sheet.draw_border()
    sheet.draw_compass(sheet.width / 2, 96, 34)
    sheet.draw_centered_text(178, title, 24, "Times-Bold", sheet.accent_color)
    sheet.draw_centered_text(200, subtitle, 13, "Times-Italic", LABEL_COLOR)
    sheet.draw_portrait(422, 256, 100)
    fields = [
        (72, 264, "Certificate No.", values["number"]),
        (72, 314, "Name of holder", values["holderName"]),
        (72, 364, "Date of birth", format_date(BIRTH_DATE)),
        (250, 364, "Nationality", "Indonesian"),
        (72, 560, "Date of issue", format_date(values["issueDate"])),
        (250, 560, "Date of expiry", format_date(values["expiryDate"])),
        (72, 610, "Issuing authority", values["authority"]),
    ]
    for left, top, label, value in fields:
        sheet.draw_field(left, top, label, value, 14)
    for index, line in enumerate(statement):
        sheet.draw_text(72, 440 + 20 * index, line, 13, "Times-Roman")
    sheet.draw_signature(72, 720, "Signature of the seafarer")
    sheet.draw_signature(392, 720, "Signature of the authorised official")
    sheet.draw_specimen_mark(785, 13)
    return sheet


def draw_competency_certificate(values: Values) -> Sheet:
    return draw_certificate(
        Sheet(A4, accent_color="#173A66", paper_color="#FDFBF4", pattern_color="#EDE7D3"),
        values,
        title="CERTIFICATE OF COMPETENCY",
        subtitle="Sertifikat Keahlian Pelaut",
        statement=[
            "The seafarer shown above has been found duly qualified in accordance with",
            "regulation II/1 of the International Convention on Standards of Training,",
            "Certification and Watchkeeping for Seafarers, 1978, as amended, to serve as",
            "an officer in charge of a navigational watch.",
        ],
    )


def draw_medical_certificate(values: Values) -> Sheet:
    return draw_certificate(
        Sheet(A4, accent_color="#0F6170", paper_color="#F8FBFC", pattern_color="#E2EEF1"),
        values,
        title="SEAFARER MEDICAL CERTIFICATE",
        subtitle="Sertifikat Kesehatan Pelaut",
        statement=[
            "The seafarer shown above has been examined in accordance with STCW",
            "regulation I/9 and the Maritime Labour Convention, 2006. Hearing, sight and",
            "colour vision meet the standards. The seafarer is fit for deck service and",
            "look-out duties, without restrictions.",
        ],
    )


def write_samples() -> None:
    samples = json.loads((OUTPUT_DIRECTORY / "samples.json").read_text())
    values = {name: sample["values"] for name, sample in samples.items()}
    contents = {
        "passport": [
            draw_passport_data_page(values["passport"]).encode_jpeg(1400),
            draw_passport_signature_page().encode_jpeg(1400),
        ],
        "certificateOfCompetency": [draw_competency_certificate(values["certificateOfCompetency"]).encode_pdf()],
        "medicalCertificate": [draw_medical_certificate(values["medicalCertificate"]).encode_jpeg(1600)],
    }
    for name, sample in samples.items():
        for file_name, content in zip(sample["files"], contents[name], strict=True):
            (OUTPUT_DIRECTORY / file_name).write_bytes(content)


if __name__ == "__main__":
    write_samples()
