from typing import Any

from rest_framework import serializers

from children.serializers import ChildRecordPayloadSerializer
from core.serializers import IconField, InstantField
from routines.models import RoutineRun

MAX_STEP_COUNT = 20


class RoutineStepSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="step_id")
    title = serializers.CharField(max_length=40)
    icon = IconField()
    catalogKey = serializers.CharField(source="catalog_key", max_length=30, allow_null=True)
    timerMinutes = serializers.IntegerField(
        source="timer_minutes", min_value=1, max_value=60, allow_null=True
    )


class RoutinePayloadSerializer(ChildRecordPayloadSerializer):
    name = serializers.CharField(max_length=40)
    isArchived = serializers.BooleanField(source="is_archived")
    createdAt = InstantField(source="created_at")
    steps = serializers.ListSerializer[Any](
        child=RoutineStepSerializer(), min_length=1, max_length=MAX_STEP_COUNT
    )

    def validate_steps(self, steps: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({step["step_id"] for step in steps}) < len(steps):
            raise serializers.ValidationError("Each step needs a distinct id.")
        return steps


class RoutineRunPayloadSerializer(ChildRecordPayloadSerializer):
    routineId = serializers.UUIDField(source="routine_id")
    startedAt = InstantField(source="started_at")
    endedAt = InstantField(source="ended_at")
    status = serializers.ChoiceField(RoutineRun.Status.values)
    stepsDone = serializers.IntegerField(source="steps_done", min_value=0, max_value=MAX_STEP_COUNT)
    countsForCourse = serializers.BooleanField(source="counts_for_course", read_only=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["ended_at"] < attrs["started_at"]:
            raise serializers.ValidationError({"endedAt": "Must not be before startedAt."})
        return attrs
