import subprocess
import sys

from django.conf import settings

REQUIRED_VARIABLES = {"SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz" * 2, "EMAIL_URL": "smtp://127.0.0.1:25"}


def run_python(*arguments, variables):
    """Run Python in the server's directory with the production settings and no other environment variable."""
    return subprocess.run(
        [sys.executable, *arguments], cwd=settings.BASE_DIR, env=variables, capture_output=True, text=True, timeout=120
    )
