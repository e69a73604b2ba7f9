from datetime import date

import factory

from accounts.tests.factories import UserFactory
from crew.models import ProfileChange, SeaService


class SeaServiceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SeaService

    user = factory.SubFactory(UserFactory)
    vessel_name = factory.Sequence(lambda index: f"MV Example {index}")
    vessel_type = "Bulk carrier"
    rank = "Second Officer"
    sign_on = date(2024, 1, 10)
    sign_off = date(2024, 9, 30)


class ProfileChangeFactory(factory.django.DjangoModelFactory):
    """A pending change of phone."""

    class Meta:
        model = ProfileChange

    user = factory.SubFactory(UserFactory)
    changes = factory.LazyFunction(lambda: {"phone": "+62 812 3456 7890"})
