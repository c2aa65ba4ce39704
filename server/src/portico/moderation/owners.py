from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, delete, select

from portico.accounts.models import User
from portico.moderation.queues import acquire_moderation_lock
from portico.moderation.schemas import OwnerResponse
from portico.venues.access import get_venue_or_raise
from portico.venues.models import VenueOwner


def get_owners(
    session: Session, venue_ids: Sequence[UUID]
) -> defaultdict[UUID, list[OwnerResponse]]:
    rows = session.exec(
        select(VenueOwner.venue_id, User.id, User.email)
        .join_from(VenueOwner, User)
        .where(col(VenueOwner.venue_id).in_(venue_ids))
        .order_by(User.email)
    )
    owners = defaultdict(list)
    for venue_id, user_id, email in rows:
        owners[venue_id].append(OwnerResponse(user_id=user_id, email=email))
    return owners


def list_owners(session: Session, *, venue_id: UUID) -> list[OwnerResponse]:
    venue = get_venue_or_raise(session, venue_id, include_hidden=True)
    return get_owners(session, [venue.id])[venue.id]


def remove_owner(session: Session, *, venue_id: UUID, user_id: UUID) -> None:
    acquire_moderation_lock(session)
    venue = get_venue_or_raise(session, venue_id, include_hidden=True)
    session.exec(delete(VenueOwner).filter_by(venue_id=venue.id, user_id=user_id))
    session.commit()
