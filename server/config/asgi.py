import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.urls import re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup(set_prefix=False)

# These modules import models, which requires django.setup.
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from core.concurrency_limit import ConcurrencyLimitedHandler  # noqa: E402
from sync.consumers import EventsConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(ConcurrencyLimitedHandler()),
        "websocket": URLRouter([re_path(r"^api/v1/events$", EventsConsumer.as_asgi())]),
    }
)
