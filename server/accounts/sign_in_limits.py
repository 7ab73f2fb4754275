"""Limits on password guessing. They count alike whether or not the account exists."""

from collections.abc import Callable

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from rest_framework import status
from rest_framework.exceptions import Throttled

from accounts.models import User
from core.rate_limits import count_request, delete_counter
from core.throttles import AddressThrottle, get_client_network

View = Callable[[HttpRequest], HttpResponse]


class CredentialsThrottle(AddressThrottle):
    scope = "credentials_by_address"


def count_password_attempt(request: HttpRequest, email: str) -> None:
    """Raise `Throttled` above a limit. Counting before the check also limits parallel attempts."""
    count_request("password_by_email_and_address", f"{email} {get_client_network(request)}")
    count_request("password_by_email", email)


def clear_password_attempts(request: HttpRequest, email: str) -> None:
    delete_counter("password_by_email_and_address", f"{email} {get_client_network(request)}")
    delete_counter("password_by_email", email)


def limit_admin_login(login_view: View) -> View:
    """Apply the API's sign-in limits, with the same counters, to the admin's `login_view`."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.method != "POST":
            return login_view(request)
        # The form normalizes compatibility characters too, so they must share one counter.
        email = User.normalize_username(request.POST.get("username", "")).strip().lower()
        try:
            count_request(CredentialsThrottle.scope, get_client_network(request))
            count_password_attempt(request, email)
        except Throttled as error:
            return HttpResponse(
                str(error), content_type="text/plain", status=status.HTTP_429_TOO_MANY_REQUESTS
            )
        response = login_view(request)
        if isinstance(response, HttpResponseRedirect):
            clear_password_attempts(request, email)
        return response

    return handle_request
