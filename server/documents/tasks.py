import logging
from pathlib import Path
from typing import Any
from uuid import UUID

from celery import current_app, shared_task
from celery.signals import worker_process_init
from django.conf import settings
from django.core.files.storage import default_storage
from django.utils import timezone
from kombu import Producer
from kombu.exceptions import OperationalError
from redis import RedisError

from documents.limits import EXTRACTION_TIMEOUT
from documents.models import Document, Upload
from documents.readings import finish_extraction, load_documents
from extraction.result import ExtractionResult

logger = logging.getLogger(__name__)

# Extraction checks its timeout between steps, and its result must be saved before the deadline.
DEADLINE_MARGIN_SECONDS = 5


@worker_process_init.connect
def load_extraction_models(**kwargs: Any) -> None:
    # The web process imports this module too, and must not load the OCR libraries.
    from extraction.ocr import load_models

    load_models()


@shared_task(time_limit=EXTRACTION_TIMEOUT.seconds + DEADLINE_MARGIN_SECONDS)
def extract_document(document_id: str) -> None:
    """If the process is killed, the deadline on the row still moves the document to review_needed."""
    document = Document.objects.filter(pk=document_id, status=Document.Status.EXTRACTING).first()
    if document is None:
        return
    try:
        finish_extraction(document_id=document.id, result=run_extraction(document))
    except Exception as error:
        # The message of the error can quote the document, so only its type is logged.
        logger.error("Extraction of document_id=%s failed: %s", document_id, type(error).__name__)
        finish_extraction(document_id=document.id, result=ExtractionResult())


def run_extraction(document: Document) -> ExtractionResult:
    from extraction.pipeline import extract_fields

    now = timezone.now()
    timeout_seconds = ((document.extraction_deadline or now) - now).total_seconds() - DEADLINE_MARGIN_SECONDS
    if timeout_seconds <= 0:
        return ExtractionResult()
    paths = [Path(default_storage.path(file_key)) for file_key in document.file_keys]
    return extract_fields(paths=paths, document_type=document.type, timeout_seconds=timeout_seconds)


def enqueue_extraction(document_id: UUID) -> None:
    """Publish on a connection with short timeouts and no retries. The worker's own connection keeps the defaults."""
    options = {
        "socket_timeout": settings.REDIS_PUBLISH_TIMEOUT_SECONDS,
        "socket_connect_timeout": settings.REDIS_PUBLISH_TIMEOUT_SECONDS,
        "max_retries": 0,
    }
    try:
        with current_app.connection_for_write(settings.CELERY_BROKER_URL, transport_options=options) as connection:
            extract_document.apply_async((str(document_id),), producer=Producer(connection), retry=False)
    except (OperationalError, RedisError, OSError) as error:
        logger.warning("Extraction of document_id=%s was not enqueued: %s", document_id, type(error).__name__)


@shared_task
def expire_overdue_extractions() -> None:
    load_documents(Document.objects.filter(status=Document.Status.EXTRACTING))


@shared_task
def delete_expired_uploads() -> None:
    Upload.objects.filter(expires_at__lte=timezone.now()).delete()
