from datetime import date, timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from audit.admin_base import CHANGED_RECORD_MESSAGE
from audit.tests.staff import (
    create_staff_client,
    get_admin_url,
    get_record_url,
    list_audit_entries,
    post_action,
    post_change_form,
    post_decision,
)
from crew.services import submit_profile_change

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_staff_client("Crewing")


@pytest.fixture
def change(seafarer):
    return submit_profile_change(user=seafarer, edits={"address": "Jalan Baru 1", "next_of_kin": {"name": "Siti"}})


def test_added_crew_member_has_a_normalized_address_and_a_profile(client):
    post_change_form(client, get_admin_url(User, "add"), email=" Rizky@Example.com ")

    assert User.objects.get(profile__isnull=False).email == "rizky@example.com"


def test_address_in_use_is_a_field_error(client, seafarer):
    response = post_change_form(client, get_admin_url(User, "add"), email=seafarer.email.upper())

    assert list(response.context["adminform"].form.errors) == ["email"]


def test_change_of_address_ends_the_sessions(client, seafarer, seafarer_client):
    post_change_form(client, get_record_url(seafarer), email="new@example.com")

    assert seafarer_client.get("/api/v1/me").json()["code"] == "email_changed"


def test_profile_is_edited_on_the_crew_members_page(client, seafarer, seafarer_client):
    post_change_form(client, get_record_url(seafarer), **{"profile-0-rank": "Master"})

    assert seafarer_client.get("/api/v1/profile").json()["rank"] == "Master"


def test_end_sessions_signs_the_phone_out(client, seafarer, seafarer_client):
    post_action(client, seafarer, "end_user_sessions")

    assert seafarer_client.get("/api/v1/me").json()["code"] == "ended_by_staff"


def test_unlock_clears_the_lockout(client):
    user = UserFactory(lockout_expires_at=timezone.now() + timedelta(minutes=15))

    post_action(client, user, "unlock_users")

    assert user.lockout_expires_at is None


def test_approval_is_applied_and_audited(client):
    user = UserFactory(is_pending=True)

    post_action(client, user, "approve_users")

    assert user.approval_status == "approved"
    assert list_audit_entries() == [(client.actor, "approve", str(user.pk), user.pk)]


def test_viewer_cannot_end_sessions(seafarer, seafarer_client):
    post_action(create_staff_client("Pay"), seafarer, "end_user_sessions")

    assert seafarer_client.get("/api/v1/me").status_code == 200


def test_staff_set_availability(client, seafarer):
    post_change_form(client, get_record_url(seafarer.profile), available_from="2030-03-01")

    assert User.objects.get().profile.available_from == date(2030, 3, 1)


def test_review_shows_requested_values_and_links_the_revision(client, change):
    page = client.get(get_record_url(change)).text

    assert all(text in page for text in ("Jalan Baru 1", "Siti", "decide/accept/?revision=1"))


def test_decision_form_carries_the_reviewed_revision(client, change):
    submit_profile_change(user=change.user, edits={"address": "Jalan Lain 2"})

    page = client.get(get_record_url(change, "decide", "accept"), {"revision": 1}).text

    assert 'name="revision" value="1"' in page


def test_acceptance_updates_the_profile(client, change):
    post_decision(client, change, "accept", revision=1)

    assert User.objects.get().profile.address == "Jalan Baru 1"


def test_decision_on_an_older_revision_is_refused(client, change):
    submit_profile_change(user=change.user, edits={"address": "Jalan Lain 2"})

    response = post_decision(client, change, "accept", revision=1)

    assert CHANGED_RECORD_MESSAGE in response.text
    assert (change.status, list_audit_entries()) == ("pending", [])


def test_decision_without_a_revision_is_refused(client, change):
    post_decision(client, change, "accept")

    assert change.status == "pending"


def test_rejection_stores_the_reason(client, change):
    post_decision(client, change, "reject", revision=1, reason="Send proof of address")

    assert (change.status, change.reject_reason) == ("rejected", "Send proof of address")
