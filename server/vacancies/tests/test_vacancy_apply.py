from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
import time_machine
from django.db import IntegrityError
from django.utils import timezone

from accounts.tests.factories import UserFactory
from sync.signals import submission_received
from tests.clients import create_client, run_concurrently
from vacancies.models import VacancyApplication
from vacancies.tests.factories import VacancyApplicationFactory, VacancyFactory

pytestmark = pytest.mark.django_db


def post_application(client, vacancy, **options):
    return client.post(f"/api/v1/vacancies/{vacancy.id}/apply", **options)


def test_application_returns_the_vacancy_as_listed(seafarer_client):
    response = post_application(seafarer_client, VacancyFactory())

    assert response.json()["applied"] is True
    assert [response.json()] == seafarer_client.get("/api/v1/vacancies").json()


def test_pending_applicant_can_apply():
    client = create_client(UserFactory(is_applicant=True, is_pending=True))

    assert post_application(client, VacancyFactory()).status_code == 200


def test_second_application_is_refused(seafarer_client):
    vacancy = VacancyFactory()
    post_application(seafarer_client, vacancy)

    response = post_application(seafarer_client, vacancy)

    assert (response.status_code, response.json()["code"]) == (409, "already_applied")


def test_retry_with_the_same_key_replays_the_response(seafarer_client):
    vacancy = VacancyFactory()
    headers = {"Idempotency-Key": str(uuid4())}
    first_response = post_application(seafarer_client, vacancy, headers=headers)

    assert post_application(seafarer_client, vacancy, headers=headers).json() == first_response.json()


def test_application_on_the_closing_date_is_refused(seafarer_client):
    response = post_application(seafarer_client, VacancyFactory(closes_at=timezone.localdate()))

    assert (response.status_code, response.json()["code"]) == (409, "vacancy_closed")


@pytest.mark.parametrize(("time_zone", "expected_status"), [("UTC", 200), ("Asia/Jakarta", 409)])
@time_machine.travel(datetime(2027, 3, 9, 18, tzinfo=UTC))
def test_vacancy_closes_by_the_company_date(settings, time_zone, expected_status):
    settings.TIME_ZONE = time_zone

    response = post_application(create_client(UserFactory()), VacancyFactory(closes_at=date(2027, 3, 10)))

    assert response.status_code == expected_status


def test_unknown_vacancy_returns_404(seafarer_client):
    assert post_application(seafarer_client, VacancyFactory.build()).status_code == 404


def test_application_is_announced_to_the_office(seafarer_client):
    event_types = []

    def record_event(event_type, **kwargs):
        event_types.append(event_type)

    submission_received.connect(record_event)

    post_application(seafarer_client, VacancyFactory())
    submission_received.disconnect(record_event)

    assert event_types == ["vacancy.applied"]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_applications_create_one(seafarer):
    vacancy = VacancyFactory()

    responses = run_concurrently(lambda: post_application(create_client(seafarer), vacancy), 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert VacancyApplication.objects.count() == 1


def test_database_refuses_a_duplicate_application():
    application = VacancyApplicationFactory()

    with pytest.raises(IntegrityError):
        VacancyApplicationFactory(user=application.user, vacancy=application.vacancy)


def test_database_refuses_an_application_on_the_closing_date():
    vacancy = VacancyFactory()

    with pytest.raises(IntegrityError):
        VacancyApplicationFactory(vacancy=vacancy, applied_on=vacancy.closes_at)
