import secrets
from datetime import timedelta
from functools import partial

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework import status
from rest_framework.exceptions import Throttled

from accounts.emails import send_password_changed_email, send_reset_code_email
from accounts.models import DeviceSession, PasswordResetCode, User
from core.background import run_in_background
from core.errors import ApiError
from core.rate_limits import count_request, delete_counter


def hash_reset_code(email: str, code: str) -> str:
    return salted_hmac("password-reset", f"{email} {code}", algorithm="sha256").hexdigest()


def send_reset_code(email: str, language: str) -> None:
    """Replace the reset code of the account `email` and send it, if that account exists."""
    user = User.objects.filter(email=email).first()
    if user is None:
        return
    code = f"{secrets.randbelow(10**6):06d}"
    _, lifetime = settings.RATE_LIMITS["reset_attempts"]
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": hash_reset_code(email, code),
            "expires_at": timezone.now() + lifetime,
        },
    )
    send_reset_code_email(email, language, code, minutes=lifetime // timedelta(minutes=1))


def request_password_reset(email: str, language: str) -> None:
    """Do the same work for every `email`: even the account lookup runs outside the request."""
    count_request("reset_codes_by_hour", email)
    count_request("reset_codes_by_day", email)
    delete_counter("reset_attempts", email)
    run_in_background(partial(send_reset_code, email, language))


def reset_password(email: str, code: str, password: str, language: str) -> User:
    """Use up `code`, set `password` and revoke all sessions of the account."""
    try:
        count_request("reset_attempts", email)
    except Throttled as error:
        raise ApiError(
            "code_attempts_exceeded",
            "code was wrong too often; request a new one.",
            status.HTTP_429_TOO_MANY_REQUESTS,
        ) from error

    with transaction.atomic():
        deleted_count, _ = PasswordResetCode.objects.filter(
            user__email=email,
            code_hash=hash_reset_code(email, code),
            expires_at__gt=timezone.now(),
        ).delete()
        if deleted_count == 0:
            raise ApiError("invalid_code", "code is incorrect, expired or already used.")
        user = User.objects.get(email=email)
        replace_password(user, password, language, kept_session_jti=None)
    return user


@transaction.atomic
def replace_password(
    user: User, password: str, language: str, kept_session_jti: str | None
) -> None:
    """Set `password`, revoke the other sessions and any reset code, and notify the account."""
    user.set_password(password)
    user.save(update_fields=["password"])
    DeviceSession.objects.filter(user=user).exclude(jti=kept_session_jti).delete()
    PasswordResetCode.objects.filter(user=user).delete()
    send_notice = partial(send_password_changed_email, user.email, language)
    transaction.on_commit(lambda: run_in_background(send_notice))
