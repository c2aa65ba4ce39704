"""The posting side of the fan-out: add an entry before the commit, and enqueue it after."""

import logging
from uuid import UUID

from kombu.exceptions import OperationalError
from redis import RedisError
from sqlmodel import Session

from portico.core.context import REDIS_TIMEOUT_SECONDS, Context
from portico.feed.models import FeedItemKind, OutboxEntry

logger = logging.getLogger(__name__)

FAN_OUT_TASK = "feed.fan_out_post"
FAIL_FAST_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}


def add_outbox_entry(
    session: Session, kind: FeedItemKind, ref_id: UUID, *, venue_id: UUID
) -> OutboxEntry:
    entry = OutboxEntry(kind=kind, ref_id=ref_id, venue_id=venue_id)
    session.add(entry)
    return entry


def enqueue_fan_out(context: Context, entry_id: UUID) -> None:
    queue = context.task_queue
    try:
        with queue.connection_for_write(transport_options=FAIL_FAST_TRANSPORT_OPTIONS) as broker:
            queue.send_task(FAN_OUT_TASK, args=(str(entry_id),), connection=broker, retry=False)
    except (OperationalError, RedisError):
        logger.warning("Redis is unavailable; outbox entry %s waits for the sweep", entry_id)
