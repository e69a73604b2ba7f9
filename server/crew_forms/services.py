"""State changes of a form.

A submission and a return raise the revision; a draft does not. An offline phone can therefore queue drafts and a
submission that all name the revision it last saw, and none of them applies to a later round of review.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import InvalidTransitionError, StaleRevisionError, build_field_error
from crew_forms.answers import clean_answers, find_missing_values
from crew_forms.models import FormAssignment
from crew_forms.signatures import delete_unused_signatures, store_signatures
from sync.signals import submission_received

Status = FormAssignment.Status
EDITABLE_STATUSES = (Status.ASSIGNED, Status.DRAFT, Status.RETURNED)
SUBMITTED_FIELDS = ("revision", "answers", "signer_name", "is_attested", "signed_at", "submitted_at")


def lock_form(
    forms: QuerySet[FormAssignment], form_id: UUID, expected_statuses: tuple[str, ...], revision: int | None
) -> FormAssignment:
    form = forms.select_for_update().get(pk=form_id)
    if form.status not in expected_statuses:
        raise InvalidTransitionError(
            f"form_id={form_id} has status={form.status}, expected {' or '.join(expected_statuses)}."
        )
    if revision is not None and revision != form.revision:
        raise StaleRevisionError(f"form_id={form_id} has revision={form.revision}, received {revision}.")
    return form


@transaction.atomic
def save_form_draft(
    *,
    user: User,
    form_id: UUID,
    answers: dict[str, Any],
    signer_name: str = "",
    is_attested: bool = False,
    revision: int | None = None,
) -> FormAssignment:
    """Replace the form's answers. They may be incomplete, but each one must suit its field."""
    form = lock_form(user.form_assignments.all(), form_id, EDITABLE_STATUSES, revision)
    valid_answers, errors = clean_answers(form, answers)
    if errors:
        raise ValidationError(errors)
    form.status = Status.DRAFT
    form.answers = store_signatures(form, valid_answers)
    form.signer_name = signer_name
    form.is_attested = is_attested
    form.save(update_fields=["status", "answers", "signer_name", "is_attested"])
    delete_unused_signatures(form)
    return form


@transaction.atomic
def submit_form(
    *,
    user: User,
    form_id: UUID,
    answers: dict[str, Any],
    signer_name: str = "",
    is_attested: bool = False,
    signed_at: datetime | None = None,
    revision: int | None = None,
) -> FormAssignment:
    form = lock_form(user.form_assignments.all(), form_id, EDITABLE_STATUSES, revision)
    valid_answers, errors = clean_answers(form, answers)
    errors = find_missing_values(form, answers=valid_answers, signer_name=signer_name, is_attested=is_attested) | errors
    if errors:
        raise ValidationError(errors)
    form.status = Status.SUBMITTED
    form.revision += 1
    form.answers = store_signatures(form, valid_answers)
    form.signer_name = signer_name
    form.is_attested = is_attested
    form.signed_at = signed_at
    form.submitted_at = timezone.now()
    form.staff_comment = ""
    form.save(update_fields=["status", "staff_comment", *SUBMITTED_FIELDS])
    form.submissions.create(**{name: getattr(form, name) for name in SUBMITTED_FIELDS})
    delete_unused_signatures(form)
    submission_received.send(FormAssignment, event_type="form.submitted", user=user, record=form)
    return form


@transaction.atomic
def accept_form(*, form_id: UUID, revision: int | None = None) -> FormAssignment:
    form = lock_form(FormAssignment.objects.all(), form_id, (Status.SUBMITTED,), revision)
    form.status = Status.ACCEPTED
    form.save(update_fields=["status"])
    return form


@transaction.atomic
def return_form(*, form_id: UUID, comment: str, revision: int | None = None) -> FormAssignment:
    """Reopen the form with its answers. The user has to attest again, to the corrected answers."""
    if not comment.strip():
        raise build_field_error("comment", "comment is blank.", code="blank")
    form = lock_form(FormAssignment.objects.all(), form_id, (Status.SUBMITTED,), revision)
    form.staff_comment = comment.strip()
    form.submissions.filter(revision=form.revision).update(staff_comment=form.staff_comment)
    form.status = Status.RETURNED
    form.revision += 1
    form.is_attested = False
    form.save(update_fields=["status", "revision", "is_attested", "staff_comment"])
    return form
