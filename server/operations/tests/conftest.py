import signal
import subprocess
import time

import pytest
from redis import Redis, RedisError


@pytest.fixture
def redis_process(settings, tmp_path_factory):
    """Start a private Redis server and point REDIS_URL at it."""
    socket_path = tmp_path_factory.mktemp("redis") / "s"
    process = subprocess.Popen(
        ["redis-server", "--port", "0", "--unixsocket", socket_path, "--save", ""], stdout=subprocess.DEVNULL
    )
    settings.REDIS_URL = f"unix://{socket_path}"
    try:
        wait_for_redis(settings.REDIS_URL)
        yield process
    finally:
        process.send_signal(signal.SIGKILL)
        process.wait()


def wait_for_redis(url, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while True:
        try:
            with Redis.from_url(url) as redis:
                redis.ping()
            return
        except RedisError:
            if time.monotonic() > deadline:
                raise
            time.sleep(0.02)
