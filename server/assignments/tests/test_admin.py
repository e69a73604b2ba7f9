import pytest

from assignments.tests.factories import AssignmentFactory, TravelLegFactory
from audit.tests.staff import create_staff_client, get_record_url, post_change_form
from documents.tests.factories import DocumentFactory

pytestmark = pytest.mark.django_db


def post_readiness_item(assignment, document):
    values = {"TOTAL_FORMS": 1, "0-label": "Visa", "0-position": 0, "0-document": document.pk}
    changes = {f"readiness_items-{name}": value for name, value in values.items()}
    post_change_form(create_staff_client("Crewing"), get_record_url(assignment), **changes)


def test_readiness_item_follows_a_document_of_the_user():
    assignment = AssignmentFactory()
    document = DocumentFactory(user=assignment.user)

    post_readiness_item(assignment, document)

    assert assignment.readiness_items.get().document == document


def test_readiness_item_refuses_a_document_of_another_user():
    assignment = AssignmentFactory()

    post_readiness_item(assignment, DocumentFactory())

    assert not assignment.readiness_items.exists()


def test_edit_of_a_travel_leg_reaches_the_app(seafarer, seafarer_client):
    leg = TravelLegFactory(assignment__user=seafarer)

    post_change_form(
        create_staff_client("Crewing"), get_record_url(leg.assignment), **{"travel_legs-0-number": "GA 824"}
    )

    assert seafarer_client.get("/api/v1/assignments").json()[0]["travelLegs"][0]["number"] == "GA 824"


def test_medical_document_is_not_offered_without_the_health_permission(seafarer):
    document = DocumentFactory(user=seafarer, type="medical")

    page = create_staff_client("Crewing").get(get_record_url(AssignmentFactory(user=seafarer))).text

    assert str(document.pk) not in page


def test_save_without_the_health_permission_keeps_a_followed_medical_document(seafarer):
    assignment = AssignmentFactory(user=seafarer)
    item = assignment.readiness_items.create(label="Medical", document=DocumentFactory(user=seafarer, type="medical"))

    response = post_change_form(create_staff_client("Crewing"), get_record_url(assignment))

    assert (response.status_code, assignment.readiness_items.get().document) == (302, item.document)
