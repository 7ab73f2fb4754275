"""The states in which a test account can start."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import User
from accounts.services import lock_account
from billing.models import Product
from billing.services import apply_receipt
from billing.verification import VerifiedReceipt
from dev.demo_course import add_course
from dev.demo_family import DemoFamily
from sync.push import push_ops


def grant_subscription(user: User, remaining_time: timedelta) -> None:
    expires_at = timezone.now() + remaining_time
    purchased_at = expires_at - timedelta(days=365)
    receipt = VerifiedReceipt(str(uuid4()), Product.PRO_YEARLY, purchased_at, expires_at)
    apply_receipt(lock_account(user), "dev", receipt, "UTC")


def grant_pro(user: User, time_zone: ZoneInfo) -> None:
    grant_subscription(user, timedelta(days=365))


def grant_expired_pro(user: User, time_zone: ZoneInfo) -> None:
    grant_subscription(user, timedelta(days=-3))


def add_child(user: User, time_zone: ZoneInfo) -> None:
    push_ops(lock_account(user), DemoFamily(time_zone, seed=1).build_single_child())


def add_family_history(user: User, time_zone: ZoneInfo) -> None:
    push_ops(lock_account(user), DemoFamily(time_zone, seed=1).build_history(day_count=90))


ACCOUNT_TEMPLATES: dict[str, list[Callable[[User, ZoneInfo], None]]] = {
    "empty": [],
    "basic": [add_child],
    "pro": [add_child, grant_pro],
    "pro-family": [add_family_history, grant_pro],
    "expired-pro-family": [add_family_history, grant_expired_pro],
    "active-course": [partial(add_course, age_days=49, quiz_count=3, routine_count=6)],
    "completed-course": [partial(add_course, age_days=30, quiz_count=7, routine_count=10)],
    "expired-course": [partial(add_course, age_days=95, quiz_count=7, routine_count=6)],
}
