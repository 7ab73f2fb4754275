from typing import Any

from rest_framework import serializers

from children.serializers import ChildRecordPayloadSerializer
from core.serializers import IconField, InstantField

MAX_TASK_STARS = 5
MAX_REWARD_COST = 100


class StarTaskPayloadSerializer(ChildRecordPayloadSerializer):
    title = serializers.CharField(max_length=40)
    icon = IconField()
    stars = serializers.IntegerField(min_value=1, max_value=MAX_TASK_STARS)


class RewardPayloadSerializer(ChildRecordPayloadSerializer):
    title = serializers.CharField(max_length=40)
    icon = IconField()
    cost = serializers.IntegerField(min_value=1, max_value=MAX_REWARD_COST)


class StarEventPayloadSerializer(ChildRecordPayloadSerializer):
    delta = serializers.IntegerField(min_value=-MAX_REWARD_COST, max_value=MAX_REWARD_COST)
    reason = serializers.CharField(max_length=40)
    taskId = serializers.UUIDField(source="task_id", allow_null=True)
    rewardId = serializers.UUIDField(source="reward_id", allow_null=True)
    reversedEventId = serializers.UUIDField(source="reversed_event_id", allow_null=True)
    at = InstantField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["delta"] == 0:
            raise serializers.ValidationError({"delta": "Must not be 0."})
        if attrs["reversed_event_id"] is not None:
            return attrs
        if attrs["task_id"] is not None and not 1 <= attrs["delta"] <= MAX_TASK_STARS:
            raise serializers.ValidationError(
                {"delta": f"Must be from 1 to {MAX_TASK_STARS} when taskId is set."}
            )
        if attrs["reward_id"] is not None and attrs["delta"] > 0:
            raise serializers.ValidationError({"delta": "Must be negative when rewardId is set."})
        return attrs
