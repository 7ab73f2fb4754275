from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from content.loader import LIBRARY_DIRECTORY, LibraryError, load_library


class Command(BaseCommand):
    help = "Publish the library's articles and quizzes, except those that an editor has changed."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--directory", type=Path, default=LIBRARY_DIRECTORY)

    def handle(self, *args: Any, directory: Path, verbosity: int, **options: Any) -> None:
        try:
            skipped_paths = load_library(directory)
        except LibraryError as error:
            raise CommandError(f"Nothing was loaded. {error}") from error
        if verbosity > 0:
            for path in skipped_paths:
                self.stdout.write(f"Skipped {path}: an editor has changed the item.")
            self.stdout.write(f"Loaded {directory}.")
