"""Reads a user's feed.

The statements are built once a day, because building one takes longer than executing it.
"""

from collections.abc import Sequence
from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, or_, select, tuple_
from sqlmodel import Session, col, func, update

from portico.accounts.models import User
from portico.core.clock import get_uk_today
from portico.core.context import Context
from portico.core.tables import Visibility
from portico.events.models import Event
from portico.events.summaries import is_event_visible, select_all_event_summaries
from portico.feed.cursors import decode_cursor, encode_cursor
from portico.feed.models import FeedItem, FeedItemKind
from portico.feed.schemas import FeedItemResponse, FeedPage
from portico.live.publisher import publish_update
from portico.live.schemas import LiveTopic
from portico.media.store import MediaStore
from portico.messages.models import Message
from portico.venues.models import Venue
from portico.venues.summaries import select_venue_summaries

PAGE_SIZE = 20

FeedStatement = Select[*tuple[Any, ...]]


def select_visible_items(today: date) -> FeedStatement:
    # Clients choose the ids, so an event and a message can have the same one.
    is_message = col(FeedItem.kind) == FeedItemKind.MESSAGE
    return (
        select(FeedItem)
        .join_from(FeedItem, Venue, col(Venue.id) == FeedItem.venue_id)
        .outerjoin(Event, ~is_message & (col(Event.id) == FeedItem.ref_id))
        .outerjoin(Message, is_message & (col(Message.id) == FeedItem.ref_id))
        .where(
            col(FeedItem.user_id) == bindparam("user_id"),
            col(Venue.status) == Visibility.ACTIVE,
            or_(col(Message.visibility) == Visibility.ACTIVE, is_event_visible(today)),
        )
    )


@lru_cache(maxsize=2)
def select_page(media: MediaStore, today: date, *, has_cursor: bool) -> FeedStatement:
    """Select the columns of `FeedItemResponse`, for one page and the item after it."""
    message = func.json_build_object("text", Message.text, "link", Message.link)
    items = (
        select_visible_items(today)
        .add_columns(case((col(Message.id).is_not(None), message)).label("message"))
        .order_by(col(FeedItem.created_at).desc(), col(FeedItem.id).desc())
        .limit(PAGE_SIZE + 1)
    )
    if has_cursor:
        sort_key = tuple_(col(FeedItem.created_at), col(FeedItem.id))
        items = items.where(sort_key < tuple_(bindparam("cursor_time"), bindparam("cursor_id")))
    page = items.subquery()
    venues = select_venue_summaries(media, start_date=today).subquery()
    events = select_all_event_summaries(media).subquery()
    event = select(func.to_json(events.table_valued())).where(
        events.c.id == page.c.ref_id, page.c.kind != FeedItemKind.MESSAGE
    )
    return (
        select(
            page,
            venues.c.name.label("venue_name"),
            venues.c.subject.label("venue_subject"),
            venues.c.thumbnailUrl.label("venue_thumbnail_url"),
            event.scalar_subquery().label("event"),
        )
        .join_from(page, venues, venues.c.id == page.c.venue_id)
        .order_by(page.c.created_at.desc(), page.c.id.desc())
    )


@lru_cache(maxsize=1)
def select_unread_count(today: date) -> Select[int]:
    return select_visible_items(today).where(~col(FeedItem.read)).with_only_columns(func.count())


def count_unread_items(session: Session, *, user: User) -> int:
    statement = select_unread_count(get_uk_today())
    return session.connection().execute(statement, {"user_id": user.id}).scalar_one()


def list_feed(session: Session, media: MediaStore, *, user: User, cursor: str | None) -> FeedPage:
    statement = select_page(media, get_uk_today(), has_cursor=cursor is not None)
    cursor_time, cursor_id = decode_cursor(cursor) if cursor else (None, None)
    parameters = {"user_id": user.id, "cursor_time": cursor_time, "cursor_id": cursor_id}
    rows = session.connection().execute(statement, parameters).all()
    items = [FeedItemResponse.model_validate(row._asdict()) for row in rows[:PAGE_SIZE]]
    has_next_page = len(rows) > PAGE_SIZE
    return FeedPage(
        items=items,
        next_cursor=encode_cursor(items[-1].created_at, items[-1].id) if has_next_page else None,
        unread_count=count_unread_items(session, user=user),
    )


def mark_items_read(
    session: Session, context: Context, *, user: User, item_ids: Sequence[UUID] | None
) -> None:
    statement = update(FeedItem).where(col(FeedItem.user_id) == user.id, ~col(FeedItem.read))
    if item_ids is not None:
        statement = statement.where(col(FeedItem.id).in_(item_ids))
    row_count = session.exec(statement.values(read=True)).rowcount
    session.commit()
    if row_count:
        # The user's other devices show the unread count too.
        publish_update(context, user_ids=[user.id], topics=[LiveTopic.FEED])
