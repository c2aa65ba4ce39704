"""Groups the records of the three sources, which share no identifier, into clusters."""

from collections import Counter
from typing import NamedTuple

from portico.importers.additions import (
    ADJACENT_METRES,
    CLOSED,
    OUTSIDE_UK,
    SAME_BUILDING_METRES,
    UNNAMED,
    find_skip_reason,
)
from portico.importers.clusters import (
    MATCH_RADII_METRES,
    SAME_SITE_METRES,
    Cluster,
    is_close_match,
    pair_best_matches,
)
from portico.importers.mapping_museums import Museum
from portico.importers.names import Similarity
from portico.importers.open_street_map import MapObject
from portico.importers.renamings import merge_renamed_museums
from portico.importers.spatial_grid import SpatialGrid, is_in_uk_bounds
from portico.importers.wikidata import WikidataItem


class MatchResult(NamedTuple):
    clusters: list[Cluster]
    """Includes the closed museums."""
    skip_counts: Counter[str]
    """The museums and OpenStreetMap objects that give no venue, by reason."""


def find_museum_defect(museum: Museum) -> str | None:
    if not museum.is_open:
        return CLOSED
    return None if museum.nation else OUTSIDE_UK


def find_object_defect(map_object: MapObject) -> str | None:
    if not is_in_uk_bounds(map_object.point):
        return OUTSIDE_UK
    if not map_object.name or not map_object.names:
        return UNNAMED
    return CLOSED if map_object.is_closed else None


def is_object_match(
    cluster: Cluster, map_object: MapObject, similarity: Similarity, metres: float
) -> bool:
    """Galleries need a closer match: shops are often named after a street or a landmark."""
    if similarity >= Similarity.EQUAL:
        return True
    if cluster.is_closed and similarity < Similarity.EQUAL_CORE:
        return similarity == Similarity.SUBSET and metres <= ADJACENT_METRES
    if map_object.is_gallery:
        is_near = metres <= MATCH_RADII_METRES[Similarity.SUBSET]
        return is_near and cluster.is_art_venue and similarity >= Similarity.SUBSET
    return True


def is_renamed_museum(cluster: Cluster, map_object: MapObject, metres: float) -> bool:
    """Return whether a notable object occupies the building of a museum that matched none."""
    is_notable_museum = "wikidata" in map_object.tags and not map_object.is_gallery
    return cluster.is_unmatched and is_notable_museum and metres <= SAME_BUILDING_METRES


def find_same_venue(grid: SpatialGrid[Cluster], map_object: MapObject) -> Cluster | None:
    """Return the cluster of which `map_object` is a further object, such as its building."""
    wikidata_id = map_object.tags.get("wikidata")
    neighbours = sorted(
        grid.find_neighbours(map_object.point, SAME_SITE_METRES),
        key=lambda pair: (pair[0].is_closed, pair[1]),
    )
    for cluster, metres in neighbours:
        similarity = cluster.compare_with(map_object)
        if (wikidata_id and wikidata_id == cluster.tags.get("wikidata")) or (
            similarity >= Similarity.EQUAL_CORE
            and is_object_match(cluster, map_object, similarity, metres)
        ):
            return cluster
    return next(
        (item for item, metres in neighbours if is_renamed_museum(item, map_object, metres)), None
    )


def match_objects_to_museums(
    clusters: list[Cluster], map_objects: list[MapObject]
) -> list[MapObject]:
    """Add each museum's best object to its cluster, and return the remaining objects."""
    # A venue's second object must not pair with a neighbour that has a similar name.
    grid: SpatialGrid[MapObject] = SpatialGrid([])
    distinct_objects: list[MapObject] = []
    for item in sorted(map_objects, key=lambda item: -len(item.tags)):
        neighbours = grid.find_neighbours(item.point, SAME_SITE_METRES)
        if all(other.names[0].words != item.names[0].words for other, _ in neighbours):
            grid.add_item(item)
            distinct_objects.append(item)

    unmatched = {item.source_key: item for item in map_objects}
    for cluster, item in pair_best_matches(clusters, distinct_objects, is_object_match):
        cluster.add_object(unmatched.pop(item.source_key))
    return list(unmatched.values())


def cluster_sources(
    museums: list[Museum], map_objects: list[MapObject], wikidata_items: list[WikidataItem]
) -> MatchResult:
    clusters = [
        Cluster.from_name(museum.name, museum.town, museum.point, museum) for museum in museums
    ]
    skip_counts: Counter[str] = Counter()
    unmatched = match_objects_to_museums(clusters, map_objects)
    cluster_grid, unmatched_grid = SpatialGrid(clusters), SpatialGrid(unmatched)
    # Of several objects of a new venue, the best described one comes first and names it.
    for map_object in sorted(unmatched, key=lambda item: (item.is_gallery, -len(item.tags))):
        if same_venue := find_same_venue(cluster_grid, map_object):
            same_venue.add_object(map_object)
        elif reason := find_skip_reason(map_object, cluster_grid, unmatched_grid):
            skip_counts[reason] += 1
        else:
            clusters.append(Cluster(map_object.point, map_object.names, objects=[map_object]))
            cluster_grid.add_item(clusters[-1])

    for cluster, item in pair_best_matches(clusters, wikidata_items, is_close_match):
        cluster.wikidata_item = item
    return MatchResult(merge_renamed_museums(clusters), skip_counts)


def match_sources(
    museums: list[Museum], map_objects: list[MapObject], wikidata_items: list[WikidataItem]
) -> MatchResult:
    """Cluster the usable records, and count the others as skipped."""
    result = cluster_sources(
        [museum for museum in museums if museum.nation],
        [item for item in map_objects if not find_object_defect(item)],
        [item for item in wikidata_items if is_in_uk_bounds(item.point)],
    )
    result.skip_counts.update(filter(None, map(find_museum_defect, museums)))
    result.skip_counts.update(filter(None, map(find_object_defect, map_objects)))
    return result
