import json

import pytest
from django.conf import settings
from django.core.management import call_command

from accounts.models import User
from tests.clients import create_client

DEV_DIRECTORY = settings.BASE_DIR.parent / "dev"
LIST_PATHS = ["documents", "forms", "assignments", "health-records", "sea-service", "vacancies", "payslips", "finance"]

pytestmark = pytest.mark.skipif(not DEV_DIRECTORY.exists(), reason="A release does not include dev/.")


def test_demo_company_gives_its_first_login_a_record_in_every_area(db, monkeypatch):
    monkeypatch.syspath_prepend(DEV_DIRECTORY / "server")
    from demo.management.commands.load_demo_company import Command

    call_command(Command())

    email = json.loads((DEV_DIRECTORY / "logins.json").read_text())["crew"][0]["email"]
    client = create_client(User.objects.get(email=email))
    responses = {path: client.get(f"/api/v1/{path}") for path in LIST_PATHS}
    assert [path for path, response in responses.items() if response.status_code != 200 or not response.json()] == []
