from datetime import date
from functools import partial
from typing import Any
from uuid import uuid4

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import URLPattern
from django.views.decorators.clickjacking import xframe_options_sameorigin

from audit.admin_base import USER_SEARCH_FIELDS, CrewRecordAdmin, Decision, ReadOnlyMixin, ReasonForm
from documents import staff_services
from documents.limits import MAX_IMAGE_COUNT
from documents.models import Document
from documents.preparation import PDF_MIME, prepare_files
from documents.services import REVIEWED_FIELD_NAMES
from documents.storage import build_file_response

HEALTH_PERMISSION = "assignments.view_healthrecord"
Status = Document.Status


def get_viewable_types(request: HttpRequest) -> list[str]:
    can_view_health = request.user.has_perm(HEALTH_PERMISSION)
    return [value for value in Document.Type.values if can_view_health or value != Document.Type.MEDICAL]


class MultipleFileInput(forms.FileInput):
    allow_multiple_selected = True


class CompanyDocumentForm(forms.ModelForm):
    # prepare_files validates the files, so the field only hands over the list.
    files = forms.Field(  # type: ignore[assignment]
        widget=MultipleFileInput, required=False, help_text=f"Up to {MAX_IMAGE_COUNT} images, or one PDF."
    )

    class Meta:
        model = Document
        fields = ["user", *staff_services.CORRECTABLE_FIELD_NAMES, "note", "replaces"]


class CorrectionForm(forms.ModelForm):
    class Meta:
        model = Document
        fields = staff_services.CORRECTABLE_FIELD_NAMES
        widgets = dict.fromkeys(["issue_date", "expiry_date"], forms.DateInput({"type": "date"}, format="%Y-%m-%d"))


DOCUMENT_DECISIONS = [
    Decision(
        "verify",
        lambda document: document.status == Status.SUBMITTED,
        lambda document, values: staff_services.verify_document(document_id=document.id),
    ),
    Decision(
        "reject",
        lambda document: document.status == Status.SUBMITTED,
        lambda document, values: staff_services.reject_document(document_id=document.id, **values),
        ReasonForm,
    ),
    Decision(
        "correct",
        lambda document: document.status in (Status.SUBMITTED, Status.VERIFIED),
        lambda document, values: staff_services.correct_document(document_id=document.id, values=values),
        CorrectionForm,
    ),
    Decision(
        "revoke",
        lambda document: document.status == Status.VERIFIED,
        lambda document, values: staff_services.revoke_document(document_id=document.id, **values),
        ReasonForm,
    ),
    Decision(
        "archive",
        lambda document: document.archived_at is None,
        lambda document, values: staff_services.archive_document(document_id=document.id),
    ),
]


@admin.register(Document)
class DocumentAdmin(ReadOnlyMixin, CrewRecordAdmin):
    change_form_template = "admin/documents/document/review.html"
    decisions = DOCUMENT_DECISIONS
    fields = ["user", "type", "title", "status", "note", "reject_reason", "replaces", "submitted_at", "archived_at"]
    list_display = ["__str__", "user", "number", "expiry_date", "status", "submitted_at"]
    list_filter = ["status", "type", ("archived_at", admin.EmptyFieldListFilter)]
    ordering = ["-created_at"]
    raw_id_fields = ["replaces"]
    search_fields = [*USER_SEARCH_FIELDS, "number", "title"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Document]:
        """Every page, decision and file of this admin finds its document here."""
        return super().get_queryset(request).filter(type__in=get_viewable_types(request))

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return request.user.has_perm("documents.add_document")

    def get_urls(self) -> list[URLPattern]:
        file_url = self.build_record_url("files/<int:index>/", xframe_options_sameorigin(self.read_file), "file")
        return [file_url, *super().get_urls()]

    def read_file(self, request: HttpRequest, object_id: str, index: int) -> HttpResponse:
        document = self.get_viewable_record(request, object_id)
        response = build_file_response(document=document, index=index)
        self.record_action(request, "read_file", document)
        return response

    def get_review_context(self, request: HttpRequest, record: Document) -> dict[str, Any]:
        rows = [
            {
                "label": name.replace("_", " "),
                "value": format_value(getattr(record, name)),
                "reading": record.readings.get(name),
                "is_changed": name in record.changed_field_names,
            }
            for name in REVIEWED_FIELD_NAMES
        ]
        # The reviewer compares the holder's name with the profile's.
        subtitle = f"{record} – {record.user.profile.full_name or record.user.email}"
        return {"rows": rows, "is_pdf": record.mime == PDF_MIME, "subtitle": subtitle}

    def add_view(self, request: HttpRequest, form_url: str = "", extra_context: Any = None) -> HttpResponse:
        """Replaces the stock view, which would convert the images inside its transaction."""
        if not self.has_add_permission(request):
            raise PermissionDenied
        form_class = forms.modelform_factory(
            Document, CompanyDocumentForm, formfield_callback=partial(self.formfield_for_dbfield, request=request)
        )
        form = form_class(request.POST, request.FILES) if request.method == "POST" else form_class()

        def add_document(values: dict[str, Any]) -> HttpResponse:
            files = prepare_files(values["files"]) if values["files"] else None
            with transaction.atomic():
                document = staff_services.save_company_document(
                    external_id=f"admin-{uuid4().hex}", user=values["user"], values=values, files=files
                )
                self.record_action(request, "create", document)
            self.message_user(request, f"“{document}” was added as verified.")
            return self.redirect_to_list(request)

        return self.handle_form(request, form=form, submit=add_document, action_label="Add")

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name == "replaces":
            kwargs["queryset"] = self.get_queryset(request)
        return super().formfield_for_foreignkey(db_field, request, **kwargs)


def format_value(value: str | date | bool | None) -> str:
    """Dates are in ISO format, as in the readings beside them."""
    if isinstance(value, bool):
        return "Yes" if value else "No"
    return str(value or "")
