import logging
import re
import traceback
from typing import Any

EMAIL_PATTERN = r"[^\s@<>'\"(),]{1,64}@[\w.-]+"
JWT_PATTERN = r"eyJ[\w-]+\.[\w-]+\.[\w-]*"
SECRET_PATTERN = re.compile(f"{EMAIL_PATTERN}|{JWT_PATTERN}")


class RedactingFormatter(logging.Formatter):
    """Keeps records, tokens and e-mail addresses out of the log.

    An exception is logged with its type and stack but not its message, because database and SMTP
    errors quote the values that caused them.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Another handler may have cached the complete traceback in `exc_text`.
        redacted_record = logging.makeLogRecord(vars(record) | {"exc_text": None})
        if isinstance(record.args, dict) and "exc" in record.args:
            # Celery puts the `repr` of a task's exception into the message.
            redacted_record.args = record.args | {"exc": "[redacted]"}
        return SECRET_PATTERN.sub("[redacted]", super().format(redacted_record))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        _, error, stack = exc_info
        cause = f" from {type(error.__cause__).__name__}" if error and error.__cause__ else ""
        return "".join(traceback.format_tb(stack)) + type(error).__name__ + cause
