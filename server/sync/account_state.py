"""The server-owned state that a `/sync` response carries when its cursor moves."""

from typing import Any

from accounts.entitlements import get_entitlement
from accounts.models import User
from accounts.serializers import EntitlementSerializer


def build_account_state(user: User) -> dict[str, Any]:
    return {"entitlement": EntitlementSerializer(get_entitlement(user)).data}
