"""The Redis channels on which the API processes listen for their sockets, and their messages."""

from enum import StrEnum
from uuid import UUID

from portico.core.schemas import ApiModel
from portico.core.settings import Settings
from portico.live.schemas import LiveTopic
from portico.push.sender import PushPayload


class Channel(StrEnum):
    UPDATE = "update"
    PUSH = "push"
    REVOCATION = "revocation"


class UpdateBroadcast(ApiModel):
    # Text, because converting UUIDs for every recipient slows a large fan-out.
    user_ids: list[str]
    topics: list[LiveTopic]


class PushBroadcast(ApiModel):
    tokens: list[str]
    payload: PushPayload


class RevocationBroadcast(ApiModel):
    user_id: UUID


def get_channel_name(settings: Settings, channel: Channel) -> str:
    return f"{settings.redis_namespace}:{channel}"
