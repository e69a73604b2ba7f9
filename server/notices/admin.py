from django.contrib import admin

from audit.admin_base import AuditedAdmin
from notices.models import Notice


@admin.register(Notice)
class NoticeAdmin(AuditedAdmin):
    list_display = ["title", "audience", "published_at"]
    list_filter = ["audience", "published_at"]
    ordering = ["-published_at"]
    search_fields = ["title", "body"]
