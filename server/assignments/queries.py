from collections import defaultdict
from typing import Any
from uuid import UUID

from django.utils import timezone

from accounts.models import User
from assignments.models import AssignmentUpdate, JoiningStep, ReadinessItem, TravelLeg
from assignments.readiness import DOCUMENT_FIELD_NAMES, evaluate_item


def group_by_assignment(model: Any, assignments: list[Any]) -> dict[UUID, list[Any]]:
    """Return the model's rows as named tuples, which costs less CPU than prefetch_related and model instances."""
    column_names = [field.attname for field in model._meta.concrete_fields if field.name != "created_at"]
    rows = model.objects.filter(assignment_id__in=[assignment.id for assignment in assignments])
    rows_by_assignment_id = defaultdict(list)
    for row in rows.values_list(*column_names, named=True):
        rows_by_assignment_id[row.assignment_id].append(row)
    return rows_by_assignment_id


def list_assignments(*, user: User) -> list[Any]:
    """Return the user's assignments by planned_join, each with the lists that AssignmentSerializer reads."""
    assignments: list[Any] = list(user.assignments.order_by("planned_join", "created_at"))
    items, steps, updates, legs = (
        group_by_assignment(model, assignments) for model in (ReadinessItem, JoiningStep, AssignmentUpdate, TravelLeg)
    )
    documents = list(user.documents.order_by("-created_at").values_list(*DOCUMENT_FIELD_NAMES, named=True))
    today = timezone.localdate()
    for assignment in assignments:
        assignment.readiness_list = [
            evaluate_item(item, user_documents=documents, today=today) for item in items[assignment.id]
        ]
        assignment.joining_step_list = steps[assignment.id]
        assignment.update_list = updates[assignment.id]
        assignment.travel_leg_list = legs[assignment.id]
    return assignments
