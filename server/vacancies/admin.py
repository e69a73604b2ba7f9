from django.contrib import admin

from audit.admin_base import USER_SEARCH_FIELDS, AuditedAdmin, CrewRecordAdmin, ReadOnlyMixin
from vacancies.models import Vacancy, VacancyApplication


@admin.register(Vacancy)
class VacancyAdmin(AuditedAdmin):
    list_display = ["rank", "vessel_type", "join_window", "closes_at"]
    list_filter = ["rank", "vessel_type"]
    ordering = ["-closes_at"]
    search_fields = ["rank", "vessel_type", "requirements"]


@admin.register(VacancyApplication)
class VacancyApplicationAdmin(ReadOnlyMixin, CrewRecordAdmin):
    fields = ["user", "vacancy", "applied_on"]
    list_display = ["user", "user__profile__full_name", "vacancy", "applied_on", "user__profile__available_from"]
    list_filter = ["applied_on", "vacancy__rank", "vacancy__vessel_type"]
    list_select_related = ["user__profile", "vacancy"]
    ordering = ["-created_at"]
    search_fields = [*USER_SEARCH_FIELDS, "vacancy__rank", "vacancy__vessel_type"]
