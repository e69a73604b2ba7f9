from io import StringIO
from uuid import uuid4

from django.contrib.auth.models import Group, Permission
from django.contrib.auth.models import User as StaffUser
from django.core.management import call_command
from django.test import Client
from django.urls import reverse

from audit.models import AuditEntry

MARKUP = "<script>alert(1)</script>"


class HttpsClient(Client):
    def generic(self, *arguments, **options):
        return super().generic(*arguments, **{**options, "secure": True})


def create_staff_client(*group_names, codenames=(), is_superuser=False):
    call_command("create_staff_groups", stdout=StringIO())
    staff_user = StaffUser.objects.create(username=uuid4().hex, is_staff=True, is_superuser=is_superuser)
    staff_user.groups.set(Group.objects.filter(name__in=group_names))
    staff_user.user_permissions.set(Permission.objects.filter(codename__in=codenames))
    client = HttpsClient()
    client.force_login(staff_user)
    client.actor = f"staff:{staff_user.username}"
    return client


def get_admin_url(model, view_name, *arguments):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{view_name}", args=arguments)


def get_record_url(record, view_name="change", *arguments):
    return get_admin_url(record, view_name, record.pk, *arguments)


def post_decision(client, record, name, **values):
    response = client.post(get_record_url(record, "decide", name), values)
    record.refresh_from_db()
    return response


def post_action(client, record, action):
    client.post(get_admin_url(record, "changelist"), {"action": action, "_selected_action": record.pk})
    record.refresh_from_db()


def post_change_form(client, url, **changes):
    """Load a stock add or change form, with its inlines, and submit what it shows with changes applied."""
    context = client.get(url).context
    forms = [context["adminform"].form]
    for inline in context["inline_admin_formsets"]:
        forms += [inline.formset.management_form, *inline.formset.forms]
    values = {field.html_name: field.value() for form in forms for field in form} | changes
    return client.post(url, {name: value for name, value in values.items() if value is not None})


def list_audit_entries():
    return list(AuditEntry.objects.order_by("id").values_list("actor", "action", "record_id", "user"))
