from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from django.core.mail.backends.locmem import EmailBackend
from kombu.exceptions import OperationalError

from course.models import CertificateDelivery
from course.tasks import enqueue_due_deliveries, get_retry_delay, send_delivery
from course.tests.builders import NOW, RECIPIENT, get_course
from sync.tests.builders import post_sync

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("completed_course")]


def post_with_mail_error(client, url, error=ConnectionRefusedError):
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(EmailBackend, "send_messages", Mock(side_effect=error))
        return client.post(url, RECIPIENT).json()


@pytest.fixture
def delayed_delivery(api_client):
    post_with_mail_error(api_client, "/course/certificate")
    return CertificateDelivery.objects.get()


def test_mail_server_failure_is_reported_as_delayed(api_client, delayed_delivery):
    assert get_course(api_client)["certificateDeliveryStatus"] == "delayed"


def test_sweep_waits_for_the_retry_delay(delayed_delivery, mailoutbox, travel_to):
    travel_to(NOW)

    enqueue_due_deliveries()

    assert mailoutbox == []


def test_sweep_sends_a_due_delivery_with_its_fixed_message_id(
    delayed_delivery, travel_to, mailoutbox
):
    travel_to(NOW + timedelta(hours=1))

    enqueue_due_deliveries()

    [message] = mailoutbox
    assert message.message()["Message-ID"] == delayed_delivery.message_id


def test_next_sync_delivers_the_new_status(api_client, delayed_delivery, travel_to):
    cursor = post_sync(api_client)["cursor"]
    client = travel_to(NOW + timedelta(hours=1))

    enqueue_due_deliveries()

    assert post_sync(client, cursor=cursor)["course"]["certificateDeliveryStatus"] == "sent"


def test_duplicate_task_sends_nothing(api_client, mailoutbox):
    api_client.post("/course/certificate", RECIPIENT)

    send_delivery(CertificateDelivery.objects.get().id)

    assert len(mailoutbox) == 1


def test_failed_resend_uses_up_no_resend(api_client):
    api_client.post("/course/certificate", RECIPIENT)

    course = post_with_mail_error(api_client, "/course/certificate/resend")

    assert course["certificateResendsLeft"] == 3


def test_resend_replaces_a_delayed_delivery(api_client, delayed_delivery, travel_to, mailoutbox):
    api_client.post("/course/certificate/resend", {"email": "king@example.com"})

    travel_to(NOW + timedelta(hours=1))
    enqueue_due_deliveries()

    assert [message.to for message in mailoutbox] == [["king@example.com"]]


@pytest.mark.parametrize(("reply_code", "expected_status"), [(550, "refused"), (450, "delayed")])
def test_only_a_permanent_refusal_of_the_recipient_ends_the_retries(
    api_client, reply_code, expected_status
):
    error = SMTPRecipientsRefused({RECIPIENT["email"]: (reply_code, b"No.")})

    course = post_with_mail_error(api_client, "/course/certificate", error)

    assert course["certificateDeliveryStatus"] == expected_status


def test_broker_failure_is_reported_as_delayed(api_client, monkeypatch):
    monkeypatch.setattr(send_delivery, "delay", Mock(side_effect=OperationalError))

    course = api_client.post("/course/certificate", RECIPIENT).json()

    assert course["certificateDeliveryStatus"] == "delayed"


def test_retry_delay_is_at_most_30_minutes():
    assert get_retry_delay(failure_count=5000) == timedelta(minutes=30)
