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


async def test_request_past_the_limit_waits_for_the_running_one(handler, monkeypatch, rf):
    events = []

    async def get_response_async(self, request):
        events.append("start")
        await asyncio.sleep(0)
        events.append("end")
        return HttpResponse()

    monkeypatch.setattr(ASGIHandler, "get_response_async", get_response_async)

    await asyncio.gather(
        handler.get_response_async(rf.get("/api/v1/me")), handler.get_response_async(rf.get("/api/v1/me"))
    )

    assert events == ["start", "end", "start", "end"]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/api/v1/auth/code"),
        ("POST", "/api/v1/payslips/1/email"),
        ("POST", "/api/v1/documents"),
        ("PUT", "/integration/v1/documents/1"),
    ],
)
async def test_stalled_mail_or_upload_requests_delay_no_read(handler, monkeypatch, rf, method, path):
    release_event = asyncio.Event()

    async def get_response_async(self, request):
        if request.method != "GET":
            await release_event.wait()
        return HttpResponse()

    monkeypatch.setattr(ASGIHandler, "get_response_async", get_response_async)
    stalled_requests = asyncio.gather(*(handler.get_response_async(rf.generic(method, path)) for _ in range(50)))
    await asyncio.sleep(0)

    response = await asyncio.wait_for(handler.get_response_async(rf.get("/api/v1/documents")), TIMEOUT_SECONDS)

    assert (response.status_code, stalled_requests.done()) == (200, False)
    release_event.set()
    await stalled_requests


async def test_request_whose_body_is_still_arriving_delays_no_other(handler):
    scope = {"type": "http", "method": "POST", "path": "/api/v1/documents", "headers": []}
    slow_upload = ApplicationCommunicator(handler, scope)
    await slow_upload.send_input({"type": "http.request", "body": b"first chunk", "more_body": True})

    response = await HttpCommunicator(handler, "GET", "/api/v1/ping").get_response(TIMEOUT_SECONDS)

    assert response["status"] == 204
    slow_upload.stop()
