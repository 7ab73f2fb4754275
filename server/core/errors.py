"""The API's error format: `{code, message, fieldErrors?}`."""

from collections.abc import Iterator
from typing import Any

from django.contrib.auth import get_user_model
from django.core.exceptions import PermissionDenied
from django.http import Http404
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.views import exception_handler


class ApiError(exceptions.APIException):
    """An error with a stable `code`, which the app translates."""

    def __init__(
        self, code: str, message: str, status_code: int = status.HTTP_400_BAD_REQUEST
    ) -> None:
        super().__init__(detail=message, code=code)
        self.status_code = status_code


class RecordRejectedError(Exception):
    """One synced write violates a rule. The other writes of its request are unaffected."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


def iterate_error_details(detail: Any, path: str = "") -> Iterator[tuple[str, Any]]:
    """Yield `(dotted field path, ErrorDetail)` for every leaf of a nested DRF error."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from iterate_error_details(child, f"{path}.{key}" if path else str(key))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_leaf = isinstance(child, str)
            yield from iterate_error_details(child, path if is_leaf else f"{path}.{index}")
    else:
        yield path, detail


def format_validation_message(error: exceptions.ValidationError) -> str:
    return " ".join(f"{path}: {detail}" for path, detail in iterate_error_details(error.detail))


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        field_errors: dict[str, list[str]] = {}
        for path, detail in iterate_error_details(error.detail):
            field_errors.setdefault(path, []).append(detail.code)
        return {
            "code": "invalid",
            "message": format_validation_message(error),
            "fieldErrors": field_errors,
        }
    if isinstance(error.detail, exceptions.ErrorDetail):
        return {"code": error.detail.code, "message": str(error.detail)}
    # simplejwt raises errors whose detail is a dictionary.
    return {"code": error.default_code, "message": str(error.default_detail)}


def convert_django_error(error: Exception) -> Exception:
    if isinstance(error, Http404):
        return exceptions.NotFound()
    if isinstance(error, PermissionDenied):
        return exceptions.PermissionDenied()
    if isinstance(error, get_user_model().DoesNotExist):
        # Another request deleted the account after this one was authenticated.
        return exceptions.AuthenticationFailed()
    return error


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_django_error(error)
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = build_error_body(error)
    return response
