from django.contrib import admin
from django.http import HttpRequest

from audit.admin_base import AuditedAdmin, NoDeletionMixin
from company.models import Company


@admin.register(Company)
class CompanyAdmin(NoDeletionMixin, AuditedAdmin):
    list_display = ["name", "crewing_phone", "emergency_phone"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return super().has_add_permission(request) and not Company.objects.exists()
