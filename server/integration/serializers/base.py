"""The generic part of every collection: fields are derived from the model, and full_clean applies its rules."""

from typing import Any

from django.db import models
from django.utils import timezone
from rest_framework import serializers
from rest_framework.fields import empty

from accounts.models import User
from core.limits import MAX_NAME_LENGTH
from core.serializers import (
    CamelCaseModelSerializer,
    CamelCaseSerializer,
    ExactDecimalField,
    NullAsOmittedSerializer,
    TimestampField,
)
from integration.records import rename_error_fields, replace_values


class ExternalIdSerializer(CamelCaseSerializer):
    external_id = serializers.CharField(max_length=MAX_NAME_LENGTH)


class ReferenceField(serializers.SlugRelatedField):
    """A reference to another record by its external id."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(slug_field="external_id", **kwargs)

    def to_internal_value(self, data: Any) -> Any:
        return super().to_internal_value(serializers.CharField(max_length=MAX_NAME_LENGTH).run_validation(data))


class ValuesSerializer(NullAsOmittedSerializer, CamelCaseModelSerializer):
    """Null is the same as an omitted field, which takes the model's default."""

    serializer_field_mapping = {
        **CamelCaseModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
        models.DecimalField: ExactDecimalField,
    }

    def build_standard_field(self, field_name: str, model_field: models.Field) -> Any:
        field_class, options = super().build_standard_field(field_name, model_field)
        options.pop("validators", None)
        # Omitting a field that defaults to the current time keeps the stored value.
        if options.get("required") is False and model_field.default is not timezone.now:
            del options["required"]
            options["default"] = model_field.get_default()
        return field_class, options

    def update(self, instance: Any, validated_data: dict[str, Any]) -> Any:
        with rename_error_fields(lambda name: get_json_path(self, name)):
            self.replace_record(instance, validated_data)
        return instance

    def replace_record(self, record: Any, values: dict[str, Any]) -> None:
        replace_values(record, values)


class ColumnGroupSerializer(ValuesSerializer):
    """An object whose fields are columns of the parent's row. Omitting it resets them."""

    def get_value(self, dictionary: Any) -> Any:
        value = super().get_value(dictionary)
        return {} if value is empty else value


class RecordSerializer(ValuesSerializer):
    external_id = serializers.CharField(read_only=True, allow_null=True, help_text="Null if not created by PUT.")


class UserRecordSerializer(RecordSerializer):
    user_external_id = ReferenceField(source="user", queryset=User.objects.all())


def get_json_path(serializer: Any, model_field_name: str) -> str:
    """Return the dotted path of the field that writes model_field_name, or that name itself if there is none."""
    for json_name, field in serializer.fields.items():
        if field.source in (model_field_name, f"{model_field_name}_id"):
            return str(json_name)
        if field.source == "*" and isinstance(field, serializers.Serializer):
            nested_path = get_json_path(field, model_field_name)
            if nested_path in field.fields:
                return f"{json_name}.{nested_path}"
    return model_field_name
