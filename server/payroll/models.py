from collections.abc import Collection
from decimal import Decimal

from django.core.serializers.json import DjangoJSONEncoder
from django.core.validators import MinValueValidator, RegexValidator
from django.db import models
from django.db.models import Q

from accounts.models import User
from core.errors import build_field_error
from core.limits import MAX_NAME_LENGTH
from core.models import BaseModel, CompanyRecord
from payroll.lines import LineKind, clean_lines, sum_lines
from payroll.money import AMOUNT_DECIMAL_PLACES, MAX_DIGITS, RATE_DECIMAL_PLACES
from sync.versions import Resource, register_resource

validate_currency = RegexValidator(r"\A[A-Z]{3}\Z", "Expected an ISO 4217 code, such as USD.", "invalid_currency")
validate_period = RegexValidator(r"\A[12][0-9]{3}-(0[1-9]|1[0-2])\Z", "Expected YYYY-MM.", "invalid_period")
validate_rate = MinValueValidator(Decimal(1).scaleb(-RATE_DECIMAL_PLACES))
validate_not_negative = MinValueValidator(Decimal(0))


def require_field(record: models.Model, name: str, *, required_by: str) -> None:
    if getattr(record, required_by) is not None and not getattr(record, name):
        raise build_field_error(name, f"{name} is required with {required_by}.", code="required")


class MoneyRecord(CompanyRecord):
    class Meta:
        abstract = True

    def clean_fields(self, exclude: Collection[str] | None = None) -> None:
        for field in self._meta.fields:
            if validate_currency in field.validators:
                setattr(self, field.name, getattr(self, field.name).upper())
        super().clean_fields(exclude)


class Payslip(MoneyRecord):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="payslips")
    period = models.CharField(max_length=7, validators=[validate_period], help_text="YYYY-MM")
    currency = models.CharField(max_length=3, validators=[validate_currency])
    lines = models.JSONField(
        default=list,
        blank=True,
        encoder=DjangoJSONEncoder,
        help_text='A list such as [{"label": "Basic wage", "amount": "1850.00", "kind": "earning"}]. '
        "The kind is earning or deduction.",
    )
    net = models.DecimalField(max_digits=MAX_DIGITS, decimal_places=AMOUNT_DECIMAL_PLACES)
    published_at = models.DateTimeField(null=True, blank=True, help_text="Hidden from crew while empty or future.")
    vessel_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    exchange_rate = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=RATE_DECIMAL_PLACES,
        null=True,
        blank=True,
        validators=[validate_rate],
        help_text="Units of the exchange currency for one unit of the payslip's currency.",
    )
    exchange_currency = models.CharField(max_length=3, blank=True, validators=[validate_currency])

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(exchange_rate=None) | ~Q(exchange_currency=""), name="payslip_rate_has_currency"
            )
        ]

    def __str__(self) -> str:
        return f"Payslip {self.period}"

    def clean(self) -> None:
        require_field(self, "exchange_currency", required_by="exchange_rate")
        self.lines = clean_lines(self.lines, self.currency)
        expected_net = sum_lines(self.lines, LineKind.EARNING) - sum_lines(self.lines, LineKind.DEDUCTION)
        if isinstance(self.net, Decimal) and self.net != expected_net:
            message = f"net={self.net} differs from earnings minus deductions, {expected_net}."
            raise build_field_error("net", message, code="net_mismatch")


class PayslipMail(BaseModel):
    """A payslip mailed to its owner. The rows exist for the rate limit."""

    payslip = models.ForeignKey(Payslip, on_delete=models.CASCADE, related_name="mails")
    language = models.CharField(max_length=2)

    def __str__(self) -> str:
        return f"Mail of payslip {self.payslip_id}"


class FinanceItem(MoneyRecord):
    class Kind(models.TextChoices):
        ALLOTMENT = "allotment"
        ADVANCE = "advance"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="finance_items")
    kind = models.CharField(max_length=20, choices=Kind)
    amount = models.DecimalField(
        max_digits=MAX_DIGITS, decimal_places=AMOUNT_DECIMAL_PLACES, validators=[validate_not_negative]
    )
    currency = models.CharField(max_length=3, validators=[validate_currency])
    status = models.CharField(max_length=MAX_NAME_LENGTH, help_text="The company's own word, such as paid.")
    beneficiary = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    exchange_rate = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=RATE_DECIMAL_PLACES,
        null=True,
        blank=True,
        validators=[validate_rate],
        help_text="Units of the received currency for one unit of the item's currency.",
    )
    fee = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=AMOUNT_DECIMAL_PLACES,
        null=True,
        blank=True,
        validators=[validate_not_negative],
        help_text="In the item's currency.",
    )
    received_amount = models.DecimalField(
        max_digits=MAX_DIGITS,
        decimal_places=AMOUNT_DECIMAL_PLACES,
        null=True,
        blank=True,
        validators=[validate_not_negative],
    )
    received_currency = models.CharField(max_length=3, blank=True, validators=[validate_currency])
    paid_on = models.DateField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(exchange_rate=None, received_amount=None) | ~Q(received_currency=""),
                name="finance_item_conversion_has_currency",
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()} {self.id}"

    def clean(self) -> None:
        require_field(self, "received_currency", required_by="received_amount")
        require_field(self, "received_currency", required_by="exchange_rate")


register_resource(Payslip, [Resource.PAYSLIPS], get_scheduled_at=lambda payslip: payslip.published_at)
register_resource(FinanceItem, [Resource.FINANCE])
