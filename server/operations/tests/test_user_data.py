import json
from pathlib import Path
from zipfile import ZipFile

import pytest
from django.apps import apps
from django.core import serializers
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.management import CommandError, call_command

from accounts.models import User
from accounts.tests.factories import UserFactory
from audit.models import AuditEntry
from audit.tests.staff import create_staff_client, get_record_url, post_change_form
from operations.tests.records import create_user_records

OWN_TEXT = "Rizky Pratama"
OTHER_TEXT = "Maria Santos"


@pytest.fixture(autouse=True)
def _create_records(seafarer):
    create_user_records(seafarer, OWN_TEXT)
    create_user_records(UserFactory(), OTHER_TEXT)


@pytest.fixture
def exported_files(seafarer, tmp_path):
    call_command("export_user", f" {seafarer.email.upper()} ", tmp_path / "export.zip")
    with ZipFile(tmp_path / "export.zip") as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def serialize_database():
    return serializers.serialize("json", [row for model in apps.get_models() for row in model._base_manager.all()])


def list_user_files(user_id):
    return [path for path in Path(default_storage.path(f"users/{user_id}")).rglob("*") if path.is_file()]


def test_export_holds_every_occurrence_of_the_users_text(exported_files):
    assert b"".join(exported_files.values()).count(OWN_TEXT.encode()) == serialize_database().count(OWN_TEXT)


def test_export_holds_the_users_files(seafarer, exported_files):
    contents = [content for name, content in exported_files.items() if name.startswith("users/")]

    assert len(contents) == 3
    assert sorted(contents) == sorted(path.read_bytes() for path in list_user_files(seafarer.id))


def test_export_holds_the_audit_entries_about_the_user(exported_files):
    entries = json.loads(exported_files["records/audit.auditentry.json"])

    assert [entry["fields"]["action"] for entry in entries] == ["read_file"]


@pytest.mark.parametrize("text", [OTHER_TEXT, "code_hash"])
def test_export_omits_other_users_and_secrets(exported_files, text):
    assert text.encode() not in b"".join(exported_files.values())


def test_export_does_not_overwrite_a_file(seafarer, tmp_path):
    (tmp_path / "export.zip").touch()

    with pytest.raises(CommandError, match="File exists"):
        call_command("export_user", seafarer.email, tmp_path / "export.zip")


def test_erasure_leaves_no_name_or_address_in_any_table(seafarer):
    assert post_change_form(create_staff_client("Crewing"), get_record_url(seafarer)).status_code == 302

    call_command("erase_user", seafarer.email, "--no-input")

    database_text = serialize_database()
    assert OWN_TEXT not in database_text
    assert seafarer.email not in database_text


def test_erasure_deletes_files_including_those_without_a_row(seafarer):
    default_storage.save(f"users/{seafarer.id}/documents/orphan.jpg", ContentFile(b"content"))

    call_command("erase_user", seafarer.email, "--no-input")

    assert list_user_files(seafarer.id) == []


def test_erasure_leaves_other_users_intact(seafarer):
    expected_count = serialize_database().count(OTHER_TEXT)

    call_command("erase_user", seafarer.email, "--no-input")

    assert serialize_database().count(OTHER_TEXT) == expected_count
    assert len(list_user_files(User.objects.get().id)) == 3


def test_erasure_is_audited(seafarer):
    call_command("erase_user", seafarer.email, "--no-input")

    assert AuditEntry.objects.get(action="erase").record_id == str(seafarer.id)


def test_erasure_needs_confirmation(seafarer, monkeypatch):
    monkeypatch.setattr("builtins.input", lambda prompt: "no")

    with pytest.raises(CommandError, match="Cancelled"):
        call_command("erase_user", seafarer.email)

    assert User.objects.filter(pk=seafarer.pk).exists()


def test_unknown_address_is_refused():
    with pytest.raises(CommandError, match="No crew member"):
        call_command("erase_user", "nobody@example.com", "--no-input")
