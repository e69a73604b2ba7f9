from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User, normalize_email


class UserCommand(BaseCommand):
    """A command about the one crew member that its first argument names."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", help="The crew member's e-mail address.")

    def get_user(self, email: str) -> User:
        user = User.objects.filter(email=normalize_email(email)).first()
        if user is None:
            raise CommandError(f"No crew member has email={email}.")
        return user
