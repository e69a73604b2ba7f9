from typing import Any

from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.request import Request


class JsonOnlyNegotiation(DefaultContentNegotiation):
    """Ignores Accept: each route has one format, and an image loader's image/* would match no renderer."""

    def select_renderer(self, request: Request, renderers: Any, format_suffix: str | None = None) -> Any:
        return renderers[0], renderers[0].media_type
