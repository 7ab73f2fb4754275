"""Gives a test account a course through the services that real requests use."""

from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import User
from accounts.services import lock_account
from billing.models import Product
from billing.services import apply_receipt
from billing.verification import VerifiedReceipt
from content.models import Quiz, Status
from course.models import QuizAttempt
from dev.demo_family import CATALOG_STEPS, CHILD_PROFILES, DemoFamily
from dev.fake_verifier import COURSE_PRICE
from sync.push import push_ops


def list_quiz_ids(quiz_count: int) -> list[str]:
    """Return the ids of published quizzes, padded with made-up ids if too few are loaded."""
    published_quizzes = Quiz.objects.filter(status=Status.PUBLISHED).order_by("id")
    published_ids = published_quizzes.values_list("id", flat=True)
    return [*published_ids, *(f"demo-{index}" for index in range(quiz_count))][:quiz_count]


def add_course(
    user: User, time_zone: ZoneInfo, *, age_days: int, quiz_count: int, routine_count: int
) -> None:
    """Add a child, a routine of five steps, and a course that was bought `age_days` ago."""
    purchased_at = timezone.now() - timedelta(days=age_days)
    family = DemoFamily(time_zone, seed=1)
    profile = CHILD_PROFILES[0]
    child_id = family.add_child(profile, purchased_at)
    routine_id = family.add_routine(child_id, "School night", list(CATALOG_STEPS), purchased_at)
    for day_offset in range(2, routine_count + 2):
        night = purchased_at.date() + timedelta(days=day_offset)
        family.add_run(child_id, routine_id, family.choose_bedtime(profile, night))
    locked_user = lock_account(user)
    push_ops(locked_user, family.ops)

    for day_offset, quiz_id in enumerate(list_quiz_ids(quiz_count), start=1):
        at = purchased_at + timedelta(days=day_offset)
        QuizAttempt.objects.create(
            user=user, attempt_id=uuid4(), quiz_id=quiz_id, score_pct=100, passed=True, at=at
        )
    receipt = VerifiedReceipt(
        str(uuid4()), Product.COURSE, purchased_at, price=COURSE_PRICE, currency="EUR"
    )
    apply_receipt(locked_user, "dev", receipt, time_zone.key)
