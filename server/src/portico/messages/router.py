from http import HTTPStatus

from fastapi import APIRouter

from portico.accounts.dependencies import AuthenticatedUser
from portico.core.dependencies import AppContext, DatabaseSession
from portico.messages import service
from portico.messages.schemas import MessageCreate, MessageResponse, VenueMessageList
from portico.venues.access import EditableVenue

router = APIRouter(tags=["messages"])


@router.post("/venues/{venue_id}/messages", status_code=HTTPStatus.CREATED)
def create_message(
    session: DatabaseSession,
    context: AppContext,
    user: AuthenticatedUser,
    venue: EditableVenue,
    body: MessageCreate,
) -> MessageResponse:
    """Post to the venue's followers. A retry with the same `id` is applied and not sent again."""
    return service.create_message(session, context, venue=venue, user=user, body=body)


@router.get("/venues/{venue_id}/messages")
def list_venue_messages(session: DatabaseSession, venue: EditableVenue) -> VenueMessageList:
    """List the venue's last 20 messages, newest first, including hidden ones."""
    return service.list_venue_messages(session, venue=venue)
