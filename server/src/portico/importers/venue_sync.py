"""Writes imported venues. It knows no source's format, and never deletes a venue."""

from collections.abc import Iterable
from typing import Any, NamedTuple
from uuid import UUID

from sqlmodel import Session, col, func, select

from portico.core.table_sync import RowCounts, analyze_table
from portico.core.tables import Visibility
from portico.editor.venue_values import MISSING_VALUES, update_venue_row
from portico.importers.hours_sync import synchronize_hours
from portico.importers.models import SourceKey, VenueSource
from portico.importers.venue_identity import (
    Assignment,
    Links,
    assign_records,
    list_unassigned_records,
)
from portico.importers.venue_record import VenueRecord
from portico.venues.models import Venue, VenueOwner


class SyncResult(NamedTuple):
    venue_counts: RowCounts
    """`removed` counts the venues hidden as closed."""
    hours_counts: RowCounts
    conflicts: list[str]


def lock_venues(session: Session) -> dict[UUID, Venue]:
    """Block edits, but not reads or saves, so that an edit made meanwhile is not overwritten."""
    statement = select(Venue).order_by(col(Venue.id)).with_for_update(key_share=True)
    return {venue.id: venue for venue in session.exec(statement)}


def combine_values(records: list[VenueRecord]) -> dict[str, Any]:
    """Take each value from the first of `records` in which it is not missing."""
    values: dict[str, Any] = {}
    for record in records:
        for name, value in (record.model_dump() | record.details.model_dump()).items():
            if values.get(name) in MISSING_VALUES:
                values[name] = value
    return values


def protect_entered_fields(venue: Venue, field_names: Iterable[str]) -> None:
    """Mark what a moderator entered for a venue that a source now lists for the first time."""
    entered_names = {name for name in field_names if getattr(venue, name) not in MISSING_VALUES}
    venue.edited_fields = sorted({*venue.edited_fields, *entered_names - {"prominence"}})


def update_unedited_fields(session: Session, venue: Venue, values: dict[str, object]) -> bool:
    """Return whether `venue` changed."""
    unedited_values = {name: values[name] for name in values.keys() - venue.edited_fields}
    return bool(update_venue_row(session, venue, unedited_values))


def update_assigned_venue(
    session: Session, venue: Venue, assignment: Assignment, *, is_linked: bool
) -> bool:
    """Return whether `venue` changed. `is_linked` means that an earlier import matched it."""
    values = combine_values(assignment.records)
    if assignment.record is None:
        missing_names = [name for name in values if getattr(venue, name) in MISSING_VALUES]
        return update_unedited_fields(
            session, venue, {name: values[name] for name in missing_names}
        )
    if not is_linked:
        protect_entered_fields(venue, values)
    # A record describes an open venue, so this restores one that an import hid as closed.
    return update_unedited_fields(session, venue, values | {"status": Visibility.ACTIVE})


def hide_closed_venues(session: Session, venues: Iterable[Venue]) -> int:
    """Hide each of `venues` that has no owner, and return the number that were visible."""
    owned_venue_ids = set(session.exec(select(VenueOwner.venue_id)))
    return sum(
        update_unedited_fields(session, venue, {"status": Visibility.HIDDEN})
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
        is_linked = venue_id in linked_ids
        if update_assigned_venue(session, venues[venue_id], assignment, is_linked=is_linked):
            row_counts.updated += 1
        else:
            row_counts.unchanged += 1
    for assignment in map(Assignment, list_unassigned_records(records, assignments)):
        venue = Venue(**combine_values(assignment.records))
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
