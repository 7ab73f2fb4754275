from django.db import models

from core.models import SyncedModel


class Child(SyncedModel):
    name = models.CharField(max_length=30)
    birth_date = models.DateField()
    target_bedtime = models.TimeField()
    # Both are null unless a bedtime plan runs.
    plan_goal_bedtime = models.TimeField(null=True)
    plan_step_started_on = models.DateField(null=True)
    created_at = models.DateTimeField()


class ChildRecord(SyncedModel):
    """A synced record that belongs to one child and is deleted with that child."""

    child = models.ForeignKey(Child, on_delete=models.CASCADE)

    class Meta(SyncedModel.Meta):
        abstract = True
