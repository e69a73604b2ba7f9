"""Text with geometry: the common form of OCR output and of a PDF's text layer."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import fmean

import numpy as np
from numpy.typing import NDArray

from extraction.result import Region

Matrix = NDArray[np.float64]


def transform_points(points: NDArray, matrix: Matrix) -> NDArray[np.float64]:
    """Apply a 3×3 homography to an array whose last axis is (x, y)."""
    projected = points @ matrix[:, :2].T + matrix[:, 2]
    return np.asarray(projected[..., :2] / projected[..., 2:], dtype=np.float64)


@dataclass(frozen=True)
class Box:
    """A rectangle in the coordinates of the straightened page, where y grows downwards."""

    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def measure_horizontal_overlap(self, other: "Box") -> float:
        """Return the shared width, or the negated gap if there is none."""
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_vertical_overlap(self, other: "Box") -> float:
        """Return the shared height, or the negated gap if there is none."""
        return min(self.bottom, other.bottom) - max(self.top, other.top)


def merge_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(*((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True)
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


@dataclass(frozen=True)
class Glyph:
    character: str
    box: Box
    confidence: float


def combine_confidences(glyphs: Iterable[Glyph]) -> float:
    """One misread character spoils a value, so the weakest letter or digit has half of the weight."""
    confidences = [glyph.confidence for glyph in glyphs if glyph.character.isalnum()] or [0.0]
    return (fmean(confidences) + min(confidences)) / 2


@dataclass(frozen=True, eq=False)
class Block:
    """A line, or a paragraph of lines. In text, a tab is a wide gap and a newline is a line wrap."""

    glyphs: tuple[Glyph, ...]

    @cached_property
    def text(self) -> str:
        return "".join(glyph.character for glyph in self.glyphs)

    @cached_property
    def box(self) -> Box:
        return merge_boxes(glyph.box for glyph in self.glyphs)


def join_blocks(first: Block, separator: str, second: Block) -> Block:
    return Block((*first.glyphs, Glyph(separator, first.glyphs[-1].box, 1.0), *second.glyphs))


@dataclass(frozen=True, eq=False)
class Page:
    """display_matrix maps straightened coordinates to fractions of the page as it is displayed."""

    index: int
    lines: Sequence[Block]
    display_matrix: Matrix

    def calculate_region(self, box: Box) -> Region:
        corners = np.array([(x, y) for x in (box.left, box.right) for y in (box.top, box.bottom)])
        points = transform_points(corners, self.display_matrix).clip(0, 1)
        x, y = points.min(axis=0).tolist()
        right, bottom = points.max(axis=0).tolist()
        return Region(self.index, x, y, right - x, bottom - y)


@dataclass(frozen=True, eq=False)
class Span:
    """The characters block.text[start:end], of which at least one is not whitespace."""

    page: Page
    block: Block
    start: int
    end: int

    @property
    def text(self) -> str:
        return self.block.text[self.start : self.end]

    @property
    def preceding_text(self) -> str:
        return self.block.text[: self.start]

    @property
    def following_text(self) -> str:
        return self.block.text[self.end :]

    @cached_property
    def glyphs(self) -> list[Glyph]:
        return [glyph for glyph in self.block.glyphs[self.start : self.end] if not glyph.character.isspace()]

    @cached_property
    def box(self) -> Box:
        return merge_boxes(glyph.box for glyph in self.glyphs)

    @property
    def line_height(self) -> float:
        return self.glyphs[0].box.height

    @property
    def region(self) -> Region:
        return self.page.calculate_region(self.box)

    @cached_property
    def confidence(self) -> float:
        return combine_confidences(self.glyphs)

    def slice_text(self, start: int, end: int) -> "Span":
        """Return the span of self.text[start:end]."""
        return Span(self.page, self.block, self.start + start, self.start + end)
