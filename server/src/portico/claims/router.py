from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from sqlmodel import Session

from portico.accounts.dependencies import AuthenticatedUser, Moderator
from portico.claims import queue, review, service
from portico.claims.models import Claim
from portico.claims.schemas import (
    ClaimCreate,
    ClaimList,
    ClaimRejection,
    ClaimResponse,
    PendingClaimList,
)
from portico.core.context import Context
from portico.core.dependencies import AppContext, DatabaseSession, Media
from portico.core.rate_limits import RateLimit
from portico.live.publisher import publish_update
from portico.live.schemas import LiveTopic
from portico.mail.sender import send_mail_or_log_failure

CLAIM_RATE_LIMIT = RateLimit("claims_per_user", "20/hour")

router = APIRouter(tags=["claims"])


def notify_claimant(
    session: Session, context: Context, background_tasks: BackgroundTasks, claim: Claim
) -> None:
    publish_update(context, user_ids=[claim.user_id], topics=[LiveTopic.CLAIM])
    message = review.render_decision_mail(session, context.settings, claim)
    background_tasks.add_task(send_mail_or_log_failure, context.mail_sender, message)


@router.post("/claims", status_code=HTTPStatus.CREATED)
def create_claim(
    session: DatabaseSession, context: AppContext, user: AuthenticatedUser, body: ClaimCreate
) -> ClaimResponse:
    """A second pending claim: 409, code `claim_pending`. An owner: 409, code `already_owner`."""
    context.rate_limiter.record_attempt(CLAIM_RATE_LIMIT, str(user.id))
    return ClaimResponse.model_validate(service.create_claim(session, user=user, body=body))


@router.get("/claims")
def list_my_claims(session: DatabaseSession, user: AuthenticatedUser) -> ClaimList:
    """List the caller's latest claim for each venue. A removed owner's approval is omitted."""
    return ClaimList.model_validate({"items": service.list_latest_claims(session, user=user)})


@router.get("/moderation/claims")
def list_pending_claims(session: DatabaseSession, media: Media, _: Moderator) -> PendingClaimList:
    """List the pending claims, oldest first."""
    return queue.list_pending_claims(session, media)


@router.post("/moderation/claims/{claim_id}/approve")
def approve_claim(
    session: DatabaseSession,
    context: AppContext,
    background_tasks: BackgroundTasks,
    _: Moderator,
    claim_id: UUID,
) -> ClaimResponse:
    """A claim that is not pending: 409, code `already_decided`."""
    claim = review.approve_claim(session, claim_id=claim_id)
    notify_claimant(session, context, background_tasks, claim)
    return ClaimResponse.model_validate(claim)


@router.post("/moderation/claims/{claim_id}/reject")
def reject_claim(
    session: DatabaseSession,
    context: AppContext,
    background_tasks: BackgroundTasks,
    _: Moderator,
    claim_id: UUID,
    body: ClaimRejection,
) -> ClaimResponse:
    """A claim that is not pending: 409, code `already_decided`."""
    claim = review.reject_claim(session, claim_id=claim_id, reason=body.reason)
    notify_claimant(session, context, background_tasks, claim)
    return ClaimResponse.model_validate(claim)
