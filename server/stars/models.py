from django.db import models

from children.models import ChildRecord


class StarTask(ChildRecord):
    title = models.CharField(max_length=40)
    icon = models.CharField(max_length=50)
    stars = models.PositiveSmallIntegerField()


class Reward(ChildRecord):
    title = models.CharField(max_length=40)
    icon = models.CharField(max_length=50)
    cost = models.PositiveSmallIntegerField()


class StarEvent(ChildRecord):
    delta = models.SmallIntegerField()
    reason = models.CharField(max_length=40)
    # Not foreign keys: an event outlives its task or reward.
    task_id = models.UUIDField(null=True)
    reward_id = models.UUIDField(null=True)
    reversed_event_id = models.UUIDField(null=True)
    at = models.DateTimeField()
