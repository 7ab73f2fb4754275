from typing import Any, cast

from django.db import transaction
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.services import lock_account
from core.errors import ApiError
from core.serializers import ERROR_RESPONSES
from core.views import validate_body
from course.certificates import get_latest_delivery, request_certificate, resend_certificate
from course.certification import get_certification
from course.serializers import (
    CertificateCorrectionSerializer,
    CertificateRecipientSerializer,
    CourseOfferSerializer,
    CourseSerializer,
    GradedAttemptSerializer,
    QuizAttemptSerializer,
)
from course.services import record_attempt, update_credits
from course.state import build_course_state

COURSE_RESPONSES: dict[Any, Any] = {200: CourseSerializer, **ERROR_RESPONSES}


def build_course_response(user: User) -> Response:
    course = build_course_state(user)
    if course is None:
        raise ApiError("no_course", "The account has no course.", status.HTTP_404_NOT_FOUND)
    return Response(CourseSerializer(course).data)


class CourseView(APIView):
    @extend_schema(responses=COURSE_RESPONSES)
    def get(self, request: Request) -> Response:
        """Return the latest enrollment with its confirmed counters."""
        user = cast(User, request.user)
        with transaction.atomic():
            update_credits(lock_account(user))
            return build_course_response(user)


class CourseOfferView(APIView):
    @extend_schema(responses={200: CourseOfferSerializer, **ERROR_RESPONSES})
    def get(self, request: Request) -> Response:
        """Return the operator's certification of the course, if there is one."""
        return Response(CourseOfferSerializer({"certification": get_certification()}).data)


class QuizAttemptView(APIView):
    @extend_schema(
        request=QuizAttemptSerializer, responses={200: GradedAttemptSerializer, **ERROR_RESPONSES}
    )
    def post(self, request: Request) -> Response:
        """Grade and store an attempt. Idempotent by `id`."""
        body = validate_body(request, QuizAttemptSerializer)
        with transaction.atomic():
            attempt = record_attempt(lock_account(cast(User, request.user)), **body)
        return Response(GradedAttemptSerializer(attempt).data)


class CertificateView(APIView):
    @extend_schema(responses={(200, "application/pdf"): OpenApiTypes.BINARY, **ERROR_RESPONSES})
    def get(self, request: Request) -> HttpResponse:
        """Return the PDF of the latest delivery."""
        delivery = get_latest_delivery(cast(User, request.user))
        with delivery.pdf.open() as pdf:
            return HttpResponse(
                pdf.read(), content_type="application/pdf", headers={"Cache-Control": "no-store"}
            )

    @extend_schema(request=CertificateRecipientSerializer, responses=COURSE_RESPONSES)
    def post(self, request: Request) -> Response:
        """Request the certificate of the latest completed enrollment, once."""
        user = cast(User, request.user)
        body = validate_body(request, CertificateRecipientSerializer)
        with transaction.atomic():
            request_certificate(lock_account(user), **body)
        return build_course_response(user)


class CertificateResendView(APIView):
    @extend_schema(request=CertificateCorrectionSerializer, responses=COURSE_RESPONSES)
    def post(self, request: Request) -> Response:
        """Send the certificate again, at most three times. The body may correct its recipient."""
        user = cast(User, request.user)
        body = validate_body(request, CertificateCorrectionSerializer)
        with transaction.atomic():
            resend_certificate(lock_account(user), **body)
        return build_course_response(user)
