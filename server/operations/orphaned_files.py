"""Removal of files that no row names, which a rollback or a crash leaves behind: a file is written before its row."""

import time
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

from django.core.files.storage import default_storage

from accounts.models import User
from crew_forms.models import FormSignature
from operations.user_data import iterate_user_file_keys

# Far longer than any transaction, and long enough to notice a server that was started with an outdated database.
MIN_ORPHAN_AGE = timedelta(days=7)


def delete_orphaned_user_files(user: User) -> None:
    latest_timestamp = time.time() - MIN_ORPHAN_AGE.total_seconds()
    for file_key in set(iterate_user_file_keys(user)) - get_referenced_file_keys(user):
        # The file of a row that was just deleted can disappear at any time.
        with suppress(FileNotFoundError):
            if Path(default_storage.path(file_key)).stat().st_mtime < latest_timestamp:
                default_storage.delete(file_key)


def get_referenced_file_keys(user: User) -> set[str]:
    document_keys = {key for keys in user.documents.values_list("file_keys", flat=True) for key in keys}
    return document_keys | set(FormSignature.objects.filter(form__user=user).values_list("file", flat=True))
