from datetime import date

import pytest

from assignments.tests.factories import HealthRecordFactory

pytestmark = pytest.mark.django_db


def get_records(client):
    return client.get("/api/v1/health-records").json()


def test_record_without_optional_values_has_empty_ones(seafarer, seafarer_client):
    record = HealthRecordFactory(user=seafarer)

    assert get_records(seafarer_client) == [
        {
            "id": str(record.id),
            "kind": "medical_exam",
            "title": "",
            "date": "2026-01-08",
            "result": "Fit for sea duty",
            "isFit": None,
            "validUntil": None,
        }
    ]


def test_records_are_listed_newest_first(seafarer, seafarer_client):
    HealthRecordFactory(user=seafarer, title="New", date=date(2026, 5, 1))
    HealthRecordFactory(user=seafarer, title="Old", date=date(2024, 5, 1))

    assert [record["title"] for record in get_records(seafarer_client)] == ["New", "Old"]


def test_record_of_another_user_is_hidden(seafarer_client):
    HealthRecordFactory()

    assert get_records(seafarer_client) == []


@pytest.mark.parametrize("row_count", [1, 10])
def test_query_count_is_constant(seafarer, seafarer_client, django_assert_num_queries, row_count):
    HealthRecordFactory.create_batch(row_count, user=seafarer)

    with django_assert_num_queries(2):
        get_records(seafarer_client)
