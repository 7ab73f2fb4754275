from datetime import UTC, datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


class InstantField(serializers.DateTimeField):
    """A UTC timestamp in the format of JavaScript's `Date.toISOString`.

    The fixed width lets the app compare and sort timestamps as strings.
    """

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MIN_INSTANT <= instant < MAX_INSTANT:
            raise serializers.ValidationError(
                f"Year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}."
            )
        return instant

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class ClockTimeField(serializers.TimeField):
    """A time of day as `HH:MM`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class IconField(serializers.RegexField):
    """The name of a MaterialCommunityIcons glyph."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^[a-z0-9-]+$", max_length=50, **kwargs)


class SyncedPayloadSerializer(serializers.Serializer[Any]):
    updatedAt = InstantField(source="updated_at")


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    fieldErrors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="Error codes by field path.",
    )


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(["ok"])


ERROR_RESPONSES = {"4XX": ErrorSerializer}
