from typing import Any

from integration.serializers.base import UserRecordSerializer
from payroll.lines import MAX_LINE_COUNT, PayslipLineSerializer
from payroll.models import FinanceItem, Payslip
from payroll.money import format_amount, format_rate


class MoneyRecordSerializer(UserRecordSerializer):
    """Writes amounts and rates as the app API does, without the padding of their columns."""

    def to_representation(self, instance: Any) -> dict[str, Any]:
        data = super().to_representation(instance)
        for name in data.keys() & {"net", "amount", "fee"}:
            data[name] = data[name] and format_amount(getattr(instance, name), instance.currency)
        if data.get("receivedAmount"):
            data["receivedAmount"] = format_amount(instance.received_amount, instance.received_currency)
        if data["exchangeRate"]:
            data["exchangeRate"] = format_rate(instance.exchange_rate)
        if "lines" in data:
            data["lines"] = instance.lines
        return data


class PayslipSerializer(MoneyRecordSerializer):
    """Without publishedAt a payslip is a draft, which crew do not see."""

    lines = PayslipLineSerializer(many=True, max_length=MAX_LINE_COUNT)  # type: ignore[call-arg]

    class Meta:
        model = Payslip
        exclude = ["user", "created_at"]


class FinanceItemSerializer(MoneyRecordSerializer):
    """An allotment or an advance."""

    class Meta:
        model = FinanceItem
        exclude = ["user", "created_at"]
