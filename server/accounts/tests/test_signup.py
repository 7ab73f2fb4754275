from accounts.tests.factories import PASSWORD


def sign_up(client, email="ada@example.com", password=PASSWORD):
    return client.post("/auth/signup", {"email": email, "password": password})


def test_access_token_opens_the_new_account(anonymous_client):
    access = sign_up(anonymous_client).json()["access"]

    response = anonymous_client.get("/account", HTTP_AUTHORIZATION=f"Bearer {access}")

    assert response.json()["email"] == "ada@example.com"


def test_email_that_differs_in_case_and_spaces_is_taken(anonymous_client):
    sign_up(anonymous_client)

    response = sign_up(anonymous_client, email=" ADA@example.com ")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_common_password_is_refused_at_its_field(anonymous_client):
    response = sign_up(anonymous_client, password="password123")

    assert response.json()["fieldErrors"] == {"password": ["password_too_common"]}
