"""Writes imported venues. It knows no source's format, and never deletes a venue."""

from collections.abc import Iterable
from typing import NamedTuple

from pydantic import BaseModel, Field
from sqlmodel import Session, func, select

from portico.core.clock import get_utc_now
from portico.core.geography import Nation
from portico.core.table_sync import RowCounts, analyze_table
from portico.core.tables import Visibility
from portico.importers.models import Source, VenueSource
from portico.venues.enums import Subject, VenueType
from portico.venues.models import Venue, VenueOwner


class SourceKey(NamedTuple):
    source: Source
    source_id: str


class VenueRecord(BaseModel):
    """Every field but `source_keys` is written to the `Venue` attribute of the same name."""

    source_keys: list[SourceKey] = Field(exclude=True)
    name: str
    type: VenueType
    subject: Subject
    description: str
    prominence: int
    lat: float
    lng: float
    address: str
    town: str
    postcode: str
    nation: Nation


def lock_imported_venues(session: Session) -> dict[SourceKey, Venue]:
    """Block edits, but not reads or saves, so that an edit made meanwhile is not overwritten."""
    statement = select(VenueSource, Venue).join(Venue).with_for_update(of=Venue, key_share=True)
    return {
        SourceKey(link.source, link.source_id): venue for link, venue in session.exec(statement)
    }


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


def synchronize_venues(
    session: Session, records: Iterable[VenueRecord], *, closed_keys: Iterable[SourceKey]
) -> RowCounts:
    """Add or update a venue for each record. `removed` counts the venues hidden as closed."""
    venues = lock_imported_venues(session)
    closed_venues = (venues[key] for key in closed_keys if key in venues)
    row_counts = RowCounts(removed=hide_closed_venues(session, closed_venues))
    new_links: list[VenueSource] = []
    for record in records:
        venue = next((venues[key] for key in record.source_keys if key in venues), None)
        if venue is None:
            venue = Venue(**record.model_dump())
            session.add(venue)
            row_counts.added += 1
        elif update_unedited_fields(venue, record.model_dump()):
            row_counts.updated += 1
        else:
            row_counts.unchanged += 1
        new_links.extend(
            VenueSource(source=key.source, source_id=key.source_id, venue_id=venue.id)
            for key in record.source_keys
            if key not in venues
        )
    session.flush()
    session.add_all(new_links)
    analyze_table(session, Venue.metadata.tables[Venue.__tablename__])
    # Until a vacuum merges them, every name search would scan the index's pending entries.
    session.exec(select(func.gin_clean_pending_list("ix_venues_search_name")))
    return row_counts
