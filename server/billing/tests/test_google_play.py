import json
import socket
from datetime import datetime, timedelta
from threading import Thread

import pytest

from accounts.tests.factories import UserFactory, build_client
from billing.tests.fake_google_play import FakeGooglePlay
from course.tests.builders import NOW, PURCHASED_AT

TOKEN = "abc.DEF-123_x"
COURSE_PATH = f"products/course/tokens/{TOKEN}"
SUBSCRIPTION_PATH = f"subscriptionsv2/tokens/{TOKEN}"
EXPIRES_AT = NOW + timedelta(days=30)


@pytest.fixture(autouse=True)
def loopback_only(monkeypatch):
    """Fail before a name lookup for any host but the test's own server."""
    resolve_address = socket.getaddrinfo

    def resolve_loopback_address(host, *arguments, **options):
        assert host in {"127.0.0.1", "localhost"}, f"The test addressed {host}."
        return resolve_address(host, *arguments, **options)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_loopback_address)


@pytest.fixture
def google_play(settings, tmp_path):
    with FakeGooglePlay() as server:
        (tmp_path / "account.json").write_text(json.dumps(server.build_service_account()))
        settings.RECEIPT_VERIFIERS = {"google_play": "billing.google_play.GooglePlayVerifier"}
        settings.GOOGLE_PLAY_API_URL = server.url
        settings.GOOGLE_PLAY_PACKAGE_NAME = "app.moonstep"
        settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = str(tmp_path / "account.json")
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


def set_course(server, **fields):
    purchase = {
        "purchaseState": 0,
        "acknowledgementState": 0,
        "purchaseTimeMillis": str(int(PURCHASED_AT.timestamp() * 1000)),
    }
    server.responses[COURSE_PATH] = (200, purchase | fields)
    server.responses[f"{COURSE_PATH}:acknowledge"] = (200, {})


def set_subscription(server, state="ACTIVE", expires_at=EXPIRES_AT):
    purchase = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "startTime": "2026-03-01T11:00:00.123456789Z",
        "lineItems": [{"productId": "pro_monthly", "expiryTime": expires_at.isoformat()}],
    }
    server.responses[SUBSCRIPTION_PATH] = (200, purchase)
    server.responses[f"subscriptions/pro_monthly/tokens/{TOKEN}:acknowledge"] = (200, {})


def post_token(client, product_id, token=TOKEN):
    body = {"store": "google_play", "productId": product_id, "receipt": token, "timeZone": "UTC"}
    return client.post("/purchases", body).json()


def count_acknowledgements(server):
    return sum(path.endswith(":acknowledge") for path in server.requested_paths)


def test_course_starts_at_the_purchase_time(api_client, google_play):
    set_course(google_play)

    course = post_token(api_client, "course")["course"]

    assert datetime.fromisoformat(course["purchasedAt"]) == PURCHASED_AT


@pytest.mark.parametrize("product_id", ["course", "pro_monthly"])
def test_granted_purchase_is_acknowledged(api_client, google_play, product_id):
    set_course(google_play)
    set_subscription(google_play)

    assert post_token(api_client, product_id)["entitlement"]["tier"] == "pro"
    assert count_acknowledgements(google_play) == 1


def test_acknowledged_purchase_is_not_acknowledged_again(api_client, google_play):
    set_course(google_play, acknowledgementState=1)

    post_token(api_client, "course")

    assert count_acknowledgements(google_play) == 0


def test_retry_repeats_a_failed_acknowledgement(api_client, google_play):
    set_course(google_play)
    google_play.responses[f"{COURSE_PATH}:acknowledge"] = (500, {})
    assert post_token(api_client, "course")["code"] == "store_unavailable"
    set_course(google_play)

    post_token(api_client, "course")

    assert count_acknowledgements(google_play) == 2


def test_token_of_another_account_is_refused(api_client, google_play):
    set_course(google_play)
    post_token(build_client(UserFactory()), "course")

    assert post_token(api_client, "course")["code"] == "receipt_already_used"


def test_renewal_extends_the_subscription(api_client, google_play):
    set_subscription(google_play, expires_at=NOW)
    post_token(api_client, "pro_monthly")
    set_subscription(google_play)

    entitlement = post_token(api_client, "pro_monthly")["entitlement"]

    assert datetime.fromisoformat(entitlement["expiresAt"]) == EXPIRES_AT


def test_refunded_subscription_ends_pro(api_client, google_play):
    set_subscription(google_play)
    post_token(api_client, "pro_monthly")
    set_subscription(google_play, "EXPIRED", expires_at=NOW - timedelta(hours=1))

    assert post_token(api_client, "pro_monthly")["entitlement"]["tier"] == "basic"


def test_refunded_course_ends_the_enrollment(api_client, google_play):
    set_course(google_play)
    post_token(api_client, "course")
    set_course(google_play, purchaseState=1)

    assert post_token(api_client, "course")["course"] is None


@pytest.mark.parametrize("product_id", ["course", "pro_monthly"])
def test_pending_payment_is_not_granted(api_client, google_play, product_id):
    set_course(google_play, purchaseState=2)
    set_subscription(google_play, "PENDING")

    assert post_token(api_client, product_id)["code"] == "purchase_pending"


def test_token_of_another_product_is_refused(api_client, google_play):
    set_subscription(google_play)

    assert post_token(api_client, "pro_yearly")["code"] == "invalid_receipt"


def test_unknown_token_is_refused(api_client, google_play):
    assert post_token(api_client, "course")["code"] == "invalid_receipt"


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a:acknowledge"])
def test_token_with_url_syntax_is_not_sent(api_client, google_play, token):
    assert post_token(api_client, "course", token)["code"] == "invalid_receipt"
    assert google_play.requested_paths == []


@pytest.mark.parametrize(
    ("path", "status"), [(COURSE_PATH, 503), (COURSE_PATH, 403), ("/token", 400)]
)
def test_failure_of_google_is_temporary(api_client, google_play, path, status):
    google_play.responses[path] = (status, {"error": "failure"})

    assert post_token(api_client, "course")["code"] == "store_unavailable"
