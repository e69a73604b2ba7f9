from rest_framework import serializers

from core.serializers import CamelCaseSerializer


class CompanySerializer(CamelCaseSerializer):
    """A value that the company has not sent is an empty string."""

    name = serializers.CharField()
    crewing_name = serializers.CharField(help_text="The person or desk that handles crewing.")
    crewing_phone = serializers.CharField()
    crewing_email = serializers.CharField()
    crewing_hours = serializers.CharField(help_text="Opening hours, as free text.")
    crewing_address = serializers.CharField()
    emergency_name = serializers.CharField(help_text="The person or desk that answers emergencies.")
    emergency_phone = serializers.CharField()
    emergency_email = serializers.CharField()
    complaint_procedure = serializers.CharField(help_text="Plain text, with line breaks.")
