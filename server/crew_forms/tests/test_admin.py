import pytest

from audit.admin_base import CHANGED_RECORD_MESSAGE
from audit.tests.staff import (
    HttpsClient,
    create_staff_client,
    get_admin_url,
    get_record_url,
    list_audit_entries,
    post_change_form,
    post_decision,
)
from crew_forms.models import FormAssignment
from crew_forms.services import return_form, save_form_draft, submit_form
from crew_forms.tests.factories import FormAssignmentFactory, FormTemplateFactory, build_data_url, build_signature_png

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_staff_client("Crewing")


@pytest.fixture
def form(seafarer):
    answers = {"takes_medication": False, "signature": build_data_url(build_signature_png())}
    return submit_form(user=seafarer, form_id=FormAssignmentFactory(user=seafarer).id, answers=answers)


def get_signature_url(form):
    return get_record_url(form, "signature", form.submissions.first().pk, "signature")


def test_review_tells_no_from_unanswered(client, form):
    page = client.get(get_record_url(form)).text

    assert page.count("Not answered") == 3
    assert "<td> No </td>" in " ".join(page.split())


def test_review_shows_the_signature_and_audits_the_read(client, form):
    assert get_signature_url(form) in client.get(get_record_url(form)).text
    assert client.get(get_signature_url(form)).content == build_signature_png()
    assert list_audit_entries() == [(client.actor, "read_signature", str(form.pk), form.user_id)]


def test_signature_needs_a_login_and_the_view_permission(form):
    statuses = [client.get(get_signature_url(form)).status_code for client in (HttpsClient(), create_staff_client())]

    assert statuses == [302, 403]


def test_draft_answers_are_not_shown(client, seafarer):
    form = save_form_draft(
        user=seafarer, form_id=FormAssignmentFactory(user=seafarer).id, answers={"medication": "Zx9"}
    )

    assert "Zx9" not in client.get(get_record_url(form)).text


def test_form_is_accepted(client, form):
    post_decision(client, form, "accept", revision=form.revision)

    assert form.status == "accepted"


def test_form_is_returned_with_the_comment(client, form):
    post_decision(client, form, "return", revision=form.revision, comment="Add the date")

    assert (form.status, form.staff_comment) == ("returned", "Add the date")


def test_resubmitted_form_is_not_accepted_from_the_older_page(client, form):
    return_form(form_id=form.id, comment="Add the date")
    submit_form(user=form.user, form_id=form.id, answers={"takes_medication": False})

    response = post_decision(client, form, "accept", revision=form.revision)

    assert CHANGED_RECORD_MESSAGE in response.text
    assert form.status == "submitted"


def test_change_of_due_date_keeps_the_answers(client, form):
    post_change_form(client, get_record_url(form), due_date="2031-05-01")

    stored_form = FormAssignment.objects.get()
    assert (stored_form.due_date.year, stored_form.answers) == (2031, form.answers)


def test_form_with_a_submission_cannot_be_deleted(client, form):
    client.post(get_record_url(form, "delete"), {"post": "yes"})

    assert FormAssignment.objects.exists()


def test_assignment_copies_the_template(client, seafarer):
    template = FormTemplateFactory()
    values = {"user": seafarer.pk, "template": template.pk, "due_date": "2031-05-01"}

    post_change_form(client, get_admin_url(FormAssignment, "add"), **values)

    assert seafarer.form_assignments.get().title == template.title


def test_template_with_duplicate_keys_is_refused(client):
    fields = '[{"key": "a", "type": "text"}, {"key": "a", "type": "date"}]'

    response = post_change_form(client, get_record_url(FormTemplateFactory()), fields=fields)

    assert response.context["adminform"].form.has_error("fields", "duplicate_key")
