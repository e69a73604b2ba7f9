import pytest

from accounts.tests.factories import UserFactory
from assignments.tests.factories import AssignmentFactory
from tests.clients import create_client

pytestmark = pytest.mark.django_db

COMMON_FLAGS = {"profile", "documents", "notices", "vacancies"}
SEAFARER_FLAGS = COMMON_FLAGS | {"tasks", "health", "voyage"}


def get_flags(user):
    return set(create_client(user).get("/api/v1/me").json()["featureFlags"])


@pytest.mark.parametrize("trait", ["is_applicant", "is_pending"])
def test_only_an_approved_seafarer_has_more_than_the_common_flags(trait):
    user = UserFactory(**{trait: True})
    AssignmentFactory(user=user)

    assert get_flags(user) == COMMON_FLAGS


@pytest.mark.parametrize(
    ("is_payslip_eligible", "is_finance_eligible", "expected_flags"),
    [(False, False, set()), (True, False, {"payslip"}), (False, True, {"finance"})],
)
def test_pay_flags_follow_eligibility(is_payslip_eligible, is_finance_eligible, expected_flags):
    user = UserFactory(is_payslip_eligible=is_payslip_eligible, is_finance_eligible=is_finance_eligible)

    assert get_flags(user) == SEAFARER_FLAGS | expected_flags


@pytest.mark.parametrize("status", ["proposed", "confirmed", "joining", "onboard"])
def test_open_assignment_grants_joining(seafarer, status):
    AssignmentFactory(user=seafarer, status=status)

    assert "joining" in get_flags(seafarer)


def test_assignment_of_another_user_does_not_grant_joining(seafarer):
    AssignmentFactory()

    assert "joining" not in get_flags(seafarer)
