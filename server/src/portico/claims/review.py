"""The moderator's side of a claim."""

from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from portico.accounts.models import User
from portico.claims.domains import does_email_match_website
from portico.claims.models import Claim, ClaimState
from portico.claims.schemas import PendingClaim, PendingClaimList
from portico.core.clock import get_utc_now
from portico.core.settings import Settings
from portico.core.tables import Visibility
from portico.mail.messages import render_mail
from portico.mail.sender import MailMessage
from portico.media.store import MediaStore
from portico.moderation.owners import get_owners
from portico.moderation.queues import (
    MAX_QUEUE_ITEM_COUNT,
    count_rows,
    get_venue_summaries,
    lock_undecided_row,
)
from portico.sharing.links import get_venue_url
from portico.venues.models import Venue, VenueOwner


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


def approve_claim(session: Session, *, claim_id: UUID) -> Claim:
    claim = lock_undecided_row(session, Claim, claim_id)
    claim.state, claim.decided_at = ClaimState.APPROVED, get_utc_now()
    session.merge(VenueOwner(venue_id=claim.venue_id, user_id=claim.user_id))
    session.commit()
    return claim


def reject_claim(session: Session, *, claim_id: UUID, reason: str) -> Claim:
    claim = lock_undecided_row(session, Claim, claim_id)
    claim.state, claim.decided_at, claim.reason = ClaimState.REJECTED, get_utc_now(), reason
    session.commit()
    return claim


def render_decision_mail(session: Session, settings: Settings, claim: Claim) -> MailMessage:
    is_approved = claim.state == ClaimState.APPROVED
    return render_mail(
        "claim_approved" if is_approved else "claim_rejected",
        to=session.get_one(User, claim.user_id).email,
        subject="Your claim is approved" if is_approved else "We couldn’t approve your claim",
        venue_name=session.get_one(Venue, claim.venue_id).name,
        reason=claim.reason,
        url=get_venue_url(settings, claim.venue_id),
    )
