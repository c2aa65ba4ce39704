from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from portico.core.dependencies import DatabaseSession, Media
from portico.events import listings
from portico.events.schemas import EventSummaryList
from portico.organisers import service
from portico.organisers.schemas import EditorOrganiser, OrganiserCreate, OrganiserUpdate
from portico.venues.access import EditableVenue

router = APIRouter(tags=["organisers"])


@router.get("/organisers/{organiser_id}/events")
def list_organiser_events(
    session: DatabaseSession, media: Media, organiser_id: UUID
) -> EventSummaryList:
    """List the organiser's first 50 current and upcoming events, by start date."""
    return EventSummaryList(items=listings.list_organiser_events(session, media, organiser_id))


@router.post("/venues/{venue_id}/organisers", status_code=HTTPStatus.CREATED)
def create_organiser(
    session: DatabaseSession, venue: EditableVenue, body: OrganiserCreate
) -> EditorOrganiser:
    return EditorOrganiser.model_validate(service.create_organiser(session, venue=venue, body=body))


@router.patch("/venues/{venue_id}/organisers/{organiser_id}")
def update_organiser(
    session: DatabaseSession, venue: EditableVenue, organiser_id: UUID, body: OrganiserUpdate
) -> EditorOrganiser:
    organiser = service.update_organiser(session, venue=venue, organiser_id=organiser_id, body=body)
    return EditorOrganiser.model_validate(organiser)


@router.delete("/venues/{venue_id}/organisers/{organiser_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_organiser(session: DatabaseSession, venue: EditableVenue, organiser_id: UUID) -> None:
    """Answer 409, code `organiser_in_use`, while an event needs the organiser."""
    service.delete_organiser(session, venue=venue, organiser_id=organiser_id)
