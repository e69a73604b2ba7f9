from collections.abc import Callable
from io import BytesIO
from typing import Any

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from whitenoise.middleware import WhiteNoiseMiddleware

from core.errors import API_MARKER_HEADER

RequestHandler = Callable[[HttpRequest], HttpResponseBase]


def add_api_headers(get_response: RequestHandler) -> RequestHandler:
    """Mark responses as ours, which a captive portal's are not, and keep them out of HTTP caches."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response[API_MARKER_HEADER] = "1"
        response["Cache-Control"] = "no-store"
        return response

    return handle_request


class JsonGZipMiddleware(GZipMiddleware):
    """Compresses JSON only: scans are already compressed, and their Content-Length drives progress bars."""

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        if response.get("Content-Type") != "application/json":
            return response
        return super().process_response(request, response)


class StaticFilesMiddleware(WhiteNoiseMiddleware):
    """Buffers each file. Under ASGI, Django would buffer WhiteNoise's synchronous stream too, with a warning."""

    @staticmethod
    def serve(static_file: Any, request: HttpRequest) -> HttpResponse:
        streaming_response = WhiteNoiseMiddleware.serve(static_file, request)
        with streaming_response.file_to_stream or BytesIO() as file:
            response = HttpResponse(file.read(), status=streaming_response.status_code)
        # Replaced whole: the default Content-Type on a 304 would overwrite the cached one.
        response.headers = streaming_response.headers
        return response
