"""Validates a request's ops, applies them in order and builds one result for each."""

from itertools import groupby
from typing import Any

from rest_framework.exceptions import ValidationError

from accounts.models import User
from core.errors import RecordRejectedError, format_validation_message
from core.serializers import SyncedPayloadSerializer
from sync.deletes import apply_deletes
from sync.entities import ENTITIES
from sync.ops import APPLIED, Op, Outcome
from sync.pull import load_current_versions
from sync.serializers import OpHeaderSerializer
from sync.upserts import apply_upserts


def push_ops(locked_user: User, raw_ops: list[dict[str, Any]]) -> list[dict[str, Any]]:
    # Building a serializer costs more than running it, so one instance validates all ops.
    header_serializer = OpHeaderSerializer()
    headers: dict[int, dict[str, Any]] = {}
    outcomes: dict[int, Outcome] = {}
    for index, raw_op in enumerate(raw_ops):
        try:
            headers[index] = header_serializer.run_validation(raw_op)
        except ValidationError as error:
            outcomes[index] = build_rejection(error)

    for (entity_name, op_type), indexes in groupby(
        headers, key=lambda index: (headers[index]["entity"], headers[index]["op"])
    ):
        group = {index: headers[index] for index in indexes}
        outcomes |= apply_group(locked_user, entity_name, op_type, group)

    results = [build_result(raw_op["id"], outcomes[index]) for index, raw_op in enumerate(raw_ops)]
    attach_server_records(locked_user, results, headers)
    return results


def apply_group(
    locked_user: User, entity_name: str, op_type: str, headers: dict[int, dict[str, Any]]
) -> dict[int, Outcome]:
    """Apply consecutive ops of one entity and type. `headers` and the result are keyed by index."""
    entity = ENTITIES[entity_name]
    is_upsert = op_type == "upsert"
    serializer = entity.serializer_class() if is_upsert else SyncedPayloadSerializer()
    ops: dict[int, Op] = {}
    outcomes: dict[int, Outcome] = {}
    for index, header in headers.items():
        try:
            ops[index] = Op(header["recordId"], serializer.run_validation(header["payload"]))
        except ValidationError as error:
            outcomes[index] = build_rejection(error)

    apply_ops = apply_upserts if is_upsert else apply_deletes
    outcomes.update(zip(ops, apply_ops(locked_user, entity, list(ops.values())), strict=True))
    return outcomes


def build_rejection(error: ValidationError) -> RecordRejectedError:
    return RecordRejectedError("invalid", format_validation_message(error))


def build_result(op_id: str, outcome: Outcome) -> dict[str, Any]:
    if isinstance(outcome, RecordRejectedError):
        return {"id": op_id, "status": "rejected", "code": outcome.code, "message": str(outcome)}
    return {"id": op_id, "status": outcome}


def attach_server_records(
    user: User, results: list[dict[str, Any]], headers: dict[int, dict[str, Any]]
) -> None:
    """Set `serverRecord` on every result whose op was not applied."""
    record_keys = {
        index: (header["entity"], str(header["recordId"]))
        for index, header in headers.items()
        if results[index]["status"] != APPLIED
    }
    versions = load_current_versions(user, set(record_keys.values()))
    for index, result in enumerate(results):
        if result["status"] != APPLIED:
            result["serverRecord"] = versions.get(record_keys[index]) if index in headers else None
