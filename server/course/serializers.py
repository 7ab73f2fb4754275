import unicodedata
from typing import Any

from rest_framework import serializers

from content.models import LANGUAGES
from core.serializers import InstantField
from course.certificate_pdf import find_unprintable_characters
from course.models import CertificateDelivery, CourseEnrollment


class EnrollmentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    userId = serializers.UUIDField()
    purchasedAt = InstantField()
    deadline = InstantField()
    status = serializers.ChoiceField(CourseEnrollment.Status.values)
    quizzesPassed = serializers.IntegerField()
    passedQuizIds = serializers.ListField(child=serializers.CharField())
    routinesCompleted = serializers.IntegerField()
    lastRoutineDay = serializers.DateField(allow_null=True)
    certificateRequestedAt = InstantField(allow_null=True)
    certificateName = serializers.CharField(allow_null=True)
    certificateEmail = serializers.CharField(allow_null=True)
    certificateDeliveryStatus = serializers.ChoiceField(
        CertificateDelivery.Status.values, allow_null=True
    )
    certificateResendsLeft = serializers.IntegerField()


class CourseSerializer(EnrollmentSerializer):
    earlierCompletion = EnrollmentSerializer(
        allow_null=True,
        help_text="The latest completed enrollment, if this enrollment is not completed.",
    )


class CertificationSerializer(serializers.Serializer[Any]):
    provider = serializers.CharField()
    courseId = serializers.CharField(source="course_id")


class CourseOfferSerializer(serializers.Serializer[Any]):
    certification = CertificationSerializer(allow_null=True)


class QuizAttemptSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="attempt_id")
    quizId = serializers.SlugField(source="quiz_id", max_length=60)
    quizVersion = serializers.IntegerField(source="quiz_version", min_value=1)
    answers = serializers.ListField(
        child=serializers.IntegerField(), help_text="One option index per question."
    )
    at = InstantField()


class GradedAttemptSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="attempt_id")
    quizId = serializers.CharField(source="quiz_id")
    scorePct = serializers.IntegerField(source="score_pct")
    passed = serializers.BooleanField()
    at = InstantField()


class CertificateRecipientSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=100)
    email = serializers.EmailField(max_length=254)
    language = serializers.ChoiceField(LANGUAGES, required=False, help_text="Initially `en`.")

    def validate_name(self, name: str) -> str:
        composed_name = unicodedata.normalize("NFC", name)
        if characters := find_unprintable_characters(composed_name):
            raise serializers.ValidationError(
                f"The certificate's font cannot print {characters!r}.", "unprintable_name"
            )
        return composed_name

    def validate_email(self, email: str) -> str:
        # EmailField accepts control characters in a quoted local part, which SMTP cannot carry.
        if not (email.isascii() and email.isprintable()):
            raise serializers.ValidationError("Must be printable ASCII.")
        return email


class CertificateCorrectionSerializer(CertificateRecipientSerializer):
    name = serializers.CharField(max_length=100, required=False)
    email = serializers.EmailField(max_length=254, required=False)
