from django.core.management import call_command

from sync.tests.builders import build_upsert, post_sync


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


def test_idle_sync_runs_one_query(api_client, child_id, django_assert_num_queries):
    state = post_sync(api_client)

    with django_assert_num_queries(1):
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
