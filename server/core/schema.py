from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Documents the common error format as the default response of every operation."""

    def _get_response_bodies(self, direction: Any = "response") -> dict[str, Any]:
        responses = super()._get_response_bodies(direction)
        error_schema = self.resolve_serializer(ErrorSerializer(), direction).ref
        responses["default"] = {"description": "Error", "content": {"application/json": {"schema": error_schema}}}
        return dict(responses)
