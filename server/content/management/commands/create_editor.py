from typing import Any

from django.core.exceptions import ValidationError
from django.core.management import BaseCommand, CommandError, CommandParser
from django.core.validators import validate_email
from django.db import IntegrityError

from content.editors import create_editor


class Command(BaseCommand):
    help = "Create an editor account without a password. Set one with `changepassword`."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        try:
            validate_email(email)
            editor = create_editor(email, password=None)
        except ValidationError as error:
            raise CommandError(f"email {email!r} is not a valid address.") from error
        except IntegrityError as error:
            raise CommandError(f"An account with email {email!r} already exists.") from error
        self.stdout.write(f"Created the editor. Now run: manage.py changepassword {editor.email}")
