from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User
from accounts.passwords import replace_password, request_password_reset, reset_password
from accounts.serializers import (
    PasswordChangeSerializer,
    PasswordConfirmSerializer,
    PasswordResetSerializer,
    TokenPairSerializer,
    validate_new_password,
)
from accounts.sign_in_limits import clear_password_attempts, count_password_attempt
from accounts.tokens import SESSION_CLAIM, issue_tokens
from accounts.views import CredentialsView
from core.serializers import ERROR_RESPONSES
from core.views import validate_body


class PasswordResetView(CredentialsView):
    @extend_schema(request=PasswordResetSerializer, responses={204: None, **ERROR_RESPONSES})
    def post(self, request: Request) -> Response:
        """E-mail a reset code. The response does not tell whether the account exists."""
        request_password_reset(**validate_body(request, PasswordResetSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordConfirmView(CredentialsView):
    @extend_schema(
        request=PasswordConfirmSerializer, responses={200: TokenPairSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Set a password with an e-mailed code, revoke all sessions, and start a new one."""
        user = reset_password(**validate_body(request, PasswordConfirmSerializer))
        clear_password_attempts(request, user.email)
        return Response(issue_tokens(user))


class PasswordChangeView(APIView):
    @extend_schema(request=PasswordChangeSerializer, responses={204: None, **ERROR_RESPONSES})
    def post(self, request: Request) -> Response:
        """Change the password, and revoke every session except the caller's."""
        user = cast(User, request.user)
        body = validate_body(request, PasswordChangeSerializer)
        validate_new_password(body["password"], user.email)
        count_password_attempt(request, user.email)
        if not user.check_password(body["currentPassword"]):
            raise ValidationError(
                {"currentPassword": ["The password is incorrect."]}, code="password_incorrect"
            )
        clear_password_attempts(request, user.email)
        session_jti = cast(AccessToken, request.auth).get(SESSION_CLAIM)
        replace_password(user, body["password"], body["language"], kept_session_jti=session_jti)
        return Response(status=status.HTTP_204_NO_CONTENT)
