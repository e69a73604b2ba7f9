"""Exactly-once writes. A retry with the same Idempotency-Key gets the first successful response again."""

from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from django.db import transaction
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.status import is_success

from accounts.access import CrewView
from core.errors import ApiError, ConflictError
from sync.models import IdempotencyRecord

KEY_HEADER = "Idempotency-Key"
KEY_PARAMETER = OpenApiParameter(
    KEY_HEADER, UUID, OpenApiParameter.HEADER, description="A retry with the same key replays the first 2xx response."
)


def parse_key(request: Request) -> UUID | None:
    if KEY_HEADER not in request.headers:
        return None
    try:
        return UUID(request.headers[KEY_HEADER])
    except ValueError as error:
        raise ApiError(f"{KEY_HEADER} is not a UUID.", code="invalid_idempotency_key") from error


def get_request_line(request: Request) -> str:
    return f"{request.method} {request.path}"


def replay_response(record: IdempotencyRecord, request: Request) -> Response:
    if record.request_line != get_request_line(request):
        raise ConflictError(f"key={record.key} was used for {record.request_line}.", code="idempotency_key_reused")
    return Response(record.body, status=record.status_code)


def find_recorded_response(view: CrewView) -> Response | None:
    """Let a view skip slow preparation, which belongs outside the transaction, when the write is already done."""
    key = parse_key(view.request)
    record = view.user.idempotency_records.filter(key=key).first() if key else None
    return replay_response(record, view.request) if record else None


@transaction.atomic
def run_write_once(view: CrewView, write: Callable[[], Response]) -> Response:
    """Run write in one transaction with the record of its key. A refusal rolls back both."""
    key = parse_key(view.request)
    if key is None:
        return write()
    # The unique constraint makes a concurrent duplicate wait here until the first request commits.
    record, is_new = IdempotencyRecord.objects.get_or_create(
        user=view.user, key=key, defaults={"request_line": get_request_line(view.request)}
    )
    if not is_new:
        return replay_response(record, view.request)
    response = write()
    if not is_success(response.status_code):
        transaction.set_rollback(True)
        return response
    record.status_code = response.status_code
    record.body = response.data
    record.save(update_fields=["status_code", "body"])
    return response


def idempotent(handler: Callable[..., Response]) -> Callable[..., Response]:
    """Decorate a CrewView method so that it runs through run_write_once."""

    @extend_schema(parameters=[KEY_PARAMETER])
    @wraps(handler)
    def handle_request(view: CrewView, request: Request, **kwargs: Any) -> Response:
        return run_write_once(view, lambda: handler(view, request, **kwargs))

    return handle_request
