from uuid import uuid4

import pytest

from documents.models import Document
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, post_document

UNVERIFIED_STATUSES = ["extracting", "review_needed", "submitted", "rejected"]


def test_archived_document_stays_listed(seafarer, seafarer_client):
    document = DocumentFactory(user=seafarer)

    archived = seafarer_client.post(f"/api/v1/documents/{document.id}/archive").json()

    assert archived["archivedAt"] is not None
    assert seafarer_client.get("/api/v1/documents").json() == [archived]


@pytest.mark.parametrize("status", UNVERIFIED_STATUSES)
def test_unverified_document_cannot_be_archived(seafarer, seafarer_client, status):
    document = DocumentFactory(user=seafarer, status=status)

    assert seafarer_client.post(f"/api/v1/documents/{document.id}/archive").status_code == 409


@pytest.mark.parametrize("status", UNVERIFIED_STATUSES)
def test_unverified_document_can_be_deleted(seafarer, seafarer_client, status):
    document = DocumentFactory(user=seafarer, status=status)

    response = seafarer_client.delete(f"/api/v1/documents/{document.id}")

    assert (response.status_code, Document.objects.count()) == (204, 0)


def test_verified_document_cannot_be_deleted(seafarer, seafarer_client):
    document = DocumentFactory(user=seafarer)

    assert seafarer_client.delete(f"/api/v1/documents/{document.id}").status_code == 409


def test_retried_delete_succeeds_again(seafarer, seafarer_client):
    path = f"/api/v1/documents/{DocumentFactory(user=seafarer, status='rejected').id}"
    headers = {"Idempotency-Key": str(uuid4())}
    seafarer_client.delete(path, headers=headers)

    assert seafarer_client.delete(path, headers=headers).status_code == 204


def test_files_are_deleted_only_after_commit(seafarer_client, list_stored_files, django_capture_on_commit_callbacks):
    document_id = post_document(seafarer_client, build_jpeg()).json()["id"]

    with django_capture_on_commit_callbacks(execute=True):
        seafarer_client.delete(f"/api/v1/documents/{document_id}")
        assert len(list_stored_files()) == 1

    assert list_stored_files() == []


def test_deleting_a_user_deletes_the_files(
    seafarer, seafarer_client, list_stored_files, django_capture_on_commit_callbacks
):
    post_document(seafarer_client, build_jpeg(), replacesId=DocumentFactory(user=seafarer).id)

    with django_capture_on_commit_callbacks(execute=True):
        seafarer.delete()

    assert list_stored_files() == []
