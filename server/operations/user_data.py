"""Export and erasure of one user's data. Both follow the relations to User, so they cover every model."""

import os
from collections.abc import Iterator
from pathlib import Path
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from django.conf import settings
from django.contrib.admin.utils import NestedObjects
from django.core import serializers
from django.core.files.storage import default_storage
from django.db import DEFAULT_DB_ALIAS, models, transaction

from accounts.models import User
from audit.services import record_audit_entry
from operations.storage import iterate_file_keys

SECRET_FIELD_NAMES = {"code_hash"}


def export_user_data(*, user: User, output_path: Path) -> None:
    """Write a ZIP archive with one JSON file per model, and the user's files under their storage keys."""
    file_descriptor = os.open(output_path, os.O_WRONLY | os.O_CREAT | os.O_EXCL, 0o600)
    with os.fdopen(file_descriptor, "wb") as output_file, ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        for model, records in collect_user_records(user).items():
            field_names = {field.name for field in model._meta.get_fields()} - SECRET_FIELD_NAMES
            content = serializers.serialize("json", records, fields=field_names, indent=2)
            archive.writestr(f"records/{model._meta.label_lower}.json", content)
        for file_key in iterate_user_file_keys(user):
            archive.write(default_storage.path(file_key), file_key)
    record_audit_entry(actor="command:export_user", action="export", record=user, user=user)


def erase_user_data(*, user: User) -> None:
    # Listed from the directory, which also finds files whose row was never committed.
    file_keys = list(iterate_user_file_keys(user))
    with transaction.atomic():
        record_audit_entry(actor="command:erase_user", action="erase", record=user, user=None)
        user.delete()
    for file_key in file_keys:
        default_storage.delete(file_key)


def collect_user_records(user: User) -> dict[type[models.Model], list[models.Model]]:
    """Return the rows that deleting the user would delete, and those that it would only unlink."""
    collector = NestedObjects(using=DEFAULT_DB_ALIAS)
    collector.collect([user])
    records: dict[Any, set[models.Model]] = {model: set(instances) for model, instances in collector.model_objs.items()}
    for relation in User._meta.related_objects:
        model = relation.field.model
        records.setdefault(model, set()).update(model._base_manager.filter(**{relation.field.name: user}))
    return {model: sorted(instances, key=lambda row: row.pk) for model, instances in records.items() if instances}


def iterate_user_file_keys(user: User) -> Iterator[str]:
    return iterate_file_keys(Path(settings.MEDIA_ROOT, "users", str(user.id)))
