"""What the claim, correction and feedback queues share."""

from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from portico.claims.models import Claim
from portico.core.clock import get_uk_today
from portico.core.database import acquire_advisory_lock
from portico.core.errors import ConflictError, NotFoundError
from portico.corrections.models import Correction
from portico.media.store import MediaStore
from portico.venues.models import Venue
from portico.venues.schemas import VenueSummary
from portico.venues.summaries import fetch_venue_summaries, select_venue_summaries

MAX_QUEUE_ITEM_COUNT = 200

QueueRowT = TypeVar("QueueRowT", Claim, Correction)


def acquire_moderation_lock(session: Session) -> None:
    """Serialise moderators' writes. A merge locks many rows, so concurrent ones could deadlock."""
    acquire_advisory_lock(session, "moderation")


def lock_undecided_row(session: Session, model: type[QueueRowT], row_id: UUID) -> QueueRowT:
    acquire_moderation_lock(session)
    row = session.get(model, row_id, with_for_update=True)
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    if row.decided_at is not None:
        raise ConflictError(
            f"{model.__name__} {row_id} is already {row.state}", code="already_decided"
        )
    return row


def count_rows(session: Session, statement: SelectOfScalar[Any]) -> int:
    return session.exec(select(func.count()).select_from(statement.subquery())).one()


def get_venue_summaries(
    session: Session, media: MediaStore, venue_ids: Sequence[UUID]
) -> dict[UUID, VenueSummary]:
    statement = select_venue_summaries(media, start_date=get_uk_today())
    summaries = fetch_venue_summaries(session, statement.where(col(Venue.id).in_(venue_ids)))
    return {summary.id: summary for summary in summaries}
