from urllib.parse import urlencode

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from accounts.models import AppleIdentity, User
from accounts.tests.factories import build_client


@pytest.fixture
def sign_in(anonymous_client, apple):
    return lambda **overrides: anonymous_client.post("/auth/apple", apple.authorize(**overrides))


@pytest.fixture
def apple_client(sign_in):
    sign_in()
    return build_client(User.objects.get())


def post_callback(client, **fields):
    content_type = "application/x-www-form-urlencoded"
    return client.post("/auth/apple/callback", urlencode(fields), content_type=content_type)


def test_first_sign_in_creates_an_account_without_a_password(sign_in):
    body = sign_in().json()

    assert (body["email"], body["isPasswordless"]) == ("ada@example.com", True)


def test_subject_selects_the_account_after_an_email_change(sign_in):
    sign_in()

    assert sign_in(email="new@example.com").json()["email"] == "ada@example.com"


def test_email_of_a_password_account_is_not_merged(sign_in, user):
    response = sign_in(email=user.email)

    assert (response.json()["code"], AppleIdentity.objects.count()) == ("apple_email_taken", 0)


def test_another_subject_with_the_same_email_does_not_get_the_account(sign_in):
    sign_in()

    assert sign_in(sub="009999.other").status_code == 409


@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "https://issuer.invalid"},
        {"aud": "another.client"},
        {"exp": 1_000_000},
        {"exp": None},
        {"nonce": "0" * 64},
        {"nonce": None},
        {"sub": None},
    ],
    ids=str,
)
def test_token_with_an_invalid_claim_is_refused(sign_in, overrides):
    assert sign_in(**overrides).json()["code"] == "apple_sign_in_failed"


def test_token_signed_with_another_key_is_refused(sign_in):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert sign_in(signing_key=other_key).json()["code"] == "apple_sign_in_failed"


@pytest.mark.parametrize("overrides", [{"email": None}, {"email_verified": "false"}], ids=str)
def test_new_account_needs_a_verified_email(sign_in, overrides):
    assert sign_in(**overrides).json()["code"] == "apple_email_missing"


def test_code_cannot_be_replayed(anonymous_client, apple):
    body = apple.authorize()
    anonymous_client.post("/auth/apple", body)

    assert anonymous_client.post("/auth/apple", body).status_code == 401


def test_outage_of_apple_is_a_503(sign_in, apple):
    apple.failure_status = 500

    assert sign_in().status_code == 503


def test_sign_in_is_refused_without_a_client_id(sign_in, settings):
    settings.APPLE_CLIENT_ID = ""

    assert sign_in().json()["code"] == "apple_sign_in_failed"


def test_deletion_revokes_the_apple_token(apple_client, apple):
    apple_client.delete("/account")

    assert apple.revoked_tokens == ["apple-refresh"]


def test_account_remains_for_a_retry_during_an_outage_of_apple(apple_client, apple):
    apple.failure_status = 500

    response = apple_client.delete("/account")

    assert (response.json()["code"], User.objects.count()) == ("apple_unavailable", 1)


def test_account_is_deleted_when_apple_refuses_the_revocation(apple_client, apple):
    apple.failure_status = 400

    assert apple_client.delete("/account").status_code == 204


def test_callback_redirects_to_the_app(anonymous_client):
    response = post_callback(anonymous_client, state="a&b", code="c1", user='{"name": "Ada"}')

    assert response["Location"] == "moonstep://auth/apple?state=a%26b&code=c1"


def test_callback_forwards_a_cancellation(anonymous_client):
    response = post_callback(anonymous_client, state="s1", error="user_cancelled_authorize")

    assert response["Location"].endswith("error=user_cancelled_authorize")
