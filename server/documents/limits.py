from datetime import timedelta

from core.limits import MEGABYTE

MAX_FILE_BYTES = 15 * MEGABYTE
MAX_IMAGE_COUNT = 5
MAX_IMAGE_PIXELS = 110_000_000
MAX_DOCUMENT_COUNT = 500
EXTRACTION_TIMEOUT = timedelta(seconds=60)

MAX_CHUNK_BYTES = 256 * 1024
MAX_OPEN_UPLOAD_BYTES = 10 * MAX_FILE_BYTES
MAX_OPEN_UPLOAD_COUNT = 100
# Counted from the last chunk. A ship can be offline for weeks in the middle of an upload.
UPLOAD_LIFETIME = timedelta(days=60)
