from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from integration.keys import revoke_keys
from integration.models import IntegrationKey


class Command(BaseCommand):
    help = "Revoke every active integration key with the given name."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("name")

    def handle(self, *args: Any, name: str, **options: Any) -> None:
        revoked_count = revoke_keys(keys=IntegrationKey.objects.filter(name=name.strip()))
        if revoked_count == 0:
            raise CommandError(f"No active key has name={name!r}.")
        self.stdout.write(f"Revoked {revoked_count} key(s) with name={name!r}.")
