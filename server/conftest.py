import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from tests.clients import create_client

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _isolate_state(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    cache.clear()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def seafarer(db):
    return UserFactory()


@pytest.fixture
def seafarer_client(seafarer):
    return create_client(seafarer)
