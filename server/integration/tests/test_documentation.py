import json
import re
from string import Template

from django.conf import settings

from accounts.models import User
from integration.tests.support import BASE_PATH
from tests.clients import create_client

GUIDE_PATH = settings.BASE_DIR.parent / "docs" / "integration.md"
EXCHANGE_PATTERN = re.compile(r"```http\n(\w+) (\S+)\n(.*?)\n(\d{3})\n(.*?)```", re.S)


def assert_contains(actual, expected, variables):
    """The first occurrence of a $NAME in expected binds it in variables; later ones must equal it."""
    if isinstance(expected, dict):
        for name, value in expected.items():
            assert_contains(actual[name], value, variables)
    elif isinstance(expected, list):
        for actual_item, expected_item in zip(actual, expected, strict=True):
            assert_contains(actual_item, expected_item, variables)
    elif isinstance(expected, str) and expected.startswith("$"):
        assert actual == variables.setdefault(expected.removeprefix("$"), actual)
    else:
        assert actual == expected


def test_worked_example_gives_the_documented_responses(office_client):
    guide = GUIDE_PATH.read_text()
    exchanges = EXCHANGE_PATTERN.findall(guide)
    assert len(exchanges) == guide.count("```http") > 0
    variables = {}

    for method, path, body, expected_status, expected_body in exchanges:
        client = office_client if path.startswith(BASE_PATH) else create_client(User.objects.get(external_id="17"))
        response = client.generic(method, Template(path).substitute(variables), body, "application/json")

        assert response.status_code == int(expected_status), response.content
        assert_contains(response.json(), json.loads(expected_body), variables)
