import re

from sqlmodel import Session

from portico.core.errors import NotFoundError
from portico.core.geography import Point
from portico.core.text import normalize_search_text
from portico.places.boundary import require_uk_point
from portico.places.foreign import is_foreign_name, is_foreign_postcode, load_country_names
from portico.places.name_search import search_by_prefix, search_misspelt_towns
from portico.places.nearest import find_settlement
from portico.places.postcode_format import parse_postcode_prefixes
from portico.places.postcode_search import search_postcodes
from portico.places.schemas import PlaceKind, PlaceResponse, PlaceSearchResponse

UK_SUFFIX_PATTERN = re.compile(r" (uk|u k|gb|united kingdom|(great )?britain)$")
# Transliteration can lengthen text, and PostgreSQL's levenshtein refuses over 255 characters.
MAX_NAME_LENGTH = 100
MAX_NAME_WORD_COUNT = 4


def split_name_and_region(search_text: str, normalized_text: str) -> list[tuple[str, str]]:
    """Return each (name, region) reading of "Newport, Wales" or "Newport Wales"."""
    words = normalized_text.split()
    name_before_comma, comma, _ = search_text.partition(",")
    word_counts = (
        [len(normalize_search_text(name_before_comma).split())]
        if comma
        else range(MAX_NAME_WORD_COUNT, 0, -1)
    )
    return [
        (" ".join(words[:word_count]), " ".join(words[word_count:]))
        for word_count in word_counts
        if 0 < word_count < len(words)
    ]


def search_places(session: Session, search_text: str) -> PlaceSearchResponse:
    full_text = normalize_search_text(search_text)[:MAX_NAME_LENGTH]
    text = UK_SUFFIX_PATTERN.sub("", full_text)
    if not text:
        return PlaceSearchResponse(items=[], outside_uk=False)

    if prefixes := parse_postcode_prefixes(text):
        return PlaceSearchResponse(
            items=search_postcodes(session, prefixes), outside_uk=is_foreign_postcode(prefixes[0])
        )

    items = search_by_prefix(session, text)
    is_foreign = text == full_text and is_foreign_name(session, text)
    if items or is_foreign:
        return PlaceSearchResponse(items=items, outside_uk=is_foreign)

    readings = split_name_and_region(search_text, text)
    for name, region in readings:
        items = search_by_prefix(session, name, region)
        if items or region in load_country_names():
            return PlaceSearchResponse(items=items, outside_uk=not items)

    # People also name counties that the gazetteer does not record: "Leeds, West Yorkshire".
    if "," in search_text and readings:
        text, _ = readings[0]
        items = search_by_prefix(session, text)
    return PlaceSearchResponse(
        items=items or search_misspelt_towns(session, text), outside_uk=False
    )


def get_nearest_place(session: Session, point: Point) -> PlaceResponse:
    require_uk_point(session, point)
    place = find_settlement(session, point)
    if place is None:
        raise NotFoundError("the gazetteer is empty: run `portico import-datasets`")
    return PlaceResponse(
        label=place.name, region=place.region, kind=PlaceKind.PLACE, lat=place.lat, lng=place.lng
    )
