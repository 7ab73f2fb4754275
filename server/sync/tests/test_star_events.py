from sync.tests.builders import LATER, build_delete, build_edit, build_undo, build_upsert, push_ops


def build_event(child_id, delta):
    return build_upsert("starEvent", child_id, delta=delta)


def test_second_redemption_of_the_same_stars_is_rejected(api_client, child_id):
    push_ops(api_client, build_event(child_id, 5), build_event(child_id, -5))

    assert push_ops(api_client, build_event(child_id, -5))["code"] == "not_enough_stars"


def test_undo_of_a_spent_award_is_rejected(api_client, child_id):
    award = build_event(child_id, 5)

    result = push_ops(api_client, award, build_event(child_id, -5), build_undo(award))

    assert result["code"] == "not_enough_stars"


def test_award_is_undone_once(api_client, child_id):
    award = build_event(child_id, 2)
    push_ops(api_client, build_event(child_id, 5), award, build_undo(award))

    result = push_ops(api_client, build_edit(build_undo(award), updatedAt=LATER))

    assert result["status"] == "superseded"


def test_undo_needs_the_stored_event(api_client, child_id):
    assert push_ops(api_client, build_undo(build_event(child_id, -5)))["code"] == "not_found"


def test_event_cannot_be_deleted(api_client, child_id):
    award = build_event(child_id, 5)

    assert push_ops(api_client, award, build_delete(award))["status"] == "rejected"
