from datetime import datetime, timedelta
from functools import partial

import pytest

from accounts.tests.factories import UserFactory, build_client
from billing.models import StoreTransaction
from course.models import CourseEnrollment
from course.tests.builders import (
    DEADLINE,
    NOW,
    PURCHASED_AT,
    build_receipt,
    buy_product,
    get_evening,
    run_concurrently,
    sync_runs,
)
from sync.tests.builders import ENTITY_NAMES, build_upsert, create_child, post_sync, push_ops

MONTH = timedelta(days=30)
REVOKED_AT = (NOW - timedelta(minutes=1)).isoformat()


def get_entitlement(client):
    entitlement = client.get("/account").json()["entitlement"]
    expires_at = entitlement["expiresAt"] and datetime.fromisoformat(entitlement["expiresAt"])
    return entitlement["tier"], entitlement["source"], expires_at


def test_subscription_grants_pro_for_its_period(api_client):
    buy_product(api_client, "pro_monthly", NOW)

    assert get_entitlement(api_client) == ("pro", "subscription", NOW + MONTH)


def test_course_grants_pro_until_its_deadline_although_completed_early(
    api_client, completed_course
):
    assert get_entitlement(api_client) == ("pro", "course", DEADLINE)


def test_pro_ends_at_the_deadline(active_course, travel_to):
    assert get_entitlement(travel_to(DEADLINE)) == ("basic", "none", DEADLINE)


@pytest.mark.parametrize(
    ("product_ids", "expected_source"),
    [
        (["course", "pro_yearly"], "subscription"),
        (["pro_yearly", "course"], "subscription"),
        (["course", "pro_monthly"], "course"),
        (["pro_monthly", "course"], "course"),
    ],
)
def test_later_expiry_wins(api_client, product_ids, expected_source):
    for product_id in product_ids:
        buy_product(api_client, product_id, NOW)

    assert get_entitlement(api_client)[1] == expected_source


def test_restoring_changes_nothing(api_client):
    receipt = build_receipt("course")
    api_client.post("/purchases", receipt)
    state = post_sync(api_client)

    api_client.post("/purchases", receipt)

    assert post_sync(api_client) == state


@pytest.mark.parametrize("period_starts", [[NOW - MONTH, NOW], [NOW, NOW - MONTH]])
def test_latest_period_of_a_subscription_counts_in_either_order(api_client, period_starts):
    for period_start in period_starts:
        buy_product(api_client, "pro_monthly", period_start, transactionId="1")

    assert get_entitlement(api_client)[2] == NOW + MONTH


def test_second_course_is_granted_while_one_is_active(api_client, active_course):
    assert buy_product(api_client, "course", NOW)["course"]["id"] != active_course["id"]


@pytest.mark.parametrize("product_id", ["course", "pro_yearly"])
def test_receipt_of_another_account_grants_nothing(api_client, product_id):
    receipt = build_receipt(product_id)
    build_client(UserFactory()).post("/purchases", receipt)

    assert api_client.post("/purchases", receipt).json()["code"] == "receipt_already_used"
    assert get_entitlement(api_client)[0] == "basic"


def test_other_account_cannot_revoke_a_purchase(api_client):
    buy_product(api_client, "course", transactionId="1")

    revoked_receipt = build_receipt("course", transactionId="1", revokedAt=REVOKED_AT)
    build_client(UserFactory()).post("/purchases", revoked_receipt)

    assert get_entitlement(api_client)[0] == "pro"


@pytest.mark.django_db(transaction=True)
def test_concurrent_accounts_get_one_enrollment_from_one_receipt():
    receipt = build_receipt("course")
    clients = [build_client(UserFactory()) for _ in range(4)]

    responses = run_concurrently(
        [partial(client.post, "/purchases", receipt) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert CourseEnrollment.objects.count() == 1


def test_receipt_of_a_deleted_account_grants_nothing(api_client, user):
    receipt = build_receipt("course")
    api_client.post("/purchases", receipt)
    user.delete()

    response = build_client(UserFactory()).post("/purchases", receipt)

    assert response.json()["code"] == "receipt_already_used"


def test_transaction_id_is_stored_only_as_a_digest(api_client):
    buy_product(api_client, "course", transactionId="GPA.1234")

    assert "GPA.1234" not in str(StoreTransaction.objects.values().get())


def test_revoked_course_ends_pro_and_the_enrollment(api_client):
    buy_product(api_client, "course", transactionId="1")

    state = buy_product(api_client, "course", transactionId="1", revokedAt=REVOKED_AT)

    assert (state["entitlement"]["tier"], state["course"]) == ("basic", None)


def test_revoked_course_unflags_its_runs(api_client):
    buy_product(api_client, "course", transactionId="1")
    cursor = sync_runs(api_client, get_evening(1))["cursor"]

    buy_product(api_client, "course", transactionId="1", revokedAt=REVOKED_AT)

    [change] = post_sync(api_client, cursor=cursor)["changes"]
    assert change["payload"]["countsForCourse"] is False


def test_revoked_subscription_leaves_the_pro_of_the_course(api_client, active_course):
    buy_product(api_client, "pro_yearly", transactionId="1")

    buy_product(api_client, "pro_yearly", transactionId="1", revokedAt=REVOKED_AT)

    assert get_entitlement(api_client) == ("pro", "course", DEADLINE)


@pytest.mark.parametrize("product_id", ["course", "pro_yearly"])
def test_receipt_from_before_the_refund_grants_nothing(api_client, product_id):
    buy_product(api_client, product_id, transactionId="1", revokedAt=REVOKED_AT)

    state = buy_product(api_client, product_id, transactionId="1")

    assert (state["entitlement"]["tier"], state["course"]) == ("basic", None)


def test_refund_of_an_earlier_period_leaves_the_current_one(api_client):
    buy_product(api_client, "pro_monthly", NOW, transactionId="1")

    buy_product(api_client, "pro_monthly", PURCHASED_AT, transactionId="1", revokedAt=REVOKED_AT)

    assert get_entitlement(api_client)[0] == "pro"


def test_subscription_can_be_resumed_after_a_refund(api_client):
    buy_product(api_client, "pro_monthly", transactionId="1", revokedAt=REVOKED_AT)

    buy_product(api_client, "pro_monthly", NOW, transactionId="1")

    assert get_entitlement(api_client)[0] == "pro"


def test_unknown_time_zone_is_refused(api_client):
    response = api_client.post("/purchases", build_receipt("course", time_zone="Moon/Base"))

    assert list(response.json()["fieldErrors"]) == ["timeZone"]


@pytest.mark.parametrize("entity", ENTITY_NAMES)
def test_sync_accepts_every_entity_after_pro_has_expired(api_client, entity):
    buy_product(api_client, "pro_monthly")

    result = push_ops(api_client, build_upsert(entity, create_child(api_client)))

    assert result["status"] == "applied"
