"""Replacement of stored values that writes only what differs, so that a repeated request changes nothing."""

from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import Any

from django.core.exceptions import ValidationError
from django.db import models


def get_column_values(record: models.Model) -> list[Any]:
    return [getattr(record, field.attname) for field in record._meta.concrete_fields]


def replace_values(record: models.Model, values: Mapping[str, Any], *, save: Callable[[], None] | None = None) -> None:
    """Set values on record and validate it by its model's rules. Save it only if it is new or has changed."""
    stored_values = get_column_values(record)
    for name, value in values.items():
        setattr(record, name, value)
    record.full_clean()
    if record._state.adding or get_column_values(record) != stored_values:
        (save or record.save)()


def replace_items(
    manager: Any, items: Sequence[Mapping[str, Any]], *, get_error_path: Callable[[int, str], str]
) -> None:
    """Make the rows of a reverse foreign key's manager equal to items. A row that equals an item is kept."""
    unmatched_rows = list(manager.all())
    for index, values in enumerate(items):
        row = pop_matching_row(unmatched_rows, values) or manager.model(**{manager.field.name: manager.instance})
        position = {"position": index} if hasattr(row, "position") else {}
        with rename_error_fields(lambda name, index=index: get_error_path(index, name)):
            replace_values(row, {**values, **position})
    for row in unmatched_rows:
        row.delete()


def pop_matching_row(rows: list[models.Model], values: Mapping[str, Any]) -> models.Model | None:
    for index, row in enumerate(rows):
        if all(getattr(row, name) == value for name, value in values.items()):
            return rows.pop(index)
    return None


@contextmanager
def rename_error_fields(get_path: Callable[..., str]) -> Iterator[None]:
    """Re-raise a model's ValidationError with each field name replaced by get_path(name)."""
    try:
        yield
    except ValidationError as error:
        errors_by_name = error.update_error_dict({})
        raise ValidationError({get_path(name): errors for name, errors in errors_by_name.items()}) from error
