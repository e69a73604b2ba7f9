from uuid import uuid4

import pytest

from accounts.sessions import create_session, issue_token
from accounts.tests.factories import UserFactory
from notices.models import Notice
from tests.clients import create_client, create_token_client, get_error, run_concurrently

pytestmark = [pytest.mark.django_db, pytest.mark.urls("sync.tests.urls")]

KEY = "5f0c1c1e-8a53-4d0b-9d3c-0f6f0c7a2b11"


def post_write(client, *, key=KEY, path="/api/write", outcome="success"):
    return client.post(path, {"outcome": outcome}, headers={"Idempotency-Key": str(key)})


def test_retry_replays_the_first_response_without_writing(seafarer_client):
    expected = post_write(seafarer_client)

    response = post_write(seafarer_client)

    assert (response.status_code, response.json()) == (201, expected.json())
    assert Notice.objects.count() == 1


def test_response_without_a_body_is_replayed(seafarer_client):
    post_write(seafarer_client, outcome="no_content")

    response = post_write(seafarer_client)

    assert (response.status_code, response.content) == (204, b"")


def test_retry_from_a_new_session_is_replayed(seafarer, seafarer_client):
    expected = post_write(seafarer_client)

    assert post_write(create_client(seafarer)).json() == expected.json()


def test_new_key_writes_again(seafarer_client):
    post_write(seafarer_client)
    post_write(seafarer_client, key=uuid4())

    assert Notice.objects.count() == 2


def test_each_request_without_a_key_writes(seafarer_client):
    seafarer_client.post("/api/write")
    seafarer_client.post("/api/write")

    assert Notice.objects.count() == 2


def test_key_of_another_user_does_not_replay_their_response(seafarer_client):
    other_response = post_write(create_client(UserFactory()))

    assert post_write(seafarer_client).json()["id"] != other_response.json()["id"]


def test_key_reused_on_another_route_is_409(seafarer_client):
    post_write(seafarer_client)

    assert get_error(post_write(seafarer_client, path="/api/other-write")) == (409, "idempotency_key_reused")


def test_key_that_is_not_a_uuid_is_400(seafarer_client):
    assert get_error(post_write(seafarer_client, key="1")) == (400, "invalid_idempotency_key")


@pytest.mark.parametrize("outcome", ["refusal", "returned_refusal", "crash"])
def test_failed_write_is_rolled_back_and_not_recorded(seafarer_client, outcome):
    seafarer_client.raise_request_exception = False
    post_write(seafarer_client, outcome=outcome)

    response = post_write(seafarer_client)

    assert (response.status_code, Notice.objects.count()) == (201, 1)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_duplicates_write_once_and_get_the_same_response(seafarer):
    token = issue_token(session=create_session(user=seafarer))

    responses = run_concurrently(lambda: post_write(create_token_client(token)), 8)

    assert {(response.status_code, response.json()["id"]) for response in responses} == {
        (201, str(Notice.objects.get().id))
    }
