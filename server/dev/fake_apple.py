"""Replaces Apple's servers. The identity tokens still pass through the real verification."""

import re
from datetime import timedelta
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.utils import timezone
from jwt.algorithms import RSAAlgorithm

from accounts.apple_gateway import APPLE_ISSUER, AppleGateway, AppleSignInError, AppleTokens

# The app's fake builds a code as "<subject>:<SHA-256 of the nonce>".
CODE_PATTERN = re.compile(r"([a-z0-9-]{1,64}):([0-9a-f]{64})")


@cache
def get_private_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeAppleGateway(AppleGateway):
    def exchange_code(self, code: str) -> AppleTokens:
        match = CODE_PATTERN.fullmatch(code)
        if match is None:
            raise AppleSignInError(f"code must match {CODE_PATTERN.pattern}.")
        subject, nonce_hash = match.groups()
        claims = {
            "iss": APPLE_ISSUER,
            "aud": settings.APPLE_CLIENT_ID,
            "exp": timezone.now() + timedelta(minutes=10),
            "sub": subject,
            "nonce": nonce_hash,
            "email": f"{subject}@moonstep.test",
            "email_verified": True,
        }
        key = jwt.Key.load(get_private_key(), "RS256")
        return AppleTokens(jwt.encode(claims, key, "RS256"), "fake-refresh-token")

    def get_signing_key(self, identity_token: str) -> jwt.PyJWK:
        return jwt.PyJWK(RSAAlgorithm.to_jwk(get_private_key().public_key(), as_dict=True))

    def revoke_token(self, refresh_token: str) -> None:
        """The fake's tokens grant nothing, so there is nothing to revoke."""
