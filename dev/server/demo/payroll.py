"""Payslips and allotments for each month of sea service in the last two years."""

from calendar import monthrange
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import Any

from django.utils import timezone

from accounts.models import User
from crew.models import SeaService
from demo.dates import get_date
from demo.records import save_validated
from payroll.lines import LineKind, sum_lines
from payroll.models import FinanceItem, Payslip

CENT = Decimal("0.01")
TRANSFER_FEE = Decimal("5.00")
ALLOTMENT_DAY = 25


@dataclass(frozen=True)
class Wage:
    """The amounts of a whole month. home_currency is what the allotment is received in."""

    currency: str
    earnings: dict[str, str]
    deductions: dict[str, str]
    home_currency: str = ""
    base_rate: str = "1"


WAGES_BY_VESSEL = {
    "MV Teluk Bayur": Wage(
        "USD",
        {"Basic wage": "2100", "Fixed overtime": "1190", "Leave pay": "560"},
        {"Allotment": "2400", "Cash advance": "250", "Union dues": "37.50"},
        home_currency="IDR",
        base_rate="16250",
    ),
    "MT Laut Banda": Wage(
        "USD",
        {"Basic wage": "1750", "Fixed overtime": "990", "Leave pay": "465", "Tanker allowance": "175"},
        {"Allotment": "2000", "Union dues": "37.50"},
        home_currency="IDR",
        base_rate="15900",
    ),
    "MV Pacific Horizon Endeavour": Wage(
        "USD",
        {"Basic wage": "1150", "Fixed overtime": "640", "Leave pay": "305"},
        {"Allotment": "920", "Social security": "31.20", "Bonded store": "42.75"},
        home_currency="PHP",
        base_rate="57.80",
    ),
    "MV Visayan Pearl": Wage(
        "PHP", {"Basic wage": "48500", "Overtime": "17250"}, {"Social security": "1750", "Health insurance": "1212.50"}
    ),
}


def load_payroll(*, rizky: User, maria: User) -> None:
    for service in SeaService.objects.filter(sign_on__gte=get_date(-731), user__in=[rizky, maria]).order_by("sign_on"):
        for month_end, month_fraction in iterate_months(service):
            create_monthly_records(service, month_end, month_fraction)
    create_finance_item(rizky, FinanceItem.Kind.ADVANCE, amount=Decimal(500), status="approved")
    create_finance_item(maria, FinanceItem.Kind.ADVANCE, amount=Decimal(200), status="paid", paid_on=get_date(-128))


def iterate_months(service: SeaService) -> Iterator[tuple[date, Decimal]]:
    """Yield the last day of each month of the contract so far, with the fraction of that month under contract."""
    start = service.sign_on
    while start <= (service.sign_off or get_date(0)):
        month_end = start.replace(day=monthrange(start.year, start.month)[1])
        day_count = (min(month_end, service.sign_off or month_end) - start).days + 1
        yield month_end, Decimal(day_count) / month_end.day
        start = month_end + timedelta(days=1)


def create_monthly_records(service: SeaService, month_end: date, month_fraction: Decimal) -> None:
    """The current month's payslip has a future published_at, so crew do not see it yet."""
    wage = WAGES_BY_VESSEL[service.vessel_name]
    exchange_rate = (Decimal(wage.base_rate) * (1 + Decimal(month_end.month * 5 % 7 - 3) / 400)).quantize(CENT)
    lines = [
        {"label": label, "amount": str((Decimal(amount) * month_fraction).quantize(CENT)), "kind": kind.value}
        for kind, amounts in ((LineKind.EARNING, wage.earnings), (LineKind.DEDUCTION, wage.deductions))
        for label, amount in amounts.items()
    ]
    save_validated(
        Payslip(
            external_id=f"{service.external_id}-payslip-{month_end:%Y-%m}",
            user=service.user,
            period=f"{month_end:%Y-%m}",
            currency=wage.currency,
            lines=lines,
            net=sum_lines(lines, LineKind.EARNING) - sum_lines(lines, LineKind.DEDUCTION),
            published_at=datetime.combine(month_end, time(17), timezone.get_current_timezone()),
            vessel_name=service.vessel_name,
            exchange_rate=exchange_rate if wage.home_currency else None,
            exchange_currency=wage.home_currency,
        )
    )
    for line in lines:
        if line["label"] == "Allotment":
            paid_on = month_end.replace(day=ALLOTMENT_DAY)
            create_allotment(service.user, Decimal(line["amount"]), wage.home_currency, exchange_rate, paid_on)


def create_allotment(user: User, amount: Decimal, home_currency: str, exchange_rate: Decimal, paid_on: date) -> None:
    values: dict[str, Any] = {"status": "scheduled"}
    if paid_on <= get_date(0):
        values = {
            "status": "paid",
            "exchange_rate": exchange_rate,
            "fee": TRANSFER_FEE,
            "received_amount": ((amount - TRANSFER_FEE) * exchange_rate).quantize(Decimal(1)),
            "received_currency": home_currency,
            "paid_on": paid_on,
        }
    beneficiary = user.profile.next_of_kin_name
    create_finance_item(user, FinanceItem.Kind.ALLOTMENT, amount=amount, beneficiary=beneficiary, **values)


def create_finance_item(user: User, kind: FinanceItem.Kind, **values: Any) -> None:
    external_id = f"{user.external_id}-finance-{user.finance_items.count() + 1}"
    save_validated(FinanceItem(external_id=external_id, user=user, kind=kind, currency="USD", **values))
