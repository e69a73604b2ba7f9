import pytest
from django.core.exceptions import ValidationError

from documents.models import Document
from documents.staff_services import verify_document
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, post_document


@pytest.fixture
def verified(seafarer):
    return DocumentFactory(user=seafarer, title="Green passport")


@pytest.fixture
def upload_renewal(seafarer_client):
    return lambda old, **fields: post_document(seafarer_client, build_jpeg(), replacesId=old.id, **fields).json()


def create_renewal(document, status):
    return DocumentFactory(user=document.user, replaces=document, status=status)


def list_current_documents():
    return list(Document.objects.filter(archived_at=None).order_by("created_at"))


def test_old_document_stays_current_until_the_renewal_is_verified(verified, upload_renewal):
    renewal = upload_renewal(verified)

    assert renewal["replacesId"] == str(verified.id)
    assert verified in list_current_documents()


def test_renewal_inherits_the_title(verified, upload_renewal):
    assert upload_renewal(verified)["title"] == "Green passport"


def test_verifying_a_renewal_archives_the_whole_chain(verified):
    newest = create_renewal(create_renewal(verified, "submitted"), "submitted")

    verify_document(document_id=newest.id)

    assert list_current_documents() == [newest]


def test_uploading_again_keeps_the_link_to_the_verified_document(verified, upload_renewal):
    assert upload_renewal(create_renewal(verified, "rejected"))["replacesId"] == str(verified.id)


def test_uploading_again_archives_the_rejected_document(verified, upload_renewal):
    rejected = create_renewal(verified, "rejected")

    upload_renewal(rejected)

    assert rejected not in list_current_documents()


def test_uploading_again_after_a_revocation_links_to_the_revoked_document(verified, upload_renewal):
    revoked = verify_document(document_id=create_renewal(verified, "submitted").id)
    Document.objects.filter(pk=revoked.pk).update(status="rejected")

    assert upload_renewal(revoked)["replacesId"] == str(revoked.id)


def test_rejected_document_can_be_uploaded_again_as_another_type(seafarer, upload_renewal):
    assert upload_renewal(DocumentFactory(user=seafarer, status="rejected"), type="visa")["type"] == "visa"


def test_renewal_of_another_type_is_refused(verified, upload_renewal):
    assert upload_renewal(verified, type="visa")["code"] == "replaced_type_mismatch"


def test_document_of_another_user_cannot_be_renewed(upload_renewal):
    assert upload_renewal(DocumentFactory())["code"] == "replaced_document_not_found"


def test_deleting_the_middle_of_a_chain_links_its_ends(verified, seafarer_client):
    middle = create_renewal(verified, "submitted")
    newest = create_renewal(middle, "submitted")

    seafarer_client.delete(f"/api/v1/documents/{middle.id}")

    assert Document.objects.get(pk=newest.pk).replaces == verified


def test_cyclic_chain_is_invalid(verified):
    verified.replaces = create_renewal(verified, "submitted")

    with pytest.raises(ValidationError) as raised:
        verified.full_clean()

    assert raised.value.error_dict["replaces"][0].code == "invalid_replacement"
