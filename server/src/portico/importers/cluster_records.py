"""Combines the source records of a cluster into one `VenueRecord`."""

from sqlmodel import Session

from portico.core.geography import Point
from portico.importers import map_tags, mapping_museums
from portico.importers.clusters import Cluster
from portico.importers.context import DatasetError
from portico.importers.names import Similarity, compare_names, parse_name, parse_names
from portico.importers.venue_record import VenueRecord
from portico.places.distance import measure_distance_metres
from portico.places.models import Place
from portico.places.nearest import find_settlement
from portico.places.postcode_format import normalize_postcode

MIN_SETTLEMENT_RADIUS_METRES = 800


def require_settlement(session: Session, point: Point) -> Place:
    place = find_settlement(session, point)
    if place is None:
        raise DatasetError("The gazetteer has no settlement to name a venue's town after.")
    return place


def find_present_name(museum_name: str, cluster: Cluster) -> str | None:
    """Return OpenStreetMap's name, if `old_name` or Wikidata shows that the museum was renamed."""
    if not cluster.objects:
        return None

    def compare_texts(text: str, *other_texts: str) -> Similarity:
        return compare_names(parse_names(text), parse_names(*other_texts), cluster.town_words)

    present_name = cluster.objects[0].name
    similarity = compare_texts(museum_name, present_name)
    old_names = cluster.objects[0].tags.get("old_name", "").split(";")
    if compare_texts(museum_name, *old_names) > max(similarity, Similarity.SUBSET):
        return present_name
    # A different name alone can be that of the building which houses the museum.
    item = cluster.wikidata_item
    is_confirmed = item is not None and compare_texts(item.name, present_name) >= Similarity.EQUAL
    return present_name if similarity == Similarity.NONE and is_confirmed else None


def choose_spelling(museum_name: str, cluster: Cluster) -> str:
    """Take another source's form of the same name, unless it is shorter or repeats the name."""
    spellings = [item.name for item in cluster.objects]
    if cluster.wikidata_item:
        spellings.append(cluster.wikidata_item.name)
    original = parse_name(museum_name)
    for spelling in spellings:
        name = parse_name(spelling)
        if name.phrase.split() == original.phrase.split() * 2:
            continue
        is_same_name = name.core_text == original.core_text or name.words == original.words
        is_capitalized = spelling[0].isupper() and not spelling.split()[-1].islower()
        if is_same_name and is_capitalized and len(name.words) >= len(original.words):
            return spelling
    return museum_name


def build_added_record(session: Session, cluster: Cluster) -> VenueRecord:
    """Describe a venue that Mapping Museums does not list."""
    map_object, tags = cluster.objects[0], cluster.tags
    classification = map_tags.classify_tags(tags)
    place = require_settlement(session, cluster.point)
    metres = measure_distance_metres(cluster.point, Point(place.lat, place.lng))
    is_inside = metres <= max(place.radius_metres or 0, MIN_SETTLEMENT_RADIUS_METRES)
    is_public = cluster.wikidata_item is not None or map_tags.is_public_gallery(tags)
    return VenueRecord(
        source_keys=cluster.source_keys,
        name=map_object.name,
        type=classification.type,
        subject=classification.subject,
        description=f"{classification.noun_phrase} {'in' if is_inside else 'near'} {place.name}.",
        is_shop=map_object.is_gallery and ("shop" in tags or not is_public),
        lat=cluster.point.lat,
        lng=cluster.point.lng,
        address="",
        town=place.name,
        postcode="",
        nation=place.nation,
    )


def build_cluster_record(session: Session, cluster: Cluster) -> VenueRecord:
    if cluster.museum and cluster.museum.nation:
        record = mapping_museums.build_venue_record(cluster.museum, cluster.museum.nation)
        record.source_keys = cluster.source_keys
        present_name = find_present_name(record.name, cluster)
        record.name = present_name or choose_spelling(record.name, cluster)
        record.lat, record.lng = cluster.point
        record.town = record.town or require_settlement(session, cluster.point).name
    else:
        record = build_added_record(session, cluster)

    tags = cluster.tags
    record.address = record.address or map_tags.format_address(tags)
    record.postcode = record.postcode or normalize_postcode(tags.get("addr:postcode", "")) or ""
    record.hours = None if cluster.has_conflicting_hours else map_tags.get_hours(tags)
    record.details = map_tags.build_visitor_details(tags)
    record.details.website = cluster.website
    return record
