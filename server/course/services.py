"""Changes enrollments. Each `locked_user` must come from `accounts.services.lock_account`."""

from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from accounts.models import User
from accounts.services import increment_revision
from content.services import grade_attempt
from course.credits import create_quiz_credits, create_routine_credits, find_completion_time
from course.models import CourseEnrollment, QuizAttempt, RoutineCredit
from routines.models import RoutineRun

# How long after the deadline offline work may still arrive.
GRACE_PERIOD = timedelta(days=14)


def update_credits(locked_user: User) -> None:
    """Credit the account's stored runs and attempts to its open enrollments. Idempotent."""
    open_enrollments = CourseEnrollment.objects.filter(
        user=locked_user, deadline__gte=timezone.now() - GRACE_PERIOD
    )
    for enrollment in open_enrollments:
        routine_credits = create_routine_credits(enrollment)
        quiz_credits = create_quiz_credits(enrollment)
        if not routine_credits and not quiz_credits:
            continue
        if enrollment.completed_at is None:
            enrollment.completed_at = find_completion_time(enrollment)
            enrollment.save(update_fields=["completed_at"])
        set_counts_for_course(locked_user, {credit.run_id for credit in routine_credits}, True)
        increment_revision(locked_user)


def set_counts_for_course(locked_user: User, run_ids: set[UUID], counts_for_course: bool) -> None:
    """Set the flag, and give each run that changes a revision of its own."""
    runs = list(
        RoutineRun.objects.filter(user=locked_user, id__in=run_ids).exclude(
            counts_for_course=counts_for_course
        )
    )
    if not runs:
        return
    for run, revision in zip(runs, increment_revision(locked_user, len(runs)), strict=True):
        run.counts_for_course = counts_for_course
        run.revision = revision
    RoutineRun.objects.bulk_update(runs, ["counts_for_course", "revision"])


def delete_enrollment(locked_user: User, enrollment: CourseEnrollment) -> None:
    """Delete `enrollment` with its credits and certificates."""
    run_ids = set(enrollment.routine_credits.values_list("run_id", flat=True))
    enrollment.delete()
    remaining_credits = RoutineCredit.objects.filter(enrollment__user=locked_user)
    run_ids -= set(remaining_credits.values_list("run_id", flat=True))
    set_counts_for_course(locked_user, run_ids, False)


def record_attempt(
    locked_user: User,
    attempt_id: UUID,
    quiz_id: str,
    quiz_version: int,
    answers: list[int],
    at: datetime,
) -> QuizAttempt:
    """Grade and store an attempt. A repeated `attempt_id` returns the stored attempt."""
    attempt = QuizAttempt.objects.filter(user=locked_user, attempt_id=attempt_id).first()
    if attempt is None:
        grade = grade_attempt(quiz_id, quiz_version, answers)
        attempt = QuizAttempt.objects.create(
            user=locked_user,
            attempt_id=attempt_id,
            quiz_id=quiz_id,
            score_pct=grade.score_pct,
            passed=grade.passed,
            at=at,
        )
        update_credits(locked_user)
    return attempt
