"""Derives readiness from documents at read time, so that no stored value can disagree with them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.db import models

from assignments.renewals import find_renewals
from documents.models import Document

# The attributes that evaluate_item reads from each document.
DOCUMENT_FIELD_NAMES = ("id", "type", "status", "expiry_date", "replaces_id", "archived_at")


class ReasonCode(models.TextChoices):
    MISSING = "missing"
    EXPIRED = "expired"
    REJECTED = "rejected"
    NEEDS_CONFIRMATION = "needs_confirmation"
    AWAITING_VERIFICATION = "awaiting_verification"


# A verified document leaves an item unmet only by expiring.
REASON_CODE_BY_STATUS: dict[str, ReasonCode] = {
    Document.Status.EXTRACTING: ReasonCode.NEEDS_CONFIRMATION,
    Document.Status.REVIEW_NEEDED: ReasonCode.NEEDS_CONFIRMATION,
    Document.Status.SUBMITTED: ReasonCode.AWAITING_VERIFICATION,
    Document.Status.REJECTED: ReasonCode.REJECTED,
    Document.Status.VERIFIED: ReasonCode.EXPIRED,
}


@dataclass
class Readiness:
    id: UUID
    label: str
    met: bool = False
    met_until: date | None = None
    reason: str | None = None
    reason_code: ReasonCode | None = None
    document_id: UUID | None = None
    document_type: str | None = None


def evaluate_item(item: Any, *, user_documents: Sequence[Any], today: date) -> Readiness:
    """item has the columns of a ReadinessItem. user_documents is ordered newest first."""
    readiness = Readiness(id=item.id, label=item.label)
    if item.document_id or item.document_type:
        apply_documents(readiness, *find_candidates(item, user_documents), today=today)
    else:
        readiness.met = item.met
        readiness.reason_code = None if item.met or item.reason else ReasonCode.MISSING
    if not readiness.met:
        readiness.reason = item.reason or None
    return readiness


def find_candidates(item: Any, user_documents: Sequence[Any]) -> tuple[str | None, list[Any]]:
    """Return the type that the item needs, and the unarchived documents that could meet it, newest first."""
    current_documents = [document for document in user_documents if document.archived_at is None]
    if item.document_type:
        return item.document_type, [document for document in current_documents if document.type == item.document_type]
    followed = next((document for document in user_documents if document.id == item.document_id), None)
    if followed is None:
        # Staff have moved the document or the assignment to another user.
        return None, []
    candidate_ids = {document.id for document in (followed, *find_renewals(followed, user_documents))}
    return followed.type, [document for document in current_documents if document.id in candidate_ids]


def apply_documents(readiness: Readiness, document_type: str | None, candidates: list[Any], *, today: date) -> None:
    verified = [document for document in candidates if document.status == Document.Status.VERIFIED]
    document = max(verified, key=lambda document: document.expiry_date or date.max, default=None)
    if document:
        readiness.met_until = document.expiry_date
        readiness.met = document.expiry_date is None or document.expiry_date >= today
    if not readiness.met:
        document = min(candidates, key=get_reason_priority, default=None)
        readiness.reason_code = REASON_CODE_BY_STATUS[document.status] if document else ReasonCode.MISSING
    readiness.document_id = document.id if document else None
    readiness.document_type = document.type if document else document_type


def get_reason_priority(document: Any) -> int:
    """The upload that is closest to verification gives the reason; among equals, the newest document does."""
    match REASON_CODE_BY_STATUS[document.status]:
        case ReasonCode.AWAITING_VERIFICATION:
            return 0
        case ReasonCode.NEEDS_CONFIRMATION:
            return 1
        case _:
            return 2
