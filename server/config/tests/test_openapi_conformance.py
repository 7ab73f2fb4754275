"""Sends generated valid and invalid requests to every operation in the OpenAPI file."""

from zoneinfo import ZoneInfo

import pytest
import schemathesis
from django.conf import settings
from django.core.management import call_command
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from rest_framework_simplejwt.tokens import AccessToken
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.account_templates import ACCOUNT_TEMPLATES

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

django_application = get_wsgi_application()


def handle_request(environ, start_response):
    """Add the client address, which a WSGI server sets and Schemathesis does not."""
    return django_application(environ | {"REMOTE_ADDR": "127.0.0.1"}, start_response)


schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = handle_request


@pytest.fixture(autouse=True)
def keep_connection_open():
    """Keep the test's transaction across requests, as Django's test client does."""
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


@pytest.fixture
def course_user(user):
    """An account with a completed course, to which the gated endpoints return their content."""
    call_command("load_content")
    for apply_step in ACCOUNT_TEMPLATES["completed-course"]:
        apply_step(user, ZoneInfo("UTC"))
    return user


@schema.parametrize()
@hypothesis_settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, course_user):
    # The rollback keeps one example from deleting the account or using up a rate limit.
    with transaction.atomic():
        headers = {
            "Authorization": f"Bearer {AccessToken.for_user(course_user)}",
            # The WSGI transport of Schemathesis does not decompress responses.
            "Accept-Encoding": "identity",
        }
        case.call_and_validate(headers=headers, checks=CHECKS)
        transaction.set_rollback(True)
