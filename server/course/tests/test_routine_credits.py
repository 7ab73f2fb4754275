from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from course.tests.builders import (
    BERLIN,
    DEADLINE,
    NOW,
    PURCHASED_AT,
    build_run,
    buy_product,
    get_course,
    get_evening,
    sync_runs,
)
from sync.tests.builders import (
    LATER,
    build_delete,
    build_edit,
    build_upsert,
    create_child,
    post_sync,
    pull_change,
)


def count_routines(client):
    return get_course(client)["routinesCompleted"]


def test_sync_response_carries_the_raised_counter(api_client, active_course):
    response = sync_runs(api_client, get_evening(1))

    assert response["course"]["routinesCompleted"] == 1


def test_runs_on_two_days_count_although_a_clock_change_shortens_the_gap(api_client, active_course):
    sync_runs(
        api_client,
        datetime(2026, 3, 28, 20, 0, tzinfo=BERLIN),
        datetime(2026, 3, 29, 19, 30, tzinfo=BERLIN),
    )

    assert count_routines(api_client) == 2


def test_run_is_dated_in_the_time_zone_of_the_enrollment(api_client):
    new_york = ZoneInfo("America/New_York")
    buy_product(api_client, "course", time_zone=new_york.key)

    sync_runs(
        api_client,
        datetime(2026, 3, 10, 18, 0, tzinfo=new_york),
        datetime(2026, 3, 10, 20, 25, tzinfo=new_york),
    )

    assert count_routines(api_client) == 1


def test_runs_of_two_children_on_one_day_count_once(api_client, active_course):
    for child_id in [create_child(api_client), create_child(api_client)]:
        post_sync(api_client, build_run(child_id, get_evening(1)))

    assert count_routines(api_client) == 1


def test_aborted_run_does_not_count(api_client, active_course):
    post_sync(api_client, build_run(create_child(api_client), get_evening(1), status="aborted"))

    assert count_routines(api_client) == 0


@pytest.mark.parametrize(
    ("started_at", "expected_count"),
    [
        pytest.param(PURCHASED_AT - timedelta(seconds=1), 0, id="starts before the purchase"),
        pytest.param(PURCHASED_AT, 1, id="starts at the purchase"),
        pytest.param(DEADLINE - timedelta(minutes=21), 1, id="ends before the deadline"),
        pytest.param(DEADLINE - timedelta(minutes=20), 0, id="ends at the deadline"),
    ],
)
def test_run_must_lie_within_the_course_period(
    active_course, travel_to, started_at, expected_count
):
    client = travel_to(DEADLINE + timedelta(days=1))

    sync_runs(client, started_at)

    assert count_routines(client) == expected_count


def test_run_dated_in_the_future_does_not_count(api_client, active_course):
    sync_runs(api_client, NOW + timedelta(hours=1))

    assert count_routines(api_client) == 0


def test_run_counts_if_the_device_clock_is_a_minute_ahead(api_client, active_course):
    sync_runs(api_client, NOW - timedelta(minutes=19))

    assert count_routines(api_client) == 1


def test_run_synced_before_the_receipt_counts(api_client):
    sync_runs(api_client, get_evening(1))

    assert buy_product(api_client, "course")["course"]["routinesCompleted"] == 1


def test_credited_run_does_not_count_again_on_another_day(api_client, active_course):
    run = build_run(create_child(api_client), get_evening(1))
    post_sync(api_client, run)
    next_evening = get_evening(2).isoformat()

    post_sync(
        api_client, build_edit(run, startedAt=next_evening, endedAt=next_evening, updatedAt=LATER)
    )

    assert count_routines(api_client) == 1


@pytest.mark.parametrize("deleted_entity", ["child", "routine"])
def test_deletion_does_not_lower_the_counter(api_client, active_course, deleted_entity):
    child = build_upsert("child")
    routine = build_upsert("routine", child["recordId"])
    run = build_run(child["recordId"], get_evening(1), routineId=routine["recordId"])
    post_sync(api_client, child, routine, run)

    post_sync(api_client, build_delete({"child": child, "routine": routine}[deleted_entity]))

    assert count_routines(api_client) == 1


def test_only_the_credited_run_of_a_day_is_flagged(api_client, active_course):
    child_id = create_child(api_client)
    runs = [build_run(child_id, get_evening(1) + timedelta(hours=hour)) for hour in [0, 1]]

    post_sync(api_client, *runs)

    flags = [pull_change(api_client, run)["payload"]["countsForCourse"] for run in runs]
    assert flags == [True, False]


def test_device_receives_every_run_that_a_purchase_flags(api_client):
    cursor = sync_runs(api_client, get_evening(1), get_evening(2))["cursor"]

    buy_product(api_client, "course")

    changes = post_sync(api_client, cursor=cursor)["changes"]
    assert [change["payload"]["countsForCourse"] for change in changes] == [True, True]
