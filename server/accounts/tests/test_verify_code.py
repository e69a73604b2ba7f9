from collections import Counter
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts import sign_in
from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.sign_in_requests import build_wrong_code, receive_code, send_wrong_codes, verify_code
from tests.clients import create_token_client, get_error, run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture
def code(anonymous_client, seafarer):
    return receive_code(anonymous_client, seafarer.email)


def test_right_code_returns_the_user(anonymous_client):
    applicant = UserFactory(is_applicant=True)
    code = receive_code(anonymous_client, applicant.email)

    user = verify_code(anonymous_client, applicant.email, code).json()["user"]

    assert user == {
        "id": str(applicant.id),
        "email": applicant.email,
        "role": "applicant",
        "approvalStatus": "approved",
        "featureFlags": ["profile", "documents", "notices", "vacancies"],
    }


def test_right_code_returns_a_token_of_the_user(anonymous_client, seafarer, code):
    token = verify_code(anonymous_client, seafarer.email, code).json()["token"]

    assert create_token_client(token).get("/api/v1/me").json()["id"] == str(seafarer.id)


def test_address_with_capitals_and_spaces_signs_in(anonymous_client):
    UserFactory(email="rizky@example.com")
    code = receive_code(anonymous_client, " Rizky@Example.com ")

    assert verify_code(anonymous_client, " Rizky@Example.com ", code).status_code == 200


@pytest.mark.parametrize("pasted_code", ["481 702", " 481702\n", "481-702", "481\u00a0702", "４８１７０２"])
def test_pasted_code_signs_in(anonymous_client, seafarer, monkeypatch, pasted_code):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 481702)
    receive_code(anonymous_client, seafarer.email)

    assert verify_code(anonymous_client, seafarer.email, pasted_code).status_code == 200


def test_code_that_starts_with_zero_signs_in(anonymous_client, seafarer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 1702)
    code = receive_code(anonymous_client, seafarer.email)

    assert (code, verify_code(anonymous_client, seafarer.email, code).status_code) == ("001702", 200)


@pytest.mark.parametrize("malformed_code", ["12345", "1234567", "12345a"])
def test_malformed_code_is_a_field_error_and_never_locks_out(anonymous_client, seafarer, malformed_code):
    responses = [verify_code(anonymous_client, seafarer.email, malformed_code) for _ in range(6)]

    assert responses[-1].json()["fields"]["code"]["code"] == "invalid"


def test_earlier_code_works_after_a_resend(anonymous_client, seafarer, code):
    receive_code(anonymous_client, seafarer.email)

    assert verify_code(anonymous_client, seafarer.email, code).status_code == 200


def test_code_works_once(anonymous_client, seafarer, code):
    verify_code(anonymous_client, seafarer.email, code)

    assert get_error(verify_code(anonymous_client, seafarer.email, code)) == (400, "wrong_code")


def test_sign_in_voids_the_other_live_codes(anonymous_client, seafarer, code):
    verify_code(anonymous_client, seafarer.email, receive_code(anonymous_client, seafarer.email))

    assert get_error(verify_code(anonymous_client, seafarer.email, code)) == (400, "wrong_code")


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(anonymous_client, seafarer, code, time_machine, elapsed_minutes, expected_status):
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    assert verify_code(anonymous_client, seafarer.email, code).status_code == expected_status


def test_code_of_another_user_is_wrong(anonymous_client, code):
    assert get_error(verify_code(anonymous_client, UserFactory().email, code)) == (400, "wrong_code")


def test_code_hash_is_keyed_with_the_secret_key(anonymous_client, seafarer, code, settings):
    settings.SECRET_KEY = "another-key"

    assert get_error(verify_code(anonymous_client, seafarer.email, code)) == (400, "wrong_code")


def test_user_suspended_after_the_mail_cannot_sign_in(anonymous_client, seafarer, code):
    User.objects.update(approval_status=User.ApprovalStatus.SUSPENDED)

    assert get_error(verify_code(anonymous_client, seafarer.email, code)) == (403, "account_not_authorised")


def test_right_code_works_after_four_wrong_codes(anonymous_client, seafarer, code):
    send_wrong_codes(anonymous_client, seafarer.email, code=code, count=4)

    assert verify_code(anonymous_client, seafarer.email, code).status_code == 200


def test_fifth_wrong_code_is_429_with_the_retry_time(anonymous_client, seafarer, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    response = send_wrong_codes(anonymous_client, seafarer.email)

    assert get_error(response) == (429, "locked_out")
    assert (response.json()["retryAfterSeconds"], response["Retry-After"]) == (900, "900")


def test_right_code_is_refused_during_the_lockout(anonymous_client, seafarer, code):
    send_wrong_codes(anonymous_client, seafarer.email, code=code)

    assert get_error(verify_code(anonymous_client, seafarer.email, code)) == (429, "locked_out")


def test_attempt_during_the_lockout_does_not_extend_it(anonymous_client, seafarer, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    send_wrong_codes(anonymous_client, seafarer.email)
    time_machine.shift(timedelta(minutes=14))

    assert send_wrong_codes(anonymous_client, seafarer.email).json()["retryAfterSeconds"] == 60


def test_lockout_voids_the_live_codes(anonymous_client, seafarer, code):
    send_wrong_codes(anonymous_client, seafarer.email, code=code)
    sign_in.unlock_user(user=seafarer)

    assert get_error(verify_code(anonymous_client, seafarer.email, code)) == (400, "wrong_code")


def test_lockout_leaves_existing_sessions_working(anonymous_client, seafarer, seafarer_client):
    send_wrong_codes(anonymous_client, seafarer.email)

    assert seafarer_client.get("/api/v1/me").status_code == 200


def test_lockout_applies_to_one_account(anonymous_client, seafarer, code):
    send_wrong_codes(anonymous_client, UserFactory().email)

    assert verify_code(anonymous_client, seafarer.email, code).status_code == 200


def test_failed_attempt_count_survives_a_resend(anonymous_client, seafarer):
    send_wrong_codes(anonymous_client, seafarer.email, count=4)
    code = receive_code(anonymous_client, seafarer.email)

    assert send_wrong_codes(anonymous_client, seafarer.email, code=code, count=1).status_code == 429


def test_success_resets_the_failed_attempt_count(anonymous_client, seafarer, code):
    send_wrong_codes(anonymous_client, seafarer.email, code=code, count=4)
    verify_code(anonymous_client, seafarer.email, code)

    assert send_wrong_codes(anonymous_client, seafarer.email, count=4).status_code == 400


def test_end_of_the_lockout_resets_the_failed_attempt_count(anonymous_client, seafarer, time_machine):
    send_wrong_codes(anonymous_client, seafarer.email)
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert send_wrong_codes(anonymous_client, seafarer.email, count=4).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_five_of_20_simultaneous_wrong_codes_are_compared(seafarer, code, monkeypatch):
    hash_code = Mock(wraps=sign_in.hash_code)
    monkeypatch.setattr(sign_in, "hash_code", hash_code)

    responses = run_concurrently(lambda: verify_code(APIClient(), seafarer.email, build_wrong_code(code)), 20)

    assert hash_code.call_count == 5
    assert Counter(response.status_code for response in responses) == {400: 4, 429: 16}


@pytest.mark.django_db(transaction=True)
def test_simultaneous_uses_of_one_code_make_one_session(seafarer, code):
    run_concurrently(lambda: verify_code(APIClient(), seafarer.email, code), 4)

    assert seafarer.sessions.count() == 1
