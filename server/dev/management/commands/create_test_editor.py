from typing import Any

from django.core.management import BaseCommand

from accounts.models import User
from content.editors import create_editor
from dev.views import TEST_PASSWORD

EDITOR_EMAIL = "editor@moonstep.test"


class Command(BaseCommand):
    help = "Create the test login for /admin/ if it is missing."

    def handle(self, *args: Any, **options: Any) -> None:
        if not User.objects.filter(email=EDITOR_EMAIL).exists():
            create_editor(EDITOR_EMAIL, TEST_PASSWORD)
