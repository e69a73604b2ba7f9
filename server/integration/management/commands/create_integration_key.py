from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from integration.keys import create_key


class Command(BaseCommand):
    help = "Create a key for the integration API and print it as the last line."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name", help="The name of the client system, shown in the audit trail.")

    def handle(self, *args: Any, name: str, **options: Any) -> None:
        try:
            secret = create_key(name=name)
        except ValidationError as error:
            raise CommandError(f"name={name!r} is invalid: {' '.join(error.messages)}") from error
        self.stdout.write("Store this key now. It cannot be shown again.")
        self.stdout.write(secret)
