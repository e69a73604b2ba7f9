from datetime import timedelta

from django.conf import settings
from django.db import Error as DatabaseError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from accounts.models import User

# Several beat intervals, so that a short queue of extractions does not count as a dead worker.
HEARTBEAT_LIFETIME = timedelta(minutes=3)


def get_health_status() -> dict[str, bool]:
    try:
        with connect_to_redis() as redis:
            is_redis_up, is_worker_up = True, bool(redis.exists(get_heartbeat_key()))
    except RedisError:
        is_redis_up, is_worker_up = False, False
    return {"database": is_database_readable(), "redis": is_redis_up, "worker": is_worker_up}


def is_database_readable() -> bool:
    try:
        User.objects.exists()
    except DatabaseError:
        return False
    return True


def store_heartbeat() -> None:
    with connect_to_redis() as redis:
        redis.set(get_heartbeat_key(), 1, ex=HEARTBEAT_LIFETIME)


def get_heartbeat_key() -> str:
    return f"{settings.REDIS_KEY_PREFIX}:worker-heartbeat"


def connect_to_redis() -> Redis:
    timeout = settings.REDIS_PUBLISH_TIMEOUT_SECONDS
    return Redis.from_url(
        settings.REDIS_URL, socket_timeout=timeout, socket_connect_timeout=timeout, retry=Retry(NoBackoff(), 0)
    )
