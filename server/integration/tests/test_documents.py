import json

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from audit.models import AuditEntry
from integration.tests.support import (
    BASE_PATH,
    MINIMAL_BODIES,
    build_image_file,
    dump_database,
    get_field_codes,
    put_record,
)
from tests.clients import get_error

EXTRACTED = MINIMAL_BODIES["documents"]["extracted"]
JSON_PART = {"extracted": json.dumps(EXTRACTED)}
DOTTED_PARTS = {f"extracted.{name}": value for name, value in EXTRACTED.items()}


def put_files(client, *files, parts=JSON_PART):
    body = {"userExternalId": "crew-1", "type": "passport", "files": files, **parts}
    return client.put(f"{BASE_PATH}/documents/record-1", body, format="multipart")


def test_company_document_is_verified(office_client):
    assert put_record(office_client, "documents").json()["status"] == "verified"


def test_document_without_an_expiry_date_never_expires(office_client):
    response = put_record(office_client, "documents", extracted=EXTRACTED | {"expiryDate": None})

    assert response.json()["neverExpires"] is True


def test_document_without_extracted_is_refused(office_client):
    response = office_client.put(f"{BASE_PATH}/documents/record-1", {"userExternalId": "crew-1", "type": "visa"})

    assert get_field_codes(response) == {"extracted": "required"}


@pytest.mark.parametrize("parts", [JSON_PART, DOTTED_PARTS])
def test_multipart_body_stores_values_and_files(office_client, parts):
    document = put_files(office_client, build_image_file(), build_image_file("black"), parts=parts).json()

    assert (document["extracted"], len(document["fileUrls"])) == (EXTRACTED, 2)


def test_sending_the_same_files_again_changes_no_row(office_client):
    put_files(office_client, build_image_file())
    rows = dump_database()

    assert put_files(office_client, build_image_file()).status_code == 200
    assert dump_database() == rows


def test_put_without_files_keeps_the_stored_ones(office_client):
    file_keys = put_files(office_client, build_image_file()).json()["fileKeys"]

    assert put_record(office_client, "documents", title="Passport").json()["fileKeys"] == file_keys


def test_file_of_an_unsupported_type_is_refused(office_client):
    response = put_files(office_client, SimpleUploadedFile("scan.pdf", b"<html></html>"))

    assert get_error(response) == (400, "unsupported_file_type")


def test_renewal_archives_the_document_that_it_replaces(office_client):
    put_record(office_client, "documents", "old")

    put_record(office_client, "documents", "new", replacesExternalId="old")

    assert office_client.get(f"{BASE_PATH}/documents/old").json()["archivedAt"] is not None


def test_file_read_is_audited(office_client, seafarer):
    document = put_files(office_client, build_image_file()).json()

    response = office_client.get(document["fileUrls"][0], headers={"Accept": "image/jpeg"})

    assert response["Content-Type"] == "image/jpeg"
    entry = AuditEntry.objects.get(action="read_file")
    assert (entry.record_id, entry.user) == (document["id"], seafarer)
