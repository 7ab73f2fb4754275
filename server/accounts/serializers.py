from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers
from rest_framework.fields import get_error_detail

from accounts.models import User
from core.serializers import InstantField


class CredentialsSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)
    password = serializers.CharField(max_length=128, trim_whitespace=False)


class SignUpSerializer(CredentialsSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            validate_password(attrs["password"], User(email=attrs["email"]))
        except DjangoValidationError as error:
            raise serializers.ValidationError({"password": get_error_detail(error)}) from error
        return attrs


class AccessTokenSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class TokenPairSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    pass


class EntitlementSerializer(serializers.Serializer[Any]):
    tier = serializers.ChoiceField(["basic", "pro"])
    source = serializers.ChoiceField(["subscription", "course", "none"])  # type: ignore[assignment]
    expiresAt = InstantField(source="expires_at", allow_null=True)


class AccountSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField()
    entitlement = EntitlementSerializer()
