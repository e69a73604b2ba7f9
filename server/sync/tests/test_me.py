import pytest

from sync.versions import Resource, update_resource_version

pytestmark = pytest.mark.django_db


def test_me_has_a_version_for_every_resource(seafarer_client):
    assert list(seafarer_client.get("/api/v1/me").json()["resourceVersions"]) == Resource.values


def test_refresh_without_a_change_is_under_1_kb(seafarer, seafarer_client):
    for resource in Resource:
        update_resource_version(resource=resource, user_id=seafarer.id)

    assert len(seafarer_client.get("/api/v1/me").content) < 1000


def test_ping_answers_204_without_a_token_or_a_query(anonymous_client, django_assert_num_queries):
    with django_assert_num_queries(0):
        assert anonymous_client.get("/api/v1/ping").status_code == 204
