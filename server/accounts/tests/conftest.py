from datetime import timedelta

import pytest
from cryptography.hazmat.primitives import serialization

from accounts.apple_gateway import get_key_client
from accounts.tests.apple_server import CLIENT_ID, CLIENT_KEY, AppleServer
from core import background


@pytest.fixture(autouse=True)
def run_background_jobs(monkeypatch):
    """Hold background jobs back until the returned function runs them in the test's thread."""
    jobs = []
    monkeypatch.setattr(background.executor, "submit", lambda run_job, job: jobs.append(job))

    def run_jobs():
        while jobs:
            jobs.pop(0)()

    return run_jobs


@pytest.fixture
def set_rate_limit(settings):
    def set_limit(scope, request_count):
        settings.RATE_LIMITS = settings.RATE_LIMITS | {scope: (request_count, timedelta(minutes=1))}

    return set_limit


@pytest.fixture
def apple(settings):
    """Point the real gateway at a loopback server."""
    with AppleServer() as server:
        settings.APPLE_GATEWAY = "accounts.apple_gateway.AppleGateway"
        settings.APPLE_AUTH_URL = server.url
        settings.APPLE_CLIENT_ID = CLIENT_ID
        settings.APPLE_TEAM_ID = "TEAM123456"
        settings.APPLE_KEY_ID = "KEY1234567"
        settings.APPLE_PRIVATE_KEY = CLIENT_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ).decode()
        get_key_client.cache_clear()
        yield server
