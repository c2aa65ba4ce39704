"""Selects the GeoNames features, other than settlements, that people name as a destination.

The codes are listed at https://www.geonames.org/export/codes.html.
"""

import re
from collections.abc import Iterable, Mapping

from portico.importers.geonames_format import NATIONS, GeoName, list_alternate_names
from portico.places.distance import measure_distance_metres
from portico.places.name_format import (
    format_station_name,
    normalize_place_name,
    remove_optional_words,
)
from portico.places.storage import PlaceRecord

STATION_CODES = ("MTRO", "RSTN")
AIRPORT_CODE = "AIRP"
REGION_CODES = ("AREA", "HLLS", "MTS", "PEN", "RGN", "UPLD", "ZN")
OPEN_SPACE_CODES = ("BCH", "CAPE", "FRST", "PRK", "SQR", "ST")
ATTRACTION_CODES = ("AMUS", "OBPT", "PAL", "ZOO")
HISTORIC_SITE_CODES = ("ANS", "CH", "CSTL", "EST", "FT", "HSTS", "MNMT", "MSTY", "RUIN", "WALLA")
STRUCTURE_CODES = ("ADMF", "BDG", "BLDG", "GDN", "LIBR", "MALL", "MKT", "OPRA", "THTR", "TOWR")
# A feature needs this many alternate names, which are the data's only measure of notability.
MIN_ALTERNATE_NAME_COUNTS = {
    **dict.fromkeys((*STATION_CODES, AIRPORT_CODE, "BUSTN"), 0),
    **dict.fromkeys((*REGION_CODES, *OPEN_SPACE_CODES, *ATTRACTION_CODES), 0),
    **dict.fromkeys(("MOOR", "MRSH"), 1),
    **dict.fromkeys((*HISTORIC_SITE_CODES, *STRUCTURE_CODES), 3),
    **dict.fromkeys(("ISL", "ISLS", "LK", "MT", "STDM", "UNIV"), 5),
}
# GeoNames also files tram stops as stations, air bases as airports, and woods as forests.
REQUIRED_NAME_WORDS = {"MTRO": "Station", AIRPORT_CODE: "Airport", "FRST": "Forest"}
EXCLUDED_NAME_PATTERN = re.compile(r"\b(disused|historical|hotel|inn)\b", re.I)
ADDRESS_PATTERN = re.compile(r", \D.*")
MIN_CITY_POPULATION = 100_000
DUPLICATE_RADIUS_METRES = 20_000


def count_alternate_names(geoname: GeoName) -> int:
    return len(geoname.alternate_names.split(",")) if geoname.alternate_names else 0


def is_landmark(geoname: GeoName) -> bool:
    min_name_count = MIN_ALTERNATE_NAME_COUNTS.get(geoname.feature_code)
    return (
        min_name_count is not None
        and count_alternate_names(geoname) >= min_name_count
        and REQUIRED_NAME_WORDS.get(geoname.feature_code, "") in geoname.name
        and not EXCLUDED_NAME_PATTERN.search(geoname.name)
    )


def list_short_names(name: str, city_names: set[str]) -> list[str]:
    """Return "skye" for "Island of Skye", and "heathrow" for "London Heathrow Airport"."""
    search_name = normalize_place_name(name)
    short_names = [remove_optional_words(search_name), *name.split(" - ")]
    first_word, _, other_words = search_name.partition(" ")
    # One remaining word is generic: "Leeds station", "Edinburgh Castle".
    if first_word in city_names and " " in other_words:
        short_names += [other_words, other_words.removesuffix(" airport")]
    return short_names


def list_truncated_names(name: str) -> list[str]:
    """Return "bath station" for "Bath Spa station", and likewise for an airport."""
    *words, last_word = normalize_place_name(name).split(" ")
    if last_word not in ("airport", "station"):
        return []
    return [" ".join([*words[:word_count], last_word]) for word_count in range(1, len(words))]


def build_landmark_record(
    geoname: GeoName, county: str | None, city_names: set[str]
) -> PlaceRecord:
    name = ADDRESS_PATTERN.sub("", geoname.name)
    alternate_names = list_alternate_names(geoname)
    if geoname.feature_code in STATION_CODES:
        name, *alternate_names = map(format_station_name, [name, *alternate_names])
    short_names = list_short_names(name, city_names)
    truncated_names = [item for text in short_names for item in list_truncated_names(text)]
    return PlaceRecord(
        id=geoname.id,
        name=name,
        alternate_names=alternate_names + truncated_names,
        county=county,
        nation=NATIONS[geoname.admin1],
        population=0,
        lat=geoname.lat,
        lng=geoname.lng,
        is_settlement=False,
        is_landmark=True,
        short_names=short_names,
        notability=count_alternate_names(geoname),
    )


def is_duplicate(landmark: PlaceRecord, namesake: PlaceRecord) -> bool:
    """GeoNames also lists some notable landmarks as hamlets, which do not replace them."""
    is_near = measure_distance_metres(landmark.point, namesake.point) <= DUPLICATE_RADIUS_METRES
    return is_near and (namesake.population > 0 or namesake.notability >= landmark.notability)


def build_landmark_records(
    geonames: Iterable[GeoName], county_names: Mapping[str, str], places: list[PlaceRecord]
) -> list[PlaceRecord]:
    """Omit a landmark that repeats a county, one of `places` or another landmark."""
    city_names = {place.name.lower() for place in places if place.population >= MIN_CITY_POPULATION}
    namesakes: dict[str, list[PlaceRecord]] = {}
    for place in places:
        namesakes.setdefault(normalize_place_name(place.name), []).append(place)

    landmarks = []
    for geoname in sorted(geonames, key=count_alternate_names, reverse=True):
        landmark = build_landmark_record(geoname, county_names.get(geoname.admin2), city_names)
        others = namesakes.setdefault(normalize_place_name(landmark.name), [])
        is_county = landmark.name in county_names.values()
        if not is_county and not any(is_duplicate(landmark, other) for other in others):
            others.append(landmark)
            landmarks.append(landmark)
    return landmarks
