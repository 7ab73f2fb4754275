from typing import Any

from django.apps import AppConfig
from django.conf import settings
from django.db.models import Model
from django.db.models.signals import post_delete

from accounts.notifications import close_sockets_on_commit


def close_sockets_of_deleted_user(instance: Model, **kwargs: Any) -> None:
    """Make open devices reconnect; their request for a ticket then reveals the deletion."""
    close_sockets_on_commit(instance.pk)


class SyncConfig(AppConfig):
    name = "sync"

    def ready(self) -> None:
        post_delete.connect(close_sockets_of_deleted_user, sender=settings.AUTH_USER_MODEL)
