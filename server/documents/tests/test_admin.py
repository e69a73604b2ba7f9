import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from audit.admin_base import CHANGED_RECORD_MESSAGE
from audit.tests.staff import (
    HttpsClient,
    create_staff_client,
    get_admin_url,
    get_record_url,
    list_audit_entries,
    post_decision,
)
from documents.models import Document
from documents.storage import save_with_files
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, build_pdf, prepare_contents

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_staff_client("Crewing")


def create_scanned_document(content=None, **values):
    document = DocumentFactory(**{"status": "submitted", **values})
    save_with_files(document=document, files=prepare_contents(content or build_jpeg()))
    return document


def post_company_document(client, user, contents, **changes):
    files = [SimpleUploadedFile("scan", content) for content in contents]
    values = {"user": user.pk, "type": "passport", "expiry_date": "2035-01-01", "files": files, **changes}
    return client.post(get_admin_url(Document, "add"), values)


def test_review_marks_the_changed_value_beside_its_reading(client):
    readings = {"number": {"value": "C482I907"}}
    document = create_scanned_document(number="C4821907", readings=readings, changed_field_names=["number"])

    page = client.get(get_record_url(document)).text

    assert page.count("Changed by the seafarer") == 1
    assert page.index("C4821907") < page.index("Changed by the seafarer") < page.index("C482I907")


def test_review_embeds_a_pdf_that_may_be_framed(client):
    document = create_scanned_document(build_pdf())
    file_url = get_record_url(document, "file", 0)

    assert f'<iframe class="review-page" src="{file_url}"' in client.get(get_record_url(document)).text
    assert client.get(file_url)["X-Frame-Options"] == "SAMEORIGIN"


def test_file_read_is_audited(client):
    document = create_scanned_document()

    response = client.get(get_record_url(document, "file", 0))

    assert response["Content-Type"] == "image/jpeg"
    assert list_audit_entries() == [(client.actor, "read_file", str(document.pk), document.user_id)]


def test_file_needs_a_login():
    response = HttpsClient().get(get_record_url(create_scanned_document(), "file", 0))

    assert response["Location"].startswith("/admin/login/")


def test_file_needs_the_view_permission():
    assert create_staff_client("Pay").get(get_record_url(create_scanned_document(), "file", 0)).status_code == 403


@pytest.mark.parametrize(("group_name", "expected_status"), [("Crewing", 404), ("Health", 200)])
def test_medical_file_needs_the_health_permission(group_name, expected_status):
    url = get_record_url(create_scanned_document(type="medical"), "file", 0)

    assert create_staff_client(group_name).get(url).status_code == expected_status


def test_medical_document_is_hidden_without_the_health_permission(client):
    document = DocumentFactory(type="medical", status="submitted")

    assert document.number not in client.get(get_admin_url(Document, "changelist")).text
    assert client.get(get_record_url(document)).status_code == 302
    assert post_decision(client, document, "verify").status_code == 404


@pytest.mark.parametrize(
    ("status", "name", "expected_status"),
    [("submitted", "verify", "verified"), ("submitted", "reject", "rejected"), ("verified", "revoke", "rejected")],
)
def test_decision_changes_the_status_and_is_audited(client, status, name, expected_status):
    document = DocumentFactory(status=status)

    post_decision(client, document, name, reason="Blurred")

    assert document.status == expected_status
    assert list_audit_entries() == [(client.actor, name, str(document.pk), document.user_id)]


def test_opening_a_decision_changes_nothing(client):
    document = DocumentFactory(status="submitted")

    response = client.get(get_record_url(document, "decide", "verify"))

    assert (response.status_code, Document.objects.get().status) == (200, "submitted")


def test_rejection_needs_a_reason(client):
    document = DocumentFactory(status="submitted")

    post_decision(client, document, "reject", reason=" ")

    assert document.status == "submitted"


def test_second_decision_is_refused(client):
    response = post_decision(client, DocumentFactory(status="rejected"), "verify")

    assert CHANGED_RECORD_MESSAGE in response.text


def test_viewer_cannot_decide():
    response = post_decision(create_staff_client("Health"), DocumentFactory(status="submitted"), "verify")

    assert response.status_code == 403


def test_archive_sets_the_time(client):
    document = DocumentFactory()

    post_decision(client, document, "archive")

    assert document.archived_at is not None


def test_correction_is_saved(client):
    document = DocumentFactory()

    post_decision(client, document, "correct", type="visa", number="V1", expiry_date="2035-01-01")

    assert (document.type, document.number) == ("visa", "V1")


def test_correction_follows_the_date_rules(client):
    values = {"type": "visa", "issue_date": "2020-01-02", "expiry_date": "2020-01-01"}

    response = post_decision(client, DocumentFactory(), "correct", **values)

    assert response.context["adminform"].form.has_error("expiry_date", "expiry_not_after_issue")


@pytest.mark.parametrize("page_count", [0, 2])
def test_company_document_is_added_as_verified(client, seafarer, page_count):
    post_company_document(client, seafarer, [build_jpeg()] * page_count)

    document = seafarer.documents.get()
    assert (document.status, len(document.file_keys)) == ("verified", page_count)


@pytest.mark.parametrize(
    ("content", "changes", "message"),
    [(b"<html>", {}, "is not JPEG, PNG, HEIC or PDF"), (build_jpeg(), {"expiry_date": ""}, "expiry date is required")],
    ids=["file", "date"],
)
def test_invalid_company_document_is_refused_with_the_cause(client, seafarer, content, changes, message):
    response = post_company_document(client, seafarer, [content], **changes)

    assert message in response.text
    assert not Document.objects.exists()
