from decimal import Decimal
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from payroll.lines import PayslipLineSerializer
from payroll.models import FinanceItem
from payroll.money import format_amount, format_rate
from payroll.wording import WORDING

DECIMAL_STRING_SCHEMA = {"type": "string", "format": "decimal"}


@extend_schema_field(DECIMAL_STRING_SCHEMA)
class AmountField(serializers.Field):
    """Serves an amount in the currency that the record holds under currency_attribute."""

    def __init__(self, currency_attribute: str = "currency", **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.currency_attribute = currency_attribute

    def get_attribute(self, instance: Any) -> tuple[Decimal, str] | None:
        amount = super().get_attribute(instance)
        return None if amount is None else (amount, getattr(instance, self.currency_attribute))

    def to_representation(self, value: tuple[Decimal, str]) -> str:
        return format_amount(*value)


@extend_schema_field(DECIMAL_STRING_SCHEMA)
class RateField(serializers.Field):
    def to_representation(self, value: Decimal) -> str:
        return format_rate(value)


@extend_schema_field(OpenApiTypes.STR)
class OptionalTextField(serializers.Field):
    """Serves an empty string as null, like the other values that the company did not send."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)

    def to_representation(self, value: str) -> str | None:
        return value or None


@extend_schema_field(PayslipLineSerializer(many=True))
class StoredLinesField(serializers.JSONField):
    """Serves the stored JSON as it is: clean_lines gave it the documented shape."""


class PayslipSerializer(CamelCaseSerializer):
    """Amounts are exact decimal strings with 2 or 3 decimal places."""

    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    period = serializers.CharField(help_text="YYYY-MM. A month can have several payslips.")
    currency = serializers.CharField(help_text="ISO 4217.")
    lines = StoredLinesField()
    net = AmountField(help_text="Earnings minus deductions. It can be negative.")
    published_at = serializers.DateTimeField()
    vessel_name = OptionalTextField()
    exchange_rate = RateField(allow_null=True, help_text="Units of exchangeCurrency for one unit of currency.")
    exchange_currency = OptionalTextField()


class PayslipMailSerializer(CamelCaseSerializer):
    language = serializers.ChoiceField(list(WORDING), default="en")


class PayslipMailResultSerializer(CamelCaseSerializer):
    email = serializers.CharField(help_text="The user's own address, to which the PDF was sent.")


class FinanceItemSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    kind = serializers.ChoiceField(FinanceItem.Kind.values)
    amount = AmountField()
    currency = serializers.CharField(help_text="ISO 4217.")
    status = serializers.CharField(help_text="Free text from the company's system, such as paid.")
    beneficiary = OptionalTextField()
    exchange_rate = RateField(allow_null=True, help_text="Units of receivedCurrency for one unit of currency.")
    fee = AmountField(allow_null=True, help_text="In currency.")
    received_amount = AmountField("received_currency", allow_null=True, help_text="What reached the beneficiary.")
    received_currency = OptionalTextField()
    paid_on = serializers.DateField(allow_null=True)
