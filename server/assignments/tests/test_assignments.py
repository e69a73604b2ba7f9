from datetime import date, timedelta

import pytest
from django.utils import timezone

from assignments.tests.factories import (
    AssignmentFactory,
    AssignmentUpdateFactory,
    JoiningStepFactory,
    ReadinessItemFactory,
    TravelLegFactory,
)
from documents.tests.factories import DocumentFactory

pytestmark = pytest.mark.django_db

ITEM_FACTORIES = [ReadinessItemFactory, JoiningStepFactory, AssignmentUpdateFactory, TravelLegFactory]


@pytest.fixture
def assignment(seafarer):
    return AssignmentFactory(user=seafarer, planned_join=date(2027, 2, 2))


def get_assignments(client):
    return client.get("/api/v1/assignments").json()


def get_version(client):
    return client.get("/api/v1/me").json()["resourceVersions"]["assignments"]


def test_assignment_without_optional_values_has_empty_ones(assignment, seafarer_client):
    assert get_assignments(seafarer_client) == [
        {
            "id": str(assignment.id),
            "vesselName": "MV Example",
            "vesselType": "",
            "rank": "Second Officer",
            "port": "Singapore",
            "plannedJoin": "2027-02-02",
            "plannedSignOff": None,
            "status": "confirmed",
            "completedAt": None,
            "readinessItems": [],
            "joiningSteps": [],
            "updates": [],
            "travelLegs": [],
            "hotel": None,
            "portAgent": None,
        }
    ]


def test_assignment_of_another_user_is_hidden(assignment, seafarer_client):
    AssignmentFactory()

    assert [row["id"] for row in get_assignments(seafarer_client)] == [str(assignment.id)]


def test_assignments_are_ordered_by_planned_join(assignment, seafarer, seafarer_client):
    AssignmentFactory(user=seafarer, planned_join=date(2026, 5, 1))

    assert [row["plannedJoin"] for row in get_assignments(seafarer_client)] == ["2026-05-01", "2027-02-02"]


def test_steps_are_ordered_by_position(assignment, seafarer_client):
    JoiningStepFactory(assignment=assignment, name="Travel", position=1)
    JoiningStepFactory(assignment=assignment, name="Visa", position=0)

    assert [step["name"] for step in get_assignments(seafarer_client)[0]["joiningSteps"]] == ["Visa", "Travel"]


def test_updates_are_listed_newest_first(assignment, seafarer_client):
    AssignmentUpdateFactory(assignment=assignment, text="New")
    AssignmentUpdateFactory(assignment=assignment, text="Old", posted_at=timezone.now() - timedelta(days=1))

    assert [update["text"] for update in get_assignments(seafarer_client)[0]["updates"]] == ["New", "Old"]


def test_travel_times_are_wall_time_in_any_company_zone(assignment, seafarer_client, settings):
    settings.TIME_ZONE = "Pacific/Pago_Pago"
    TravelLegFactory(assignment=assignment)

    [leg] = get_assignments(seafarer_client)[0]["travelLegs"]

    assert (leg["departureDate"], leg["departureTime"], leg["arrivalTime"]) == ("2027-02-01", "08:35", "11:25")


def test_port_agent_is_a_nested_object(seafarer, seafarer_client):
    AssignmentFactory(user=seafarer, port_agent_name="Straits Agency", port_agent_phone="+65 6000 0142")

    assert get_assignments(seafarer_client)[0]["portAgent"] == {
        "name": "Straits Agency",
        "contactName": "",
        "phone": "+65 6000 0142",
        "email": "",
        "address": "",
    }


@pytest.mark.parametrize("item_factory", ITEM_FACTORIES)
def test_new_item_changes_the_version(assignment, seafarer_client, item_factory):
    earlier_version = get_version(seafarer_client)

    item_factory(assignment=assignment)

    assert get_version(seafarer_client) != earlier_version


def test_new_document_changes_the_version(seafarer, seafarer_client):
    earlier_version = get_version(seafarer_client)

    DocumentFactory(user=seafarer)

    assert get_version(seafarer_client) != earlier_version


@pytest.mark.parametrize("row_count", [1, 5])
def test_query_count_is_constant(seafarer, seafarer_client, django_assert_num_queries, row_count):
    for assignment in AssignmentFactory.create_batch(row_count, user=seafarer):
        ReadinessItemFactory(assignment=assignment, document=DocumentFactory(user=seafarer))
        for item_factory in ITEM_FACTORIES:
            item_factory.create_batch(row_count, assignment=assignment)

    with django_assert_num_queries(8):
        get_assignments(seafarer_client)
