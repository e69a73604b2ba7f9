"""The tus 1.0.0 protocol (https://tus.io), with its creation, expiration and termination extensions."""

import re
from typing import Any
from uuid import UUID

from django.utils.http import http_date
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.exceptions import UnsupportedMediaType
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import ApiError
from documents import uploads
from documents.errors import UnsupportedTusVersionError
from documents.limits import MAX_FILE_BYTES
from documents.models import Upload
from documents.serializers import UploadSerializer
from documents.views import DocumentsView
from sync.idempotency import KEY_PARAMETER, parse_key

TUS_VERSION = "1.0.0"
CHUNK_MIME = "application/offset+octet-stream"
LENGTH_HEADER = "Upload-Length"
OFFSET_HEADER = "Upload-Offset"


def parse_byte_count(request: Request, header_name: str) -> int:
    value = request.headers.get(header_name, "")
    if not re.fullmatch(r"[0-9]{1,18}", value):
        raise ApiError(f"{header_name} must be a non-negative integer.", code="invalid_upload_header")
    return int(value)


def build_upload_headers(upload: Upload) -> dict[str, str]:
    return {
        OFFSET_HEADER: str(upload.offset),
        LENGTH_HEADER: str(upload.length),
        "Upload-Expires": http_date(upload.expires_at.timestamp()),
    }


class TusView(DocumentsView):
    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, "Tus-Resumable": TUS_VERSION, "Tus-Version": TUS_VERSION}

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method != "OPTIONS" and request.headers.get("Tus-Resumable", TUS_VERSION) != TUS_VERSION:
            raise UnsupportedTusVersionError(f"Tus-Resumable must be {TUS_VERSION}.")

    def options(self, request: Request, *args: Any, **kwargs: Any) -> Response:  # type: ignore[override]
        headers = {"Tus-Extension": "creation,expiration,termination", "Tus-Max-Size": str(MAX_FILE_BYTES)}
        return Response(status=status.HTTP_204_NO_CONTENT, headers=headers)


class UploadListView(TusView):
    @extend_schema(
        parameters=[KEY_PARAMETER, OpenApiParameter(LENGTH_HEADER, int, OpenApiParameter.HEADER, required=True)],
        request=None,
        responses={201: UploadSerializer},
    )
    def post(self, request: Request) -> Response:
        """Start a tus 1.0.0 upload of at most 15 MB. It expires 60 days after its last chunk.

        The same Idempotency-Key returns the same upload while it exists, and may be used again for POST /documents.
        The response has the headers Location and Upload-Offset. Refusal codes: file_empty, file_too_large,
        upload_quota_exceeded.
        """
        length = parse_byte_count(request, LENGTH_HEADER)
        upload = uploads.create_upload(user=self.user, length=length, idempotency_key=parse_key(request))
        headers = {"Location": f"{request.path}/{upload.id}", **build_upload_headers(upload)}
        return Response(UploadSerializer(upload).data, status=status.HTTP_201_CREATED, headers=headers)


class UploadDetailView(TusView):
    def head(self, request: Request, id: UUID) -> Response:
        return Response(headers=build_upload_headers(uploads.get_upload(user=self.user, upload_id=id)))

    @extend_schema(
        parameters=[OpenApiParameter(OFFSET_HEADER, int, OpenApiParameter.HEADER, required=True)],
        request={CHUNK_MIME: OpenApiTypes.BINARY},
        responses={204: None},
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Append at most 256 KB. The response header Upload-Offset gives the new offset.

        HEAD on this path gives the current Upload-Offset. Refusal codes: upload_not_found (404),
        upload_offset_mismatch (409), chunk_too_large and upload_length_exceeded (413).
        """
        if request.content_type.partition(";")[0] != CHUNK_MIME:
            raise UnsupportedMediaType(request.content_type)
        offset = parse_byte_count(request, OFFSET_HEADER)
        upload = uploads.append_chunk(user=self.user, upload_id=id, offset=offset, content=request.body)
        return Response(status=status.HTTP_204_NO_CONTENT, headers=build_upload_headers(upload))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Discard an upload and its bytes."""
        uploads.delete_upload(user=self.user, upload_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
