from django.core.management import call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext

from sync.tests.builders import LATER, build_delete, build_edit, build_upsert, post_sync


def test_changes_start_after_the_cursor(api_client, child_id):
    cursor = post_sync(api_client)["cursor"]
    op = build_upsert("reward", child_id)

    changes = post_sync(api_client, op, cursor=cursor)["changes"]

    assert [change["recordId"] for change in changes] == [op["recordId"]]


def test_changes_are_paged(api_client, child_id):
    for _ in range(2):
        post_sync(api_client, *(build_upsert("reward", child_id) for _ in range(500)))

    first_page = post_sync(api_client)
    second_page = post_sync(api_client, cursor=first_page["cursor"])

    pages = [(len(page["changes"]), page["hasMore"]) for page in (first_page, second_page)]
    assert pages == [(1000, True), (1, False)]


def test_idle_sync_only_authenticates_and_counts_the_request(
    api_client, child_id, django_assert_num_queries
):
    state = post_sync(api_client)

    with django_assert_num_queries(2):
        post_sync(api_client, cursor=state["cursor"], epoch=state["epoch"])


def test_response_with_a_moved_cursor_carries_the_entitlement(api_client, child_id):
    assert post_sync(api_client)["entitlement"]["tier"] == "basic"


def test_stale_epoch_applies_no_op_and_resets_the_cursor(api_client, child_id):
    state = post_sync(api_client)
    call_command("rotate_sync_epoch")

    response = post_sync(
        api_client, build_upsert("child"), cursor=state["cursor"], epoch=state["epoch"]
    )

    assert (response["results"], response["cursor"]) == ([], 0)


def test_more_than_500_ops_are_refused(api_client):
    body = {"epoch": None, "cursor": 0, "ops": [build_upsert("child") for _ in range(501)]}

    assert api_client.post("/sync", body).status_code == 413


def test_cursor_passes_revisions_that_were_overwritten(api_client, settings):
    settings.SYNC_PAGE_SIZE = 1
    op = build_upsert("child")
    post_sync(api_client, op)
    post_sync(api_client, build_edit(op, updatedAt=LATER))

    page = post_sync(api_client)

    assert (page["changes"], page["cursor"], page["hasMore"]) == ([], 1, True)


def test_push_also_returns_changes_of_other_entities(api_client, child_id):
    deletion = build_delete(build_upsert("routine", child_id))
    post_sync(api_client, deletion)

    changes = post_sync(api_client, build_upsert("reward", child_id))["changes"]

    assert [change["entity"] for change in changes] == ["child", "routine", "reward"]


def test_query_count_does_not_grow_with_the_op_count(api_client, child_id):
    def count_queries(op_count):
        cursor = post_sync(api_client)["cursor"]
        ops = [build_upsert("reward", child_id) for _ in range(op_count)]
        with CaptureQueriesContext(connection) as queries:
            post_sync(api_client, *ops, cursor=cursor)
        return len(queries)

    assert count_queries(1) == count_queries(500)
