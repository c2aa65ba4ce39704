"""Events with all their fields, for the Event page and the editor."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import case
from sqlmodel import Session, col, func

from portico.core.clock import get_uk_today
from portico.core.errors import NotFoundError
from portico.events.models import Event
from portico.events.schemas import EditorEvent, EventResponse
from portico.events.summaries import (
    CHRONOLOGICAL_ORDER,
    EventStatement,
    is_event_visible,
    select_all_event_summaries,
)
from portico.media.renditions import Rendition
from portico.media.store import MediaStore
from portico.organisers.models import Organiser
from portico.venues.models import Venue

# An ended event stays in the editor for this long, so that it can be duplicated.
ENDED_EVENT_MAX_AGE = timedelta(days=90)


def select_event_details(media: MediaStore) -> EventStatement:
    return select_all_event_summaries(media).add_columns(
        col(Event.description),
        media.build_url_expression(col(Event.image_id), Rendition.HERO).label("image"),
        col(Event.booking_url),
        col(Event.organiser_id),
        col(Event.visibility),
        col(Event.version),
    )


def get_event_page(session: Session, media: MediaStore, event_id: UUID) -> EventResponse:
    address_parts = (func.nullif(part, "") for part in (Venue.address, Venue.town, Venue.postcode))
    address = case((col(Event.venue_id).is_not(None), func.concat_ws(", ", *address_parts)))
    organiser = func.json_build_object(
        *("id", Organiser.id),
        *("name", Organiser.name),
        *("about", Organiser.about),
        *("website", Organiser.website),
    )
    statement = (
        select_event_details(media)
        .add_columns(
            address.label("address"),
            col(Venue.name).label("posted_by_venue_name"),
            organiser.label("organiser"),
        )
        .join(Organiser, col(Organiser.id) == Event.organiser_id)
        .where(col(Event.id) == event_id, is_event_visible())
    )
    row = session.connection().execute(statement).mappings().first()
    if row is None:
        raise NotFoundError(f"event {event_id} does not exist or has ended")
    return EventResponse.model_validate(row)


def get_editor_event(session: Session, media: MediaStore, event_id: UUID) -> EditorEvent:
    statement = select_event_details(media).where(col(Event.id) == event_id)
    return EditorEvent.model_validate(session.connection().execute(statement).mappings().one())


def list_editor_events(session: Session, media: MediaStore, venue_id: UUID) -> list[EditorEvent]:
    statement = select_event_details(media).where(
        col(Event.posted_by_venue_id) == venue_id,
        col(Event.end_date) >= get_uk_today() - ENDED_EVENT_MAX_AGE,
    )
    rows = session.connection().execute(statement.order_by(*CHRONOLOGICAL_ORDER)).mappings()
    return [EditorEvent.model_validate(row) for row in rows]
