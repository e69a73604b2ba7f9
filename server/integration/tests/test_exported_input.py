"""Values as spreadsheets and accounting systems export them."""

import pytest

from integration.tests.support import get_field_codes, put_record

TEXT_FIELD = {"key": "port_name", "type": "text"}
WAGE_LINE = {"label": "Basic wage", "kind": "earning"}

# The collection, the values as exported, and the same values in their clean form.
EQUIVALENT_VALUES = {
    "empty_birth_date": ("users", {"birthDate": ""}, {"birthDate": None}),
    "empty_sign_off": ("sea-service", {"signOff": ""}, {"signOff": None}),
    "empty_issue_date": ("documents", {"extracted": {"issueDate": ""}}, {"extracted": {}}),
    "null_in_next_of_kin": ("users", {"nextOfKin": {"name": "Budi", "phone": None}}, {"nextOfKin": {"name": "Budi"}}),
    "null_in_template_field": (
        "form-templates",
        {"fields": [TEXT_FIELD | {"label": None, "required": None, "options": None}]},
        {"fields": [TEXT_FIELD]},
    ),
    "lowercase_currency": ("finance-items", {"currency": "usd"}, {"currency": "USD"}),
    "padded_amounts": (
        "payslips",
        {"lines": [WAGE_LINE | {"amount": "1850.0000"}], "net": "1850.000000"},
        {"lines": [WAGE_LINE | {"amount": "1850"}], "net": "1850"},
    ),
}


@pytest.mark.parametrize("name", EQUIVALENT_VALUES)
def test_exported_value_gives_the_same_record_as_the_clean_one(office_client, name):
    collection, exported_values, clean_values = EQUIVALENT_VALUES[name]
    expected_record = put_record(office_client, collection, **clean_values).json()

    response = put_record(office_client, collection, **exported_values)

    assert (response.status_code, response.json()) == (200, expected_record)


def test_empty_approval_status_is_refused_and_not_read_as_pending(office_client):
    assert get_field_codes(put_record(office_client, "users", approvalStatus="")) == {
        "approvalStatus": "invalid_choice"
    }


@pytest.mark.parametrize("amount", ["1850.0001", "1." + "0" * 40 + "1", "1e999999999", "1e-999999999"])
def test_amount_that_cannot_be_stored_exactly_is_refused(office_client, amount):
    assert list(get_field_codes(put_record(office_client, "finance-items", amount=amount))) == ["amount"]
