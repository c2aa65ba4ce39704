"""Publishes to open apps. Call these functions after the commit.

Without Redis they only log: each API process checks its sockets' sessions periodically, and tells
its clients to refetch when its subscription returns.
"""

import logging
from collections.abc import Sequence
from uuid import UUID

from redis import RedisError

from portico.core.context import Context
from portico.core.schemas import ApiModel
from portico.live.channels import Channel, RevocationBroadcast, UpdateBroadcast, get_channel_name
from portico.live.schemas import LiveTopic

logger = logging.getLogger(__name__)


def publish_broadcast(context: Context, channel: Channel, broadcast: ApiModel) -> None:
    channel_name = get_channel_name(context.settings, channel)
    try:
        context.redis.publish(channel_name, broadcast.model_dump_json())
    except RedisError:
        logger.warning("Redis is unavailable; a broadcast on channel %s is dropped", channel)


def publish_update(
    context: Context, *, user_ids: Sequence[UUID | str], topics: Sequence[LiveTopic]
) -> None:
    """Tell the open apps of `user_ids` to refetch `topics`."""
    broadcast = UpdateBroadcast(user_ids=list(map(str, user_ids)), topics=list(topics))
    publish_broadcast(context, Channel.UPDATE, broadcast)


def publish_revocation(context: Context, *, user_id: UUID) -> None:
    """Close those sockets of `user_id` whose session no longer exists."""
    publish_broadcast(context, Channel.REVOCATION, RevocationBroadcast(user_id=user_id))
