"""Serializers that describe `/sync` in the OpenAPI file, with one variant for each entity."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from rest_framework import serializers

from accounts.serializers import EntitlementSerializer
from core.serializers import InstantField, SyncedPayloadSerializer
from course.serializers import CourseSerializer
from sync.entities import ENTITIES
from sync.serializers import MAX_OP_COUNT


def build_variant(
    name: str, entity_names: list[str], op_type: str, payload: Any, is_op: bool
) -> Any:
    fields: dict[str, Any] = {
        "entity": serializers.ChoiceField(entity_names),
        "recordId": serializers.UUIDField(),
        "op": serializers.ChoiceField([op_type]),
        "payload": payload,
    }
    if is_op:
        fields |= {"id": serializers.UUIDField(), "queuedAt": InstantField()}
    return inline_serializer(name, fields)


def build_union(name: str, *, is_op: bool, **options: Any) -> Any:
    variants = [
        build_variant(
            f"{entity.model.__name__}Upsert{name}",
            [entity.name],
            "upsert",
            entity.serializer_class(),
            is_op,
        )
        for entity in ENTITIES.values()
    ]
    variants.append(
        build_variant(f"Delete{name}", list(ENTITIES), "delete", SyncedPayloadSerializer(), is_op)
    )
    return PolymorphicProxySerializer(
        component_name=name, serializers=variants, resource_type_field_name=None, **options
    )


class SyncSerializer(serializers.Serializer[Any]):
    epoch = serializers.UUIDField(allow_null=True)
    cursor = serializers.IntegerField(min_value=0)
    ops = serializers.ListField(child=build_union("Op", is_op=True), max_length=MAX_OP_COUNT)


class OpResultSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(["applied", "superseded", "rejected"])
    code = serializers.CharField(required=False)
    message = serializers.CharField(required=False)
    serverRecord = build_union("Change", is_op=False, required=False, allow_null=True)


class SyncResponseSerializer(serializers.Serializer[Any]):
    results = OpResultSerializer(many=True)
    changes = serializers.ListField(child=build_union("Change", is_op=False))
    epoch = serializers.UUIDField()
    cursor = serializers.IntegerField()
    hasMore = serializers.BooleanField()
    entitlement = EntitlementSerializer(required=False)
    course = CourseSerializer(required=False, allow_null=True)
