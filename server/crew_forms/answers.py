"""Validation of answers against a form's copy of its template."""

from typing import Any

from django.core.exceptions import ValidationError
from rest_framework import serializers

from core.errors import iterate_field_errors
from core.limits import MAX_TEXT_LENGTH
from crew_forms.models import FormAssignment
from crew_forms.signatures import DATA_URL_PREFIX, decode_signature
from crew_forms.template_fields import FieldType

FieldErrors = dict[str, ValidationError]


def run_field_validation(field: serializers.Field, value: Any) -> Any:
    try:
        return field.run_validation(value)
    except serializers.ValidationError as error:
        _, detail = next(iterate_field_errors(error.detail))
        raise ValidationError(str(detail), code=detail.code) from error


def clean_answer(form: FormAssignment, field: dict[str, Any], value: Any) -> Any:
    expected_type = bool if field["type"] == FieldType.BOOL else str
    if not isinstance(value, expected_type):
        raise ValidationError(f"Expected {expected_type.__name__}, received {type(value).__name__}.", code="invalid")
    match field["type"]:
        case FieldType.TEXT:
            return run_field_validation(serializers.CharField(max_length=MAX_TEXT_LENGTH), value)
        case FieldType.DATE:
            return run_field_validation(serializers.DateField(), value).isoformat()
        case FieldType.CHOICE if value not in field["options"]:
            raise ValidationError("The answer is not one of the field's options.", code="invalid_choice")
        case FieldType.SIGNATURE if str(value).startswith(DATA_URL_PREFIX):
            return decode_signature(str(value))
        case FieldType.SIGNATURE if (field["key"], value) not in form.signatures.values_list("key", "marker"):
            raise ValidationError("Expected a PNG data URL or a stored signature's marker.", code="invalid_signature")
    return value


def clean_answers(form: FormAssignment, raw_answers: dict[str, Any]) -> tuple[dict[str, Any], FieldErrors]:
    """Return the valid answers, without null and blank ones, and the errors of the others by field path."""
    fields_by_key = {field["key"]: field for field in form.fields}
    answers: dict[str, Any] = {}
    errors: FieldErrors = {}
    for key, value in raw_answers.items():
        if value is None or (isinstance(value, str) and not value.strip()):
            continue
        try:
            if key not in fields_by_key:
                raise ValidationError("The form has no field with this key.", code="unknown_field")
            answers[key] = clean_answer(form, fields_by_key[key], value)
        except ValidationError as error:
            errors[f"answers.{key}"] = error
    return answers, errors


def is_required(field: dict[str, Any], answers: dict[str, Any]) -> bool:
    condition = field["requiredIf"]
    return bool(field["required"] or (condition and answers.get(condition["key"]) == condition["equals"]))


def find_missing_values(
    form: FormAssignment, *, answers: dict[str, Any], signer_name: str, is_attested: bool
) -> FieldErrors:
    missing_paths = [
        f"answers.{field['key']}"
        for field in form.fields
        if is_required(field, answers) and field["key"] not in answers
    ]
    if form.kind == FormAssignment.Kind.DECLARATION:
        if not signer_name:
            missing_paths.append("signer_name")
        if not is_attested:
            missing_paths.append("attested")
    return {path: ValidationError("This field is required.", code="required") for path in missing_paths}
