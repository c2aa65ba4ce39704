from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from portico.accounts.dependencies import Moderator, OptionalUser
from portico.core.client_address import ClientAddress
from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.rate_limits import RateLimit
from portico.corrections import queue, review, service
from portico.corrections.queue_schemas import AppliedCorrection, PendingCorrectionList
from portico.corrections.schemas import CorrectionCreate, CorrectionReceipt
from portico.live.publisher import publish_update
from portico.live.schemas import LiveTopic
from portico.moderation.owners import get_owners

USER_RATE_LIMIT = RateLimit("corrections_per_user", "30/hour")
CLIENT_RATE_LIMIT = RateLimit("corrections_per_client", "60/hour")

router = APIRouter(tags=["corrections"])


@router.post("/corrections", status_code=HTTPStatus.CREATED)
def create_correction(
    session: DatabaseSession,
    context: AppContext,
    user: OptionalUser,
    client_address: ClientAddress,
    body: CorrectionCreate,
) -> CorrectionReceipt:
    """Suggest a correction or a missing venue, or report content. Works signed out."""
    user_id = user.id if user else None
    if user_id:
        context.rate_limiter.record_attempt(USER_RATE_LIMIT, str(user_id))
    context.rate_limiter.record_attempt(CLIENT_RATE_LIMIT, client_address)
    correction = service.create_correction(session, user_id=user_id, request=body.root)
    return CorrectionReceipt(id=correction.id)


@router.get("/moderation/corrections")
def list_pending_corrections(
    session: DatabaseSession, context: AppContext, _: Moderator
) -> PendingCorrectionList:
    """List the pending corrections and reports, oldest first."""
    return queue.list_pending_corrections(session, context)


@router.post("/moderation/corrections/{correction_id}/apply")
def apply_correction(
    session: DatabaseSession, context: AppContext, moderator: Moderator, correction_id: UUID
) -> AppliedCorrection:
    """`closed` and `report` hide their target, and `other` is only marked as done.

    A correction that is not pending: 409, code `already_decided`.
    """
    venue = review.apply_correction(session, correction_id=correction_id, moderator=moderator)
    # A merge changes `ownedVenueIds` of the duplicate's owners.
    owner_ids = [owner.user_id for owner in get_owners(session, [venue.id])[venue.id]]
    publish_update(context, user_ids=owner_ids, topics=[LiveTopic.CLAIM])
    return AppliedCorrection(venue_id=venue.id)


@router.post("/moderation/corrections/{correction_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
def dismiss_correction(session: DatabaseSession, _: Moderator, correction_id: UUID) -> None:
    """A correction that is not pending: 409, code `already_decided`."""
    review.dismiss_correction(session, correction_id=correction_id)
