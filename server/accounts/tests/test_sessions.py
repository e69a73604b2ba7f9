from datetime import timedelta

import jwt
import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User
from accounts.services import save_user
from accounts.sessions import SESSION_ID_CLAIM, create_session, end_sessions
from accounts.tests.factories import UserFactory
from accounts.tests.sign_in_requests import receive_code, send_wrong_codes, verify_code
from tests.clients import create_client, create_token_client, get_error

pytestmark = pytest.mark.django_db


def get_me(client):
    return client.get("/api/v1/me")


def edit_user(user, **attributes):
    for name, value in attributes.items():
        setattr(user, name, value)
    save_user(user=user)


@pytest.mark.parametrize("token", ["not-a-token", "two words", "", "é"])
def test_malformed_token_is_401(token):
    assert get_me(create_token_client(token)).status_code == 401


@pytest.mark.parametrize(("key", "algorithm"), [("another-key-" * 4, "HS256"), (None, "none")])
def test_token_that_the_server_did_not_sign_is_401(seafarer, key, algorithm):
    claims = {**AccessToken().payload, SESSION_ID_CLAIM: create_session(user=seafarer).id.hex}

    response = get_me(create_token_client(jwt.encode(claims, key, algorithm)))

    assert get_error(response) == (401, "session_expired")


def test_token_that_names_no_session_is_401():
    assert get_error(get_me(create_token_client(AccessToken()))) == (401, "session_expired")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(399, 200), (401, 401)])
def test_token_lasts_400_days(seafarer_client, time_machine, elapsed_days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=elapsed_days))

    assert get_me(seafarer_client).status_code == expected_status


def test_refreshed_token_outlasts_the_first(seafarer_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30))
    token = seafarer_client.post("/api/v1/auth/refresh").json()["token"]
    time_machine.shift(timedelta(days=399))

    assert get_me(create_token_client(token)).status_code == 200


def test_refresh_extends_the_session_row(seafarer, seafarer_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=30), tick=False)

    seafarer_client.post("/api/v1/auth/refresh")

    assert seafarer.sessions.get().expires_at == timezone.now() + timedelta(days=400)


def test_session_continues_when_the_reply_to_a_refresh_is_lost(seafarer_client):
    seafarer_client.post("/api/v1/auth/refresh")

    assert get_me(seafarer_client).status_code == 200


def test_sign_out_ends_every_token_of_the_session(seafarer_client):
    refreshed_client = create_token_client(seafarer_client.post("/api/v1/auth/refresh").json()["token"])

    seafarer_client.post("/api/v1/auth/sign-out")

    assert {get_error(get_me(client)) for client in (seafarer_client, refreshed_client)} == {(401, "signed_out")}


def test_sign_out_leaves_another_phone_signed_in(seafarer, seafarer_client):
    create_client(seafarer).post("/api/v1/auth/sign-out")

    assert get_me(seafarer_client).status_code == 200


def test_suspension_takes_effect_even_through_a_bulk_update(seafarer_client):
    User.objects.update(approval_status=User.ApprovalStatus.SUSPENDED)

    assert get_error(get_me(seafarer_client)) == (401, "account_suspended")


def test_lifting_a_suspension_does_not_restore_its_sessions(seafarer, seafarer_client):
    edit_user(seafarer, approval_status=User.ApprovalStatus.SUSPENDED)
    edit_user(seafarer, approval_status=User.ApprovalStatus.APPROVED)

    assert get_error(get_me(seafarer_client)) == (401, "account_suspended")


def test_withdrawn_invitation_ends_the_session():
    user = UserFactory(is_pending=True)
    client = create_client(user)

    edit_user(user, is_invited=False)

    assert get_error(get_me(client)) == (401, "account_suspended")


def test_change_of_email_ends_the_session(seafarer, seafarer_client):
    edit_user(seafarer, email="new@example.com")

    assert get_error(get_me(seafarer_client)) == (401, "email_changed")


def test_change_of_email_voids_a_code_mailed_to_the_old_address(anonymous_client, seafarer):
    code = receive_code(anonymous_client, seafarer.email)

    edit_user(seafarer, email="new@example.com")

    assert get_error(verify_code(anonymous_client, "new@example.com", code)) == (400, "wrong_code")


def test_same_email_in_capitals_is_not_a_change(seafarer, seafarer_client):
    edit_user(seafarer, email=seafarer.email.upper())

    assert get_me(seafarer_client).status_code == 200


def test_staff_edit_keeps_a_lockout_that_began_after_the_user_was_loaded(anonymous_client, seafarer):
    send_wrong_codes(anonymous_client, seafarer.email)

    edit_user(seafarer, is_finance_eligible=False)

    assert send_wrong_codes(anonymous_client, seafarer.email, count=1).status_code == 429


def test_staff_end_the_sessions_of_every_phone(seafarer):
    clients = [create_client(seafarer), create_client(seafarer)]

    end_sessions(user=seafarer)

    assert {get_error(get_me(client)) for client in clients} == {(401, "ended_by_staff")}


def test_ending_the_sessions_of_another_user_has_no_effect(seafarer_client):
    end_sessions(user=UserFactory())

    assert get_me(seafarer_client).status_code == 200


def test_token_of_a_deleted_user_is_401(seafarer, seafarer_client):
    seafarer.delete()

    assert get_error(get_me(seafarer_client)) == (401, "session_expired")
