import pytest

from integration.tests.support import BASE_PATH, get_field_codes, put_record, submit_profile_change
from tests.clients import get_error


@pytest.fixture
def put_seafarer(office_client, seafarer):
    return lambda **overrides: put_record(office_client, "users", "crew-1", **{"email": seafarer.email} | overrides)


def test_email_is_stored_in_lowercase(office_client):
    assert put_record(office_client, "users", email=" Ayu@Example.com ").json()["email"] == "ayu@example.com"


def test_email_in_use_is_refused_in_any_case(office_client, seafarer):
    assert get_field_codes(put_record(office_client, "users", email=seafarer.email.upper())) == {"email": "unique"}


def test_invited_pending_user_can_request_a_code(office_client, anonymous_client):
    put_record(office_client, "users", approvalStatus="pending", isInvited=True)

    assert anonymous_client.post("/api/v1/auth/code", {"email": "ayu@example.com"}).status_code == 204


def test_suspension_signs_the_user_out(put_seafarer, seafarer_client):
    put_seafarer(approvalStatus="suspended")

    assert get_error(seafarer_client.get("/api/v1/me")) == (401, "account_suspended")


def test_change_of_email_signs_the_user_out(put_seafarer, seafarer_client):
    put_seafarer(email="new@example.com")

    assert get_error(seafarer_client.get("/api/v1/me")) == (401, "email_changed")


def test_end_sessions_signs_the_user_out(office_client, seafarer_client):
    assert office_client.post(f"{BASE_PATH}/users/crew-1/end-sessions").status_code == 204
    assert get_error(seafarer_client.get("/api/v1/me")) == (401, "ended_by_staff")


def test_end_sessions_of_an_unknown_user_returns_404(office_client):
    assert office_client.post(f"{BASE_PATH}/users/unknown/end-sessions").status_code == 404


def test_replacing_a_user_keeps_the_pending_change(put_seafarer, seafarer, seafarer_client):
    submit_profile_change(seafarer, address="Jalan Mawar 9")

    put_seafarer(rank="Master")

    profile = seafarer_client.get("/api/v1/profile").json()
    assert (profile["rank"], profile["pendingChanges"]) == ("Master", {"address": "Jalan Mawar 9"})


def test_replacing_a_user_keeps_the_availability(put_seafarer, seafarer_client):
    seafarer_client.put("/api/v1/profile/availability", {"availableFrom": "2030-03-01"})

    assert put_seafarer(availableFrom=None).json()["availableFrom"] == "2030-03-01"


def test_omitted_address_keeps_the_one_that_the_user_entered(put_seafarer, office_client, seafarer):
    change_id = submit_profile_change(seafarer, address="Jalan Mawar 9")
    office_client.post(f"{BASE_PATH}/profile-changes/{change_id}/accept")

    assert put_seafarer().json()["address"] == "Jalan Mawar 9"


def test_empty_address_clears_the_stored_one(put_seafarer):
    put_seafarer(address="Jalan Mawar 9")

    assert put_seafarer(address="").json()["address"] == ""
