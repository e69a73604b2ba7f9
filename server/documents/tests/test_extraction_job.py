import socket
import subprocess
import sys
from dataclasses import replace
from types import SimpleNamespace
from unittest.mock import Mock

import pytest
from celery import current_app

from documents import tasks
from documents.models import Document
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, post_document
from extraction.result import ExtractedField, ExtractionResult, Region
from sync.versions import get_resource_versions

REGION = Region(page_index=1, x=0.123456, y=0.2, width=0.3, height=0.04)
RESULT = ExtractionResult(
    number=ExtractedField("X1234567", 0.98765, REGION), expiry_date=ExtractedField("2034-02-28", 0.5, REGION)
)


@pytest.fixture
def extract_fields(monkeypatch):
    mock = Mock(return_value=RESULT)
    monkeypatch.setitem(sys.modules, "extraction.pipeline", SimpleNamespace(extract_fields=mock))
    return mock


@pytest.fixture
def document(seafarer):
    return DocumentFactory(user=seafarer, is_extracting=True)


@pytest.fixture
def run_job(seafarer_client, document, extract_fields):
    def run_job_and_fetch():
        tasks.extract_document(str(document.id))
        return seafarer_client.get(f"/api/v1/documents/{document.id}").json()

    return run_job_and_fetch


def test_result_prefills_the_fields(run_job):
    document = run_job()

    assert document["status"] == "review_needed"
    assert list(document["extracted"].values()) == ["X1234567", None, "2034-02-28", "", ""]


def test_readings_give_rounded_confidence_and_region(run_job):
    region = {"pageIndex": 1, "x": 0.123, "y": 0.2, "width": 0.3, "height": 0.04}

    assert run_job()["readings"] == {
        "number": {"confidence": 0.99, "isUncertain": False, "region": region},
        "expiryDate": {"confidence": 0.5, "isUncertain": True, "region": region},
    }


def test_unlimited_validity_prefills_never_expires(run_job, extract_fields):
    extract_fields.return_value = replace(RESULT, expiry_date=None, never_expires=True)

    assert run_job()["neverExpires"] is True


def test_failure_leaves_empty_fields_and_logs_no_content(run_job, extract_fields, caplog):
    extract_fields.side_effect = ValueError("X1234567")

    document = run_job()

    assert (document["status"], document["readings"]) == ("review_needed", {})
    assert "X1234567" not in caplog.text


def test_result_after_the_deadline_is_discarded(run_job, extract_fields, document, time_machine):
    def finish_late(**kwargs):
        time_machine.move_to(document.extraction_deadline)
        return RESULT

    extract_fields.side_effect = finish_late

    assert run_job()["extracted"]["number"] == ""


def test_late_result_does_not_overwrite_input(run_job, extract_fields, document, seafarer_client, time_machine):
    def finish_after_confirmation(**kwargs):
        time_machine.move_to(document.extraction_deadline)
        seafarer_client.post(f"/api/v1/documents/{document.id}/confirm", {"number": "typed", "neverExpires": True})
        return RESULT

    extract_fields.side_effect = finish_after_confirmation

    confirmed = run_job()

    assert (confirmed["status"], confirmed["extracted"]["number"]) == ("submitted", "typed")


def test_job_that_starts_after_the_deadline_reads_nothing(run_job, extract_fields, document, time_machine):
    time_machine.move_to(document.extraction_deadline)

    run_job()

    extract_fields.assert_not_called()


def test_document_deleted_during_extraction_stays_deleted(run_job, extract_fields, document):
    extract_fields.side_effect = lambda **kwargs: Document.objects.all().delete() and RESULT

    assert run_job()["code"] == "not_found"


@pytest.mark.parametrize("path", ["/api/v1/documents", "/api/v1/documents/{id}"])
def test_reading_enforces_the_deadline(seafarer_client, document, time_machine, path):
    time_machine.move_to(document.extraction_deadline)

    assert b'"status":"review_needed"' in seafarer_client.get(path.format(id=document.id)).content


def test_sweep_expires_only_overdue_documents(document):
    DocumentFactory(is_extracting=True, extraction_deadline=document.created_at)

    tasks.expire_overdue_extractions()

    assert [row.status for row in Document.objects.order_by("created_at")] == ["extracting", "review_needed"]


def test_sweep_changes_the_resource_version(seafarer, document, time_machine):
    version = get_resource_versions(seafarer)["documents"]
    time_machine.move_to(document.extraction_deadline)

    tasks.expire_overdue_extractions()

    assert get_resource_versions(seafarer)["documents"] != version


def test_job_is_published_after_commit(seafarer_client, django_capture_on_commit_callbacks):
    with current_app.connection_for_read() as connection, connection.SimpleQueue("celery") as queue:
        queue.clear()
        with django_capture_on_commit_callbacks(execute=True):
            document_id = post_document(seafarer_client, build_jpeg()).json()["id"]
            assert queue.qsize() == 0

        assert queue.get_nowait().payload[0] == [document_id]


@pytest.mark.parametrize("is_listening", [False, True], ids=["stopped", "frozen"])
def test_upload_succeeds_without_redis(
    seafarer_client, settings, django_capture_on_commit_callbacks, caplog, is_listening
):
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        if is_listening:
            server.listen()
        settings.CELERY_BROKER_URL = f"redis://127.0.0.1:{server.getsockname()[1]}"

        with django_capture_on_commit_callbacks(execute=True):
            response = post_document(seafarer_client, build_jpeg())

    assert response.status_code == 201
    assert "was not enqueued" in caplog.text


def test_web_process_imports_no_ocr_library(settings):
    script = "import sys, config.asgi, config.urls; print(*{'rapidocr', 'onnxruntime', 'cv2'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", script], cwd=settings.BASE_DIR, text=True).strip() == ""
