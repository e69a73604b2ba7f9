import re
import uuid
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from integration.keys import create_key
from integration.models import IntegrationKey
from integration.tests.support import BASE_PATH
from integration.urls import urlpatterns
from tests.clients import create_token_client, get_error

pytestmark = pytest.mark.django_db


def run_command(*arguments):
    output = StringIO()
    call_command(*arguments, stdout=output)
    return output.getvalue().splitlines()


def test_last_line_of_the_create_command_is_a_working_key():
    secret = run_command("create_integration_key", "crewing")[-1]

    assert create_token_client(secret).get(f"{BASE_PATH}/events").status_code == 200


def test_secret_is_not_stored():
    secret = create_key(name="crewing")

    assert secret.removeprefix("seabag_") not in str(IntegrationKey.objects.values().get())


def test_blank_key_name_is_refused():
    with pytest.raises(CommandError, match="blank"):
        run_command("create_integration_key", " ")


def test_revoked_key_is_refused():
    client = create_token_client(create_key(name="crewing"))

    run_command("revoke_integration_key", "crewing")

    assert get_error(client.get(f"{BASE_PATH}/events")) == (401, "invalid_key")


def test_revoking_leaves_keys_with_other_names_active(office_client):
    create_key(name="payroll")

    run_command("revoke_integration_key", "payroll")

    assert office_client.get(f"{BASE_PATH}/events").status_code == 200


def test_revoking_an_unknown_name_fails():
    with pytest.raises(CommandError, match="No active key"):
        run_command("revoke_integration_key", "crewing")


def test_key_is_refused_on_the_app_api(office_client):
    assert office_client.get("/api/v1/me").status_code == 401


@pytest.mark.parametrize("client_fixture", ["anonymous_client", "seafarer_client"])
def test_every_route_requires_a_key(request, client_fixture):
    client = request.getfixturevalue(client_fixture)
    routes = [str(pattern.pattern).replace("<int:index>", "0") for pattern in urlpatterns]
    paths = [f"{BASE_PATH}/{re.sub('<.*?>', str(uuid.uuid4()), route)}" for route in routes]

    responses = [client.generic(method, path) for path in paths for method in ("GET", "PUT", "POST", "DELETE")]

    assert {response.status_code for response in responses} == {401}
