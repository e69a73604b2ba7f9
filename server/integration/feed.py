"""The ordered feed of what crew submitted.

PostgreSQL can commit transactions in another order than that of their ids, so a reader that paged by id would skip
events. An event is therefore stored without a position, and the first reader that sees it committed numbers it.
Writers take no shared lock.
"""

import uuid
from typing import Any

from django.db import transaction

from accounts.models import User
from core.errors import ConflictError
from integration.models import Event, EventCounter, EventPayload

MAX_PAGE_SIZE = 500


class UnknownCursorError(ConflictError):
    default_code = "unknown_cursor"


def append_event(*, event_type: str, user: User, record_id: uuid.UUID, data: dict[str, Any]) -> None:
    event = Event.objects.create(type=event_type)
    EventPayload.objects.create(event=event, user=user, record_id=record_id, data=data)


def read_events(*, after: uuid.UUID | None, limit: int) -> tuple[list[Event], bool]:
    """Return up to limit events that follow the cursor, and whether more follow them."""
    last_read_sequence = get_cursor_sequence(after) if after else 0
    number_events()
    following_events = Event.objects.filter(sequence__gt=last_read_sequence).order_by("sequence")
    events = list(following_events.select_related("payload__user")[: limit + 1])
    return events[:limit], len(events) > limit


def get_cursor_sequence(cursor: uuid.UUID) -> int:
    """A cursor is random, so one that was issued after a backup matches nothing in the restored database."""
    sequence = Event.objects.filter(cursor=cursor).values_list("sequence", flat=True).first()
    if sequence is None:
        raise UnknownCursorError(
            f"after={cursor} is not in the feed. If the database was restored, read again without after."
        )
    return sequence


def number_events() -> None:
    unnumbered_events = Event.objects.filter(sequence=None).order_by("id")
    # Polling an idle feed takes no write lock.
    if not unnumbered_events.exists():
        return
    with transaction.atomic():
        counter, _ = EventCounter.objects.select_for_update().get_or_create(pk=1)
        # One more than the largest page, so that a reader learns whether more events follow.
        events = list(unnumbered_events[: MAX_PAGE_SIZE + 1])
        for event in events:
            counter.last_sequence += 1
            event.sequence = counter.last_sequence
            event.cursor = uuid.uuid4()
        Event.objects.bulk_update(events, ["sequence", "cursor"])
        counter.save()
