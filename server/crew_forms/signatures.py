"""Signature images: decoding of data URLs, storage, and removal of images that no answer refers to."""

import base64
import hashlib
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.http import HttpResponse
from PIL import Image

from crew_forms.models import FormAssignment, FormSignature

DATA_URL_PREFIX = "data:image/png;base64,"
MAX_SIGNATURE_BYTES = 200 * 1024
MAX_SIGNATURE_PIXEL_COUNT = 4096 * 4096


@dataclass(frozen=True)
class SignatureImage:
    content: bytes

    @property
    def marker(self) -> str:
        return f"signature:{hashlib.sha256(self.content).hexdigest()[:16]}"


def decode_signature(data_url: str) -> SignatureImage:
    try:
        content = base64.b64decode(data_url.removeprefix(DATA_URL_PREFIX))
        if len(content) > MAX_SIGNATURE_BYTES:
            message = f"size_bytes={len(content)} exceeds {MAX_SIGNATURE_BYTES}."
            raise ValidationError(message, code="signature_too_large")
        with Image.open(BytesIO(content), formats=["PNG"]) as image:
            if image.width * image.height > MAX_SIGNATURE_PIXEL_COUNT:
                message = f"size={image.width}x{image.height} exceeds {MAX_SIGNATURE_PIXEL_COUNT} pixels."
                raise ValidationError(message, code="signature_too_large")
            image.load()
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        raise ValidationError("The data URL holds no readable PNG image.", code="invalid_signature") from error
    return SignatureImage(content)


def store_signatures(form: FormAssignment, answers: dict[str, Any]) -> dict[str, Any]:
    """Store each SignatureImage in answers, and return answers with markers in their place."""
    markers = {}
    for key, value in answers.items():
        if isinstance(value, SignatureImage):
            file = ContentFile(value.content, name="signature.png")
            form.signatures.get_or_create(key=key, marker=value.marker, defaults={"file": file})
            markers[key] = value.marker
    return answers | markers


def delete_unused_signatures(form: FormAssignment) -> None:
    answer_sets = [form.answers, *form.submissions.values_list("answers", flat=True)]
    for signature in form.signatures.all():
        if all(answers.get(signature.key) != signature.marker for answers in answer_sets):
            signature.delete()


def get_signature(*, form: FormAssignment, key: str, answers: dict[str, Any] | None = None) -> FormSignature:
    """Return the image behind a submission's answers, by default the form's own; or raise DoesNotExist."""
    marker = (form.answers if answers is None else answers).get(key, "")
    return form.signatures.get(key=key, marker=marker)


def build_signature_response(signature: FormSignature) -> HttpResponse:
    """The caller has checked access."""
    with signature.file.open() as file:
        return HttpResponse(file.read(), content_type="image/png")
