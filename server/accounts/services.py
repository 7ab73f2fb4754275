"""The account's revision counter, which orders all changes that `/sync` delivers."""

from accounts.models import User
from accounts.notifications import publish_revision_on_commit


def lock_account(user: User) -> User:
    """Return the current row of `user`, locked until the enclosing transaction ends."""
    return User.objects.select_for_update(no_key=True).get(pk=user.pk)


def increment_revision(locked_user: User, count: int = 1) -> range:
    """Reserve and return `count` revisions, and notify the account's devices on commit.

    `locked_user` must come from `lock_account`.
    """
    first_revision = locked_user.revision + 1
    locked_user.revision += count
    locked_user.save(update_fields=["revision"])
    publish_revision_on_commit(locked_user.pk, locked_user.revision)
    return range(first_revision, first_revision + count)
