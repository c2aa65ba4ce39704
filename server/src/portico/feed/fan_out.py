"""The worker's side of the fan-out.

Each step commits together with its progress in the locked outbox entry. A repeated or concurrent
task therefore continues the work. Only a batch of notifications whose commit fails is sent again.
"""

from uuid import UUID

from sqlalchemy import Text, cast, exists
from sqlmodel import Session, col, func, select

from portico.accounts.models import User
from portico.core.clock import get_utc_now
from portico.core.context import Context
from portico.core.database import open_session
from portico.feed.models import FeedItem, OutboxEntry
from portico.feed.payloads import build_push_payload
from portico.feed.recipients import build_feed_item_insert
from portico.live.publisher import publish_update
from portico.live.schemas import LiveTopic
from portico.push.models import PushToken
from portico.push.service import send_push_or_log_failure

RECIPIENT_BATCH_SIZE = 5000
PUSH_BATCH_SIZE = 500


def get_next_recipients(session: Session, entry: OutboxEntry) -> dict[str, list[str]]:
    """Return the push tokens of the next batch of recipients, by ascending user id."""
    has_notifications_off = exists().where(
        col(User.id) == PushToken.user_id, ~col(User.notifications_on)
    )
    tokens = select(PushToken.token).where(
        PushToken.user_id == FeedItem.user_id,
        PushToken.expires_at > get_utc_now(),
        ~has_notifications_off,
    )
    statement = (
        select(cast(FeedItem.user_id, Text).label("id_text"), func.array(tokens.scalar_subquery()))
        .where(FeedItem.ref_id == entry.ref_id, FeedItem.kind == entry.kind)
        .order_by(col(FeedItem.user_id))
        .limit(RECIPIENT_BATCH_SIZE)
    )
    if entry.last_notified_user_id is not None:
        statement = statement.where(FeedItem.user_id > entry.last_notified_user_id)
    # The statistics predate the post's items, so the planner could sort them all for each batch.
    session.exec(select(func.set_config("enable_sort", "off", True)))
    return dict(session.exec(statement).all())


def notify_next_recipients(session: Session, context: Context, entry: OutboxEntry) -> None:
    tokens_by_user_id = get_next_recipients(session, entry)
    if not tokens_by_user_id:
        session.delete(entry)
        return

    user_ids = list(tokens_by_user_id)
    publish_update(context, user_ids=user_ids, topics=[LiveTopic.FEED])
    if payload := build_push_payload(session, entry):
        tokens = [token for user_tokens in tokens_by_user_id.values() for token in user_tokens]
        for start_index in range(0, len(tokens), PUSH_BATCH_SIZE):
            batch = tokens[start_index : start_index + PUSH_BATCH_SIZE]
            send_push_or_log_failure(context.push_sender, batch, payload)
    entry.last_notified_user_id = UUID(user_ids[-1])


def process_outbox_entry(context: Context, entry_id: UUID) -> None:
    """Return when the entry is complete, or when another task holds its lock."""
    statement = select(OutboxEntry).where(OutboxEntry.id == entry_id)
    while True:
        with open_session(context.engine) as session:
            entry = session.exec(statement.with_for_update(skip_locked=True)).first()
            if entry is None:
                return
            if entry.has_feed_items:
                notify_next_recipients(session, context, entry)
            else:
                session.exec(build_feed_item_insert(session, entry))
                entry.has_feed_items = True
            session.commit()
