"""The rules that hold for every collection."""

from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from audit.models import AuditEntry
from integration.tests.support import (
    BASE_PATH,
    FULL_BODIES,
    MINIMAL_BODIES,
    TRAVEL_LEG,
    dump_database,
    get_field_codes,
    put_record,
)
from tests.clients import run_concurrently

for_each_collection = pytest.mark.parametrize("collection", MINIMAL_BODIES)
for_each_body_set = pytest.mark.parametrize("bodies", [MINIMAL_BODIES, FULL_BODIES], ids=["minimal", "full"])


def select_sent_values(received, sent):
    if isinstance(sent, dict):
        return {name: select_sent_values(received[name], value) for name, value in sent.items()}
    if isinstance(sent, list):
        return [select_sent_values(*pair) for pair in zip(received, sent, strict=True)]
    return received


@for_each_collection
@for_each_body_set
def test_put_creates_a_record_with_the_sent_values(office_client, collection, bodies):
    response = put_record(office_client, collection, **bodies[collection])

    assert response.status_code == 201, response.content
    assert select_sent_values(response.json(), bodies[collection]) == bodies[collection]


@for_each_collection
def test_get_returns_what_put_returned(office_client, collection):
    record = put_record(office_client, collection, **FULL_BODIES[collection]).json()

    assert office_client.get(f"{BASE_PATH}/{collection}/record-1").json() == record


@for_each_collection
@for_each_body_set
def test_repeated_put_changes_no_row(office_client, collection, bodies):
    put_record(office_client, collection, **bodies[collection])
    rows = dump_database()

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        response = put_record(office_client, collection, **bodies[collection])

    assert response.status_code == 200
    assert dump_database() == rows


@for_each_collection
@for_each_body_set
def test_putting_a_response_back_changes_no_row(office_client, collection, bodies):
    record = put_record(office_client, collection, **bodies[collection]).json()
    rows = dump_database()

    response = office_client.put(f"{BASE_PATH}/{collection}/record-1", record)

    assert response.status_code == 200, response.content
    assert dump_database() == rows


@for_each_collection
def test_put_replaces_the_values_and_keeps_the_id(office_client, collection):
    record_id = put_record(office_client, collection).json()["id"]
    expected_values = FULL_BODIES[collection] | {"id": record_id}

    put_record(office_client, collection, **FULL_BODIES[collection])

    record = office_client.get(f"{BASE_PATH}/{collection}/record-1").json()
    assert select_sent_values(record, expected_values) == expected_values


@pytest.mark.parametrize("collection", ["documents", "health-records", "payslips", "finance-items"])
def test_omitted_optional_fields_are_reset(office_client, collection):
    minimal_record = put_record(office_client, collection).json()
    put_record(office_client, collection, **FULL_BODIES[collection])

    assert put_record(office_client, collection).json() == minimal_record


@for_each_collection
def test_deleted_record_returns_404(office_client, collection):
    put_record(office_client, collection, **FULL_BODIES[collection])

    assert office_client.delete(f"{BASE_PATH}/{collection}/record-1").status_code == 204
    assert office_client.get(f"{BASE_PATH}/{collection}/record-1").status_code == 404


def test_deletion_is_audited(office_client, seafarer):
    record_id = put_record(office_client, "payslips").json()["id"]

    office_client.delete(f"{BASE_PATH}/payslips/record-1")

    entry = AuditEntry.objects.get(action="delete")
    assert (entry.actor, entry.record_id, entry.user) == ("key:crewing", record_id, seafarer)


@for_each_collection
def test_creation_and_change_are_audited(office_client, collection):
    record_id = put_record(office_client, collection).json()["id"]

    put_record(office_client, collection, **FULL_BODIES[collection])

    entries = AuditEntry.objects.order_by("id").values_list("actor", "action", "record_id")
    assert list(entries) == [("key:crewing", "create", record_id), ("key:crewing", "update", record_id)]


