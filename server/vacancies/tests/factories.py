from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from vacancies.models import Vacancy, VacancyApplication


class VacancyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Vacancy

    rank = "Second Officer"
    vessel_type = "Bulk carrier"
    join_window = "March"
    requirements = "12 months in rank"
    closes_at = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=30))


class VacancyApplicationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VacancyApplication

    user = factory.SubFactory(UserFactory)
    vacancy = factory.SubFactory(VacancyFactory)
    closes_at = factory.SelfAttribute("vacancy.closes_at")
    applied_on = factory.LazyAttribute(lambda application: application.closes_at - timedelta(days=1))
