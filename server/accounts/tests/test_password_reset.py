import re
from datetime import timedelta

import pytest
from django.core import mail
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_tokens

NEW_PASSWORD = "silver-pillow-77"
UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture
def request_code(anonymous_client, run_background_jobs):
    def request(email, **fields):
        anonymous_client.post("/auth/password/reset", {"email": email, **fields})
        run_background_jobs()
        return re.search(r"\d{6}", mail.outbox[-1].body)[0]

    return request


@pytest.fixture
def confirm_code(anonymous_client):
    return lambda email, code, password=NEW_PASSWORD: anonymous_client.post(
        "/auth/password/confirm", {"email": email, "code": code, "password": password}
    )


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def record_request(send_request):
    """Return the status, the body and the query count of `send_request`."""
    with CaptureQueriesContext(connection) as queries:
        response = send_request()
    return response.status_code, response.content, len(queries)


def test_code_sets_the_password(user, request_code, confirm_code):
    confirm_code(user.email, request_code(user.email))

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_confirmation_starts_a_session(anonymous_client, user, request_code, confirm_code):
    access = confirm_code(user.email, request_code(user.email)).json()["access"]

    response = anonymous_client.get("/account", HTTP_AUTHORIZATION=f"Bearer {access}")

    assert response.status_code == 200


def test_email_ignores_case_and_spaces(user, request_code, confirm_code):
    email = f" {user.email.upper()} "

    assert confirm_code(email, request_code(email)).status_code == 200


def test_account_without_a_password_can_set_one(request_code, confirm_code):
    user = User.objects.create_user("apple@example.com", password=None)

    assert confirm_code(user.email, request_code(user.email)).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_subject"), [("en", "Your Moonstep code"), ("de", "Dein Moonstep-Code")]
)
def test_email_has_the_requested_language(user, request_code, language, expected_subject):
    request_code(user.email, language=language)

    assert mail.outbox[0].subject == expected_subject


def test_code_works_once(user, request_code, confirm_code):
    code = request_code(user.email)
    confirm_code(user.email, code)

    assert confirm_code(user.email, code).json()["code"] == "invalid_code"


def test_code_expires(user, request_code, confirm_code, time_machine):
    code = request_code(user.email)

    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert confirm_code(user.email, code).json()["code"] == "invalid_code"


def test_five_wrong_attempts_block_the_code(user, request_code, confirm_code):
    code = request_code(user.email)
    for _ in range(5):
        confirm_code(user.email, get_wrong_code(code))

    assert confirm_code(user.email, code).json()["code"] == "code_attempts_exceeded"


def test_new_code_works_after_five_wrong_attempts(user, request_code, confirm_code):
    wrong_code = get_wrong_code(request_code(user.email))
    for _ in range(5):
        confirm_code(user.email, wrong_code)

    assert confirm_code(user.email, request_code(user.email)).status_code == 200


def test_weak_password_does_not_use_up_the_code(user, request_code, confirm_code):
    code = request_code(user.email)
    confirm_code(user.email, code, password="password123")

    assert confirm_code(user.email, code).status_code == 200


def test_code_of_another_account_is_refused(user, request_code, confirm_code):
    other_code = request_code(UserFactory().email)

    assert confirm_code(user.email, other_code).json()["code"] == "invalid_code"


def test_reset_revokes_earlier_sessions(anonymous_client, user, request_code, confirm_code):
    body = {"refresh": issue_tokens(user)["refresh"]}

    confirm_code(user.email, request_code(user.email))

    assert anonymous_client.post("/auth/refresh", body).json()["code"] == "session_expired"


def test_sixth_request_within_an_hour_is_refused(anonymous_client):
    body = {"email": UNKNOWN_EMAIL}

    statuses = [anonymous_client.post("/auth/password/reset", body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_unknown_email_gets_no_message(anonymous_client, run_background_jobs):
    anonymous_client.post("/auth/password/reset", {"email": UNKNOWN_EMAIL})

    run_background_jobs()

    assert mail.outbox == []


def test_request_does_the_same_work_for_an_unknown_email(anonymous_client, user):
    def request_reset(email):
        return record_request(
            lambda: anonymous_client.post("/auth/password/reset", {"email": email})
        )

    assert request_reset(UNKNOWN_EMAIL) == request_reset(user.email)


def test_wrong_code_does_the_same_work_for_an_unknown_email(user, request_code, confirm_code):
    wrong_code = get_wrong_code(request_code(user.email))

    expected = record_request(lambda: confirm_code(user.email, wrong_code))

    assert record_request(lambda: confirm_code(UNKNOWN_EMAIL, wrong_code)) == expected
