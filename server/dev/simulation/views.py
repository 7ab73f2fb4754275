"""Backs up and restores one account, so that simulations of several accounts can run at once."""

from typing import Any, cast
from uuid import uuid4

from django.db import transaction
from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from routines.models import RoutineStep
from sync.entities import ENTITIES
from sync.models import Tombstone


def get_synced_querysets(user: User) -> list[QuerySet[Any]]:
    return [
        *(entity.model.objects.filter(user=user) for entity in ENTITIES.values()),
        RoutineStep.objects.filter(routine__user=user),
        Tombstone.objects.filter(user=user),
    ]


class BackupView(APIView):
    def post(self, request: Request) -> Response:
        user = cast(User, request.user)
        tables = [list(queryset.values()) for queryset in get_synced_querysets(user)]
        return Response({"revision": user.revision, "tables": tables})


class RestoreView(APIView):
    @transaction.atomic
    def post(self, request: Request) -> Response:
        user = cast(User, request.user)
        backup = cast(dict[str, Any], request.data)
        for queryset, rows in zip(get_synced_querysets(user), backup["tables"], strict=True):
            queryset.delete()
            queryset.bulk_create(queryset.model(**row) for row in rows)
        User.objects.filter(pk=user.pk).update(revision=backup["revision"], sync_epoch=uuid4())
        return Response({})
