from django.db import models

from accounts.models import User


class Tombstone(models.Model):
    """What remains of a deleted record, so that other devices learn of the deletion."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    entity = models.CharField(max_length=20)
    record_id = models.UUIDField()
    updated_at = models.DateTimeField()
    revision = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "entity", "record_id"], name="tombstone_record")
        ]
        indexes = [models.Index(fields=["user", "revision"], name="tombstone_revision")]

    def __str__(self) -> str:
        return f"{self.entity} {self.record_id}"
