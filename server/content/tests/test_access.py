import pytest
from django.utils import timezone

pytestmark = pytest.mark.parametrize("url", ["/articles", "/quizzes"])


def test_requires_a_token(anonymous_client, url):
    assert anonymous_client.get(url).status_code == 401


def test_refuses_the_basic_tier(api_client, url):
    response = api_client.get(url)

    assert (response.status_code, response.data["code"]) == (403, "pro_required")


def test_refuses_an_expired_entitlement(api_client, entitlement, url):
    entitlement.expires_at = timezone.now()
    entitlement.save()

    assert api_client.get(url).status_code == 403
