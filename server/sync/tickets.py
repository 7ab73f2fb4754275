"""Short-lived tokens that authenticate a WebSocket and are valid for nothing else."""

from datetime import timedelta

from django.core.signing import TimestampSigner

from accounts.models import User

TICKET_LIFETIME = timedelta(minutes=1)
TICKET_SALT = "sync.socket-ticket"


def issue_ticket(user: User) -> str:
    return TimestampSigner(salt=TICKET_SALT).sign(str(user.pk))


def verify_ticket(ticket: str) -> str:
    """Return the user id in `ticket`, or raise `BadSignature` if it is invalid or expired."""
    return TimestampSigner(salt=TICKET_SALT).unsign(ticket, max_age=TICKET_LIFETIME)
