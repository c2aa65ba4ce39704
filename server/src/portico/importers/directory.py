"""Assembles the venue directory from its sources."""

from collections.abc import Callable, Iterator
from typing import BinaryIO, NamedTuple, TypeVar

from portico.importers import mapping_museums, open_street_map, wikidata
from portico.importers.cluster_records import build_cluster_record
from portico.importers.clusters import Cluster
from portico.importers.context import ImportContext, ImportResult
from portico.importers.mapping_museums import Museum
from portico.importers.matching import match_sources
from portico.importers.names import compare_names, parse_names
from portico.importers.open_street_map import MapObject
from portico.importers.venue_sync import synchronize_venues
from portico.importers.wikidata import WikidataItem
from portico.places.distance import measure_distance_metres

MAX_POINT_DISAGREEMENT_METRES = 2000

RecordT = TypeVar("RecordT")


class SourceRecords(NamedTuple):
    museums: list[Museum]
    map_objects: list[MapObject]
    wikidata_items: list[WikidataItem]


def load_records(
    context: ImportContext, file_name: str, read_records: Callable[[BinaryIO], list[RecordT]]
) -> list[RecordT]:
    with context.open_file(file_name) as file:
        records = read_records(file)
    context.register_file(file_name, len(records))
    return records


def load_sources(context: ImportContext) -> SourceRecords:
    return SourceRecords(
        load_records(context, mapping_museums.FILE_NAME, mapping_museums.read_museums),
        load_records(context, open_street_map.FILE_NAME, open_street_map.read_map_objects),
        load_records(context, wikidata.FILE_NAME, wikidata.read_wikidata_items),
    )


def describe_conflicts(cluster: Cluster) -> Iterator[str]:
    if not cluster.objects:
        return
    label = f"{cluster.objects[0].name} ({cluster.objects[0].source_key.source_id})"
    if cluster.is_closed:
        yield f"closed in Mapping Museums, listed in OpenStreetMap: {label}"
        return
    if cluster.museum:
        museum_names = parse_names(cluster.museum.name)
        if not compare_names(museum_names, cluster.objects[0].names, cluster.town_words):
            yield f"{cluster.museum.name} may have been renamed: {label}"
        metres = measure_distance_metres(cluster.museum.point, cluster.point)
        if metres > MAX_POINT_DISAGREEMENT_METRES:
            yield f"the sources' points are {metres / 1000:.1f} km apart: {label}"
    if cluster.has_conflicting_hours:
        yield f"the OpenStreetMap objects have different hours: {label}"


def import_venues(context: ImportContext) -> list[ImportResult]:
    sources = load_sources(context)
    clusters, skip_counts = match_sources(*sources)
    records = [
        build_cluster_record(context.session, item) for item in clusters if not item.is_closed
    ]
    closed_keys = [key for item in clusters if item.is_closed for key in item.source_keys]
    closed_keys += [item.source_key for item in sources.map_objects if item.is_closed]

    result = synchronize_venues(context.session, records, closed_keys=closed_keys)
    conflicts = [conflict for item in clusters for conflict in describe_conflicts(item)]
    return [
        ImportResult(
            "Venues", result.venue_counts, skip_counts, sorted(conflicts + result.conflicts)
        ),
        ImportResult("Opening hours", result.hours_counts),
    ]
