"""The two OCR models: one detects text lines in a BGR image, and the other recognises one line."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray
from rapidocr import RapidOCR

from extraction.layout import Block, Box, Glyph
from extraction.straightening import crop_quad, measure_quad

THREAD_COUNT = 2
MODEL_DIRECTORY = files("rapidocr") / "models"
MODEL_STRIDE = 32
WIDE_GAP_LINE_HEIGHTS = 1.6
# The model confuses mathematical symbols with the Greek letters of the same shape.
SYMBOLS_TO_LETTERS = str.maketrans("∆∑∏", "ΔΣΠ")


@dataclass(frozen=True)
class Models:
    """The type of a RapidOCR result depends on the steps that are enabled, which its annotations cannot express."""

    detector: Callable[[NDArray], Any]
    recognizer: Callable[[NDArray], Any]


@cache
def get_models() -> Models:
    parameters = {
        "Global.log_level": "error",
        "Global.use_cls": False,
        "Global.use_preprocess_img": False,
        "Global.use_vertical_padding": False,
        "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
        "EngineConfig.onnxruntime.inter_op_num_threads": 1,
        "Det.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"),
        "Det.limit_side_len": MODEL_STRIDE,
        # Below the default, which drops lines that a stamp crosses.
        "Det.box_thresh": 0.4,
        "Rec.model_path": str(MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"),
        # The default pads every line to 320 pixels, which costs time on short lines.
        "Rec.rec_img_shape": [3, 48, 48],
    }
    cv2.setNumThreads(THREAD_COUNT)
    return Models(
        detector=RapidOCR(params={**parameters, "Global.use_rec": False}),
        recognizer=RapidOCR(params={**parameters, "Global.use_det": False, "Global.return_word_box": True}),
    )


@cache
def load_models() -> None:
    """Load both models. RapidOCR loads each on first use, so run them on a blank image."""
    blank_image = np.full((64, 64, 3), 255, dtype=np.uint8)
    get_models().detector(blank_image)
    get_models().recognizer(blank_image)


def detect_quads(image: NDArray, long_side: int) -> list[NDArray]:
    """Detect text at a resolution of long_side pixels, and return quads in the coordinates of image."""
    size = np.array(image.shape[1::-1])
    scale = long_side / size.max()
    scaled_size = np.maximum(np.round(size * scale / MODEL_STRIDE), 1).astype(int) * MODEL_STRIDE
    scaled = cv2.resize(image, scaled_size.tolist(), interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)
    boxes = get_models().detector(scaled).boxes
    return [] if boxes is None else list(boxes * size / scaled_size)


def recognize_line(image: NDArray, quad: NDArray) -> Block | None:
    """Return the text inside quad, or None. The glyph boxes are accurate for a horizontal quad."""
    output = get_models().recognizer(crop_quad(image, quad))
    text, words = output.txts[0].strip(), output.word_results[0]
    if not text:
        return None
    start, end = (quad[0] + quad[3]) / 2, (quad[1] + quad[2]) / 2
    height = measure_quad(quad)[1]
    columns = [column for word_columns in words.word_cols for column in word_columns]
    centers = iter(start + (end - start) * (column + 0.5) / words.line_txt_len for column in columns)
    confidences = iter(confidence for word_confidences in words.char_confs for confidence in word_confidences)
    glyphs: list[Glyph] = []
    for word in text.split():
        for index, character in enumerate(word):
            x, y = next(centers).tolist()
            box = Box(x - height / 4, y - height / 2, x + height / 4, y + height / 2)
            if glyphs and x - glyphs[-1].box.center_x > WIDE_GAP_LINE_HEIGHTS * height:
                glyphs.append(Glyph("\t", glyphs[-1].box, 1.0))
            elif glyphs and index == 0:
                glyphs.append(Glyph(" ", glyphs[-1].box, 1.0))
            glyphs.append(Glyph(character.translate(SYMBOLS_TO_LETTERS), box, next(confidences)))
    return Block(tuple(glyphs))
