from urllib.parse import urlencode

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import FormParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.apple import sign_in_with_apple
from accounts.serializers import (
    AppleCallbackSerializer,
    AppleSessionSerializer,
    AppleSignInSerializer,
)
from accounts.tokens import issue_tokens
from accounts.views import CredentialsView
from core.serializers import ERROR_RESPONSES, ErrorSerializer
from core.views import PublicView, validate_body

APP_RETURN_URL = "moonstep://auth/apple"


class AppleSignInView(CredentialsView):
    @extend_schema(
        request=AppleSignInSerializer,
        responses={200: AppleSessionSerializer, 503: ErrorSerializer, **ERROR_RESPONSES},
    )
    def post(self, request: Request) -> Response:
        """Exchange Apple's authorization code for tokens."""
        user = sign_in_with_apple(**validate_body(request, AppleSignInSerializer))
        account = {"email": user.email, "isPasswordless": not user.has_usable_password()}
        return Response(issue_tokens(user) | account)


class AppleCallbackView(PublicView):
    parser_classes = [FormParser]

    @extend_schema(request=AppleCallbackSerializer, responses={303: None, **ERROR_RESPONSES})
    def post(self, request: Request) -> Response:
        """Forward Apple's `form_post` to the app. The code is useless without the app's nonce."""
        query = urlencode(validate_body(request, AppleCallbackSerializer))
        return Response(
            status=status.HTTP_303_SEE_OTHER, headers={"Location": f"{APP_RETURN_URL}?{query}"}
        )
