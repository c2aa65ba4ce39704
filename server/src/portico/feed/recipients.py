"""Who receives a post. Each query selects `user_id`, `reason` and `area_label`."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, false, literal, null, select, union_all
from sqlalchemy.dialects.postgresql import Insert, distinct_on, insert
from sqlmodel import Session, col, func

from portico.areas.models import Area
from portico.core.geography import MAX_RADIUS_MILES, Point, build_distance_miles, is_within_miles
from portico.events.models import Event
from portico.events.summaries import IS_POSTING_VENUE
from portico.feed.models import FeedItem, FeedItemKind, FeedReason, OutboxEntry
from portico.saves.models import Save
from portico.venues.models import Venue

RecipientStatement = Select[*tuple[Any, ...]]


def get_event_point(session: Session, event_id: UUID) -> Point:
    statement = (
        select(func.coalesce(Event.lat, Venue.lat), func.coalesce(Event.lng, Venue.lng))
        .join_from(Event, Venue, IS_POSTING_VENUE)
        .where(col(Event.id) == event_id)
    )
    return Point._make(session.connection().execute(statement).one())


def select_savers(reason: FeedReason, target_id: UUID) -> RecipientStatement:
    target_column = Save.venue_id if reason == FeedReason.SAVED_VENUE else Save.event_id
    return select(
        col(Save.user_id), literal(reason.value).label("reason"), null().label("area_label")
    ).where(col(target_column) == target_id)


def select_event_recipients(venue_id: UUID, point: Point) -> RecipientStatement:
    """A user's reason is the saved venue, or else the containing area with the nearest centre."""
    distance_miles = build_distance_miles(Area.location, point)
    followers = select_savers(FeedReason.SAVED_VENUE, venue_id)
    areas = select(
        col(Area.user_id), literal(FeedReason.SAVED_AREA.value), col(Area.label), distance_miles
    ).where(
        # The spatial index needs a constant radius.
        is_within_miles(Area.location, point, MAX_RADIUS_MILES),
        distance_miles <= Area.radius_miles,
    )
    matches = union_all(followers.add_columns(literal(-1.0).label("rank")), areas).subquery()
    return (
        select(matches.c.user_id, matches.c.reason, matches.c.area_label)
        .ext(distinct_on(matches.c.user_id))
        .order_by(matches.c.user_id, matches.c.rank)
    )


def select_recipients(session: Session, entry: OutboxEntry) -> RecipientStatement:
    match entry.kind:
        case FeedItemKind.NEW_EVENT:
            return select_event_recipients(entry.venue_id, get_event_point(session, entry.ref_id))
        case FeedItemKind.EVENT_CANCELLED:
            return select_savers(FeedReason.SAVED_EVENT, entry.ref_id)
        case FeedItemKind.MESSAGE:
            return select_savers(FeedReason.SAVED_VENUE, entry.venue_id)


def build_feed_item_insert(session: Session, entry: OutboxEntry) -> Insert:
    items = select(
        select_recipients(session, entry).subquery(),
        func.gen_random_uuid().label("id"),
        literal(entry.created_at).label("created_at"),
        literal(entry.kind.value).label("kind"),
        literal(entry.ref_id).label("ref_id"),
        literal(entry.venue_id).label("venue_id"),
        false().label("read"),
    )
    column_names = items.selected_columns.keys()
    return insert(FeedItem).from_select(column_names, items).on_conflict_do_nothing()
