import pytest

from documents.services import archive_own_document, delete_own_document
from documents.staff_services import verify_document
from documents.tests.factories import DocumentFactory
from tests.clients import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize("repetition_index", range(3))
def test_simultaneous_writes_to_one_renewal_chain_all_succeed(seafarer, repetition_index):
    oldest = DocumentFactory(user=seafarer)
    middle = DocumentFactory(user=seafarer, replaces=oldest, status="submitted")
    newest = DocumentFactory(user=seafarer, replaces=middle, status="submitted")
    writes = [
        lambda: archive_own_document(user=seafarer, document_id=oldest.id),
        lambda: delete_own_document(user=seafarer, document_id=middle.id),
        lambda: verify_document(document_id=newest.id),
    ]

    run_concurrently(lambda: writes.pop()(), len(writes))

    assert list(seafarer.documents.filter(archived_at=None).values_list("id", "status")) == [(newest.id, "verified")]
