from typing import Any

from rest_framework import serializers

from children.serializers import ChildRecordPayloadSerializer
from core.serializers import InstantField


class UtcOffsetField(serializers.IntegerField):
    """Minutes east of UTC."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-12 * 60, max_value=14 * 60, **kwargs)


class SleepEntryPayloadSerializer(ChildRecordPayloadSerializer):
    night = serializers.DateField()
    bedtime = InstantField(allow_null=True)
    bedtimeUtcOffset = UtcOffsetField(source="bedtime_utc_offset", allow_null=True)
    onsetAt = InstantField(source="onset_at")
    onsetUtcOffset = UtcOffsetField(source="onset_utc_offset")
    wakeAt = InstantField(source="wake_at")
    wakeUtcOffset = UtcOffsetField(source="wake_utc_offset")
    wakings = serializers.IntegerField(min_value=0, max_value=20)
    quality = serializers.IntegerField(min_value=1, max_value=5, allow_null=True)
    note = serializers.CharField(max_length=500, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["bedtime"] is None) != (attrs["bedtime_utc_offset"] is None):
            raise serializers.ValidationError(
                {"bedtimeUtcOffset": "Must be null if and only if bedtime is null."}
            )
        if attrs["bedtime"] is not None and attrs["onset_at"] < attrs["bedtime"]:
            raise serializers.ValidationError({"onsetAt": "Must not be before bedtime."})
        if attrs["wake_at"] <= attrs["onset_at"]:
            raise serializers.ValidationError({"wakeAt": "Must be after onsetAt."})
        return attrs
