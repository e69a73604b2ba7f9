from datetime import date

from crew_forms.tests.factories import FormAssignmentFactory

URL = "/api/v1/forms"


def test_own_forms_are_listed_by_due_date(seafarer, seafarer_client):
    FormAssignmentFactory(user=seafarer, due_date=date(2030, 2, 1))
    FormAssignmentFactory(user=seafarer, due_date=date(2030, 1, 1))
    FormAssignmentFactory()

    assert [form["dueDate"] for form in seafarer_client.get(URL).json()] == ["2030-01-01", "2030-02-01"]


def test_edit_of_the_template_does_not_reach_an_assigned_form(seafarer_client, form):
    earlier_template = seafarer_client.get(URL).json()[0]["template"]
    form.template.title = "Edited"
    form.template.fields = []
    form.template.save()
    form.save()

    assert seafarer_client.get(URL).json()[0]["template"] == earlier_template


def test_form_outlives_its_template(seafarer_client, form):
    form.template.delete()

    assert seafarer_client.get(URL).json()[0]["template"]["title"] == "Health declaration"


def test_query_count_is_independent_of_row_count(seafarer, seafarer_client, django_assert_num_queries):
    FormAssignmentFactory.create_batch(5, user=seafarer)

    with django_assert_num_queries(2):
        seafarer_client.get(URL)
