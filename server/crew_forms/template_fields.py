"""The fields of a form template, which are stored as JSON in the shape that the API serves."""

from typing import Any

from django.core.exceptions import ValidationError
from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.errors import iterate_field_errors
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.serializers import CamelCaseSerializer, NullAsOmittedSerializer

MAX_FIELD_COUNT = 200
MAX_OPTION_COUNT = 300
MAX_OPTION_LENGTH = 1000


class FieldType(models.TextChoices):
    TEXT = "text"
    DATE = "date"
    BOOL = "bool"
    CHOICE = "choice"
    SIGNATURE = "signature"


@extend_schema_field({"oneOf": [{"type": "string"}, {"type": "boolean"}]})
class AnswerField(serializers.JSONField):
    """The type of the value is checked against the template field that it belongs to."""


class RequiredIfSerializer(CamelCaseSerializer):
    key = serializers.CharField(help_text="Another field of the template.")
    equals = AnswerField(help_text="A boolean for a bool field; otherwise a string.")


class TemplateFieldSerializer(NullAsOmittedSerializer):
    key = serializers.SlugField(max_length=MAX_NAME_LENGTH)
    type = serializers.ChoiceField(FieldType.values)
    label = serializers.CharField(  # type: ignore[assignment]
        default="", allow_blank=True, max_length=MAX_TEXT_LENGTH, help_text="Defaults to the key."
    )
    required = serializers.BooleanField(default=False)  # type: ignore[assignment]
    options = serializers.ListField(
        child=serializers.CharField(max_length=MAX_OPTION_LENGTH),
        default=list,
        max_length=MAX_OPTION_COUNT,
        help_text="Empty unless type is choice.",
    )
    required_if = RequiredIfSerializer(
        default=None,
        allow_null=True,
        help_text="Makes the field required while another answer has this value. Otherwise it is shown, and optional.",
    )


def clean_template_fields(raw_fields: Any) -> list[dict[str, Any]]:
    """Return raw_fields with every default filled in, or raise a ValidationError that names the first fault."""
    if isinstance(raw_fields, list) and len(raw_fields) > MAX_FIELD_COUNT:
        raise ValidationError(f"field_count={len(raw_fields)} exceeds {MAX_FIELD_COUNT}.", code="too_many_fields")
    serializer = TemplateFieldSerializer(data=raw_fields, many=True)
    if not serializer.is_valid():
        path, detail = next(iterate_field_errors(serializer.errors, ("fields",)))
        raise ValidationError(f"{path}: {detail}", code=detail.code)

    fields_by_key: dict[str, dict[str, Any]] = {}
    for field in serializer.data:
        # A JavaScript client loses this property whenever it copies the answers by assignment.
        if field["key"] == "__proto__":
            raise ValidationError("key=__proto__ is reserved.", code="reserved_key")
        if field["key"] in fields_by_key:
            raise ValidationError(f"key={field['key']} is used by two fields.", code="duplicate_key")
        fields_by_key[field["key"]] = {**field, "label": field["label"] or field["key"]}
    for field in fields_by_key.values():
        validate_options(field)
        validate_required_if(field, fields_by_key)
    return list(fields_by_key.values())


def validate_options(field: dict[str, Any]) -> None:
    key, options = field["key"], field["options"]
    if field["type"] == FieldType.CHOICE and not options:
        raise ValidationError(f"key={key} has type=choice and no options.", code="missing_options")
    if field["type"] != FieldType.CHOICE and options:
        raise ValidationError(f"key={key} has options, but type={field['type']}.", code="unexpected_options")
    if len(set(options)) < len(options):
        raise ValidationError(f"key={key} repeats an option.", code="duplicate_option")


def validate_required_if(field: dict[str, Any], fields_by_key: dict[str, dict[str, Any]]) -> None:
    condition = field["requiredIf"]
    if condition is None:
        return
    other_field = fields_by_key.get(condition["key"])
    if other_field is None or other_field is field:
        message = f"key={field['key']} has requiredIf.key={condition['key']}, which is not another field."
        raise ValidationError(message, code="invalid_required_if")
    if not is_possible_answer(other_field, condition["equals"]):
        message = f"key={field['key']} has a requiredIf.equals that cannot be an answer to key={condition['key']}."
        raise ValidationError(message, code="invalid_required_if")


def is_possible_answer(field: dict[str, Any], value: Any) -> bool:
    match field["type"]:
        case FieldType.BOOL:
            return isinstance(value, bool)
        case FieldType.CHOICE:
            return value in field["options"]
        case FieldType.SIGNATURE:
            return False
        case _:
            return isinstance(value, str) and value.isprintable() and bool(value)
