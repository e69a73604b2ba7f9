from datetime import timedelta

import pytest
from django.utils import timezone

from documents.models import Document
from documents.tests.factories import DocumentFactory
from sync.signals import submission_received

VALUES = {
    "number": "X1234567",
    "issueDate": "2024-02-29",
    "expiryDate": "2034-02-28",
    "authority": "Imigrasi",
    "holderName": "RIZKY PRATAMA",
}


@pytest.fixture
def document(seafarer):
    return DocumentFactory(user=seafarer, status="review_needed", title="Old title", number="X1234561")


@pytest.fixture
def confirm_values(seafarer_client, document):
    return lambda **values: seafarer_client.post(f"/api/v1/documents/{document.id}/confirm", {**VALUES, **values})


def test_confirming_submits_the_values(confirm_values):
    document = confirm_values().json()

    assert (document["status"], document["extracted"], document["readings"]) == ("submitted", VALUES, None)


@pytest.mark.parametrize(("values", "expected_title"), [({}, "Old title"), ({"title": " US C1/D "}, "US C1/D")])
def test_title_changes_only_when_sent(confirm_values, values, expected_title):
    assert confirm_values(**values).json()["title"] == expected_title


def test_never_expires_takes_the_place_of_the_expiry_date(confirm_values):
    document = confirm_values(expiryDate=None, neverExpires=True).json()

    assert (document["status"], document["neverExpires"]) == ("submitted", True)


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"expiryDate": "2024-02-28"}, "expiry_not_after_issue"),
        ({"expiryDate": "2024-02-29"}, "expiry_not_after_issue"),
        ({"expiryDate": None}, "expiry_required"),
        ({"neverExpires": True}, "expiry_conflict"),
        ({"expiryDate": "2034-02-29"}, "invalid"),
    ],
)
def test_invalid_expiry_is_a_field_error_and_submits_nothing(confirm_values, values, expected_code):
    response = confirm_values(**values)

    assert response.json()["fields"]["expiryDate"]["code"] == expected_code
    assert Document.objects.get().status == "review_needed"


def test_issue_date_may_be_one_day_ahead(confirm_values):
    assert (
        confirm_values(issueDate=timezone.localdate() + timedelta(days=1), expiryDate="2999-01-01").status_code == 200
    )


def test_issue_date_two_days_ahead_is_refused(confirm_values):
    response = confirm_values(issueDate=timezone.localdate() + timedelta(days=2), expiryDate="2999-01-01")

    assert response.json()["fields"]["issueDate"]["code"] == "issue_date_in_future"


def test_second_confirmation_returns_409(confirm_values):
    confirm_values()

    assert confirm_values(number="other").json()["code"] == "invalid_transition"


def test_changed_fields_are_recorded_beside_what_was_read(confirm_values, document):
    Document.objects.update(readings={"number": {"value": "X1234561"}})

    confirm_values(issueDate=None, expiryDate=document.expiry_date, authority=document.authority)

    document.refresh_from_db()
    assert (document.changed_field_names, document.readings["number"]["value"]) == (["number"], "X1234561")


def test_confirming_tells_the_office(confirm_values, document):
    submissions = []

    def record_submission(event_type, record, **kwargs):
        submissions.append((event_type, record))

    submission_received.connect(record_submission)
    confirm_values()
    submission_received.disconnect(record_submission)

    assert submissions == [("document.submitted", document)]
