"""Messages to the WebSockets of an account's devices, through the channel layer."""

import asyncio
import logging
import threading
from functools import partial
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 0.5


class UnpublishedRevisions(threading.local):
    """The latest revisions that this thread's open transaction has reserved."""

    def __init__(self) -> None:
        self.by_user_id: dict[UUID, int] = {}


unpublished_revisions = UnpublishedRevisions()


def get_group_name(user_id: UUID | str) -> str:
    return f"account.{user_id}"


async def send_to_devices(user_id: UUID, event: dict[str, Any]) -> None:
    """Send `event`, or log the failure: a device that misses it catches up at its next sync."""
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers["default"].group_send(get_group_name(user_id), event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Publishing %s failed with %s.", event["type"], type(error).__name__)


def publish_latest_revision(user_id: UUID) -> None:
    revision = unpublished_revisions.by_user_id.pop(user_id, None)
    if revision is not None:
        async_to_sync(send_to_devices)(user_id, {"type": "send.revision", "revision": revision})


def publish_revision_on_commit(user_id: UUID, revision: int) -> None:
    """Publish `revision` on commit. Of several calls in one transaction, only the last counts."""
    unpublished_revisions.by_user_id[user_id] = revision
    transaction.on_commit(partial(publish_latest_revision, user_id))


def close_sockets_on_commit(user_id: UUID) -> None:
    event = {"type": "close.socket"}
    transaction.on_commit(partial(async_to_sync(send_to_devices), user_id, event))
