import pytest
from django.core.exceptions import ValidationError

from core.errors import InvalidTransitionError, StaleRevisionError
from crew_forms.services import accept_form, return_form

FIRST_ANSWERS = {"takes_medication": False}
SECOND_ANSWERS = {"takes_medication": False, "diet": "Halal"}


@pytest.fixture(autouse=True)
def _submit_form(post_form):
    post_form("submit", FIRST_ANSWERS, signerName="Sukarno", attested=True)


def test_returned_form_reopens_with_its_answers_and_the_comment(seafarer_client, form):
    return_form(form_id=form.id, comment="Add your diet", revision=2)

    [returned_form] = seafarer_client.get("/api/v1/forms").json()

    assert (returned_form["status"], returned_form["staffComment"]) == ("returned", "Add your diet")
    assert returned_form["answers"] == FIRST_ANSWERS


def test_return_resets_the_attestation(form):
    assert return_form(form_id=form.id, comment="Add your diet").is_attested is False


def test_comment_stays_until_the_next_submission(form, post_form):
    return_form(form_id=form.id, comment="Add your diet")

    comments = [post_form(action, SECOND_ANSWERS, revision=3).json()["staffComment"] for action in ("draft", "submit")]

    assert comments == ["Add your diet", None]


def test_earlier_submission_is_retained(form, post_form):
    return_form(form_id=form.id, comment="Add your diet")

    post_form("submit", SECOND_ANSWERS)

    submissions = list(form.submissions.values_list("answers", "staff_comment"))
    assert submissions == [(FIRST_ANSWERS, "Add your diet"), (SECOND_ANSWERS, "")]


def test_submission_from_before_a_return_is_stale(form, post_form):
    return_form(form_id=form.id, comment="Add your diet")

    response = post_form("submit", FIRST_ANSWERS, revision=1)

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")


def test_decision_on_an_earlier_submission_is_stale(form, post_form):
    return_form(form_id=form.id, comment="Add your diet")
    post_form("submit", SECOND_ANSWERS)

    with pytest.raises(StaleRevisionError):
        accept_form(form_id=form.id, revision=2)


def test_accepted_form_is_locked(form, post_form):
    accept_form(form_id=form.id, revision=2)

    assert post_form("draft", {}).status_code == 409


def test_returned_form_cannot_be_accepted(form):
    return_form(form_id=form.id, comment="Add your diet")

    with pytest.raises(InvalidTransitionError):
        accept_form(form_id=form.id)


def test_return_requires_a_comment(form):
    with pytest.raises(ValidationError, match="comment"):
        return_form(form_id=form.id, comment=" ")
