import pytest
from django.core.exceptions import ValidationError

from accounts.tests.factories import UserFactory
from crew_forms.tests.factories import FormTemplateFactory

pytestmark = pytest.mark.django_db

TEXT = {"key": "name", "type": "text"}
BOOL = {"key": "smokes", "type": "bool"}
CHOICE = {"key": "diet", "type": "choice", "options": ["Halal"]}


def build_text_fields(count):
    return [{"key": f"field_{index}", "type": "text"} for index in range(count)]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ([TEXT, TEXT], "duplicate_key"),
        ([{**TEXT, "key": "__proto__"}], "reserved_key"),
        ([{**CHOICE, "options": []}], "missing_options"),
        ([{**CHOICE, "options": ["Halal", "Halal"]}], "duplicate_option"),
        ([{**TEXT, "options": ["Halal"]}], "unexpected_options"),
        ([{**TEXT, "type": "photo"}], "invalid_choice"),
        ([{**TEXT, "key": "a/b"}], "invalid"),
        ([{**TEXT, "requiredIf": {"key": "absent", "equals": True}}], "invalid_required_if"),
        ([{**TEXT, "requiredIf": {"key": "name", "equals": "x"}}], "invalid_required_if"),
        ([BOOL, {**TEXT, "requiredIf": {"key": "smokes", "equals": "yes"}}], "invalid_required_if"),
        ([CHOICE, {**TEXT, "requiredIf": {"key": "diet", "equals": "Vegan"}}], "invalid_required_if"),
        (build_text_fields(201), "too_many_fields"),
        (TEXT, "not_a_list"),
        (["name"], "invalid"),
        (None, "null"),
    ],
)
def test_invalid_fields_are_refused_with_their_cause(fields, expected_code):
    with pytest.raises(ValidationError) as error:
        FormTemplateFactory.build(fields=fields).full_clean()

    assert error.value.error_dict["fields"][0].code == expected_code


def test_template_can_have_200_fields():
    template = FormTemplateFactory.build(fields=build_text_fields(200))

    template.full_clean()

    assert len(template.fields) == 200


def test_omitted_properties_get_defaults():
    template = FormTemplateFactory.build(fields=[TEXT])

    template.full_clean()

    assert template.fields == [{**TEXT, "label": "name", "required": False, "options": [], "requiredIf": None}]


def test_new_template_replaces_the_copy_of_an_untouched_form(form):
    form.template = FormTemplateFactory(title="Bank details")

    form.full_clean()
    form.save()

    assert (form.title, form.revision) == ("Bank details", 2)


@pytest.mark.parametrize(("name", "factory"), [("template", FormTemplateFactory), ("user", UserFactory)])
def test_form_with_answers_cannot_be_reassigned(form, post_form, name, factory):
    post_form("draft", {"medication": "Insulin"})
    setattr(form, name, factory())

    with pytest.raises(ValidationError) as error:
        form.full_clean()

    assert error.value.error_dict[name][0].code == "form_started"


def test_started_form_keeps_its_copy_when_a_deleted_template_is_replaced(form, post_form):
    post_form("draft", {"medication": "Insulin"})
    form.template.delete()
    form.refresh_from_db()
    form.template = FormTemplateFactory(title="Bank details")

    form.full_clean()
    form.save()

    assert (form.title, form.revision) == ("Health declaration", 1)
