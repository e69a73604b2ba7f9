from pathlib import Path

import pytest

from documents.tasks import extract_document
from documents.tests.files import post_document

# An invented certificate: a filled form, signed in an incremental update with a self-signed certificate.
SIGNED_FORM_PATH = Path(__file__).with_name("signed_form.pdf")


@pytest.fixture
def document_id(seafarer_client):
    return post_document(seafarer_client, SIGNED_FORM_PATH.read_bytes(), type="stcw_basic").json()["id"]


def test_signed_pdf_is_stored_byte_for_byte(seafarer_client, document_id):
    assert seafarer_client.get(f"/api/v1/documents/{document_id}/files/0").content == SIGNED_FORM_PATH.read_bytes()


def test_form_fields_of_a_signed_pdf_are_read(seafarer_client, document_id):
    extract_document(document_id)

    values = seafarer_client.get(f"/api/v1/documents/{document_id}").json()["extracted"]
    assert (values["number"], values["holderName"]) == ("BT-2024-00417", "RINA KUSUMA")
    assert (values["issueDate"], values["expiryDate"]) == ("2024-05-14", "2029-05-13")
