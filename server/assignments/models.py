from collections.abc import Iterable
from datetime import date, datetime, time
from functools import cache
from typing import Any
from zoneinfo import ZoneInfo, available_timezones

from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import F, Q
from django.db.models.deletion import Collector
from django.utils import timezone

from accounts.models import User
from assignments.renewals import find_renewals
from core.errors import build_field_error
from core.limits import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from core.models import BaseModel, CompanyRecord
from documents.models import Document
from sync.versions import Resource, register_resource

MAX_CODE_LENGTH = 40

# Crew hold many visas and endorsements, and any one of them is not the right one.
FOLLOWABLE_DOCUMENT_TYPES = ["passport", "seaman_book", "coc", "medical", "stcw_basic"]

# available_timezones walks the time zone database on disk.
get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise ValidationError("Expected an IANA time zone, such as Asia/Jakarta.", code="unknown_time_zone")


class Assignment(CompanyRecord):
    class Status(models.TextChoices):
        PROPOSED = "proposed"
        CONFIRMED = "confirmed"
        JOINING = "joining"
        ONBOARD = "onboard", "On board"
        COMPLETED = "completed"
        CANCELLED = "cancelled"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="assignments")
    vessel_name = models.CharField(max_length=MAX_NAME_LENGTH)
    vessel_type = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    rank = models.CharField(max_length=MAX_NAME_LENGTH)
    port = models.CharField(max_length=MAX_NAME_LENGTH)
    planned_join = models.DateField()
    planned_sign_off = models.DateField(null=True, blank=True)
    status = models.CharField(max_length=20, choices=Status, default=Status.PROPOSED)
    completed_at = models.DateTimeField(null=True, editable=False)

    hotel_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    hotel_phone = models.CharField(max_length=MAX_CODE_LENGTH, blank=True)
    hotel_address = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    hotel_booking_reference = models.CharField(max_length=MAX_CODE_LENGTH, blank=True)
    hotel_check_in = models.DateField(null=True, blank=True)
    hotel_check_out = models.DateField(null=True, blank=True)

    port_agent_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    port_agent_contact_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    port_agent_phone = models.CharField(max_length=MAX_CODE_LENGTH, blank=True)
    port_agent_email = models.EmailField(blank=True)
    port_agent_address = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(planned_sign_off=None) | Q(planned_sign_off__gte=F("planned_join")),
                name="assignment_sign_off_not_before_join",
            )
        ]

    def __str__(self) -> str:
        return f"{self.vessel_name}, {self.planned_join}"

    def save(self, *args: Any, **kwargs: Any) -> None:
        if self.status != self.Status.COMPLETED:
            self.completed_at = None
        elif self.completed_at is None:
            self.completed_at = self.calculate_completion_time()
        if kwargs.get("update_fields"):
            kwargs["update_fields"] = {*kwargs["update_fields"], "completed_at"}
        super().save(*args, **kwargs)

    def clean(self) -> None:
        if self.planned_join and self.planned_sign_off and self.planned_sign_off < self.planned_join:
            raise build_field_error("planned_sign_off", "The sign-off is before the join.", code="before_planned_join")
        if self.hotel_check_in and self.hotel_check_out and self.hotel_check_out < self.hotel_check_in:
            raise build_field_error("hotel_check_out", "The check-out is before the check-in.", code="before_check_in")
        for prefix in ("hotel", "port_agent"):
            values = [getattr(self, field.name) for field in self._meta.fields if field.name.startswith(prefix)]
            if any(values) and not getattr(self, f"{prefix}_name"):
                raise build_field_error(f"{prefix}_name", "A name is required with other details.", code="required")

    def calculate_completion_time(self) -> datetime:
        """Date an imported contract by its plan, so that loading history does not set the joining flag.

        A stored contract completes now even after its planned sign-off: it overran, and the flight home is ahead.
        """
        now = timezone.now()
        last_planned_date = self.planned_sign_off or self.planned_join
        if not self._state.adding or last_planned_date >= timezone.localdate(now):
            return now
        return datetime.combine(last_planned_date, time.max, timezone.get_current_timezone())


class OrderedAssignmentItem(BaseModel):
    position = models.PositiveSmallIntegerField(default=0, help_text="Items are shown in ascending order.")

    class Meta:
        abstract = True
        ordering = ["position", "created_at"]


def follow_renewal(collector: Collector, field: Any, items: Iterable["ReadinessItem"], using: str) -> None:
    """An on_delete handler: the item follows the deleted document's renewal, or else becomes an unmet staff item."""
    deleted_documents = collector.data[Document]
    for item in items:
        document = Document.objects.get(readiness_items=item)
        renewals = find_renewals(document, list(document.user.documents.order_by("-created_at")))
        successor = next((renewal for renewal in renewals if renewal not in deleted_documents), None)
        collector.add_field_update(field, successor.pk if successor else None, [item])
        collector.add_field_update(ReadinessItem._meta.get_field("met"), False, [item])


class ReadinessItem(OrderedAssignmentItem):
    """Follows a document and its renewals, or a document type; with neither, staff set met."""

    assignment = models.ForeignKey(Assignment, on_delete=models.CASCADE, related_name="readiness_items")
    label = models.CharField(max_length=MAX_NAME_LENGTH)
    met = models.BooleanField(default=False, help_text="Ignored when the item follows a document or a type.")
    reason = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True, help_text="Shown while the item is not met.")
    document = models.ForeignKey(
        Document, on_delete=follow_renewal, null=True, blank=True, related_name="readiness_items"
    )
    document_type = models.CharField(
        max_length=20, blank=True, choices=[(value, Document.Type(value).label) for value in FOLLOWABLE_DOCUMENT_TYPES]
    )

    class Meta(OrderedAssignmentItem.Meta):
        constraints = [
            models.CheckConstraint(
                condition=Q(document_type="") | Q(document=None, document_type__in=FOLLOWABLE_DOCUMENT_TYPES),
                name="readiness_item_follows_one_source",
            )
        ]

    def __str__(self) -> str:
        return self.label

    def clean(self) -> None:
        if not self.document_id:
            return
        if self.document_type:
            raise build_field_error("document_type", "Give a document or a type, not both.", code="conflicting_source")
        # The assignment may be unsaved or absent here, and an unknown document has its own field error.
        user_id = getattr(getattr(self, "assignment", None), "user_id", None)
        if user_id and Document.objects.filter(pk=self.document_id).exclude(user_id=user_id).exists():
            raise build_field_error("document", "The document belongs to another user.", code="wrong_owner")


