from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand

from accounts.models import User


class Command(BaseCommand):
    help = "Run after restoring a backup, so that devices upload the records that the backup lacks."

    def handle(self, *args: Any, **options: Any) -> None:
        account_count = User.objects.update(sync_epoch=uuid4())
        self.stdout.write(f"Rotated the sync epoch of {account_count} accounts.")
