import pytest
from django.contrib.auth.models import User as StaffUser

from operations.tests.processes import REQUIRED_VARIABLES, run_python

PASSWORD = "correct-horse-battery"


def test_deployment_check_is_clean_with_only_the_required_variables():
    result = run_python("manage.py", "check", "--deploy", "--fail-level=WARNING", variables=REQUIRED_VARIABLES)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("value", [None, "", " "])
@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_server_refuses_to_start_without_a_secret(variable_name, value):
    variables = {name: text for name, text in {**REQUIRED_VARIABLES, variable_name: value}.items() if text is not None}

    result = run_python("-c", "import config.asgi", variables=variables)

    assert result.returncode != 0
    assert f"{variable_name} is required" in result.stderr


def test_admin_is_usable_over_http_with_debug():
    script = "from config.settings import *; print(SECURE_SSL_REDIRECT, SESSION_COOKIE_SECURE, CSRF_COOKIE_SECURE)"

    result = run_python("-c", script, variables={**REQUIRED_VARIABLES, "DEBUG": "true"})

    assert result.stdout.split() == ["False", "False", "False"]


def test_admin_redirects_to_https(client):
    assert client.get("/admin/login/")["Location"] == "https://testserver/admin/login/"


def test_api_answers_over_http(client):
    assert client.get("/api/v1/ping").status_code == 204


def test_admin_static_files_are_served_without_collectstatic(client):
    response = client.get("/static/admin/css/base.css", secure=True)

    assert b"#header" in response.getvalue()


def post_login(client, password, **options):
    return client.post("/admin/login/", {"username": "office", "password": password}, secure=True, **options)


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("failure_count", "client_address", "expected_status"),
    [(4, "127.0.0.1", 302), (5, "127.0.0.1", 429), (5, "203.0.113.9", 302)],
)
def test_five_wrong_passwords_lock_the_login_from_that_address(client, failure_count, client_address, expected_status):
    StaffUser.objects.create_user("office", password=PASSWORD, is_staff=True)
    for _ in range(failure_count):
        post_login(client, "wrong")

    assert post_login(client, PASSWORD, REMOTE_ADDR=client_address).status_code == expected_status
