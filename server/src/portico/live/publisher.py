"""Publishes to the Redis channels on which the API processes listen for their sockets."""

import logging
from collections.abc import Sequence
from uuid import UUID

from redis import RedisError

from portico.core.context import Context
from portico.core.schemas import ApiModel
from portico.live.schemas import LiveTopic

logger = logging.getLogger(__name__)


class UpdateBroadcast(ApiModel):
    user_ids: list[UUID]
    topics: list[LiveTopic]


def publish_update(
    context: Context, *, user_ids: Sequence[UUID], topics: Sequence[LiveTopic]
) -> None:
    """Tell the open apps of `user_ids` to refetch `topics`. Call it after the commit.

    Without Redis it only logs: every app is told to refetch when the subscription returns.
    """
    broadcast = UpdateBroadcast(user_ids=list(user_ids), topics=list(topics))
    try:
        context.redis.publish(
            f"{context.settings.redis_namespace}:live", broadcast.model_dump_json()
        )
    except RedisError:
        logger.warning("Redis is unavailable; a live update is not published")
