from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class VacancySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    rank = serializers.CharField()
    vessel_type = serializers.CharField()
    join_window = serializers.CharField(help_text="Free text, such as March 2027.")
    requirements = serializers.CharField(help_text="Plain text, with line breaks.")
    closes_at = serializers.DateField(help_text="The vacancy is open before this date, and closed on it.")
    applied = serializers.SerializerMethodField()
    applied_at = serializers.DateTimeField(allow_null=True)

    def get_applied(self, vacancy: Any) -> bool:
        return vacancy.applied_at is not None
