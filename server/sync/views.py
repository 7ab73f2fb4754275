from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from core.errors import ApiError
from core.serializers import ERROR_RESPONSES
from core.views import validate_body
from sync.schema import SyncResponseSerializer, SyncSerializer
from sync.serializers import MAX_OP_COUNT, SocketTicketSerializer, SyncRequestSerializer
from sync.services import synchronize_account
from sync.tickets import issue_ticket


class SyncView(APIView):
    @extend_schema(
        request=SyncSerializer, responses={200: SyncResponseSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Apply a device's queued ops and return the changes after its cursor."""
        body = validate_body(request, SyncRequestSerializer)
        if len(body["ops"]) > MAX_OP_COUNT:
            raise ApiError(
                "too_many_ops",
                f"ops has {len(body['ops'])} items; the limit is {MAX_OP_COUNT}.",
                status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
            )
        return Response(synchronize_account(cast(User, request.user), **body))


class SocketTicketView(APIView):
    @extend_schema(request=None, responses={200: SocketTicketSerializer, **ERROR_RESPONSES})
    def post(self, request: Request) -> Response:
        """Issue the ticket that the WebSocket at `/sync/socket` takes as its first message."""
        return Response({"ticket": issue_ticket(cast(User, request.user))})
