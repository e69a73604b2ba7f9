"""Read the text layer and the form fields of a PDF page, or render the page for OCR."""

import ctypes
import math
from collections import Counter
from collections.abc import Iterator

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_api
from PIL import Image

from extraction.layout import Block, Box, Glyph, Matrix, Page, transform_points

RENDER_SIDE = 2200
MAX_CHARACTER_COUNT = 20_000
MAX_FIELD_LENGTH = 200
MIN_SCAN_COVERAGE = 0.2
WIDE_GAP_LINE_HEIGHTS = 0.9


def render_page(pdf_page: pdfium.PdfPage) -> Image.Image:
    image: Image.Image = pdf_page.render(scale=RENDER_SIDE / max(pdf_page.get_size())).to_pil()
    return image


def has_large_image(pdf_page: pdfium.PdfPage) -> bool:
    images = pdf_page.get_objects(filter=[pdfium_api.FPDF_PAGEOBJ_IMAGE])
    image_area = sum(abs(image.get_matrix().a * image.get_matrix().d) for image in images)
    return bool(image_area >= MIN_SCAN_COVERAGE * math.prod(pdf_page.get_size()))


def read_text_layer(pdf_page: pdfium.PdfPage, page_index: int) -> Page:
    text_page = pdf_page.get_textpage()
    indexes = range(min(text_page.count_chars(), MAX_CHARACTER_COUNT))
    angles = [round(math.degrees(pdfium_api.FPDFText_GetCharAngle(text_page, index))) % 360 for index in indexes]
    text_angle = Counter(angles).most_common(1)[0][0] if angles else 0
    cosine, sine = math.cos(math.radians(text_angle)), math.sin(math.radians(text_angle))
    # PDF user space has y upwards. This reflection, which is its own inverse, also makes the text horizontal.
    matrix = np.array([[cosine, -sine, 0], [-sine, -cosine, 0], [0, 0, 1]])
    # A diagonal watermark is left out. A stamp is tilted by a few degrees and stays.
    indexes_in_direction = [index for index in indexes if math.cos(math.radians(angles[index] - text_angle)) > 0.95]
    characters = [chr(pdfium_api.FPDFText_GetUnicode(text_page, index)) for index in indexes_in_direction]
    boxes = convert_rectangles([text_page.get_charbox(index, loose=True) for index in indexes_in_direction], matrix)
    glyphs = [Glyph(character, box, 1.0) for character, box in zip(characters, boxes, strict=True)]
    lines = [*split_lines(glyphs), *read_form_fields(pdf_page, matrix)]
    return Page(page_index, lines, calculate_display_matrix(pdf_page) @ matrix)


def convert_rectangles(rectangles: list[tuple[float, float, float, float]], matrix: Matrix) -> list[Box]:
    corners = transform_points(np.array(rectangles).reshape(-1, 2, 2), matrix)
    return [Box(*sides) for sides in np.hstack([corners.min(axis=1), corners.max(axis=1)]).tolist()]


def calculate_display_matrix(pdf_page: pdfium.PdfPage) -> Matrix:
    """Return the map from PDF user space to fractions of the displayed page, with its crop box and rotation."""
    left, bottom, right, top = pdf_page.get_bbox()
    width, height = right - left, top - bottom
    to_fractions = np.array([[1 / width, 0, -left / width], [0, -1 / height, top / height], [0, 0, 1]])
    quarter_turn = np.array([[0, -1, 1], [1, 0, 0], [0, 0, 1]])
    return np.asarray(np.linalg.matrix_power(quarter_turn, pdf_page.get_rotation() // 90) @ to_fractions)


def split_lines(glyphs: list[Glyph]) -> list[Block]:
    """Split glyphs in content order wherever the next one does not continue the line."""
    lines: list[list[Glyph]] = []
    has_space = False
    for glyph in glyphs:
        if glyph.character.isspace() or not glyph.character.isprintable() or glyph.box.height <= 0:
            has_space = True
            continue
        if not lines or not is_continuation(lines[-1][-1].box, glyph.box):
            lines.append([])
        elif has_space:
            lines[-1].append(Glyph(" ", lines[-1][-1].box, 1.0))
        lines[-1].append(glyph)
        has_space = False
    return [Block(tuple(line)) for line in lines]


def is_continuation(previous: Box, current: Box) -> bool:
    height = min(previous.height, current.height)
    gap = current.left - previous.right
    return previous.measure_vertical_overlap(current) > height / 2 and -height < gap < WIDE_GAP_LINE_HEIGHTS * height


def read_form_fields(pdf_page: pdfium.PdfPage, matrix: Matrix) -> Iterator[Block]:
    """Yield the value of each text field and combo box as a line that starts at the field's left edge."""
    form = pdf_page.formenv
    text_types = (pdfium_api.FPDF_FORMFIELD_TEXTFIELD, pdfium_api.FPDF_FORMFIELD_COMBOBOX)
    for index in range(pdfium_api.FPDFPage_GetAnnotCount(pdf_page) if form else 0):
        annotation = pdfium_api.FPDFPage_GetAnnot(pdf_page, index)
        buffer = (pdfium_api.FPDF_WCHAR * MAX_FIELD_LENGTH)()
        rectangle = pdfium_api.FS_RECTF()
        is_hidden = pdfium_api.FPDFAnnot_GetFlags(annotation) & pdfium_api.FPDF_ANNOT_FLAG_HIDDEN
        if not is_hidden and pdfium_api.FPDFAnnot_GetFormFieldType(form, annotation) in text_types:
            pdfium_api.FPDFAnnot_GetFormFieldValue(form, annotation, buffer, ctypes.sizeof(buffer))
            pdfium_api.FPDFAnnot_GetRect(annotation, rectangle)
        pdfium_api.FPDFPage_CloseAnnot(annotation)
        text = " ".join(bytes(buffer).decode("utf-16-le", errors="ignore").rstrip("\0").split())
        [box] = convert_rectangles([(rectangle.left, rectangle.bottom, rectangle.right, rectangle.top)], matrix)
        if text and box.width > 0 and box.height > 0:
            yield lay_out_line(text, box)


def lay_out_line(text: str, box: Box) -> Block:
    """Estimate the glyph boxes of text that starts at the left edge of box."""
    advance = min(box.width / len(text), 0.4 * box.height)
    lefts = (box.left + index * advance for index in range(len(text)))
    return Block(
        tuple(
            Glyph(character, Box(left, box.top, left + advance, box.bottom), 1.0)
            for character, left in zip(text, lefts, strict=True)
        )
    )
