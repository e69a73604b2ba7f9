"""Base classes of the admin: every edit is audited, and every decision goes through a service function."""

import json
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.helpers import AdminForm
from django.contrib.admin.templatetags.admin_urls import add_preserved_filters
from django.contrib.auth import get_permission_codename
from django.core.exceptions import ObjectDoesNotExist, PermissionDenied, ValidationError
from django.db import connection, models, transaction
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils.http import urlencode

from audit.services import get_crew_member, record_audit_entry
from core.errors import ApiError, InvalidTransitionError, StaleRevisionError
from core.limits import MAX_TEXT_LENGTH

USER_SEARCH_FIELDS = ["user__email", "user__profile__full_name", "=user__external_id"]
CHANGED_RECORD_MESSAGE = "This record has changed since you opened it. Go back to it and review it again."


class RevisionForm(forms.Form):
    """Carries the revision of the page on which the reviewer chose the decision."""

    revision = forms.IntegerField(widget=forms.HiddenInput)


class ReasonForm(forms.Form):
    reason = forms.CharField(widget=forms.Textarea, max_length=MAX_TEXT_LENGTH, help_text="The seafarer reads this.")


class IndentedJsonEncoder(json.JSONEncoder):
    def __init__(self, **options: Any) -> None:
        super().__init__(**{**options, "indent": 2})


@dataclass(frozen=True)
class Decision:
    """A button on a record's page. apply receives the record and the cleaned data of form_class."""

    name: str
    is_available: Callable[[Any], bool]
    apply: Callable[[Any, dict[str, Any]], object]
    form_class: type[forms.BaseForm] = forms.Form


class AuditedAdmin(admin.ModelAdmin):
    """Writes to the audit trail in place of the admin's own log, whose labels would outlive an erased user."""

    change_form_template = "admin/audit/record.html"
    decisions: Sequence[Decision] = ()
    formfield_overrides = {models.JSONField: {"encoder": IndentedJsonEncoder}}
    show_full_result_count = False

    def record_action(self, request: HttpRequest, action: str, record: models.Model) -> None:
        actor = f"staff:{request.user.get_username()}"
        record_audit_entry(actor=actor, action=action, record=record, user=get_crew_member(record))

    def log_addition(self, request: HttpRequest, obj: Any, message: Any) -> Any:
        self.record_action(request, "create", obj)

    def log_change(self, request: HttpRequest, obj: Any, message: Any) -> Any:
        self.record_action(request, "update", obj)

    def log_deletions(self, request: HttpRequest, queryset: Iterable[Any]) -> Any:
        for record in queryset:
            self.record_action(request, "delete", record)

    def history_view(self, request: HttpRequest, object_id: str, extra_context: Any = None) -> HttpResponse:
        query = urlencode({"record_type": self.opts.label_lower, "record_id": object_id})
        return redirect(f"{reverse('admin:audit_auditentry_changelist')}?{query}")

    def get_object(self, request: HttpRequest, object_id: str, from_field: str | None = None) -> Any:
        record = super().get_object(request, object_id, from_field)
        if record and request.method == "POST" and connection.in_atomic_block:
            # The change form saves every column, so it must not interleave with a crew member's write.
            record.refresh_from_db(from_queryset=self.model._base_manager.select_for_update(no_key=True))
        return record

    def get_viewable_record(self, request: HttpRequest, object_id: str) -> Any:
        if not self.has_view_permission(request):
            raise PermissionDenied
        record = self.get_object(request, object_id)
        if record is None:
            raise Http404(f"object_id={object_id} does not exist.")
        return record

    def get_urls(self) -> list[URLPattern]:
        return [self.build_record_url("decide/<slug:name>/", self.handle_decision, "decide"), *super().get_urls()]

    def build_record_url(self, route: str, view: Callable[..., HttpResponse], name: str) -> URLPattern:
        url_name = f"{self.opts.app_label}_{self.opts.model_name}_{name}"
        return path(f"<str:object_id>/{route}", self.admin_site.admin_view(view), name=url_name)

    def has_decide_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm(f"{self.opts.app_label}.{get_permission_codename('change', self.opts)}")

    def get_review_context(self, request: HttpRequest, record: Any) -> dict[str, Any]:
        """Return what the record's own template needs."""
        return {}

    def render_change_form(self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any) -> Any:
        if record := context["original"]:
            context.update(self.get_review_context(request, record))
            context["revision_query"] = f"?revision={record.revision}" if hasattr(record, "revision") else ""
            if self.has_decide_permission(request):
                context["decisions"] = [decision for decision in self.decisions if decision.is_available(record)]
        return super().render_change_form(request, context, *args, **kwargs)

    def handle_decision(self, request: HttpRequest, object_id: str, name: str) -> HttpResponse:
        if not self.has_decide_permission(request):
            raise PermissionDenied
        record = self.get_viewable_record(request, object_id)
        decision = next((decision for decision in self.decisions if decision.name == name), None)
        if decision is None:
            raise Http404(f"name={name} is not a decision.")

        form_options: dict[str, Any] = {"initial": {"revision": request.GET.get("revision")}}
        if issubclass(decision.form_class, forms.ModelForm):
            form_options["instance"] = record

        @transaction.atomic
        def apply_decision(values: dict[str, Any]) -> HttpResponse:
            decision.apply(record, values)
            self.record_action(request, decision.name, record)
            self.message_user(request, f"Your decision on “{record}” was saved.")
            return self.redirect_to_list(request)

        return self.handle_form(
            request,
            form=decision.form_class(request.POST if request.method == "POST" else None, **form_options),
            submit=apply_decision,
            action_label=decision.name.capitalize(),
            record=record,
        )

    def handle_form(
        self,
        request: HttpRequest,
        *,
        form: Any,
        submit: Callable[[dict[str, Any]], HttpResponse],
        action_label: str,
        record: Any = None,
    ) -> HttpResponse:
        """Show the form, or call submit with its cleaned data. A service's refusal is shown in the form."""
        if form.is_valid():
            try:
                return submit(form.cleaned_data)
            except (InvalidTransitionError, StaleRevisionError, ObjectDoesNotExist):
                form.add_error(None, CHANGED_RECORD_MESSAGE)
            except ApiError as error:
                form.add_error(None, str(error.detail))
            except ValidationError as error:
                form.add_error(None, error)
        admin_form = AdminForm(form, [(None, {"fields": [field.name for field in form.visible_fields()]})], {})
        context = {
            **self.admin_site.each_context(request),
            "title": f"{action_label} {self.opts.verbose_name}",
            "subtitle": record and f"{record} – {get_crew_member(record)}",
            "action_label": action_label,
            "adminform": admin_form,
            "media": self.media + admin_form.media,
            "opts": self.opts,
            "original": record,
            "preserved_filters": self.get_preserved_filters(request),
        }
        return TemplateResponse(request, "admin/audit/action_form.html", context)

    def redirect_to_list(self, request: HttpRequest) -> HttpResponse:
        context: dict[str, Any] = {"preserved_filters": self.get_preserved_filters(request), "opts": self.opts}
        list_url = reverse(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")
        return redirect(add_preserved_filters(context, list_url))


class CrewRecordAdmin(AuditedAdmin):
    """For a model with a user field."""

    autocomplete_fields = ["user"]
    list_select_related = ["user"]
    search_fields = USER_SEARCH_FIELDS


class ReadOnlyMixin:
    """Disables the stock add and change forms. Decisions still follow the model's change permission."""

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class NoDeletionMixin:
    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