@pytest.mark.parametrize(
    ("collection", "app_path", "resource"),
    [
        ("sea-service", "sea-service", "seaService"),
        ("documents", "documents", "documents"),
        ("assignments", "assignments", "assignments"),
        ("form-assignments", "forms", "forms"),
        ("notices", "notices", "notices"),
        ("vacancies", "vacancies", "vacancies"),
        ("health-records", "health-records", "healthRecords"),
        ("payslips", "payslips", "payslips"),
        ("finance-items", "finance", "finance"),
    ],
)
def test_record_reaches_the_app_with_a_new_version(office_client, seafarer_client, collection, app_path, resource):
    previous_version = seafarer_client.get("/api/v1/me").json()["resourceVersions"][resource]

    record_id = put_record(office_client, collection, **FULL_BODIES[collection]).json()["id"]

    assert seafarer_client.get("/api/v1/me").json()["resourceVersions"][resource] != previous_version
    assert record_id in seafarer_client.get(f"/api/v1/{app_path}").text


DUPLICATE_FIELDS = [{"key": "port", "type": "text"}, {"key": "port", "type": "date"}]


@pytest.mark.parametrize(
    ("collection", "overrides", "path", "code"),
    [
        ("payslips", {"net": "650.00"}, "net", "net_mismatch"),
        ("payslips", {"period": "2026-13"}, "period", "invalid_period"),
        ("payslips", {"lines": [{"label": "Wage", "amount": "x", "kind": "earning"}]}, "lines.0.amount", "invalid"),
        ("sea-service", {"signOff": "2023-12-31"}, "signOff", "before_sign_on"),
        ("sea-service", {"signOn": "10/01/2024"}, "signOn", "invalid"),
        ("sea-service", {"userExternalId": "unknown"}, "userExternalId", "does_not_exist"),
        ("sea-service", {"userExternalId": "a\0"}, "userExternalId", "null_characters_not_allowed"),
        ("form-templates", {"fields": DUPLICATE_FIELDS}, "fields", "duplicate_key"),
        ("form-assignments", {"templateExternalId": "unknown"}, "templateExternalId", "does_not_exist"),
        ("notices", {"title": None}, "title", "required"),
        ("notices", {"body": "x" * 10_001}, "body", "max_length"),
        ("finance-items", {"receivedAmount": "1.00"}, "receivedCurrency", "required"),
        ("users", {"email": "not an address"}, "email", "invalid"),
        ("documents", {"extracted": {"issueDate": "2999-01-01"}}, "extracted.issueDate", "issue_date_in_future"),
        ("documents", {"status": "rejected"}, "status", "invalid_choice"),
        ("assignments", {"plannedSignOff": "2020-01-01"}, "plannedSignOff", "before_planned_join"),
        ("assignments", {"hotel": {"phone": "123456"}}, "hotel.name", "required"),
        ("assignments", {"joiningSteps": [{"name": "A", "state": "late"}]}, "joiningSteps.0.state", "invalid_choice"),
        (
            "assignments",
            {"travelLegs": [TRAVEL_LEG, TRAVEL_LEG | {"arrivalTimeZone": "Seoul"}]},
            "travelLegs.1.arrivalTimeZone",
            "unknown_time_zone",
        ),
        (
            "assignments",
            {"travelLegs": [TRAVEL_LEG | {"departureTime": "23:15+00:00"}]},
            "travelLegs.0.departureTime",
            "invalid",
        ),
    ],
)
def test_bad_data_is_refused_by_field_and_stores_nothing(office_client, collection, overrides, path, code):
    rows = dump_database()

    response = put_record(office_client, collection, **overrides)

    assert get_field_codes(response) == {path: code}
    assert dump_database() == rows


@pytest.mark.parametrize(("external_id", "code"), [("x" * 201, "max_length"), ("a%00", "null_characters_not_allowed")])
def test_unusable_external_id_is_refused(office_client, external_id, code):
    assert get_field_codes(put_record(office_client, "notices", external_id)) == {"externalId": code}


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("collection", ["users", "assignments", "documents"])
def test_concurrent_identical_puts_create_one_record(office_client, collection):
    responses = run_concurrently(lambda: put_record(office_client, collection), 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
