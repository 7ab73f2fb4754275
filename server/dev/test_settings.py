from dev.settings import *  # noqa: F403
from dev.settings import IN_PROCESS_CHANNEL_LAYERS

CHANNEL_LAYERS = IN_PROCESS_CHANNEL_LAYERS

# Argon2 is slow by design, and nearly every test creates a user.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
