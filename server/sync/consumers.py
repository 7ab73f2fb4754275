import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.core.signing import BadSignature

from accounts.models import User
from accounts.notifications import get_group_name
from sync.tickets import verify_ticket

UNAUTHORIZED_CLOSE_CODE = 4401


@database_sync_to_async
def find_revision(user_id: str) -> int | None:
    return User.objects.filter(pk=user_id).values_list("revision", flat=True).first()


class RevisionConsumer(AsyncWebsocketConsumer):
    """Takes a ticket as its first message, then sends the account's revision at each change."""

    ticket_timeout_seconds = 30.0
    # A device whose session was revoked gets no new ticket, so this bounds its access.
    lifetime_seconds = 15 * 60.0

    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(self.ticket_timeout_seconds)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        try:
            user_id = verify_ticket(text_data or "")
        except BadSignature:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return

        # Subscribing before the read leaves no interval in which a change goes unannounced.
        group_name = get_group_name(user_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        self.groups = [group_name]
        revision = await find_revision(user_id)
        if revision is None:
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.schedule_close(self.lifetime_seconds)
        await self.send(str(revision))

    async def disconnect(self, code: int) -> None:
        if self.close_task:
            self.close_task.cancel()

    async def send_revision(self, event: dict[str, Any]) -> None:
        await self.send(str(event["revision"]))

    async def close_socket(self, event: dict[str, Any]) -> None:
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    def schedule_close(self, delay_seconds: float) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close()

        if self.close_task:
            self.close_task.cancel()
        self.close_task = asyncio.create_task(close_after_delay())
