from datetime import date
from uuid import uuid4

import pytest

from crew_forms.models import FormAssignment
from sync.signals import submission_received
from tests.clients import create_client, run_concurrently

ANSWERS = {"takes_medication": False}


@pytest.fixture
def _make_declaration(form):
    FormAssignment.objects.filter(pk=form.pk).update(kind=FormAssignment.Kind.DECLARATION)


def get_error_codes(response):
    return {path: error["code"] for path, error in response.json()["fields"].items()}


def test_no_is_a_valid_answer_to_a_required_field(post_form):
    assert post_form("submit", {"takes_medication": False}).json()["status"] == "submitted"


@pytest.mark.parametrize("answers", [{}, {"takes_medication": None}])
def test_unanswered_field_is_not_no(post_form, answers):
    assert get_error_codes(post_form("submit", answers)) == {"answers.takes_medication": "required"}


def test_met_condition_makes_a_field_required(post_form):
    response = post_form("submit", {"takes_medication": True, "medication": "  "})

    assert get_error_codes(response) == {"answers.medication": "required"}


def test_answer_is_kept_when_its_condition_is_not_met(post_form):
    answers = {"takes_medication": False, "medication": "Vitamins only"}

    assert post_form("submit", answers).json()["answers"] == answers


@pytest.mark.usefixtures("_make_declaration")
def test_declaration_reports_every_missing_value_at_once(post_form):
    response = post_form("submit", {}, signerName=" ")

    assert set(get_error_codes(response)) == {"answers.takes_medication", "signerName", "attested"}


@pytest.mark.usefixtures("_make_declaration")
@pytest.mark.parametrize("name", ["Sukarno", "Seán O'Brien", "Ma’ruf", "Nguyễn Văn Đức", "王伟"])
def test_typed_name_needs_no_particular_form(post_form, name):
    assert post_form("submit", ANSWERS, signerName=name, attested=True).json()["signerName"] == name


def test_past_due_form_can_be_submitted(post_form):
    FormAssignment.objects.update(due_date=date(2020, 1, 1))

    assert post_form("submit", ANSWERS).status_code == 200


def test_time_of_signing_is_kept_beside_the_time_of_arrival(post_form):
    submitted_form = post_form("submit", ANSWERS, signedAt="2020-01-01T07:00:00+07:00").json()

    assert submitted_form["signedAt"] == "2020-01-01T00:00:00Z"
    assert submitted_form["submittedAt"] > submitted_form["signedAt"]


def test_submitted_form_is_locked(post_form):
    post_form("submit", ANSWERS)

    assert post_form("submit", ANSWERS).json()["code"] == "invalid_transition"


def test_retry_with_the_same_key_replays_the_success(seafarer_client, form):
    request = {"data": {"answers": ANSWERS, "revision": 1}, "headers": {"Idempotency-Key": str(uuid4())}}

    responses = [seafarer_client.post(f"/api/v1/forms/{form.id}/submit", **request) for _ in range(2)]

    assert (responses[1].json(), form.submissions.count()) == (responses[0].json(), 1)


def test_only_a_submission_is_announced_to_the_office(post_form):
    event_types = []

    def record_event(event_type, **kwargs):
        event_types.append(event_type)

    submission_received.connect(record_event)

    post_form("draft", ANSWERS)
    post_form("submit", ANSWERS)

    assert event_types == ["form.submitted"]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_submissions_make_one(seafarer, form):
    clients = [create_client(seafarer) for _ in range(4)]

    responses = run_concurrently(lambda: clients.pop().post(f"/api/v1/forms/{form.id}/submit", {"answers": ANSWERS}), 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert form.submissions.count() == 1
