"""The lines of a payslip, which are stored as JSON in the shape that the API serves."""

from decimal import Decimal
from typing import Any

from django.db import models
from rest_framework import serializers

from core.errors import build_field_error, iterate_field_errors
from core.limits import MAX_NAME_LENGTH
from core.serializers import CamelCaseSerializer, ExactDecimalField
from payroll.money import AMOUNT_DECIMAL_PLACES, MAX_DIGITS, format_amount

MAX_LINE_COUNT = 200


class LineKind(models.TextChoices):
    EARNING = "earning"
    DEDUCTION = "deduction"


class PayslipLineSerializer(CamelCaseSerializer):
    label = serializers.CharField(max_length=MAX_NAME_LENGTH)  # type: ignore[assignment]
    amount = ExactDecimalField(
        MAX_DIGITS, AMOUNT_DECIMAL_PLACES, help_text="Positive for a deduction too; negative only for a reversal."
    )
    kind = serializers.ChoiceField(LineKind.values)


def clean_lines(raw_lines: Any, currency: str) -> list[dict[str, str]]:
    """Return raw_lines with each amount as a decimal string, or raise a ValidationError for the field lines."""
    serializer: serializers.ListSerializer = serializers.ListSerializer(
        child=PayslipLineSerializer(), data=raw_lines, max_length=MAX_LINE_COUNT
    )
    if not serializer.is_valid():
        path, detail = next(iterate_field_errors(serializer.errors, ("lines",)))
        raise build_field_error("lines", f"{path}: {detail}", code=detail.code)
    return [{**line, "amount": format_amount(line["amount"], currency)} for line in serializer.validated_data]


def sum_lines(lines: list[dict[str, str]], kind: LineKind) -> Decimal:
    return sum((Decimal(line["amount"]) for line in lines if line["kind"] == kind), Decimal(0))
