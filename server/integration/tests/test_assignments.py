from accounts.tests.factories import UserFactory
from documents.tests.factories import DocumentFactory
from integration.tests.support import FULL_BODIES, dump_database, get_field_codes, put_record

VISA_STEP = {"name": "Visa", "state": "pending"}
TRAVEL_STEP = {"name": "Travel", "state": "pending"}


def put_steps(client, *steps):
    return put_record(client, "assignments", joiningSteps=steps).json()["joiningSteps"]


def test_unchanged_step_keeps_its_id_and_time_when_another_is_inserted(office_client):
    [travel_step] = put_steps(office_client, TRAVEL_STEP)

    assert put_steps(office_client, VISA_STEP, TRAVEL_STEP)[1] == travel_step


def test_changed_step_takes_the_current_time(office_client):
    put_steps(office_client, VISA_STEP | {"updatedAt": "2020-01-01T00:00:00Z"})

    [step] = put_steps(office_client, VISA_STEP | {"state": "done"})

    assert step["updatedAt"] > "2020-01-01T00:00:00Z"


def test_repeating_a_changed_step_with_its_old_time_changes_no_row(office_client):
    step = VISA_STEP | {"updatedAt": "2020-01-01T00:00:00Z"}
    put_steps(office_client, step)
    put_steps(office_client, step | {"state": "done"})
    rows = dump_database()

    put_steps(office_client, step | {"state": "done"})

    assert dump_database() == rows


def test_steps_follow_the_order_of_the_last_request(office_client):
    put_steps(office_client, VISA_STEP, TRAVEL_STEP)

    assert [step["name"] for step in put_steps(office_client, TRAVEL_STEP, VISA_STEP)] == ["Travel", "Visa"]


def test_omitted_joining_pack_is_removed(office_client):
    put_record(office_client, "assignments", **FULL_BODIES["assignments"])

    assignment = put_record(office_client, "assignments").json()

    assert (assignment["travelLegs"], assignment["hotel"], assignment["portAgent"]) == ([], None, None)


def test_readiness_item_accepts_a_null_reason(office_client):
    response = put_record(office_client, "assignments", readinessItems=[{"label": "Kit", "met": True, "reason": None}])

    assert response.status_code == 201


def test_readiness_item_follows_a_document(office_client, seafarer, seafarer_client):
    item = {"label": "US visa", "documentId": DocumentFactory(user=seafarer, type="visa").id}

    put_record(office_client, "assignments", readinessItems=[item])

    assert seafarer_client.get("/api/v1/assignments").json()[0]["readinessItems"][0]["met"] is True


def test_document_of_another_user_is_refused(office_client):
    item = {"label": "US visa", "documentId": DocumentFactory(user=UserFactory()).id}

    response = put_record(office_client, "assignments", readinessItems=[item])

    assert get_field_codes(response) == {"readinessItems.0.documentId": "wrong_owner"}
