"""Replacing a record keeps what crew entered."""

from crew_forms.models import FormAssignment
from integration.tests.support import BASE_PATH, get_field_codes, put_record, submit_form


def save_draft(office_client, seafarer_client):
    form_id = put_record(office_client, "form-assignments").json()["id"]
    seafarer_client.post(f"/api/v1/forms/{form_id}/draft", {"answers": {"takes_medication": True}})


def test_replacing_a_form_assignment_keeps_its_answers_and_status(office_client, seafarer_client):
    save_draft(office_client, seafarer_client)

    put_record(office_client, "form-assignments", dueDate="2031-01-01", status="assigned", answers={})

    [form] = seafarer_client.get("/api/v1/forms").json()
    assert (form["dueDate"], form["status"], form["answers"]) == ("2031-01-01", "draft", {"takes_medication": True})


def test_draft_answers_are_hidden_from_the_office(office_client, seafarer_client):
    save_draft(office_client, seafarer_client)

    assert office_client.get(f"{BASE_PATH}/form-assignments/record-1").json()["answers"] == {}


def test_started_form_cannot_take_another_template(office_client, seafarer):
    put_record(office_client, "form-assignments")
    submit_form(seafarer, FormAssignment.objects.get())
    put_record(office_client, "form-templates", "template-2")

    response = put_record(office_client, "form-assignments", templateExternalId="template-2")

    assert get_field_codes(response) == {"templateExternalId": "form_started"}


def test_replacing_a_template_leaves_assigned_forms_unchanged(office_client):
    form = put_record(office_client, "form-assignments").json()

    put_record(office_client, "form-templates", "template-1")

    assert put_record(office_client, "form-assignments").json() == form


def test_replacing_a_notice_keeps_its_read_mark(office_client, seafarer_client):
    notice_id = put_record(office_client, "notices").json()["id"]
    seafarer_client.patch(f"/api/v1/notices/{notice_id}/read")

    put_record(office_client, "notices", title="Corrected")

    [notice] = seafarer_client.get("/api/v1/notices").json()["results"]
    assert (notice["title"], notice["isUnread"]) == ("Corrected", False)


def test_replacing_a_vacancy_keeps_its_applications(office_client, seafarer_client):
    vacancy_id = put_record(office_client, "vacancies").json()["id"]
    seafarer_client.post(f"/api/v1/vacancies/{vacancy_id}/apply")

    put_record(office_client, "vacancies", closesAt="2020-01-01")

    assert seafarer_client.get("/api/v1/vacancies").json()[0]["applied"] is True


def test_replacing_a_document_keeps_it_archived(office_client, seafarer_client):
    document_id = put_record(office_client, "documents").json()["id"]
    seafarer_client.post(f"/api/v1/documents/{document_id}/archive")

    assert put_record(office_client, "documents", title="Old passport").json()["archivedAt"] is not None
