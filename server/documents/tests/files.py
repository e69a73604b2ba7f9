"""Builders of test files."""

from io import BytesIO

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from reportlab.pdfgen.canvas import Canvas

from documents.preparation import prepare_files


def draw_page(mode="RGB", size=(120, 80)):
    """Return a white page whose top left quarter is black."""
    page = Image.new("RGB", size, "white")
    page.paste("black", (0, 0, size[0] // 2, size[1] // 2))
    return page.convert(mode)


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(size=(120, 80)):
    return encode_image(draw_page(size=size))


def build_pdf(*, encrypt=None, has_form=False):
    output = BytesIO()
    canvas = Canvas(output, encrypt=encrypt, invariant=True)
    canvas.drawString(72, 720, "Certificate of competency")
    if has_form:
        canvas.acroForm.textfield(name="number", value="AB 771204", x=72, y=680)
    canvas.save()
    return output.getvalue()


def prepare_contents(*contents):
    return prepare_files([ContentFile(content) for content in contents])


def post_document(client, *contents, headers=None, **fields):
    """Every part is named and typed as a JPEG, whatever its content."""
    files = [SimpleUploadedFile("page.jpg", content, "image/jpeg") for content in contents]
    data = {"type": "passport", "files": files, **fields}
    return client.post("/api/v1/documents", data, format="multipart", headers=headers)
