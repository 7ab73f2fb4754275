"""The states in which a test account can start."""

from collections.abc import Callable
from datetime import timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import Entitlement, User
from accounts.services import increment_revision, lock_account
from dev.demo_family import DemoFamily
from sync.push import push_ops


def grant_subscription(user: User, remaining_time: timedelta) -> None:
    Entitlement.objects.create(
        user=user,
        source=Entitlement.Source.SUBSCRIPTION,
        expires_at=timezone.now() + remaining_time,
    )
    increment_revision(lock_account(user))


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
}
