from collections.abc import Sequence
from typing import Any

from documents.models import Document


def find_renewals(document: Any, user_documents: Sequence[Any]) -> list[Any]:
    """Return the documents that renew document, directly or not. Each needs only id, status and replaces_id."""
    replaced_ids = {document.id}
    # A second attempt at a rejected renewal is linked to the document that both were to renew.
    if document.status == Document.Status.REJECTED and document.replaces_id:
        replaced_ids.add(document.replaces_id)
    visited_ids = set(replaced_ids)
    renewals = []
    while replaced_ids:
        generation = [row for row in user_documents if row.replaces_id in replaced_ids and row.id not in visited_ids]
        renewals += generation
        replaced_ids = {row.id for row in generation}
        visited_ids |= replaced_ids
    return renewals
