from collections import defaultdict
from uuid import uuid4

import pytest
from django.urls import resolve
from rest_framework.status import is_success

from accounts.models import User
from accounts.tests.factories import UserFactory
from assignments.models import Assignment
from assignments.tests.factories import AssignmentFactory, HealthRecordFactory
from config.urls import urlpatterns
from crew.tests.factories import ProfileChangeFactory, SeaServiceFactory
from integration.keys import create_key
from payroll.tests.factories import FinanceItemFactory
from tests.clients import create_client, create_token_client
from tests.records import create_route_records
from tests.routes import BASE_PATH, PUBLIC_ROUTES, READ_ROUTES, ROUTES
from vacancies.models import Vacancy
from vacancies.tests.factories import VacancyApplicationFactory

pytestmark = pytest.mark.django_db

COMMON_FLAGS = {None, "profile", "documents", "notices", "vacancies"}
ALL_FLAGS = COMMON_FLAGS | {"tasks", "health", "joining", "payslip", "finance"}

# (a change to the only user, the flags that remain)
ACCOUNTS = {
    "seafarer": (lambda: None, ALL_FLAGS),
    "applicant": (lambda: User.objects.update(role="applicant"), COMMON_FLAGS),
    "pending": (lambda: User.objects.update(approval_status="pending", is_invited=True), COMMON_FLAGS),
    "without joining": (lambda: Assignment.objects.update(status="cancelled"), ALL_FLAGS - {"joining"}),
    "without payslip": (lambda: User.objects.update(is_payslip_eligible=False), ALL_FLAGS - {"payslip"}),
    "without finance": (lambda: User.objects.update(is_finance_eligible=False), ALL_FLAGS - {"finance"}),
}

ANY_RECORD_IDS = defaultdict(uuid4)


def iterate_view_methods():
    for resolver in urlpatterns:
        if f"/{resolver.pattern}".startswith(BASE_PATH):
            for view in (pattern.callback for pattern in resolver.url_patterns):
                yield from ((view, method) for method in view.cls.http_method_names if hasattr(view.cls, method))


def test_table_lists_every_route():
    requests = [*PUBLIC_ROUTES, *((route.method, route.path.format_map(ANY_RECORD_IDS)) for route in ROUTES)]
    listed_methods = {(resolve(BASE_PATH + path).func, method.lower()) for method, path in requests}

    unlisted_methods = {
        f"{view.cls.__name__}.{method}"
        for view, method in iterate_view_methods()
        if method != "options" and (view, method) not in listed_methods
    }

    assert unlisted_methods == set()


@pytest.mark.parametrize("route", ROUTES, ids=str)
class TestRoute:
    def test_request_without_a_token_is_401(self, route, anonymous_client):
        assert route.send_request(anonymous_client, ANY_RECORD_IDS).status_code == 401

    def test_integration_key_is_401(self, route):
        client = create_token_client(create_key(name="Crewing system"))

        assert route.send_request(client, ANY_RECORD_IDS).status_code == 401

    def test_suspended_user_is_401(self, route):
        response = route.send_request(create_client(UserFactory(is_suspended=True)), ANY_RECORD_IDS)

        assert (response.status_code, response.data["code"]) == (401, "account_suspended")

    @pytest.mark.parametrize("account", ACCOUNTS)
    def test_owner_succeeds_with_the_flag_and_is_403_without_it(self, route, account, seafarer, seafarer_client):
        record_ids = create_route_records(seafarer)
        change_account, flags = ACCOUNTS[account]
        change_account()

        response = route.send_request(seafarer_client, record_ids)

        if route.flag in flags:
            assert is_success(response.status_code)
        else:
            assert (response.status_code, response.data["code"]) == (403, "feature_unavailable")


@pytest.mark.parametrize("route", [route for route in ROUTES if "{" in route.path and not route.is_shared], ids=str)
def test_record_of_another_user_is_404(route, seafarer_client):
    assert route.send_request(seafarer_client, create_route_records(UserFactory())).status_code == 404


@pytest.mark.parametrize("route", [route for route in READ_ROUTES if "{" not in route.path], ids=str)
def test_rows_of_another_user_do_not_change_the_response(route, seafarer, seafarer_client):
    AssignmentFactory(user=seafarer)
    other_user = UserFactory()
    record_ids = create_route_records(other_user)
    expected = route.send_request(seafarer_client, {})

    for factory in (
        SeaServiceFactory,
        ProfileChangeFactory,
        AssignmentFactory,
        HealthRecordFactory,
        FinanceItemFactory,
    ):
        factory(user=other_user)
    VacancyApplicationFactory(user=other_user, vacancy=Vacancy.objects.get(pk=record_ids["vacancy"]))

    assert route.send_request(seafarer_client, {}).json() == expected.json()
    assert expected.status_code == 200
    assert not any(str(record_ids[name]) in expected.text for name in ("document", "form", "payslip"))
