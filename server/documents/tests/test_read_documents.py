from io import BytesIO

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from PIL import Image

from accounts.tests.factories import UserFactory
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, post_document
from tests.clients import create_client

ROUTES = [("get", ""), ("delete", ""), ("get", "/files/0"), ("post", "/confirm"), ("post", "/archive")]


def count_list_queries(client):
    with CaptureQueriesContext(connection) as queries:
        client.get("/api/v1/documents")
    return len(queries)


def test_list_has_only_own_documents_newest_first(seafarer, seafarer_client):
    older, newer = DocumentFactory.create_batch(2, user=seafarer)
    DocumentFactory()

    documents = seafarer_client.get("/api/v1/documents").json()

    assert [document["id"] for document in documents] == [str(newer.id), str(older.id)]


def test_list_query_count_does_not_grow_with_rows(seafarer, seafarer_client):
    first = DocumentFactory(user=seafarer)
    query_count = count_list_queries(seafarer_client)
    DocumentFactory.create_batch(5, user=seafarer, replaces=first, is_extracting=True)

    assert count_list_queries(seafarer_client) == query_count


@pytest.mark.parametrize(("method", "suffix"), ROUTES)
def test_document_of_another_user_returns_404(seafarer_client, method, suffix):
    document_id = post_document(create_client(UserFactory()), build_jpeg()).json()["id"]

    assert getattr(seafarer_client, method)(f"/api/v1/documents/{document_id}{suffix}").status_code == 404


@pytest.mark.parametrize(("method", "suffix"), ROUTES)
def test_request_without_a_token_returns_401(seafarer_client, anonymous_client, method, suffix):
    document_id = post_document(seafarer_client, build_jpeg()).json()["id"]

    assert getattr(anonymous_client, method)(f"/api/v1/documents/{document_id}{suffix}").status_code == 401


def test_files_keep_their_upload_order(seafarer_client):
    sizes = [(width, 20) for width in (50, 10, 40, 20, 30)]
    document_id = post_document(seafarer_client, *map(build_jpeg, sizes)).json()["id"]

    responses = [seafarer_client.get(f"/api/v1/documents/{document_id}/files/{index}") for index in range(5)]

    assert [Image.open(BytesIO(response.content)).size for response in responses] == sizes


def test_file_is_served_to_an_image_loader_with_its_length_and_no_caching(seafarer_client):
    document = post_document(seafarer_client, build_jpeg()).json()

    response = seafarer_client.get(f"/api/v1/documents/{document['id']}/files/0", headers={"Accept": "image/*"})

    assert (response["Content-Type"], response["Cache-Control"]) == ("image/jpeg", "no-store")
    assert int(response["Content-Length"]) == document["sizeBytes"]


def test_index_past_the_last_file_returns_404(seafarer_client):
    document_id = post_document(seafarer_client, build_jpeg()).json()["id"]

    assert seafarer_client.get(f"/api/v1/documents/{document_id}/files/1").status_code == 404
