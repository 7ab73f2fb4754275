from functools import partial

import pytest

from accounts.tests.factories import build_client
from course.tests.builders import (
    DEADLINE,
    NOW,
    RECIPIENT,
    buy_product,
    extract_text,
    make_progress,
    run_concurrently,
)

REQUEST_URL = "/course/certificate"
RESEND_URL = "/course/certificate/resend"

# The e-mail is sent on commit.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def requested_certificate(api_client, completed_course):
    return api_client.post(REQUEST_URL, RECIPIENT).json()


def post_ten_times_concurrently(user, url):
    run_concurrently([partial(build_client(user).post, url, RECIPIENT) for _ in range(10)])


def test_request_mails_the_pdf_to_the_given_address(requested_certificate, mailoutbox):
    [message] = mailoutbox

    assert message.to == ["ada@example.com"]
    assert "Ada Lovelace" in extract_text(message.attachments[0].content)


def test_response_holds_the_recipient_and_three_resends(requested_certificate):
    assert requested_certificate["certificateName"] == "Ada Lovelace"
    assert requested_certificate["certificateEmail"] == "ada@example.com"
    assert requested_certificate["certificateResendsLeft"] == 3


def test_active_course_has_no_certificate(api_client, active_course):
    assert api_client.post(REQUEST_URL, RECIPIENT).json()["code"] == "course_not_completed"


def test_expired_course_has_no_certificate(api_client, active_course, travel_to):
    make_progress(api_client, quiz_count=7, routine_count=6)

    response = travel_to(DEADLINE).post(REQUEST_URL, RECIPIENT)

    assert response.json()["code"] == "course_not_completed"


def test_request_uses_the_latest_completed_enrollment(api_client, completed_course):
    buy_product(api_client, "course", NOW)

    course = api_client.post(REQUEST_URL, RECIPIENT).json()

    assert course["earlierCompletion"]["certificateName"] == "Ada Lovelace"


def test_second_request_is_refused(api_client, requested_certificate):
    assert api_client.post(REQUEST_URL, RECIPIENT).json()["code"] == "certificate_already_requested"


def test_resend_before_the_request_is_refused(api_client, completed_course):
    assert api_client.post(RESEND_URL).json()["code"] == "certificate_not_requested"


def test_fourth_resend_is_refused(api_client, requested_certificate):
    status_codes = [api_client.post(RESEND_URL).status_code for _ in range(4)]

    assert status_codes == [200, 200, 200, 409]


def test_resend_corrects_the_name_and_the_address(api_client, requested_certificate, mailoutbox):
    api_client.post(RESEND_URL, {"name": "Ada King", "email": "king@example.com"})

    assert mailoutbox[1].to == ["king@example.com"]
    assert "Ada King" in extract_text(mailoutbox[1].attachments[0].content)


def test_download_returns_the_pdf_of_the_latest_delivery(api_client, requested_certificate):
    api_client.post(RESEND_URL, {"name": "Ada King"})

    assert "Ada King" in extract_text(api_client.get(REQUEST_URL).content)


def test_ten_concurrent_requests_send_one_mail(user, completed_course, mailoutbox):
    post_ten_times_concurrently(user, REQUEST_URL)

    assert len(mailoutbox) == 1


def test_ten_concurrent_resends_send_three_mails(user, requested_certificate, mailoutbox):
    mailoutbox.clear()

    post_ten_times_concurrently(user, RESEND_URL)

    assert len(mailoutbox) == 3


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "blank"),
        ("name", "x" * 101, "max_length"),
        ("name", "王芳", "unprintable_name"),
        ("name", "Ada\nBcc: other@example.com", "unprintable_name"),
        ("email", "ada@example.com\nBcc: other@example.com", "invalid"),
        ("email", '"a\x0bb"@example.com', "invalid"),
    ],
)
def test_invalid_recipient_is_refused_at_its_field(api_client, field, value, expected_code):
    response = api_client.post(REQUEST_URL, RECIPIENT | {field: value})

    assert response.json()["fieldErrors"] == {field: [expected_code]}
