from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware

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
