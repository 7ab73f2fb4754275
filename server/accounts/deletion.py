from django.db import transaction

from accounts.apple import revoke_apple_token
from accounts.models import User
from accounts.services import lock_account
from core.rate_limits import delete_subject_counters


def delete_account(user: User) -> None:
    """Delete `user` with everything that cascades from it.

    The Apple token is revoked first: while Apple is unreachable, the account and the token remain
    for a retry.
    """
    revoke_apple_token(user)
    with transaction.atomic():
        # The lock keeps a concurrent `/sync` from adding rows during the deletion.
        lock_account(user).delete()
        delete_subject_counters(str(user.pk))
        delete_subject_counters(user.email)
