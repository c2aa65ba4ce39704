"""The frames of `WS /live`. Each is one JSON text message."""

from enum import StrEnum


class LiveTopic(StrEnum):
    FEED = "feed"
    CLAIM = "claim"
