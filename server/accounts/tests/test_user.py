import pytest
from django.core.exceptions import ValidationError
from django.db import IntegrityError

from accounts.models import User
from accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def test_email_is_stored_in_lowercase():
    UserFactory(email=" Rizky@Example.com ")

    assert User.objects.get().email == "rizky@example.com"


def test_email_that_differs_only_in_case_is_a_duplicate(seafarer):
    with pytest.raises(ValidationError) as error:
        User(email=seafarer.email.upper()).full_clean()

    assert error.value.error_dict["email"][0].code == "unique"


def test_database_refuses_an_email_with_capitals(seafarer):
    with pytest.raises(IntegrityError):
        User.objects.update(email="Rizky@example.com")
