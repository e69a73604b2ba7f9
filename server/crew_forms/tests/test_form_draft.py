import pytest

from crew_forms.services import return_form
from crew_forms.tests.factories import FormAssignmentFactory


def test_draft_can_be_incomplete(post_form):
    saved_form = post_form("draft", {"medication": " Insulin ", "diet": None, "last_checkup": ""}).json()

    assert (saved_form["status"], saved_form["answers"]) == ("draft", {"medication": "Insulin"})


def test_queued_drafts_and_submission_can_name_one_revision(post_form):
    responses = [post_form(action, {"takes_medication": False}, revision=1) for action in ("draft", "draft", "submit")]

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_late_draft_cannot_change_a_submitted_form(form, post_form):
    post_form("submit", {"takes_medication": False}, revision=1)

    response = post_form("draft", {"takes_medication": True}, revision=1)

    form.refresh_from_db()
    assert (response.status_code, form.status, form.answers) == (409, "submitted", {"takes_medication": False})


def test_draft_from_before_a_return_is_stale(form, post_form):
    post_form("submit", {"takes_medication": False}, revision=1)
    return_form(form_id=form.id, comment="Add your diet")

    assert post_form("draft", {}, revision=1).json()["code"] == "stale_revision"


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_date_saved_twice_is_the_same_date(post_form, settings, time_zone):
    settings.TIME_ZONE = time_zone
    answers = post_form("draft", {"last_checkup": "2024-02-29"}).json()["answers"]

    assert post_form("draft", answers).json()["answers"] == {"last_checkup": "2024-02-29"}


@pytest.mark.parametrize(
    ("key", "value", "expected_code"),
    [
        ("takes_medication", "no", "invalid"),
        ("takes_medication", 0, "invalid"),
        ("medication", ["Insulin"], "invalid"),
        pytest.param("medication", "x" * 10_001, "max_length", id="long_text"),
        ("medication", "a\x00b", "null_characters_not_allowed"),
        ("last_checkup", "2025-02-29", "invalid"),
        ("last_checkup", "2025-02-01T00:00:00Z", "invalid"),
        ("diet", "Vegan", "invalid_choice"),
        ("shoe_size", "42", "unknown_field"),
    ],
)
def test_answer_that_does_not_suit_its_field_is_refused(post_form, key, value, expected_code):
    assert post_form("draft", {key: value}).json()["fields"][f"answers.{key}"]["code"] == expected_code


@pytest.mark.parametrize("action", ["draft", "submit"])
def test_form_of_another_user_returns_404(seafarer_client, action):
    response = seafarer_client.post(f"/api/v1/forms/{FormAssignmentFactory().id}/{action}", {"answers": {}})

    assert response.status_code == 404


def test_key_with_a_lone_surrogate_is_refused(seafarer_client, form):
    body = r'{"answers": {"\ud800": "x"}}'

    response = seafarer_client.post(f"/api/v1/forms/{form.id}/draft", body, content_type="application/json")

    assert response.json()["fields"]["answers"]["code"] == "invalid"
