from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group
from django.contrib.auth.models import User as StaffUser

from audit.admin_base import AuditedAdmin, NoDeletionMixin, ReadOnlyMixin
from audit.models import AuditEntry

admin.site.site_header = admin.site.site_title = "Seabag"
admin.site.index_title = "Crewing office"
admin.site.index_template = "admin/audit/index.html"
admin.site.site_url = None
# Scans and checklists need the width.
admin.site.enable_nav_sidebar = False

admin.site.unregister([StaffUser, Group])


@admin.register(StaffUser)
class StaffUserAdmin(auth_admin.UserAdmin, AuditedAdmin):
    pass


@admin.register(Group)
class GroupAdmin(auth_admin.GroupAdmin, AuditedAdmin):
    pass


@admin.register(AuditEntry)
class AuditEntryAdmin(ReadOnlyMixin, NoDeletionMixin, admin.ModelAdmin):
    list_display = ["created_at", "actor", "action", "record_type", "record_id", "user"]
    list_filter = ["created_at", "action", "record_type"]
    list_select_related = ["user"]
    search_fields = ["actor", "=record_id", "user__email"]
    show_full_result_count = False
