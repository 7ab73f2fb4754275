import json

import pytest

from accounts.models import User
from sync.tests.builders import ENTITY_NAMES, build_upsert, post_sync, push_ops

MALFORMED_VALUES = [None, True, -1, 10**30, 1.5, "", "\x00", "\ud800", "x" * 501, [], [[]], {}]


def post_json(client, body):
    """Send `body` with ASCII escapes, the only way to transmit a lone surrogate."""
    return client.post("/sync", json.dumps(body), content_type="application/json")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"cursor": -1}, "cursor"),
        ({"epoch": "yesterday"}, "epoch"),
        ({"ops": {}}, "ops"),
        ({"ops": ["upsert"]}, "ops.0"),
        ({"ops": [{"id": "first"}]}, "ops.0.id"),
    ],
)
def test_malformed_envelope_names_the_field(api_client, overrides, expected_field):
    response = post_json(api_client, {"epoch": None, "cursor": 0, "ops": []} | overrides)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [expected_field])


@pytest.mark.parametrize("field", ["entity", "recordId", "op", "payload"])
def test_malformed_op_header_names_the_field(api_client, field):
    result = push_ops(api_client, build_upsert("child") | {field: "unknown"})

    assert result["message"].startswith(field)


@pytest.mark.parametrize("entity", ENTITY_NAMES)
def test_every_malformed_payload_gets_a_result(api_client, child_id, entity):
    op = build_upsert(entity, child_id)
    ops = [
        build_upsert(entity, child_id) | {"payload": op["payload"] | {field: value}}
        for field in op["payload"]
        for value in MALFORMED_VALUES
    ]

    response = post_json(api_client, {"epoch": None, "cursor": 0, "ops": ops})

    assert len(response.json()["results"]) == len(ops)


def test_account_deleted_after_authentication_gets_401(api_client, user):
    api_client.force_authenticate(user)
    User.objects.filter(pk=user.pk).delete()

    response = post_json(api_client, {"epoch": None, "cursor": 0, "ops": [build_upsert("child")]})

    assert response.status_code == 401


def test_record_cannot_move_to_another_child(api_client, child_id):
    sibling = build_upsert("child")
    op = build_upsert("reward", child_id)
    post_sync(api_client, sibling, op)

    moved = build_upsert(
        "reward", sibling["recordId"], op["recordId"], updatedAt="2030-01-01T00:00:00.000Z"
    )

    assert push_ops(api_client, moved)["message"] == "childId: Must not change."
