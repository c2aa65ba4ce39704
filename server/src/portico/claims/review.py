"""Approves or rejects a claim."""

from uuid import UUID

from sqlmodel import Session

from portico.accounts.models import User
from portico.claims.models import Claim, ClaimState
from portico.core.clock import get_utc_now
from portico.core.settings import Settings
from portico.mail.messages import render_mail
from portico.mail.sender import MailMessage
from portico.moderation.queues import (
    lock_undecided_row,
)
from portico.sharing.links import get_venue_url
from portico.venues.models import Venue, VenueOwner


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
