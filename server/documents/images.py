"""Convert an uploaded image to an upright JPEG of bounded size, with no metadata."""

import math
from io import BytesIO
from threading import BoundedSemaphore

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from pillow_heif import register_heif_opener

from core.limits import MEGABYTE
from documents.errors import InvalidFileError
from documents.limits import MAX_IMAGE_PIXELS

MAX_STORED_SIDE = 3000
JPEG_QUALITY = 85
BAND_ROW_COUNT = 128

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS

# A decoded PNG or HEIC of MAX_IMAGE_PIXELS takes 440 MB.
decoder_slots = BoundedSemaphore(2)


def convert_to_jpeg(content: bytes, *, file_index: int) -> bytes:
    try:
        with decoder_slots, Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"]) as source:
            if math.prod(source.size) > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            return encode_upright(source, source_bytes=len(content))
    except Image.DecompressionBombError as error:
        message = f"file_index={file_index} exceeds max_pixels={MAX_IMAGE_PIXELS}."
        raise InvalidFileError(message, code="image_too_large") from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidFileError(f"file_index={file_index} is truncated or corrupt.", code="file_damaged") from error


def encode_upright(source: Image.Image, *, source_bytes: int) -> bytes:
    is_small_jpeg = source_bytes <= MEGABYTE and max(source.size) <= MAX_STORED_SIDE
    page = reduce_to_rgb(source)
    page.getexif()[ExifTags.Base.Orientation] = source.getexif().get(ExifTags.Base.Orientation, 1)
    ImageOps.exif_transpose(page, in_place=True)
    output = BytesIO()
    if isinstance(source, JpegImageFile) and is_small_jpeg and len(source.quantization) == 2:
        # With its own quantization tables, a page that the phone compressed neither grows nor loses detail.
        page.save(output, "JPEG", qtables=list(source.quantization.values()), optimize=True)
    else:
        page.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def reduce_to_rgb(source: Image.Image) -> Image.Image:
    """Return a new image of at most MAX_STORED_SIDE. Converting in bands avoids a second full-size copy."""
    scale = min(1, MAX_STORED_SIDE / max(source.size))
    source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))
    source.load()
    factor = max(1, max(source.size) // MAX_STORED_SIDE)
    page = Image.new("RGB", (math.ceil(source.width / factor), math.ceil(source.height / factor)))
    for top in range(0, source.height, BAND_ROW_COUNT * factor):
        band = source.crop((0, top, source.width, min(top + BAND_ROW_COUNT * factor, source.height)))
        page.paste(flatten_on_white(band).reduce(factor), (0, top // factor))
    page.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE), Image.Resampling.LANCZOS)
    return page


def flatten_on_white(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert clips 16-bit values at 255 instead of scaling them.
        transparent_value = image.info.pop("transparency", None)
        table = [255 if value == transparent_value else value >> 8 for value in range(2**16)]
        image = image.convert("I").point(table, "L")
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")
