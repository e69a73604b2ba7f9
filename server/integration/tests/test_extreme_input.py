"""Values that generated input seldom contains, and that the database or the JSON encoder cannot take."""

import json
from base64 import b64encode

import pytest

from crew_forms.tests.factories import FormAssignmentFactory
from integration.tests.support import BASE_PATH, MINIMAL_BODIES, get_field_codes, put_record

# A .NET system writes this for a missing timestamp. East of Greenwich it is before year 1 in UTC.
MINIMUM_TIMESTAMP = "0001-01-01T00:00:00"


def test_lone_surrogate_that_an_error_quotes_is_refused(office_client):
    body = json.dumps(MINIMAL_BODIES["notices"] | {"audience": "\ud800"})

    response = office_client.put(f"{BASE_PATH}/notices/record-1", body, content_type="application/json")

    assert get_field_codes(response) == {"audience": "invalid_choice"}


def test_record_timestamp_outside_the_utc_range_is_refused(office_client, settings):
    settings.TIME_ZONE = "Asia/Jakarta"

    response = put_record(office_client, "notices", publishedAt=MINIMUM_TIMESTAMP)

    assert get_field_codes(response) == {"publishedAt": "overflow"}


def test_signing_time_outside_the_utc_range_is_refused(seafarer, seafarer_client, settings):
    settings.TIME_ZONE = "Asia/Jakarta"
    body = {"answers": {"takes_medication": False}, "signedAt": MINIMUM_TIMESTAMP}

    response = seafarer_client.post(f"/api/v1/forms/{FormAssignmentFactory(user=seafarer).id}/submit", body)

    assert get_field_codes(response) == {"signedAt": "overflow"}


@pytest.mark.parametrize("query", ["p=text", "p=%00", "o=-1", "p=0001-01-01T00:00:00%2B14:00"])
def test_corrupt_notice_cursor_is_refused(seafarer_client, query):
    response = seafarer_client.get("/api/v1/notices", {"cursor": b64encode(query.encode()).decode()})

    assert response.status_code in (400, 404)
