import pytest
from django.db import IntegrityError

from accounts.tests.factories import UserFactory
from company.tests.factories import CompanyFactory
from tests.clients import create_client

pytestmark = pytest.mark.django_db


def get_version(client):
    return client.get("/api/v1/me").json()["resourceVersions"]["company"]


def test_name_comes_from_the_settings(seafarer_client, settings):
    settings.COMPANY_NAME = "Example Crewing"

    assert seafarer_client.get("/api/v1/company").json()["name"] == "Example Crewing"


def test_values_are_empty_without_a_record(seafarer_client):
    company = seafarer_client.get("/api/v1/company").json()

    assert {value for name, value in company.items() if name != "name"} == {""}


def test_pending_applicant_can_read_the_contacts():
    CompanyFactory(emergency_phone="+62 811 0000 0111")
    client = create_client(UserFactory(is_applicant=True, is_pending=True))

    assert client.get("/api/v1/company").json()["emergencyPhone"] == "+62 811 0000 0111"


def test_saving_the_record_changes_the_version(seafarer_client):
    earlier_version = get_version(seafarer_client)

    CompanyFactory()

    assert get_version(seafarer_client) != earlier_version


def test_database_refuses_a_second_record():
    with pytest.raises(IntegrityError):
        CompanyFactory(id=2)
