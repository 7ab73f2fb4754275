from collections.abc import Sequence
from typing import Any

from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from core.errors import ApiError
from core.serializers import ErrorSerializer, HealthSerializer
from core.throttles import AddressThrottle


def validate_body(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    """Return the validated body of `request`, or raise the error that becomes a 400."""
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class PublicView(APIView):
    """An endpoint that takes no access token."""

    authentication_classes = []
    permission_classes = []
    throttle_classes: Sequence[type[BaseThrottle]] = [AddressThrottle]


class HealthView(PublicView):
    throttle_classes = []

    @extend_schema(responses={200: HealthSerializer, 503: ErrorSerializer})
    def get(self, request: Request) -> Response:
        """Report whether the process can reach PostgreSQL."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ApiError(
                "database_unavailable",
                "PostgreSQL is unreachable.",
                status.HTTP_503_SERVICE_UNAVAILABLE,
            ) from error
        return Response({"status": "ok"})
