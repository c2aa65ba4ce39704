"""Writes imported venues. It knows no source's format, and never deletes a venue."""

from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

from sqlmodel import Session, col, func, select

from portico.core.clock import get_utc_now
from portico.core.table_sync import RowCounts, analyze_table
from portico.core.tables import Visibility
from portico.importers.hours_sync import synchronize_hours
from portico.importers.models import SourceKey, VenueSource
from portico.importers.venue_identity import (
    Assignment,
    Links,
    assign_records,
    list_unassigned_records,
)
from portico.importers.venue_record import VenueRecord, VisitorDetails
from portico.venues.models import Venue, VenueOwner

MISSING_VALUES = (None, "", "unknown")


class SyncResult(NamedTuple):
    venue_counts: RowCounts
    """`removed` counts the venues hidden as closed."""
    hours_counts: RowCounts
    conflicts: list[str]


def lock_venues(session: Session) -> dict[UUID, Venue]:
    """Block edits, but not reads or saves, so that an edit made meanwhile is not overwritten."""
    statement = select(Venue).order_by(col(Venue.id)).with_for_update(key_share=True)
    return {venue.id: venue for venue in session.exec(statement)}


def combine_values(assignment: Assignment, venue: Venue | None = None) -> dict[str, Any]:
    details: dict[str, Any] = {}
    for record in reversed(assignment.records):
        details |= record.details.model_dump(exclude_defaults=True)
    if assignment.record is None:
        return {
            name: value for name, value in details.items() if getattr(venue, name) in MISSING_VALUES
        }
    return assignment.record.model_dump() | VisitorDetails(**details).model_dump()


def protect_entered_fields(venue: Venue, field_names: Iterable[str]) -> None:
    """Mark what a moderator entered for a venue that a source now lists for the first time."""
    entered_names = {name for name in field_names if getattr(venue, name) not in MISSING_VALUES}
    venue.edited_fields = sorted({*venue.edited_fields, *entered_names - {"prominence"}})


def update_unedited_fields(venue: Venue, values: dict[str, object]) -> bool:
    """Return whether `venue` changed."""
    changes = {
        name: value
        for name, value in values.items()
        if name not in venue.edited_fields and getattr(venue, name) != value
    }
    if changes:
        venue.sqlmodel_update(changes | {"version": venue.version + 1, "updated_at": get_utc_now()})
    return bool(changes)


def hide_closed_venues(session: Session, venues: Iterable[Venue]) -> int:
    """Hide each of `venues` that has no owner, and return the number that were visible."""
    owned_venue_ids = set(session.exec(select(VenueOwner.venue_id)))
    return sum(
        update_unedited_fields(venue, {"status": Visibility.HIDDEN})
        for venue in venues
        if venue.id not in owned_venue_ids
    )


def update_links(session: Session, links: Links, assignments: dict[UUID, Assignment]) -> set[UUID]:
    """Link each source key to its venue, and return the venues whose keys all match others now.

    Those keep their links, so that they keep their ids if the match is undone.
    """
    duplicate_ids: set[UUID] = set()
    for venue_id, assignment in assignments.items():
        for record in assignment.records:
            matched_venue_id = venue_id if record is assignment.record else None
            values = {"venue_id": venue_id, "matched_venue_id": matched_venue_id}
            for key in record.source_keys:
                link = links.get(key)
                if link is None:
                    session.add(VenueSource.model_validate(key._asdict() | values))
                elif link.venue_id not in assignments:
                    duplicate_ids.add(link.venue_id)
                elif link.venue_id != venue_id and not link.is_merged:
                    link.sqlmodel_update(values)
    return duplicate_ids


def synchronize_venues(
    session: Session, records: list[VenueRecord], *, closed_keys: Iterable[SourceKey]
) -> SyncResult:
    venues = lock_venues(session)
    links = {SourceKey(row.source, row.source_id): row for row in session.exec(select(VenueSource))}
    linked_ids = {link.venue_id for link in links.values() if not link.is_merged}
    assignments = assign_records(records, links, venues)

    row_counts = RowCounts()
    for venue_id, assignment in assignments.items():
        values = combine_values(assignment, venues[venue_id])
        if venue_id not in linked_ids:
            protect_entered_fields(venues[venue_id], values)
        if update_unedited_fields(venues[venue_id], values):
            row_counts.updated += 1
        else:
            row_counts.unchanged += 1
    for assignment in map(Assignment, list_unassigned_records(records, assignments)):
        venue = Venue(**combine_values(assignment))
        session.add(venue)
        venues[venue.id], assignments[venue.id] = venue, assignment
        row_counts.added += 1
    session.flush()

    closed_links = (links[key] for key in closed_keys if key in links)
    closed_ids = {link.venue_id for link in closed_links if not link.is_merged} - assignments.keys()
    row_counts.removed = hide_closed_venues(session, (venues[item] for item in closed_ids))
    conflicts = [
        f"now matches another venue, and may need merging: {venues[venue_id].name} ({venue_id})"
        for venue_id in update_links(session, links, assignments)
        if venues[venue_id].status == Visibility.ACTIVE
    ]
    hours_counts = synchronize_hours(session, venues.values(), assignments)

    analyze_table(session, Venue.metadata.tables[Venue.__tablename__])
    # Until a vacuum merges them, every name search would scan the index's pending entries.
    session.exec(select(func.gin_clean_pending_list("ix_venues_search_name")))
    return SyncResult(row_counts, hours_counts, conflicts)
