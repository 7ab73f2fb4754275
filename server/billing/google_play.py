"""Verifies and acknowledges a purchase token through the Google Play Developer API."""

import re
from datetime import datetime
from functools import partial
from http import HTTPStatus
from typing import Any

import requests
from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from billing.models import Product
from billing.verification import (
    InvalidReceiptError,
    ReceiptVerifier,
    StoreUnavailableError,
    VerifiedReceipt,
    parse_epoch_milliseconds,
)
from core.errors import ApiError

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# Three requests must fit into the app's timeout of 15 seconds.
REQUEST_TIMEOUT_SECONDS = 4
# A token becomes one segment of a URL path.
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

# Values of `purchaseState` and `acknowledgementState` in a ProductPurchase.
PURCHASED, CANCELED, PENDING = 0, 1, 2
UNACKNOWLEDGED = 0


class PurchasePendingError(ApiError):
    def __init__(self) -> None:
        super().__init__("purchase_pending", "The payment is pending.", HTTPStatus.TOO_EARLY)


class GooglePlayVerifier(ReceiptVerifier):
    def __init__(self) -> None:
        if not (settings.GOOGLE_PLAY_PACKAGE_NAME and settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE):
            raise StoreUnavailableError("Google Play is not configured on this server.")
        self.credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE, scopes=[SCOPE]
        )

    def verify_receipt(self, product_id: str, receipt: str) -> VerifiedReceipt:
        if not TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a purchase token.")
        if product_id == Product.COURSE:
            purchase = self.fetch_purchase(f"products/{product_id}/tokens/{receipt}")
            return parse_product_purchase(purchase, product_id, receipt)
        purchase = self.fetch_purchase(f"subscriptionsv2/tokens/{receipt}")
        return parse_subscription_purchase(purchase, product_id, receipt)

    def acknowledge_receipt(self, receipt: VerifiedReceipt) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        collection = "products" if receipt.product_id == Product.COURSE else "subscriptions"
        path = f"{collection}/{receipt.product_id}/tokens/{receipt.transaction_id}:acknowledge"
        response = self.send_request("POST", path)
        if not response.ok:
            raise StoreUnavailableError(f"The acknowledgement got status {response.status_code}.")

    def fetch_purchase(self, path: str) -> dict[str, Any]:
        response = self.send_request("GET", path)
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError(f"Google Play refused the token: {response.status_code}.")
        if not response.ok:
            raise StoreUnavailableError(f"Google Play returned status {response.status_code}.")
        purchase: dict[str, Any] = response.json()
        return purchase

    def send_request(self, method: str, path: str) -> requests.Response:
        url = (
            f"{settings.GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/"
            f"{settings.GOOGLE_PLAY_PACKAGE_NAME}/purchases/{path}"
        )
        try:
            if not self.credentials.valid:
                self.credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))
            headers = {"Authorization": f"Bearer {self.credentials.token}"}
            return requests.request(method, url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS)
        except (GoogleAuthError, requests.RequestException) as error:
            raise StoreUnavailableError(f"Google Play failed: {type(error).__name__}.") from error


def parse_product_purchase(
    purchase: dict[str, Any], product_id: str, token: str
) -> VerifiedReceipt:
    state = purchase["purchaseState"]
    if state == PENDING:
        raise PurchasePendingError
    return VerifiedReceipt(
        transaction_id=token,
        product_id=product_id,
        purchased_at=parse_epoch_milliseconds(purchase["purchaseTimeMillis"]),
        revoked_at=timezone.now() if state == CANCELED else None,
        needs_acknowledgement=(
            state == PURCHASED and purchase["acknowledgementState"] == UNACKNOWLEDGED
        ),
    )


def parse_subscription_purchase(
    purchase: dict[str, Any], product_id: str, token: str
) -> VerifiedReceipt:
    """A refunded, paused or unpaid subscription has an `expiryTime` in the past."""
    state = purchase["subscriptionState"]
    if state == "SUBSCRIPTION_STATE_PENDING":
        raise PurchasePendingError
    if state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
        raise InvalidReceiptError("The pending payment was cancelled.")
    line_items = {item["productId"]: item for item in purchase["lineItems"]}
    if product_id not in line_items:
        raise InvalidReceiptError(f"The token is for {list(line_items)}, not for {product_id}.")
    return VerifiedReceipt(
        transaction_id=token,
        product_id=product_id,
        purchased_at=datetime.fromisoformat(purchase["startTime"]),
        expires_at=datetime.fromisoformat(line_items[product_id]["expiryTime"]),
        needs_acknowledgement=(
            state == "SUBSCRIPTION_STATE_ACTIVE"
            and purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING"
        ),
    )
