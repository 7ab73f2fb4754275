import pytest

from accounts.models import User
from accounts.tests.factories import PASSWORD

ATTEMPT_LIMIT = 20


@pytest.fixture
def sign_in(anonymous_client):
    return lambda email, password=PASSWORD, address="192.0.2.1": anonymous_client.post(
        "/auth/signin", {"email": email, "password": password}, REMOTE_ADDR=address
    )


@pytest.fixture
def admin(db):
    return User.objects.create_superuser("editor@example.com", PASSWORD)


def log_in_to_admin(client, email, password=PASSWORD):
    form = {"username": email, "password": password}
    return client.post("/admin/login/", form, REMOTE_ADDR="192.0.2.1")


def test_correct_password_is_refused_after_too_many_wrong_ones(user, sign_in):
    for _ in range(ATTEMPT_LIMIT):
        sign_in(user.email, "wrong")

    assert sign_in(user.email).json()["code"] == "throttled"


def test_unknown_email_is_limited_alike(sign_in):
    for _ in range(ATTEMPT_LIMIT):
        sign_in("nobody@example.com")

    assert sign_in("nobody@example.com").json()["code"] == "throttled"


def test_spellings_of_one_email_share_a_counter(user, sign_in, set_rate_limit):
    set_rate_limit("password_by_email_and_address", 1)
    sign_in(f" {user.email.upper()} ", "wrong")

    assert sign_in(user.email).status_code == 429


def test_successful_sign_ins_are_not_limited(user, sign_in, set_rate_limit):
    set_rate_limit("password_by_email_and_address", 1)
    sign_in(user.email)

    assert sign_in(user.email).status_code == 200


def test_one_address_cannot_lock_the_account(user, sign_in):
    for _ in range(130):
        sign_in(user.email, "wrong")

    assert sign_in(user.email, address="192.0.2.2").status_code == 200


def test_attempts_from_many_addresses_are_limited(user, sign_in, set_rate_limit):
    set_rate_limit("password_by_email", 1)
    sign_in(user.email, "wrong")

    assert sign_in(user.email, address="192.0.2.2").status_code == 429


def test_attempts_on_many_accounts_are_limited(user, sign_in, set_rate_limit):
    set_rate_limit("credentials_by_address", 1)
    sign_in("nobody@example.com")

    assert sign_in(user.email).status_code == 429


def test_admin_login_works_below_the_limit(client, admin):
    assert log_in_to_admin(client, admin.email).status_code == 302


def test_admin_login_is_limited(client, admin, set_rate_limit):
    set_rate_limit("password_by_email_and_address", 1)
    log_in_to_admin(client, admin.email, "wrong")

    assert log_in_to_admin(client, admin.email).status_code == 429


def test_admin_login_shares_the_counters_of_the_api(client, admin, sign_in, set_rate_limit):
    set_rate_limit("password_by_email_and_address", 1)
    sign_in(admin.email, "wrong")

    assert log_in_to_admin(client, admin.email).status_code == 429
