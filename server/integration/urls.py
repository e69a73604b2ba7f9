from django.urls import URLPattern, path

from crew.services import accept_profile_change, reject_profile_change
from crew_forms.services import accept_form, return_form
from documents.staff_services import (
    archive_document,
    correct_document,
    reject_document,
    revoke_document,
    verify_document,
)
from integration.serializers.assignments import AssignmentSerializer, HealthRecordSerializer
from integration.serializers.company import NoticeSerializer, VacancySerializer
from integration.serializers.crew import ProfileChangeSerializer, SeaServiceSerializer, UserSerializer
from integration.serializers.decisions import (
    FormReturnSerializer,
    ProfileChangeRejectionSerializer,
    ReasonSerializer,
    RevisionSerializer,
)
from integration.serializers.documents import DocumentCorrectionSerializer, DocumentSerializer
from integration.serializers.forms import FormAssignmentSerializer, FormTemplateSerializer
from integration.serializers.payroll import FinanceItemSerializer, PayslipSerializer
from integration.views.decisions import EndSessionsView, build_decision_routes
from integration.views.events import DocumentFileView, EventListView, SignatureView
from integration.views.records import CompanyView, DocumentView, RecordView

app_name = "integration"

COLLECTION_SERIALIZERS = {
    "users": UserSerializer,
    "sea-service": SeaServiceSerializer,
    "assignments": AssignmentSerializer,
    "health-records": HealthRecordSerializer,
    "form-templates": FormTemplateSerializer,
    "form-assignments": FormAssignmentSerializer,
    "notices": NoticeSerializer,
    "vacancies": VacancySerializer,
    "payslips": PayslipSerializer,
    "finance-items": FinanceItemSerializer,
}

urlpatterns: list[URLPattern] = [
    *[
        path(f"{collection}/<str:externalId>", RecordView.as_view(serializer_class=serializer_class))
        for collection, serializer_class in COLLECTION_SERIALIZERS.items()
    ],
    path("documents/<str:externalId>", DocumentView.as_view()),
    path("company", CompanyView.as_view()),
    *build_decision_routes(
        "documents",
        id_parameter="document_id",
        response_serializer=DocumentSerializer,
        decisions={
            "verify": (verify_document, None),
            "reject": (reject_document, ReasonSerializer),
            "correct": (correct_document, DocumentCorrectionSerializer),
            "revoke": (revoke_document, ReasonSerializer),
            "archive": (archive_document, None),
        },
    ),
    *build_decision_routes(
        "forms",
        id_parameter="form_id",
        response_serializer=FormAssignmentSerializer,
        decisions={"accept": (accept_form, RevisionSerializer), "return": (return_form, FormReturnSerializer)},
    ),
    *build_decision_routes(
        "profile-changes",
        id_parameter="change_id",
        response_serializer=ProfileChangeSerializer,
        decisions={
            "accept": (accept_profile_change, RevisionSerializer),
            "reject": (reject_profile_change, ProfileChangeRejectionSerializer),
        },
    ),
    path("users/<str:externalId>/end-sessions", EndSessionsView.as_view()),
    path("events", EventListView.as_view()),
    path("documents/<uuid:id>/files/<int:index>", DocumentFileView.as_view(), name="file"),
    path("forms/<uuid:id>/signatures/<uuid:signatureId>", SignatureView.as_view(), name="signature"),
]
