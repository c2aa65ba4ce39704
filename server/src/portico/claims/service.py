"""The claimant's side of a claim."""

from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from portico.accounts.models import User
from portico.claims.models import Claim, ClaimState
from portico.claims.schemas import ClaimCreate
from portico.core.errors import ConflictError
from portico.venues.access import is_venue_owner, lock_referenced_venue
from portico.venues.models import VenueOwner


def create_claim(session: Session, *, user: User, body: ClaimCreate) -> Claim:
    venue = lock_referenced_venue(session, body.venue_id)
    if is_venue_owner(session, venue_id=venue.id, user_id=user.id):
        raise ConflictError(f"user {user.id} already owns venue {venue.id}", code="already_owner")
    claim = Claim.model_validate(body, update={"venue_id": venue.id, "user_id": user.id})
    statement = insert(Claim).values(claim.model_dump()).on_conflict_do_nothing()
    if session.exec(statement.returning(col(Claim.id))).first() is None:
        raise ConflictError(
            f"user {user.id} has a pending claim on venue {venue.id}", code="claim_pending"
        )
    session.commit()
    return claim


def list_latest_claims(session: Session, *, user: User) -> Sequence[Claim]:
    """Return the latest claim for each venue, unless the user's ownership now contradicts it."""
    claims = session.exec(
        select(Claim)
        .where(Claim.user_id == user.id)
        .order_by(col(Claim.decided_at).nulls_last(), col(Claim.created_at))
    )
    latest_claims = {claim.venue_id: claim for claim in claims}
    owned_venue_ids = set(
        session.exec(select(VenueOwner.venue_id).where(VenueOwner.user_id == user.id))
    )
    return [
        claim
        for claim in latest_claims.values()
        if (claim.state == ClaimState.APPROVED) == (claim.venue_id in owned_venue_ids)
    ]
