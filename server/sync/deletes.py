from typing import Any

from accounts.models import User
from accounts.services import increment_revision
from core.errors import RecordRejectedError
from sync.entities import Entity
from sync.models import Tombstone
from sync.ops import APPLIED, SUPERSEDED, Op, Outcome


def apply_deletes(locked_user: User, entity: Entity, ops: list[Op]) -> list[Outcome]:
    return [apply_delete(locked_user, entity, op) for op in ops]


def apply_delete(locked_user: User, entity: Entity, op: Op) -> Outcome:
    """Delete a record and store its tombstone, also if the record never reached the server."""
    if entity.is_immutable:
        return RecordRejectedError("invalid", f"op: A {entity.name} cannot be deleted.")
    record = entity.model.objects.filter(id=op.record_id).first()
    if record is not None and record.user_id != locked_user.id:
        return RecordRejectedError("not_found", "recordId: Not a record of this account.")

    deleted_at = op.values["updated_at"]
    key: dict[str, Any] = {"user": locked_user, "entity": entity.name, "record_id": op.record_id}
    if Tombstone.objects.filter(**key, updated_at__gte=deleted_at).exists():
        return SUPERSEDED
    # A later write revives a revivable record in either order of arrival, so a replayed delete
    # cannot remove the revived record.
    if entity.is_revivable and record is not None and record.updated_at > deleted_at:
        return SUPERSEDED

    if record is not None:
        record.delete()
    [revision] = increment_revision(locked_user)
    Tombstone.objects.bulk_create(
        [Tombstone(**key, updated_at=deleted_at, revision=revision)],
        update_conflicts=True,
        unique_fields=list(key),
        update_fields=["updated_at", "revision"],
    )
    return APPLIED
