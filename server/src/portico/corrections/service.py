"""The visitor's side of a correction or a report."""

from uuid import UUID

from sqlmodel import Session, select

from portico.core.database import acquire_advisory_lock
from portico.core.errors import ConflictError, NotFoundError
from portico.core.geography import Point
from portico.corrections.models import Correction
from portico.corrections.schemas import (
    REPORTED_CONTENT_TYPES,
    CorrectionRequest,
    DuplicateCorrection,
    EventReport,
    MessageReport,
    MissingVenueCorrection,
    PhotoReport,
    Report,
)
from portico.editor.fields import InvalidFieldError
from portico.media.store import parse_image_id
from portico.moderation.content import CONTENT, IS_HIDDEN
from portico.places.boundary import require_uk_point
from portico.venues.access import lock_referenced_venue


def find_report_target(session: Session, report: Report) -> tuple[UUID, UUID]:
    """Return the ids of the reported row and of its venue."""
    match report:
        case EventReport():
            is_target = CONTENT.c.target_id == report.event_id
        case MessageReport():
            is_target = CONTENT.c.target_id == report.message_id
        case PhotoReport():
            is_target = CONTENT.c.image_id == parse_image_id(report.photo_url)
    content_type = REPORTED_CONTENT_TYPES[report.kind]
    statement = select(CONTENT.c.target_id, CONTENT.c.venue_id).where(
        CONTENT.c.target_type == content_type.value, is_target, ~IS_HIDDEN
    )
    row = session.exec(statement).first()
    if row is None:
        raise NotFoundError(f"the reported {content_type} does not exist")
    return row


def build_correction(
    session: Session, *, user_id: UUID | None, request: CorrectionRequest
) -> Correction:
    """Return an unsaved row, after checking that everything `request` names is visible."""
    correction = Correction(
        request_id=request.id, user_id=user_id, request=request.model_dump(mode="json")
    )
    if isinstance(request, MissingVenueCorrection):
        require_uk_point(session, Point(request.lat, request.lng))
    elif isinstance(request, Report):
        correction.target_id, venue_id = find_report_target(session, request)
        correction.venue_id = lock_referenced_venue(session, venue_id).id
    else:
        correction.venue_id = lock_referenced_venue(session, request.venue_id).id

    if isinstance(request, DuplicateCorrection):
        survivor = lock_referenced_venue(session, request.duplicate_of_venue_id)
        if survivor.id == correction.venue_id:
            raise InvalidFieldError(
                "duplicateOfVenueId", "equals venueId", user_message="Choose a different venue."
            )
        correction.duplicate_of_venue_id = survivor.id
    return correction


def create_correction(
    session: Session, *, user_id: UUID | None, request: CorrectionRequest
) -> Correction:
    """An edited retry replaces the earlier attempt, unless a moderator has decided on that."""
    acquire_advisory_lock(session, str(request.id))
    earlier_attempt = session.exec(
        select(Correction).where(Correction.request_id == request.id).with_for_update()
    ).first()
    if earlier_attempt:
        if earlier_attempt.user_id not in (None, user_id):
            raise ConflictError(f"id {request.id} belongs to another caller's correction")
        if earlier_attempt.decided_at or earlier_attempt.request == request.model_dump(mode="json"):
            return earlier_attempt
        session.delete(earlier_attempt)
        session.flush()
    correction = build_correction(session, user_id=user_id, request=request)
    session.add(correction)
    session.commit()
    return correction
