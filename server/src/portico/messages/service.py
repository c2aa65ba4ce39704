import math
from datetime import timedelta

from sqlmodel import Session, col, func, select

from portico.accounts.models import User
from portico.core.clock import get_uk_day_start, get_uk_today, get_utc_now
from portico.core.context import Context
from portico.core.errors import RateLimitedError
from portico.editor.writes import find_retried_row, lock_row
from portico.feed.models import FeedItemKind
from portico.feed.outbox import add_outbox_entry, enqueue_fan_out
from portico.messages.models import Message
from portico.messages.schemas import MessageCreate, MessageResponse, VenueMessageList
from portico.saves.service import count_followers
from portico.venues.models import Venue

DAILY_MESSAGE_LIMIT = 5
MAX_LISTED_MESSAGE_COUNT = 20


def count_remaining_messages(session: Session, venue: Venue) -> int:
    statement = select(func.count()).where(
        Message.venue_id == venue.id, Message.created_at >= get_uk_day_start(get_uk_today())
    )
    return max(0, DAILY_MESSAGE_LIMIT - session.exec(statement).one())


def enforce_daily_limit(session: Session, venue: Venue) -> None:
    """The caller holds the lock on `venue`, so concurrent posts are counted one at a time."""
    if count_remaining_messages(session, venue) == 0:
        reset_time = get_uk_day_start(get_uk_today() + timedelta(days=1))
        raise RateLimitedError(
            f"venue {venue.id} has posted {DAILY_MESSAGE_LIMIT} messages today",
            retry_after_seconds=math.ceil((reset_time - get_utc_now()).total_seconds()),
        )


def create_message(
    session: Session, context: Context, *, venue: Venue, user: User, body: MessageCreate
) -> MessageResponse:
    lock_row(session, venue)
    scope = {"venue_id": venue.id, "created_by_user_id": user.id}
    if message := find_retried_row(session, Message, body.id, scope=scope):
        message.text, message.link = body.text, body.link
        session.commit()
    else:
        enforce_daily_limit(session, venue)
        message = Message.model_validate(body.model_dump() | scope)
        session.add(message)
        entry = add_outbox_entry(session, FeedItemKind.MESSAGE, message.id, venue_id=venue.id)
        session.commit()
        enqueue_fan_out(context, entry.id)
    return MessageResponse.model_validate(message)


def list_venue_messages(session: Session, *, venue: Venue) -> VenueMessageList:
    messages = session.exec(
        select(Message)
        .where(Message.venue_id == venue.id)
        .order_by(col(Message.created_at).desc(), col(Message.id))
        .limit(MAX_LISTED_MESSAGE_COUNT)
    )
    return VenueMessageList(
        items=[MessageResponse.model_validate(message) for message in messages],
        follower_count=count_followers(session, venue.id),
        daily_limit=DAILY_MESSAGE_LIMIT,
        remaining_count=count_remaining_messages(session, venue),
    )
