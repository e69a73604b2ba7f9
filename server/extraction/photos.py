"""Read the text lines of a photo or scan: find the document, straighten it, and run OCR on it."""

import re
import time
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from extraction import straightening
from extraction.layout import Box, Matrix, Page
from extraction.ocr import detect_quads, recognize_line

MAX_SOURCE_SIDE = 3000
SURVEY_SIDE = 800
ORIENTATION_SAMPLE_COUNT = 6
SAMPLE_ASPECT_RATIO = 7
MIN_MRZ_ASPECT_RATIO = 11
MAX_MRZ_SAMPLE_COUNT = 40
# Long side in pixels of the straightened image, and of the copy in which lines are detected.
DATA_PAGE_SIDES = (1400, 1120)
FULL_PAGE_SIDES = (2000, 1280)
# How far a document extends above its MRZ, in MRZ widths. An electronic visa is a whole A4 page.
HEIGHT_ABOVE_MRZ = {"passport": 0.8, "visa": 1.6}


def load_image(path: Path) -> Image.Image:
    with Image.open(path) as image:
        image.thumbnail((MAX_SOURCE_SIDE, MAX_SOURCE_SIDE))
        return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))


def read_photo(*, photo: Image.Image, page_index: int, document_type: str, deadline: float) -> Page:
    """Return the lines that were recognised before deadline, a time.monotonic value."""
    image = np.ascontiguousarray(np.asarray(photo.convert("RGB"))[:, :, ::-1])
    quads = detect_quads(image, SURVEY_SIDE)
    mrz_quad = find_mrz_quad(image, quads, deadline) if document_type in HEIGHT_ABOVE_MRZ else None
    if mrz_quad is not None:
        matrix, area = locate_data_page(mrz_quad, quads, HEIGHT_ABOVE_MRZ[document_type])
    elif parallel_lines := straightening.select_parallel_lines(quads):
        matrix, area = locate_text(image, parallel_lines, quads)
    else:
        return Page(page_index, [], np.eye(3))
    image_side, detection_side = FULL_PAGE_SIDES if mrz_quad is None else DATA_PAGE_SIDES
    straightened, matrix = straightening.warp_area(image, matrix, area, image_side)
    line_quads = detect_quads(straightened, detection_side) if time.monotonic() < deadline else []
    lines = [recognize_line(straightened, quad) for quad in line_quads if time.monotonic() < deadline]
    display_matrix = np.diag([1 / photo.width, 1 / photo.height, 1]) @ np.linalg.inv(matrix)
    return Page(page_index, [line for line in lines if line], display_matrix)


def cut_sample(quad: NDArray, position: float) -> NDArray:
    """Return a short part of a line, which is quick to recognise. position runs from 0 (start) to 1 (end)."""
    width, height = straightening.measure_quad(quad)
    length = min(SAMPLE_ASPECT_RATIO * height / width, 1)
    start = position * (1 - length)
    top, bottom = quad[1] - quad[0], quad[2] - quad[3]
    end = start + length
    return np.array([quad[0] + start * top, quad[0] + end * top, quad[3] + end * bottom, quad[3] + start * bottom])


def measure_legibility(image: NDArray, quad: NDArray) -> float:
    line = recognize_line(image, quad)
    glyphs = line.glyphs if line else ()
    return sum(glyph.confidence**4 for glyph in glyphs if glyph.character.isascii() and glyph.character.isalnum())


def is_upside_down(image: NDArray, samples: list[NDArray]) -> bool:
    upright_score = sum(measure_legibility(image, sample) for sample in samples)
    return sum(measure_legibility(image, straightening.flip_quad(sample)) for sample in samples) > upright_score


def find_mrz_quad(image: NDArray, quads: list[NDArray], deadline: float) -> NDArray | None:
    """Return a line of the MRZ in reading direction. Its fillers are read as < when upright and > when inverted."""
    lines = map(straightening.align_with_long_side, quads)
    long_lines = [quad for quad in lines if straightening.is_elongated(quad, MIN_MRZ_ASPECT_RATIO)]
    long_lines.sort(key=lambda quad: -straightening.measure_quad(quad)[0])
    for quad in long_lines[:MAX_MRZ_SAMPLE_COUNT]:
        for candidate in (quad, straightening.flip_quad(quad)):
            sample = recognize_line(image, cut_sample(candidate, 0.9)) if time.monotonic() < deadline else None
            if sample and re.search("<<<", sample.text):
                samples = [cut_sample(candidate, position) for position in (0, 0.5, 1)]
                return straightening.flip_quad(candidate) if is_upside_down(image, samples) else candidate
    return None


def locate_data_page(mrz_quad: NDArray, quads: list[NDArray], height_above_mrz: float) -> tuple[Matrix, Box]:
    """Return the matrix and area of the page around an MRZ, which leaves out text in the background."""
    matrix = straightening.calculate_rotation(mrz_quad)
    mrz_width = straightening.measure_quad(mrz_quad)[0]
    bounds = add_margin(straightening.calculate_bounds(quads, matrix))
    return matrix, Box(
        max(bounds.left, -0.62 * mrz_width),
        max(bounds.top, -height_above_mrz * mrz_width),
        min(bounds.right, 0.62 * mrz_width),
        0.14 * mrz_width,
    )


def locate_text(image: NDArray, lines: list[NDArray], quads: list[NDArray]) -> tuple[Matrix, Box]:
    # The samples are spread over the lines, because the longest may all be in a script that the model cannot read.
    step = max(len(lines) // ORIENTATION_SAMPLE_COUNT, 1)
    if is_upside_down(image, [cut_sample(quad, 0.8) for quad in lines[::step][:ORIENTATION_SAMPLE_COUNT]]):
        lines = [straightening.flip_quad(quad) for quad in lines]
    matrix = straightening.calculate_straightening(lines)
    return matrix, add_margin(straightening.calculate_bounds(quads, matrix))


def add_margin(box: Box) -> Box:
    margin = 0.05 * max(box.width, box.height)
    return Box(box.left - margin, box.top - margin, box.right + margin, box.bottom + margin)
