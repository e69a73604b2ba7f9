"""The transition from extracting to review_needed, with a result or at the deadline."""

from dataclasses import asdict
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.limits import MAX_NAME_LENGTH
from documents.models import EXTRACTED_FIELD_NAMES, Document
from extraction.result import ExtractedField, ExtractionResult


def is_extraction_overdue(document: Document) -> bool:
    deadline = document.extraction_deadline
    return document.status == Document.Status.EXTRACTING and (deadline is None or deadline <= timezone.now())


@transaction.atomic
def finish_extraction(*, document_id: UUID, result: ExtractionResult) -> None:
    """Prefill the fields from result. A result that arrives after the deadline is discarded."""
    document = Document.objects.select_for_update().filter(pk=document_id, status=Document.Status.EXTRACTING).first()
    if document is None:
        return
    if not is_extraction_overdue(document):
        for name in EXTRACTED_FIELD_NAMES:
            if field := getattr(result, name):
                reading = document.readings[name] = build_reading(field)
                value = reading["value"]
                setattr(document, name, date.fromisoformat(value) if name.endswith("_date") else value)
        document.never_expires = result.never_expires and not document.expiry_date
    document.status = Document.Status.REVIEW_NEEDED
    document.save()


def build_reading(field: ExtractedField) -> dict[str, Any]:
    region = {name: round(float(value), 3) for name, value in asdict(field.region).items()}
    return {
        # PostgreSQL cannot store a NUL character.
        "value": field.value.replace("\0", "")[:MAX_NAME_LENGTH].strip(),
        "confidence": round(float(field.confidence), 2),
        "is_uncertain": bool(field.is_uncertain),
        "region": {**region, "page_index": int(field.region.page_index)},
    }


def load_documents(queryset: QuerySet[Document]) -> list[Document]:
    """Evaluate queryset, with overdue extractions expired. Without any, this is one query and takes no write lock."""
    documents = list(queryset)
    overdue_ids = [document.id for document in documents if is_extraction_overdue(document)]
    for document_id in overdue_ids:
        finish_extraction(document_id=document_id, result=ExtractionResult())
    return list(queryset.all()) if overdue_ids else documents
