"""Range requests (RFC 9110, section 14), with which a download continues after a dropped connection."""

import re

from django.http.request import HttpHeaders
from rest_framework import status

from core.errors import ApiError

# A server may ignore any other form: several ranges, a suffix range, another unit.
RANGE_PATTERN = re.compile(r"bytes=([0-9]{1,18})-([0-9]{0,18})")


class RangeNotSatisfiableError(ApiError):
    status_code = status.HTTP_416_REQUESTED_RANGE_NOT_SATISFIABLE
    default_code = "range_not_satisfiable"


def parse_byte_range(headers: HttpHeaders, *, etag: str, size_bytes: int) -> range | None:
    """Return the offsets that the request asks for, or None if the whole file is to be sent."""
    match = RANGE_PATTERN.fullmatch(headers.get("Range", ""))
    if not match or headers.get("If-Range", etag) != etag:
        return None
    first_offset = int(match[1])
    if first_offset >= size_bytes:
        raise RangeNotSatisfiableError(f"first_offset={first_offset} is not below size_bytes={size_bytes}.")
    last_offset = int(match[2] or size_bytes)
    return range(first_offset, min(last_offset + 1, size_bytes)) or None
