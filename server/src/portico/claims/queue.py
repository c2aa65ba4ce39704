"""Lists the pending claims, each with its venue and that venue's owners."""

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from portico.accounts.models import User
from portico.claims.domains import does_email_match_website
from portico.claims.models import Claim, ClaimState
from portico.claims.schemas import PendingClaim, PendingClaimList
from portico.core.tables import Visibility
from portico.media.store import MediaStore
from portico.moderation.owners import get_owners
from portico.moderation.queues import (
    MAX_QUEUE_ITEM_COUNT,
    count_rows,
    get_venue_summaries,
)
from portico.venues.models import Venue


def select_pending_claims() -> SelectOfScalar[Claim]:
    """A hidden venue's claims return to the queue when it is restored."""
    return (
        select(Claim)
        .join_from(Claim, Venue)
        .where(Claim.state == ClaimState.PENDING, Venue.status == Visibility.ACTIVE)
    )


def list_pending_claims(session: Session, media: MediaStore) -> PendingClaimList:
    statement = (
        select_pending_claims()
        .join(User, col(User.id) == Claim.user_id)
        .add_columns(
            col(User.email).label("claimant_email"), col(Venue.website).label("venue_website")
        )
        .order_by(col(Claim.created_at), col(Claim.id))
        .limit(MAX_QUEUE_ITEM_COUNT)
    )
    rows = session.connection().execute(statement).all()
    venue_ids = [row.venue_id for row in rows]
    summaries = get_venue_summaries(session, media, venue_ids)
    owners = get_owners(session, venue_ids)
    items = [
        PendingClaim(
            **row._asdict(),
            venue=summaries[row.venue_id],
            owners=owners[row.venue_id],
            email_matches_website=does_email_match_website(row.claimant_email, row.venue_website),
        )
        for row in rows
        if row.venue_id in summaries
    ]
    return PendingClaimList(items=items, total_count=count_rows(session, select_pending_claims()))
