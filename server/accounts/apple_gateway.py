"""The HTTP calls of Sign in with Apple. `settings.APPLE_GATEWAY` names the class in use."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

import jwt
import requests
from django.conf import settings
from django.utils import timezone
from rest_framework import status

from core.errors import ApiError

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
# A sign-in makes two calls, which together must end within the app's 15 s timeout.
TIMEOUT_SECONDS = 5


class AppleUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            "apple_unavailable", "Apple did not respond.", status.HTTP_503_SERVICE_UNAVAILABLE
        )


class AppleSignInError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__("apple_sign_in_failed", message, status.HTTP_401_UNAUTHORIZED)


@dataclass(frozen=True)
class AppleTokens:
    identity_token: str
    refresh_token: str


@cache
def get_key_client(url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(url, timeout=TIMEOUT_SECONDS)


def build_client_secret() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_CLIENT_ID,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + timedelta(minutes=5),
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", {"kid": settings.APPLE_KEY_ID})


def post_form(endpoint: str, fields: dict[str, str]) -> requests.Response:
    """Return Apple's 200 or 400 response. Any other result raises `AppleUnavailableError`."""
    credentials = {"client_id": settings.APPLE_CLIENT_ID, "client_secret": build_client_secret()}
    try:
        response = requests.post(
            f"{settings.APPLE_AUTH_URL}/{endpoint}", credentials | fields, timeout=TIMEOUT_SECONDS
        )
    except requests.RequestException as error:
        raise AppleUnavailableError from error
    if response.status_code == status.HTTP_400_BAD_REQUEST:
        logger.warning("Apple refused POST /auth/%s: %s", endpoint, response.text)
    elif response.status_code != status.HTTP_200_OK:
        raise AppleUnavailableError
    return response


class AppleGateway:
    def exchange_code(self, code: str) -> AppleTokens:
        """Exchange a single-use authorization code."""
        response = post_form(
            "token",
            {
                "grant_type": "authorization_code",
                "code": code,
                "redirect_uri": settings.APPLE_REDIRECT_URI,
            },
        )
        if not response.ok:
            raise AppleSignInError("Apple refused code.")
        body = response.json()
        return AppleTokens(body["id_token"], body["refresh_token"])

    def get_signing_key(self, identity_token: str) -> jwt.PyJWK:
        key_client = get_key_client(f"{settings.APPLE_AUTH_URL}/keys")
        try:
            return key_client.get_signing_key_from_jwt(identity_token)
        except jwt.PyJWKClientConnectionError as error:
            raise AppleUnavailableError from error

    def revoke_token(self, refresh_token: str) -> None:
        """Revoke `refresh_token`. A refusal is only logged, because a retry would not change it."""
        post_form("revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})
