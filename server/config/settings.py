"""Settings, read from the environment. docs/operations.md describes each variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()

for variable_name in ("SECRET_KEY", "EMAIL_URL"):
    if not env.str(variable_name, default="").strip():
        raise ImproperlyConfigured(f"The environment variable {variable_name} is required and must not be empty.")

BASE_DIR = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = BASE_DIR / "data"

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = env.bool("DEBUG", default=False)
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["localhost", "127.0.0.1"])
COMPANY_NAME = env.str("COMPANY_NAME", default="Seabag")
TIME_ZONE = env.str("TIME_ZONE", default="UTC")
USE_I18N = False

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.sessions",
    "django.contrib.messages",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "axes",
    # Each app imports only the apps listed above it.
    "core",
    "accounts",
    "sync",
    "audit",
    "crew",
    "documents",
    "crew_forms",
    "assignments",
    "notices",
    "vacancies",
    "payroll",
    "company",
    "integration",
    "operations",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "core.middleware.StaticFilesMiddleware",
    "core.middleware.JsonGZipMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
    # Last and synchronous, so that under ASGI the whole chain runs on one thread.
    "core.middleware.add_api_headers",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

DATABASES = {"default": env.db_url("DATABASE_URL", default=f"sqlite:///{DATA_DIRECTORY / 'seabag.sqlite3'}")}
if DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3":
    Path(DATABASES["default"]["NAME"]).parent.mkdir(parents=True, exist_ok=True)
    # A deferred transaction that upgrades to a write lock fails at once instead of waiting for the timeout.
    DATABASES["default"]["OPTIONS"] = {
        "init_command": "PRAGMA journal_mode=WAL",
        "transaction_mode": "IMMEDIATE",
        "timeout": 20,
    }

MEDIA_ROOT = env.path("MEDIA_ROOT", default=DATA_DIRECTORY / "media").root
STORAGES = {
    "default": {"BACKEND": "operations.storage.BackupAwareStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
FILE_UPLOAD_PERMISSIONS = 0o600
FILE_UPLOAD_DIRECTORY_PERMISSIONS = 0o700
STATIC_URL = "static/"
# The admin's files are served from the installed packages, so there is no collectstatic step.
WHITENOISE_USE_FINDERS = True

# uvicorn takes the scheme from X-Forwarded-Proto, and only from trusted proxies.
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = not DEBUG
# A redirect cannot protect a token that was already sent, and probes reach uvicorn over loopback HTTP.
SECURE_REDIRECT_EXEMPT = [r"^(api/|integration/|health$)"]
SECURE_HSTS_SECONDS = 0 if DEBUG else int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

SESSION_COOKIE_AGE = int(timedelta(hours=12).total_seconds())
AUTHENTICATION_BACKENDS = ["axes.backends.AxesStandaloneBackend", "django.contrib.auth.backends.ModelBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 12}},
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
# By the pair: an office shares one address, and a lockout by name alone would let anyone lock staff out.
AXES_LOCKOUT_PARAMETERS = [["username", "ip_address"]]
AXES_RESET_ON_SUCCESS = True

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "operations.log_format.RedactingFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # Its warnings repeat the access log's 4xx lines.
        "django.request": {"level": "ERROR"},
        # Its warnings quote the typed user name and the address. The admin lists the attempts.
        "axes": {"level": "ERROR"},
    },
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="seabag@localhost")

REDIS_URL = env.str("REDIS_URL", default="redis://127.0.0.1:6379/0")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="seabag")
REDIS_PUBLISH_TIMEOUT_SECONDS = 0.5


def build_channel_layer(*, socket_timeout: float) -> dict[str, Any]:
    host = {"address": REDIS_URL, "socket_timeout": socket_timeout, "socket_connect_timeout": socket_timeout}
    return {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [host], "prefix": REDIS_KEY_PREFIX},
    }


CHANNEL_LAYERS = {
    # A consumer blocks on Redis for 5 s at a time, so its timeout must be well above that.
    "default": build_channel_layer(socket_timeout=20),
    "publisher": build_channel_layer(socket_timeout=REDIS_PUBLISH_TIMEOUT_SECONDS),
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_PROC_ALIVE_TIMEOUT = 60
CELERY_BEAT_SCHEDULE = {
    "expire-overdue-extractions": {"task": "documents.tasks.expire_overdue_extractions", "schedule": 15},
    "delete-expired-uploads": {"task": "documents.tasks.delete_expired_uploads", "schedule": 3600},
    "record-heartbeat": {"task": "operations.tasks.record_heartbeat", "schedule": 30},
    "delete-expired-records": {"task": "operations.tasks.delete_expired_records", "schedule": timedelta(hours=1)},
    "delete-orphaned-files": {"task": "operations.tasks.delete_orphaned_files", "schedule": timedelta(days=1)},
    "announce-scheduled-versions": {"task": "sync.tasks.announce_scheduled_versions", "schedule": 60},
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.ApiJsonParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.JsonOnlyNegotiation",
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    # A ship's whole crew shares one IP address.
    "DEFAULT_THROTTLE_RATES": {"sign_in": "1000/hour"},
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    # uvicorn resolves X-Forwarded-For, and only for trusted proxies.
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=400)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Seabag API",
    "DESCRIPTION": "The API of the phone app (/api/v1) and of the crewing office's system (/integration/v1).",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": r"/(api|integration)/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    # Enumerations stay inline, so that fields with the same name in different areas do not collide.
    "POSTPROCESSING_HOOKS": [],
}
