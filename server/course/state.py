"""Reads an account's course in the form that `CourseSerializer` takes."""

from typing import Any

from django.db.models import QuerySet

from accounts.models import User
from course.models import MAX_RESEND_COUNT, CertificateDelivery, CourseEnrollment

# A delivery in any other status has failed, and uses up no resend.
COUNTED_DELIVERY_STATUSES = [CertificateDelivery.Status.QUEUED, CertificateDelivery.Status.SENT]


def list_enrollments(user: User) -> QuerySet[CourseEnrollment]:
    """Return the account's enrollments, latest first."""
    return CourseEnrollment.objects.filter(user=user).order_by("-purchased_at")


def find_completed_enrollment(user: User) -> CourseEnrollment | None:
    return list_enrollments(user).filter(completed_at__isnull=False).first()


def count_remaining_resends(enrollment: CourseEnrollment) -> int:
    delivery_count = enrollment.deliveries.filter(status__in=COUNTED_DELIVERY_STATUSES).count()
    resend_count = max(0, delivery_count - 1)
    return max(0, MAX_RESEND_COUNT - resend_count)


def build_enrollment_state(enrollment: CourseEnrollment) -> dict[str, Any]:
    passed_quiz_ids = sorted(enrollment.quiz_credits.values_list("quiz_id", flat=True))
    routine_days = sorted(enrollment.routine_credits.values_list("day", flat=True))
    delivery = enrollment.deliveries.last()
    return {
        "id": enrollment.id,
        "userId": enrollment.user_id,
        "purchasedAt": enrollment.purchased_at,
        "deadline": enrollment.deadline,
        "status": enrollment.status,
        "quizzesPassed": len(passed_quiz_ids),
        "passedQuizIds": passed_quiz_ids,
        "routinesCompleted": len(routine_days),
        "lastRoutineDay": max(routine_days, default=None),
        "certificateRequestedAt": enrollment.certificate_requested_at,
        "certificateName": delivery and delivery.name,
        "certificateEmail": delivery and delivery.email,
        "certificateDeliveryStatus": delivery and delivery.status,
        "certificateResendsLeft": count_remaining_resends(enrollment),
    }


def build_course_state(user: User) -> dict[str, Any] | None:
    enrollment = list_enrollments(user).first()
    if enrollment is None:
        return None
    earlier_enrollment = None if enrollment.completed_at else find_completed_enrollment(user)
    return build_enrollment_state(enrollment) | {
        "earlierCompletion": earlier_enrollment and build_enrollment_state(earlier_enrollment)
    }
