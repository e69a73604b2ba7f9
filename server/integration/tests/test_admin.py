import pytest

from audit.tests.staff import create_staff_client, get_admin_url, get_record_url, list_audit_entries, post_action
from integration.keys import create_key, find_active_key
from integration.models import IntegrationKey

pytestmark = pytest.mark.django_db


def test_secret_of_a_new_key_is_shown_once():
    client = create_staff_client(is_superuser=True)

    secret = client.post(get_admin_url(IntegrationKey, "add"), {"name": "ERP"}).context["secret"]

    assert secret not in client.get(get_record_url(find_active_key(secret.encode()))).text


def test_only_a_superuser_creates_a_key():
    client = create_staff_client(codenames=["add_integrationkey"])

    assert client.post(get_admin_url(IntegrationKey, "add"), {"name": "ERP"}).status_code == 403


def test_revocation_is_applied_and_audited():
    key = find_active_key(create_key(name="ERP").encode())
    client = create_staff_client(codenames=["change_integrationkey"])

    post_action(client, key, "revoke_selected_keys")

    assert key.revoked_at is not None
    assert list_audit_entries() == [(client.actor, "revoke", str(key.pk), None)]
