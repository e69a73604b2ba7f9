from functools import partial
from typing import Any

from rest_framework import serializers

from assignments.models import Assignment, AssignmentUpdate, HealthRecord, JoiningStep, ReadinessItem, TravelLeg
from assignments.serializers import WALL_TIME_FORMAT, NamedColumnGroupSerializer
from core.naming import convert_to_camel_case
from integration.records import replace_items, replace_values
from integration.serializers.base import ColumnGroupSerializer, UserRecordSerializer, ValuesSerializer, get_json_path

MAX_ITEM_COUNT = 500
ITEM_LIST_NAMES = ("readiness_items", "joining_steps", "updates", "travel_legs")
ITEM_LIST_OPTIONS: dict[str, Any] = {"many": True, "default": list, "max_length": MAX_ITEM_COUNT}


class ReadinessItemSerializer(ValuesSerializer):
    """The values as sent. The app derives met from the user's documents if documentId or documentType is set."""

    document_id = serializers.UUIDField(default=None, allow_null=True, help_text="Seabag's id of a document.")

    class Meta:
        model = ReadinessItem
        fields = ["id", "label", "met", "reason", "document_id", "document_type"]
        extra_kwargs = {"reason": {"allow_null": True}}


class JoiningStepSerializer(ValuesSerializer):
    """Without updatedAt, a new or changed step takes the current time."""

    class Meta:
        model = JoiningStep
        fields = ["id", "name", "state", "note", "updated_at"]


class AssignmentUpdateSerializer(ValuesSerializer):
    """Without postedAt, a new text takes the current time."""

    class Meta:
        model = AssignmentUpdate
        fields = ["id", "text", "posted_at"]


class WallTimeField(serializers.RegexField):
    """HH:MM. DRF's TimeField would accept a UTC offset and discard it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            r"^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$", error_messages={"invalid": "Expected HH:MM."}, **kwargs
        )

    def run_validation(self, data: Any = None) -> Any:
        text = super().run_validation(data)
        return serializers.TimeField().to_internal_value(text) if text else None

    def to_representation(self, value: Any) -> str:
        return str(value.strftime(WALL_TIME_FORMAT))


class TravelLegSerializer(ValuesSerializer):
    """Dates and times are wall time in the IANA zone of each end, as printed on the ticket."""

    departure_time = WallTimeField()
    arrival_time = WallTimeField(default=None, allow_null=True)

    class Meta:
        model = TravelLeg
        exclude = ["assignment", "position", "created_at"]


def build_source_options(prefix: str, names: list[str]) -> dict[str, dict[str, str]]:
    return {name: {"source": f"{prefix}_{name}"} for name in names}


class HotelSerializer(NamedColumnGroupSerializer, ColumnGroupSerializer):
    """The name is required with any other field."""

    class Meta:
        model = Assignment
        fields = ["name", "phone", "address", "booking_reference", "check_in", "check_out"]
        extra_kwargs = build_source_options("hotel", fields)


class PortAgentSerializer(NamedColumnGroupSerializer, ColumnGroupSerializer):
    """The agency's name is required with any other field."""

    class Meta:
        model = Assignment
        fields = ["name", "contact_name", "phone", "email", "address"]
        extra_kwargs = build_source_options("port_agent", fields)


class AssignmentSerializer(UserRecordSerializer):
    """An assignment. Each list replaces the stored one."""

    readiness_items = ReadinessItemSerializer(**ITEM_LIST_OPTIONS)
    joining_steps = JoiningStepSerializer(**ITEM_LIST_OPTIONS)
    updates = AssignmentUpdateSerializer(**ITEM_LIST_OPTIONS)
    travel_legs = TravelLegSerializer(**ITEM_LIST_OPTIONS)
    hotel = HotelSerializer(source="*", required=False, allow_null=True)
    port_agent = PortAgentSerializer(source="*", required=False, allow_null=True)

    class Meta:
        model = Assignment
        fields = [
            *["id", "external_id", "user_external_id", "vessel_name", "vessel_type", "rank", "port", "status"],
            *["planned_join", "planned_sign_off", "hotel", "port_agent", *ITEM_LIST_NAMES],
        ]

    def replace_record(self, record: Assignment, values: dict[str, Any]) -> None:
        item_lists = {name: values.pop(name) for name in ITEM_LIST_NAMES}
        replace_values(record, values)
        for name, items in item_lists.items():
            replace_items(getattr(record, name), items, get_error_path=partial(self.get_item_path, name))

    def get_item_path(self, list_name: str, index: int, model_field_name: str) -> str:
        json_name = convert_to_camel_case(list_name)
        list_field: Any = self.fields[json_name]
        return f"{json_name}.{index}.{get_json_path(list_field.child, model_field_name)}"


class HealthRecordSerializer(UserRecordSerializer):
    """A medical exam, vaccination or fitness result."""

    class Meta:
        model = HealthRecord
        fields = ["id", "external_id", "user_external_id", "kind", "title", "date", "result", "is_fit", "valid_until"]
