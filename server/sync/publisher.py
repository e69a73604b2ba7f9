"""Tells open sockets that something changed. Delivery is best effort: phones also ask /me on their own."""

import asyncio
import logging
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import UUID

from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

COMPANY_GROUP = "company"

# Publishing runs on its own thread, so that a frozen Redis delays no request.
executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publisher")
pending_groups: set[str] = set()


def get_group_name(user_id: UUID | None) -> str:
    return f"user.{user_id.hex}" if user_id else COMPANY_GROUP


def publish_change(*, user_id: UUID | None) -> None:
    transaction.on_commit(partial(enqueue_event, get_group_name(user_id)))


def enqueue_event(group_name: str) -> None:
    if group_name not in pending_groups:
        pending_groups.add(group_name)
        executor.submit(send_event, group_name)


def send_event(group_name: str) -> None:
    pending_groups.discard(group_name)
    event = {"type": "forward_change", "scope": "company" if group_name == COMPANY_GROUP else "user"}
    try:
        # async_to_sync starts a thread, which fails while a management command exits.
        asyncio.run(get_channel_layer("publisher").group_send(group_name, event))
    except (RedisError, OSError) as error:
        logger.warning("A change event was not published: %s", type(error).__name__)
