import os
import runpy
from unittest.mock import patch

import pytest

from course.tests.builders import build_receipt

STORE_SETTING_PREFIXES = ("RECEIPT_VERIFIERS", "APP_STORE_", "GOOGLE_PLAY_")
REQUIRED_VARIABLES = {
    "SECRET_KEY": "secret",
    "ALLOWED_HOSTS": "testserver",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "unused",
    "EMAIL_HOST": "unused",
    "DEFAULT_FROM_EMAIL": "hello@example.com",
    "MEDIA_ROOT": "unused",
}


@pytest.fixture(autouse=True)
def production_store_settings(settings):
    """Apply the store settings that production has with only its required variables."""
    with patch.dict(os.environ, REQUIRED_VARIABLES, clear=True):
        production_settings = runpy.run_module("config.settings")
    # No test may address the real host.
    del production_settings["GOOGLE_PLAY_API_URL"]
    for name, value in production_settings.items():
        if name.startswith(STORE_SETTING_PREFIXES):
            setattr(settings, name, value)


@pytest.mark.parametrize(
    ("store", "expected_code"),
    [
        ("dev", "unknown_store"),
        ("app_store", "store_unavailable"),
        ("google_play", "store_unavailable"),
    ],
)
def test_dev_receipt_and_unconfigured_stores_grant_nothing(api_client, store, expected_code):
    response = api_client.post("/purchases", build_receipt("course") | {"store": store})

    assert response.json()["code"] == expected_code
    assert api_client.get("/account").json()["entitlement"]["tier"] == "basic"
