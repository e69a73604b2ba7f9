import os
import shutil
import subprocess
from contextlib import suppress
from pathlib import Path
from urllib.parse import unquote

from django.conf import settings
from django.db import connection

from operations.storage import iterate_file_keys, retain_deleted_files


def create_backup(*, output_directory: Path) -> None:
    """Write a database snapshot and every file that it names. output_directory appears only when it is complete."""
    partial_directory = output_directory.with_name(f"{output_directory.name}.partial")
    partial_directory.mkdir(mode=0o700, parents=True)
    try:
        with retain_deleted_files() as retention_directory:
            dump_database(partial_directory)
            copy_media(retention_directory, partial_directory / "media")
        partial_directory.rename(output_directory)
    except BaseException:
        shutil.rmtree(partial_directory)
        raise


def dump_database(output_directory: Path) -> None:
    """Both methods read one snapshot and block no writer."""
    if connection.vendor == "sqlite":
        with connection.cursor() as cursor:
            cursor.execute("VACUUM INTO %s", [str(output_directory / "seabag.sqlite3")])
        return
    options = ["--format=custom", f"--file={output_directory / 'database.dump'}"]
    (_, *arguments), variables = connection.client.settings_to_cmd_args_env(connection.settings_dict, options)
    subprocess.run(["pg_dump", *arguments], env={**os.environ, **(variables or {})}, check=True)


def copy_media(retention_directory: Path, output_directory: Path) -> None:
    media_root = Path(settings.MEDIA_ROOT)
    output_directory.mkdir(mode=0o700)
    for file_key in iterate_file_keys(media_root):
        # A file deleted since the listing is in retention_directory.
        with suppress(FileNotFoundError):
            copy_file(media_root / file_key, output_directory / file_key)
    for path in list(retention_directory.iterdir()):
        copy_file(path, output_directory / unquote(path.name))


def copy_file(source_path: Path, target_path: Path) -> None:
    target_path.parent.mkdir(parents=True, exist_ok=True)
    shutil.copy2(source_path, target_path)
