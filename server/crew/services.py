from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from core.errors import InvalidTransitionError, StaleRevisionError, build_field_error
from crew.models import CrewProfile, ProfileChange
from crew.phones import resolve_phone
from sync.signals import submission_received
from sync.versions import Resource, update_resource_version

REVIEWED_FIELDS = ("phone", "address", "next_of_kin")


def get_profile_state(user: User) -> dict[str, Any]:
    """Return the profile with its pending change and its visible rejection, each None when there is none."""
    changes = user.profile_changes.filter(Q(status=ProfileChange.Status.PENDING) | Q(is_rejection_visible=True))
    changes_by_status = {change.status: change for change in changes}
    return {
        "user": user,
        "profile": CrewProfile.objects.get(user=user),
        "pending_change": changes_by_status.get(ProfileChange.Status.PENDING),
        "rejection": changes_by_status.get(ProfileChange.Status.REJECTED),
    }


def merge_changes(profile: CrewProfile, pending_changes: dict[str, Any], edits: dict[str, Any]) -> dict[str, Any]:
    """Apply edits over pending_changes, and return only the values that differ from the profile."""
    current_values = {name: getattr(profile, name) for name in REVIEWED_FIELDS} | {"correction_note": ""}
    values = current_values | pending_changes
    next_of_kin = values["next_of_kin"] | edits.get("next_of_kin", {})
    values |= edits | {"next_of_kin": next_of_kin}
    if "phone" in edits:
        values["phone"] = resolve_phone(phone=edits["phone"], current_phone=profile.phone, field_path="phone")
    if "phone" in edits.get("next_of_kin", {}):
        next_of_kin["phone"] = resolve_phone(
            phone=next_of_kin["phone"], current_phone=profile.next_of_kin_phone, field_path="nextOfKin.phone"
        )
    return {name: value for name, value in values.items() if value != current_values[name]}


@transaction.atomic
def submit_profile_change(*, user: User, edits: dict[str, Any]) -> ProfileChange | None:
    """Merge edits (phone, address, next_of_kin, correction_note) into the pending change; None if none remains."""
    profile = CrewProfile.objects.select_for_update().get(user=user)
    change = user.profile_changes.filter(status=ProfileChange.Status.PENDING).first()
    pending_changes = change.changes if change else {}
    merged_changes = merge_changes(profile, pending_changes, edits)
    if user.profile_changes.filter(is_rejection_visible=True).update(is_rejection_visible=False):
        update_resource_version(resource=Resource.PROFILE, user_id=user.id)
    if merged_changes == pending_changes:
        return change

    if change is None:
        change = ProfileChange(user=user)
    else:
        change.revision += 1
    change.changes = merged_changes
    if not merged_changes:
        change.status = ProfileChange.Status.WITHDRAWN
    change.save()
    # Sent for a withdrawal too, so that the office drops the change from its review queue.
    submission_received.send(ProfileChange, event_type="profile_change.submitted", user=user, record=change)
    return change if merged_changes else None


def lock_pending_change(change_id: UUID, revision: int | None) -> tuple[CrewProfile, ProfileChange]:
    """The profile's row is the lock for its changes, shared with submit_profile_change."""
    change = ProfileChange.objects.get(pk=change_id)
    profile = CrewProfile.objects.select_for_update().get(user_id=change.user_id)
    change.refresh_from_db()
    if revision is not None and revision != change.revision:
        raise StaleRevisionError(f"change_id={change_id} has revision={change.revision}, received {revision}.")
    if change.status != ProfileChange.Status.PENDING:
        raise InvalidTransitionError(f"change_id={change_id} has status={change.status}, expected pending.")
    return profile, change


@transaction.atomic
def accept_profile_change(*, change_id: UUID, revision: int | None = None) -> ProfileChange:
    """Copy the changes to the profile. A correction_note changes no field: staff act on it themselves."""
    profile, change = lock_pending_change(change_id, revision)
    for name in REVIEWED_FIELDS:
        if name in change.changes:
            setattr(profile, name, change.changes[name])
    profile.save()
    change.status = ProfileChange.Status.ACCEPTED
    change.decided_at = timezone.now()
    change.save(update_fields=["status", "decided_at"])
    return change


@transaction.atomic
def reject_profile_change(*, change_id: UUID, reason: str, revision: int | None = None) -> ProfileChange:
    if not reason.strip():
        raise build_field_error("reason", "reason is blank.", code="blank")
    _, change = lock_pending_change(change_id, revision)
    change.status = ProfileChange.Status.REJECTED
    change.reject_reason = reason.strip()
    change.is_rejection_visible = True
    change.decided_at = timezone.now()
    change.save(update_fields=["status", "reject_reason", "is_rejection_visible", "decided_at"])
    return change


@transaction.atomic
def set_availability(*, user: User, available_from: date | None) -> None:
    """A past available_from is valid: an offline phone can deliver the request weeks after it was made."""
    profile = CrewProfile.objects.select_for_update().get(user=user)
    if profile.available_from == available_from:
        return
    profile.available_from = available_from
    profile.save(update_fields=["available_from"])
    submission_received.send(CrewProfile, event_type="availability.changed", user=user, record=profile)
