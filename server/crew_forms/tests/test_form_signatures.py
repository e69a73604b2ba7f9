from pathlib import Path

import pytest

from accounts.tests.factories import UserFactory
from crew_forms.services import return_form
from crew_forms.signatures import get_signature
from crew_forms.tests.factories import build_data_url, build_signature_png
from tests.clients import create_client

FIRST_PNG = build_signature_png(100)
SECOND_PNG = build_signature_png(200)


def build_answers(png):
    return {"takes_medication": False, "signature": build_data_url(png)}


def get_image(client, form):
    return client.get(f"/api/v1/forms/{form.id}/signatures/signature", headers={"Accept": "image/*"})


def read_stored_files(settings):
    return [path.read_bytes() for path in Path(settings.MEDIA_ROOT).rglob("*.png")]


def test_signature_is_read_back_by_its_route(seafarer_client, form, post_form):
    post_form("draft", build_answers(FIRST_PNG))

    response = get_image(seafarer_client, form)

    assert (response["Content-Type"], response.getvalue()) == ("image/png", FIRST_PNG)


def test_marker_changes_only_with_the_image(post_form):
    first_marker, repeated_marker, second_marker = [
        post_form("draft", build_answers(png)).json()["answers"]["signature"]
        for png in (FIRST_PNG, FIRST_PNG, SECOND_PNG)
    ]

    assert first_marker == repeated_marker != second_marker


def test_marker_sent_back_keeps_the_image(seafarer_client, form, post_form):
    answers = post_form("draft", build_answers(FIRST_PNG)).json()["answers"]

    assert post_form("submit", answers).status_code == 200
    assert get_image(seafarer_client, form).getvalue() == FIRST_PNG


@pytest.mark.parametrize(
    ("value", "expected_code"),
    [
        pytest.param("signature:0123456789abcdef", "invalid_signature", id="unknown_marker"),
        pytest.param("signature:\x00", "invalid_signature", id="null_character"),
        pytest.param("data:image/png;base64,é", "invalid_signature", id="not_base64"),
        pytest.param(build_data_url(b"<svg/>"), "invalid_signature", id="not_png"),
        pytest.param(build_data_url(FIRST_PNG[:80]), "invalid_signature", id="truncated"),
        pytest.param(build_data_url(FIRST_PNG.ljust(200 * 1024 + 1)), "signature_too_large", id="too_many_bytes"),
        pytest.param(
            build_data_url(build_signature_png(size=(5000, 4000))), "signature_too_large", id="too_many_pixels"
        ),
    ],
)
def test_unusable_signature_is_refused_with_its_cause(post_form, value, expected_code):
    assert post_form("draft", {"signature": value}).json()["fields"]["answers.signature"]["code"] == expected_code


def test_refused_submission_stores_no_file(post_form, settings):
    post_form("submit", {"signature": build_data_url(FIRST_PNG)})

    assert read_stored_files(settings) == []


def test_replaced_draft_signature_is_deleted(post_form, settings, django_capture_on_commit_callbacks):
    post_form("draft", build_answers(FIRST_PNG))

    with django_capture_on_commit_callbacks(execute=True):
        post_form("draft", build_answers(SECOND_PNG))

    assert read_stored_files(settings) == [SECOND_PNG]


def test_signature_of_an_earlier_submission_is_retained(form, post_form):
    post_form("submit", build_answers(FIRST_PNG))
    return_form(form_id=form.id, comment="Sign again")
    post_form("submit", build_answers(SECOND_PNG))

    signature = get_signature(form=form, key="signature", answers=form.submissions.first().answers)

    assert Path(signature.file.path).read_bytes() == FIRST_PNG


def test_deleting_the_user_deletes_the_files(seafarer, post_form, settings, django_capture_on_commit_callbacks):
    post_form("submit", build_answers(FIRST_PNG))

    with django_capture_on_commit_callbacks(execute=True):
        seafarer.delete()

    assert read_stored_files(settings) == []


def test_unsigned_field_returns_404(seafarer_client, form):
    assert get_image(seafarer_client, form).status_code == 404


def test_signature_of_another_user_returns_404(form, post_form):
    post_form("draft", build_answers(FIRST_PNG))

    assert get_image(create_client(UserFactory()), form).status_code == 404
