from pathlib import Path
from subprocess import CalledProcessError
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from operations.backup import create_backup


class Command(BaseCommand):
    help = "Back up the database and the files, consistently, while the server runs."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_directory", type=Path, help="A directory to create, outside MEDIA_ROOT.")

    def handle(self, *, output_directory: Path, **options: Any) -> None:
        output_directory = output_directory.resolve()
        if output_directory.exists():
            raise CommandError(f"output_directory={output_directory} already exists.")
        if output_directory.is_relative_to(Path(settings.MEDIA_ROOT).resolve()):
            raise CommandError(f"output_directory={output_directory} is inside MEDIA_ROOT.")
        try:
            create_backup(output_directory=output_directory)
        except BlockingIOError as error:
            raise CommandError("Another backup is running.") from error
        except (OSError, CalledProcessError) as error:
            raise CommandError(f"The backup failed: {error}") from error
        file_count = sum(path.is_file() for path in (output_directory / "media").rglob("*"))
        self.stdout.write(f"Wrote {output_directory}: the database and {file_count} files from {settings.MEDIA_ROOT}")
