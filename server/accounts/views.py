from typing import cast

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.deletion import delete_account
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
from accounts.sign_in_limits import (
    CredentialsThrottle,
    clear_password_attempts,
    count_password_attempt,
)
from accounts.tokens import issue_tokens, refresh_access_token, revoke_refresh_token
from core.errors import ApiError
from core.serializers import ERROR_RESPONSES, ErrorSerializer
from core.views import PublicView, validate_body


class CredentialsView(PublicView):
    """A public endpoint that checks a secret, hashes a password or sends an e-mail."""

    throttle_classes = [CredentialsThrottle]


class SignUpView(CredentialsView):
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


class SignInView(CredentialsView):
    @extend_schema(
        request=CredentialsSerializer, responses={200: TokenPairSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Exchange an e-mail address and a password for tokens."""
        credentials = validate_body(request, CredentialsSerializer)
        count_password_attempt(request, credentials["email"])
        user = authenticate(**credentials)
        if user is None:
            raise ApiError(
                "invalid_credentials",
                "email or password is incorrect.",
                status.HTTP_401_UNAUTHORIZED,
            )
        clear_password_attempts(request, user.email)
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

    @extend_schema(responses={204: None, 503: ErrorSerializer, **ERROR_RESPONSES})
    def delete(self, request: Request) -> Response:
        """Delete the account with all its rows and stored files."""
        delete_account(cast(User, request.user))
        return Response(status=status.HTTP_204_NO_CONTENT)
