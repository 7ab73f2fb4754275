"""Decides which of an account's runs and attempts earn a credit in one enrollment."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from course.models import (
    REQUIRED_QUIZ_COUNT,
    REQUIRED_ROUTINE_COUNT,
    CourseEnrollment,
    QuizAttempt,
    QuizCredit,
    RoutineCredit,
)
from routines.models import RoutineRun

# How far a device's clock may be ahead before its work is treated as dated in the future.
MAX_CLOCK_SKEW = timedelta(minutes=5)


def get_cutoff(enrollment: CourseEnrollment) -> datetime:
    """Return the time before which work must have ended in order to count now."""
    return min(enrollment.deadline, timezone.now() + MAX_CLOCK_SKEW)


def create_routine_credits(enrollment: CourseEnrollment) -> list[RoutineCredit]:
    """Credit the first completed run of each day without a credit, and return the new credits."""
    time_zone = ZoneInfo(enrollment.time_zone)
    credited_run_ids = dict(enrollment.routine_credits.values_list("day", "run_id"))
    runs = RoutineRun.objects.filter(
        user_id=enrollment.user_id,
        status=RoutineRun.Status.COMPLETED,
        started_at__gte=enrollment.purchased_at,
        ended_at__lt=get_cutoff(enrollment),
    ).exclude(id__in=credited_run_ids.values())

    new_credits: dict[date, RoutineCredit] = {}
    for run in runs.order_by("started_at"):
        day = run.started_at.astimezone(time_zone).date()
        if day not in credited_run_ids and day not in new_credits:
            new_credits[day] = RoutineCredit(
                enrollment=enrollment, day=day, run_id=run.id, earned_at=run.ended_at
            )
    return RoutineCredit.objects.bulk_create(new_credits.values())


def create_quiz_credits(enrollment: CourseEnrollment) -> list[QuizCredit]:
    """Credit the first pass of each quiz without a credit, and return the new credits."""
    first_passes = (
        QuizAttempt.objects.filter(
            user_id=enrollment.user_id,
            passed=True,
            at__gte=enrollment.purchased_at,
            at__lt=get_cutoff(enrollment),
        )
        .exclude(quiz_id__in=enrollment.quiz_credits.values("quiz_id"))
        .order_by("quiz_id", "at")
        .distinct("quiz_id")
    )
    return QuizCredit.objects.bulk_create(
        QuizCredit(enrollment=enrollment, quiz_id=attempt.quiz_id, earned_at=attempt.at)
        for attempt in first_passes
    )


def find_completion_time(enrollment: CourseEnrollment) -> datetime | None:
    quiz_times = sorted(credit.earned_at for credit in enrollment.quiz_credits.all())
    routine_times = sorted(credit.earned_at for credit in enrollment.routine_credits.all())
    if len(quiz_times) < REQUIRED_QUIZ_COUNT or len(routine_times) < REQUIRED_ROUTINE_COUNT:
        return None
    return max(quiz_times[REQUIRED_QUIZ_COUNT - 1], routine_times[REQUIRED_ROUTINE_COUNT - 1])
