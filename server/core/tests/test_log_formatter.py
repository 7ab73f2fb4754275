import logging

import pytest
from django.db import IntegrityError
from rest_framework_simplejwt.tokens import AccessToken

from children.models import Child
from core.log_formatter import RedactingFormatter


def format_record(message, args=(), exc_info=None):
    record = logging.makeLogRecord({"msg": message, "args": args, "exc_info": exc_info})
    return RedactingFormatter().format(record)


def test_email_address_is_redacted():
    assert format_record("Refused <%s>.", ("ada+1@example.com",)) == "Refused <[redacted]>."


def test_token_is_redacted():
    assert format_record("Bearer %s", (AccessToken(),)) == "Bearer [redacted]"


def test_database_error_is_logged_without_the_row(db):
    child = Child(name="Mia")
    with pytest.raises(IntegrityError, match="Mia") as caught:
        child.save()

    log_text = format_record("Failed.", exc_info=(caught.type, caught.value, caught.tb))

    assert log_text.endswith("IntegrityError from NotNullViolation")
    assert "Mia" not in log_text


def test_exception_of_a_celery_task_is_redacted():
    args = {"name": "send_mail", "exc": "ValueError('Mia')"}

    assert format_record("%(name)s raised %(exc)s", args) == "send_mail raised [redacted]"
