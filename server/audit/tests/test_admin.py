import pytest
from django.contrib.auth.models import Group

from audit.models import AuditEntry
from audit.services import record_audit_entry
from audit.tests.staff import (
    create_staff_client,
    get_admin_url,
    get_record_url,
    list_audit_entries,
    post_change_form,
)
from crew.tests.factories import SeaServiceFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("view_name", ["change", "delete"])
def test_superuser_cannot_alter_an_entry(seafarer, view_name):
    entry = record_audit_entry(actor="key:erp", action="update", record=seafarer, user=seafarer)

    response = create_staff_client(is_superuser=True).post(get_record_url(entry, view_name), {"post": "yes"})

    assert response.status_code == 403


def test_superuser_cannot_add_an_entry():
    assert create_staff_client(is_superuser=True).post(get_admin_url(AuditEntry, "add")).status_code == 403


def test_edit_is_audited():
    record = SeaServiceFactory()
    client = create_staff_client("Crewing")

    post_change_form(client, get_record_url(record), rank="Master")

    assert list_audit_entries() == [(client.actor, "update", str(record.pk), record.user_id)]


def test_deletion_is_audited():
    record = SeaServiceFactory()
    client = create_staff_client("Crewing")

    client.post(get_record_url(record, "delete"), {"post": "yes"})

    assert list_audit_entries() == [(client.actor, "delete", str(record.pk), record.user_id)]


def test_change_of_permissions_is_audited():
    client = create_staff_client(is_superuser=True)
    group = Group.objects.get(name="Pay")

    post_change_form(client, get_record_url(group), permissions=[])

    assert list_audit_entries() == [(client.actor, "update", str(group.pk), None)]


def test_history_lists_the_entries_of_that_record(seafarer):
    entry = record_audit_entry(actor="key:erp", action="update", record=seafarer, user=seafarer)
    record_audit_entry(actor="key:erp", action="update", record=seafarer.profile, user=seafarer)

    response = create_staff_client(is_superuser=True).get(get_record_url(seafarer, "history"), follow=True)

    assert list(response.context["cl"].result_list) == [entry]
