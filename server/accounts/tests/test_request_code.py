import re
import socket
from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.throttling import ScopedRateThrottle

from accounts.models import SignInCode
from accounts.tests.factories import UserFactory
from accounts.tests.sign_in_requests import receive_code, request_code, send_wrong_codes
from tests.clients import get_error

pytestmark = pytest.mark.django_db


@pytest.fixture
def unavailable_mail_server(settings):
    """A reserved loopback port on which nothing listens."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = reserved_socket.getsockname()
        yield reserved_socket


def exhaust_daily_mail_limit(client, email):
    for _ in range(10):
        receive_code(client, email)


def test_approved_user_is_mailed_six_digits(anonymous_client, seafarer, mailoutbox):
    code = receive_code(anonymous_client, seafarer.email)

    assert re.fullmatch(r"\d{6}", code)
    assert [message.to for message in mailoutbox] == [[seafarer.email]]


def test_invited_pending_user_is_mailed_a_code(anonymous_client, mailoutbox):
    request_code(anonymous_client, UserFactory(is_pending=True).email)

    assert len(mailoutbox) == 1


def test_unknown_address_gets_403_and_no_mail(anonymous_client, mailoutbox):
    response = request_code(anonymous_client, "unknown@example.com")

    assert get_error(response) == (403, "account_not_authorised")
    assert mailoutbox == []


@pytest.mark.parametrize(
    "attributes",
    [{"is_suspended": True, "is_invited": True}, {"is_pending": True, "is_invited": False}],
    ids=["suspended", "uninvited"],
)
def test_unauthorised_account_is_indistinguishable_from_an_unknown_one(anonymous_client, mailoutbox, attributes):
    expected = request_code(anonymous_client, "unknown@example.com")

    response = request_code(anonymous_client, UserFactory(**attributes).email)

    assert (response.status_code, response.content) == (expected.status_code, expected.content)
    assert mailoutbox == []


def test_malformed_address_is_a_field_error(anonymous_client):
    response = request_code(anonymous_client, "rizky at example.com")

    assert response.json()["fields"]["email"]["code"] == "invalid"


def test_stored_hash_does_not_contain_the_code(anonymous_client, seafarer, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 481702)

    receive_code(anonymous_client, seafarer.email)

    assert "481702" not in SignInCode.objects.get().code_hash


def test_locked_out_account_is_mailed_no_code(anonymous_client, seafarer, mailoutbox):
    send_wrong_codes(anonymous_client, seafarer.email)

    assert get_error(request_code(anonymous_client, seafarer.email)) == (429, "locked_out")
    assert mailoutbox == []


def test_eleventh_mail_of_a_day_waits_an_hour(anonymous_client, seafarer, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    exhaust_daily_mail_limit(anonymous_client, seafarer.email)

    response = request_code(anonymous_client, seafarer.email)

    assert get_error(response) == (429, "too_many_codes")
    assert response.json()["retryAfterSeconds"] == 3600


@pytest.mark.parametrize(
    ("elapsed_time", "expected_statuses"), [(timedelta(hours=1), [204, 429]), (timedelta(days=1), [204, 204])]
)
def test_mail_limit_is_one_an_hour_until_a_day_has_passed(
    anonymous_client, seafarer, time_machine, elapsed_time, expected_statuses
):
    exhaust_daily_mail_limit(anonymous_client, seafarer.email)
    time_machine.move_to(timezone.now() + elapsed_time)

    assert [request_code(anonymous_client, seafarer.email).status_code for _ in range(2)] == expected_statuses


def test_crew_of_100_behind_one_ip_address_all_get_codes(anonymous_client):
    statuses = {request_code(anonymous_client, user.email).status_code for user in UserFactory.create_batch(100)}

    assert statuses == {204}


def test_forwarded_for_header_does_not_reset_the_limit_per_ip_address(anonymous_client, seafarer, monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "sign_in", "1/hour")
    receive_code(anonymous_client, seafarer.email)

    response = anonymous_client.post(
        "/api/v1/auth/code", {"email": seafarer.email}, headers={"X-Forwarded-For": "192.0.2.1"}
    )

    assert get_error(response) == (429, "throttled")


@pytest.mark.usefixtures("unavailable_mail_server")
def test_mail_server_that_is_down_is_reported(anonymous_client, seafarer):
    assert get_error(request_code(anonymous_client, seafarer.email)) == (503, "mail_unavailable")


def test_mail_server_that_never_answers_is_reported(anonymous_client, seafarer, unavailable_mail_server, settings):
    settings.EMAIL_TIMEOUT = 0.05
    unavailable_mail_server.listen()

    assert get_error(request_code(anonymous_client, seafarer.email)) == (503, "mail_unavailable")


@pytest.mark.usefixtures("unavailable_mail_server")
def test_unsent_mail_does_not_count_towards_the_daily_limit(anonymous_client, seafarer):
    statuses = {request_code(anonymous_client, seafarer.email).status_code for _ in range(11)}

    assert statuses == {503}
