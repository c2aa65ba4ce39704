from uuid import UUID

from celery import Celery
from sqlmodel import col, select

from portico.core.context import Context
from portico.core.database import open_session
from portico.feed.fan_out import process_outbox_entry
from portico.feed.models import OutboxEntry
from portico.feed.outbox import FAN_OUT_TASK

SWEEP_OUTBOX_TASK = "feed.sweep_outbox"


def register_feed_tasks(worker: Celery, context: Context) -> None:
    @worker.task(name=FAN_OUT_TASK, shared=False)
    def fan_out_post(entry_id: str) -> None:
        process_outbox_entry(context, UUID(entry_id))

    @worker.task(name=SWEEP_OUTBOX_TASK, shared=False)
    def sweep_outbox() -> None:
        """Enqueue every pending entry, since its task may be lost with Redis or with a worker."""
        statement = select(OutboxEntry.id).order_by(col(OutboxEntry.created_at))
        with open_session(context.engine) as session:
            entry_ids = session.exec(statement).all()
        for entry_id in entry_ids:
            fan_out_post.delay(str(entry_id))

    worker.add_periodic_task(context.settings.outbox_sweep_interval_seconds, sweep_outbox.s())
