from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from portico.core.schemas import ApiModel


class PushPayload(ApiModel):
    title: str
    body: str
    venue_id: UUID
    event_id: UUID | None
    link: str | None


class PushSender(Protocol):
    def send(self, tokens: Sequence[str], payload: PushPayload) -> None: ...
