from io import StringIO

import pytest
import yaml
from django.conf import settings
from django.core.management import call_command


def test_openapi_file_is_current_valid_and_free_of_warnings():
    output = StringIO()

    call_command("spectacular", "--fail-on-warn", "--validate", stdout=output)

    assert yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text("utf-8")) == yaml.safe_load(output.getvalue())


@pytest.mark.django_db
def test_no_migration_is_missing():
    output = StringIO()

    call_command("makemigrations", "--dry-run", "--no-input", stdout=output)

    assert output.getvalue() == "No changes detected\n"
