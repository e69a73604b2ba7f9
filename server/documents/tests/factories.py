from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from documents.limits import EXTRACTION_TIMEOUT
from documents.models import Document


class DocumentFactory(factory.django.DjangoModelFactory):
    """A verified passport with no files that expires in five years."""

    class Meta:
        model = Document

    class Params:
        is_extracting = factory.Trait(
            status=Document.Status.EXTRACTING,
            extraction_deadline=factory.LazyFunction(lambda: timezone.now() + EXTRACTION_TIMEOUT),
            number="",
            expiry_date=None,
            authority="",
            holder_name="",
        )

    user = factory.SubFactory(UserFactory)
    type = Document.Type.PASSPORT
    status = Document.Status.VERIFIED
    number = factory.Sequence(lambda index: f"X{index:07}")
    never_expires = False
    expiry_date = factory.LazyAttribute(
        lambda document: None if document.never_expires else timezone.localdate() + timedelta(days=5 * 365)
    )
    authority = "Kantor Imigrasi Tanjung Priok"
    holder_name = "RIZKY PRATAMA"
