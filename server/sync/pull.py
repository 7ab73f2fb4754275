"""Reads stored records and tombstones as changes."""

from typing import Any

from django.db.models import Q

from accounts.models import User
from core.serializers import SyncedPayloadSerializer
from routines.models import Routine
from routines.services import load_steps
from sync.entities import ENTITIES, Entity
from sync.models import Tombstone

Change = dict[str, Any]


def load_changes(
    user: User, after_revision: int, last_revision: int, pushed_entity_names: list[Any]
) -> list[Change]:
    """Return the changes in the range, by revision.

    One revision numbers at most one change, so the search ends when every revision has its
    change. It starts with `pushed_entity_names`, whose writes usually fill the range.
    """
    condition = Q(user=user, revision__gt=after_revision, revision__lte=last_revision)
    changes_by_revision: dict[int, Change] = {}
    for name in sorted(ENTITIES, key=lambda name: name not in pushed_entity_names):
        changes_by_revision |= load_upserts(ENTITIES[name], condition)
        if len(changes_by_revision) == last_revision - after_revision:
            break
    else:
        changes_by_revision |= load_deletes(condition)
    return [changes_by_revision[revision] for revision in sorted(changes_by_revision)]


def load_current_versions(
    user: User, record_keys: set[tuple[str, str]]
) -> dict[tuple[str, str], Change]:
    """Return the stored record or tombstone for each `(entity, recordId)` that has one."""
    record_ids = {record_id for _, record_id in record_keys}
    changes: list[Change] = []
    for entity_name in {entity_name for entity_name, _ in record_keys}:
        changes += load_upserts(ENTITIES[entity_name], Q(user=user, id__in=record_ids)).values()
    if not record_keys <= {(change["entity"], change["recordId"]) for change in changes}:
        changes += load_deletes(Q(user=user, record_id__in=record_ids)).values()
    return {(change["entity"], change["recordId"]): change for change in changes}


def load_upserts(entity: Entity, condition: Q) -> dict[int, Change]:
    rows = list(entity.model.objects.filter(condition).values())
    if rows and entity.model is Routine:
        steps_by_routine_id = load_steps([row["id"] for row in rows])
        for row in rows:
            row["steps"] = steps_by_routine_id[row["id"]]
    serializer = entity.serializer_class()
    return {
        row["revision"]: {
            "entity": entity.name,
            "recordId": str(row["id"]),
            "op": "upsert",
            "payload": serializer.to_representation(row),
        }
        for row in rows
    }


def load_deletes(condition: Q) -> dict[int, Change]:
    serializer = SyncedPayloadSerializer()
    return {
        tombstone.revision: {
            "entity": tombstone.entity,
            "recordId": str(tombstone.record_id),
            "op": "delete",
            "payload": serializer.to_representation(tombstone),
        }
        for tombstone in Tombstone.objects.filter(condition)
    }
