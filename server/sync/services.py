from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.models import User
from accounts.services import lock_account
from course.services import update_credits
from sync.account_state import build_account_state
from sync.pull import load_changes
from sync.push import push_ops


def synchronize_account(
    user: User, epoch: UUID | None, cursor: int, ops: list[dict[str, Any]]
) -> dict[str, Any]:
    """Apply `ops`, and return the response body with the page of changes after `cursor`."""
    if epoch is not None and epoch != user.sync_epoch:
        # The ops may refer to records that the restored backup lacks. They get no result, so the
        # device keeps them and sends them again after those records.
        return build_response(user, cursor=0) | {"hasMore": True}
    if not ops and cursor == user.revision:
        return build_response(user, cursor)

    with transaction.atomic():
        locked_user = lock_account(user)
        results = push_ops(locked_user, ops)
        if ops:
            update_credits(locked_user)
        next_cursor = min(cursor + settings.SYNC_PAGE_SIZE, locked_user.revision)
        response = build_response(locked_user, next_cursor) | {"results": results}
        if next_cursor != cursor:
            entity_names = [op.get("entity") for op in ops]
            response["changes"] = load_changes(locked_user, cursor, next_cursor, entity_names)
            response |= build_account_state(locked_user)
        return response


def build_response(user: User, cursor: int) -> dict[str, Any]:
    return {
        "results": [],
        "changes": [],
        "epoch": str(user.sync_epoch),
        "cursor": cursor,
        "hasMore": cursor < user.revision,
    }
