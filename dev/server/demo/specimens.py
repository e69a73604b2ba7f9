"""Draws the pages of the demo documents. Each page is marked SPECIMEN."""

from contextlib import closing
from io import BytesIO

import pypdfium2 as pdfium
from reportlab.lib.colors import HexColor
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from documents.models import Document
from documents.preparation import JPEG_MIME, PDF_MIME, PreparedFiles
from extraction.result import Region

PAGE_WIDTH = 420
PAGE_HEIGHT = 595
MARGIN = 48
VALUE_FONT = ("Helvetica-Bold", 11)
FIELD_LABELS = {
    "holder_name": "Name of holder",
    "number": "Number",
    "issue_date": "Date of issue",
    "expiry_date": "Date of expiry",
    "authority": "Issuing authority",
}


def get_baseline(field_name: str) -> int:
    return 385 - 44 * list(FIELD_LABELS).index(field_name)


def format_value(document: Document, field_name: str) -> str:
    value = getattr(document, field_name)
    if field_name.endswith("_date"):
        return f"{value:%d %b %Y}".upper() if value else "UNLIMITED"
    return str(value)


def get_field_region(document: Document, field_name: str) -> Region:
    padding = 4
    return Region(
        page_index=0,
        x=(MARGIN - padding) / PAGE_WIDTH,
        y=1 - (get_baseline(field_name) + 12) / PAGE_HEIGHT,
        width=(stringWidth(format_value(document, field_name), *VALUE_FONT) + 2 * padding) / PAGE_WIDTH,
        height=17 / PAGE_HEIGHT,
    )


def draw_frame(canvas: Canvas, heading: str) -> None:
    canvas.setFillColor(HexColor("#F5EEDC"))
    canvas.rect(0, 0, PAGE_WIDTH, PAGE_HEIGHT, stroke=0, fill=1)
    canvas.setStrokeColor(HexColor("#C9B784"))
    canvas.rect(20, 20, PAGE_WIDTH - 40, PAGE_HEIGHT - 40)
    canvas.setFillColor(HexColor("#D9CBA3"))
    canvas.circle(PAGE_WIDTH / 2, 520, 26, stroke=0, fill=1)
    canvas.setFillColor(HexColor("#C98F84"))
    canvas.setFont("Helvetica-Bold", 54)
    canvas.drawCentredString(PAGE_WIDTH / 2, 90, "SPECIMEN")
    canvas.setFillColor(HexColor("#3D3724"))
    canvas.setFont("Times-Bold", 17)
    canvas.drawCentredString(PAGE_WIDTH / 2, 455, heading.upper())


def draw_pdf(document: Document, page_count: int) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=(PAGE_WIDTH, PAGE_HEIGHT))
    draw_frame(canvas, str(document))
    for field_name, label in FIELD_LABELS.items():
        canvas.setFont("Helvetica", 8)
        canvas.drawString(MARGIN, get_baseline(field_name) + 16, label)
        canvas.setFont(*VALUE_FONT)
        canvas.drawString(MARGIN, get_baseline(field_name), format_value(document, field_name))
    for _ in range(page_count - 1):
        canvas.showPage()
        draw_frame(canvas, "Endorsements and remarks")
        for baseline in range(200, 420, 36):
            canvas.line(MARGIN, baseline, PAGE_WIDTH - MARGIN, baseline)
    canvas.save()
    return output.getvalue()


def render_jpeg(page: pdfium.PdfPage) -> bytes:
    output = BytesIO()
    page.render(scale=2).to_pil().save(output, "JPEG", quality=70)
    return output.getvalue()


def draw_specimen(document: Document, *, page_count: int, is_pdf: bool) -> PreparedFiles:
    content = draw_pdf(document, page_count)
    if is_pdf:
        return PreparedFiles(PDF_MIME, [content])
    with closing(pdfium.PdfDocument(content)) as pdf:
        return PreparedFiles(JPEG_MIME, [render_jpeg(page) for page in pdf])
