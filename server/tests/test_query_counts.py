import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.records import create_route_records, create_usual_rows
from tests.routes import READ_ROUTES

pytestmark = pytest.mark.django_db


def count_queries_by_route(client, record_ids):
    query_counts = {}
    for route in READ_ROUTES:
        with CaptureQueriesContext(connection) as queries:
            assert route.send_request(client, record_ids).status_code == 200
        query_counts[str(route)] = len(queries)
    return query_counts


def test_query_count_of_no_read_route_grows_with_rows(seafarer, seafarer_client):
    record_ids = create_route_records(seafarer)
    create_usual_rows(seafarer)
    expected = count_queries_by_route(seafarer_client, record_ids)

    create_usual_rows(seafarer)

    assert count_queries_by_route(seafarer_client, record_ids) == expected
