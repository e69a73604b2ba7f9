from pathlib import Path

import pytest


@pytest.fixture
def list_stored_files(settings):
    return lambda: sorted(path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file())
