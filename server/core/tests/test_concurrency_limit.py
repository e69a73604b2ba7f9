import asyncio

import pytest
from channels.testing import ApplicationCommunicator, HttpCommunicator
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpResponse

from core.concurrency_limit import ConcurrencyLimitedHandler

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def handler(monkeypatch):
    monkeypatch.setattr("core.concurrency_limit.MAX_CONCURRENT_REQUEST_COUNT", 1)
    return ConcurrencyLimitedHandler()


async def test_request_past_the_limit_waits_for_the_running_one(handler, monkeypatch):
    events = []

    async def get_response_async(self, request):
        events.append("start")
        await asyncio.sleep(0)
        events.append("end")
        return HttpResponse()

    monkeypatch.setattr(ASGIHandler, "get_response_async", get_response_async)

    await asyncio.gather(handler.get_response_async(None), handler.get_response_async(None))

    assert events == ["start", "end", "start", "end"]


async def test_request_whose_body_is_still_arriving_delays_no_other(handler):
    scope = {"type": "http", "method": "POST", "path": "/api/v1/documents", "headers": []}
    slow_upload = ApplicationCommunicator(handler, scope)
    await slow_upload.send_input({"type": "http.request", "body": b"first chunk", "more_body": True})

    response = await HttpCommunicator(handler, "GET", "/api/v1/ping").get_response(TIMEOUT_SECONDS)

    assert response["status"] == 204
    slow_upload.stop()
