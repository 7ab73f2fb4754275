from rest_framework import serializers

from core.serializers import ClockTimeField, InstantField, SyncedPayloadSerializer


class ChildPayloadSerializer(SyncedPayloadSerializer):
    name = serializers.CharField(max_length=30)
    birthDate = serializers.DateField(source="birth_date")
    targetBedtime = ClockTimeField(source="target_bedtime")
    planGoalBedtime = ClockTimeField(source="plan_goal_bedtime", allow_null=True)
    planStepStartedOn = serializers.DateField(source="plan_step_started_on", allow_null=True)
    createdAt = InstantField(source="created_at")


class ChildRecordPayloadSerializer(SyncedPayloadSerializer):
    childId = serializers.UUIDField(source="child_id")
