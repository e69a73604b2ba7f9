import signal

import pytest
from django.db import OperationalError, connection

from operations.health import HEARTBEAT_LIFETIME, connect_to_redis, get_heartbeat_key
from operations.tasks import record_heartbeat

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("redis_process")]


def test_health_is_200_when_database_redis_and_worker_answer(client):
    record_heartbeat()

    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": True, "worker": True})


def test_health_is_503_without_a_worker_heartbeat(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": True, "redis": True, "worker": False})


def test_heartbeat_expires():
    record_heartbeat()

    with connect_to_redis() as redis:
        assert 0 < redis.ttl(get_heartbeat_key()) <= HEARTBEAT_LIFETIME.total_seconds()


def test_health_answers_while_redis_is_frozen(client, redis_process):
    record_heartbeat()
    redis_process.send_signal(signal.SIGSTOP)

    response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": True, "redis": False, "worker": False})


def test_health_reports_a_failing_database(client):
    def fail_query(*arguments):
        raise OperationalError

    record_heartbeat()

    with connection.execute_wrapper(fail_query):
        response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"database": False, "redis": True, "worker": True})
