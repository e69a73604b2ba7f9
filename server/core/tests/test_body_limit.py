import asyncio
import json
from types import SimpleNamespace

import pytest

from config.asgi import application
from core.limits import MEGABYTE

pytestmark = pytest.mark.django_db(transaction=True)


async def post_body(path, *, megabyte_count, has_content_length=False):
    """Stream a body to the ASGI application in chunks of 1 MB, without a token."""
    result = SimpleNamespace(read_megabyte_count=0, messages=[])

    async def receive():
        if result.read_megabyte_count == megabyte_count:
            await asyncio.Event().wait()
        result.read_megabyte_count += 1
        has_more = result.read_megabyte_count < megabyte_count
        return {"type": "http.request", "body": bytes(MEGABYTE), "more_body": has_more}

    async def send(message):
        result.messages.append(message)

    headers = [(b"content-length", b"%d" % (megabyte_count * MEGABYTE))] if has_content_length else []
    await application({"type": "http", "method": "POST", "path": path, "headers": headers}, receive, send)
    result.status = result.messages[0]["status"]
    return result


async def test_declared_oversized_body_is_refused_unread():
    result = await post_body("/api/v1/auth/refresh", megabyte_count=3, has_content_length=True)

    assert (result.status, result.read_megabyte_count) == (413, 0)


@pytest.mark.parametrize(("path", "limit_megabytes"), [("/api/v1/auth/refresh", 2), ("/api/v1/documents", 80)])
async def test_streamed_body_is_refused_at_the_first_chunk_past_the_limit(path, limit_megabytes):
    result = await post_body(path, megabyte_count=200)

    assert (result.status, result.read_megabyte_count) == (413, limit_megabytes + 1)


@pytest.mark.parametrize("has_content_length", [True, False])
async def test_body_at_the_limit_reaches_the_view(has_content_length):
    result = await post_body("/api/v1/auth/refresh", megabyte_count=2, has_content_length=has_content_length)

    assert result.status == 401


async def test_document_limit_does_not_extend_to_routes_below_documents():
    result = await post_body("/api/v1/documents/1/confirm", megabyte_count=3)

    assert result.status == 413


async def test_refusal_is_one_marked_response_that_names_the_limit():
    start, body = (await post_body("/api/v1/auth/refresh", megabyte_count=3)).messages

    assert (b"Seabag-Api", b"1") in start["headers"]
    assert json.loads(body["body"]) == {
        "code": "body_too_large",
        "message": "The request body exceeds max_bytes=2097152.",
    }
