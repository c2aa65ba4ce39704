"""Senders that record their deliveries in Redis, where the API and the worker both reach them."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass
from typing import Any, Literal

from portico.core.context import create_redis_client
from portico.core.settings import Settings
from portico.mail.sender import MailMessage
from portico.push.sender import PushPayload, PushSender

MAX_RECORDED_DELIVERY_COUNT = 1000

Channel = Literal["emails", "pushes"]


class DeliveryLog:
    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings)
        self._key_prefix = f"{settings.redis_namespace}:deliveries"

    def record_delivery(self, channel: Channel, delivery: Mapping[str, object]) -> None:
        key = f"{self._key_prefix}:{channel}"
        self._redis.rpush(key, json.dumps(delivery))
        self._redis.ltrim(key, -MAX_RECORDED_DELIVERY_COUNT, -1)

    def list_deliveries(self, channel: Channel) -> list[dict[str, Any]]:
        entries = self._redis.lrange(f"{self._key_prefix}:{channel}", 0, -1)
        return [json.loads(entry) for entry in entries]


@dataclass(frozen=True)
class FakeMailSender:
    log: DeliveryLog

    async def send(self, message: MailMessage) -> None:
        print(f"E-mail to {message.to}: {message.subject}\n{message.text}", flush=True)
        self.log.record_delivery("emails", asdict(message))


@dataclass(frozen=True)
class FakePushSender:
    """Records each push, then forwards it to `live_sender`, so that an open app shows it."""

    log: DeliveryLog
    live_sender: PushSender

    def send(self, tokens: Sequence[str], payload: PushPayload) -> None:
        delivery = {"tokens": list(tokens), "payload": payload.model_dump(mode="json")}
        self.log.record_delivery("pushes", delivery)
        self.live_sender.send(tokens, payload)
