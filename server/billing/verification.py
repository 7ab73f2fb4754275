"""What the receipt verifiers of all stores have in common."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import UTC, datetime
from decimal import Decimal

from django.conf import settings
from django.utils.module_loading import import_string
from rest_framework import status

from core.errors import ApiError


class InvalidReceiptError(ApiError):
    """The receipt proves no purchase. The app discards it."""

    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message)


class StoreUnavailableError(ApiError):
    """The receipt cannot be checked now. The app keeps it and retries."""

    def __init__(self, message: str) -> None:
        super().__init__("store_unavailable", message, status.HTTP_503_SERVICE_UNAVAILABLE)


@dataclass(frozen=True)
class VerifiedReceipt:
    # For a subscription, the id that all of its renewals share.
    transaction_id: str
    product_id: str
    purchased_at: datetime
    # The end of a subscription's period; None for the course.
    expires_at: datetime | None = None
    revoked_at: datetime | None = None
    price: Decimal | None = None
    currency: str = ""
    needs_acknowledgement: bool = False


class ReceiptVerifier(ABC):
    @abstractmethod
    def verify_receipt(self, product_id: str, receipt: str) -> VerifiedReceipt:
        """Raise `InvalidReceiptError` or `StoreUnavailableError` unless `receipt` is genuine."""

    def acknowledge_receipt(self, receipt: VerifiedReceipt) -> None:  # noqa: B027
        """Tell the store that `receipt` was granted. Most stores need no acknowledgement."""


def create_verifier(store: str) -> ReceiptVerifier:
    if store not in settings.RECEIPT_VERIFIERS:
        raise ApiError(
            "unknown_store", f"store is {store!r}; expected {list(settings.RECEIPT_VERIFIERS)}."
        )
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIERS[store])()
    return verifier


def parse_epoch_milliseconds(milliseconds: int | str) -> datetime:
    return datetime.fromtimestamp(int(milliseconds) / 1000, UTC)
