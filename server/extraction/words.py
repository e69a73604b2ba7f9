"""Read a line in parts when it mixes scripts.

The recognition model has no Cyrillic or Devanagari. In a line that holds them it also drops Latin letters, but it
reads the same Latin words correctly on their own. Positions are x coordinates in the straightened image.
"""

from dataclasses import replace
from functools import reduce
from itertools import groupby, pairwise
from statistics import fmean

import cv2
import numpy as np
from numpy.typing import NDArray

from extraction.dates import find_dates
from extraction.layout import Block, Box, Glyph, join_blocks
from extraction.ocr import recognize_line
from extraction.straightening import crop_quad, cut_quad, measure_quad
from extraction.text import UNREADABLE

# Distances are in line heights.
MIN_WORD_GAP = 0.19
MAX_SPACE_WIDTH = 1.3
MAX_NARROW_WIDTH = 0.5
WORD_PADDING = 0.14
MIN_UNREAD_WIDTH = 1.2
MIN_UNREAD_INK_FRACTION = 0.55
MIN_WORD_CONFIDENCE = 0.75
MIN_RETAINED_FRACTION = 0.65
MAX_WORD_COUNT = 16


def read_line(image: NDArray, quad: NDArray) -> Block | None:
    line = recognize_line(image, quad)
    if line is None or "<<" in line.text or not any(character.isalnum() or character == "/" for character in line.text):
        return line
    height = measure_quad(quad)[1]
    ink = find_ink_columns(crop_quad(image, quad)) + quad[[0, 3], 0].mean()
    if not ink.size or not has_unread_ink(line, ink, height):
        return line
    word_inks = split_words(ink, line, height)
    if len(word_inks) > MAX_WORD_COUNT:
        return line
    words = [(word_ink, read_part(image, quad, word_ink)) for word_ink in word_inks]
    parts = [
        part
        for is_readable, run in groupby(words, key=lambda word: word[1] is not None or is_narrow(word[0], height))
        for part in read_run(image, quad, list(run), is_readable)
    ]
    reread_line = restore_slashes(reduce(join_parts, parts), line)
    # A line that is only blurred loses text here, and keeps its first reading.
    is_blurred = count_legible_characters(reread_line) < MIN_RETAINED_FRACTION * count_legible_characters(line)
    has_lost_date = len(find_dates(reread_line.text)) < len(find_dates(line.text))
    return line if is_blurred or has_lost_date else reread_line


def restore_slashes(reread_line: Block, first_line: Block) -> Block:
    """At the start of a part, a slash is read as I."""
    slashes = [glyph.box for glyph in first_line.glyphs if glyph.character == "/"]

    def is_slash(glyph: Glyph) -> bool:
        distances = (abs(slash.center_x - glyph.box.center_x) / slash.height for slash in slashes)
        return glyph.character in "I1l|" and min(distances, default=1) < WORD_PADDING * 1.5

    return Block(tuple(replace(glyph, character="/") if is_slash(glyph) else glyph for glyph in reread_line.glyphs))


def count_legible_characters(line: Block) -> int:
    return sum(glyph.character.isalnum() and glyph.confidence > MIN_WORD_CONFIDENCE for glyph in line.glyphs)


def is_narrow(ink: NDArray, height: float) -> bool:
    """A narrow part, such as a slash, a colon or the digit 1, can be read only with its neighbours."""
    return bool(ink[-1] - ink[0] < MAX_NARROW_WIDTH * height)


def split_words(ink: NDArray, line: Block, height: float) -> list[NDArray]:
    """Split ink at spaces, and before a slash that follows unread text, as in ЛИП/JUL."""
    indexes = set(np.flatnonzero(np.diff(ink) > MIN_WORD_GAP * height) + 1)
    for index, glyph in enumerate(line.glyphs):
        is_after_gap = (
            index == 0 or glyph.box.center_x - line.glyphs[index - 1].box.center_x > MIN_UNREAD_WIDTH * height
        )
        if glyph.character == "/" and is_after_gap:
            indexes.add(np.searchsorted(ink, glyph.box.center_x - WORD_PADDING * height))
    return [word for word in np.split(ink, sorted(indexes)) if word.size]


def find_ink_columns(crop: NDArray) -> NDArray:
    height = crop.shape[0]
    gray = cv2.cvtColor(crop[height // 7 : height - height // 7], cv2.COLOR_BGR2GRAY)
    # The black-hat transform keeps thin dark strokes and removes uneven light.
    strokes = cv2.morphologyEx(gray, cv2.MORPH_BLACKHAT, np.ones((max(height // 2, 3),) * 2, np.uint8))
    _, ink = cv2.threshold(strokes, 0, 1, cv2.THRESH_BINARY | cv2.THRESH_OTSU)
    # An underline or a dotted leader is too thin to count.
    return np.flatnonzero(ink.sum(axis=0) > height // 16)


def has_unread_ink(text: Block, ink: NDArray, height: float) -> bool:
    positions = sorted([ink[0], ink[-1], *(glyph.box.center_x for glyph in text.glyphs)])
    return any(
        end - start > MIN_UNREAD_WIDTH * height
        and np.count_nonzero((ink > start) & (ink < end)) > MIN_UNREAD_INK_FRACTION * (end - start)
        for start, end in pairwise(positions)
    )


def read_part(image: NDArray, quad: NDArray, ink: NDArray) -> Block | None:
    """Return the text in the part of quad that ink covers, or None unless all of it is legible."""
    width, height = measure_quad(quad)
    start, end = (ink[[0, -1]] - quad[[0, 3], 0].mean() + np.array([-1, 1]) * WORD_PADDING * height) / width
    part = recognize_line(image, cut_quad(quad, start, end))
    if part is None or has_unread_ink(part, ink, height):
        return None
    return part if fmean(glyph.confidence for glyph in part.glyphs) >= MIN_WORD_CONFIDENCE else None


def read_run(image: NDArray, quad: NDArray, run: list[tuple[NDArray, Block | None]], is_readable: bool) -> list[Block]:
    """Read adjacent readable words again as one part, because a split can fall inside a number."""
    ink = np.concatenate([word_ink for word_ink, _ in run])
    if is_readable and (part := read_part(image, quad, ink) if len(run) > 1 else run[0][1]):
        return [part]
    height, center_y = measure_quad(quad)[1], float(quad[:, 1].mean())
    placeholder = Glyph(UNREADABLE, Box(float(ink[0]), center_y - height / 2, float(ink[-1]), center_y + height / 2), 1)
    words = [word for _, word in run if word]
    low_confidence_words = [
        Block(tuple(replace(glyph, confidence=MIN_WORD_CONFIDENCE * glyph.confidence) for glyph in word.glyphs))
        for word in words
    ]
    return low_confidence_words or [Block((placeholder,))]


def join_parts(line: Block, part: Block) -> Block:
    is_far = part.box.left - line.box.right > MAX_SPACE_WIDTH * part.glyphs[0].box.height
    return join_blocks(line, "\t" if is_far else " ", part)
