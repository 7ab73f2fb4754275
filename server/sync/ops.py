"""Parsed ops and their results."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from core.errors import RecordRejectedError


@dataclass(frozen=True)
class Op:
    record_id: UUID
    # Validated payload values by model attribute.
    values: dict[str, Any]


# The status `applied` or `superseded`, or the reason for a rejection.
Outcome = str | RecordRejectedError

APPLIED = "applied"
SUPERSEDED = "superseded"
