from django.conf import settings
from django.db import models


class SyncedModel(models.Model):
    """A record that the app creates and `/sync` replicates."""

    id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    # Set by the writing device; the greater value wins a conflict.
    updated_at = models.DateTimeField()
    # The account revision of the last write; unique among the account's records.
    revision = models.BigIntegerField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "revision"], name="%(class)s_revision")]


class RateLimitCounter(models.Model):
    """The number of requests that one subject made in the current window of one scope."""

    pk = models.CompositePrimaryKey("subject_hash", "scope")
    # A keyed hash of an account id, an e-mail address or a client address.
    subject_hash = models.CharField(max_length=64)
    scope = models.CharField(max_length=40)
    request_count = models.IntegerField()
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"{self.scope}: {self.request_count}"
