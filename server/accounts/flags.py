from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import User

# Joining stays open after a contract, for the flight home.
JOINING_RETENTION = timedelta(days=14)


class Flag(models.TextChoices):
    PROFILE = "profile"
    DOCUMENTS = "documents"
    NOTICES = "notices"
    VACANCIES = "vacancies"
    TASKS = "tasks"
    HEALTH = "health"
    VOYAGE = "voyage"
    JOINING = "joining"
    PAYSLIP = "payslip"
    FINANCE = "finance"


COMMON_FLAGS = {Flag.PROFILE, Flag.DOCUMENTS, Flag.NOTICES, Flag.VACANCIES}


def has_flag(user: User, flag: Flag) -> bool:
    if flag in COMMON_FLAGS:
        return True
    if not user.is_approved_seafarer:
        return False
    match flag:
        case Flag.PAYSLIP:
            return user.is_payslip_eligible
        case Flag.FINANCE:
            return user.is_finance_eligible
        case Flag.JOINING:
            return has_current_assignment(user)
        case _:
            return True


def get_feature_flags(user: User) -> list[str]:
    return [flag.value for flag in Flag if has_flag(user, flag)]


def has_current_assignment(user: User) -> bool:
    # A user has few assignments, and reading them costs less CPU than compiling the equivalent filter.
    earliest_completion = timezone.now() - JOINING_RETENTION
    return any(
        status != "cancelled" and (completed_at is None or completed_at >= earliest_completion)
        for status, completed_at in user.assignments.values_list("status", "completed_at")
    )
