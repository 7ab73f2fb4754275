from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from accounts.models import Entitlement, User


@dataclass(frozen=True)
class EntitlementState:
    tier: str
    source: str
    # In the Basic tier, the end of the last Pro period, or None if there was none.
    expires_at: datetime | None


def get_entitlement(user: User) -> EntitlementState:
    entitlement = Entitlement.objects.filter(user=user).first()
    if entitlement is None:
        return EntitlementState("basic", "none", None)
    if entitlement.expires_at <= timezone.now():
        return EntitlementState("basic", "none", entitlement.expires_at)
    return EntitlementState("pro", entitlement.source, entitlement.expires_at)


def set_entitlement(user: User, source: Entitlement.Source, expires_at: datetime) -> None:
    Entitlement.objects.update_or_create(
        user=user, defaults={"source": source, "expires_at": expires_at}
    )
