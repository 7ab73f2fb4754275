import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# The consumers import models, which need the set-up that `get_asgi_application` performs.
from sync.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
