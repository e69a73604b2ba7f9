from datetime import date

import pytest
from django.core.exceptions import ValidationError
from django.db import IntegrityError

from crew.tests.factories import SeaServiceFactory

URL = "/api/v1/sea-service"


def test_own_contracts_are_listed_latest_first(seafarer, seafarer_client):
    SeaServiceFactory(user=seafarer, sign_on=date(2024, 1, 10), sign_off=date(2024, 9, 30))
    SeaServiceFactory(user=seafarer, sign_on=date(2025, 2, 1), sign_off=None)
    SeaServiceFactory()

    contracts = seafarer_client.get(URL).json()

    assert [(row["signOn"], row["signOff"]) for row in contracts] == [
        ("2025-02-01", None),
        ("2024-01-10", "2024-09-30"),
    ]


def test_sign_off_before_sign_on_is_refused_by_field(seafarer):
    with pytest.raises(ValidationError) as error:
        SeaServiceFactory.build(user=seafarer, sign_on=date(2024, 1, 10), sign_off=date(2024, 1, 9)).full_clean()

    assert error.value.error_dict["sign_off"][0].code == "before_sign_on"


def test_database_refuses_sign_off_before_sign_on(seafarer):
    with pytest.raises(IntegrityError):
        SeaServiceFactory(user=seafarer, sign_on=date(2024, 1, 10), sign_off=date(2024, 1, 9))


def test_query_count_is_independent_of_row_count(seafarer, seafarer_client, django_assert_num_queries):
    SeaServiceFactory.create_batch(5, user=seafarer)

    with django_assert_num_queries(2):
        seafarer_client.get(URL)
