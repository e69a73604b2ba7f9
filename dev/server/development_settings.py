"""The production settings, plus the demo company's command and CORS for the browser preview."""

from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, MIDDLEWARE

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "demo"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [
    "authorization",
    "content-type",
    "idempotency-key",
    "if-range",
    "range",
    "tus-resumable",
    "upload-length",
    "upload-offset",
]
CORS_EXPOSE_HEADERS = ["content-range", "location", "seabag-api", "upload-length", "upload-offset"]
