from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers
from rest_framework.fields import get_error_detail

from accounts.emails import LANGUAGES
from accounts.models import User
from core.serializers import InstantField


class AccountEmailField(serializers.EmailField):
    """An e-mail address, trimmed and in lower case."""

    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=128, trim_whitespace=False)


def validate_new_password(password: str, email: str) -> None:
    try:
        validate_password(password, User(email=email))
    except DjangoValidationError as error:
        raise serializers.ValidationError({"password": get_error_detail(error)}) from error


class CredentialsSerializer(serializers.Serializer[Any]):
    email = AccountEmailField()
    password = PasswordField()


class SignUpSerializer(CredentialsSerializer):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_new_password(attrs["password"], attrs["email"])
        return attrs


class EmailLanguageSerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(
        LANGUAGES, default="en", help_text="The language of the e-mail that the request causes."
    )


class PasswordResetSerializer(EmailLanguageSerializer):
    email = AccountEmailField()


class PasswordConfirmSerializer(SignUpSerializer, EmailLanguageSerializer):
    code = serializers.RegexField(r"^[0-9]{6}$")


class PasswordChangeSerializer(EmailLanguageSerializer):
    currentPassword = PasswordField()
    password = PasswordField()


class AccessTokenSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class TokenPairSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    pass


class AppleSignInSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=1000, help_text="Apple's authorization code.")
    nonce = serializers.CharField(
        max_length=200, help_text="The value whose SHA-256 the app sent to Apple."
    )


class AppleSessionSerializer(TokenPairSerializer):
    email = serializers.EmailField()
    isPasswordless = serializers.BooleanField()


class AppleCallbackSerializer(serializers.Serializer[Any]):
    state = serializers.CharField(max_length=200)
    code = serializers.CharField(max_length=1000, required=False)
    error = serializers.CharField(max_length=200, required=False)


class EntitlementSerializer(serializers.Serializer[Any]):
    tier = serializers.ChoiceField(["basic", "pro"])
    source = serializers.ChoiceField(["subscription", "course", "none"])  # type: ignore[assignment]
    expiresAt = InstantField(source="expires_at", allow_null=True)


class AccountSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField()
    entitlement = EntitlementSerializer()
