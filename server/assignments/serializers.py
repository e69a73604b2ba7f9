from typing import Any

from rest_framework import serializers

from assignments.models import Assignment, HealthRecord, JoiningStep, TravelLeg
from assignments.readiness import ReasonCode
from core.serializers import CamelCaseSerializer
from documents.models import Document

WALL_TIME_FORMAT = "%H:%M"


class ReadinessItemSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    label = serializers.CharField()  # type: ignore[assignment]
    met = serializers.BooleanField(help_text="As of the company's date. It no longer holds after metUntil.")
    met_until = serializers.DateField(
        allow_null=True, help_text="The expiry date of the verified document, also if past. Null if there is none."
    )
    reason = serializers.CharField(allow_null=True, help_text="Staff's own words. Null when the item is met.")
    reason_code = serializers.ChoiceField(
        ReasonCode.values,
        allow_null=True,
        help_text="Why the item is not met. Null when it is met, or when staff decide it and gave a reason.",
    )
    document_id = serializers.UUIDField(allow_null=True, help_text="The document that decides the item now.")
    document_type = serializers.ChoiceField(
        Document.Type.values, allow_null=True, help_text="The type to upload. Null when staff decide the item."
    )


class JoiningStepSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    state = serializers.ChoiceField(JoiningStep.State.values)
    note = serializers.CharField()
    updated_at = serializers.DateTimeField()


class AssignmentUpdateSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    posted_at = serializers.DateTimeField()


class TravelLegSerializer(CamelCaseSerializer):
    """Dates and times are wall time at each end, to be shown without conversion."""

    id = serializers.UUIDField()
    mode = serializers.ChoiceField(TravelLeg.Mode.values)
    carrier = serializers.CharField()
    number = serializers.CharField(help_text="The flight or service number.")
    booking_reference = serializers.CharField()
    from_name = serializers.CharField()
    from_code = serializers.CharField(help_text="Such as CGK. May be empty.")
    to_name = serializers.CharField()
    to_code = serializers.CharField(help_text="Such as SIN. May be empty.")
    departure_date = serializers.DateField()
    departure_time = serializers.SerializerMethodField(help_text="HH:MM.")
    departure_time_zone = serializers.CharField(help_text="An IANA name.")
    arrival_date = serializers.DateField(allow_null=True)
    arrival_time = serializers.SerializerMethodField(help_text="HH:MM. Null when the arrival is unknown.")
    arrival_time_zone = serializers.CharField(help_text="An IANA name. Empty when the arrival is unknown.")

    def get_departure_time(self, leg: TravelLeg) -> str:
        return leg.departure_time.strftime(WALL_TIME_FORMAT)

    def get_arrival_time(self, leg: TravelLeg) -> str | None:
        return leg.arrival_time.strftime(WALL_TIME_FORMAT) if leg.arrival_time else None


class NamedColumnGroupSerializer(CamelCaseSerializer):
    """Presents columns of the parent's row as an object, which is null while its name is empty."""

    def get_attribute(self, instance: Any) -> Any:
        return instance if self.fields["name"].get_attribute(instance) else None


class HotelSerializer(NamedColumnGroupSerializer):
    name = serializers.CharField(source="hotel_name")
    phone = serializers.CharField(source="hotel_phone")
    address = serializers.CharField(source="hotel_address")
    booking_reference = serializers.CharField(source="hotel_booking_reference")
    check_in = serializers.DateField(source="hotel_check_in", allow_null=True)
    check_out = serializers.DateField(source="hotel_check_out", allow_null=True)


class PortAgentSerializer(NamedColumnGroupSerializer):
    name = serializers.CharField(source="port_agent_name", help_text="The agency.")
    contact_name = serializers.CharField(source="port_agent_contact_name", help_text="The person to ask for.")
    phone = serializers.CharField(source="port_agent_phone")
    email = serializers.CharField(source="port_agent_email")
    address = serializers.CharField(source="port_agent_address")


class AssignmentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    vessel_name = serializers.CharField()
    vessel_type = serializers.CharField(help_text="May be empty.")
    rank = serializers.CharField()
    port = serializers.CharField()
    planned_join = serializers.DateField()
    planned_sign_off = serializers.DateField(allow_null=True)
    status = serializers.ChoiceField(Assignment.Status.values)
    completed_at = serializers.DateTimeField(allow_null=True, help_text="Set while the status is completed.")
    readiness_items = ReadinessItemSerializer(source="readiness_list", many=True)
    joining_steps = JoiningStepSerializer(source="joining_step_list", many=True)
    updates = AssignmentUpdateSerializer(source="update_list", many=True, help_text="Newest first.")
    travel_legs = TravelLegSerializer(source="travel_leg_list", many=True)
    hotel = HotelSerializer(allow_null=True)
    port_agent = PortAgentSerializer(allow_null=True)


class HealthRecordSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(HealthRecord.Kind.values)
    title = serializers.CharField(help_text="Such as the vaccine's name. May be empty.")
    date = serializers.DateField()
    result = serializers.CharField(help_text="Free text. May be empty.")
    is_fit = serializers.BooleanField(allow_null=True, help_text="Null when the office gave no such outcome.")
    valid_until = serializers.DateField(allow_null=True, help_text="The last valid day. Null if it does not expire.")
