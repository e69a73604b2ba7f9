from django.conf import settings
from django.db import models

from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from sync.versions import Resource, register_resource

COMPANY_ID = 1
MAX_PHONE_LENGTH = 40


class Company(models.Model):
    """The contacts of the one company that this server belongs to. The table holds at most one row."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=COMPANY_ID, editable=False)
    crewing_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    crewing_phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    crewing_email = models.EmailField(blank=True)
    crewing_hours = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    crewing_address = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    emergency_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    emergency_phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    emergency_email = models.EmailField(blank=True)
    complaint_procedure = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)

    class Meta:
        verbose_name_plural = "company"
        constraints = [models.CheckConstraint(condition=models.Q(id=COMPANY_ID), name="company_single_row")]

    def __str__(self) -> str:
        return self.name

    @property
    def name(self) -> str:
        return str(settings.COMPANY_NAME)


register_resource(Company, [Resource.COMPANY], get_user_id=lambda company: None)
