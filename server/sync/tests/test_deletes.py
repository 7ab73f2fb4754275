import pytest

from sync.tests.builders import (
    EARLIER,
    LATER,
    build_delete,
    build_edit,
    build_upsert,
    pull_change,
    push_ops,
)

LATEST = "2027-01-09T12:00:00.000Z"


def test_delete_wins_over_a_later_edit(api_client, child_id):
    op = build_upsert("routine", child_id)

    push_ops(api_client, op, build_delete(op, EARLIER))

    assert pull_change(api_client, op)["op"] == "delete"


@pytest.mark.parametrize("entity", ["child", "routine", "routineRun", "starTask", "reward"])
def test_delete_is_final(api_client, child_id, entity):
    op = build_upsert(entity, child_id)

    push_ops(api_client, op, build_delete(op), build_edit(op, updatedAt=LATEST))

    assert pull_change(api_client, op)["payload"] == {"updatedAt": LATER}


def test_greater_updated_at_revives_a_sleep_entry(api_client, child_id):
    op = build_upsert("sleepEntry", child_id)

    push_ops(api_client, op, build_delete(op), build_edit(op, updatedAt=LATEST))

    assert pull_change(api_client, op)["op"] == "upsert"


def test_replayed_delete_keeps_a_revived_sleep_entry(api_client, child_id):
    op = build_upsert("sleepEntry", child_id)
    push_ops(api_client, op, build_delete(op), build_edit(op, updatedAt=LATEST))

    assert push_ops(api_client, build_delete(op))["status"] == "superseded"


def test_deleted_child_takes_its_records(api_client):
    child_op = build_upsert("child")
    routine_op = build_upsert("routine", child_op["recordId"])

    push_ops(api_client, child_op, routine_op, build_delete(child_op))

    assert pull_change(api_client, routine_op) is None


def test_run_of_a_deleted_routine_is_accepted(api_client, child_id):
    routine_op = build_upsert("routine", child_id)
    run_op = build_upsert("routineRun", child_id, routineId=routine_op["recordId"])

    assert push_ops(api_client, routine_op, build_delete(routine_op), run_op)["status"] == "applied"
