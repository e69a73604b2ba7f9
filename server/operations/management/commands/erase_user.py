from typing import Any

from django.core.management.base import CommandError, CommandParser

from operations.management.user_command import UserCommand
from operations.user_data import collect_user_records, erase_user_data


class Command(UserCommand):
    help = "Permanently delete one crew member, with every record and file."

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--no-input", action="store_true", help="Do not ask for confirmation.")

    def handle(self, *, email: str, no_input: bool, **options: Any) -> None:
        user = self.get_user(email)
        for model, records in collect_user_records(user).items():
            self.stdout.write(f"{len(records):6} {model._meta.verbose_name_plural}")
        if not no_input and input(f"Erase {user.email} permanently? Type 'yes': ").strip().lower() != "yes":
            raise CommandError("Cancelled. Nothing was erased.")
        erase_user_data(user=user)
        self.stdout.write("Erased.")
