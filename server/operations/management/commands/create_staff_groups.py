from typing import Any

from django.contrib.auth.models import Group, Permission
from django.core.management.base import BaseCommand
from django.db.models import Q

CREWING_APP_LABELS = ["accounts", "crew", "documents", "crew_forms", "assignments", "notices", "vacancies", "company"]
HEALTH_PERMISSIONS = Q(content_type__app_label="assignments", content_type__model="healthrecord")
# The user field of every form needs this permission for its autocomplete.
VIEW_CREW_PERMISSION = Q(content_type__app_label="accounts", codename="view_user")
VIEW_DOCUMENT_PERMISSION = Q(content_type__app_label="documents", codename="view_document")

GROUP_PERMISSIONS = {
    "Crewing": Q(content_type__app_label__in=CREWING_APP_LABELS) & ~HEALTH_PERMISSIONS,
    "Health": HEALTH_PERMISSIONS | VIEW_CREW_PERMISSION | VIEW_DOCUMENT_PERMISSION,
    "Pay": Q(content_type__app_label="payroll") | VIEW_CREW_PERMISSION,
}


class Command(BaseCommand):
    help = "Create the staff groups Crewing, Health and Pay. An existing group is left as it is."

    def handle(self, **options: Any) -> None:
        for name, condition in GROUP_PERMISSIONS.items():
            group, is_new = Group.objects.get_or_create(name=name)
            if is_new:
                group.permissions.set(Permission.objects.filter(condition))
                self.stdout.write(f"Created {name}")
