from typing import cast

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.entitlements import get_entitlement
from accounts.models import User
from accounts.serializers import (
    AccessTokenSerializer,
    AccountSerializer,
    CredentialsSerializer,
    RefreshTokenSerializer,
    SignUpSerializer,
    TokenPairSerializer,
)
from accounts.tokens import issue_tokens, refresh_access_token, revoke_refresh_token
from core.errors import ApiError
from core.serializers import ERROR_RESPONSES
from core.views import PublicView, validate_body


class SignUpView(PublicView):
    @extend_schema(
        request=SignUpSerializer, responses={201: TokenPairSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Create an account."""
        credentials = validate_body(request, SignUpSerializer)
        try:
            with transaction.atomic():
                user = User.objects.create_user(credentials["email"], credentials["password"])
        except IntegrityError as error:
            raise ApiError(
                "email_taken", "email already has an account.", status.HTTP_409_CONFLICT
            ) from error
        return Response(issue_tokens(user), status.HTTP_201_CREATED)


class SignInView(PublicView):
    @extend_schema(
        request=CredentialsSerializer, responses={200: TokenPairSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Exchange an e-mail address and a password for tokens."""
        user = authenticate(**validate_body(request, CredentialsSerializer))
        if user is None:
            raise ApiError(
                "invalid_credentials",
                "email or password is incorrect.",
                status.HTTP_401_UNAUTHORIZED,
            )
        return Response(issue_tokens(user))


class RefreshView(PublicView):
    @extend_schema(
        request=RefreshTokenSerializer, responses={200: AccessTokenSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Issue a new access token."""
        body = validate_body(request, RefreshTokenSerializer)
        return Response({"access": refresh_access_token(body["refresh"])})


class SignOutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer, responses={204: None, **ERROR_RESPONSES})
    def post(self, request: Request) -> Response:
        """Revoke one device's refresh token."""
        revoke_refresh_token(validate_body(request, RefreshTokenSerializer)["refresh"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(responses={200: AccountSerializer, **ERROR_RESPONSES})
    def get(self, request: Request) -> Response:
        """Return the account's e-mail address and entitlement."""
        user = cast(User, request.user)
        account = {"email": user.email, "entitlement": get_entitlement(user)}
        return Response(AccountSerializer(account).data)
