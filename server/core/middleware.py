from collections.abc import Callable
from http import HTTPStatus

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase, JsonResponse

Handler = Callable[[HttpRequest], HttpResponseBase]


def limit_request_size(get_response: Handler) -> Handler:
    """Answer 413 from the Content-Length header, before authentication and parsing."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        content_length = request.headers.get("Content-Length", "")
        max_size = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if content_length.isdecimal() and int(content_length) > max_size:
            message = f"The body has {content_length} bytes; the limit is {max_size}."
            return JsonResponse(
                {"code": "request_too_large", "message": message},
                status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            )
        return get_response(request)

    return handle_request


def format_django_errors(get_response: Handler) -> Handler:
    """Replace Django's HTML error pages, such as the 404 of an unknown path, outside the admin."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        is_text = response.headers.get("Content-Type", "").startswith(("text/html", "text/plain"))
        if response.status_code < 400 or not is_text or request.path.startswith("/admin/"):
            return response
        status = HTTPStatus(response.status_code)
        return JsonResponse(
            {"code": status.name.lower(), "message": f"{status.description}."}, status=status
        )

    return handle_request
