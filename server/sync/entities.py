"""The record types that `/sync` replicates."""

from dataclasses import dataclass, field
from typing import Any

from children.models import Child
from children.serializers import ChildPayloadSerializer
from core.serializers import SyncedPayloadSerializer
from routines.models import Routine, RoutineRun
from routines.serializers import RoutinePayloadSerializer, RoutineRunPayloadSerializer
from sleep.models import SleepEntry
from sleep.serializers import SleepEntryPayloadSerializer
from stars.models import Reward, StarEvent, StarTask
from stars.serializers import (
    RewardPayloadSerializer,
    StarEventPayloadSerializer,
    StarTaskPayloadSerializer,
)


@dataclass(frozen=True)
class Entity:
    name: str
    # A concrete subclass of `SyncedModel`.
    model: Any
    serializer_class: type[SyncedPayloadSerializer]
    # Whether an upsert with a greater `updatedAt` overrides a deletion.
    is_revivable: bool = False
    # Whether records are append-only.
    is_immutable: bool = False
    # Models by attribute, for references whose target may have been deleted.
    weak_references: dict[str, Any] = field(default_factory=dict)


ENTITIES = {
    entity.name: entity
    for entity in [
        Entity("child", Child, ChildPayloadSerializer),
        Entity("routine", Routine, RoutinePayloadSerializer),
        Entity(
            "routineRun",
            RoutineRun,
            RoutineRunPayloadSerializer,
            weak_references={"routine_id": Routine},
        ),
        Entity("sleepEntry", SleepEntry, SleepEntryPayloadSerializer, is_revivable=True),
        Entity("starTask", StarTask, StarTaskPayloadSerializer),
        Entity("reward", Reward, RewardPayloadSerializer),
        Entity(
            "starEvent",
            StarEvent,
            StarEventPayloadSerializer,
            is_immutable=True,
            weak_references={"task_id": StarTask, "reward_id": Reward},
        ),
    ]
}
