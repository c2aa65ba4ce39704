from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from portico.accounts.dependencies import AuthenticatedUser
from portico.core.dependencies import AppContext, DatabaseSession, Media
from portico.editor.uploads import UploadedFile, UploadRoute
from portico.events import details, listings, service
from portico.events.access import EditableEvent
from portico.events.schemas import (
    AreaEventList,
    AreaEventsQuery,
    EditorEvent,
    EventCreate,
    EventResponse,
    EventSummaryList,
    EventUpdate,
)
from portico.places.schemas import RangeQuery
from portico.venues.access import EditableVenue

router = APIRouter(tags=["events"])


@router.get("/events")
def list_area_events(
    session: DatabaseSession, media: Media, query: Annotated[AreaEventsQuery, Query()]
) -> AreaEventList:
    """List the current and upcoming events in range, by start date."""
    return listings.list_area_events(session, media, query)


@router.get("/events/latest")
def list_latest_events(
    session: DatabaseSession, media: Media, query: Annotated[RangeQuery, Query()]
) -> EventSummaryList:
    """List up to 20 events in range that were posted in the last 30 days, newest first."""
    return EventSummaryList(items=listings.list_latest_events(session, media, query))


@router.get("/events/{event_id}")
def get_event(session: DatabaseSession, media: Media, event_id: UUID) -> EventResponse:
    return details.get_event_page(session, media, event_id)


@router.post("/venues/{venue_id}/events", status_code=HTTPStatus.CREATED)
def create_event(
    session: DatabaseSession,
    context: AppContext,
    user: AuthenticatedUser,
    venue: EditableVenue,
    body: EventCreate,
) -> EditorEvent:
    """The same caller's retry with the same `id` is applied. Another caller's `id` gets 409."""
    service.create_event(session, context, venue=venue, user=user, body=body)
    return details.get_editor_event(session, context, body.id)


@router.patch("/events/{event_id}")
def update_event(
    session: DatabaseSession, context: AppContext, event: EditableEvent, body: EventUpdate
) -> EditorEvent:
    service.update_event(session, event=event, body=body)
    return details.get_editor_event(session, context, event.id)


@router.post("/events/{event_id}/cancel")
def cancel_event(
    session: DatabaseSession, context: AppContext, event: EditableEvent
) -> EditorEvent:
    """Users who saved the event get one feed item, however often this is called."""
    service.cancel_event(session, context, event=event)
    return details.get_editor_event(session, context, event.id)


def upload_event_image(
    session: DatabaseSession, context: AppContext, event: EditableEvent, file: UploadedFile
) -> EditorEvent:
    service.replace_event_image(session, context.media, event=event, file=file)
    return details.get_editor_event(session, context, event.id)


router.add_api_route(
    "/events/{event_id}/image",
    upload_event_image,
    methods=["POST"],
    route_class_override=UploadRoute,
)


@router.delete("/events/{event_id}/image")
def delete_event_image(
    session: DatabaseSession, context: AppContext, event: EditableEvent
) -> EditorEvent:
    service.replace_event_image(session, context.media, event=event, file=None)
    return details.get_editor_event(session, context, event.id)
