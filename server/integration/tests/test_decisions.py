import uuid

import pytest

from audit.models import AuditEntry
from documents.tests.factories import DocumentFactory
from integration.tests.support import BASE_PATH, get_field_codes, submit_document, submit_form, submit_profile_change
from tests.clients import get_error


@pytest.fixture
def record_ids(seafarer):
    """One record of each kind that awaits a decision."""
    return {
        "documents": submit_document(seafarer).id,
        "forms": submit_form(seafarer).id,
        "profile-changes": submit_profile_change(seafarer),
    }


@pytest.fixture
def post_decision(office_client, record_ids):
    return lambda collection, action, body=None: office_client.post(
        f"{BASE_PATH}/{collection}/{record_ids[collection]}/{action}", body
    )


for_each_decision = pytest.mark.parametrize(
    ("collection", "action", "body", "expected_values"),
    [
        ("documents", "verify", None, {"status": "verified"}),
        ("documents", "reject", {"reason": "Blurred"}, {"status": "rejected", "rejectReason": "Blurred"}),
        ("forms", "accept", None, {"status": "accepted"}),
        ("forms", "return", {"comment": "Add a date"}, {"status": "returned", "staffComment": "Add a date"}),
        ("profile-changes", "accept", {"revision": 1}, {"status": "accepted"}),
        ("profile-changes", "reject", {"reason": "No answer"}, {"status": "rejected", "rejectReason": "No answer"}),
    ],
)


@for_each_decision
def test_decision_returns_the_changed_record(post_decision, collection, action, body, expected_values):
    assert post_decision(collection, action, body).json().items() >= expected_values.items()


@for_each_decision
def test_repeated_decision_returns_409(post_decision, collection, action, body, expected_values):
    post_decision(collection, action, body)

    assert get_error(post_decision(collection, action, body)) == (409, "invalid_transition")


@for_each_decision
def test_decision_is_audited(post_decision, seafarer, collection, action, body, expected_values):
    record_id = post_decision(collection, action, body).json()["id"]

    entry = AuditEntry.objects.get()
    assert (entry.actor, entry.action, entry.record_id, entry.user) == ("key:crewing", action, record_id, seafarer)


def test_decision_on_an_unknown_id_returns_404(office_client):
    assert office_client.post(f"{BASE_PATH}/documents/{uuid.uuid4()}/verify").status_code == 404


@pytest.mark.parametrize(
    ("collection", "action", "field_name"),
    [("documents", "reject", "reason"), ("forms", "return", "comment"), ("profile-changes", "reject", "reason")],
)
def test_refusal_needs_an_explanation(post_decision, collection, action, field_name):
    assert get_field_codes(post_decision(collection, action, {field_name: " "})) == {field_name: "blank"}


def test_decision_on_an_earlier_form_revision_returns_409(post_decision):
    assert get_error(post_decision("forms", "accept", {"revision": 1})) == (409, "stale_revision")


def test_decision_on_a_profile_change_that_was_edited_since_returns_409(post_decision, seafarer):
    submit_profile_change(seafarer, address="Jalan Mawar 9")

    assert get_error(post_decision("profile-changes", "accept", {"revision": 1})) == (409, "stale_revision")


def test_refused_decision_is_not_audited(post_decision):
    post_decision("forms", "accept", {"revision": 1})

    assert not AuditEntry.objects.exists()


def test_correction_keeps_omitted_values(post_decision):
    extracted = post_decision("documents", "correct", {"extracted": {"authority": "KBRI"}}).json()["extracted"]

    assert (extracted["authority"], extracted["number"]) == ("KBRI", "X2")


def test_correction_follows_the_date_rules(post_decision):
    response = post_decision("documents", "correct", {"extracted": {"expiryDate": "2040-01-01"}})

    assert get_field_codes(response) == {"extracted.expiryDate": "expiry_conflict"}


def test_correction_without_a_known_field_is_refused(post_decision):
    assert get_error(post_decision("documents", "correct", {"number": "X3"})) == (400, "invalid_input")


def test_revocation_rejects_a_verified_document(office_client):
    response = office_client.post(f"{BASE_PATH}/documents/{DocumentFactory().id}/revoke", {"reason": "Withdrawn"})

    assert response.json()["status"] == "rejected"


def test_archiving_sets_archived_at(post_decision):
    assert post_decision("documents", "archive").json()["archivedAt"] is not None
