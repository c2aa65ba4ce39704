"""Decides whether an OpenStreetMap object that matches no museum is clearly a new venue."""

from portico.importers.clusters import Cluster
from portico.importers.map_tags import get_website
from portico.importers.names import Similarity, compare_names
from portico.importers.open_street_map import MapObject
from portico.importers.spatial_grid import SpatialGrid
from portico.importers.websites import get_host

SAME_BUILDING_METRES = 50
SAME_POSTCODE_METRES = 80
ADJACENT_METRES = 150
SITE_METRES = 400
LARGE_SITE_METRES = 900
SAME_TOWN_METRES = 3000
MISPLACED_METRES = 5000
MIN_SITE_OBJECT_COUNT = 3
# OpenStreetMap's first year. A museum that closed earlier has no stale object.
FIRST_MAPPING_YEAR = 2004

CLOSED = "closed"
OUTSIDE_UK = "outside the UK"
UNNAMED = "no distinctive name"
POSSIBLE_DUPLICATE = "possible duplicate"
PART_OF_SITE = "part of a larger site"


def is_independent(map_object: MapObject, neighbour: Cluster) -> bool:
    """Return whether the object has hours, or a website host, that `neighbour` does not."""
    hours, website = map_object.tags.get("opening_hours"), get_website(map_object.tags)
    if hours and hours != neighbour.tags.get("opening_hours"):
        return True
    return bool(website) and get_host(website) != get_host(get_website(neighbour.tags))


def is_possible_gallery_duplicate(gallery: MapObject, neighbour: Cluster, metres: float) -> bool:
    similarity = neighbour.compare_with(gallery)
    may_be_renamed = (
        "wikidata" in gallery.tags and neighbour.is_art_venue and metres <= ADJACENT_METRES
    )
    if not neighbour.objects and (similarity or (may_be_renamed and not neighbour.is_closed)):
        return True
    is_inside = metres <= SAME_BUILDING_METRES and bool(neighbour.museum or similarity)
    is_related = is_inside or similarity >= Similarity.SUBSET
    return is_related and not is_independent(gallery, neighbour)


def is_renamed_or_misplaced(map_object: MapObject, neighbour: Cluster, metres: float) -> bool:
    """Return whether `neighbour`, a museum that matched no object, may be this one."""
    # Here even the town's name counts as a shared word.
    similarity = compare_names(neighbour.names, map_object.names, town_words=frozenset())
    if similarity >= Similarity.SUBSET:
        return True
    if metres > (SAME_TOWN_METRES if similarity else SITE_METRES):
        return False
    if is_independent(map_object, neighbour):
        return not neighbour.is_closed and metres <= (
            SITE_METRES if similarity else SAME_POSTCODE_METRES
        )
    if neighbour.museum and neighbour.is_closed:
        may_be_mapped = neighbour.museum.latest_closing_year >= FIRST_MAPPING_YEAR
        is_same_building = may_be_mapped and metres <= SAME_BUILDING_METRES
        return is_same_building or bool(neighbour.compare_with(map_object))
    return True


def is_possible_duplicate(map_object: MapObject, neighbour: Cluster, metres: float) -> bool:
    if map_object.is_gallery:
        return is_possible_gallery_duplicate(map_object, neighbour, metres)
    if not neighbour.objects:
        return is_renamed_or_misplaced(map_object, neighbour, metres)
    similarity = neighbour.compare_with(map_object)
    is_related = similarity >= Similarity.SUBSET and metres <= SAME_TOWN_METRES
    return similarity >= Similarity.EQUAL or (
        is_related and not is_independent(map_object, neighbour)
    )


def is_part_of_site(
    map_object: MapObject, neighbour: Cluster, metres: float, unmatched: SpatialGrid[MapObject]
) -> bool:
    """Open-air museums and dockyards have each building or ship mapped as a museum."""
    if metres > LARGE_SITE_METRES or neighbour.is_closed or is_independent(map_object, neighbour):
        return False
    if neighbour.museum is None:
        has_gallery = map_object.is_gallery or neighbour.objects[0].is_gallery
        return not has_gallery and metres <= SAME_BUILDING_METRES
    has_museum_name = any(name.phrase in map_object.names[0].phrase for name in neighbour.names)
    if not map_object.is_gallery and metres <= (
        SITE_METRES if has_museum_name else ADJACENT_METRES
    ):
        return True
    exhibit_count = sum(
        not item.is_gallery and not is_independent(item, neighbour)
        for item, _ in unmatched.find_neighbours(map_object.point, SITE_METRES)
    )
    return exhibit_count >= MIN_SITE_OBJECT_COUNT


def find_skip_reason(
    map_object: MapObject, clusters: SpatialGrid[Cluster], unmatched: SpatialGrid[MapObject]
) -> str | None:
    if not map_object.names[0].core_words and not get_website(map_object.tags):
        return UNNAMED
    radius_metres = SITE_METRES if map_object.is_gallery else MISPLACED_METRES
    for neighbour, metres in clusters.find_neighbours(map_object.point, radius_metres):
        if is_possible_duplicate(map_object, neighbour, metres):
            return CLOSED if neighbour.is_closed else POSSIBLE_DUPLICATE
        if is_part_of_site(map_object, neighbour, metres, unmatched):
            return PART_OF_SITE
    return None
