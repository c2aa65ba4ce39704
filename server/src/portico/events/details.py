"""Events with all their fields, for the Event page and the editor."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, case
from sqlmodel import Session, col, func

from portico.core.clock import get_uk_today
from portico.core.context import Context
from portico.core.errors import NotFoundError
from portico.core.tables import Visibility
from portico.events.models import Event
from portico.events.schemas import EditorEvent, EventResponse
from portico.events.summaries import (
    CHRONOLOGICAL_ORDER,
    EventStatement,
    is_event_visible,
    select_all_event_summaries,
)
from portico.media.renditions import Rendition
from portico.media.signatures import get_signed_url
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


def fetch_editor_events(
    session: Session, context: Context, *conditions: ColumnElement[bool]
) -> list[EditorEvent]:
    statement = (
        select_event_details(context.media)
        .add_columns(col(Event.image_id), col(Venue.status).label("venue_status"))
        .where(*conditions)
        .order_by(*CHRONOLOGICAL_ORDER)
    )
    events = []
    for row in session.connection().execute(statement).mappings():
        event, image_id = EditorEvent.model_validate(row), row["image_id"]
        if image_id and Visibility.HIDDEN in (event.visibility, row["venue_status"]):
            event.image = get_signed_url(context, image_id, Rendition.HERO)
            event.card_image_url = get_signed_url(context, image_id, Rendition.CARD)
            event.thumbnail_url = get_signed_url(context, image_id, Rendition.ROW)
        events.append(event)
    return events


def get_editor_event(session: Session, context: Context, event_id: UUID) -> EditorEvent:
    [event] = fetch_editor_events(session, context, col(Event.id) == event_id)
    return event


def list_editor_events(session: Session, context: Context, venue_id: UUID) -> list[EditorEvent]:
    return fetch_editor_events(
        session,
        context,
        col(Event.posted_by_venue_id) == venue_id,
        col(Event.end_date) >= get_uk_today() - ENDED_EVENT_MAX_AGE,
    )
