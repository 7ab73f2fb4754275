"""Settings common to production (`config.settings`) and development (`dev.settings`)."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent


def build_database_settings(database_url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": 3,
        **database.get("OPTIONS", {}),
        "pool": {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", 8), "timeout": 10},
    }
    return database


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    # The pub/sub layer, unlike the default Redis layer, survives idle periods and restarts.
    backend = "channels_redis.pubsub.RedisPubSubChannelLayer"
    # One retry replaces a connection that a restart of Redis has closed.
    host = {"address": redis_url, "retry": Retry(NoBackoff(), retries=1)}
    return {"default": {"BACKEND": backend, "CONFIG": {"hosts": [host]}}}


INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "children",
    "routines",
    "sleep",
    "stars",
    "content",
    "course",
    "billing",
    "sync",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "core.middleware.limit_request_size",
    "core.middleware.format_django_errors",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

TIME_ZONE = "UTC"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

SYNC_PAGE_SIZE = 1000

STATIC_URL = "static/"

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "rest_framework_simplejwt.authentication.JWTAuthentication",
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJsonParser"],
    "DEFAULT_THROTTLE_CLASSES": ["core.throttles.AccountThrottle"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    # An error may quote a lone surrogate from the request, which has no UTF-8 encoding.
    "UNICODE_JSON": False,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=730),
    # A password change invalidates all access tokens at once.
    "CHECK_REVOKE_TOKEN": True,
}

DATA_UPLOAD_MAX_MEMORY_SIZE = 4 * 1024 * 1024

# The number of reverse proxies in front of the server that append to X-Forwarded-For.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", 1)

# (request count, window) by scope.
RATE_LIMITS = {
    "account": (600, timedelta(minutes=1)),
    "address": (600, timedelta(minutes=1)),
    "credentials_by_address": (100, timedelta(minutes=15)),
    "password_by_email_and_address": (20, timedelta(minutes=15)),
    # Higher than one address can reach, so that one address cannot lock an account.
    "password_by_email": (120, timedelta(hours=1)),
    "reset_codes_by_hour": (5, timedelta(hours=1)),
    "reset_codes_by_day": (10, timedelta(days=1)),
    # The window is also the lifetime of a reset code.
    "reset_attempts": (5, timedelta(minutes=15)),
}

# Apple sign-in is disabled while APPLE_CLIENT_ID is empty.
APPLE_CLIENT_ID = env.str("APPLE_CLIENT_ID", "")
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", "")
APPLE_KEY_ID = env.str("APPLE_KEY_ID", "")
APPLE_PRIVATE_KEY = env.str("APPLE_PRIVATE_KEY", "", multiline=True)
APPLE_REDIRECT_URI = env.str("APPLE_REDIRECT_URI", "")
APPLE_AUTH_URL = "https://appleid.apple.com/auth"
APPLE_GATEWAY = "accounts.apple_gateway.AppleGateway"

SPECTACULAR_SETTINGS = {
    "TITLE": "Moonstep API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Enums stay inline, so that fields with the same name need no naming overrides.
    "POSTPROCESSING_HOOKS": [],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "enqueue-due-deliveries": {"task": "course.tasks.enqueue_due_deliveries", "schedule": 30},
}

# The course is described as certified only if COURSE_PROVIDER and COURSE_ID are both set.
COURSE_PROVIDER = env.str("COURSE_PROVIDER", "")
COURSE_ID = env.str("COURSE_ID", "")
# Printed on a certificate whose receipt states no price, such as "79.00 EUR".
COURSE_FEE = env.str("COURSE_FEE", "")
