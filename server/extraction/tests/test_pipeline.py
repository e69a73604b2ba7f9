import itertools
import subprocess
import sys
import time
from pathlib import Path

import pypdfium2 as pdfium
import pytest
from PIL import Image

import extraction
from extraction.pipeline import extract_fields
from extraction.result import ExtractionResult
from extraction.tests import builders
from extraction.tests.builders import CERTIFICATE_ROWS, CERTIFICATE_VALUES, get_values, render_rows, save_image

# The centre of the number in CERTIFICATE_ROWS as fractions of the page, by clockwise rotation.
NUMBER_CENTERS = {0: (0.51, 0.22), 90: (0.78, 0.51), 180: (0.49, 0.78), 270: (0.22, 0.49)}
PASSPORT_ROWS = [
    "Date of issue\tAuthority",
    "04 MAR 2024\tTANJUNG PRIOK",
    "",
    *builders.build_mrz_rows("P<IDNKUSUMA<<RINA", "C1234567"),
]


def extract_from(*paths, document_type="stcw_basic", timeout_seconds=600):
    return extract_fields(paths=paths, document_type=document_type, timeout_seconds=timeout_seconds)


def get_center(region):
    return region.x + region.width / 2, region.y + region.height / 2


def test_text_pdf_gives_all_five_values(tmp_path):
    path = builders.write_pdf(tmp_path / "upload", CERTIFICATE_ROWS)

    assert get_values(extract_from(path)) == CERTIFICATE_VALUES


def test_form_field_values_are_read(tmp_path):
    canvas = builders.create_canvas(tmp_path / "form.pdf")
    builders.draw_rows(canvas, ["Certificate No."])
    canvas.acroForm.textfield(value="BT-2024-00417", x=200, y=344, width=200, height=16)
    canvas.save()

    assert extract_from(tmp_path / "form.pdf").number.value == "BT-2024-00417"


def test_scanned_pdf_with_a_text_footer_is_read_by_ocr(tmp_path):
    scan_path = save_image(render_rows(tmp_path, CERTIFICATE_ROWS), tmp_path / "scan.jpg")
    canvas = builders.create_canvas(tmp_path / "scan.pdf")
    canvas.drawImage(str(scan_path), 0, 0, builders.PAGE_WIDTH, builders.PAGE_HEIGHT)
    canvas.drawString(20, 10, "Scan date 1 May 2025")
    canvas.save()

    assert get_values(extract_from(tmp_path / "scan.pdf")) == CERTIFICATE_VALUES


@pytest.mark.parametrize("rotation", NUMBER_CENTERS)
def test_pdf_region_follows_the_page_rotation(tmp_path, rotation):
    document = pdfium.PdfDocument(builders.write_pdf(tmp_path / "upright.pdf", CERTIFICATE_ROWS))
    document[0].set_rotation(rotation)
    document.save(tmp_path / "rotated.pdf")

    region = extract_from(tmp_path / "rotated.pdf").number.region

    assert get_center(region) == pytest.approx(NUMBER_CENTERS[rotation], abs=0.02)


@pytest.mark.parametrize("rotation", NUMBER_CENTERS)
def test_photo_region_is_in_the_coordinates_of_the_stored_image(tmp_path, rotation):
    photo = render_rows(tmp_path, CERTIFICATE_ROWS).rotate(-rotation, expand=True)

    region = extract_from(save_image(photo, tmp_path / "photo.jpg")).number.region

    assert get_center(region) == pytest.approx(NUMBER_CENTERS[rotation], abs=0.02)


def test_tilted_photo_in_uneven_light_gives_all_five_values(tmp_path):
    photo = render_rows(tmp_path, CERTIFICATE_ROWS).rotate(23, Image.Resampling.BICUBIC, expand=True, fillcolor="tan")
    shadow = Image.linear_gradient("L").resize(photo.size).convert("RGB")

    path = save_image(Image.blend(photo, shadow, 0.4), tmp_path / "photo.jpg")

    assert get_values(extract_from(path)) == CERTIFICATE_VALUES


def test_upside_down_passport_photo_is_read_from_its_mrz(tmp_path):
    path = save_image(render_rows(tmp_path, PASSPORT_ROWS).rotate(180), tmp_path / "photo.jpg")

    result = extract_from(path, document_type="passport")

    assert (result.number.value, result.expiry_date.value) == ("C1234567", "2029-03-04")


def test_pages_after_a_complete_passport_are_not_opened(tmp_path):
    path = save_image(render_rows(tmp_path, PASSPORT_ROWS), tmp_path / "photo.jpg")

    assert extract_from(path, tmp_path / "missing.jpg", document_type="passport").number.value == "C1234567"


def test_region_names_the_page_of_an_extension(tmp_path):
    path = builders.write_pdf(tmp_path / "two.pdf", CERTIFICATE_ROWS, ["Extended until 18 March 2032"])

    assert extract_from(path).expiry_date.region.page_index == 1


def test_pdf_pages_after_the_fifth_are_ignored(tmp_path):
    path = builders.write_pdf(tmp_path / "six.pdf", *[CERTIFICATE_ROWS] * 5, ["Extended until 18 March 2032"])

    assert extract_from(path).expiry_date.value == "2029-03-04"


def test_timeout_returns_the_fields_of_the_pages_already_read(tmp_path, monkeypatch):
    path = builders.write_pdf(tmp_path / "two.pdf", CERTIFICATE_ROWS, ["Extended until 18 March 2032"])
    clock = itertools.chain([0, 1], itertools.repeat(60))
    monkeypatch.setattr(time, "monotonic", lambda: next(clock))

    assert extract_from(path, timeout_seconds=60).number.value == "BT-2024-00417"


def test_expiry_is_uncertain_when_the_timeout_leaves_pages_unread(tmp_path, monkeypatch):
    path = builders.write_pdf(tmp_path / "two.pdf", CERTIFICATE_ROWS, ["Extended until 18 March 2032"])
    clock = itertools.chain([0, 1], itertools.repeat(60))
    monkeypatch.setattr(time, "monotonic", lambda: next(clock))

    assert extract_from(path, timeout_seconds=60).expiry_date.is_uncertain


@pytest.mark.parametrize("size", [(1, 1), (2000, 3), (640, 480)])
def test_blank_image_gives_an_empty_result(tmp_path, size):
    assert extract_from(save_image(Image.new("RGB", size, "white"), tmp_path / "blank.jpg")) == ExtractionResult()


def test_result_types_import_no_ocr_library():
    script = "import sys, extraction.result; print({'cv2', 'onnxruntime', 'rapidocr', 'django'} & set(sys.modules))"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=Path(extraction.__file__).parents[1])

    assert output.strip() == b"set()"
