from datetime import datetime

from django.db import models

from accounts.models import User
from course.models import CourseEnrollment


class Product(models.TextChoices):
    PRO_MONTHLY = "pro_monthly"
    PRO_YEARLY = "pro_yearly"
    COURSE = "course"


class StoreTransaction(models.Model):
    """A transaction that has been granted. It has no owner, and outlives its account."""

    # SHA-256 of the store's name and its transaction id.
    digest = models.CharField(primary_key=True, max_length=64)

    def __str__(self) -> str:
        return self.digest


class Purchase(models.Model):
    """What a transaction grants. For a subscription, the times are those of its latest period."""

    transaction = models.OneToOneField(StoreTransaction, primary_key=True, on_delete=models.PROTECT)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    product_id = models.CharField(max_length=20, choices=Product)
    purchased_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    revoked_at = models.DateTimeField(null=True)
    enrollment = models.OneToOneField(CourseEnrollment, null=True, on_delete=models.SET_NULL)

    def __str__(self) -> str:
        return f"{self.product_id} until {self.ends_at}"

    @property
    def ends_at(self) -> datetime:
        return min(self.expires_at, self.revoked_at or self.expires_at)
