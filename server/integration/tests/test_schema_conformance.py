"""Schemathesis, in process, over both APIs: no 5xx and no response outside openapi.yaml."""

import os

import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.sessions import create_session, issue_token
from documents.upload_views import CHUNK_MIME
from integration.keys import create_key
from integration.tests.support import BASE_PATH
from integration.tests.valid_requests import build_request, seed_valid_requests

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "15"))
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schemathesis.serializer.alias(CHUNK_MIME, "application/octet-stream")
schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = WSGIHandler()
operations = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def _keep_connection_open():
    """The WSGI handler would close the connection that holds the test's transaction."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def valid_requests(office_client, seafarer):
    return seed_valid_requests(office_client, seafarer)


@pytest.fixture
def send_case(seafarer, _keep_connection_open):
    """Send a case with the credential of its API, check the response, and roll its changes back."""
    key, token = create_key(name="schemathesis"), issue_token(session=create_session(user=seafarer))

    def send(case):
        credential = key if case.path.startswith(BASE_PATH) else token
        # The WSGI transport does not decompress responses.
        headers = {"Authorization": f"Bearer {credential}", "Accept-Encoding": "identity"}
        with transaction.atomic():
            response = case.call_and_validate(headers=headers, checks=CHECKS)
            transaction.set_rollback(True)
        return response

    return send


def build_valid_case(operation, valid_requests):
    request = valid_requests.get(operation.path, build_request())
    options = {"path_parameters": {name: str(value) for name, value in request["path_parameters"].items()}}
    if operation.body:
        media_type = "application/json" if isinstance(request["body"], dict) else operation.body[0].media_type
        options |= {"body": request["body"], "media_type": media_type}
    return operation.Case(headers=request["headers"], **options)


@st.composite
def generate_cases(draw, operation, valid_case):
    """Generated input alone rarely names a record or passes validation, so most cases take parts of valid_case."""
    case = draw(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    if draw(st.integers(0, 4)) == 4:
        return case
    case.path_parameters = valid_case.path_parameters
    if isinstance(case.body, dict) and case.body and case.media_type == valid_case.media_type:
        names = draw(st.lists(st.sampled_from(sorted(case.body)), min_size=1, max_size=3))
        case.body = valid_case.body | {name: case.body[name] for name in names}
    return case


def send_generated_cases(cases, send_case):
    @hypothesis_settings(max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(cases)
    def send_each_case(case):
        send_case(case)

    send_each_case()


def test_every_operation_has_a_conforming_success_response(valid_requests, send_case, subtests):
    for operation in operations:
        with subtests.test(operation.label):
            assert send_case(build_valid_case(operation, valid_requests)).status_code in (200, 201, 204)


def test_generated_input_gets_a_conforming_response(valid_requests, send_case, subtests):
    for operation in operations:
        with subtests.test(operation.label):
            send_generated_cases(generate_cases(operation, build_valid_case(operation, valid_requests)), send_case)
