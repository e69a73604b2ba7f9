import asyncio

from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

from core.limits import MAX_CONCURRENT_REQUEST_COUNT


class ConcurrencyLimitedHandler(ASGIHandler):
    """Runs a bounded number of views at once; other requests wait in order of arrival.

    Django starts a thread and a database connection for each request. Hundreds of them starve the thread that holds
    SQLite's write lock until other writers time out, and exceed PostgreSQL's connection limit. Receiving the body and
    sending the response are outside the limit, so a slow link delays nobody else.
    """

    def __init__(self) -> None:
        super().__init__()
        self.semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_COUNT)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        async with self.semaphore:
            return await super().get_response_async(request)
