from datetime import datetime
from decimal import MAX_EMAX, MAX_PREC, MIN_EMIN, Context, Decimal
from typing import Any

from rest_framework import serializers

from core.naming import convert_to_camel_case

UNBOUNDED_DECIMAL_CONTEXT = Context(prec=MAX_PREC, Emax=MAX_EMAX, Emin=MIN_EMIN)


# Fields are declared, and validated_data is keyed, in snake_case; JSON names are camelCase. Only declared fields are
# renamed, so keys inside a JSON value are left as they are. Hooks named validate_FIELD would need the camelCase name:
# use validate, or a field's validators, instead. A docstring here would describe every subclass in the OpenAPI file.
class CamelCaseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, Any]:
        renamed_fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name and field.source is None:
                field.source = name
            renamed_fields[json_name] = field
        return renamed_fields


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    pass


# For input from a company's system: null, or an empty string where null is allowed, is an omitted field.
class NullAsOmittedSerializer(CamelCaseSerializer):
    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, dict):
            data = {name: value for name, value in data.items() if not self.is_omitted(name, value)}
        return super().to_internal_value(data)

    def is_omitted(self, name: str, value: Any) -> bool:
        return value is None or (value == "" and name in self.fields and self.fields[name].allow_null)


class ExactDecimalField(serializers.DecimalField):
    """Trailing zeros do not count as decimal places: accounting systems export 1850 as 1850.0000."""

    def validate_precision(self, value: Decimal) -> Decimal:
        return super().validate_precision(value.normalize(UNBOUNDED_DECIMAL_CONTEXT))


class TimestampField(serializers.DateTimeField):
    """DRF lets the OverflowError of a time without an offset, outside years 1 to 9999 in UTC, become a 500."""

    def enforce_timezone(self, value: datetime) -> datetime:
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            self.fail("overflow")


class FieldErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    message = serializers.CharField()


class ErrorSerializer(FieldErrorSerializer):
    fields = serializers.DictField(child=FieldErrorSerializer(), required=False)  # type: ignore[assignment]
    retry_after_seconds = serializers.IntegerField(required=False)


def validate_input(serializer_class: type[serializers.Serializer], data: Any) -> dict[str, Any]:
    """Return the validated data, keyed in snake_case, or raise the 400 response."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
