"""Settings of the web and worker processes that `test_delivery_integration` starts."""

from config.base_settings import CELERY_BEAT_SCHEDULE, env
from dev.settings import *  # noqa: F403

DEBUG = False
MEDIA_ROOT = env.str("MEDIA_ROOT")

EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
EMAIL_HOST = "127.0.0.1"
EMAIL_PORT = env.int("EMAIL_PORT")

CELERY_TASK_ALWAYS_EAGER = False
CELERY_BROKER_URL = env.str("BROKER_URL")
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": env.str("BROKER_KEY_PREFIX")}
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_BEAT_SCHEDULE = {
    "sweep": CELERY_BEAT_SCHEDULE["enqueue-due-deliveries"] | {"schedule": 0.5},
}
