"""Stores opening hours, and keeps a year of their dated intervals."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, literal, select, update

from portico.core.bulk import copy_rows
from portico.core.clock import get_uk_today
from portico.core.geography import Nation
from portico.hours.expressions import resolve_opening_expression
from portico.hours.interval_json import build_next_opening_json, build_week_json
from portico.hours.models import HoursSource, OpeningInterval, VenueHours
from portico.hours.resolution import ResolvedHours, resolve_opening_rules
from portico.hours.rules import OpeningRules
from portico.hours.schemas import HoursDetails
from portico.venues.models import Venue

SEARCHABLE_DAY_COUNT = 366
# The margin covers the week after the last searchable date, and missed nightly runs.
RESOLVED_DAY_COUNT = SEARCHABLE_DAY_COUNT + 14
REFRESH_BATCH_SIZE = 100


def list_resolved_dates(today: date) -> list[date]:
    return [today + timedelta(days=offset) for offset in range(RESOLVED_DAY_COUNT)]


def resolve_venue_hours(
    hours: VenueHours, nation: Nation, dates: Sequence[date]
) -> ResolvedHours | None:
    """Return None when the hours are unknown."""
    if hours.expression is not None:
        return resolve_opening_expression(hours.expression, nation, dates)
    if hours.rules is None:
        return None
    return resolve_opening_rules(OpeningRules.model_validate(hours.rules), nation, dates)


def store_summary_intervals(session: Session, venue_ids: Sequence[UUID], today: date) -> None:
    session.connection().execute(
        update(VenueHours)
        .where(col(VenueHours.venue_id).in_(venue_ids))
        .values(
            summary_date=today,
            summary_week=build_week_json(col(VenueHours.venue_id), literal(today)),
            summary_next_opening=build_next_opening_json(col(VenueHours.venue_id), literal(today)),
        )
    )


def refresh_opening_intervals(session: Session, venue_ids: Sequence[UUID]) -> None:
    """Replace the intervals of `venue_ids`, from today on, in the caller's transaction."""
    today = get_uk_today()
    dates = list_resolved_dates(today)
    # The row lock keeps the nightly run from overwriting a concurrent edit with older rules.
    rows = session.exec(
        select(VenueHours, Venue.nation)
        .join(Venue)
        .where(col(Venue.id).in_(venue_ids))
        .order_by(col(Venue.id))
        .with_for_update(of=VenueHours)
        .execution_options(populate_existing=True)
    )
    interval_rows: list[tuple[UUID, date, str, str]] = []
    for hours, nation in rows:
        resolved = resolve_venue_hours(hours, Nation(nation), dates)
        hours.is_known = resolved is not None
        hours.is_closed_for_season = resolved is not None and resolved.is_closed_for_season
        if resolved is not None:
            interval_rows.extend((hours.venue_id, *interval) for interval in resolved.intervals)

    session.exec(delete(OpeningInterval).where(col(OpeningInterval.venue_id).in_(venue_ids)))
    copy_rows(session, "opening_intervals", ("venue_id", "date", "open", "close"), interval_rows)
    store_summary_intervals(session, venue_ids, today)


def split_into_batches(venue_ids: Sequence[UUID]) -> list[Sequence[UUID]]:
    start_indexes = range(0, len(venue_ids), REFRESH_BATCH_SIZE)
    return [venue_ids[index : index + REFRESH_BATCH_SIZE] for index in start_indexes]


def refresh_all_opening_intervals(session: Session) -> None:
    for batch in split_into_batches(session.exec(select(VenueHours.venue_id)).all()):
        refresh_opening_intervals(session, batch)
        session.commit()


def set_opening_rules(
    session: Session, *, venue_id: UUID, rules: OpeningRules, source: HoursSource
) -> None:
    """Replace a venue's hours, in the caller's transaction."""
    session.merge(VenueHours(venue_id=venue_id, source=source, rules=rules.model_dump(mode="json")))
    refresh_opening_intervals(session, [venue_id])


def get_hours_details(session: Session, venue_ids: Sequence[UUID]) -> dict[UUID, HoursDetails]:
    return {
        hours.venue_id: HoursDetails(
            source=hours.source,
            updated_at=hours.updated_at,
            note=hours.note,
            last_entry_minutes=(hours.rules or {}).get("lastEntryMinutes"),
        )
        for hours in session.exec(select(VenueHours).where(col(VenueHours.venue_id).in_(venue_ids)))
    }
