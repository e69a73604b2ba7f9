from datetime import timedelta
from pathlib import Path

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone

from accounts.tests.factories import UserFactory
from operations.tasks import delete_orphaned_files
from operations.tests.records import create_document_with_files, create_signed_form


@pytest.fixture
def count_files_after_clean_up(settings):
    def clean_up_and_count(*, elapsed_days):
        with time_machine.travel(timezone.now() + timedelta(days=elapsed_days)):
            delete_orphaned_files()
        return sum(path.is_file() for path in Path(settings.MEDIA_ROOT).rglob("*"))

    return clean_up_and_count


def create_three_files(user):
    create_document_with_files(user)
    create_signed_form(user)


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(6, 3), (8, 0)])
def test_files_of_a_rolled_back_write_are_deleted_after_7_days(
    seafarer, count_files_after_clean_up, elapsed_days, expected_count
):
    with transaction.atomic():
        create_three_files(seafarer)
        transaction.set_rollback(True)

    assert count_files_after_clean_up(elapsed_days=elapsed_days) == expected_count


def test_files_that_a_row_names_are_kept(seafarer, count_files_after_clean_up):
    create_three_files(seafarer)

    assert count_files_after_clean_up(elapsed_days=8) == 3


def test_files_of_a_user_that_the_database_lacks_are_kept(seafarer, count_files_after_clean_up):
    with transaction.atomic():
        create_three_files(UserFactory())
        transaction.set_rollback(True)

    assert count_files_after_clean_up(elapsed_days=8) == 3
