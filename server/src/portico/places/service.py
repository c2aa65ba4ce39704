import re

from sqlmodel import Session

from portico.core.errors import NotFoundError
from portico.core.geography import Point
from portico.places.boundary import require_uk_point
from portico.places.distance import measure_distance_metres
from portico.places.foreign import is_foreign_name, is_foreign_postcode, load_country_names
from portico.places.name_format import normalize_place_name, remove_optional_words
from portico.places.name_search import search_by_full_name, search_by_prefix, search_misspelt_names
from portico.places.nearest import find_settlement
from portico.places.postcode_format import parse_postcode_prefixes
from portico.places.postcode_search import search_postcodes
from portico.places.schemas import PlaceKind, PlaceResponse, PlaceSearchResponse

UK_SUFFIX_PATTERN = re.compile(r" (uk|u k|gb|united kingdom|(great )?britain)$")
# Transliteration can lengthen text, and PostgreSQL's levenshtein refuses over 255 characters.
MAX_NAME_LENGTH = 100
MAX_NAME_WORD_COUNT = 4
MAX_REGION_RADIUS_METRES = 70_000


def split_name_and_region(search_text: str, normalized_text: str) -> list[tuple[str, str]]:
    """Return each (name, region) reading of "Newport, Wales" or "Newport Wales"."""
    words = normalized_text.split()
    name_before_comma, comma, _ = search_text.partition(",")
    word_counts = (
        [len(normalize_place_name(name_before_comma).split())]
        if comma
        else range(MAX_NAME_WORD_COUNT, 0, -1)
    )
    return [
        (" ".join(words[:word_count]), " ".join(words[word_count:]))
        for word_count in word_counts
        if 0 < word_count < len(words)
    ]


def search_name(session: Session, text: str) -> tuple[str, list[PlaceResponse]]:
    """Return the form of `text` that has matches, with or without its optional words, and those."""
    items = search_by_prefix(session, text)
    short_name = remove_optional_words(text)
    if items or short_name == text:
        return text, items
    items = search_by_full_name(session, short_name)
    return short_name if items else text, items


def search_first_of_two_names(
    session: Session, readings: list[tuple[str, str]]
) -> list[PlaceResponse]:
    """Return Leeds for "leeds west yorkshire", whose parts name two places near each other."""
    for name, region in readings:
        regions = search_by_full_name(session, region)
        items = [
            item
            for item in (search_by_full_name(session, name) if regions else [])
            if measure_distance_metres(item.point, regions[0].point) <= MAX_REGION_RADIUS_METRES
        ]
        if items and not is_foreign_name(session, name):
            return items
    return []


def search_qualified_name(session: Session, search_text: str, text: str) -> PlaceSearchResponse:
    """Read `text`, with which no name starts, as a name and a region, or as a typing error."""
    readings = split_name_and_region(search_text, text)
    for name, region in readings:
        items = search_by_prefix(session, name, region)
        if items or region in load_country_names():
            return PlaceSearchResponse(items=items, outside_uk=not items)

    # People also name regions that a place's row does not record: "Leeds, West Yorkshire".
    if "," in search_text and readings:
        name, _ = readings[0]
        return PlaceSearchResponse(items=search_places(session, name).items, outside_uk=False)
    items = search_misspelt_names(session, text) or search_first_of_two_names(session, readings)
    return PlaceSearchResponse(items=items, outside_uk=False)


def search_towns_in_region(session: Session, search_text: str, text: str) -> list[PlaceResponse]:
    return [
        item
        for name, region in split_name_and_region(search_text, text)
        for item in search_by_full_name(session, name, region)
        if item.kind is PlaceKind.PLACE
    ]


def search_places(session: Session, search_text: str) -> PlaceSearchResponse:
    full_text = normalize_place_name(search_text)[:MAX_NAME_LENGTH]
    text = UK_SUFFIX_PATTERN.sub("", full_text)
    if not text:
        return PlaceSearchResponse(items=[], outside_uk=False)

    if prefixes := parse_postcode_prefixes(text):
        return PlaceSearchResponse(
            items=search_postcodes(session, prefixes), outside_uk=is_foreign_postcode(prefixes[0])
        )

    name, items = search_name(session, text)
    if text == full_text and any(is_foreign_name(session, form) for form in {text, name}):
        return PlaceSearchResponse(items=items, outside_uk=True)
    if not items:
        return search_qualified_name(session, search_text, text)
    # "Cardiff, Wales" means the town, although an airport's name starts with it.
    if items[0].kind is PlaceKind.LANDMARK:
        items = search_towns_in_region(session, search_text, text) or items
    return PlaceSearchResponse(items=items, outside_uk=False)


def get_nearest_place(session: Session, point: Point) -> PlaceResponse:
    require_uk_point(session, point)
    place = find_settlement(session, point)
    if place is None:
        raise NotFoundError("the gazetteer is empty: run `portico import-datasets`")
    return PlaceResponse(
        label=place.name, region=place.region, kind=PlaceKind.PLACE, lat=place.lat, lng=place.lng
    )
