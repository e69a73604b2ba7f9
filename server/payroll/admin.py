from django.contrib import admin

from audit.admin_base import USER_SEARCH_FIELDS, CrewRecordAdmin
from payroll.models import FinanceItem, Payslip


@admin.register(Payslip)
class PayslipAdmin(CrewRecordAdmin):
    list_display = ["period", "user", "vessel_name", "currency", "net", "published_at"]
    list_filter = [("published_at", admin.EmptyFieldListFilter), "currency"]
    ordering = ["-period"]
    search_fields = [*USER_SEARCH_FIELDS, "^period", "vessel_name"]


@admin.register(FinanceItem)
class FinanceItemAdmin(CrewRecordAdmin):
    list_display = ["kind", "user", "amount", "currency", "status", "beneficiary", "paid_on"]
    list_filter = ["kind", "status"]
    ordering = ["-created_at"]
    search_fields = [*USER_SEARCH_FIELDS, "beneficiary"]
