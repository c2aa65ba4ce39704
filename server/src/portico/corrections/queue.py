"""Lists the pending corrections, each with the stored value that it would replace."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import Session, col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from portico.core.context import Context
from portico.core.tables import Visibility
from portico.corrections.models import Correction, CorrectionState
from portico.corrections.queue_schemas import PendingCorrection, PendingCorrectionList
from portico.editor.hours import build_imported_rules, get_entered_rules
from portico.hours.models import VenueHours
from portico.moderation.content import CONTENT, IS_HIDDEN, list_content
from portico.moderation.queues import MAX_QUEUE_ITEM_COUNT, count_rows, get_venue_summaries
from portico.moderation.schemas import ContentSummary
from portico.venues.models import Venue
from portico.venues.schemas import VenueSummary


@dataclass(frozen=True)
class StoredValues:
    """What a page of corrections refers to, by id."""

    venues: dict[UUID, VenueSummary]
    rows: dict[UUID, tuple[Venue, VenueHours | None]]
    targets: dict[UUID, ContentSummary]


def select_pending_corrections() -> SelectOfScalar[Correction]:
    """Omit those whose venue or reported target is hidden or deleted."""
    has_hidden_venue = exists().where(
        col(Venue.id).in_([Correction.venue_id, Correction.duplicate_of_venue_id]),
        col(Venue.status) == Visibility.HIDDEN,
    )
    has_visible_target = exists().where(CONTENT.c.target_id == Correction.target_id, ~IS_HIDDEN)
    return select(Correction).where(
        Correction.state == CorrectionState.PENDING,
        ~has_hidden_venue,
        or_(col(Correction.target_id).is_(None), has_visible_target),
    )


def fetch_stored_values(
    session: Session, context: Context, corrections: Sequence[Correction]
) -> StoredValues:
    venue_ids = [venue_id for correction in corrections for venue_id in correction.venue_ids]
    target_ids = [correction.target_id for correction in corrections if correction.target_id]
    rows = session.exec(
        select(Venue, VenueHours).outerjoin(VenueHours).where(col(Venue.id).in_(venue_ids))
    ).all()
    targets = list_content(session, context, CONTENT.c.target_id.in_(target_ids))
    return StoredValues(
        venues=get_venue_summaries(session, context.media, venue_ids),
        rows={venue.id: (venue, hours) for venue, hours in rows},
        targets={target.target_id: target for target in targets},
    )


def build_pending_correction(correction: Correction, stored: StoredValues) -> PendingCorrection:
    request, venue_id = correction.request, correction.venue_id
    values: dict[str, object] = {
        "id": correction.id,
        "kind": request["kind"],
        "text": request["text"],
        "created_at": correction.created_at,
        "venue": venue_id and stored.venues[venue_id],
    }
    if venue_id is None:
        values |= {"after": request}
    elif correction.target_id:
        values |= {"kind": "report", "target": stored.targets[correction.target_id]}
    elif correction.duplicate_of_venue_id:
        values |= {"duplicate_of": stored.venues[correction.duplicate_of_venue_id]}
    elif request["kind"] == "hours":
        venue, hours = stored.rows[venue_id]
        rules = get_entered_rules(hours) or build_imported_rules(hours, venue.nation)
        values |= {"before": rules, "after": request["openingRules"]}
    elif request["kind"] == "website":
        venue, _ = stored.rows[venue_id]
        values |= {"before": venue.website, "after": request["website"]}
    return PendingCorrection.model_validate(values)


def list_pending_corrections(session: Session, context: Context) -> PendingCorrectionList:
    statement = select_pending_corrections()
    oldest_first = statement.order_by(col(Correction.created_at), col(Correction.id))
    corrections = session.exec(oldest_first.limit(MAX_QUEUE_ITEM_COUNT)).all()
    stored = fetch_stored_values(session, context, corrections)
    items = [
        build_pending_correction(correction, stored)
        for correction in corrections
        # Another request can hide or delete a row between the queries.
        if correction.venue_ids <= stored.venues.keys()
        and (correction.target_id is None or correction.target_id in stored.targets)
    ]
    return PendingCorrectionList(items=items, total_count=count_rows(session, statement))
