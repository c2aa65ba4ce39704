from uuid import UUID

from sqlalchemy import exists
from sqlmodel import Session, col, select, update

from portico.core.clock import get_uk_today
from portico.core.errors import ConflictError
from portico.editor.writes import (
    enforce_item_limit,
    lock_row,
    lock_venue_item,
    update_row,
    upsert_row,
)
from portico.events.models import Event
from portico.organisers.defaults import get_or_create_default_organiser
from portico.organisers.models import Organiser
from portico.organisers.schemas import OrganiserCreate, OrganiserUpdate
from portico.venues.models import Venue

MAX_ORGANISER_COUNT = 100


def create_organiser(session: Session, *, venue: Venue, body: OrganiserCreate) -> Organiser:
    lock_row(session, venue)
    values = body.model_dump(exclude={"id"}, by_alias=False)
    organiser, _ = upsert_row(
        session, Organiser, body.id, scope={"venue_id": venue.id}, values=values
    )
    enforce_item_limit(session, Organiser, venue=venue, max_count=MAX_ORGANISER_COUNT)
    session.commit()
    return organiser


def update_organiser(
    session: Session, *, venue: Venue, organiser_id: UUID, body: OrganiserUpdate
) -> Organiser:
    organiser = lock_venue_item(session, Organiser, venue=venue, item_id=organiser_id)
    update_row(organiser, body.get_values(OrganiserCreate), body.expected_version)
    session.commit()
    return organiser


def has_events(session: Session, organiser_id: UUID) -> bool:
    return session.exec(select(exists().where(col(Event.organiser_id) == organiser_id))).one()


def delete_organiser(session: Session, *, venue: Venue, organiser_id: UUID) -> None:
    """Its ended events pass to the default organiser. Any other event prevents the deletion."""
    organiser = lock_venue_item(session, Organiser, venue=venue, item_id=organiser_id)
    if has_events(session, organiser_id):
        session.exec(
            update(Event)
            .where(col(Event.organiser_id) == organiser_id, col(Event.end_date) < get_uk_today())
            .values(organiser_id=get_or_create_default_organiser(session, venue).id)
        )
    if has_events(session, organiser_id):
        raise ConflictError(f"organiser {organiser_id} has events", code="organiser_in_use")
    session.delete(organiser)
    session.commit()
