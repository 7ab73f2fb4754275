from django.db import models

from children.models import ChildRecord


class SleepEntry(ChildRecord):
    night = models.DateField()
    # `bedtime` and `quality` are null only in imported nights. Offsets are in minutes.
    bedtime = models.DateTimeField(null=True)
    bedtime_utc_offset = models.SmallIntegerField(null=True)
    onset_at = models.DateTimeField()
    onset_utc_offset = models.SmallIntegerField()
    wake_at = models.DateTimeField()
    wake_utc_offset = models.SmallIntegerField()
    wakings = models.PositiveSmallIntegerField()
    quality = models.PositiveSmallIntegerField(null=True)
    note = models.CharField(max_length=500, blank=True)
