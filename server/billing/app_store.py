"""Verifies a StoreKit 2 signed transaction (a JWS) without a network request."""

from base64 import b64decode
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import (
    Criticality,
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)
from django.conf import settings

from billing.models import Product
from billing.verification import (
    InvalidReceiptError,
    ReceiptVerifier,
    StoreUnavailableError,
    VerifiedReceipt,
    parse_epoch_milliseconds,
)

# Apple's root also issues developers' certificates. These extensions mark the App Store's own.
LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# What decoding raises for a header or payload with a missing or malformed value.
DECODING_ERRORS = (jwt.PyJWTError, KeyError, TypeError, ValueError, OverflowError, OSError)


class AppStoreVerifier(ReceiptVerifier):
    def __init__(self) -> None:
        if not (settings.APP_STORE_BUNDLE_ID and settings.APP_STORE_ROOT_CERTIFICATE_FILE):
            raise StoreUnavailableError("The App Store is not configured on this server.")
        root_path = Path(settings.APP_STORE_ROOT_CERTIFICATE_FILE)
        self.root = x509.load_der_x509_certificate(root_path.read_bytes())

    def verify_receipt(self, product_id: str, receipt: str) -> VerifiedReceipt:
        try:
            claims = self.verify_signature(receipt)
            validate_claims(claims, product_id)
            return parse_claims(claims)
        except VerificationError as error:
            raise InvalidReceiptError("x5c does not lead to the configured root.") from error
        except DECODING_ERRORS as error:
            raise InvalidReceiptError(f"receipt is no valid signed transaction: {error}") from error

    def verify_signature(self, receipt: str) -> dict[str, Any]:
        """Return the claims of `receipt`, if the App Store's certificate signed them."""
        unverified = jwt.decode_complete(receipt, options={"verify_signature": False})
        leaf, intermediate, _ = [
            x509.load_der_x509_certificate(b64decode(encoded_certificate))
            for encoded_certificate in unverified["header"]["x5c"]
        ]
        # A restored transaction can be older than the validity period of today's certificate.
        signed_at = parse_epoch_milliseconds(unverified["payload"]["signedDate"])
        self.verify_chain(leaf, intermediate, signed_at)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("The leaf certificate has no elliptic-curve key.")
        return jwt.decode(receipt, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])

    def verify_chain(
        self, leaf: x509.Certificate, intermediate: x509.Certificate, signed_at: datetime
    ) -> None:
        # The default policies are for TLS certificates, which these are not.
        ca_policy = ExtensionPolicy.permit_all().require_present(
            x509.BasicConstraints, Criticality.AGNOSTIC, None
        )
        chain_verifier = (
            PolicyBuilder()
            .store(Store([self.root]))
            .time(signed_at)
            .extension_policies(ca_policy=ca_policy, ee_policy=ExtensionPolicy.permit_all())
            .build_client_verifier()
        )
        chain = chain_verifier.verify(leaf, [intermediate]).chain
        if chain != [leaf, intermediate, self.root]:
            raise InvalidReceiptError("The leaf certificate is not issued by the intermediate.")
        for certificate, oid in [(leaf, LEAF_MARKER_OID), (intermediate, INTERMEDIATE_MARKER_OID)]:
            if all(extension.oid != oid for extension in certificate.extensions):
                raise InvalidReceiptError(f"x5c lacks the extension {oid.dotted_string}.")


def validate_claims(claims: dict[str, Any], product_id: str) -> None:
    accepted_values = {
        "bundleId": [settings.APP_STORE_BUNDLE_ID],
        "environment": settings.APP_STORE_ENVIRONMENTS,
        "productId": [product_id],
    }
    for name, values in accepted_values.items():
        if claims[name] not in values:
            raise InvalidReceiptError(f"{name} is {claims[name]!r}; expected one of {values}.")


def parse_claims(claims: dict[str, Any]) -> VerifiedReceipt:
    is_course = claims["productId"] == Product.COURSE
    revocation_date = claims.get("revocationDate")
    return VerifiedReceipt(
        transaction_id=claims["transactionId" if is_course else "originalTransactionId"],
        product_id=claims["productId"],
        purchased_at=parse_epoch_milliseconds(claims["purchaseDate"]),
        expires_at=None if is_course else parse_epoch_milliseconds(claims["expiresDate"]),
        revoked_at=parse_epoch_milliseconds(revocation_date) if revocation_date else None,
        # Apple states the price in thousandths of the currency unit.
        price=Decimal(claims["price"]) / 1000 if "price" in claims else None,
        currency=claims.get("currency", ""),
    )
