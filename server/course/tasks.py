"""Sends certificate deliveries. The database holds their state, so a lost task loses nothing."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from celery import shared_task
from celery.exceptions import OperationalError
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import increment_revision, lock_account
from course.certificate_mail import build_certificate_message
from course.models import CertificateDelivery

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 1800

Status = CertificateDelivery.Status


def enqueue_delivery(delivery_id: int) -> None:
    """Start `send_delivery`. If the broker is unreachable, the periodic sweep starts it later."""
    try:
        send_delivery.delay(delivery_id)
    except OperationalError:
        logger.exception("The broker did not accept delivery %s.", delivery_id)
        CertificateDelivery.objects.filter(id=delivery_id, status=Status.QUEUED).update(
            status=Status.DELAYED
        )


@shared_task
def enqueue_due_deliveries() -> None:
    due_deliveries = CertificateDelivery.objects.filter(next_attempt_at__lte=timezone.now())
    for delivery_id in due_deliveries.values_list("id", flat=True):
        enqueue_delivery(delivery_id)


@shared_task
def send_delivery(delivery_id: int) -> None:
    """Make one attempt, unless the delivery is not due or another worker holds its row lock."""
    with transaction.atomic():
        delivery = (
            CertificateDelivery.objects.select_for_update(skip_locked=True)
            .filter(id=delivery_id, next_attempt_at__lte=timezone.now())
            .first()
        )
        if delivery is None:
            return
        previous_status = delivery.status
        delivery.status = send_message(delivery)
        delivery.next_attempt_at = None
        if delivery.status == Status.DELAYED:
            delivery.failure_count += 1
            delivery.next_attempt_at = timezone.now() + get_retry_delay(delivery.failure_count)
        delivery.save()

    # A separate transaction, because a resend locks the account first and the delivery second.
    if delivery.status != previous_status:
        with transaction.atomic():
            for user in User.objects.filter(courseenrollment=delivery.enrollment_id):
                increment_revision(lock_account(user))


def send_message(delivery: CertificateDelivery) -> Status:
    try:
        build_certificate_message(delivery).send()
    except SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        logger.warning("The recipient of delivery %s got SMTP reply %s.", delivery.id, reply_code)
        return Status.REFUSED if reply_code >= 500 else Status.DELAYED
    except OSError:
        # Includes every other SMTP error, and a failure of the file storage.
        logger.exception("Delivery %s failed.", delivery.id)
        return Status.DELAYED
    return Status.SENT


def get_retry_delay(failure_count: int) -> timedelta:
    delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (failure_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
