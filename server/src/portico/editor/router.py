from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from portico.accounts.dependencies import AuthenticatedUser, Moderator
from portico.core.dependencies import AppContext, DatabaseSession, Media
from portico.editor import hours, pages, service
from portico.editor.schemas import EditorVenue, VenueCreate, VenueHoursUpdate, VenueUpdate
from portico.hours.schemas import VenueHoursResponse
from portico.venues.access import EditableVenue, get_venue_or_raise, resolve_venue_id
from portico.venues.schemas import VenueSummaryList

router = APIRouter(tags=["editor"])


@router.get("/me/venues")
def list_owned_venues(
    session: DatabaseSession, media: Media, user: AuthenticatedUser
) -> VenueSummaryList:
    return VenueSummaryList(items=pages.list_owned_venues(session, media, user))


@router.post("/venues", status_code=HTTPStatus.CREATED)
def create_venue(
    session: DatabaseSession, context: AppContext, moderator: Moderator, body: VenueCreate
) -> EditorVenue:
    venue = service.create_venue(session, moderator=moderator, body=body)
    return pages.get_venue_editor(session, context, venue)


@router.get("/venues/{venue_id}/editor")
def get_venue_editor(
    session: DatabaseSession, context: AppContext, venue: EditableVenue
) -> EditorVenue:
    return pages.get_venue_editor(session, context, venue)


@router.patch("/venues/{venue_id}")
def update_venue(
    session: DatabaseSession, context: AppContext, venue: EditableVenue, body: VenueUpdate
) -> EditorVenue:
    service.update_venue(session, venue=venue, body=body)
    return pages.get_venue_editor(session, context, venue)


@router.get("/venues/{venue_id}/hours")
def get_venue_hours(session: DatabaseSession, venue_id: UUID) -> VenueHoursResponse:
    """Public, because a suggested correction starts from these rules."""
    venue = get_venue_or_raise(session, resolve_venue_id(session, venue_id))
    return hours.get_venue_hours(session, venue)


@router.put("/venues/{venue_id}/hours")
def update_venue_hours(
    session: DatabaseSession,
    context: AppContext,
    user: AuthenticatedUser,
    venue: EditableVenue,
    body: VenueHoursUpdate,
) -> EditorVenue:
    service.update_venue_hours(
        session, venue=venue, user=user, rules=body, expected_version=body.expected_version
    )
    return pages.get_venue_editor(session, context, venue)
