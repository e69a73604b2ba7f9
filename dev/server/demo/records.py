from typing import TypeVar

from django.db.models import Model

ModelType = TypeVar("ModelType", bound=Model)


def save_validated(record: ModelType) -> ModelType:
    """Apply the rules that the admin and the integration API apply, so that the demo holds only valid data."""
    record.full_clean()
    record.save()
    return record
