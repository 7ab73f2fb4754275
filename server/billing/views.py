from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.entitlements import get_entitlement
from accounts.models import User
from billing.serializers import PurchaseStateSerializer, ReceiptSerializer
from billing.services import redeem_receipt
from core.serializers import ERROR_RESPONSES, ErrorSerializer
from core.views import validate_body
from course.state import build_course_state


class PurchaseView(APIView):
    @extend_schema(
        request=ReceiptSerializer,
        responses={200: PurchaseStateSerializer, 503: ErrorSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Verify a store's receipt, and return the resulting entitlement and course."""
        user = cast(User, request.user)
        redeem_receipt(user, **validate_body(request, ReceiptSerializer))
        state = {"entitlement": get_entitlement(user), "course": build_course_state(user)}
        return Response(PurchaseStateSerializer(state).data)
