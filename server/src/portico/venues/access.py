"""Who may see and who may edit a venue."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import Session

from portico.accounts.dependencies import AuthenticatedUser
from portico.core.dependencies import DatabaseSession
from portico.core.errors import ForbiddenError, NotFoundError
from portico.core.tables import Visibility
from portico.venues.models import Venue, VenueOwner


def get_venue_or_raise(session: Session, venue_id: UUID, *, include_hidden: bool = False) -> Venue:
    venue = session.get(Venue, venue_id)
    if venue is None or (venue.status == Visibility.HIDDEN and not include_hidden):
        raise NotFoundError(f"venue {venue_id} does not exist")
    return venue


def is_venue_owner(session: Session, *, venue_id: UUID, user_id: UUID) -> bool:
    return session.get(VenueOwner, (venue_id, user_id)) is not None


def get_editable_venue(session: DatabaseSession, user: AuthenticatedUser, venue_id: UUID) -> Venue:
    venue = get_venue_or_raise(session, venue_id, include_hidden=user.is_moderator)
    if not user.is_moderator and not is_venue_owner(session, venue_id=venue_id, user_id=user.id):
        raise ForbiddenError(f"user {user.id} does not own venue {venue_id}")
    return venue


EditableVenue = Annotated[Venue, Depends(get_editable_venue)]
"""The venue named by the path's `venue_id`, for its owners and for moderators."""
