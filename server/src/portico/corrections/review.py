"""Applies or dismisses a correction. The decision and its effect commit together."""

from uuid import UUID, uuid4

from sqlmodel import Session

from portico.accounts.models import User
from portico.core.clock import get_utc_now
from portico.core.tables import Visibility
from portico.corrections.merge import merge_venues
from portico.corrections.models import Correction, CorrectionState
from portico.corrections.schemas import (
    REPORTED_CONTENT_TYPES,
    ClosedCorrection,
    CorrectionCreate,
    DuplicateCorrection,
    HoursCorrection,
    MissingVenueCorrection,
    OtherCorrection,
    Report,
    VenueCorrectionFields,
    WebsiteCorrection,
)
from portico.editor import service as editor
from portico.editor.schemas import VenueCreate, VenueUpdate
from portico.moderation.queues import lock_undecided_row
from portico.moderation.schemas import ContentTarget, ContentType
from portico.moderation.visibility import set_visibility
from portico.venues.access import lock_referenced_venue
from portico.venues.models import Venue


def record_decision(session: Session, correction_id: UUID, state: CorrectionState) -> Correction:
    correction = lock_undecided_row(session, Correction, correction_id)
    correction.state, correction.decided_at = state, get_utc_now()
    return correction


def correct_venue(session: Session, moderator: User, request: VenueCorrectionFields) -> Venue:
    venue = lock_referenced_venue(session, request.venue_id)
    match request:
        case HoursCorrection(opening_rules=rules):
            editor.update_venue_hours(session, venue=venue, user=moderator, rules=rules)
        case WebsiteCorrection(website=website):
            editor.update_venue(session, venue=venue, body=VenueUpdate(website=website))
        case ClosedCorrection():
            target = ContentTarget(target_type=ContentType.VENUE, target_id=venue.id)
            set_visibility(session, target=target, visibility=Visibility.HIDDEN)
        case DuplicateCorrection(duplicate_of_venue_id=survivor_id):
            survivor = lock_referenced_venue(session, survivor_id)
            merge_venues(session, duplicate=venue, survivor=survivor)
            return survivor
        case OtherCorrection():
            session.commit()
    return venue


def apply_correction(session: Session, *, correction_id: UUID, moderator: User) -> Venue:
    """Return the venue that was corrected or added, or that remains after a merge."""
    correction = record_decision(session, correction_id, CorrectionState.APPLIED)
    request = CorrectionCreate.model_validate(correction.request).root
    if isinstance(request, MissingVenueCorrection):
        # The visitor chose `request.id`, so it could name an existing venue.
        body = VenueCreate.model_validate(request.model_dump() | {"id": uuid4()})
        return editor.create_venue(session, moderator=moderator, body=body)
    if isinstance(request, Report):
        target = ContentTarget.model_validate(
            {"target_type": REPORTED_CONTENT_TYPES[request.kind], "target_id": correction.target_id}
        )
        venue = session.get_one(Venue, correction.venue_id)
        set_visibility(session, target=target, visibility=Visibility.HIDDEN)
        return venue
    return correct_venue(session, moderator, request)


def dismiss_correction(session: Session, *, correction_id: UUID) -> None:
    record_decision(session, correction_id, CorrectionState.DISMISSED)
    session.commit()
