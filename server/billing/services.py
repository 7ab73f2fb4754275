"""Turns verified receipts into purchases, enrollments and the entitlement."""

from hashlib import sha256

from django.db import transaction
from rest_framework import status

from accounts.entitlements import set_entitlement
from accounts.models import Entitlement, User
from accounts.services import increment_revision, lock_account
from billing.models import Product, Purchase, StoreTransaction
from billing.verification import VerifiedReceipt, create_verifier
from core.errors import ApiError
from course.models import COURSE_DURATION, CourseEnrollment
from course.services import delete_enrollment, update_credits


def redeem_receipt(user: User, store: str, product_id: str, receipt: str, time_zone: str) -> None:
    """Verify `receipt` and apply it. Idempotent, so the app can repeat it after any failure."""
    verifier = create_verifier(store)
    verified_receipt = verifier.verify_receipt(product_id, receipt)
    with transaction.atomic():
        apply_receipt(lock_account(user), store, verified_receipt, time_zone)
    if verified_receipt.needs_acknowledgement:
        verifier.acknowledge_receipt(verified_receipt)


def apply_receipt(locked_user: User, store: str, receipt: VerifiedReceipt, time_zone: str) -> None:
    digest = sha256(f"{store}:{receipt.transaction_id}".encode()).hexdigest()
    # The primary key makes one of two accounts that send the same receipt wait for the other.
    store_transaction, is_new = StoreTransaction.objects.get_or_create(digest=digest)
    if is_new:
        purchase = create_purchase(locked_user, store_transaction, receipt, time_zone)
    else:
        purchase = get_purchase(locked_user, store_transaction)
        if not is_newer_state(receipt, purchase):
            return

    if receipt.expires_at is not None:
        purchase.purchased_at = receipt.purchased_at
        purchase.expires_at = receipt.expires_at
    purchase.revoked_at = receipt.revoked_at
    purchase.save()
    if purchase.revoked_at is not None and purchase.enrollment is not None:
        delete_enrollment(locked_user, purchase.enrollment)
    update_entitlement(locked_user)
    update_credits(locked_user)
    increment_revision(locked_user)


def create_purchase(
    user: User, store_transaction: StoreTransaction, receipt: VerifiedReceipt, time_zone: str
) -> Purchase:
    expires_at = receipt.expires_at or receipt.purchased_at + COURSE_DURATION
    enrollment = None
    if receipt.product_id == Product.COURSE:
        enrollment = CourseEnrollment.objects.create(
            user=user,
            purchased_at=receipt.purchased_at,
            deadline=expires_at,
            time_zone=time_zone,
            fee=receipt.price,
            fee_currency=receipt.currency,
        )
    return Purchase.objects.create(
        transaction=store_transaction,
        user=user,
        product_id=receipt.product_id,
        purchased_at=receipt.purchased_at,
        expires_at=expires_at,
        enrollment=enrollment,
    )


def get_purchase(user: User, store_transaction: StoreTransaction) -> Purchase:
    purchase = Purchase.objects.filter(transaction=store_transaction, user=user).first()
    if purchase is None:
        raise ApiError(
            "receipt_already_used",
            "The transaction was granted to another account.",
            status.HTTP_409_CONFLICT,
        )
    return purchase


def is_newer_state(receipt: VerifiedReceipt, purchase: Purchase) -> bool:
    """Return whether `receipt` changes `purchase`. A replay never undoes a renewal or a refund."""
    is_subscription = receipt.expires_at is not None
    if is_subscription and receipt.purchased_at != purchase.purchased_at:
        return receipt.purchased_at > purchase.purchased_at
    if purchase.revoked_at is not None:
        return False
    has_new_expiry = is_subscription and receipt.expires_at != purchase.expires_at
    return has_new_expiry or receipt.revoked_at is not None


def update_entitlement(user: User) -> None:
    latest = max(Purchase.objects.filter(user=user), key=lambda purchase: purchase.ends_at)
    is_course = latest.product_id == Product.COURSE
    source = Entitlement.Source.COURSE if is_course else Entitlement.Source.SUBSCRIPTION
    set_entitlement(user, source, latest.ends_at)
