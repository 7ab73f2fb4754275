from rest_framework import status
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import DeviceSession, User
from core.errors import ApiError

# The claim of an access token that holds the `jti` of its DeviceSession.
SESSION_CLAIM = "session"


def issue_access_token(session: DeviceSession) -> str:
    access_token = AccessToken.for_user(session.user)
    access_token[SESSION_CLAIM] = session.jti
    return str(access_token)


def issue_tokens(user: User) -> dict[str, str]:
    refresh_token = RefreshToken.for_user(user)
    session = DeviceSession.objects.create(jti=refresh_token["jti"], user=user)
    return {"access": issue_access_token(session), "refresh": str(refresh_token)}


def decode_refresh_token(encoded_token: str) -> RefreshToken:
    try:
        return RefreshToken(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise ApiError(
            "session_expired", "refresh is invalid or expired.", status.HTTP_401_UNAUTHORIZED
        ) from error


def refresh_access_token(encoded_token: str) -> str:
    """Issue an access token. The refresh token is not rotated, so a lost response is harmless."""
    refresh_token = decode_refresh_token(encoded_token)
    session = DeviceSession.objects.select_related("user").filter(jti=refresh_token["jti"]).first()
    if session is not None:
        return issue_access_token(session)
    if User.objects.filter(pk=refresh_token["user_id"]).exists():
        raise ApiError("session_expired", "refresh was revoked.", status.HTTP_401_UNAUTHORIZED)
    raise ApiError("account_deleted", "The account was deleted.", status.HTTP_401_UNAUTHORIZED)


def revoke_refresh_token(encoded_token: str) -> None:
    DeviceSession.objects.filter(jti=decode_refresh_token(encoded_token)["jti"]).delete()
