from collections.abc import Sequence

from portico.core.context import create_redis_client
from portico.core.settings import Settings
from portico.live.channels import Channel, PushBroadcast, get_channel_name
from portico.push.sender import PushPayload


class LivePushSender:
    """Delivers each push over the live connection, so only an open app receives it."""

    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)
        self._channel_name = get_channel_name(settings, Channel.PUSH)

    def send(self, tokens: Sequence[str], payload: PushPayload) -> None:
        broadcast = PushBroadcast(tokens=list(tokens), payload=payload)
        self._redis.publish(self._channel_name, broadcast.model_dump_json())
