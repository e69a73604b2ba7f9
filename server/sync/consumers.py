import asyncio
import json
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Session, User
from accounts.sessions import authenticate_token
from sync.publisher import COMPANY_GROUP, get_group_name
from sync.serializers import CurrentUserSerializer

AUTHENTICATION_TIMEOUT_SECONDS = 20
UNAUTHORISED_CLOSE_CODE = 4401


def read_digest(user_id: UUID) -> str:
    return str(CurrentUserSerializer(User.objects.get(pk=user_id)).data["digest"])


class EventsConsumer(AsyncJsonWebsocketConsumer):
    """The client sends {token} first. The server answers {type: ready, digest}, then sends {type: changed, scope}."""

    token = ""
    timeout_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def disconnect(self, code: int) -> None:
        self.cancel_timeout()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        if self.token:
            return
        self.cancel_timeout()
        try:
            self.token = str(json.loads(text_data or "")["token"])
        except (ValueError, KeyError, TypeError):
            await self.close(UNAUTHORISED_CLOSE_CODE)
            return
        if session := await self.authenticate_or_close():
            # Channels leaves self.groups on disconnect.
            self.groups = [get_group_name(session.user_id), COMPANY_GROUP]
            for group_name in self.groups:
                await self.channel_layer.group_add(group_name, self.channel_name)
            # Read after subscribing: if it equals the digest of the client's last /me, no change was missed.
            digest = await database_sync_to_async(read_digest)(session.user_id)
            await self.send_json({"type": "ready", "digest": digest})

    async def forward_change(self, event: dict[str, str]) -> None:
        # The end of a session is always published to the user's group, so company events need no query.
        if event["scope"] == "company" or await self.authenticate_or_close():
            await self.send_json({"type": "changed", "scope": event["scope"]})

    async def authenticate_or_close(self) -> Session | None:
        try:
            session: Session = await database_sync_to_async(authenticate_token)(self.token)
        except AuthenticationFailed:
            await self.close(UNAUTHORISED_CLOSE_CODE)
            return None
        return session

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHORISED_CLOSE_CODE)

    def cancel_timeout(self) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()
