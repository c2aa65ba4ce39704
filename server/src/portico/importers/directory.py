"""Assembles the venue directory from its sources."""

from collections import Counter

from sqlmodel import Session

from portico.core.geography import Point
from portico.importers import mapping_museums
from portico.importers.context import ImportContext, ImportResult
from portico.importers.mapping_museums import Museum
from portico.importers.venue_sync import VenueRecord, synchronize_venues
from portico.places.nearest import find_settlement


def load_museums(context: ImportContext) -> list[Museum]:
    with context.open_file(mapping_museums.FILE_NAME) as file:
        museums = mapping_museums.read_museums(file)
    context.register_file(mapping_museums.FILE_NAME, len(museums))
    return museums


def fill_missing_towns(session: Session, records: list[VenueRecord]) -> None:
    for record in records:
        if not record.town and (place := find_settlement(session, Point(record.lat, record.lng))):
            record.town = place.name


def import_venues(context: ImportContext) -> list[ImportResult]:
    museums = load_museums(context)
    records: list[VenueRecord] = []
    skip_counts: Counter[str] = Counter()
    for museum in museums:
        if not museum.is_open:
            skip_counts["closed"] += 1
        elif museum.nation is None:
            skip_counts["outside the UK"] += 1
        else:
            records.append(mapping_museums.build_venue_record(museum, museum.nation))
    fill_missing_towns(context.session, records)

    closed_keys = [museum.source_key for museum in museums if not museum.is_open]
    row_counts = synchronize_venues(context.session, records, closed_keys=closed_keys)
    return [ImportResult("Venues", row_counts, skip_counts)]
