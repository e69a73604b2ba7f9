"""Read the text lines of a photo or scan: find the document, straighten it, and run OCR on it."""

import time
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from extraction import straightening
from extraction.layout import Box, Matrix, Page, merge_boxes
from extraction.mrz import normalize_character
from extraction.ocr import detect_quads, recognize_line
from extraction.words import read_line

MAX_SOURCE_SIDE = 3000
COARSE_DETECTION_SIDE = 800
ORIENTATION_SAMPLE_COUNT = 6
SAMPLE_ASPECT_RATIO = 7
MIN_MRZ_ASPECT_RATIO = 11
MAX_MRZ_SAMPLE_COUNT = 40
MIN_LENGTH_DIFFERENCE = 3
SPARSE_LINE_COUNT = 12
# Long side in pixels of the straightened image, and of the copy in which lines are detected.
MAX_IMAGE_SIDE = 2000
MAX_DETECTION_SIDE = 1280
DETECTION_SCALE = 0.8
MRZ_WIDTH_PIXELS = 1130
# How far a document extends sideways from the centre of its MRZ and upwards, in MRZ widths.
# An electronic visa is a whole A4 page.
EXTENTS_AROUND_MRZ = {"passport": (0.66, 0.8), "visa": (0.95, 1.6)}


def load_image(path: Path) -> Image.Image:
    with Image.open(path) as image:
        image.thumbnail((MAX_SOURCE_SIDE, MAX_SOURCE_SIDE))
        return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))


def read_photo(*, photo: Image.Image, page_index: int, document_type: str, deadline: float) -> Page:
    """Return the lines that were recognised before deadline, a time.monotonic value."""
    image = np.ascontiguousarray(np.asarray(photo.convert("RGB"))[:, :, ::-1])
    quads = detect_quads(image, COARSE_DETECTION_SIDE)
    mrz_quad = find_mrz_quad(image, quads, deadline) if document_type in EXTENTS_AROUND_MRZ else None
    image_side = MAX_IMAGE_SIDE
    if mrz_quad is not None:
        matrix, area = locate_data_page(mrz_quad, quads, *EXTENTS_AROUND_MRZ[document_type])
        scale = MRZ_WIDTH_PIXELS / straightening.measure_quad(mrz_quad)[0]
        image_side = min(image_side, round(scale * max(area.width, area.height)))
    elif parallel_lines := straightening.select_parallel_lines(quads):
        matrix, area = locate_text(image, parallel_lines, quads)
    else:
        return Page(page_index, [], np.eye(3))
    straightened, matrix = straightening.warp_area(image, matrix, area, image_side)
    detection_side = min(round(DETECTION_SCALE * image_side), MAX_DETECTION_SIDE)
    line_quads = detect_quads(straightened, detection_side) if time.monotonic() < deadline else []
    lines = [read_line(straightened, quad) for quad in line_quads if time.monotonic() < deadline]
    display_matrix = np.diag([1 / photo.width, 1 / photo.height, 1]) @ np.linalg.inv(matrix)
    return Page(page_index, [line for line in lines if line], display_matrix)


def cut_sample(quad: NDArray, position: float) -> NDArray:
    """Return a short part of a line, which is quick to recognise. position runs from 0 (start) to 1 (end)."""
    width, height = straightening.measure_quad(quad)
    length = min(SAMPLE_ASPECT_RATIO * height / width, 1)
    return straightening.cut_quad(quad, position * (1 - length), position * (1 - length) + length)


def measure_legibility(image: NDArray, quad: NDArray) -> float:
    line = recognize_line(image, quad)
    glyphs = line.glyphs if line else ()
    return sum(glyph.confidence**4 for glyph in glyphs if glyph.character.isascii() and glyph.character.isalnum())


def is_upside_down(image: NDArray, samples: list[NDArray]) -> bool:
    upright_score = sum(measure_legibility(image, sample) for sample in samples)
    return sum(measure_legibility(image, straightening.flip_quad(sample)) for sample in samples) > upright_score


def find_mrz_quad(image: NDArray, quads: list[NDArray], deadline: float) -> NDArray | None:
    """Return a line of the MRZ in reading direction. Data is at its start and fillers are at its end."""
    lines = map(straightening.align_with_long_side, quads)
    long_lines = [quad for quad in lines if straightening.is_elongated(quad, MIN_MRZ_ASPECT_RATIO)]
    long_lines.sort(key=lambda quad: -straightening.measure_quad(quad)[0])
    for quad in long_lines[:MAX_MRZ_SAMPLE_COUNT]:
        if time.monotonic() >= deadline:
            break
        samples = [read_mrz_sample(image, cut_sample(quad, position)) for position in (0.1, 0.9)]
        # OCR miscounts a run of fillers, so compare the other characters.
        start_length, end_length = (len(sample.replace("<", "")) for sample in samples)
        if any("<<<" in sample for sample in samples) and abs(start_length - end_length) >= MIN_LENGTH_DIFFERENCE:
            return correct_inversion(image, quad if start_length > end_length else straightening.flip_quad(quad))
    return None


def correct_inversion(image: NDArray, quad: NDArray) -> NDArray:
    """Turn quad over if that clearly gives more fillers. Inverted, they are read as > or as letters."""
    flipped = straightening.flip_quad(quad)
    lines = (recognize_line(image, candidate) for candidate in (quad, flipped))
    count, flipped_count = (line.text.count("<") if line else 0 for line in lines)
    return flipped if flipped_count > 2 * count + 1 else quad


def read_mrz_sample(image: NDArray, quad: NDArray) -> str:
    line = recognize_line(image, quad)
    return "".join(map(normalize_character, line.text)) if line else ""


def locate_data_page(
    mrz_quad: NDArray, quads: list[NDArray], side_extent: float, top_extent: float
) -> tuple[Matrix, Box]:
    """Return the matrix and area of the page around an MRZ, which leaves out text in the background."""
    matrix = straightening.calculate_rotation(mrz_quad)
    mrz_width = straightening.measure_quad(mrz_quad)[0]
    data_page = Box(-0.56 * mrz_width, -0.7 * mrz_width, 0.56 * mrz_width, 0)
    bounds = merge_boxes([data_page, add_margin(straightening.calculate_bounds(quads, matrix), min_side=0)])
    return matrix, Box(
        max(bounds.left, -side_extent * mrz_width),
        max(bounds.top, -top_extent * mrz_width),
        min(bounds.right, side_extent * mrz_width),
        0.14 * mrz_width,
    )


def locate_text(image: NDArray, lines: list[NDArray], quads: list[NDArray]) -> tuple[Matrix, Box]:
    # The samples are spread over the lines, because the longest may all be in a script that the model cannot read.
    step = max(len(lines) // ORIENTATION_SAMPLE_COUNT, 1)
    if is_upside_down(image, [cut_sample(quad, 0.8) for quad in lines[::step][:ORIENTATION_SAMPLE_COUNT]]):
        lines = [straightening.flip_quad(quad) for quad in lines]
    matrix = straightening.calculate_straightening(lines)
    # The coarse detection misses much of a document that is small in the photo, so look well around what it found.
    min_side = (0.7 if len(lines) < SPARSE_LINE_COUNT else 0.5) * max(image.shape)
    return matrix, add_margin(straightening.calculate_bounds(quads, matrix), min_side)


def add_margin(box: Box, min_side: float) -> Box:
    long_side = max(box.width, box.height)
    margin = max(0.05 * long_side, (min_side - long_side) / 2)
    return Box(box.left - margin, box.top - margin, box.right + margin, box.bottom + margin)
