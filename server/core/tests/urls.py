"""Routes that exercise the shared request handling without depending on an area."""

from django.core.exceptions import ValidationError
from django.http import HttpResponse
from django.urls import path
from rest_framework import serializers
from rest_framework.decorators import api_view, permission_classes
from rest_framework.response import Response

from config.urls import handler400, handler404, handler500
from core.errors import InvalidTransitionError
from core.serializers import CamelCaseSerializer, validate_input

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

ERRORS = {
    "transition": InvalidTransitionError("status=verified, expected submitted"),
    "model-field": ValidationError({"expiry_date": ValidationError("Too early.", code="before_issue_date")}),
    "model-answer": ValidationError({"answers.has_visa": ValidationError("Required.", code="required")}),
    "model-constraint": ValidationError({"__all__": ValidationError("Duplicate.", code="unique_together")}),
    "unexpected": RuntimeError("internal detail"),
}


class StepSerializer(CamelCaseSerializer):
    step_name = serializers.CharField()


class PlanSerializer(CamelCaseSerializer):
    planned_join = serializers.DateField()
    joining_steps = StepSerializer(many=True, required=False)
    answers = serializers.JSONField(required=False)


@api_view(["POST"])
@permission_classes([])
def echo_plan(request):
    return Response(PlanSerializer(validate_input(PlanSerializer, request.data)).data)


@api_view()
@permission_classes([])
def raise_error(request, name):
    raise ERRORS[name]


urlpatterns = [
    path("api/plan", echo_plan),
    path("api/errors/<name>", raise_error),
    path("api/scan", lambda request: HttpResponse(bytes(5000), content_type="image/jpeg")),
]
