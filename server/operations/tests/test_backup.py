import json
import os
import shutil
import subprocess
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from threading import Event
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.core.management import CommandError, call_command
from django.db import connection

from accounts.tests.factories import UserFactory
from integration.feed import read_events
from integration.keys import create_key
from operations import backup
from operations.storage import RETENTION_DIRECTORY_NAME, retain_deleted_files
from operations.tasks import delete_expired_records
from operations.tests.processes import REQUIRED_VARIABLES, run_python
from operations.tests.records import create_document_with_files, create_signed_form, create_user_records
from operations.user_data import collect_user_records

pytestmark = pytest.mark.django_db(transaction=True)

WRITER_COUNT = 2
FEED_SCRIPT = """
import json, os
from django.test import Client
client = Client(headers={"Authorization": f"Bearer {os.environ['KEY']}"})
cursors = os.environ["CURSORS"].split()
print(json.dumps([client.get("/integration/v1/events", {"after": cursor}).json() for cursor in cursors]))
"""


@pytest.fixture
def restore_backup(tmp_path):
    """Return a function that restores a backup as docs/operations.md says, and returns its environment variables."""
    database_name = f"test_restore_{uuid4().hex}"

    def restore(backup_directory):
        data_directory = shutil.copytree(backup_directory, tmp_path / "restored")
        database_url = f"sqlite:///{data_directory}/seabag.sqlite3"
        if connection.vendor == "postgresql":
            connection.cursor().execute(f"CREATE DATABASE {database_name}")
            database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=database_name).geturl()
            options = ["--no-owner", "--single-transaction", "--dbname", database_url]
            subprocess.run(["pg_restore", *options, data_directory / "database.dump"], check=True)
        return {**REQUIRED_VARIABLES, "DATABASE_URL": database_url, "MEDIA_ROOT": str(data_directory / "media")}

    yield restore
    if connection.vendor == "postgresql":
        connection.cursor().execute(f"DROP DATABASE IF EXISTS {database_name}")


def read_json_output(*arguments, variables):
    result = run_python("manage.py", *arguments, variables=variables)
    assert result.returncode == 0, result.stderr
    return json.loads(result.stdout)


def replace_documents(user, started_event, stop_event, written_contents):
    """Keep adding a document and deleting the previous one."""
    try:
        document = None
        while not stop_event.is_set():
            previous_document, document = document, create_document_with_files(user)
            written_contents.update({key: Path(default_storage.path(key)).read_bytes() for key in document.file_keys})
            if previous_document:
                previous_document.delete()
                started_event.set()
            # SQLite's busy handler polls, so a writer that never pauses starves the other.
            stop_event.wait(0.005)
    finally:
        connection.close()


def list_file_keys(rows):
    document_keys = [key for row in rows for key in row["fields"].get("file_keys", [])]
    return document_keys + [row["fields"]["file"] for row in rows if "file" in row["fields"]]


def test_backup_under_write_load_restores_every_row_and_file(settings, seafarer, tmp_path, restore_backup):
    create_user_records(seafarer)
    media_root = Path(settings.MEDIA_ROOT)
    contents = {path.relative_to(media_root).as_posix(): path.read_bytes() for path in media_root.glob("*/*/*/*")}
    records = [record for group in collect_user_records(seafarer).values() for record in group]
    stop_event = Event()
    started_events = {UserFactory(): Event() for _ in range(WRITER_COUNT)}

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(replace_documents, *pair, stop_event, contents) for pair in started_events.items()]
        try:
            assert all(event.wait(timeout=60) for event in started_events.values())
            call_command("backup", tmp_path / "backup")
        finally:
            stop_event.set()
    variables = restore_backup(tmp_path / "backup")
    rows, media_directory = read_json_output("dumpdata", variables=variables), Path(variables["MEDIA_ROOT"])

    assert [writer.exception() for writer in writers] == [None] * WRITER_COUNT
    restored_ids = {(row["model"], str(row["pk"])) for row in rows}
    assert restored_ids >= {(record._meta.label_lower, str(record.pk)) for record in records}
    file_keys = list_file_keys(rows)
    assert len(file_keys) >= 3 + 2 * WRITER_COUNT
    assert all((media_directory / key).read_bytes() == contents[key] for key in file_keys)


def test_restored_feed_continues_from_an_older_cursor_and_refuses_a_newer_one(seafarer, tmp_path, restore_backup):
    def submit_and_get_cursor():
        create_signed_form(seafarer)
        events, _ = read_events(after=None, limit=10)
        return str(events[-1].cursor)

    older_cursor = submit_and_get_cursor()
    create_signed_form(seafarer)
    key = create_key(name="crewing")
    call_command("backup", tmp_path / "backup")
    newer_cursor = submit_and_get_cursor()

    variables = restore_backup(tmp_path / "backup") | {"KEY": key, "CURSORS": f"{older_cursor} {newer_cursor}"}
    older_page, newer_page = read_json_output("shell", "--no-imports", "-v0", "-c", FEED_SCRIPT, variables=variables)

    assert [event["sequence"] for event in older_page["results"]] == [2]
    assert newer_page["code"] == "unknown_cursor"


def test_file_deleted_after_the_snapshot_is_in_the_backup(seafarer, tmp_path, monkeypatch):
    document = create_document_with_files(seafarer)
    dump_database = backup.dump_database

    def dump_then_delete(output_directory):
        dump_database(output_directory)
        document.delete()

    monkeypatch.setattr(backup, "dump_database", dump_then_delete)

    call_command("backup", tmp_path / "backup")

    assert all((tmp_path / "backup/media" / key).is_file() for key in document.file_keys)


def test_file_deleted_during_a_backup_is_removed_when_it_ends(settings, seafarer):
    document = create_document_with_files(seafarer)

    with retain_deleted_files():
        document.delete()

    assert list(Path(settings.MEDIA_ROOT).rglob("*.jpg")) == []


def test_clean_up_removes_the_files_that_a_killed_backup_retained(settings, seafarer):
    document = create_document_with_files(seafarer)
    Path(settings.MEDIA_ROOT, RETENTION_DIRECTORY_NAME).mkdir()
    document.delete()

    delete_expired_records()

    assert list(Path(settings.MEDIA_ROOT).rglob("*.jpg")) == []


def test_clean_up_keeps_the_files_that_a_running_backup_retains(seafarer):
    with retain_deleted_files() as retention_directory:
        create_document_with_files(seafarer).delete()
        delete_expired_records()

        assert len(list(retention_directory.iterdir())) == 2


def test_second_backup_is_refused_and_leaves_no_directory(tmp_path):
    with retain_deleted_files(), pytest.raises(CommandError, match="Another backup"):
        call_command("backup", tmp_path / "backup")

    assert list(tmp_path.glob("backup*")) == []


@pytest.mark.parametrize(("relative_path", "message"), [(".", "already exists"), ("media/backup", "inside MEDIA_ROOT")])
def test_unsuitable_output_directory_is_refused(tmp_path, relative_path, message):
    with pytest.raises(CommandError, match=message):
        call_command("backup", tmp_path / relative_path)
