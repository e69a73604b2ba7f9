from pathlib import Path
from typing import Any

from django.core.management.base import CommandError, CommandParser

from operations.management.user_command import UserCommand
from operations.user_data import export_user_data


class Command(UserCommand):
    help = "Write every record and file of one crew member to a ZIP archive."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("output_path", type=Path, help="The archive to create.")

    def handle(self, *, email: str, output_path: Path, **options: Any) -> None:
        try:
            export_user_data(user=self.get_user(email), output_path=output_path)
        except OSError as error:
            raise CommandError(f"The export failed: {error}") from error
        self.stdout.write(f"Wrote {output_path}")
