from uuid import uuid4

import pytest
from django.db import DatabaseError

from documents.limits import MAX_DOCUMENT_COUNT
from documents.models import Document
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, build_pdf, post_document
from tests.clients import create_client, run_concurrently


def test_upload_returns_the_document_as_it_is_listed(seafarer_client):
    response = post_document(seafarer_client, build_jpeg(), build_jpeg(), title="US visa", note="Two pages")

    assert response.status_code == 201
    assert seafarer_client.get("/api/v1/documents").json() == [response.json()]


def test_new_document_is_extracting_with_empty_fields(seafarer_client):
    document = post_document(seafarer_client, build_jpeg()).json()

    assert (document["status"], document["readings"], document["rejectReason"]) == ("extracting", None, None)
    assert list(document["extracted"].values()) == ["", None, None, "", ""]


def test_mime_and_size_describe_the_stored_content(seafarer_client):
    document = post_document(seafarer_client, build_pdf()).json()

    assert (document["mime"], document["sizeBytes"]) == ("application/pdf", len(build_pdf()))


def test_unknown_type_is_refused(seafarer_client):
    response = post_document(seafarer_client, build_jpeg(), type="library_card")

    assert response.json()["fields"]["type"]["code"] == "invalid_choice"


def test_blank_optional_parts_are_ignored(seafarer_client):
    assert post_document(seafarer_client, build_jpeg(), replacesId="", uploadId="", note="").status_code == 201


def test_document_past_the_limit_is_refused(seafarer, seafarer_client, list_stored_files):
    Document.objects.bulk_create(DocumentFactory.build_batch(MAX_DOCUMENT_COUNT, user=seafarer))

    response = post_document(seafarer_client, build_jpeg())

    assert (response.json()["code"], list_stored_files()) == ("document_limit_reached", [])


def test_failed_insert_leaves_no_file(seafarer_client, list_stored_files, monkeypatch):
    def raise_database_error(document):
        raise DatabaseError

    monkeypatch.setattr(Document, "save", raise_database_error)

    with pytest.raises(DatabaseError):
        post_document(seafarer_client, build_jpeg())

    assert list_stored_files() == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_document(seafarer, list_stored_files):
    headers = {"Idempotency-Key": str(uuid4())}
    content = build_pdf()

    responses = run_concurrently(lambda: post_document(create_client(seafarer), content, headers=headers), 6)

    assert {response.json()["id"] for response in responses} == {str(Document.objects.get().id)}
    assert len(list_stored_files()) == 1
