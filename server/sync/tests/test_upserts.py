from uuid import uuid4

import pytest

from sync.tests.builders import (
    EARLIER,
    ENTITY_NAMES,
    LATER,
    build_edit,
    build_upsert,
    post_sync,
    pull_change,
    push_ops,
)


@pytest.mark.parametrize("entity", ENTITY_NAMES)
def test_payload_round_trips(api_client, child_id, entity):
    op = build_upsert(entity, child_id)
    push_ops(api_client, op)

    assert pull_change(api_client, op)["payload"] == op["payload"]


@pytest.mark.parametrize("entity", ENTITY_NAMES)
def test_replay_is_superseded(api_client, child_id, entity):
    op = build_upsert(entity, child_id)
    push_ops(api_client, op)

    assert push_ops(api_client, op)["status"] == "superseded"


def test_greater_updated_at_replaces_the_steps(api_client, child_id):
    op = build_upsert("routine", child_id)
    push_ops(api_client, op)
    expected_steps = op["payload"]["steps"][::-1]

    push_ops(api_client, build_edit(op, steps=expected_steps, updatedAt=LATER))

    assert pull_change(api_client, op)["payload"]["steps"] == expected_steps


def test_superseded_result_carries_the_server_record(api_client):
    op = build_upsert("child")

    result = push_ops(api_client, op, build_edit(op, name="Old", updatedAt=EARLIER))

    assert result["serverRecord"]["payload"] == op["payload"]


def test_invalid_op_does_not_block_the_next(api_client):
    response = post_sync(api_client, build_upsert("child", name=""), build_upsert("child"))

    assert [result["status"] for result in response["results"]] == ["rejected", "applied"]


@pytest.mark.parametrize(
    ("entity", "overrides", "expected_field"),
    [
        ("child", {"name": "🌙" * 31}, "name"),
        ("child", {"targetBedtime": "25:00"}, "targetBedtime"),
        ("child", {"createdAt": "0001-01-01T00:00:00Z"}, "createdAt"),
        ("routine", {"steps": []}, "steps"),
        ("routineRun", {"status": "running"}, "status"),
        ("sleepEntry", {"wakeAt": "2027-01-08T19:10:00.000Z"}, "wakeAt"),
        ("sleepEntry", {"onsetAt": "2027-01-08T18:50:00.000Z"}, "onsetAt"),
        ("sleepEntry", {"record_id": uuid4()}, "recordId"),
        ("starTask", {"stars": 6}, "stars"),
        ("reward", {"cost": -5}, "cost"),
        ("reward", {"cost": 0}, "cost"),
        ("reward", {"cost": 101}, "cost"),
    ],
)
def test_rejection_names_the_field(api_client, child_id, entity, overrides, expected_field):
    result = push_ops(api_client, build_upsert(entity, child_id, **overrides))

    assert result["message"].startswith(expected_field)


def test_name_length_counts_code_points_after_trimming(api_client):
    assert push_ops(api_client, build_upsert("child", name=f" {'🌙' * 30} "))["status"] == "applied"


def test_counts_for_course_from_the_app_is_ignored(api_client, child_id):
    op = build_upsert("routineRun", child_id, countsForCourse=True)
    push_ops(api_client, op)

    assert pull_change(api_client, op)["payload"]["countsForCourse"] is False
