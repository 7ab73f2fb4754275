import hashlib
from typing import Any

import jwt
from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils.module_loading import import_string
from rest_framework import status

from accounts.apple_gateway import APPLE_ISSUER, AppleGateway, AppleSignInError
from accounts.models import AppleIdentity, User
from core.errors import ApiError

# Apple's clock may be ahead of this server's, which would put `iat` in the future.
CLOCK_LEEWAY_SECONDS = 60


def create_gateway() -> AppleGateway:
    gateway: AppleGateway = import_string(settings.APPLE_GATEWAY)()
    return gateway


def verify_identity_token(gateway: AppleGateway, identity_token: str, nonce: str) -> dict[str, Any]:
    """Return the claims after checking signature, issuer, audience, expiry and `nonce`."""
    try:
        claims = jwt.decode(
            identity_token,
            gateway.get_signing_key(identity_token),
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=settings.APPLE_CLIENT_ID,
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWTError as error:
        raise AppleSignInError(f"The identity token is invalid: {error}") from error
    if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
        raise AppleSignInError("nonce does not match the identity token.")
    return claims


def create_apple_user(claims: dict[str, Any], refresh_token: str) -> User:
    # Apple sends `email_verified` as a boolean or as a string.
    if "email" not in claims or claims.get("email_verified") not in (True, "true"):
        raise ApiError("apple_email_missing", "The identity token has no verified email.")
    try:
        with transaction.atomic():
            user = User.objects.create_user(claims["email"], password=None)
            AppleIdentity.objects.create(
                subject=claims["sub"], user=user, refresh_token=refresh_token
            )
    except IntegrityError as error:
        raise ApiError(
            "apple_email_taken",
            "The email of the identity token belongs to another account.",
            status.HTTP_409_CONFLICT,
        ) from error
    return user


def sign_in_with_apple(code: str, nonce: str) -> User:
    """Return the account of the token's `sub`, created on first use. `email` never selects one."""
    if not settings.APPLE_CLIENT_ID:
        raise AppleSignInError("APPLE_CLIENT_ID is not configured.")
    gateway = create_gateway()
    tokens = gateway.exchange_code(code)
    claims = verify_identity_token(gateway, tokens.identity_token, nonce)

    identity = AppleIdentity.objects.filter(subject=claims["sub"]).first()
    if identity is None:
        return create_apple_user(claims, tokens.refresh_token)
    identity.refresh_token = tokens.refresh_token
    identity.save(update_fields=["refresh_token"])
    return identity.user


def revoke_apple_token(user: User) -> None:
    identity = AppleIdentity.objects.filter(user=user).first()
    if identity is not None and settings.APPLE_CLIENT_ID:
        create_gateway().revoke_token(identity.refresh_token)
