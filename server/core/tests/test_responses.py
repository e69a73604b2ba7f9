import gzip
import json

import pytest
from rest_framework.test import APIClient

pytestmark = pytest.mark.urls("core.tests.urls")

PLAN = {"plannedJoin": "2027-03-01", "joiningSteps": [{"stepName": "Visa"}] * 50, "answers": {"has_visa": True}}


def test_declared_fields_are_camel_case_and_answer_keys_are_unchanged():
    assert APIClient().post("/api/plan", PLAN).json() == PLAN


@pytest.mark.parametrize("path", ["/api/scan", "/api/errors/transition", "/api/errors/unexpected", "/api/unknown"])
def test_response_is_marked_as_ours_and_is_not_cacheable(path):
    response = APIClient(raise_request_exception=False).get(path)

    assert (response["Seabag-Api"], response["Cache-Control"]) == ("1", "no-store")


def test_json_is_compressed_for_a_client_that_accepts_gzip():
    response = APIClient().post("/api/plan", PLAN, headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content)) == PLAN


def test_scan_is_not_compressed():
    assert "Content-Encoding" not in APIClient().get("/api/scan", headers={"Accept-Encoding": "gzip"})


def test_json_body_may_start_with_a_byte_order_mark():
    body = json.dumps(PLAN).encode("utf-8-sig")

    assert APIClient().post("/api/plan", body, content_type="application/json").json() == PLAN


def test_accept_header_does_not_change_the_format():
    assert APIClient().post("/api/plan", PLAN, headers={"Accept": "text/plain"}).json() == PLAN


def test_static_file_is_served_whole_without_a_synchronous_stream():
    response = APIClient().get("/static/admin/css/base.css", secure=True)

    assert (response.streaming, len(response.content)) == (False, int(response["Content-Length"]))


def test_unchanged_static_file_returns_304_without_a_content_type():
    etag = APIClient().get("/static/admin/css/base.css", secure=True)["ETag"]

    response = APIClient().get("/static/admin/css/base.css", secure=True, headers={"If-None-Match": etag})

    assert (response.status_code, response.get("Content-Type")) == (304, None)
