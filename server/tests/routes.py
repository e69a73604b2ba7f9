"""Every route of the app API, with a request that succeeds for the owner of tests.records.create_route_records."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.records import build_jpeg_file

BASE_PATH = "/api/v1"
PUBLIC_ROUTES = [("POST", "/auth/code"), ("POST", "/auth/verify"), ("GET", "/ping")]


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    flag: str | None
    build_arguments: Callable[[], dict] = dict
    # The record in the path belongs to the company, not to one user.
    is_shared: bool = False

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_path(self, record_ids):
        return BASE_PATH + self.path.format_map(record_ids)

    def send_request(self, client, record_ids):
        return getattr(client, self.method.lower())(self.build_path(record_ids), **self.build_arguments())


def build_document_arguments():
    return {"data": {"type": "passport", "files": [build_jpeg_file()]}, "format": "multipart"}


def build_chunk_arguments():
    return {"data": b"chunk", "content_type": "application/offset+octet-stream", "headers": {"Upload-Offset": "0"}}


ROUTES = [
    Route("POST", "/auth/refresh", None),
    Route("POST", "/auth/sign-out", None),
    Route("GET", "/me", None),
    Route("GET", "/company", None),
    Route("GET", "/profile", "profile"),
    Route("PATCH", "/profile", "profile", lambda: {"data": {"address": "Jl. Pelabuhan 1"}}),
    Route("PUT", "/profile/availability", "profile", lambda: {"data": {"availableFrom": "2030-01-31"}}),
    Route("GET", "/sea-service", "profile"),
    Route("GET", "/documents", "documents"),
    Route("POST", "/documents", "documents", build_document_arguments),
    Route("GET", "/documents/{document}", "documents"),
    Route("DELETE", "/documents/{document}", "documents"),
    Route("GET", "/documents/{document}/files/0", "documents"),
    Route("POST", "/documents/{document}/confirm", "documents", lambda: {"data": {"neverExpires": True}}),
    Route("POST", "/documents/{verified_document}/archive", "documents"),
    Route("POST", "/uploads", "documents", lambda: {"headers": {"Upload-Length": "10"}}),
    Route("HEAD", "/uploads/{upload}", "documents"),
    Route("PATCH", "/uploads/{upload}", "documents", build_chunk_arguments),
    Route("DELETE", "/uploads/{upload}", "documents"),
    Route("GET", "/forms", "tasks"),
    Route("POST", "/forms/{unsigned_form}/draft", "tasks", lambda: {"data": {"answers": {}}}),
    Route("POST", "/forms/{form}/submit", "tasks", lambda: {"data": {"answers": {"takes_medication": False}}}),
    Route("GET", "/forms/{form}/signatures/signature", "tasks"),
    Route("GET", "/assignments", "joining"),
    Route("GET", "/health-records", "health"),
    Route("GET", "/notices", "notices"),
    Route("PATCH", "/notices/{notice}/read", "notices", is_shared=True),
    Route("GET", "/vacancies", "vacancies"),
    Route("POST", "/vacancies/{vacancy}/apply", "vacancies", is_shared=True),
    Route("GET", "/payslips", "payslip"),
    Route("GET", "/payslips/{payslip}", "payslip"),
    Route("POST", "/payslips/{payslip}/email", "payslip", lambda: {"data": {"language": "en"}}),
    Route("GET", "/finance", "finance"),
]

READ_ROUTES = [route for route in ROUTES if route.method == "GET"]
