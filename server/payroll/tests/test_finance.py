from datetime import date
from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError

from payroll.tests.factories import FinanceItemFactory

URL = "/api/v1/finance"
PAY_TRAIL_NAMES = ["beneficiary", "exchangeRate", "fee", "receivedAmount", "receivedCurrency", "paidOn"]


def test_own_items_are_listed_unpaid_first_then_latest(seafarer, seafarer_client):
    for paid_on in (date(2026, 11, 5), None, date(2026, 12, 5)):
        FinanceItemFactory(user=seafarer, paid_on=paid_on)
    FinanceItemFactory()

    assert [item["paidOn"] for item in seafarer_client.get(URL).json()] == [None, "2026-12-05", "2026-11-05"]


def test_allotment_shows_what_the_beneficiary_received(seafarer, seafarer_client):
    FinanceItemFactory(
        user=seafarer,
        beneficiary="Sari",
        exchange_rate=Decimal("0.3075"),
        fee=Decimal(0),
        received_amount=Decimal("369.15"),
        received_currency="KWD",
        paid_on=date(2026, 12, 5),
    )

    [item] = seafarer_client.get(URL).json()

    assert [item[name] for name in PAY_TRAIL_NAMES] == ["Sari", "0.3075", "0.00", "369.150", "KWD", "2026-12-05"]


def test_absent_pay_trail_is_null(seafarer, seafarer_client):
    FinanceItemFactory(user=seafarer)

    [item] = seafarer_client.get(URL).json()

    assert {item[name] for name in PAY_TRAIL_NAMES} == {None}


@pytest.mark.parametrize("name", ["received_amount", "exchange_rate"])
def test_conversion_requires_its_currency(seafarer, name):
    with pytest.raises(ValidationError) as error:
        FinanceItemFactory.build(user=seafarer, **{name: Decimal(1)}).full_clean()

    assert error.value.error_dict["received_currency"][0].code == "required"


def test_query_count_is_independent_of_row_count(seafarer, seafarer_client, django_assert_num_queries):
    FinanceItemFactory.create_batch(5, user=seafarer)

    with django_assert_num_queries(2):
        seafarer_client.get(URL)
