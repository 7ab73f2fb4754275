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
