from typing import Any
from uuid import UUID

from routines.models import RoutineStep


def replace_steps(steps_by_routine_id: dict[UUID, list[dict[str, Any]]]) -> None:
    RoutineStep.objects.filter(routine_id__in=steps_by_routine_id).delete()
    RoutineStep.objects.bulk_create(
        RoutineStep(routine_id=routine_id, position=position, **step)
        for routine_id, steps in steps_by_routine_id.items()
        for position, step in enumerate(steps)
    )


def load_steps(routine_ids: list[UUID]) -> dict[UUID, list[RoutineStep]]:
    steps_by_routine_id: dict[UUID, list[RoutineStep]] = {
        routine_id: [] for routine_id in routine_ids
    }
    for step in RoutineStep.objects.filter(routine_id__in=routine_ids):
        steps_by_routine_id[step.routine_id].append(step)
    return steps_by_routine_id
