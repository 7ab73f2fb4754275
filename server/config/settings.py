"""Production settings. A missing required environment variable fails at start-up."""

from config.base_settings import *  # noqa: F403
from config.base_settings import BASE_DIR, build_channel_layers, build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
CELERY_BROKER_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(env.str("REDIS_URL"))

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", "WARNING")},
    # These loggers come with handlers of their own, which would bypass the formatter.
    "loggers": {
        name: {"handlers": [], "level": "NOTSET", "propagate": True}
        for name in ["django", "uvicorn", "gunicorn.error"]
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# By default a worker exits after 100 failed attempts to reach Redis.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", 587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", "")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", "")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", True)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Holds the certificates. The web processes and the Celery workers must share it.
MEDIA_ROOT = env.str("MEDIA_ROOT")

RECEIPT_VERIFIERS = {
    "app_store": "billing.app_store.AppStoreVerifier",
    "google_play": "billing.google_play.GooglePlayVerifier",
}
APP_STORE_BUNDLE_ID = env.str("APP_STORE_BUNDLE_ID", "")
APP_STORE_ROOT_CERTIFICATE_FILE = env.str("APP_STORE_ROOT_CERTIFICATE_FILE", "")
APP_STORE_ENVIRONMENTS = env.list("APP_STORE_ENVIRONMENTS", default=["Production"])
GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com"
GOOGLE_PLAY_PACKAGE_NAME = env.str("GOOGLE_PLAY_PACKAGE_NAME", "")
GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", "")

STATIC_ROOT = env.str("STATIC_ROOT", str(BASE_DIR / "var" / "static"))

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
