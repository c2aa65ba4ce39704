from collections.abc import Sequence

from portico.core.context import create_redis_client
from portico.core.schemas import ApiModel
from portico.core.settings import Settings
from portico.push.sender import PushPayload


class PushDelivery(ApiModel):
    tokens: list[str]
    payload: PushPayload


def get_push_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:push"


class LivePushSender:
    """Publishes each push as a `PushDelivery`, for the API processes that hold the sockets."""

    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)
        self._channel = get_push_channel(settings)

    def send(self, tokens: Sequence[str], payload: PushPayload) -> None:
        delivery = PushDelivery(tokens=list(tokens), payload=payload)
        self._redis.publish(self._channel, delivery.model_dump_json())
