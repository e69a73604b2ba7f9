import pytest
from rest_framework.test import APIClient

from tests.clients import get_error

pytestmark = pytest.mark.urls("core.tests.urls")


@pytest.fixture
def client():
    return APIClient(raise_request_exception=False)


def get_field_codes(response):
    return {path: error["code"] for path, error in response.json()["fields"].items()}


def test_refusal_has_a_code_and_a_message(client):
    response = client.get("/api/errors/transition")

    assert response.status_code == 409
    assert response.json() == {"code": "invalid_transition", "message": "status=verified, expected submitted"}


def test_invalid_input_has_a_code_for_each_dotted_field_path(client):
    response = client.post("/api/plan", {"plannedJoin": "soon", "joiningSteps": [{"stepName": "Visa"}, {}]})

    assert get_error(response) == (400, "invalid_input")
    assert get_field_codes(response) == {"plannedJoin": "invalid", "joiningSteps.1.stepName": "required"}


def test_model_field_error_is_named_in_camel_case(client):
    assert get_field_codes(client.get("/api/errors/model-field")) == {"expiryDate": "before_issue_date"}


def test_answer_key_in_a_field_error_is_not_renamed(client):
    assert get_field_codes(client.get("/api/errors/model-answer")) == {"answers.has_visa": "required"}


def test_model_error_without_a_field_names_no_field(client):
    response = client.get("/api/errors/model-constraint")

    assert response.json() == {"code": "invalid_input", "message": "Duplicate.", "fields": {}}


@pytest.mark.parametrize("body", ["null", "[]", '"text"'])
def test_body_that_is_not_an_object_is_invalid_input(client, body):
    assert get_error(client.post("/api/plan", body, content_type="application/json")) == (400, "invalid_input")


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b'{"answers": NaN}', b"[" * 100_000],
    ids=["truncated", "not UTF-8", "NaN", "deeply nested"],
)
def test_malformed_json_is_400(client, body):
    assert get_error(client.post("/api/plan", body, content_type="application/json")) == (400, "parse_error")


def test_unsupported_media_type_is_415(client):
    assert get_error(client.post("/api/plan", "text", content_type="text/plain")) == (415, "unsupported_media_type")


def test_unsupported_method_is_405(client):
    assert get_error(client.delete("/api/plan")) == (405, "method_not_allowed")


def test_unknown_path_is_404(client):
    assert get_error(client.get("/api/unknown")) == (404, "not_found")


def test_unexpected_exception_is_500_without_its_detail(client):
    response = client.get("/api/errors/unexpected")

    assert response.status_code == 500
    assert response.json() == {"code": "server_error", "message": "Internal server error."}
