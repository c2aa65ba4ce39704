from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from portico.accounts.dependencies import Moderator, OptionalUser
from portico.core.client_address import ClientAddress
from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.rate_limits import RateLimit
from portico.feedback import service
from portico.feedback.schemas import FeedbackCreate, FeedbackList, FeedbackReceipt

SENDER_RATE_LIMIT = RateLimit("feedback_per_sender", "20/hour")
CLIENT_RATE_LIMIT = RateLimit("feedback_per_client", "60/hour")

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=HTTPStatus.CREATED)
def create_feedback(
    session: DatabaseSession,
    context: AppContext,
    user: OptionalUser,
    client_address: ClientAddress,
    body: FeedbackCreate,
) -> FeedbackReceipt:
    if sender_key := (str(user.id) if user else body.email):
        context.rate_limiter.record_attempt(SENDER_RATE_LIMIT, sender_key)
    context.rate_limiter.record_attempt(CLIENT_RATE_LIMIT, client_address)
    return FeedbackReceipt(id=service.create_feedback(session, user=user, request=body).id)


@router.get("/moderation/feedback")
def list_feedback(session: DatabaseSession, _: Moderator, resolved: bool = False) -> FeedbackList:
    """List the unresolved feedback, or else the resolved, newest first."""
    return service.list_feedback(session, is_resolved=resolved)


@router.post("/moderation/feedback/{feedback_id}/resolve", status_code=HTTPStatus.NO_CONTENT)
def resolve_feedback(session: DatabaseSession, _: Moderator, feedback_id: UUID) -> None:
    """Succeeds also when the feedback is already resolved."""
    service.resolve_feedback(session, feedback_id=feedback_id)
