"""Who may see and who may edit a venue."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import Session, select

from portico.accounts.dependencies import AuthenticatedUser
from portico.core.dependencies import DatabaseSession
from portico.core.errors import ForbiddenError, NotFoundError
from portico.core.tables import Visibility
from portico.corrections.models import VenueAlias
from portico.venues.models import Venue, VenueOwner


def get_venue_or_raise(session: Session, venue_id: UUID, *, include_hidden: bool = False) -> Venue:
    venue = session.get(Venue, venue_id)
    if venue is None or (venue.status == Visibility.HIDDEN and not include_hidden):
        raise NotFoundError(f"venue {venue_id} does not exist")
    return venue


def resolve_venue_id(session: Session, venue_id: UUID) -> UUID:
    """Return the id of the venue that `venue_id` was merged into, or else `venue_id`."""
    alias = session.get(VenueAlias, venue_id)
    return alias.venue_id if alias else venue_id


def lock_venue_id(session: Session, venue_id: UUID) -> UUID:
    """Resolve `venue_id`, and block a merge of that venue until the transaction ends."""
    statement = select(Venue.id).where(Venue.id == venue_id)
    # FOR KEY SHARE waits for a merge in progress, and does not block edits.
    if session.exec(statement.with_for_update(read=True, key_share=True)).first():
        return venue_id
    resolved_id = resolve_venue_id(session, venue_id)
    return venue_id if resolved_id == venue_id else lock_venue_id(session, resolved_id)


def lock_referenced_venue(session: Session, venue_id: UUID) -> Venue:
    """Return the visible venue that `venue_id` resolves to, for a write that refers to it."""
    return get_venue_or_raise(session, lock_venue_id(session, venue_id))


def is_venue_owner(session: Session, *, venue_id: UUID, user_id: UUID) -> bool:
    return session.get(VenueOwner, (venue_id, user_id)) is not None


def get_editable_venue(session: DatabaseSession, user: AuthenticatedUser, venue_id: UUID) -> Venue:
    venue = get_venue_or_raise(session, venue_id, include_hidden=user.is_moderator)
    if not user.is_moderator and not is_venue_owner(session, venue_id=venue_id, user_id=user.id):
        raise ForbiddenError(f"user {user.id} does not own venue {venue_id}")
    return venue


EditableVenue = Annotated[Venue, Depends(get_editable_venue)]
"""The venue named by the path's `venue_id`, for its owners and for moderators."""
