import pytest

from crew_forms.tests.factories import FormAssignmentFactory


@pytest.fixture
def form(seafarer):
    return FormAssignmentFactory(user=seafarer)


@pytest.fixture
def post_form(seafarer_client, form):
    """Return a function that posts answers to the form's draft or submit route."""

    def post_answers(action, answers, **values):
        return seafarer_client.post(f"/api/v1/forms/{form.id}/{action}", {"answers": answers, **values})

    return post_answers
