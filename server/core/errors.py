"""The one error format: {code, message, fields?, retryAfterSeconds?}. Clients word errors by their codes."""

import math
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import NON_FIELD_ERRORS, ObjectDoesNotExist
from django.core.exceptions import ValidationError as DjangoValidationError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from core.naming import convert_to_camel_case

API_MARKER_HEADER = "Seabag-Api"


class ApiError(exceptions.APIException):
    """A refusal with a stable code. Subclasses set status_code and default_code; the argument is the message."""

    status_code: int = status.HTTP_400_BAD_REQUEST


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class InvalidTransitionError(ConflictError):
    default_code = "invalid_transition"


class StaleRevisionError(ConflictError):
    default_code = "stale_revision"


class MailUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "mail_unavailable"


class RetryLaterError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "throttled"

    def __init__(self, message: str, *, retry_after_seconds: float) -> None:
        super().__init__(message)
        # DRF's exception handler turns this attribute into the Retry-After header.
        self.wait = math.ceil(retry_after_seconds)


def build_field_error(field_name: str, message: str, *, code: str | None) -> DjangoValidationError:
    """Return a model's or service's refusal of one field, which the admin and both APIs can show beside it."""
    return DjangoValidationError({field_name: DjangoValidationError(message, code=code)})


def escape_surrogates(text: str) -> str:
    """An error can quote its input, and JSON input can hold a lone surrogate, which UTF-8 cannot encode."""
    return text.encode(errors="backslashreplace").decode()


def iterate_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    """Yield (dotted field path, error) for each leaf of a DRF validation detail."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from iterate_field_errors(value, path if key == "non_field_errors" else (*path, str(key)))
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            yield from iterate_field_errors(value, path if isinstance(value, str) else (*path, str(index)))
    else:
        yield escape_surrogates(".".join(path)), exceptions.ErrorDetail(escape_surrogates(detail), detail.code)


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    errors = list(iterate_field_errors(error.detail))
    if isinstance(error, exceptions.ValidationError):
        return {
            "code": "invalid_input",
            "message": "; ".join(f"{path}: {detail}" if path else detail for path, detail in errors),
            "fields": {path: {"code": detail.code, "message": detail} for path, detail in reversed(errors) if path},
        }
    _, detail = errors[0]
    body: dict[str, Any] = {"code": detail.code, "message": detail}
    if retry_after_seconds := getattr(error, "wait", None):
        body["retryAfterSeconds"] = retry_after_seconds
    return body


def convert_field_name(name: str) -> str:
    """Models and services name fields in snake_case; a dotted path, such as answers.KEY, is sent unchanged."""
    if name in (NON_FIELD_ERRORS, "non_field_errors"):
        return "non_field_errors"
    return name if "." in name else convert_to_camel_case(name)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404 | ObjectDoesNotExist):
        error = exceptions.NotFound()
    elif isinstance(error, DjangoValidationError):
        detail = as_serializer_error(error)
        error = exceptions.ValidationError({convert_field_name(name): value for name, value in detail.items()})
    if not isinstance(error, exceptions.APIException):
        return None
    response = exception_handler(error, context)
    if response is not None:
        response.data = build_error_body(error)
    return response


def build_error_response(*, status_code: int, code: str, message: str) -> JsonResponse:
    return JsonResponse({"code": code, "message": message}, status=status_code, headers={API_MARKER_HEADER: "1"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=400, code="bad_request", message="The request is malformed.")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=404, code="not_found", message="Not found.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(status_code=500, code="server_error", message="Internal server error.")
