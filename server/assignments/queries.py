from typing import Any

from django.db.models import Prefetch
from django.utils import timezone

from accounts.models import User
from assignments.readiness import DOCUMENT_FIELD_NAMES, evaluate_item


def list_assignments(*, user: User) -> list[Any]:
    """Return the user's assignments by planned_join, each with the lists that AssignmentSerializer reads."""
    assignments: list[Any] = list(
        user.assignments.order_by("planned_join", "created_at").prefetch_related(
            Prefetch("readiness_items", to_attr="readiness_item_list"),
            Prefetch("joining_steps", to_attr="joining_step_list"),
            Prefetch("updates", to_attr="update_list"),
            Prefetch("travel_legs", to_attr="travel_leg_list"),
        )
    )
    documents = list(user.documents.order_by("-created_at").values_list(*DOCUMENT_FIELD_NAMES, named=True))
    today = timezone.localdate()
    for assignment in assignments:
        assignment.readiness_list = [
            evaluate_item(item, user_documents=documents, today=today) for item in assignment.readiness_item_list
        ]
    return assignments
