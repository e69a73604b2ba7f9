from datetime import timedelta

import pytest
from django.utils import timezone

from vacancies.tests.factories import VacancyApplicationFactory, VacancyFactory

pytestmark = pytest.mark.django_db


def get_vacancies(client):
    return client.get("/api/v1/vacancies").json()


def get_version(client):
    return client.get("/api/v1/me").json()["resourceVersions"]["vacancies"]


def test_vacancy_that_closes_tomorrow_is_listed(seafarer_client):
    vacancy = VacancyFactory(closes_at=timezone.localdate() + timedelta(days=1))

    assert get_vacancies(seafarer_client) == [
        {
            "id": str(vacancy.id),
            "rank": "Second Officer",
            "vesselType": "Bulk carrier",
            "joinWindow": "March",
            "requirements": "12 months in rank",
            "closesAt": vacancy.closes_at.isoformat(),
            "applied": False,
            "appliedAt": None,
        }
    ]


def test_vacancy_is_hidden_on_its_closing_date(seafarer_client):
    VacancyFactory(closes_at=timezone.localdate())

    assert get_vacancies(seafarer_client) == []


def test_applied_vacancy_stays_listed_after_closing(seafarer, seafarer_client):
    VacancyApplicationFactory(user=seafarer, vacancy__closes_at=timezone.localdate())

    assert [vacancy["applied"] for vacancy in get_vacancies(seafarer_client)] == [True]


def test_applications_of_other_users_leave_the_vacancy_unapplied(seafarer_client):
    VacancyApplicationFactory.create_batch(2, vacancy=VacancyFactory())

    assert [vacancy["applied"] for vacancy in get_vacancies(seafarer_client)] == [False]


def test_vacancies_are_ordered_by_closing_date(seafarer_client):
    VacancyFactory(rank="Bosun", closes_at=timezone.localdate() + timedelta(days=9))
    VacancyFactory(rank="Oiler", closes_at=timezone.localdate() + timedelta(days=2))

    assert [vacancy["rank"] for vacancy in get_vacancies(seafarer_client)] == ["Oiler", "Bosun"]


def test_new_vacancy_changes_the_version(seafarer_client):
    earlier_version = get_version(seafarer_client)

    VacancyFactory()

    assert get_version(seafarer_client) != earlier_version


def test_application_changes_the_version(seafarer, seafarer_client):
    vacancy = VacancyFactory()
    earlier_version = get_version(seafarer_client)

    VacancyApplicationFactory(user=seafarer, vacancy=vacancy)

    assert get_version(seafarer_client) != earlier_version


@pytest.mark.parametrize("row_count", [1, 10])
def test_query_count_is_constant(seafarer, seafarer_client, django_assert_num_queries, row_count):
    VacancyApplicationFactory.create_batch(row_count, user=seafarer)

    with django_assert_num_queries(2):
        get_vacancies(seafarer_client)
