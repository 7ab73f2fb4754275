from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from sync.consumers import RevisionConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake. Without a matching route, `URLRouter` raises an error."""

    async def connect(self) -> None:
        await self.close()


websocket_router = URLRouter(
    # The type stubs of `path` and `re_path` accept only HTTP views.
    [
        path("sync/socket", RevisionConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
