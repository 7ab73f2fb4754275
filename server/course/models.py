import uuid
from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import User

COURSE_DURATION = timedelta(days=90)
REQUIRED_QUIZ_COUNT = 7
REQUIRED_ROUTINE_COUNT = 10
MAX_RESEND_COUNT = 3


class CourseEnrollment(models.Model):
    class Status(models.TextChoices):
        ACTIVE = "active"
        COMPLETED = "completed"
        EXPIRED = "expired"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    purchased_at = models.DateTimeField()
    deadline = models.DateTimeField()
    # The IANA zone that assigns a run to a calendar day.
    time_zone = models.CharField(max_length=64)
    # The price in the verified receipt, if the store states one.
    fee = models.DecimalField(max_digits=14, decimal_places=3, null=True)
    fee_currency = models.CharField(max_length=3, blank=True)
    # The time of the run or attempt that met the last requirement.
    completed_at = models.DateTimeField(null=True)
    certificate_requested_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def status(self) -> Status:
        if self.completed_at is not None:
            return self.Status.COMPLETED
        return self.Status.ACTIVE if timezone.now() < self.deadline else self.Status.EXPIRED


class QuizAttempt(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    # The app's identifier for the attempt; unique only within its account.
    attempt_id = models.UUIDField()
    # Not a foreign key: an attempt outlives its quiz.
    quiz_id = models.CharField(max_length=60)
    score_pct = models.PositiveSmallIntegerField()
    passed = models.BooleanField()
    at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "attempt_id"], name="unique_quiz_attempt")
        ]

    def __str__(self) -> str:
        return str(self.attempt_id)


class QuizCredit(models.Model):
    enrollment = models.ForeignKey(
        CourseEnrollment, on_delete=models.CASCADE, related_name="quiz_credits", db_index=False
    )
    quiz_id = models.CharField(max_length=60)
    earned_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["enrollment", "quiz_id"], name="one_credit_per_quiz")
        ]

    def __str__(self) -> str:
        return self.quiz_id


class RoutineCredit(models.Model):
    enrollment = models.ForeignKey(
        CourseEnrollment, on_delete=models.CASCADE, related_name="routine_credits", db_index=False
    )
    day = models.DateField()
    # Not a foreign key: a credit outlives its run.
    run_id = models.UUIDField()
    earned_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["enrollment", "day"], name="one_credit_per_day")
        ]

    def __str__(self) -> str:
        return str(self.day)


class CertificateDelivery(models.Model):
    """One e-mail with a certificate. The table is the outbox that `course.tasks` empties."""

    class Status(models.TextChoices):
        QUEUED = "queued"
        # The broker or the mail server failed, and the delivery waits for a retry.
        DELAYED = "delayed"
        SENT = "sent"
        # The mail server refused the recipient permanently.
        REFUSED = "refused"

    enrollment = models.ForeignKey(
        CourseEnrollment, on_delete=models.CASCADE, related_name="deliveries"
    )
    name = models.CharField(max_length=100)
    email = models.EmailField()
    language = models.CharField(max_length=2)
    pdf = models.FileField(upload_to="certificates")
    # The same in every retry, so that a mail client can discard a duplicate.
    message_id = models.CharField(max_length=320)
    status = models.CharField(max_length=7, choices=Status, default=Status.QUEUED)
    failure_count = models.PositiveIntegerField(default=0)
    # Null once the delivery is sent or refused.
    next_attempt_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return self.message_id
