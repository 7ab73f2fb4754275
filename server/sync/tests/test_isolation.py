"""Another account can neither read, change, delete nor attach to a record."""

import pytest

from accounts.tests.factories import UserFactory, build_client
from sync.tests.builders import (
    ENTITY_NAMES,
    LATER,
    build_delete,
    build_edit,
    build_undo,
    build_upsert,
    create_child,
    post_sync,
    pull_change,
    push_ops,
)

CHILD_RECORD_NAMES = [name for name in ENTITY_NAMES if name != "child"]


@pytest.fixture
def other_client(db):
    return build_client(UserFactory())


@pytest.fixture(params=ENTITY_NAMES)
def stored_op(request, api_client, child_id):
    op = build_upsert(request.param, child_id)
    push_ops(api_client, op)
    return op


def test_pull_omits_the_record(other_client, stored_op):
    # Revisions of its own make the other account's pull cover the record's revision.
    post_sync(other_client, *(build_upsert("child") for _ in range(3)))

    assert pull_change(other_client, stored_op) is None


def test_pull_omits_the_tombstone(api_client, other_client):
    op = build_delete(build_upsert("child"))
    push_ops(api_client, op)
    create_child(other_client)

    assert pull_change(other_client, op) is None


def test_replayed_op_does_not_reveal_the_record(other_client, stored_op):
    result = push_ops(other_client, stored_op)

    assert (result["status"], result["serverRecord"]) == ("rejected", None)


def test_edit_leaves_the_record_unchanged(api_client, other_client, stored_op):
    edit = build_edit(stored_op, updatedAt=LATER, childId=create_child(other_client))

    push_ops(other_client, edit)

    assert pull_change(api_client, stored_op)["payload"] == stored_op["payload"]


def test_delete_leaves_the_record_unchanged(api_client, other_client, stored_op):
    push_ops(other_client, build_delete(stored_op))

    assert pull_change(api_client, stored_op)["payload"] == stored_op["payload"]


@pytest.mark.parametrize("entity", ENTITY_NAMES)
def test_tombstone_does_not_block_the_record(api_client, other_client, child_id, entity):
    op = build_upsert(entity, child_id)
    push_ops(other_client, build_delete(op))

    assert push_ops(api_client, op)["status"] == "applied"


@pytest.mark.parametrize("entity", CHILD_RECORD_NAMES)
def test_record_cannot_attach_to_the_child(other_client, child_id, entity):
    assert push_ops(other_client, build_upsert(entity, child_id))["code"] == "child_not_found"


@pytest.mark.parametrize(
    ("target_entity", "entity", "field", "overrides"),
    [
        ("routine", "routineRun", "routineId", {}),
        ("starTask", "starEvent", "taskId", {}),
        ("reward", "starEvent", "rewardId", {"delta": -1}),
    ],
)
def test_record_cannot_refer_to_the_record(
    api_client, other_client, child_id, target_entity, entity, field, overrides
):
    target = build_upsert(target_entity, child_id)
    push_ops(api_client, target)
    reference = {field: target["recordId"]} | overrides

    result = push_ops(other_client, build_upsert(entity, create_child(other_client), **reference))

    assert result["message"] == f"{field}: Not a record of this account."


def test_star_event_cannot_be_undone(api_client, other_client, child_id):
    award = build_upsert("starEvent", child_id)
    push_ops(api_client, award)
    undo = build_edit(build_undo(award), childId=create_child(other_client))

    assert push_ops(other_client, undo)["code"] == "not_found"


@pytest.mark.parametrize("path", ["/sync", "/sync/ticket"])
def test_request_without_a_token_is_refused(anonymous_client, path):
    assert anonymous_client.post(path, {"epoch": None, "cursor": 0, "ops": []}).status_code == 401
