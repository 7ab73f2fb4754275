"""No request of another account changes `user` or ends its session."""

import pytest

from accounts.tests.factories import PASSWORD, UserFactory, build_client
from accounts.tokens import issue_tokens


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def is_session_valid(anonymous_client, user):
    body = {"refresh": issue_tokens(user)["refresh"]}
    return lambda: anonymous_client.post("/auth/refresh", body).status_code == 200


def test_account_shows_only_the_caller(user, other_user):
    response = build_client(other_user).get("/account", {"email": user.email, "id": user.pk})

    assert response.json()["email"] == other_user.email


def test_deletion_leaves_other_accounts(user, other_user, is_session_valid):
    build_client(other_user).delete("/account", {"email": user.email, "id": user.pk})

    assert is_session_valid()


def test_password_change_leaves_other_sessions(other_user, is_session_valid):
    body = {"currentPassword": PASSWORD, "password": "silver-pillow-77"}

    build_client(other_user).post("/auth/password/change", body)

    assert is_session_valid()


def test_password_change_leaves_other_passwords(user, other_user):
    body = {"email": user.email, "currentPassword": PASSWORD, "password": "silver-pillow-77"}

    build_client(other_user).post("/auth/password/change", body)

    user.refresh_from_db()
    assert user.check_password(PASSWORD)


def test_sign_out_leaves_other_sessions(anonymous_client, other_user, is_session_valid):
    anonymous_client.post("/auth/signout", {"refresh": issue_tokens(other_user)["refresh"]})

    assert is_session_valid()


def test_unconfirmed_reset_leaves_the_sessions(
    anonymous_client, user, is_session_valid, run_background_jobs
):
    anonymous_client.post("/auth/password/reset", {"email": user.email})
    run_background_jobs()

    assert is_session_valid()


def test_sign_up_with_a_taken_email_leaves_the_password(anonymous_client, user):
    anonymous_client.post("/auth/signup", {"email": user.email, "password": "silver-pillow-77"})

    user.refresh_from_db()
    assert user.check_password(PASSWORD)


def test_rate_limit_of_one_account_leaves_the_others(api_client, other_user, set_rate_limit):
    set_rate_limit("account", 1)
    for _ in range(2):
        build_client(other_user).get("/account")

    assert api_client.get("/account").status_code == 200
