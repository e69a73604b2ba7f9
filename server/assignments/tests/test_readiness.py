from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from assignments.models import ReadinessItem
from assignments.tests.factories import AssignmentFactory, ReadinessItemFactory
from documents.tests.factories import DocumentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def create_item(seafarer):
    return partial(ReadinessItemFactory, assignment=AssignmentFactory(user=seafarer))


@pytest.fixture
def create_document(seafarer):
    return partial(DocumentFactory, user=seafarer)


@pytest.fixture
def get_values(seafarer_client):
    def get_item_values(*names):
        [item] = seafarer_client.get("/api/v1/assignments").json()[0]["readinessItems"]
        return tuple(item[name] for name in names)

    return get_item_values


def get_date(day_offset):
    return timezone.localdate() + timedelta(days=day_offset)


@pytest.mark.parametrize(
    ("met", "reason", "expected_values"),
    [
        (True, "Not booked", (True, None, None)),
        (False, "Not booked", (False, "Not booked", None)),
        (False, "", (False, None, "missing")),
    ],
)
def test_item_without_a_source_takes_the_values_of_staff(create_item, get_values, met, reason, expected_values):
    create_item(met=met, reason=reason)

    assert get_values("met", "reason", "reasonCode") == expected_values


def test_type_without_a_document_is_missing_whatever_staff_set(create_item, create_document, get_values):
    create_item(document_type="coc", met=True)
    create_document(type="passport")

    assert get_values("met", "reasonCode", "documentId", "documentType") == (False, "missing", None, "coc")


def test_document_of_another_user_does_not_count(create_item, get_values):
    create_item(document_type="passport")
    DocumentFactory()

    assert get_values("met") == (False,)


@pytest.mark.parametrize(("day_offset", "expected_values"), [(0, (True, None)), (-1, (False, "expired"))])
def test_document_counts_through_its_expiry_date(create_item, create_document, get_values, day_offset, expected_values):
    create_item(document_type="passport")
    create_document(expiry_date=get_date(day_offset))

    assert get_values("met", "reasonCode") == expected_values


def test_met_until_is_the_latest_expiry(create_item, create_document, get_values):
    create_item(document_type="passport")
    document = create_document(expiry_date=get_date(900))
    create_document(expiry_date=get_date(30))

    assert get_values("metUntil", "documentId") == (get_date(900).isoformat(), str(document.id))


def test_document_that_never_expires_has_no_met_until(create_item, create_document, get_values):
    create_item(document_type="passport")
    create_document(never_expires=True)
    create_document()

    assert get_values("met", "metUntil") == (True, None)


def test_archived_document_does_not_count(create_item, create_document, get_values):
    create_item(document_type="passport")
    create_document(archived_at=timezone.now())

    assert get_values("met", "reasonCode") == (False, "missing")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("extracting", "needs_confirmation"),
        ("review_needed", "needs_confirmation"),
        ("submitted", "awaiting_verification"),
        ("rejected", "rejected"),
    ],
)
def test_renewal_of_an_expired_document_is_the_reason(create_item, create_document, get_values, status, expected_code):
    expired_document = create_document(expiry_date=get_date(-1))
    create_item(document=expired_document)
    renewal = create_document(status=status, replaces=expired_document)

    assert get_values("met", "reasonCode", "documentId") == (False, expected_code, str(renewal.id))


def test_submitted_document_takes_priority_over_a_newer_rejection(create_item, create_document, get_values):
    create_item(document_type="passport")
    create_document(status="submitted")
    create_document(status="rejected")

    assert get_values("reasonCode") == ("awaiting_verification",)


def test_rejected_renewal_leaves_a_valid_document_counted(create_item, create_document, get_values):
    document = create_document()
    create_item(document=document)
    create_document(status="rejected", replaces=document)

    assert get_values("met") == (True,)


def test_unrelated_visa_does_not_meet_a_followed_visa(create_item, create_document, get_values):
    create_item(document=create_document(type="visa", status="rejected"))
    create_document(type="visa")

    assert get_values("met", "documentType") == (False, "visa")


def test_item_follows_a_chain_of_renewals(create_item, create_document, get_values):
    original = create_document(archived_at=timezone.now())
    create_item(document=original)
    renewal = create_document(replaces=create_document(replaces=original, archived_at=timezone.now()))

    assert get_values("met", "documentId") == (True, str(renewal.id))


def test_item_follows_the_second_attempt_at_a_rejected_renewal(create_item, create_document, get_values):
    original = create_document()
    create_item(document=create_document(status="rejected", replaces=original, archived_at=timezone.now()))
    create_document(status="submitted", replaces=original)

    assert get_values("met", "reasonCode") == (False, "awaiting_verification")


def test_item_follows_the_renewal_of_a_deleted_document(create_item, create_document, get_values):
    rejected_document = create_document(status="rejected")
    create_item(document=rejected_document)
    renewal = create_document(replaces=rejected_document)

    rejected_document.delete()

    assert get_values("met", "documentId") == (True, str(renewal.id))


def test_item_is_missing_after_its_documents_are_deleted(seafarer, create_item, create_document, get_values):
    document = create_document()
    create_item(document=document, met=True)
    create_document(replaces=document)

    seafarer.documents.all().delete()

    assert get_values("met", "reasonCode") == (False, "missing")


def test_deleting_a_user_deletes_items_that_follow_documents(seafarer, create_item, create_document):
    document = create_document()
    create_item(document=document)
    create_document(replaces=document)

    seafarer.delete()

    assert not ReadinessItem.objects.exists()
