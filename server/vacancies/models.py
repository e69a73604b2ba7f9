from django.db import models

from accounts.models import User
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.models import BaseModel, CompanyRecord
from sync.versions import Resource, register_resource


class Vacancy(CompanyRecord):
    rank = models.CharField(max_length=MAX_NAME_LENGTH)
    vessel_type = models.CharField(max_length=MAX_NAME_LENGTH)
    join_window = models.CharField(max_length=MAX_NAME_LENGTH)
    requirements = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    closes_at = models.DateField(db_index=True, help_text="The first day on which applications are refused.")

    class Meta:
        verbose_name_plural = "vacancies"

    def __str__(self) -> str:
        return f"{self.rank}, {self.vessel_type}"


class VacancyApplication(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="vacancy_applications", db_index=False)
    vacancy = models.ForeignKey(Vacancy, on_delete=models.CASCADE, related_name="applications")
    applied_on = models.DateField(help_text="The company's date at the time of applying.")
    # A check constraint cannot read another table, and staff may move the vacancy's date later.
    closes_at = models.DateField(help_text="The vacancy's closing date at the time of applying.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "vacancy"], name="vacancy_application_unique_per_user"),
            models.CheckConstraint(
                condition=models.Q(applied_on__lt=models.F("closes_at")), name="vacancy_application_before_closing"
            ),
        ]

    def __str__(self) -> str:
        return f"Application {self.id}"


register_resource(Vacancy, [Resource.VACANCIES], get_user_id=lambda vacancy: None)
register_resource(VacancyApplication, [Resource.VACANCIES])
