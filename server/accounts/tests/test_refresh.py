import pytest

from accounts.tokens import issue_tokens


@pytest.fixture
def body(user):
    return {"refresh": issue_tokens(user)["refresh"]}


def test_refresh_token_stays_valid_after_use(anonymous_client, body):
    anonymous_client.post("/auth/refresh", body)

    assert anonymous_client.post("/auth/refresh", body).status_code == 200


def test_sign_out_revokes_the_refresh_token(anonymous_client, body):
    anonymous_client.post("/auth/signout", body)

    assert anonymous_client.post("/auth/refresh", body).json()["code"] == "session_expired"


def test_deleted_user_gets_account_deleted(anonymous_client, user, body):
    user.delete()

    assert anonymous_client.post("/auth/refresh", body).json()["code"] == "account_deleted"
