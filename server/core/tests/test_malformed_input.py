import json

import pytest

from accounts.models import User

FIELDS_BY_PATH = {
    "/auth/signup": ["email", "password"],
    "/auth/signin": ["email", "password"],
    "/auth/refresh": ["refresh"],
    "/auth/signout": ["refresh"],
    "/auth/password/reset": ["email", "language"],
    "/auth/password/confirm": ["email", "code", "password", "language"],
    "/auth/password/change": ["currentPassword", "password", "language"],
    "/auth/apple": ["code", "nonce"],
    "/sync": ["epoch", "cursor", "ops"],
}

MALFORMED_BODIES = {
    "truncated": b'{"email": ',
    "invalid UTF-8": b'{"email": "\xff"}',
    "null": b"null",
    "array": b"[1]",
    "string": b'"text"',
    "NaN": b'{"cursor": NaN}',
    "integer of 5000 digits": b'{"cursor": ' + b"9" * 5000 + b"}",
    "nested 900 levels": b'{"language": ' + b"[" * 900 + b"]" * 900 + b"}",
    "nested 100000 levels": b"[" * 100_000 + b"]" * 100_000,
}

MALFORMED_VALUES = {"NUL": "a\x00@example.com", "lone surrogate": "\ud800", "object": {"a": 1}}


def post_raw(client, path, body, **headers):
    return client.post(path, body, content_type="application/json", **headers)


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("body_name", MALFORMED_BODIES)
def test_malformed_body_is_a_400(api_client, body_name):
    body = MALFORMED_BODIES[body_name]

    errors = {get_error(post_raw(api_client, path, body)) for path in FIELDS_BY_PATH}

    assert errors <= {(400, "parse_error"), (400, "invalid")}


@pytest.mark.parametrize("value_name", MALFORMED_VALUES)
@pytest.mark.parametrize("path", FIELDS_BY_PATH)
def test_malformed_value_is_refused_at_its_field(api_client, path, value_name):
    body = json.dumps(dict.fromkeys(FIELDS_BY_PATH[path], MALFORMED_VALUES[value_name]))

    response = post_raw(api_client, path, body)

    assert response.json()["fieldErrors"].keys() == set(FIELDS_BY_PATH[path])


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer a b", "Bearer \xff\x00", "Bearer .."])
def test_malformed_authorization_is_a_401(anonymous_client, authorization):
    assert anonymous_client.get("/account", HTTP_AUTHORIZATION=authorization).status_code == 401


@pytest.mark.parametrize("is_debug", [False, True])
@pytest.mark.parametrize("path", ["/unknown", "/account/", "/%00", "/account?format=xml"])
def test_unknown_path_is_a_404(api_client, settings, path, is_debug):
    settings.DEBUG = is_debug

    assert get_error(api_client.get(path)) == (404, "not_found")


def test_wrong_method_is_a_405(api_client):
    assert get_error(api_client.put("/account")) == (405, "method_not_allowed")


def test_wrong_content_type_is_a_415(anonymous_client):
    response = anonymous_client.post("/auth/signin", "a=b", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("charset", ["unknown", "hex", "utf-16", "idna"])
def test_wrong_charset_is_a_400(client, db, charset):
    content_type = f"application/json; charset={charset}"

    response = client.generic("POST", "/auth/signin", b"{}!", content_type)

    assert response.status_code == 400


def test_oversized_body_is_a_413_without_a_query(api_client, settings, django_assert_num_queries):
    body = b" " * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)

    with django_assert_num_queries(0):
        response = post_raw(api_client, "/sync", body)

    assert get_error(response) == (413, "request_too_large")


def test_account_deleted_during_a_request_is_a_401(api_client, monkeypatch):
    monkeypatch.setattr(
        "accounts.deletion.revoke_apple_token", lambda user: User.objects.all().delete()
    )

    assert api_client.delete("/account").status_code == 401
