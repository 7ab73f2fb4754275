from django.db import models

from children.models import ChildRecord


class Routine(ChildRecord):
    name = models.CharField(max_length=40)
    is_archived = models.BooleanField()
    created_at = models.DateTimeField()


class RoutineStep(models.Model):
    routine = models.ForeignKey(Routine, on_delete=models.CASCADE, related_name="steps")
    # The app's identifier for the step; unique only within its routine.
    step_id = models.UUIDField()
    position = models.PositiveSmallIntegerField()
    title = models.CharField(max_length=40)
    icon = models.CharField(max_length=50)
    catalog_key = models.CharField(max_length=30, null=True)  # noqa: DJ001
    timer_minutes = models.PositiveSmallIntegerField(null=True)

    class Meta:
        ordering = ["position"]

    def __str__(self) -> str:
        return str(self.step_id)


class RoutineRun(ChildRecord):
    class Status(models.TextChoices):
        COMPLETED = "completed"
        ABORTED = "aborted"

    # Not a foreign key: a run outlives its routine.
    routine_id = models.UUIDField()
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField()
    status = models.CharField(max_length=9, choices=Status)
    steps_done = models.PositiveSmallIntegerField()
    counts_for_course = models.BooleanField(default=False)
