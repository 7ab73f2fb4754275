from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Entitlement


def test_new_account_is_basic(api_client):
    entitlement = api_client.get("/account").json()["entitlement"]

    assert entitlement == {"tier": "basic", "source": "none", "expiresAt": None}


@pytest.mark.parametrize(("remaining_days", "expected_tier"), [(1, "pro"), (-1, "basic")])
def test_tier_follows_the_expiry(api_client, user, remaining_days, expected_tier):
    expires_at = timezone.now() + timedelta(days=remaining_days)
    Entitlement.objects.create(user=user, source="subscription", expires_at=expires_at)

    assert api_client.get("/account").json()["entitlement"]["tier"] == expected_tier


def test_request_without_token_is_refused(anonymous_client):
    assert anonymous_client.get("/account").status_code == 401
