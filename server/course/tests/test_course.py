from datetime import datetime, timedelta

import pytest

from course.tests.builders import (
    DEADLINE,
    NOW,
    buy_product,
    get_course,
    get_evening,
    make_progress,
    pass_quizzes,
    sync_runs,
)
from sync.tests.builders import post_sync


def test_account_without_an_enrollment_gets_404(api_client):
    response = api_client.get("/course")

    assert (response.status_code, response.json()["code"]) == (404, "no_course")


def test_deadline_is_90_days_after_the_purchase(active_course):
    assert datetime.fromisoformat(active_course["deadline"]) == DEADLINE


@pytest.mark.parametrize(
    ("quiz_count", "routine_count", "expected_status"),
    [(7, 10, "completed"), (6, 10, "active"), (7, 9, "active")],
)
def test_completion_takes_7_quizzes_and_10_routines(
    api_client, active_course, quiz_count, routine_count, expected_status
):
    make_progress(api_client, quiz_count, routine_count)

    assert get_course(api_client)["status"] == expected_status


def test_course_with_6_routines_expires_at_the_deadline(api_client, active_course, travel_to):
    make_progress(api_client, quiz_count=7, routine_count=6)

    assert get_course(travel_to(DEADLINE))["status"] == "expired"


def test_completed_course_does_not_expire(completed_course, travel_to):
    assert get_course(travel_to(DEADLINE + timedelta(days=400)))["status"] == "completed"


@pytest.mark.parametrize(
    ("sync_day", "expected_status"), [(92, "completed"), (103, "completed"), (104, "expired")]
)
def test_tenth_run_on_day_89_counts_if_it_arrives_within_14_days_of_the_deadline(
    api_client, active_course, travel_to, sync_day, expected_status
):
    make_progress(api_client, quiz_count=7, routine_count=9)
    client = travel_to(get_evening(sync_day))

    sync_runs(client, get_evening(89))

    assert get_course(client)["status"] == expected_status


def test_seventh_pass_that_arrives_after_the_deadline_completes_the_course(
    api_client, active_course, travel_to
):
    make_progress(api_client, quiz_count=6, routine_count=10)
    client = travel_to(get_evening(92))

    pass_quizzes(client, 1, at=get_evening(89))

    assert get_course(client)["status"] == "completed"


def test_new_enrollment_refers_to_the_earlier_completed_one(
    api_client, active_course, completed_course
):
    course = buy_product(api_client, "course", NOW)["course"]

    assert (course["status"], course["earlierCompletion"]["id"]) == ("active", active_course["id"])


def test_recount_without_new_work_leaves_the_revision(api_client, completed_course):
    cursor = post_sync(api_client)["cursor"]

    get_course(api_client)

    assert post_sync(api_client)["cursor"] == cursor


@pytest.mark.parametrize(("provider", "course_id"), [("", ""), ("Sleep Ltd", ""), ("", "KU-1")])
def test_offer_has_no_certification_unless_provider_and_id_are_set(
    api_client, settings, provider, course_id
):
    settings.COURSE_PROVIDER, settings.COURSE_ID = provider, course_id

    assert api_client.get("/course/offer").json() == {"certification": None}


def test_offer_states_the_configured_certification(api_client, settings):
    settings.COURSE_PROVIDER, settings.COURSE_ID = "Sleep Ltd", "KU-1"

    certification = api_client.get("/course/offer").json()["certification"]

    assert certification == {"provider": "Sleep Ltd", "courseId": "KU-1"}
