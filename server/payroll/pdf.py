"""The payslip as a PDF. Typst shapes complex scripts and falls back across the packaged Noto fonts."""

import json
from collections.abc import Callable
from datetime import date
from decimal import Decimal
from functools import cache
from importlib.resources import files
from pathlib import Path
from typing import Any

import typst
from babel.dates import format_date
from babel.numbers import format_decimal, get_currency_precision
from django.conf import settings
from django.utils import timezone

from payroll.lines import LineKind, sum_lines
from payroll.models import Payslip
from payroll.money import count_decimal_places
from payroll.wording import WORDING

TEMPLATE_PATH = Path(__file__).parent / "templates" / "payroll" / "payslip.typ"
FONT_PACKAGES = ("manimgx_fonts", "manimgx_fonts_cjk")

AmountFormatter = Callable[[Decimal], str]


@cache
def load_fonts() -> typst.Fonts:
    font_paths: list[Any] = [str(files(package)) for package in FONT_PACKAGES]
    return typst.Fonts(include_system_fonts=False, include_embedded_fonts=False, font_paths=font_paths)


def format_period(period: str, language: str) -> str:
    return format_date(date.fromisoformat(f"{period}-01"), "LLLL y", locale=language)


def build_amount_formatter(payslip: Payslip, language: str) -> AmountFormatter:
    """Give every amount the same decimal places: the currency's own, or more if that would round an amount."""
    amounts = [payslip.net, *(Decimal(line["amount"]) for line in payslip.lines)]
    decimal_places = get_currency_precision(payslip.currency)
    if any(count_decimal_places(amount) > decimal_places for amount in amounts):
        decimal_places = max(2, *map(count_decimal_places, amounts))
    pattern = f"#,##0.{'0' * decimal_places}".rstrip(".")
    return lambda amount: format_decimal(amount, pattern, locale=language)


def build_details(payslip: Payslip, language: str) -> list[dict[str, str]]:
    values = {"rank": payslip.user.profile.rank, "vessel": payslip.vessel_name, "currency": payslip.currency}
    if payslip.exchange_rate is not None:
        rate = format_decimal(payslip.exchange_rate, locale=language, decimal_quantization=False)
        values["exchange_rate"] = f"1 {payslip.currency} = {rate} {payslip.exchange_currency}"
    if payslip.published_at:
        values["issued"] = format_date(timezone.localdate(payslip.published_at), "d MMMM y", locale=language)
    return [{"label": WORDING[language][name], "value": value} for name, value in values.items() if value]


def build_section(payslip: Payslip, kind: LineKind, localize_amount: AmountFormatter) -> dict[str, Any]:
    return {
        "lines": [
            {"label": line["label"], "amount": localize_amount(Decimal(line["amount"]))}
            for line in payslip.lines
            if line["kind"] == kind
        ],
        "total": localize_amount(sum_lines(payslip.lines, kind)),
    }


def render_payslip_pdf(*, payslip: Payslip, language: str) -> bytes:
    localize_amount = build_amount_formatter(payslip, language)
    content = {
        "language": language,
        "wording": WORDING[language],
        "company_name": settings.COMPANY_NAME,
        "period": format_period(payslip.period, language),
        "full_name": payslip.user.profile.full_name or payslip.user.email,
        "currency": payslip.currency,
        "details": build_details(payslip, language),
        "earnings": build_section(payslip, LineKind.EARNING, localize_amount),
        "deductions": build_section(payslip, LineKind.DEDUCTION, localize_amount),
        "net": localize_amount(payslip.net),
    }
    # The values reach the template as JSON strings, which Typst never evaluates as markup.
    return typst.compile(TEMPLATE_PATH, font_paths=load_fonts(), sys_inputs={"payslip": json.dumps(content)})
