import asyncio
import re

from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

from core.body_limit import DOCUMENT_PATH_PATTERN
from core.limits import MAX_CONCURRENT_DOCUMENT_COUNT, MAX_CONCURRENT_MAIL_COUNT, MAX_CONCURRENT_REQUEST_COUNT

MAIL_PATH_PATTERN = re.compile(r"^/api/v1/(auth/code|payslips/[^/]+/email)$")


class ConcurrencyLimitedHandler(ASGIHandler):
    """Runs a bounded number of views at once; other requests wait in order of arrival.

    Django starts a thread and a database connection for each request. Hundreds of them starve the thread that holds
    SQLite's write lock until other writers time out, and exceed PostgreSQL's connection limit. Receiving the body and
    sending the response are outside the limit, so a slow link delays nobody else.
    """

    def __init__(self) -> None:
        super().__init__()
        self.default_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_COUNT)
        self.mail_semaphore = asyncio.Semaphore(MAX_CONCURRENT_MAIL_COUNT)
        self.document_semaphore = asyncio.Semaphore(MAX_CONCURRENT_DOCUMENT_COUNT)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        async with self.select_semaphore(request):
            return await super().get_response_async(request)

    def select_semaphore(self, request: HttpRequest) -> asyncio.Semaphore:
        """A view that can wait seconds for the mail server or an image decoder delays only requests of its kind."""
        if MAIL_PATH_PATTERN.match(request.path):
            return self.mail_semaphore
        if request.method in ("POST", "PUT") and DOCUMENT_PATH_PATTERN.match(request.path):
            return self.document_semaphore
        return self.default_semaphore
