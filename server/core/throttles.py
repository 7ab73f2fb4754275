import ipaddress
from typing import TYPE_CHECKING

from django.conf import settings
from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.rate_limits import count_request, delete_expired_counters

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView


def get_client_address(request: HttpRequest) -> str:
    """Return the address that the outermost of `settings.TRUSTED_PROXY_COUNT` proxies saw.

    Earlier entries of X-Forwarded-For come from the client and are ignored.
    """
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    addresses: list[str] = [*forwarded_addresses, request.META["REMOTE_ADDR"]]
    return addresses[max(0, len(addresses) - 1 - settings.TRUSTED_PROXY_COUNT)]


def get_client_network(request: HttpRequest) -> str:
    """Return the client's IPv4 address, or its IPv6 /64 prefix, which one subscriber controls."""
    address = get_client_address(request)
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Network((ipv6_address, 64), strict=False))


class AccountThrottle(BaseThrottle):
    """Limits the authenticated requests of one account, with one query."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        count_request("account", str(request.user.pk))
        return True


class AddressThrottle(BaseThrottle):
    """Limits the public requests from one client address."""

    scope = "address"

    def allow_request(self, request: Request, view: "APIView") -> bool:
        count_request(self.scope, get_client_network(request))
        # Only public requests add counters without bound, so they also remove the expired ones.
        delete_expired_counters()
        return True
