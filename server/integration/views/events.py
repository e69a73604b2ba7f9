"""The event feed, and the files that its events link to."""

from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import validate_input
from crew_forms.models import FormSignature
from crew_forms.signatures import build_signature_response
from documents.models import Document
from documents.preparation import JPEG_MIME, PDF_MIME
from documents.storage import build_file_response
from integration.access import IntegrationView
from integration.feed import read_events
from integration.serializers.events import EventPageSerializer, EventQuerySerializer


class EventListView(IntegrationView):
    @extend_schema(parameters=[EventQuerySerializer], responses=EventPageSerializer)
    def get(self, request: Request) -> Response:
        """What crew submitted, in order. A cursor that this database did not issue gives 409 unknown_cursor."""
        query = validate_input(EventQuerySerializer, request.query_params)
        events, has_more = read_events(**query)
        next_cursor = events[-1].cursor if events else query["after"]
        return Response(EventPageSerializer({"results": events, "next_cursor": next_cursor, "has_more": has_more}).data)


class DocumentFileView(IntegrationView):
    @extend_schema(responses={(200, JPEG_MIME): OpenApiTypes.BINARY, (200, PDF_MIME): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID, index: int) -> HttpResponse:
        """One file of a document, counted from 0."""
        document = Document.objects.get(pk=id)
        response = build_file_response(document=document, index=index)
        self.record_action("read_file", record=document)
        return response


class SignatureView(IntegrationView):
    @extend_schema(responses={(200, "image/png"): OpenApiTypes.BINARY})
    def get(self, request: Request, **kwargs: UUID) -> HttpResponse:
        """A signature image. It stays readable after the form is returned and signed again."""
        signature = FormSignature.objects.get(pk=kwargs["signatureId"], form_id=kwargs["id"])
        response = build_signature_response(signature)
        self.record_action("read_signature", record=signature.form)
        return response
