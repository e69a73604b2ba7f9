"""Inputs for the tests. A page is a list of rows, and a tab in a row starts the next column."""

from datetime import date

import numpy as np
import pypdfium2 as pdfium
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from extraction.content import analyze_page
from extraction.layout import Box, Page
from extraction.mrz import calculate_check_digit
from extraction.pdf import lay_out_line
from extraction.selection import select_fields

PAGE_WIDTH, PAGE_HEIGHT = 600, 400
MARGIN, COLUMN_WIDTH, ROW_PITCH, FONT_SIZE = 40, 220, 20, 12

CERTIFICATE_ROWS = [
    "HARBOUR SAFETY TRAINING CENTRE",
    "",
    "Certificate No.\tBT-2024-00417",
    "Name\tRINA KUSUMA",
    "Date of birth\t14 May 1991",
    "Date of issue\t5 March 2024",
    "Date of expiry\t4 March 2029",
]
CERTIFICATE_VALUES = {
    "number": "BT-2024-00417",
    "issue_date": "2024-03-05",
    "expiry_date": "2029-03-04",
    "authority": "HARBOUR SAFETY TRAINING CENTRE",
    "holder_name": "RINA KUSUMA",
}


def generate_cells(rows):
    for row_index, row in enumerate(rows):
        for column_index, text in enumerate(row.split("\t")):
            if text:
                yield MARGIN + column_index * COLUMN_WIDTH, MARGIN + row_index * ROW_PITCH, text


def build_page(rows, index=0):
    lines = [lay_out_line(text, Box(x, y, x + 6 * len(text), y + 14)) for x, y, text in generate_cells(rows)]
    return Page(index, lines, np.diag([1 / PAGE_WIDTH, 1 / PAGE_HEIGHT, 1]))


def select_from_rows(document_type, *pages):
    return select_fields([analyze_page(build_page(rows, index)) for index, rows in enumerate(pages)], document_type)


def get_values(result):
    return {name: field.value if (field := getattr(result, name)) else None for name in CERTIFICATE_VALUES}


def build_data_line(number, birth_date=date(1991, 5, 14), expiry_date=date(2029, 3, 4), nationality="IDN"):
    fields = (number.ljust(9, "<"), f"{birth_date:%y%m%d}", f"{expiry_date:%y%m%d}")
    number_field, birth_field, expiry_field = (field + calculate_check_digit(field) for field in fields)
    return f"{number_field}{nationality}{birth_field}F{expiry_field}".ljust(44, "<")


def build_mrz_rows(name_line, number, **details):
    return [name_line.ljust(44, "<"), build_data_line(number, **details)]


def draw_rows(canvas, rows):
    # Vera ships with ReportLab, so rendering does not depend on the system's fonts.
    registerFont(TTFont("Vera", "Vera.ttf"))
    canvas.setFont("Vera", FONT_SIZE)
    for x, y, text in generate_cells(rows):
        canvas.drawString(x, PAGE_HEIGHT - y - FONT_SIZE, text)


def create_canvas(path):
    return Canvas(str(path), pagesize=(PAGE_WIDTH, PAGE_HEIGHT))


def write_pdf(path, *pages):
    canvas = create_canvas(path)
    for rows in pages:
        draw_rows(canvas, rows)
        canvas.showPage()
    canvas.save()
    return path


def render_rows(directory, rows):
    return pdfium.PdfDocument(write_pdf(directory / "source.pdf", rows))[0].render(scale=2).to_pil()


def save_image(image, path):
    image.save(path)
    return path
