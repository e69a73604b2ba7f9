"""The homography that makes the text of a photo horizontal, computed from the detected text boxes.

A quad is a 4×2 array of corners, clockwise from the top left of the text.
"""

import math

import cv2
import numpy as np
from numpy.typing import NDArray

from extraction.layout import Box, Matrix, transform_points

ANGLE_TOLERANCE_RADIANS = np.radians(12)
MIN_LINE_ASPECT_RATIO = 3
MAX_KEYSTONE = 0.3


def measure_quad(quad: NDArray) -> tuple[float, float]:
    """Return the width and the height."""
    return float(np.linalg.norm(quad[1] - quad[0])), float(np.linalg.norm(quad[3] - quad[0]))


def calculate_angle(quad: NDArray) -> float:
    delta_x, delta_y = quad[1] - quad[0] + quad[2] - quad[3]
    return float(np.arctan2(delta_y, delta_x))


def flip_quad(quad: NDArray) -> NDArray:
    """Return the same quad for text that is turned by 180°."""
    return np.roll(quad, 2, axis=0)


def align_with_long_side(quad: NDArray) -> NDArray:
    width, height = measure_quad(quad)
    return quad if width >= height else np.roll(quad, -1, axis=0)


def select_parallel_lines(quads: list[NDArray]) -> list[NDArray]:
    """Return the elongated quads that run in the dominant direction, all pointing one way, longest first."""
    lines = [quad for quad in map(align_with_long_side, quads) if is_elongated(quad, MIN_LINE_ASPECT_RATIO)]
    if not lines:
        return []
    lines.sort(key=lambda quad: -measure_quad(quad)[0])
    angles = np.array([calculate_angle(quad) for quad in lines])
    widths = np.array([measure_quad(quad)[0] for quad in lines])
    cosines = np.cos(angles[:, None] - angles[None, :])
    is_parallel = np.abs(cosines) > np.cos(ANGLE_TOLERANCE_RADIANS)
    dominant_index = int(np.argmax(is_parallel @ widths))
    return [
        quad if cosines[dominant_index, index] > 0 else flip_quad(quad)
        for index, quad in enumerate(lines)
        if is_parallel[dominant_index, index]
    ]


def is_elongated(quad: NDArray, min_aspect_ratio: float) -> bool:
    width, height = measure_quad(quad)
    return width >= min_aspect_ratio * height


def calculate_rotation(quad: NDArray) -> Matrix:
    """Return the matrix that makes quad horizontal and moves its centre to the origin."""
    angle = calculate_angle(quad)
    rotation = np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
    matrix = np.eye(3)
    matrix[:2, :2] = rotation
    matrix[:2, 2] = -rotation @ quad.mean(axis=0)
    return matrix


def calculate_straightening(lines: list[NDArray]) -> Matrix:
    """Return the matrix that makes lines horizontal, also where perspective makes them converge."""
    rotation = calculate_rotation(lines[0])
    rotated = transform_points(np.array(lines), rotation)
    slopes = np.tan([calculate_angle(quad) for quad in rotated])
    centers_y = rotated[:, :, 1].mean(axis=1)
    widths = np.array([measure_quad(quad)[0] for quad in rotated])
    extent = np.abs(rotated).max()
    # Fit slope = shear + keystone * y / extent. The extra row pulls keystone to 0 when the lines are few or close.
    weights = widths / widths.max()
    terms = np.vstack([np.column_stack([weights, weights * centers_y / extent]), [0, 0.05]])
    shear, keystone = np.linalg.lstsq(terms, np.append(weights * slopes, 0), rcond=None)[0]
    keystone = np.clip(keystone, -MAX_KEYSTONE, MAX_KEYSTONE)
    correction: Matrix = np.array([[1, 0, 0], [-shear, 1, 0], [keystone / extent, 0, 1]])
    return correction @ rotation


def calculate_bounds(quads: list[NDArray], matrix: Matrix) -> Box:
    points = transform_points(np.concatenate(quads), matrix)
    return Box(*points.min(axis=0).tolist(), *points.max(axis=0).tolist())


def warp_area(image: NDArray, matrix: Matrix, area: Box, long_side: int) -> tuple[NDArray, Matrix]:
    """Return area of the image transformed by matrix, scaled to long_side pixels, and the complete matrix."""
    scale = long_side / max(area.width, area.height)
    complete_matrix = np.array([[scale, 0, -area.left * scale], [0, scale, -area.top * scale], [0, 0, 1]]) @ matrix
    size = (math.ceil(area.width * scale), math.ceil(area.height * scale))
    warped = cv2.warpPerspective(image, complete_matrix, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    return warped, complete_matrix


def cut_quad(quad: NDArray, start: float, end: float) -> NDArray:
    """Return the part of quad between two fractions of its width."""
    top, bottom = quad[1] - quad[0], quad[2] - quad[3]
    return np.array([quad[0] + start * top, quad[0] + end * top, quad[3] + end * bottom, quad[3] + start * bottom])


def crop_quad(image: NDArray, quad: NDArray) -> NDArray:
    width, height = (max(round(side), 1) for side in measure_quad(quad))
    corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], dtype=np.float32)
    matrix = cv2.getPerspectiveTransform(quad.astype(np.float32), corners)
    return cv2.warpPerspective(image, matrix, (width, height), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
