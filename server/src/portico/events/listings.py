"""The lists of events that visitors see."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func

from portico.core.clock import get_uk_today, get_utc_now
from portico.core.errors import NotFoundError
from portico.core.geography import is_within_miles
from portico.events.models import Event
from portico.events.schemas import AreaEventList, AreaEventsQuery, EventSummary
from portico.events.summaries import (
    CHRONOLOGICAL_ORDER,
    fetch_event_summaries,
    select_event_summaries,
)
from portico.media.store import MediaStore
from portico.organisers.models import Organiser
from portico.places.boundary import require_uk_point
from portico.places.schemas import RangeQuery
from portico.venues.access import get_venue_or_raise
from portico.venues.models import Venue

LATEST_EVENT_MAX_AGE = timedelta(days=30)
MAX_LATEST_EVENT_COUNT = 20
MAX_UPCOMING_EVENT_COUNT = 20
MAX_ORGANISER_EVENT_COUNT = 50


def build_range_conditions(query: RangeQuery) -> list[ColumnElement[bool]]:
    """Return one condition for the events held at a venue, and one for those held elsewhere."""
    venue = aliased(Venue)
    venue_ids = select(col(venue.id)).where(
        is_within_miles(venue.location, query.point, query.miles)
    )
    return [
        col(Event.venue_id).in_(venue_ids),
        is_within_miles(Event.location, query.point, query.miles),
    ]


def list_latest_events(
    session: Session, media: MediaStore, query: RangeQuery
) -> list[EventSummary]:
    require_uk_point(session, query.point)
    statement = (
        select_event_summaries(media)
        .where(or_(*build_range_conditions(query)))
        .where(col(Event.created_at) >= get_utc_now() - LATEST_EVENT_MAX_AGE)
        .order_by(col(Event.created_at).desc(), col(Event.id))
        .limit(MAX_LATEST_EVENT_COUNT)
    )
    return fetch_event_summaries(session, statement)


def list_area_events(session: Session, media: MediaStore, query: AreaEventsQuery) -> AreaEventList:
    require_uk_point(session, query.point)
    current_ids = select(col(Event.id)).where(col(Event.end_date) >= get_uk_today())
    # With OR, PostgreSQL reads every current event in the UK.
    event_ids = union_all(*map(current_ids.where, build_range_conditions(query)))
    statement = (
        select_event_summaries(media)
        .where(col(Event.id).in_(event_ids))
        .add_columns(func.count().over().label("total_count"))
        .order_by(*CHRONOLOGICAL_ORDER)
        .limit(query.limit)
    )
    rows = session.connection().execute(statement).mappings().all()
    return AreaEventList(
        items=[EventSummary.model_validate(row) for row in rows],
        total_count=rows[0]["total_count"] if rows else 0,
    )


def list_organiser_events(
    session: Session, media: MediaStore, organiser_id: UUID
) -> list[EventSummary]:
    organiser = session.get(Organiser, organiser_id)
    if organiser is None:
        raise NotFoundError(f"organiser {organiser_id} does not exist")
    get_venue_or_raise(session, organiser.venue_id)
    statement = (
        select_event_summaries(media)
        .where(col(Event.organiser_id) == organiser_id)
        .order_by(*CHRONOLOGICAL_ORDER)
        .limit(MAX_ORGANISER_EVENT_COUNT)
    )
    return fetch_event_summaries(session, statement)


def get_upcoming_events(
    session: Session, media: MediaStore, venue_ids: Sequence[UUID]
) -> defaultdict[UUID, list[EventSummary]]:
    """Return the first visible events held at each venue, by venue id, in one query."""
    row_number = func.row_number().over(
        partition_by=col(Event.venue_id), order_by=CHRONOLOGICAL_ORDER
    )
    numbered_events = (
        select_event_summaries(media)
        .add_columns(row_number.label("row_number"))
        .where(col(Event.venue_id).in_(venue_ids))
        .subquery()
    )
    statement = (
        select(numbered_events)
        .where(numbered_events.c.row_number <= MAX_UPCOMING_EVENT_COUNT)
        .order_by(numbered_events.c.row_number)
    )
    events = defaultdict(list)
    for row in session.connection().execute(statement).mappings():
        events[row["venue_id"]].append(EventSummary.model_validate(row))
    return events
