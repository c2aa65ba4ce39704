"""GeoNames: the UK's settlements, counties and landmarks, and the world's cities."""

import re
from collections import Counter
from dataclasses import replace

from portico.importers.context import ImportContext, ImportResult
from portico.importers.geonames_format import NATIONS, GeoName, list_alternate_names, read_geonames
from portico.importers.landmarks import build_landmark_records, is_landmark
from portico.places.foreign import MAJOR_CITY_POPULATION
from portico.places.storage import PlaceRecord, replace_foreign_cities, replace_places

PLACES_FILE_NAME = "geonames_gb.zip"
CITIES_FILE_NAME = "geonames_cities15000.zip"
POPULATED_FEATURE_CLASS = "P"
DEFUNCT_FEATURE_CODES = {"PPLH", "PPLQ", "PPLW"}
COUNTY_FEATURE_CODE = "ADM2"
NON_SETTLEMENT_FEATURE_CODES = {"PPLL", "PPLX", COUNTY_FEATURE_CODE}
# Ranks a county above a hamlet of the same name, and below its county town.
COUNTY_RANKING_POPULATION = 10_000
COUNCIL_TITLE_PATTERN = re.compile(
    r"^((City and |Royal |Metropolitan )?(Borough|City|County|District) of|Sir|The) "
    r"| (County Borough|City|Council)$",
    re.IGNORECASE,
)


def build_place_record(geoname: GeoName, county: str | None) -> PlaceRecord:
    return PlaceRecord(
        id=geoname.id,
        name=geoname.name,
        alternate_names=list_alternate_names(geoname),
        county=county,
        nation=NATIONS[geoname.admin1],
        population=geoname.population,
        lat=geoname.lat,
        lng=geoname.lng,
        is_settlement=geoname.feature_code not in NON_SETTLEMENT_FEATURE_CODES,
        short_names=[geoname.name.lower().removeprefix("isle of ")],
    )


def build_place_records(geonames: list[GeoName]) -> list[PlaceRecord]:
    """Return the places, each county that is not named after a place within it, and landmarks."""
    counties = [row for row in geonames if row.feature_code == COUNTY_FEATURE_CODE]
    county_names = {row.admin2: COUNCIL_TITLE_PATTERN.sub("", row.name) for row in counties}
    places = [
        build_place_record(row, county_names.get(row.admin2))
        for row in geonames
        if row.feature_class == POPULATED_FEATURE_CLASS
    ]
    eponymous_names = {place.name for place in places if place.name == place.county}
    places += [
        replace(
            build_place_record(county, None),
            name=county_names[county.admin2],
            population=COUNTY_RANKING_POPULATION,
        )
        for county in counties
        if county_names[county.admin2] not in eponymous_names
    ]
    return places + build_landmark_records(filter(is_landmark, geonames), county_names, places)


def find_skip_reason(geoname: GeoName) -> str | None:
    is_populated = geoname.feature_class == POPULATED_FEATURE_CLASS
    is_settlement = is_populated and not geoname.name.endswith(" County Borough")
    if not (is_settlement or geoname.feature_code == COUNTY_FEATURE_CODE or is_landmark(geoname)):
        return "not a destination"
    if geoname.feature_code in DEFUNCT_FEATURE_CODES:
        return "no longer inhabited"
    return None if geoname.admin1 in NATIONS else "no nation"


def import_places(context: ImportContext) -> list[ImportResult]:
    geonames: dict[int, GeoName] = {}
    skip_counts: Counter[str] = Counter()
    for geoname in read_geonames(context, PLACES_FILE_NAME, "GB.txt"):
        if reason := find_skip_reason(geoname):
            skip_counts[reason] += 1
        else:
            geonames[geoname.id] = geoname

    context.register_file(PLACES_FILE_NAME, len(geonames))
    places = build_place_records(list(geonames.values()))
    return [ImportResult("Places", replace_places(context.session, places), skip_counts)]


def import_foreign_cities(context: ImportContext) -> list[ImportResult]:
    cities: list[tuple[str, int]] = []
    skip_counts: Counter[str] = Counter()
    for city in read_geonames(context, CITIES_FILE_NAME, "cities15000.txt"):
        if city.country_code == "GB":
            skip_counts["in the UK"] += 1
            continue
        cities.append((city.name, city.population))
        if city.population > MAJOR_CITY_POPULATION:
            cities.append((city.name.removesuffix(" City"), city.population))
            # An alternate name can be the English one (Cologne) or an obsolete one (Victoria, for
            # Hong Kong), so it gets a population too low to outrank a UK namesake.
            cities.extend((name, MAJOR_CITY_POPULATION) for name in list_alternate_names(city))

    context.register_file(CITIES_FILE_NAME, len(cities))
    row_counts = replace_foreign_cities(context.session, cities)
    return [ImportResult("Foreign city names", row_counts, skip_counts)]
