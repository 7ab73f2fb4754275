from datetime import datetime, timedelta
from decimal import Decimal

import jwt
import pytest

from accounts.tests.factories import UserFactory, build_client
from billing.tests.certificate_chain import VALIDITY, KeyPair, sign_transaction
from course.models import CourseEnrollment
from course.tests.builders import NOW

EXPIRES_AT = NOW + timedelta(days=30)


def to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


CLAIMS = {
    "bundleId": "app.moonstep",
    "environment": "Production",
    "productId": "pro_monthly",
    "transactionId": "2",
    "originalTransactionId": "1",
    "purchaseDate": to_milliseconds(NOW),
    "expiresDate": to_milliseconds(EXPIRES_AT),
    "signedDate": to_milliseconds(NOW),
}


@pytest.fixture
def root(settings, tmp_path):
    root = KeyPair("Root", is_ca=True)
    (tmp_path / "root.cer").write_bytes(root.der)
    settings.RECEIPT_VERIFIERS = {"app_store": "billing.app_store.AppStoreVerifier"}
    settings.APP_STORE_BUNDLE_ID = "app.moonstep"
    settings.APP_STORE_ROOT_CERTIFICATE_FILE = str(tmp_path / "root.cer")
    return root


def post_receipt(client, receipt, product_id="pro_monthly"):
    body = {"store": "app_store", "productId": product_id, "receipt": receipt, "timeZone": "UTC"}
    return client.post("/purchases", body).json()


def test_signed_subscription_grants_pro_until_its_expiry(api_client, root):
    entitlement = post_receipt(api_client, sign_transaction(CLAIMS, root))["entitlement"]

    assert entitlement["tier"] == "pro"
    assert datetime.fromisoformat(entitlement["expiresAt"]) == EXPIRES_AT


def test_course_takes_its_fee_from_the_transaction(api_client, root):
    claims = CLAIMS | {"productId": "course", "price": 79_990, "currency": "CHF"}

    post_receipt(api_client, sign_transaction(claims, root), "course")

    enrollment = CourseEnrollment.objects.get()
    assert (enrollment.fee, enrollment.fee_currency) == (Decimal("79.99"), "CHF")


@pytest.mark.parametrize("claim", ["expiresDate", "revocationDate"])
def test_expired_or_revoked_transaction_grants_nothing(api_client, root, claim):
    claims = CLAIMS | {claim: to_milliseconds(NOW - timedelta(seconds=1))}

    assert (
        post_receipt(api_client, sign_transaction(claims, root))["entitlement"]["tier"] == "basic"
    )


def test_renewal_belongs_to_the_account_of_the_original_transaction(api_client, root):
    post_receipt(build_client(UserFactory()), sign_transaction(CLAIMS, root))

    renewal = sign_transaction(CLAIMS | {"transactionId": "3"}, root)

    assert post_receipt(api_client, renewal)["code"] == "receipt_already_used"


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"bundleId": "app.other"}, id="other app"),
        pytest.param({"environment": "Sandbox"}, id="sandbox"),
        pytest.param({"productId": "pro_yearly"}, id="other product"),
        pytest.param({"expiresDate": None}, id="no expiry"),
        pytest.param({"signedDate": to_milliseconds(NOW + 2 * VALIDITY)}, id="expired chain"),
    ],
)
def test_unexpected_claim_is_refused(api_client, root, claims):
    receipt = sign_transaction(CLAIMS | claims, root)

    assert post_receipt(api_client, receipt)["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"leaf_marker": None}, id="leaf without marker"),
        pytest.param({"intermediate_marker": None}, id="intermediate without marker"),
        pytest.param({"is_intermediate_ca": False}, id="intermediate is no CA"),
        pytest.param({"signing_key": KeyPair("Other", is_ca=False).key}, id="other signing key"),
        pytest.param({"root": KeyPair("Root", is_ca=True)}, id="other root"),
    ],
)
def test_untrusted_signature_is_refused(api_client, root, options):
    receipt = sign_transaction(CLAIMS, **{"root": root} | options)

    assert post_receipt(api_client, receipt)["code"] == "invalid_receipt"


@pytest.mark.parametrize("x5c", [None, [], ["a", "b", "c"], [1, 2, 3]])
def test_malformed_chain_is_refused(api_client, root, x5c):
    receipt = jwt.encode(CLAIMS, None, "none", headers={"x5c": x5c})

    assert post_receipt(api_client, receipt)["code"] == "invalid_receipt"


def test_unsigned_transaction_with_a_trusted_chain_is_refused(api_client, root):
    x5c = jwt.get_unverified_header(sign_transaction(CLAIMS, root))["x5c"]

    receipt = jwt.encode(CLAIMS, None, "none", headers={"x5c": x5c})

    assert post_receipt(api_client, receipt)["code"] == "invalid_receipt"


def test_text_that_is_no_jws_is_refused(api_client, root):
    assert post_receipt(api_client, "receipt")["code"] == "invalid_receipt"
