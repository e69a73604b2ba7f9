from datetime import date

import pytest
from django.core.exceptions import ValidationError
from django.db import IntegrityError

from accounts.tests.factories import UserFactory
from core.errors import InvalidTransitionError
from documents import staff_services
from documents.models import Document
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, build_pdf, prepare_contents
from sync.versions import get_resource_versions

pytestmark = pytest.mark.django_db

VALUES = {"type": "coc", "number": "AB 771204", "issue_date": date(2024, 3, 5), "expiry_date": date(2029, 3, 4)}


@pytest.fixture
def save_record(seafarer):
    def save_company_record(*, user=seafarer, files=None, **values):
        return staff_services.save_company_document(
            external_id="D-1", user=user, values={**VALUES, **values}, files=files
        )

    return save_company_record


@pytest.mark.parametrize("status", ["extracting", "review_needed", "verified", "rejected"])
def test_only_a_submitted_document_can_be_verified(status):
    with pytest.raises(InvalidTransitionError):
        staff_services.verify_document(document_id=DocumentFactory(status=status).id)


@pytest.mark.parametrize(
    ("decide", "status"), [(staff_services.reject_document, "submitted"), (staff_services.revoke_document, "verified")]
)
def test_crew_see_the_reason_for_a_rejection(seafarer, seafarer_client, decide, status):
    decide(document_id=DocumentFactory(user=seafarer, status=status).id, reason="Page 2 is blurred")

    [document] = seafarer_client.get("/api/v1/documents").json()

    assert (document["status"], document["rejectReason"]) == ("rejected", "Page 2 is blurred")


def test_rejection_needs_a_reason():
    with pytest.raises(ValidationError, match="reason"):
        staff_services.reject_document(document_id=DocumentFactory(status="submitted").id, reason=" ")


def test_correction_changes_only_correctable_fields():
    staff_services.correct_document(document_id=DocumentFactory().id, values={"number": "N1", "status": "rejected"})

    assert Document.objects.values_list("number", "status").get() == ("N1", "verified")


def test_correction_follows_the_date_rules():
    with pytest.raises(ValidationError, match="expiry_date"):
        staff_services.correct_document(document_id=DocumentFactory().id, values={"expiry_date": None})


def test_database_refuses_a_verified_document_without_validity():
    with pytest.raises(IntegrityError):
        DocumentFactory(expiry_date=None)


def test_staff_can_archive_a_document_that_is_not_verified():
    assert staff_services.archive_document(document_id=DocumentFactory(status="submitted").id).archived_at


def test_company_document_is_verified_without_files(save_record):
    document = save_record()

    assert (document.status, document.file_keys) == ("verified", [])


def test_company_document_without_an_expiry_date_never_expires(save_record):
    assert save_record(expiry_date=None).never_expires


def test_same_company_document_twice_changes_nothing(seafarer, save_record, list_stored_files):
    save_record(files=prepare_contents(build_jpeg()))
    state = (list(Document.objects.values()), list_stored_files(), get_resource_versions(seafarer))

    save_record(files=prepare_contents(build_jpeg()))

    assert (list(Document.objects.values()), list_stored_files(), get_resource_versions(seafarer)) == state


def test_resending_a_company_document_does_not_undo_a_revocation(save_record):
    staff_services.revoke_document(document_id=save_record().id, reason="Withdrawn")

    assert save_record().status == "rejected"


def test_replacing_values_keeps_the_files_and_the_archiving(save_record):
    archived = staff_services.archive_document(document_id=save_record(files=prepare_contents(build_pdf())).id)

    document = save_record(number="N2")

    assert (document.number, document.file_keys) == ("N2", archived.file_keys)
    assert document.archived_at == archived.archived_at


def test_new_files_replace_the_stored_ones(save_record, list_stored_files, django_capture_on_commit_callbacks):
    save_record(files=prepare_contents(build_jpeg()))

    with django_capture_on_commit_callbacks(execute=True):
        save_record(files=prepare_contents(build_pdf()))

    assert [path.suffix for path in list_stored_files()] == [".pdf"]


def test_invalid_company_document_stores_no_file(save_record, list_stored_files):
    with pytest.raises(ValidationError, match="expiry_date"):
        save_record(expiry_date=date(2020, 1, 1), files=prepare_contents(build_pdf()))

    assert list_stored_files() == []


def test_company_document_cannot_move_to_another_user(save_record):
    save_record()

    with pytest.raises(ValidationError, match="another user"):
        save_record(user=UserFactory())
