from typing import Any

from rest_framework import serializers

from sync.entities import ENTITIES

MAX_OP_COUNT = 500


class SyncRequestSerializer(serializers.Serializer[Any]):
    """Validates the envelope. Each op is validated separately, so that it fails separately."""

    epoch = serializers.UUIDField(allow_null=True)
    cursor = serializers.IntegerField(min_value=0, max_value=2**53)
    ops = serializers.ListField(child=serializers.DictField())

    def validate_ops(self, ops: list[dict[str, Any]]) -> list[dict[str, Any]]:
        id_field = serializers.UUIDField()
        for index, op in enumerate(ops):
            try:
                op["id"] = str(id_field.run_validation(op.get("id")))
            except serializers.ValidationError as error:
                raise serializers.ValidationError({str(index): {"id": error.detail}}) from error
        return ops


class OpHeaderSerializer(serializers.Serializer[Any]):
    entity = serializers.ChoiceField(list(ENTITIES))
    recordId = serializers.UUIDField()
    op = serializers.ChoiceField(["upsert", "delete"])
    payload = serializers.DictField()


class SocketTicketSerializer(serializers.Serializer[Any]):
    ticket = serializers.CharField()
