from datetime import timedelta
from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from documents.limits import MAX_CHUNK_BYTES, MAX_FILE_BYTES, UPLOAD_LIFETIME
from documents.models import Document, Upload, UploadChunk
from documents.tasks import delete_expired_uploads
from documents.tests.files import build_pdf, post_document
from documents.upload_views import CHUNK_MIME
from tests.clients import create_client, run_concurrently


def post_upload(client, length, key=None):
    headers = {"Tus-Resumable": "1.0.0", "Upload-Length": str(length), "Idempotency-Key": str(key or uuid4())}
    return client.post("/api/v1/uploads", headers=headers)


def patch_chunk(client, location, offset, content, content_type=CHUNK_MIME):
    return client.patch(location, content, content_type=content_type, headers={"Upload-Offset": str(offset)})


def upload_in_chunks(client, content, key=None):
    response = post_upload(client, len(content), key)
    for offset in range(0, len(content), 500):
        patch_chunk(client, response["Location"], offset, content[offset : offset + 500])
    return response.json()["id"]


@pytest.fixture
def location(seafarer_client):
    return post_upload(seafarer_client, 10)["Location"]


def test_creation_returns_the_location_and_the_id(seafarer_client):
    response = post_upload(seafarer_client, 10)

    assert (response.status_code, response["Tus-Resumable"]) == (201, "1.0.0")
    assert response["Location"] == f"/api/v1/uploads/{response.json()['id']}"


@pytest.mark.parametrize(
    ("length", "expected_code"),
    [(0, "file_empty"), (MAX_FILE_BYTES + 1, "file_too_large"), (-1, "invalid_upload_header")],
)
def test_invalid_length_is_refused(seafarer_client, length, expected_code):
    assert post_upload(seafarer_client, length).json()["code"] == expected_code


def test_repeated_creation_returns_the_same_upload(seafarer_client):
    key = uuid4()

    assert post_upload(seafarer_client, 10, key)["Location"] == post_upload(seafarer_client, 10, key)["Location"]


def test_key_of_an_expired_upload_starts_a_new_one(seafarer_client, time_machine):
    key = uuid4()
    post_upload(seafarer_client, 10, key)
    time_machine.move_to(Upload.objects.get().expires_at)

    assert seafarer_client.head(post_upload(seafarer_client, 10, key)["Location"]).status_code == 200


def test_open_bytes_are_capped_per_user(seafarer_client):
    responses = [post_upload(seafarer_client, MAX_FILE_BYTES) for _ in range(11)]

    assert [response.json().get("code") for response in responses] == [None] * 10 + ["upload_quota_exceeded"]


def test_head_gives_the_acknowledged_offset(seafarer_client, location):
    patch_chunk(seafarer_client, location, 0, b"1234")

    response = seafarer_client.head(location)

    assert (response["Upload-Offset"], response["Upload-Length"]) == ("4", "10")


@pytest.mark.parametrize(
    ("offset", "content", "content_type", "expected_refusal"),
    [
        (1, b"1", CHUNK_MIME, (409, "upload_offset_mismatch")),
        (0, b"1" * 11, CHUNK_MIME, (413, "upload_length_exceeded")),
        (0, b"1" * (MAX_CHUNK_BYTES + 1), CHUNK_MIME, (413, "chunk_too_large")),
        (0, b"1", "application/pdf", (415, "unsupported_media_type")),
    ],
    ids=["offset", "length", "size", "type"],
)
def test_invalid_chunk_is_not_stored(seafarer_client, location, offset, content, content_type, expected_refusal):
    response = patch_chunk(seafarer_client, location, offset, content, content_type)

    assert (response.status_code, response.json()["code"]) == expected_refusal
    assert seafarer_client.head(location)["Upload-Offset"] == "0"


@pytest.mark.django_db(transaction=True)
def test_chunk_sent_concurrently_is_stored_once(seafarer, location):
    responses = run_concurrently(lambda: patch_chunk(create_client(seafarer), location, 0, b"1234"), 4)

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


def test_other_protocol_version_returns_412(seafarer_client, location):
    assert seafarer_client.head(location, headers={"Tus-Resumable": "0.2.2"}).status_code == 412


def test_options_lists_the_extensions(seafarer_client):
    assert seafarer_client.options("/api/v1/uploads")["Tus-Extension"] == "creation,expiration,termination"


def test_termination_deletes_the_bytes(seafarer_client, location):
    patch_chunk(seafarer_client, location, 0, b"1234")

    assert (seafarer_client.delete(location).status_code, UploadChunk.objects.count()) == (204, 0)


def test_upload_of_another_user_returns_404(location):
    response = patch_chunk(create_client(UserFactory()), location, 0, b"1")

    assert (response.status_code, response.json()["code"]) == (404, "upload_not_found")


def test_each_chunk_extends_the_lifetime(seafarer_client, location, time_machine):
    time_machine.move_to(Upload.objects.get().expires_at - timedelta(days=1))
    patch_chunk(seafarer_client, location, 0, b"1234")
    time_machine.shift(UPLOAD_LIFETIME - timedelta(days=1))

    delete_expired_uploads()

    assert seafarer_client.head(location).status_code == 200


def test_sweep_deletes_an_abandoned_upload(location, time_machine):
    time_machine.move_to(Upload.objects.get().expires_at)

    delete_expired_uploads()

    assert Upload.objects.count() == 0


@pytest.mark.parametrize("request_format", ["json", "multipart"])
def test_finished_upload_becomes_a_document(seafarer_client, request_format):
    data = {"type": "coc", "uploadId": upload_in_chunks(seafarer_client, build_pdf())}

    document = seafarer_client.post("/api/v1/documents", data, format=request_format).json()

    assert seafarer_client.get(f"/api/v1/documents/{document['id']}/files/0").content == build_pdf()
    assert Upload.objects.count() == 0


def test_one_key_serves_the_upload_the_document_and_its_retry(seafarer_client):
    headers = {"Idempotency-Key": str(uuid4())}
    upload_id = upload_in_chunks(seafarer_client, build_pdf(), headers["Idempotency-Key"])

    responses = [post_document(seafarer_client, uploadId=upload_id, headers=headers) for _ in range(2)]

    assert ([response.status_code for response in responses], Document.objects.count()) == ([201, 201], 1)


def test_unfinished_upload_cannot_become_a_document(seafarer_client, location):
    assert post_document(seafarer_client, uploadId=Upload.objects.get().id).json()["code"] == "upload_incomplete"


def test_unknown_upload_cannot_become_a_document(seafarer_client):
    response = post_document(seafarer_client, uploadId=uuid4())

    assert (response.status_code, response.json()["code"]) == (404, "upload_not_found")


def test_uploaded_content_is_checked_like_a_multipart_file(seafarer_client):
    upload_id = upload_in_chunks(seafarer_client, build_pdf(encrypt="secret"))

    assert post_document(seafarer_client, uploadId=upload_id).json()["code"] == "pdf_password_protected"
