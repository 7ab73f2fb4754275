"""Requests and resends the certificate of an account's latest completed enrollment."""

from email.utils import make_msgid, parseaddr
from functools import partial
from uuid import uuid4

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone
from rest_framework import status

from accounts.models import User
from accounts.services import increment_revision
from core.errors import ApiError
from course.certificate_pdf import render_certificate
from course.models import MAX_RESEND_COUNT, CertificateDelivery, CourseEnrollment
from course.state import count_remaining_resends, find_completed_enrollment
from course.tasks import enqueue_delivery


def get_completed_enrollment(user: User) -> CourseEnrollment:
    enrollment = find_completed_enrollment(user)
    if enrollment is None:
        raise ApiError(
            "course_not_completed", "The account has no completed course.", status.HTTP_409_CONFLICT
        )
    return enrollment


def get_latest_delivery(user: User) -> CertificateDelivery:
    delivery = get_completed_enrollment(user).deliveries.last()
    if delivery is None:
        raise ApiError(
            "certificate_not_requested",
            "The certificate has not been requested.",
            status.HTTP_409_CONFLICT,
        )
    return delivery


def request_certificate(locked_user: User, name: str, email: str, language: str = "en") -> None:
    enrollment = get_completed_enrollment(locked_user)
    if enrollment.certificate_requested_at is not None:
        raise ApiError(
            "certificate_already_requested",
            "The certificate has already been requested.",
            status.HTTP_409_CONFLICT,
        )
    enrollment.certificate_requested_at = timezone.now()
    enrollment.save(update_fields=["certificate_requested_at"])
    create_delivery(enrollment, name, email, language)
    increment_revision(locked_user)


def resend_certificate(
    locked_user: User,
    name: str | None = None,
    email: str | None = None,
    language: str | None = None,
) -> None:
    """Send the certificate again. An omitted argument keeps the value of the last delivery."""
    previous = get_latest_delivery(locked_user)
    enrollment = previous.enrollment
    # The new delivery replaces a delayed one. Locking waits for a retry that is in progress.
    delayed_deliveries = enrollment.deliveries.filter(status=CertificateDelivery.Status.DELAYED)
    for delivery in delayed_deliveries.select_for_update():
        delivery.delete()
    if count_remaining_resends(enrollment) == 0:
        raise ApiError(
            "resend_limit_reached",
            f"The certificate has been resent {MAX_RESEND_COUNT} times.",
            status.HTTP_409_CONFLICT,
        )
    create_delivery(
        enrollment, name or previous.name, email or previous.email, language or previous.language
    )
    increment_revision(locked_user)


def create_delivery(enrollment: CourseEnrollment, name: str, email: str, language: str) -> None:
    _, sender_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    delivery = enrollment.deliveries.create(
        name=name,
        email=email,
        language=language,
        pdf=ContentFile(render_certificate(enrollment, name, language), f"{uuid4()}.pdf"),
        message_id=make_msgid("certificate", domain=sender_address.rpartition("@")[2]),
    )
    transaction.on_commit(partial(enqueue_delivery, delivery.id))
