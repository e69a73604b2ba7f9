"""Settings for pytest, mypy and schema generation. Nothing here needs Redis or a mail server."""

import os
import tempfile
from pathlib import Path

TEMPORARY_DIRECTORY = tempfile.TemporaryDirectory(prefix="seabag-test-")

os.environ["SECRET_KEY"] = "test-key-" + "0123456789abcdef" * 4
os.environ["EMAIL_URL"] = "memorymail://"
os.environ["TIME_ZONE"] = "UTC"
os.environ["MEDIA_ROOT"] = str(Path(TEMPORARY_DIRECTORY.name, "media"))
os.environ.setdefault("DATABASE_URL", f"sqlite:///{TEMPORARY_DIRECTORY.name}/seabag.sqlite3")

from config.settings import *  # noqa: E402, F403
from config.settings import DATABASES  # noqa: E402

if "sqlite" in DATABASES["default"]["ENGINE"]:
    # Concurrency tests need a file: an in-memory database locks by table and ignores the timeout.
    DATABASES["default"]["TEST"] = {"NAME": f"{TEMPORARY_DIRECTORY.name}/test.sqlite3"}
else:
    DATABASES["default"]["TEST"] = {"NAME": f"test_seabag_{os.getpid()}"}

CHANNEL_LAYERS = {alias: {"BACKEND": "channels.layers.InMemoryChannelLayer"} for alias in ("default", "publisher")}
CELERY_BROKER_URL = "memory://"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
