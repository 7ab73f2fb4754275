"""Accepts the receipts of the app's fake Billing: JSON with `transactionId` and `purchasedAt`."""

import json
from datetime import timedelta
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from billing.models import Product
from billing.verification import InvalidReceiptError, ReceiptVerifier, VerifiedReceipt
from core.serializers import InstantField

SUBSCRIPTION_PERIODS: dict[str, timedelta] = {
    Product.PRO_MONTHLY: timedelta(days=30),
    Product.PRO_YEARLY: timedelta(days=365),
}
COURSE_PRICE = Decimal(79)


class FakeReceiptSerializer(serializers.Serializer[Any]):
    transactionId = serializers.CharField(source="transaction_id")  # noqa: N815
    purchasedAt = InstantField(source="purchased_at")  # noqa: N815
    revokedAt = InstantField(source="revoked_at", required=False)  # noqa: N815


class FakeVerifier(ReceiptVerifier):
    def verify_receipt(self, product_id: str, receipt: str) -> VerifiedReceipt:
        try:
            fields = FakeReceiptSerializer().run_validation(json.loads(receipt))
        except (ValueError, serializers.ValidationError) as error:
            raise InvalidReceiptError(
                "receipt must be JSON with transactionId and purchasedAt."
            ) from error
        if product_id == Product.COURSE:
            return VerifiedReceipt(
                product_id=product_id, price=COURSE_PRICE, currency="EUR", **fields
            )
        expires_at = fields["purchased_at"] + SUBSCRIPTION_PERIODS[product_id]
        return VerifiedReceipt(product_id=product_id, expires_at=expires_at, **fields)
