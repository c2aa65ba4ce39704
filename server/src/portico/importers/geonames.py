"""GeoNames: the UK's populated places, and the world's cities."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import replace
from zipfile import ZipFile

from pydantic import BaseModel, NonNegativeInt

from portico.core.geography import Latitude, Longitude, Nation
from portico.importers.context import FormatError, ImportContext, ImportResult
from portico.places.foreign import MAJOR_CITY_POPULATION
from portico.places.storage import PlaceRecord, replace_foreign_cities, replace_places

PLACES_FILE_NAME = "geonames_gb.zip"
CITIES_FILE_NAME = "geonames_cities15000.zip"
COLUMN_NAMES = (
    *("id", "name", "ascii_name", "alternate_names", "lat", "lng", "feature_class"),
    *("feature_code", "country_code", "cc2", "admin1", "admin2", "admin3", "admin4"),
    *("population", "elevation", "dem", "time_zone", "modification_date"),
)
NATIONS = {
    "ENG": Nation.ENGLAND,
    "SCT": Nation.SCOTLAND,
    "WLS": Nation.WALES,
    "NIR": Nation.NORTHERN_IRELAND,
}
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


class GeoName(BaseModel):
    id: int
    name: str
    alternate_names: str
    lat: Latitude
    lng: Longitude
    feature_class: str
    feature_code: str
    country_code: str
    admin1: str
    admin2: str
    population: NonNegativeInt


def read_geonames(context: ImportContext, file_name: str, member_name: str) -> Iterator[GeoName]:
    with context.open_file(file_name) as file, ZipFile(file) as archive:
        if member_name not in archive.namelist():
            raise FormatError(f"the archive has no {member_name}")
        for line_number, line in enumerate(archive.open(member_name), start=1):
            values = line.decode().split("\t")
            if len(values) != len(COLUMN_NAMES):
                raise FormatError(
                    f"line {line_number} has {len(values)} fields, expected {len(COLUMN_NAMES)}"
                )
            yield GeoName.model_validate(dict(zip(COLUMN_NAMES, values, strict=True)))


def list_alternate_names(geoname: GeoName) -> list[str]:
    """Omit other scripts, their lower-case transliterations, and airport codes."""
    return [
        name
        for name in geoname.alternate_names.split(",")
        if name and unicodedata.name(name[0], "").startswith("LATIN CAPITAL") and not name.isupper()
    ]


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
    )


def build_place_records(geonames: Iterable[GeoName], counties: list[GeoName]) -> list[PlaceRecord]:
    """Return the places, and each county that is not named after a place within it."""
    county_names = {row.admin2: COUNCIL_TITLE_PATTERN.sub("", row.name) for row in counties}
    places = [build_place_record(row, county_names.get(row.admin2)) for row in geonames]
    eponymous_names = {place.name for place in places if place.name == place.county}
    return places + [
        replace(
            build_place_record(county, None),
            name=county_names[county.admin2],
            population=COUNTY_RANKING_POPULATION,
        )
        for county in counties
        if county_names[county.admin2] not in eponymous_names
    ]


def import_places(context: ImportContext) -> list[ImportResult]:
    counties: list[GeoName] = []
    geonames: dict[int, GeoName] = {}
    skip_counts: Counter[str] = Counter()
    for geoname in read_geonames(context, PLACES_FILE_NAME, "GB.txt"):
        if geoname.feature_code == COUNTY_FEATURE_CODE:
            counties.append(geoname)
        elif geoname.feature_class != "P" or geoname.name.endswith(" County Borough"):
            skip_counts["not a settlement"] += 1
        elif geoname.feature_code in DEFUNCT_FEATURE_CODES:
            skip_counts["no longer inhabited"] += 1
        elif geoname.admin1 not in NATIONS:
            skip_counts["no nation"] += 1
        else:
            geonames[geoname.id] = geoname

    context.register_file(PLACES_FILE_NAME, len(geonames))
    places = build_place_records(geonames.values(), counties)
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
