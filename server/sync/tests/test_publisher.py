import socket
from threading import Event
from unittest.mock import Mock

import pytest

from accounts.tests.sign_in_requests import receive_code, verify_code
from config.settings import REDIS_PUBLISH_TIMEOUT_SECONDS, build_channel_layer
from notices.tests.factories import NoticeFactory
from sync import publisher

pytestmark = pytest.mark.django_db(transaction=True)


def wait_for_publisher():
    publisher.executor.submit(lambda: None).result(timeout=30)


@pytest.fixture(params=["stopped", "frozen"])
def _unavailable_redis(request, settings, monkeypatch):
    """Point the publisher at a loopback port that refuses connections, or accepts them and never answers."""
    wait_for_publisher()
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        if request.param == "frozen":
            server_socket.listen()
        monkeypatch.setattr("config.settings.REDIS_URL", f"redis://127.0.0.1:{server_socket.getsockname()[1]}")
        settings.CHANNEL_LAYERS = {"publisher": build_channel_layer(socket_timeout=REDIS_PUBLISH_TIMEOUT_SECONDS)}
        yield
        wait_for_publisher()


@pytest.fixture
def release_publisher():
    """Occupy the publisher's thread, as a frozen Redis does, until the returned function is called."""
    wait_for_publisher()
    release_event = Event()
    publisher.executor.submit(release_event.wait)
    yield release_event.set
    release_event.set()


@pytest.mark.usefixtures("_unavailable_redis")
def test_event_is_dropped_with_a_warning_when_redis_is_unavailable(caplog):
    NoticeFactory()

    wait_for_publisher()

    assert "A change event was not published" in caplog.text


@pytest.mark.usefixtures("_unavailable_redis")
def test_sign_in_works_when_redis_is_unavailable(anonymous_client, seafarer):
    code = receive_code(anonymous_client, seafarer.email)

    assert verify_code(anonymous_client, seafarer.email, code).status_code == 200


def test_write_does_not_wait_for_the_publisher(seafarer_client, release_publisher):
    response = seafarer_client.patch(f"/api/v1/notices/{NoticeFactory().id}/read")

    assert response.status_code == 200


def test_waiting_events_of_one_group_are_merged(release_publisher, monkeypatch):
    send_event = Mock(wraps=publisher.send_event)
    monkeypatch.setattr(publisher, "send_event", send_event)
    NoticeFactory.create_batch(10)

    release_publisher()
    wait_for_publisher()

    assert send_event.call_count == 1
