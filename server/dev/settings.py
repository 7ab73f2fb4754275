"""Development settings: fakes in place of outside services, and no required variable."""

from config.base_settings import *  # noqa: F403
from config.base_settings import (
    BASE_DIR,
    INSTALLED_APPS,
    MIDDLEWARE,
    RATE_LIMITS,
    build_channel_layers,
    build_database_settings,
    env,
)

DEBUG = True
SECRET_KEY = "development-only-secret-key-that-signs-no-real-token"
# A phone addresses the server by the computer's address on the local network.
ALLOWED_HOSTS = ["*"]

DATABASE_URL = env.str("DATABASE_URL", "postgres://localhost:5432/moonstep")
DATABASES = {"default": build_database_settings(DATABASE_URL)}

REDIS_URL = env.str("REDIS_URL", "")
IN_PROCESS_CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CHANNEL_LAYERS = build_channel_layers(REDIS_URL) if REDIS_URL else IN_PROCESS_CHANNEL_LAYERS

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

TRUSTED_PROXY_COUNT = 0
# Tests and benchmarks send all their requests from one address, and many from one account.
RATE_LIMITS = RATE_LIMITS | {
    scope: (1_000_000, RATE_LIMITS[scope][1])
    for scope in ["account", "address", "credentials_by_address"]
}

APPLE_CLIENT_ID = "app.moonstep.dev.signin"
APPLE_GATEWAY = "dev.fake_apple.FakeAppleGateway"

EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
# Tasks run in the server's process, because the locmem outbox lives in the process that sends.
CELERY_TASK_ALWAYS_EAGER = True
DEFAULT_FROM_EMAIL = "Moonstep <hello@moonstep.test>"

MEDIA_ROOT = BASE_DIR / "var" / "media"

RECEIPT_VERIFIERS = {"dev": "dev.fake_verifier.FakeVerifier"}
# Neither real store is configured. Tests point these at their own fakes.
APP_STORE_BUNDLE_ID = ""
APP_STORE_ROOT_CERTIFICATE_FILE = ""
APP_STORE_ENVIRONMENTS = ["Production"]
GOOGLE_PLAY_API_URL = ""
GOOGLE_PLAY_PACKAGE_NAME = ""
GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = ""
