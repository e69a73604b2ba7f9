import re
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from core.errors import build_error_response
from core.limits import MAX_BODY_BYTES, MAX_DOCUMENT_BODY_BYTES

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

DOCUMENT_PATH_PATTERN = re.compile(r"^/(api/v1/documents$|integration/v1/documents/[^/]+$|admin/documents/)")


class BodyLimitMiddleware:
    """Refuses an oversized body while it streams in. Django spools the whole body before it runs any middleware."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        max_bytes = MAX_DOCUMENT_BODY_BYTES if DOCUMENT_PATH_PATTERN.match(scope["path"]) else MAX_BODY_BYTES
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await send_refusal(send, max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
            await send_refusal(send, max_bytes)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def send_refusal(send: Send, max_bytes: int) -> None:
    response = build_error_response(
        status_code=413, code="body_too_large", message=f"The request body exceeds max_bytes={max_bytes}."
    )
    headers = [(name.encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
