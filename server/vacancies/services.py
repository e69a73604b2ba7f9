from uuid import UUID

from django.db import transaction
from django.db.models import F, FilteredRelation, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import ConflictError
from sync.signals import submission_received
from vacancies.models import Vacancy, VacancyApplication


class VacancyClosedError(ConflictError):
    default_code = "vacancy_closed"


class AlreadyAppliedError(ConflictError):
    default_code = "already_applied"


def get_visible_vacancies(user: User) -> QuerySet[Vacancy]:
    """Return the open vacancies and those that the user applied to, each annotated with applied_at."""
    return (
        Vacancy.objects.alias(application=FilteredRelation("applications", condition=Q(applications__user=user)))
        .annotate(applied_at=F("application__created_at"))
        .filter(Q(closes_at__gt=timezone.localdate()) | Q(applied_at__isnull=False))
        .order_by("closes_at", "rank", "id")
    )


@transaction.atomic
def apply_to_vacancy(*, user: User, vacancy_id: UUID) -> VacancyApplication:
    # The row lock serialises concurrent applications, and staff's changes to closes_at.
    vacancy = Vacancy.objects.select_for_update().get(pk=vacancy_id)
    if vacancy.applications.filter(user=user).exists():
        raise AlreadyAppliedError(f"The user has already applied to vacancy_id={vacancy_id}.")
    today = timezone.localdate()
    if today >= vacancy.closes_at:
        raise VacancyClosedError(f"vacancy_id={vacancy_id} has closes_at={vacancy.closes_at}, and today={today}.")
    application = vacancy.applications.create(user=user, applied_on=today, closes_at=vacancy.closes_at)
    submission_received.send(VacancyApplication, event_type="vacancy.applied", user=user, record=application)
    return application
