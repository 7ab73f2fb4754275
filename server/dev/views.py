from typing import Any
from zoneinfo import ZoneInfo

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.services import lock_account
from accounts.tokens import issue_tokens
from core.views import PublicView, validate_body
from dev.account_templates import ACCOUNT_TEMPLATES
from dev.demo_family import DemoFamily
from dev.serializers import TestAccountSerializer
from sync.push import push_ops

TEST_PASSWORD = "sleepy-test-password"


def create_test_account(body: dict[str, Any]) -> User:
    user = User.objects.create_user(body["email"], TEST_PASSWORD)
    time_zone = ZoneInfo(body["timeZone"])
    for apply_step in ACCOUNT_TEMPLATES[body["template"]]:
        apply_step(user, time_zone)
    if body["historyDays"]:
        ops = DemoFamily(time_zone, body["seed"]).build_history(body["historyDays"])
        push_ops(lock_account(user), ops)
    return user


class TestAccountView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        """Sign in to the test account `email`, creating it from `template` if it is missing."""
        body = validate_body(request, TestAccountSerializer)
        with transaction.atomic():
            user = User.objects.filter(email=body["email"]).first()
            if user is None:
                user = create_test_account(body)
        return Response(issue_tokens(user))