class JoiningStep(OrderedAssignmentItem):
    class State(models.TextChoices):
        PENDING = "pending"
        IN_PROGRESS = "in_progress"
        DONE = "done"
        BLOCKED = "blocked"

    assignment = models.ForeignKey(Assignment, on_delete=models.CASCADE, related_name="joining_steps")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    state = models.CharField(max_length=20, choices=State, default=State.PENDING)
    note = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    updated_at = models.DateTimeField(
        default=timezone.now, help_text="Follows a change of the state or the note, unless it is changed with them."
    )

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        rows_with_same_time = JoiningStep.objects.filter(pk=self.pk, updated_at=self.updated_at)
        if not self._state.adding and rows_with_same_time.exclude(state=self.state, note=self.note).exists():
            self.updated_at = timezone.now()
        super().save(*args, **kwargs)


class AssignmentUpdate(BaseModel):
    assignment = models.ForeignKey(Assignment, on_delete=models.CASCADE, related_name="updates")
    text = models.TextField(max_length=MAX_TEXT_LENGTH)
    posted_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["-posted_at", "-created_at"]

    def __str__(self) -> str:
        return self.text[:MAX_NAME_LENGTH]


class TravelLeg(OrderedAssignmentItem):
    """Dates and times are wall time in the zone of each end, as printed on the ticket."""

    class Mode(models.TextChoices):
        FLIGHT = "flight"
        TRAIN = "train"
        BUS = "bus"
        CAR = "car"
        BOAT = "boat"

    assignment = models.ForeignKey(Assignment, on_delete=models.CASCADE, related_name="travel_legs")
    mode = models.CharField(max_length=20, choices=Mode, default=Mode.FLIGHT)
    carrier = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    number = models.CharField(max_length=MAX_CODE_LENGTH, blank=True)
    booking_reference = models.CharField(max_length=MAX_CODE_LENGTH, blank=True)
    from_name = models.CharField(max_length=MAX_NAME_LENGTH)
    from_code = models.CharField(max_length=MAX_CODE_LENGTH, blank=True)
    to_name = models.CharField(max_length=MAX_NAME_LENGTH)
    to_code = models.CharField(max_length=MAX_CODE_LENGTH, blank=True)
    departure_date = models.DateField()
    departure_time = models.TimeField()
    departure_time_zone = models.CharField(max_length=MAX_CODE_LENGTH, validators=[validate_time_zone])
    arrival_date = models.DateField(null=True, blank=True)
    arrival_time = models.TimeField(null=True, blank=True)
    arrival_time_zone = models.CharField(max_length=MAX_CODE_LENGTH, blank=True, validators=[validate_time_zone])

    def __str__(self) -> str:
        return f"{self.from_name} to {self.to_name}"

    def clean(self) -> None:
        arrival_fields = ["arrival_date", "arrival_time", "arrival_time_zone"]
        empty_fields = [name for name in arrival_fields if not getattr(self, name)]
        if empty_fields and empty_fields != arrival_fields:
            raise build_field_error(empty_fields[0], "An arrival needs a date, a time and a zone.", code="required")
        departure = combine_wall_time(self.departure_date, self.departure_time, self.departure_time_zone)
        arrival = combine_wall_time(self.arrival_date, self.arrival_time, self.arrival_time_zone)
        if departure and arrival and arrival < departure:
            raise build_field_error("arrival_time", "The arrival is before the departure.", code="before_departure")


def combine_wall_time(local_date: date | None, local_time: time | None, zone_name: str) -> datetime | None:
    """Return None for an incomplete value or an unknown zone: clean also runs after a field's validation failed."""
    if local_date and local_time and zone_name in get_time_zone_names():
        return datetime.combine(local_date, local_time, ZoneInfo(zone_name))
    return None


class HealthRecord(CompanyRecord):
    class Kind(models.TextChoices):
        MEDICAL_EXAM = "medical_exam"
        VACCINATION = "vaccination"
        FITNESS = "fitness"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="health_records")
    kind = models.CharField(max_length=20, choices=Kind)
    title = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, help_text="For example, the vaccine's name.")
    date = models.DateField()
    result = models.TextField(max_length=MAX_TEXT_LENGTH, blank=True)
    is_fit = models.BooleanField(null=True, blank=True, help_text="The outcome of an exam or test, if it has one.")
    valid_until = models.DateField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(valid_until=None) | Q(valid_until__gte=F("date")), name="health_record_valid_from_its_date"
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()}, {self.date}"

    def clean(self) -> None:
        if self.date and self.valid_until and self.valid_until < self.date:
            raise build_field_error("valid_until", "The validity ends before the record's date.", code="before_date")


register_resource(Assignment, [Resource.ASSIGNMENTS])
for item_model in (ReadinessItem, JoiningStep, AssignmentUpdate, TravelLeg):
    register_resource(item_model, [Resource.ASSIGNMENTS], get_user_id=lambda item: item.assignment.user_id)
register_resource(HealthRecord, [Resource.HEALTH_RECORDS])
