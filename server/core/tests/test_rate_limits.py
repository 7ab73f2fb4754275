from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.exceptions import Throttled

from core.models import RateLimitCounter
from core.rate_limits import count_request
from core.throttles import get_client_network

REQUEST_LIMIT = 3


@pytest.fixture(autouse=True)
def lower_account_limit(settings):
    limit = (REQUEST_LIMIT, timedelta(minutes=1))
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"account": limit}


@pytest.fixture
def throttled_client(api_client):
    for _ in range(REQUEST_LIMIT):
        api_client.get("/account")
    return api_client


def test_request_above_the_limit_gets_a_429(throttled_client):
    response = throttled_client.get("/account")

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_429_says_when_to_retry(throttled_client):
    assert 0 < int(throttled_client.get("/account")["Retry-After"]) <= 60


def test_limit_ends_with_its_window(throttled_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    assert throttled_client.get("/account").status_code == 200


def test_limit_holds_across_database_connections(transactional_db):
    def is_allowed(_):
        try:
            count_request("account", "subject")
        except Throttled:
            return False
        finally:
            connection.close()
        return True

    with ThreadPoolExecutor(max_workers=4) as executor:
        assert sum(executor.map(is_allowed, range(20))) == REQUEST_LIMIT


def test_public_request_deletes_expired_counters(throttled_client, anonymous_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    anonymous_client.post("/auth/refresh", {})

    assert not RateLimitCounter.objects.filter(scope="account").exists()


def test_idle_sync_makes_two_queries(api_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        api_client.post("/sync", {"epoch": None, "cursor": 0, "ops": []})


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected"),
    [
        (0, "203.0.113.9", "192.0.2.1"),
        (1, "", "192.0.2.1"),
        (1, "203.0.113.9", "203.0.113.9"),
        (1, "198.51.100.7, 203.0.113.9", "203.0.113.9"),
        (2, "198.51.100.7, 203.0.113.9, 192.0.2.2", "203.0.113.9"),
        (1, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        (1, "::ffff:203.0.113.9", "203.0.113.9"),
    ],
)
def test_client_network_follows_the_proxy_count(rf, settings, proxy_count, forwarded_for, expected):
    settings.TRUSTED_PROXY_COUNT = proxy_count
    request = rf.get("/", REMOTE_ADDR="192.0.2.1", HTTP_X_FORWARDED_FOR=forwarded_for)

    assert get_client_network(request) == expected
