from zoneinfo import ZoneInfo

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.tokens import issue_tokens
from core.views import PublicView, validate_body
from dev.account_templates import ACCOUNT_TEMPLATES
from dev.serializers import TestAccountSerializer

TEST_PASSWORD = "sleepy-test-password"


class TestAccountView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Sign in to the test account `email`, creating it from `template` if it is missing."""
        body = validate_body(request, TestAccountSerializer)
        with transaction.atomic():
            user = User.objects.filter(email=body["email"]).first()
            if user is None:
                user = User.objects.create_user(body["email"], TEST_PASSWORD)
                for apply_step in ACCOUNT_TEMPLATES[body["template"]]:
                    apply_step(user, ZoneInfo(body["timeZone"]))
        return Response(issue_tokens(user))
