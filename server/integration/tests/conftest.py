import pytest

from accounts.tests.factories import UserFactory
from crew_forms.tests.factories import FormTemplateFactory
from integration.keys import create_key
from tests.clients import create_token_client


@pytest.fixture
def seafarer(db):
    return UserFactory(external_id="crew-1")


@pytest.fixture
def office_client(seafarer):
    """A client with a key. The user and the template that the shared request bodies refer to exist."""
    FormTemplateFactory(external_id="template-1")
    return create_token_client(create_key(name="crewing"))
