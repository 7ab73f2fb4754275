import pytest
from django.core import mail

from accounts.tests.factories import PASSWORD, build_client
from accounts.tokens import issue_tokens

NEW_PASSWORD = "silver-pillow-77"


@pytest.fixture
def tokens(user):
    return issue_tokens(user)


@pytest.fixture
def change_password(anonymous_client, tokens):
    return lambda **fields: anonymous_client.post(
        "/auth/password/change",
        {"currentPassword": PASSWORD, "password": NEW_PASSWORD} | fields,
        HTTP_AUTHORIZATION=f"Bearer {tokens['access']}",
    )


def test_change_sets_the_password(user, change_password):
    change_password()

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_wrong_current_password_is_refused_at_its_field(change_password):
    response = change_password(currentPassword="wrong")

    assert response.json()["fieldErrors"] == {"currentPassword": ["password_incorrect"]}


def test_common_password_is_refused_at_its_field(change_password):
    response = change_password(password="password123")

    assert response.json()["fieldErrors"] == {"password": ["password_too_common"]}


def test_calling_device_stays_signed_in(anonymous_client, tokens, change_password):
    change_password()

    access = anonymous_client.post("/auth/refresh", {"refresh": tokens["refresh"]}).json()["access"]
    response = anonymous_client.get("/account", HTTP_AUTHORIZATION=f"Bearer {access}")

    assert response.status_code == 200


def test_refresh_token_of_another_device_is_revoked(anonymous_client, user, change_password):
    body = {"refresh": issue_tokens(user)["refresh"]}

    change_password()

    assert anonymous_client.post("/auth/refresh", body).json()["code"] == "session_expired"


def test_access_token_of_another_device_is_refused(user, change_password):
    other_device = build_client(user)

    change_password()

    assert other_device.get("/account").status_code == 401


def test_account_is_notified_by_email(
    change_password, run_background_jobs, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        change_password(language="de")
    run_background_jobs()

    assert [message.subject for message in mail.outbox] == ["Dein Moonstep-Passwort wurde geändert"]


def test_guessing_the_current_password_is_limited(change_password, set_rate_limit):
    set_rate_limit("password_by_email_and_address", 1)
    change_password(currentPassword="wrong")

    assert change_password().status_code == 429
