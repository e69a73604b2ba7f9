import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# These modules import models, which requires the set-up done by get_asgi_application.
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from sync.consumers import EventsConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(http_application),
        "websocket": URLRouter([re_path(r"^api/v1/events$", EventsConsumer.as_asgi())]),
    }
)
