"""Finds the stored venue of each record, so that a venue keeps its id across imports."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from portico.core.geography import Point
from portico.importers.clusters import Cluster, is_close_match, pair_best_matches
from portico.importers.models import Source, SourceKey, VenueSource
from portico.importers.venue_record import VenueRecord
from portico.venues.models import Venue

Links = dict[SourceKey, VenueSource]


@dataclass
class Assignment:
    """The records of one venue."""

    record: VenueRecord | None = None
    merged_records: list[VenueRecord] = field(default_factory=list)
    """Those of the venues that a moderator merged into this one. They set only missing values."""

    @property
    def records(self) -> list[VenueRecord]:
        return [self.record, *self.merged_records] if self.record else self.merged_records


def assign_by_link(
    records: list[VenueRecord], links: Links, venues: dict[UUID, Venue]
) -> dict[UUID, Assignment]:
    """If a venue's sources now form several records, prefer the museum, then the equal name."""

    def rank_link(link: VenueSource, record: VenueRecord) -> tuple[bool, ...]:
        has_other_name = record.name != venues[link.venue_id].name
        return link.source != Source.MAPPING_MUSEUMS, link.is_merged, has_other_name

    linked_records = [
        (links[key], record) for record in records for key in record.source_keys if key in links
    ]
    assignments: dict[UUID, Assignment] = {}
    assigned_keys: set[SourceKey] = set()
    for link, record in sorted(linked_records, key=lambda pair: rank_link(*pair)):
        if record.source_keys[0] in assigned_keys:
            continue
        assignment = assignments.setdefault(link.venue_id, Assignment())
        if link.is_merged:
            assignment.merged_records.append(record)
        elif assignment.record is None:
            assignment.record = record
        else:
            continue
        assigned_keys.add(record.source_keys[0])
    return assignments


def assign_by_name(records: list[VenueRecord], venues: Iterable[Venue]) -> dict[UUID, Assignment]:
    """Recognise a venue that a moderator added, or whose object was redrawn with a new id."""
    venue_ids = {
        Cluster.from_name(venue.name, venue.town, Point(venue.lat, venue.lng)): venue.id
        for venue in venues
    }
    candidates = {Cluster.from_name(item.name, item.town, item.point): item for item in records}
    pairs = pair_best_matches(list(venue_ids), list(candidates), is_close_match)
    return {venue_ids[stored]: Assignment(candidates[imported]) for stored, imported in pairs}


def list_unassigned_records(
    records: list[VenueRecord], assignments: dict[UUID, Assignment]
) -> list[VenueRecord]:
    keys = {record.source_keys[0] for item in assignments.values() for record in item.records}
    return [record for record in records if record.source_keys[0] not in keys]


def assign_records(
    records: list[VenueRecord], links: Links, venues: dict[UUID, Venue]
) -> dict[UUID, Assignment]:
    assignments = assign_by_link(records, links, venues)
    unassigned_venues = (venue for venue in venues.values() if venue.id not in assignments)
    unassigned_records = list_unassigned_records(records, assignments)
    return assignments | assign_by_name(unassigned_records, unassigned_venues)
