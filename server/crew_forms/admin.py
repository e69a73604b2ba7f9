from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.core.exceptions import ObjectDoesNotExist
from django.http import Http404, HttpRequest, HttpResponse
from django.urls import URLPattern

from audit.admin_base import USER_SEARCH_FIELDS, AuditedAdmin, CrewRecordAdmin, Decision, RevisionForm
from core.limits import MAX_TEXT_LENGTH
from crew_forms.models import FormAssignment, FormSubmission, FormTemplate
from crew_forms.services import accept_form, return_form
from crew_forms.signatures import build_signature_response, get_signature
from crew_forms.template_fields import FieldType


@admin.register(FormTemplate)
class FormTemplateAdmin(AuditedAdmin):
    list_display = ["title", "external_id", "created_at"]
    ordering = ["title"]
    search_fields = ["title", "=external_id"]


class ReturnForm(RevisionForm):
    comment = forms.CharField(widget=forms.Textarea, max_length=MAX_TEXT_LENGTH, help_text="The seafarer reads this.")


def is_submitted(form: FormAssignment) -> bool:
    return form.status == FormAssignment.Status.SUBMITTED


@admin.register(FormAssignment)
class FormAssignmentAdmin(CrewRecordAdmin):
    """Shows submissions only: a draft is the seafarer's own until it is submitted."""

    autocomplete_fields = ["user", "template"]
    change_form_template = "admin/crew_forms/formassignment/review.html"
    decisions = [
        Decision("accept", is_submitted, lambda form, values: accept_form(form_id=form.id, **values), RevisionForm),
        Decision("return", is_submitted, lambda form, values: return_form(form_id=form.id, **values), ReturnForm),
    ]
    fields = ["user", "template", "kind", "due_date", "status", "external_id"]
    list_display = ["title", "user", "kind", "due_date", "status", "submitted_at"]
    list_filter = ["status", "kind"]
    ordering = ["-created_at"]
    search_fields = [*USER_SEARCH_FIELDS, "title"]

    def get_readonly_fields(self, request: HttpRequest, obj: FormAssignment | None = None) -> list[str]:
        is_started = obj and obj.status != FormAssignment.Status.ASSIGNED
        return ["user", "template", "kind", "status"] if is_started else ["status"]

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Refuse to delete signed submissions with their form. erase_user removes them."""
        deleted_records, counts, missing_permissions, _ = super().get_deleted_objects(objs, request)
        submissions = [str(submission) for submission in FormSubmission.objects.filter(form__in=objs)]
        return deleted_records, counts, missing_permissions, submissions

    def get_urls(self) -> list[URLPattern]:
        route = "submissions/<uuid:submission_id>/signatures/<slug:key>/"
        return [self.build_record_url(route, self.read_signature, "signature"), *super().get_urls()]

    def read_signature(self, request: HttpRequest, object_id: str, submission_id: UUID, key: str) -> HttpResponse:
        form = self.get_viewable_record(request, object_id)
        try:
            signature = get_signature(form=form, key=key, answers=form.submissions.get(pk=submission_id).answers)
        except ObjectDoesNotExist as error:
            raise Http404(f"submission_id={submission_id} has no signature at key={key}.") from error
        self.record_action(request, "read_signature", form)
        return build_signature_response(signature)

    def get_review_context(self, request: HttpRequest, record: FormAssignment) -> dict[str, Any]:
        # A submission that arrives after record was read is left out, so the page matches its revision.
        submissions = record.submissions.filter(revision__lte=record.revision).reverse()
        return {"submissions": [(submission, build_answer_rows(record, submission)) for submission in submissions]}


def build_answer_rows(form: FormAssignment, submission: FormSubmission) -> list[dict[str, Any]]:
    return [
        {**field, "answer": submission.answers.get(field["key"]), "is_signature": field["type"] == FieldType.SIGNATURE}
        for field in form.fields
    ]
