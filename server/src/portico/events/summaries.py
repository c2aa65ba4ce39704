"""The one definition of a visible event and of its summary.

Every expression here needs `Event` joined to `Venue` on `IS_POSTING_VENUE`.
"""

from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlmodel import Session, col, func

from portico.core.clock import get_uk_today
from portico.core.tables import Visibility
from portico.events.models import Event
from portico.events.schemas import EventSummary
from portico.media.renditions import Rendition
from portico.media.store import MediaStore
from portico.venues.models import Venue

EventStatement = Select[*tuple[Any, ...]]

IS_POSTING_VENUE = col(Venue.id) == Event.posted_by_venue_id
CHRONOLOGICAL_ORDER = (
    col(Event.start_date),
    col(Event.daily_start),
    col(Event.title),
    col(Event.id),
)


def is_event_visible(today: date | None = None) -> ColumnElement[bool]:
    """A cancelled event stays visible until its end date."""
    return and_(
        col(Event.visibility) == Visibility.ACTIVE,
        col(Venue.status) == Visibility.ACTIVE,
        col(Event.end_date) >= (today or get_uk_today()),
    )


def select_all_event_summaries(media: MediaStore) -> EventStatement:
    """Select the columns of `EventSummary`, for hidden and ended events too."""
    return select(
        col(Event.id),
        col(Event.title),
        media.build_url_expression(col(Event.image_id), Rendition.ROW).label("thumbnail_url"),
        media.build_url_expression(col(Event.image_id), Rendition.CARD).label("card_image_url"),
        col(Event.start_date),
        col(Event.end_date),
        col(Event.weekdays),
        col(Event.daily_start),
        col(Event.daily_end),
        col(Event.status),
        col(Event.venue_id),
        col(Event.posted_by_venue_id),
        func.coalesce(Event.location_text, Venue.name).label("location_text"),
        col(Venue.subject),
        func.coalesce(Event.lat, Venue.lat).label("lat"),
        func.coalesce(Event.lng, Venue.lng).label("lng"),
        col(Event.created_at),
    ).join_from(Event, Venue, IS_POSTING_VENUE)


def select_event_summaries(media: MediaStore) -> EventStatement:
    """Select the columns of `EventSummary` for every visible event."""
    return select_all_event_summaries(media).where(is_event_visible())


def fetch_event_summaries(session: Session, statement: EventStatement) -> list[EventSummary]:
    rows = session.connection().execute(statement).mappings()
    return [EventSummary.model_validate(row) for row in rows]


def list_event_summaries(
    session: Session, media: MediaStore, event_ids: Sequence[UUID]
) -> list[EventSummary]:
    """Return the visible events among `event_ids`, earliest start first, in one query."""
    statement = select_event_summaries(media).where(col(Event.id).in_(event_ids))
    return fetch_event_summaries(session, statement.order_by(*CHRONOLOGICAL_ORDER))
