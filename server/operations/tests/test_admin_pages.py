"""Rules that hold for every model in the admin."""

import pytest
from django.contrib import admin
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from accounts.tests.factories import UserFactory
from assignments.models import HealthRecord
from audit.models import AuditEntry
from audit.tests.staff import MARKUP, HttpsClient, create_staff_client, get_admin_url, get_record_url
from company.tests.factories import CompanyFactory
from crew.models import CrewProfile, ProfileChange
from integration.keys import create_key
from operations.tests.records import create_user_records
from payroll.models import FinanceItem, Payslip
from vacancies.models import VacancyApplication

pytestmark = pytest.mark.django_db

MODELS = [model for model in admin.site._registry if model._meta.app_label != "axes"]


@pytest.fixture
def superuser_client(seafarer):
    create_user_records(seafarer, MARKUP)
    CompanyFactory(complaint_procedure=MARKUP)
    create_key(name=MARKUP)
    return create_staff_client(is_superuser=True)


@pytest.mark.parametrize("model", MODELS)
def test_pages_render_and_show_markup_as_text(superuser_client, model):
    list_url = get_admin_url(model, "changelist")

    for url in (list_url, f"{list_url}?q=script", get_record_url(model.objects.first())):
        response = superuser_client.get(url)
        assert response.status_code == 200
        assert MARKUP not in response.text


@pytest.mark.parametrize("model", MODELS)
def test_superuser_can_add_all_but_what_crew_and_the_server_write(model):
    expected_status = 403 if model in (AuditEntry, CrewProfile, ProfileChange, VacancyApplication) else 200

    assert create_staff_client(is_superuser=True).get(get_admin_url(model, "add")).status_code == expected_status


def test_query_count_of_each_list_does_not_grow_with_rows(superuser_client):
    def count_queries(model):
        with CaptureQueriesContext(connection) as queries:
            superuser_client.get(get_admin_url(model, "changelist"))
        return len(queries)

    expected_counts = {model: count_queries(model) for model in MODELS}
    create_user_records(UserFactory())

    assert {model: count_queries(model) for model in MODELS} == expected_counts


def test_staff_without_permissions_see_no_list():
    client = create_staff_client()

    assert {client.get(get_admin_url(model, "changelist")).status_code for model in MODELS} == {403}


@pytest.mark.parametrize(("model", "group_name"), [(Payslip, "Pay"), (FinanceItem, "Pay"), (HealthRecord, "Health")])
def test_pay_and_health_need_their_own_group(model, group_name):
    url = get_admin_url(model, "changelist")

    readers = [name for name in ("Crewing", "Health", "Pay") if create_staff_client(name).get(url).status_code == 200]

    assert readers == [group_name]


def test_user_field_is_an_autocomplete_that_searches_names(seafarer):
    seafarer.profile.full_name = "Rizky Pratama"
    seafarer.profile.save()
    UserFactory()
    query = {"app_label": "payroll", "model_name": "payslip", "field_name": "user", "term": "pratama"}

    response = create_staff_client("Pay").get("/admin/autocomplete/", query)

    assert response.json()["results"] == [{"id": str(seafarer.id), "text": seafarer.email}]


def test_no_form_lists_every_user(seafarer):
    client = create_staff_client(is_superuser=True)
    models = [model for model in MODELS if model is not User]

    assert [model for model in models if seafarer.email in client.get(get_admin_url(model, "add")).text] == []


def test_stored_file_has_no_public_url(seafarer):
    create_user_records(seafarer)
    file_key = seafarer.documents.get().file_keys[0]

    statuses = {HttpsClient().get(f"{prefix}{file_key}").status_code for prefix in ("/", "/media/", "/static/")}

    assert statuses == {404}
