"""Staff decisions. Each one calls the service function that the admin calls, and is audited."""

from collections.abc import Callable
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Model
from django.urls import URLPattern, path
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from accounts.models import User
from accounts.sessions import end_sessions
from core.serializers import validate_input
from integration.access import IntegrationView
from integration.records import rename_error_fields
from integration.serializers.base import ExternalIdSerializer, get_json_path


def build_decision_view(
    decide: Callable[..., Model],
    *,
    action: str,
    id_parameter: str,
    request_serializer: type[Serializer] | None,
    response_serializer: type[Serializer],
) -> Callable[..., Any]:
    """Return a view that calls decide with the path's id as id_parameter, and the body as the other arguments."""

    class DecisionView(IntegrationView):
        @extend_schema(
            request=request_serializer,
            responses=response_serializer,
            description=f"Apply the decision: {action}. A record in the wrong status gives 409 invalid_transition.",
        )
        def post(self, request: Request, id: UUID) -> Response:
            arguments = validate_input(request_serializer, request.data) if request_serializer else {}
            with transaction.atomic(), rename_error_fields(lambda name: get_json_path(response_serializer(), name)):
                record = decide(**{id_parameter: id}, **arguments)
                self.record_action(action, record=record)
            return Response(response_serializer(record).data)

    return DecisionView.as_view()


def build_decision_routes(
    collection: str,
    *,
    id_parameter: str,
    response_serializer: type[Serializer],
    decisions: dict[str, tuple[Callable[..., Model], type[Serializer] | None]],
) -> list[URLPattern]:
    """decisions maps the last path segment to its service function and the serializer of its body."""
    build_view = partial(build_decision_view, id_parameter=id_parameter, response_serializer=response_serializer)
    return [
        path(f"{collection}/<uuid:id>/{action}", build_view(decide, action=action, request_serializer=serializer))
        for action, (decide, serializer) in decisions.items()
    ]


class EndSessionsView(IntegrationView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, **kwargs: str) -> Response:
        """Sign the user out on every phone. The user can sign in again."""
        user = User.objects.get(**validate_input(ExternalIdSerializer, kwargs))
        with transaction.atomic():
            end_sessions(user=user)
            self.record_action("end_sessions", record=user)
        return Response(status=status.HTTP_204_NO_CONTENT)
