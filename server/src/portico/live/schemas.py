"""The frames of `WS /live`. Each is one JSON text message."""

from enum import IntEnum, StrEnum
from typing import Literal

from portico.core.schemas import ApiModel, RequestModel
from portico.push.schemas import PushTokenText
from portico.push.sender import PushPayload


class LiveTopic(StrEnum):
    FEED = "feed"
    CLAIM = "claim"


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_FRAME = 4400
    UNAUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408


class LiveAuthFrame(RequestModel):
    """The client's first and only frame."""

    token: str
    push_token: PushTokenText | None = None


class LiveReadyFrame(ApiModel):
    """The server's first frame. The client refetches after it, to catch up."""

    type: Literal["ready"]
    heartbeat_interval_seconds: float


class LiveUpdateFrame(ApiModel):
    type: Literal["update"]
    topics: list[LiveTopic]


class LivePushFrame(ApiModel):
    type: Literal["push"]
    payload: PushPayload


class LiveHeartbeatFrame(ApiModel):
    """React Native does not expose protocol pings, so these reveal a dead connection."""

    type: Literal["heartbeat"]


ServerFrame = LiveReadyFrame | LiveUpdateFrame | LivePushFrame | LiveHeartbeatFrame


class LiveFrames(ApiModel):
    """The frames that each side of the WebSocket sends."""

    client: LiveAuthFrame
    server: ServerFrame
