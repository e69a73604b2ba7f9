from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from accounts.flags import Flag
from core.serializers import validate_input
from crew_forms.serializers import FormDraftSerializer, FormSerializer, FormSubmitSerializer
from crew_forms.services import save_form_draft, submit_form
from crew_forms.signatures import build_signature_response, get_signature
from sync.idempotency import idempotent


class FormListView(CrewView):
    required_flag = Flag.TASKS

    @extend_schema(responses=FormSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Forms and declarations, the earliest due date first."""
        return Response(FormSerializer(self.user.form_assignments.order_by("due_date", "id"), many=True).data)


class FormDraftView(CrewView):
    required_flag = Flag.TASKS

    @extend_schema(request=FormDraftSerializer, responses=FormSerializer)
    @idempotent
    def post(self, request: Request, id: UUID) -> Response:
        """Save incomplete answers. A submitted or accepted form gives 409 invalid_transition."""
        form = save_form_draft(user=self.user, form_id=id, **validate_input(FormDraftSerializer, request.data))
        return Response(FormSerializer(form).data)


class FormSubmitView(CrewView):
    required_flag = Flag.TASKS

    @extend_schema(request=FormSubmitSerializer, responses=FormSerializer)
    @idempotent
    def post(self, request: Request, id: UUID) -> Response:
        """Validate the answers, send them to the office and lock the form."""
        form = submit_form(user=self.user, form_id=id, **validate_input(FormSubmitSerializer, request.data))
        return Response(FormSerializer(form).data)


class FormSignatureView(CrewView):
    required_flag = Flag.TASKS

    @extend_schema(responses={(200, "image/png"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID, key: str) -> HttpResponse:
        """The image of a signature answer."""
        return build_signature_response(get_signature(form=self.user.form_assignments.get(pk=id), key=key))
