from decimal import Decimal

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from payroll.models import FinanceItem, Payslip


def build_line(amount, kind="earning", label="Basic wage"):
    return {"label": label, "amount": amount, "kind": kind}


class PayslipFactory(factory.django.DjangoModelFactory):
    """A published payslip."""

    class Meta:
        model = Payslip

    user = factory.SubFactory(UserFactory)
    period = "2026-11"
    currency = "USD"
    lines = factory.LazyFunction(lambda: [build_line("1850.00"), build_line("1200.50", "deduction", "Allotment")])
    net = Decimal("649.50")
    published_at = factory.LazyFunction(timezone.now)


class FinanceItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FinanceItem

    user = factory.SubFactory(UserFactory)
    kind = FinanceItem.Kind.ALLOTMENT
    amount = Decimal("1200.50")
    currency = "USD"
    status = "paid"
