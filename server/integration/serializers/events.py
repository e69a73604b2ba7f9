from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from integration.feed import MAX_PAGE_SIZE
from integration.models import Event
from integration.serializers.company import VacancyApplicationSerializer
from integration.serializers.crew import AvailabilitySerializer, ProfileChangeSerializer
from integration.serializers.documents import DocumentSerializer
from integration.serializers.forms import FormAssignmentSerializer

DATA_SERIALIZERS: dict[str, type[serializers.Serializer]] = {
    Event.Type.DOCUMENT_SUBMITTED: DocumentSerializer,
    Event.Type.FORM_SUBMITTED: FormAssignmentSerializer,
    Event.Type.PROFILE_CHANGE_SUBMITTED: ProfileChangeSerializer,
    Event.Type.VACANCY_APPLIED: VacancyApplicationSerializer,
    Event.Type.AVAILABILITY_CHANGED: AvailabilitySerializer,
}


@extend_schema_field(
    PolymorphicProxySerializer("IntegrationEventData", list(DATA_SERIALIZERS.values()), resource_type_field_name=None)
)
class EventDataField(serializers.JSONField):
    pass


class EventSerializer(CamelCaseSerializer):
    """Once its user is erased, an event keeps its position, and its user, record and data are null."""

    sequence = serializers.IntegerField(help_text="Counts from 1, without gaps.")
    cursor = serializers.CharField()
    type = serializers.ChoiceField(Event.Type.values)
    created_at = serializers.DateTimeField()
    user_id = serializers.UUIDField(source="payload.user_id", allow_null=True)
    user_external_id = serializers.CharField(source="payload.user.external_id", allow_null=True)
    record_id = serializers.UUIDField(source="payload.record_id", allow_null=True, help_text="The id for a decision.")
    data = EventDataField(  # type: ignore[assignment]
        source="payload.data", allow_null=True, help_text="The record as it was submitted."
    )


class EventPageSerializer(CamelCaseSerializer):
    """Events, oldest first."""

    results = EventSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True, help_text="The next value of after. Null in an empty feed.")
    has_more = serializers.BooleanField()


class EventQuerySerializer(CamelCaseSerializer):
    after = serializers.UUIDField(default=None, allow_null=True, help_text="The cursor of the last processed event.")
    limit = serializers.IntegerField(default=100, min_value=1, max_value=MAX_PAGE_SIZE)
