"""File storage that lets a backup run without blocking writes.

A file is written before its row commits, never modified, and deleted after its row's deletion commits. So every file
of a database snapshot can be copied afterwards, provided that files deleted in the meantime are retained.
"""

import fcntl
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import quote

from django.conf import settings
from django.core.files.storage import FileSystemStorage

RETENTION_DIRECTORY_NAME = ".deleted-during-backup"
LOCK_FILE_NAME = ".backup-lock"


class BackupAwareStorage(FileSystemStorage):
    def delete(self, name: str) -> None:
        try:
            Path(self.path(name)).rename(Path(self.location, RETENTION_DIRECTORY_NAME, quote(name, safe="")))
        except FileNotFoundError:
            # The retention directory exists only while a backup runs.
            super().delete(name)


@contextmanager
def retain_deleted_files() -> Iterator[Path]:
    """Yield the directory to which deleted files move, each named by its quoted key.

    Raises BlockingIOError while another process is inside this block.
    """
    retention_directory = Path(settings.MEDIA_ROOT, RETENTION_DIRECTORY_NAME)
    with lock_backups():
        remove_retained_files()
        retention_directory.mkdir(mode=0o700)
        try:
            yield retention_directory
        finally:
            remove_retained_files()


@contextmanager
def lock_backups() -> Iterator[None]:
    media_root = Path(settings.MEDIA_ROOT)
    media_root.mkdir(mode=0o700, parents=True, exist_ok=True)
    with (media_root / LOCK_FILE_NAME).open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        yield


def remove_retained_files() -> None:
    """Call it inside lock_backups."""
    retention_directory = Path(settings.MEDIA_ROOT, RETENTION_DIRECTORY_NAME)
    discarded_directory = retention_directory.with_suffix(".discarded")
    shutil.rmtree(discarded_directory, ignore_errors=True)
    if retention_directory.exists():
        # Renamed first, so that no concurrent deletion moves a file into a half-removed directory.
        shutil.rmtree(retention_directory.rename(discarded_directory))


def iterate_file_keys(directory: Path) -> Iterator[str]:
    """Yield the storage key of each file below directory. Unlike Path.rglob, an unreadable directory raises."""
    try:
        paths = list(directory.iterdir())
    except FileNotFoundError:
        return
    for path in paths:
        if path.name.startswith("."):
            continue
        if path.is_dir():
            yield from iterate_file_keys(path)
        else:
            yield path.relative_to(settings.MEDIA_ROOT).as_posix()
