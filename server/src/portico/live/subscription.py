"""The one Redis subscription of an API process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import anyio
import redis
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from portico.core.context import Context
from portico.core.settings import Settings
from portico.live.channels import Channel, get_channel_name
from portico.live.hub import LiveHub
from portico.live.schemas import LiveTopic, LiveUpdateFrame

logger = logging.getLogger(__name__)

RESPONSE_TIMEOUT_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 1


async def receive_message(pubsub: PubSub) -> dict[str, Any]:
    """Ping an idle connection, because a half-open one would stay silent indefinitely."""
    message: dict[str, Any] | None = await pubsub.get_message(timeout=RESPONSE_TIMEOUT_SECONDS)
    if message is None:
        await pubsub.ping()
        message = await pubsub.get_message(timeout=RESPONSE_TIMEOUT_SECONDS)
    if message is None:
        raise redis.TimeoutError(f"no reply to PING within {RESPONSE_TIMEOUT_SECONDS} s")
    return message


async def relay_broadcasts(hub: LiveHub, settings: Settings, attempted: asyncio.Event) -> None:
    channels = {get_channel_name(settings, channel).encode(): channel for channel in Channel}
    client = Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=RESPONSE_TIMEOUT_SECONDS,
        socket_timeout=RESPONSE_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
    async with client, client.pubsub() as pubsub:
        await pubsub.subscribe(*channels)
        while True:
            message = await receive_message(pubsub)
            if message["type"] == "message":
                await hub.dispatch_broadcast(channels[message["channel"]], message["data"])
            elif message["type"] == "subscribe" and message["data"] == len(channels):
                # Redis does not replay what was published while there was no subscription.
                hub.send_to_all(LiveUpdateFrame(type="update", topics=list(LiveTopic)))
                attempted.set()


async def maintain_subscription(hub: LiveHub, settings: Settings, attempted: asyncio.Event) -> None:
    while True:
        try:
            await relay_broadcasts(hub, settings, attempted)
        except Exception as error:
            # The exception's text can quote a broadcast, which holds push tokens.
            logger.warning("Live subscription failed with %s; retrying", type(error).__name__)
        attempted.set()
        await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)


@asynccontextmanager
async def run_live_hub(context: Context) -> AsyncIterator[LiveHub]:
    """Yield a running hub, once its first attempt to subscribe has succeeded or failed."""
    hub = LiveHub(context)
    attempted = asyncio.Event()
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(maintain_subscription, hub, context.settings, attempted)
        tasks.start_soon(hub.run_heartbeat)
        await attempted.wait()
        yield hub
        tasks.cancel_scope.cancel()
