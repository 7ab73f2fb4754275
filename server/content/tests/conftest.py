from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Entitlement
from content.editors import create_editor


@pytest.fixture
def entitlement(user):
    return Entitlement.objects.create(
        user=user, source="subscription", expires_at=timezone.now() + timedelta(days=1)
    )


@pytest.fixture
def pro_client(api_client, entitlement):
    return api_client


@pytest.fixture
def editor_client(client, db):
    client.force_login(create_editor("editor@example.com", None))
    return client
