"""Applies consecutive upserts of one entity with a constant number of queries."""

from datetime import datetime
from functools import cached_property
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from accounts.services import increment_revision
from children.models import Child
from core.errors import RecordRejectedError
from routines.models import Routine
from routines.services import replace_steps
from sleep.models import SleepEntry
from sleep.services import derive_sleep_entry_id
from stars.models import StarEvent
from stars.services import StarLedger
from sync.entities import Entity
from sync.models import Tombstone
from sync.ops import APPLIED, SUPERSEDED, Op, Outcome

# Model fields that an upsert of an existing record leaves as they are.
PRESERVED_FIELDS = {"id", "user", "child", "counts_for_course"}


def apply_upserts(locked_user: User, entity: Entity, ops: list[Op]) -> list[Outcome]:
    batch = UpsertBatch(locked_user, entity, ops)
    outcomes: list[Outcome] = []
    for op in ops:
        try:
            outcomes.append(batch.add_op(op))
        except RecordRejectedError as error:
            outcomes.append(error)
    batch.save_records()
    return outcomes


def collect_ids(ops: list[Op], attribute: str) -> set[UUID]:
    return {op.values[attribute] for op in ops if op.values.get(attribute) is not None}


class UpsertBatch:
    def __init__(self, locked_user: User, entity: Entity, ops: list[Op]) -> None:
        self.user = locked_user
        self.entity = entity
        record_ids = [op.record_id for op in ops]
        self.stored_records: dict[UUID, Any] = entity.model.objects.in_bulk(record_ids)
        self.accepted_records: dict[UUID, Any] = {}
        self.steps_by_routine_id: dict[UUID, list[dict[str, Any]]] = {}
        self.ops = ops

    # Each lookup below costs a query, so it runs only if an op needs it.

    @cached_property
    def deletion_times(self) -> dict[UUID, datetime]:
        if self.entity.is_immutable:
            return {}
        tombstones = self.filter_tombstones([op.record_id for op in self.ops])
        return dict(tombstones.values_list("record_id", "updated_at"))

    @cached_property
    def child_ids(self) -> set[UUID]:
        return set(Child.objects.filter(user=self.user).values_list("id", flat=True))

    @cached_property
    def foreign_ids(self) -> dict[str, set[UUID]]:
        """By attribute, the referenced ids that belong to another account."""
        return {
            attribute: set(
                model.objects.filter(id__in=referenced_ids)
                .exclude(user=self.user)
                .values_list("id", flat=True)
            )
            for attribute, model in self.entity.weak_references.items()
            if (referenced_ids := collect_ids(self.ops, attribute))
        }

    @cached_property
    def star_ledger(self) -> StarLedger:
        return StarLedger(self.user, collect_ids(self.ops, "reversed_event_id"))

    def filter_tombstones(self, record_ids: list[UUID]) -> QuerySet[Tombstone]:
        return Tombstone.objects.filter(
            user=self.user, entity=self.entity.name, record_id__in=record_ids
        )

    def add_op(self, op: Op) -> str:
        current = self.accepted_records.get(op.record_id) or self.stored_records.get(op.record_id)
        if current is not None and current.user_id != self.user.id:
            raise RecordRejectedError("not_found", "recordId: Not a record of this account.")
        if self.is_superseded(op, current):
            return SUPERSEDED
        self.validate_references(op, current)

        values = dict(op.values)
        if self.entity.model is Routine:
            self.steps_by_routine_id[op.record_id] = values.pop("steps")
        record = self.entity.model(id=op.record_id, user_id=self.user.id, **values)
        self.validate_record(record)
        self.accepted_records[op.record_id] = record
        return APPLIED

    def is_superseded(self, op: Op, current: Any) -> bool:
        updated_at = op.values["updated_at"]
        if current is not None:
            return bool(self.entity.is_immutable or updated_at <= current.updated_at)
        deleted_at = self.deletion_times.get(op.record_id)
        if deleted_at is None:
            return False
        return not (self.entity.is_revivable and updated_at > deleted_at)

    def validate_references(self, op: Op, current: Any) -> None:
        child_id = op.values.get("child_id")
        if child_id is not None and child_id not in self.child_ids:
            raise RecordRejectedError("child_not_found", "childId: No such child in this account.")
        if child_id is not None and current is not None and current.child_id != child_id:
            raise RecordRejectedError("invalid", "childId: Must not change.")
        for attribute, foreign_ids in self.foreign_ids.items():
            if op.values[attribute] in foreign_ids:
                field_name = attribute.replace("_id", "Id")
                raise RecordRejectedError(
                    "not_found", f"{field_name}: Not a record of this account."
                )

    def validate_record(self, record: Any) -> None:
        if isinstance(record, StarEvent):
            self.star_ledger.append_event(record)
        elif isinstance(record, SleepEntry) and record.id != derive_sleep_entry_id(
            record.child_id, record.night
        ):
            raise RecordRejectedError(
                "invalid", "recordId: Must be the UUIDv5 of night in namespace childId."
            )

    def save_records(self) -> None:
        if not self.accepted_records:
            return
        records = list(self.accepted_records.values())
        revisions = increment_revision(self.user, len(records))
        for record, revision in zip(records, revisions, strict=True):
            record.revision = revision

        model = self.entity.model
        # New records use a plain INSERT, so that a concurrent insert of the same id by another
        # account fails and is not overwritten.
        model.objects.bulk_create([row for row in records if row.id not in self.stored_records])
        model.objects.bulk_create(
            [row for row in records if row.id in self.stored_records],
            update_conflicts=True,
            unique_fields=["id"],
            update_fields={field.name for field in model._meta.concrete_fields} - PRESERVED_FIELDS,
        )
        if self.steps_by_routine_id:
            replace_steps(self.steps_by_routine_id)
        revived_ids = [
            row.id
            for row in records
            if row.id not in self.stored_records and row.id in self.deletion_times
        ]
        if revived_ids:
            self.filter_tombstones(revived_ids).delete()
