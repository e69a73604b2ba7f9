"""Records that belong to the whole company."""

from rest_framework import serializers

from company.models import Company
from core.serializers import CamelCaseSerializer
from integration.serializers.base import RecordSerializer, ValuesSerializer
from notices.models import Notice
from vacancies.models import Vacancy


class CompanySerializer(ValuesSerializer):
    """The contacts and complaint procedure on the app's Help screen."""

    name = serializers.CharField(read_only=True, help_text="The server's COMPANY_NAME.")

    class Meta:
        model = Company
        exclude = ["id"]


class NoticeSerializer(RecordSerializer):
    """Without publishedAt, a new notice is published now and a stored one keeps its time."""

    class Meta:
        model = Notice
        fields = ["id", "external_id", "title", "body", "audience", "published_at"]


class VacancySerializer(RecordSerializer):
    """A position that crew can apply for."""

    class Meta:
        model = Vacancy
        fields = ["id", "external_id", "rank", "vessel_type", "join_window", "requirements", "closes_at"]


class VacancyApplicationSerializer(CamelCaseSerializer):
    """An application, with the vacancy as it was at that time."""

    id = serializers.UUIDField()
    applied_on = serializers.DateField()
    vacancy = VacancySerializer()
