from typing import Annotated
from uuid import UUID

from fastapi import Depends

from portico.accounts.dependencies import AuthenticatedUser
from portico.core.dependencies import DatabaseSession
from portico.core.errors import NotFoundError
from portico.events.models import Event
from portico.venues.access import get_editable_venue


def get_editable_event(session: DatabaseSession, user: AuthenticatedUser, event_id: UUID) -> Event:
    event = session.get(Event, event_id)
    if event is None:
        raise NotFoundError(f"event {event_id} does not exist")
    get_editable_venue(session, user, event.posted_by_venue_id)
    return event


EditableEvent = Annotated[Event, Depends(get_editable_event)]
"""The event named by the path's `event_id`, for those who may edit its posting venue."""
