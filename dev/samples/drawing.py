"""Drawing primitives of the sample documents. Lengths are in points, and top is measured from the top edge."""

import math
from io import BytesIO

import pypdfium2 as pdfium
from reportlab.lib.colors import HexColor, white
from reportlab.pdfgen.canvas import Canvas

TEXT_COLOR = "#16202A"
LABEL_COLOR = "#4A5866"
SPECIMEN_COLOR = "#B3261E"


class Sheet:
    def __init__(self, size: tuple[float, float], *, accent_color: str, paper_color: str, pattern_color: str) -> None:
        self.width, self.height = size
        self.accent_color = accent_color
        self.canvas = Canvas(BytesIO(), pagesize=size, invariant=True, pageCompression=1)
        self.draw_rectangle(0, 0, self.width, self.height, paper_color)
        self.draw_guilloche(pattern_color)

    def draw_rectangle(self, left: float, top: float, width: float, height: float, color: str) -> None:
        self.canvas.setFillColor(HexColor(color))
        self.canvas.rect(left, self.height - top - height, width, height, stroke=0, fill=1)

    def draw_guilloche(self, color: str) -> None:
        self.canvas.saveState()
        self.canvas.setStrokeColor(HexColor(color))
        self.canvas.setLineWidth(0.5)
        self.canvas.translate(self.width / 2, self.height / 2)
        radius = 0.42 * min(self.width, self.height)
        for _ in range(30):
            self.canvas.ellipse(-radius, -radius / 3, radius, radius / 3)
            self.canvas.rotate(6)
        self.canvas.restoreState()

    def draw_text(
        self, left: float, top: float, text: str, size: float, font: str = "Helvetica", color: str = TEXT_COLOR
    ) -> None:
        self.canvas.setFont(font, size)
        self.canvas.setFillColor(HexColor(color))
        self.canvas.drawString(left, self.height - top, text)

    def draw_centered_text(
        self, top: float, text: str, size: float, font: str = "Helvetica", color: str = TEXT_COLOR
    ) -> None:
        self.draw_text((self.width - self.canvas.stringWidth(text, font, size)) / 2, top, text, size, font, color)

    def draw_field(self, left: float, top: float, label: str, value: str, size: float) -> None:
        self.draw_text(left, top, label, 0.68 * size, color=LABEL_COLOR)
        self.draw_text(left, top + 1.35 * size, value, size, "Helvetica-Bold")

    def draw_specimen_mark(self, top: float, size: float) -> None:
        self.draw_centered_text(top, "SPECIMEN - NOT A REAL DOCUMENT", size, "Helvetica-Bold", SPECIMEN_COLOR)

    def draw_border(self) -> None:
        self.canvas.setStrokeColor(HexColor(self.accent_color))
        for margin, line_width in ((24, 3), (31, 0.6)):
            self.canvas.setLineWidth(line_width)
            self.canvas.rect(margin, margin, self.width - 2 * margin, self.height - 2 * margin)

    def draw_compass(self, center_x: float, top: float, radius: float) -> None:
        center_y = self.height - top
        self.canvas.setFillColor(HexColor(self.accent_color))
        self.canvas.circle(center_x, center_y, radius, stroke=0, fill=1)
        path = self.canvas.beginPath()
        for index in range(16):
            distance = radius * (0.86, 0.22, 0.55, 0.22)[index % 4]
            angle = index * math.pi / 8
            add_point = path.lineTo if index else path.moveTo
            add_point(center_x + distance * math.cos(angle), center_y + distance * math.sin(angle))
        self.canvas.setFillColor(white)
        self.canvas.drawPath(path, stroke=0, fill=1)

    def draw_portrait(self, left: float, top: float, width: float) -> None:
        height = 1.3 * width
        bottom = self.height - top - height
        self.draw_rectangle(left, top, width, height, "#D5DEE5")
        self.canvas.setFillColor(HexColor("#7B8C9A"))
        self.canvas.circle(left + width / 2, bottom + 0.62 * height, 0.24 * width, stroke=0, fill=1)
        shoulders = (left + 0.08 * width, bottom - 0.39 * height, left + 0.92 * width, bottom + 0.39 * height)
        self.canvas.wedge(*shoulders, 0, 180, stroke=0, fill=1)

    def draw_signature(self, left: float, top: float, label: str) -> None:
        self.draw_text(left + 14, top - 8, "Specimen", 20, "Times-Italic", "#23408E")
        self.draw_rectangle(left, top, 130, 0.5, LABEL_COLOR)
        self.draw_text(left, top + 11, label, 7.5, color=LABEL_COLOR)

    def encode_pdf(self) -> bytes:
        return bytes(self.canvas.getpdfdata())

    def encode_jpeg(self, long_side: int) -> bytes:
        page = pdfium.PdfDocument(self.encode_pdf())[0]
        output = BytesIO()
        page.render(scale=long_side / max(self.width, self.height)).to_pil().save(output, "JPEG", optimize=True)
        return output.getvalue()
