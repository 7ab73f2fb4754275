from accounts.tests.factories import PASSWORD


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", {"email": email, "password": password})


def test_email_ignores_case_and_spaces(anonymous_client, user):
    response = sign_in(anonymous_client, f" {user.email.upper()} ")

    assert response.json().keys() == {"access", "refresh"}


def test_wrong_password_is_refused(anonymous_client, user):
    response = sign_in(anonymous_client, user.email, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(anonymous_client, user):
    expected = sign_in(anonymous_client, user.email, "wrong").json()

    assert sign_in(anonymous_client, "nobody@example.com").json() == expected
