from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from assignments.models import Assignment
from assignments.tests.factories import AssignmentFactory

pytestmark = pytest.mark.django_db


def has_joining_flag(client):
    return "joining" in client.get("/api/v1/me").json()["featureFlags"]


def create_past_assignment(user, *, status, days_since_sign_off):
    sign_off = timezone.localdate() - timedelta(days=days_since_sign_off)
    return AssignmentFactory(
        user=user, status=status, planned_join=sign_off - timedelta(days=270), planned_sign_off=sign_off
    )


def complete_assignment(assignment):
    assignment.status = Assignment.Status.COMPLETED
    assignment.save(update_fields=["status"])


def test_cancelled_assignment_sets_no_flag(seafarer, seafarer_client):
    AssignmentFactory(user=seafarer, status=Assignment.Status.CANCELLED)

    assert not has_joining_flag(seafarer_client)


@pytest.mark.parametrize(("elapsed_days", "is_expected"), [(13, True), (15, False)])
def test_flag_lasts_14_days_after_completion(seafarer, seafarer_client, elapsed_days, is_expected):
    complete_assignment(AssignmentFactory(user=seafarer))

    with time_machine.travel(timezone.now() + timedelta(days=elapsed_days)):
        assert has_joining_flag(seafarer_client) is is_expected


@pytest.mark.parametrize(("days_since_sign_off", "is_expected"), [(14, True), (15, False)])
def test_imported_contract_completes_at_planned_sign_off(seafarer, seafarer_client, days_since_sign_off, is_expected):
    create_past_assignment(seafarer, status=Assignment.Status.COMPLETED, days_since_sign_off=days_since_sign_off)

    assert has_joining_flag(seafarer_client) is is_expected


def test_old_contract_imported_without_a_sign_off_sets_no_flag(seafarer, seafarer_client):
    planned_join = timezone.localdate() - timedelta(days=700)
    AssignmentFactory(user=seafarer, status=Assignment.Status.COMPLETED, planned_join=planned_join)

    assert not has_joining_flag(seafarer_client)


def test_contract_that_overran_keeps_the_flag_at_completion(seafarer, seafarer_client):
    complete_assignment(create_past_assignment(seafarer, status=Assignment.Status.ONBOARD, days_since_sign_off=40))

    assert has_joining_flag(seafarer_client)


def test_saving_an_old_contract_again_sets_no_flag(seafarer, seafarer_client):
    create_past_assignment(seafarer, status=Assignment.Status.COMPLETED, days_since_sign_off=100).save()

    assert not has_joining_flag(seafarer_client)
