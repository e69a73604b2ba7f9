from typing import Any

from django.contrib import admin
from django.db import models
from django.db.models import Q, QuerySet
from django.forms import Textarea
from django.http import HttpRequest

from assignments.models import Assignment, AssignmentUpdate, HealthRecord, JoiningStep, ReadinessItem, TravelLeg
from audit.admin_base import USER_SEARCH_FIELDS, CrewRecordAdmin
from documents.admin import get_viewable_types
from documents.models import Document

SHORT_TEXT_WIDGETS: Any = {models.TextField: {"widget": Textarea({"rows": 2, "cols": 32})}}


class ItemInline(admin.TabularInline):
    extra = 0
    formfield_overrides = SHORT_TEXT_WIDGETS


class ReadinessItemInline(ItemInline):
    model = ReadinessItem
    fields = ["label", "document_type", "document", "met", "reason", "position"]

    def get_formset(self, request: HttpRequest, obj: Assignment | None = None, **kwargs: Any) -> Any:
        formset = super().get_formset(request, obj, **kwargs)
        field: Any = formset.form.base_fields["document"]
        field.queryset = get_selectable_documents(request, obj) if obj else Document.objects.none()
        field.label_from_instance = lambda document: f"{document}, added {document.created_at:%Y-%m-%d}"
        # The related-object links would open the document admin's own add and delete pages.
        field.widget = field.widget.widget
        return formset


def get_selectable_documents(request: HttpRequest, assignment: Assignment) -> QuerySet[Document]:
    """A document that an item already follows stays selectable, or saving the page would unlink it."""
    is_followed = Q(pk__in=assignment.readiness_items.values("document"))
    documents = assignment.user.documents.filter(Q(type__in=get_viewable_types(request)) | is_followed)
    return documents.order_by("type", "-created_at")


class JoiningStepInline(ItemInline):
    model = JoiningStep
    fields = ["name", "state", "note", "position", "updated_at"]
    readonly_fields = ["updated_at"]


class AssignmentUpdateInline(ItemInline):
    model = AssignmentUpdate
    readonly_fields = ["posted_at"]


class TravelLegInline(admin.StackedInline):
    model = TravelLeg
    extra = 0
    fields = [
        ("mode", "position"),
        ("carrier", "number", "booking_reference"),
        ("from_name", "from_code"),
        ("departure_date", "departure_time", "departure_time_zone"),
        ("to_name", "to_code"),
        ("arrival_date", "arrival_time", "arrival_time_zone"),
    ]


def build_collapsed_fieldset(title: str, prefix: str) -> Any:
    field_names = [field.name for field in Assignment._meta.fields if field.name.startswith(prefix)]
    return title, {"classes": ["collapse"], "fields": field_names}


@admin.register(Assignment)
class AssignmentAdmin(CrewRecordAdmin):
    fieldsets = [
        (None, {"fields": ["user", "status", "vessel_name", "vessel_type", "rank", "port", "external_id"]}),
        ("Dates", {"fields": ["planned_join", "planned_sign_off"]}),
        build_collapsed_fieldset("Hotel", "hotel_"),
        build_collapsed_fieldset("Port agent", "port_agent_"),
    ]
    formfield_overrides = SHORT_TEXT_WIDGETS
    inlines = [ReadinessItemInline, JoiningStepInline, TravelLegInline, AssignmentUpdateInline]
    list_display = ["vessel_name", "user", "rank", "port", "planned_join", "status"]
    list_filter = ["status", "vessel_type"]
    ordering = ["-planned_join"]
    search_fields = [*USER_SEARCH_FIELDS, "vessel_name", "port"]

    def get_readonly_fields(self, request: HttpRequest, obj: Assignment | None = None) -> list[str]:
        # Readiness items refer to the user's own documents.
        return ["user"] if obj else []


@admin.register(HealthRecord)
class HealthRecordAdmin(CrewRecordAdmin):
    list_display = ["__str__", "user", "title", "valid_until"]
    list_filter = ["kind"]
    ordering = ["-date"]
    search_fields = [*USER_SEARCH_FIELDS, "title"]
