"""Writes OpenStreetMap hours, and never those that an owner or moderator has set."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session, select

from portico.core.clock import get_utc_now
from portico.core.table_sync import RowCounts, analyze_table
from portico.hours.expressions import extract_note
from portico.hours.models import HoursSource, OpeningInterval, VenueHours
from portico.hours.service import refresh_opening_intervals, split_into_batches
from portico.importers.venue_identity import Assignment
from portico.venues.models import Venue


def synchronize_hours(
    session: Session, venues: Iterable[Venue], assignments: dict[UUID, Assignment]
) -> RowCounts:
    """The caller holds the locks of `venues`."""
    stored_hours = {hours.venue_id: hours for hours in session.exec(select(VenueHours))}
    row_counts = RowCounts()
    changed_ids: list[UUID] = []
    for venue in venues:
        hours = stored_hours.get(venue.id)
        if "hours" in venue.edited_fields or (
            hours and hours.source != HoursSource.OPEN_STREET_MAP
        ):
            continue
        records = assignments.get(venue.id, Assignment()).records
        imported = next((record.hours for record in records if record.hours), None)
        if imported is None:
            if hours:
                session.delete(hours)
                row_counts.removed += 1
        elif hours and hours.expression == imported.expression:
            hours.updated_at = imported.checked_at or hours.updated_at
            row_counts.unchanged += 1
        else:
            row_counts.added += hours is None
            row_counts.updated += hours is not None
            hours = hours or VenueHours(venue_id=venue.id, source=HoursSource.OPEN_STREET_MAP)
            hours.expression = imported.expression
            hours.note = extract_note(imported.expression)
            hours.updated_at = imported.checked_at or get_utc_now()
            session.add(hours)
            changed_ids.append(venue.id)

    for batch in split_into_batches(changed_ids):
        refresh_opening_intervals(session, batch)
    analyze_table(session, OpeningInterval.metadata.tables[OpeningInterval.__tablename__])
    return row_counts
