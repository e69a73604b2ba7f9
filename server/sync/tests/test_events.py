from types import SimpleNamespace

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import transaction

from accounts.models import User
from accounts.services import save_user
from accounts.sessions import create_session, end_sessions, issue_token
from accounts.tests.factories import UserFactory
from config.asgi import application
from sync import publisher
from sync.versions import Resource, update_resource_version
from tests.clients import create_client, create_token_client

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10
UNAUTHORISED_CLOSE = {"type": "websocket.close", "code": 4401}
USER_EVENT = {"type": "changed", "scope": "user"}
COMPANY_EVENT = {"type": "changed", "scope": "company"}


@pytest.fixture(autouse=True)
def _publish_to_the_consumer_layer(monkeypatch):
    """An in-memory layer is shared neither between aliases nor between event loops, so publish on the test's loop."""
    publisher.executor.submit(lambda: None).result()
    monkeypatch.setattr(publisher, "get_channel_layer", lambda alias: get_channel_layer())
    monkeypatch.setattr(publisher, "executor", SimpleNamespace(submit=lambda function, *args: function(*args)))


@pytest.fixture
def token(seafarer):
    return issue_token(session=create_session(user=seafarer))


@pytest.fixture
async def anonymous_socket(token):
    communicator = WebsocketCommunicator(application, "/api/v1/events")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def seafarer_socket(anonymous_socket, token):
    await anonymous_socket.send_json_to({"token": token})
    assert (await anonymous_socket.receive_json_from(TIMEOUT_SECONDS))["type"] == "ready"
    return anonymous_socket


@database_sync_to_async
def change_resource(user_id, *, is_rolled_back=False):
    with transaction.atomic():
        update_resource_version(resource=Resource.NOTICES, user_id=user_id)
        transaction.set_rollback(is_rolled_back)


async def assert_no_event_was_sent(communicator):
    """Events arrive in order, so a company event that comes first proves that none preceded it."""
    await change_resource(None)
    assert await communicator.receive_json_from(TIMEOUT_SECONDS) == COMPANY_EVENT


def suspend_user(user):
    user.approval_status = User.ApprovalStatus.SUSPENDED
    save_user(user=user)


async def test_change_of_the_user_is_delivered(seafarer, seafarer_socket):
    await change_resource(seafarer.id)

    assert await seafarer_socket.receive_json_from(TIMEOUT_SECONDS) == USER_EVENT


async def test_change_of_eligibility_is_delivered(seafarer, seafarer_socket):
    seafarer.is_payslip_eligible = False
    await database_sync_to_async(save_user)(user=seafarer)

    assert await seafarer_socket.receive_json_from(TIMEOUT_SECONDS) == USER_EVENT


async def test_company_change_is_delivered_with_its_scope(seafarer_socket):
    await change_resource(None)

    assert await seafarer_socket.receive_json_from(TIMEOUT_SECONDS) == COMPANY_EVENT


async def test_change_of_another_user_is_not_delivered(seafarer_socket):
    other_user = await database_sync_to_async(UserFactory)()

    await change_resource(other_user.id)

    await assert_no_event_was_sent(seafarer_socket)


async def test_rolled_back_change_is_not_delivered(seafarer, seafarer_socket):
    await change_resource(seafarer.id, is_rolled_back=True)

    await assert_no_event_was_sent(seafarer_socket)


async def test_nothing_is_delivered_before_authentication(anonymous_socket, token):
    await change_resource(None)

    await anonymous_socket.send_json_to({"token": token})

    assert (await anonymous_socket.receive_json_from(TIMEOUT_SECONDS))["type"] == "ready"


async def test_ready_message_carries_the_digest_of_me(anonymous_socket, token):
    response = await database_sync_to_async(create_token_client(token).get)("/api/v1/me")

    await anonymous_socket.send_json_to({"token": token})

    assert (await anonymous_socket.receive_json_from(TIMEOUT_SECONDS))["digest"] == response.json()["digest"]


async def test_second_message_is_ignored(seafarer_socket):
    await seafarer_socket.send_json_to({"token": "not-a-token"})

    await assert_no_event_was_sent(seafarer_socket)


@pytest.mark.parametrize(
    "message",
    ['{"token": "not-a-token"}', '{"token": ""}', '{"token": null}', "{}", "[]", "text", b"\x00"],
)
async def test_first_message_without_a_valid_token_closes_the_socket(anonymous_socket, message):
    await anonymous_socket.send_to(**{"bytes_data" if isinstance(message, bytes) else "text_data": message})

    assert await anonymous_socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORISED_CLOSE


async def test_socket_that_sends_nothing_is_closed_after_the_timeout(monkeypatch):
    monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)
    communicator = WebsocketCommunicator(application, "/api/v1/events")

    await communicator.connect(TIMEOUT_SECONDS)

    assert await communicator.receive_output(TIMEOUT_SECONDS) == UNAUTHORISED_CLOSE
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.mark.parametrize(
    "end_access",
    [lambda user: end_sessions(user=user), suspend_user, User.delete],
    ids=["staff", "suspension", "deletion"],
)
async def test_socket_closes_when_the_session_ends(seafarer, seafarer_socket, end_access):
    await database_sync_to_async(end_access)(seafarer)

    assert await seafarer_socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORISED_CLOSE


async def test_sign_out_on_another_phone_leaves_the_socket_open(seafarer, seafarer_socket):
    await database_sync_to_async(lambda: create_client(seafarer).post("/api/v1/auth/sign-out"))()

    assert await seafarer_socket.receive_json_from(TIMEOUT_SECONDS) == USER_EVENT
