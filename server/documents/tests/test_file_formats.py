from io import BytesIO

import pytest
from PIL import ExifTags, Image
from reportlab.lib.pdfencrypt import StandardEncryption

from documents.limits import MAX_FILE_BYTES
from documents.models import Document
from documents.tests.files import build_jpeg, build_pdf, draw_page, encode_image, post_document

INVERSE_TRANSPOSES = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def upload_and_download(client, content):
    response = post_document(client, content)
    assert response.status_code == 201, response.json()
    return client.get(f"/api/v1/documents/{response.json()['id']}/files/0").content


def assert_is_upright_page(content, size=(120, 80)):
    image = Image.open(BytesIO(content))
    quarters = image.convert("L").resize((2, 2), Image.Resampling.BOX).tobytes()
    assert (image.format, image.size) == ("JPEG", size)
    assert [value > 128 for value in quarters] == [False, True, True, True]


def draw_transparent_page():
    page = Image.new("RGBA", (120, 80), (0, 0, 0, 0))
    page.paste((0, 0, 0, 255), (0, 0, 60, 40))
    return page


def draw_16_bit_page(background):
    return draw_page("L").convert("I").point(lambda value: value * (background - 5100) / 255 + 5100).convert("I;16")


def pad_pdf(size):
    pdf = build_pdf()
    return pdf + b"\n" * (size - len(pdf))


IMAGES = {
    "jpeg": build_jpeg,
    "heic": lambda: encode_image(draw_page(), "HEIF"),
    "mpo": lambda: encode_image(draw_page(), "MPO", save_all=True, append_images=[Image.new("RGB", (120, 80))]),
    "cmyk": lambda: encode_image(draw_page("CMYK")),
    "greyscale": lambda: encode_image(draw_page("L")),
    "one_bit": lambda: encode_image(draw_page("1"), "PNG"),
    "alpha": lambda: encode_image(draw_transparent_page(), "PNG"),
    "palette_alpha": lambda: encode_image(draw_transparent_page().quantize(), "PNG"),
    "16_bit": lambda: encode_image(draw_16_bit_page(56100), "PNG"),
    "16_bit_transparent": lambda: encode_image(draw_16_bit_page(0), "PNG", transparency=0),
}


@pytest.mark.parametrize("name", IMAGES)
def test_image_is_stored_as_a_legible_jpeg(seafarer_client, name):
    assert_is_upright_page(upload_and_download(seafarer_client, IMAGES[name]()))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_is_stored_upright(seafarer_client, orientation, image_format):
    page = draw_page().transpose(INVERSE_TRANSPOSES[orientation]) if orientation > 1 else draw_page()
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    stored = upload_and_download(seafarer_client, encode_image(page, image_format, exif=exif.tobytes()))

    assert_is_upright_page(stored)


def test_metadata_is_removed(seafarer_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (6.0, 7.0, 0.0)
    content = encode_image(draw_page(), exif=exif, comment="private", xmp=b"private")

    stored = upload_and_download(seafarer_client, content)

    assert b"private" not in stored
    assert "exif" not in Image.open(BytesIO(stored)).info


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_large_image_is_reduced_to_3000_pixels(seafarer_client, image_format):
    content = encode_image(draw_page(size=(7000, 700)), image_format)

    assert_is_upright_page(upload_and_download(seafarer_client, content), size=(3000, 300))


def test_jpeg_that_the_phone_compressed_does_not_grow(seafarer_client):
    content = encode_image(Image.effect_mandelbrot((800, 600), (-2, -1, 1, 1), 100).convert("RGB"), quality=50)

    assert len(upload_and_download(seafarer_client, content)) <= len(content)


PDFS = {
    "text": build_pdf,
    "filled_form": lambda: build_pdf(has_form=True),
    "owner_password_only": lambda: build_pdf(encrypt=StandardEncryption("", ownerPassword="owner")),
    "bytes_before_header": lambda: b"\xef\xbb\xbf\r\n" + build_pdf(),
    "exactly_15_megabytes": lambda: pad_pdf(MAX_FILE_BYTES),
}


@pytest.mark.parametrize("name", PDFS)
def test_pdf_is_stored_byte_for_byte(seafarer_client, name):
    content = PDFS[name]()

    assert upload_and_download(seafarer_client, content) == content


REFUSALS = {
    "no_file": (lambda: [], "no_files"),
    "six_images": (lambda: [build_jpeg()] * 6, "too_many_files"),
    "two_pdfs": (lambda: [build_pdf()] * 2, "pdf_not_alone"),
    "image_and_pdf": (lambda: [build_jpeg(), build_pdf()], "pdf_not_alone"),
    "empty": (lambda: [b""], "file_empty"),
    "html": (lambda: [b"<!doctype html><p>Sign in to the ship's Wi-Fi"], "unsupported_file_type"),
    "gif": (lambda: [encode_image(draw_page(), "GIF")], "unsupported_file_type"),
    "truncated_second_jpeg": (lambda: [build_jpeg(), build_jpeg()[:-100]], "file_damaged"),
    "truncated_jpeg_header": (lambda: [build_jpeg()[:10]], "file_damaged"),
    "truncated_png": (lambda: [encode_image(draw_page(), "PNG")[:-100]], "file_damaged"),
    "truncated_heic": (lambda: [IMAGES["heic"]()[:-40]], "file_damaged"),
    "truncated_pdf": (lambda: [build_pdf()[:-100]], "file_damaged"),
    "corrupt_pdf": (lambda: [b"%PDF-1.7\nnothing\n%%EOF"], "file_damaged"),
    "user_password": (lambda: [build_pdf(encrypt="secret")], "pdf_password_protected"),
    "one_byte_over": (lambda: [pad_pdf(MAX_FILE_BYTES + 1)], "file_too_large"),
    "111_megapixels": (lambda: [encode_image(Image.new("1", (11100, 10000)), "PNG")], "image_too_large"),
}


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("name", REFUSALS)
def test_refusal_names_the_cause_and_stores_nothing(seafarer_client, list_stored_files, name):
    build_contents, expected_code = REFUSALS[name]

    response = post_document(seafarer_client, *build_contents())

    assert response.status_code in (400, 413)
    assert response.json()["code"] == expected_code
    assert (Document.objects.count(), list_stored_files()) == (0, [])
