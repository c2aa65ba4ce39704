"""Replaces the gazetteer's rows, in the caller's transaction."""

import math
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlmodel import Session, col, func

from portico.core.geography import Nation, Point
from portico.core.table_sync import RowCounts, RowSource, synchronize_table
from portico.core.text import normalize_search_text
from portico.places.models import ForeignCity, Place, PlaceName, Postcode, PostcodeDistrict
from portico.places.name_format import normalize_place_name
from portico.places.regions import format_region

PEOPLE_PER_SQUARE_KILOMETRE = 4000
MIN_RADIUS_METRES = 500
MAX_RADIUS_METRES = 20_000
# Added to every population, so that a hamlet recorded with 0 still has a weight.
BASE_POPULATION = 100
PRIMARY_NAME_FACTOR = 20
HAMLET_WEIGHT = BASE_POPULATION * PRIMARY_NAME_FACTOR
# A more notable landmark outranks such a hamlet, and a less notable one follows it.
HAMLET_NOTABILITY = 20


@dataclass(frozen=True)
class PlaceRecord:
    id: int
    name: str
    alternate_names: Sequence[str]
    county: str | None
    nation: Nation
    population: int
    lat: float
    lng: float
    is_settlement: bool = True
    is_landmark: bool = False
    short_names: Sequence[str] = ()
    """These rank as `name` does."""
    notability: int = HAMLET_NOTABILITY
    """A landmark's number of names in all languages."""

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


def estimate_radius_metres(place: PlaceRecord) -> float | None:
    if not place.is_settlement or place.population == 0:
        return None
    radius_kilometres = math.sqrt(place.population / PEOPLE_PER_SQUARE_KILOMETRE / math.pi)
    return min(MIN_RADIUS_METRES + 1000 * radius_kilometres, MAX_RADIUS_METRES)


def build_place_row(place: PlaceRecord) -> Sequence[object]:
    is_own_county = normalize_search_text(place.county or "") == normalize_search_text(place.name)
    return (
        place.id,
        place.name,
        format_region(None if is_own_county else place.county, place.nation),
        normalize_search_text(format_region(place.county, place.nation)),
        place.nation.value,
        place.population,
        place.is_settlement,
        place.is_landmark,
        place.lat,
        place.lng,
        estimate_radius_metres(place),
    )


def build_name_rows(place: PlaceRecord) -> Iterator[Sequence[object]]:
    primary_names = set(map(normalize_place_name, [place.name, *place.short_names]))
    base_weight = BASE_POPULATION + place.population + place.notability - HAMLET_NOTABILITY
    for name in {*primary_names, *map(normalize_place_name, place.alternate_names)} - {""}:
        is_primary = name in primary_names
        weight = base_weight * (PRIMARY_NAME_FACTOR if is_primary else 1)
        yield name, place.id, name[0], weight, is_primary, is_primary and place.population > 0


def replace_places(session: Session, places: Sequence[PlaceRecord]) -> RowCounts:
    row_counts = synchronize_table(session, Place, map(build_place_row, places))
    name_rows = (row for place in places for row in build_name_rows(place))
    synchronize_table(session, PlaceName, name_rows)
    return row_counts


def replace_foreign_cities(session: Session, cities: Iterable[tuple[str, int]]) -> RowCounts:
    """Store `cities`, given as (name, population)."""
    populations: dict[str, int] = {}
    for name, population in cities:
        if search_name := normalize_search_text(name):
            populations[search_name] = max(population, populations.get(search_name, 0))
    return synchronize_table(session, ForeignCity, populations.items())


def replace_postcodes(session: Session, postcodes: RowSource) -> tuple[RowCounts, RowCounts]:
    """Store `postcodes`, given as (code, lat, lng). Return their counts and their districts'."""
    postcode_counts = synchronize_table(session, Postcode, postcodes)
    districts = select(
        func.split_part(Postcode.code, " ", 1).label("outward_code"),
        func.percentile_cont(0.5).within_group(col(Postcode.lat)),
        func.percentile_cont(0.5).within_group(col(Postcode.lng)),
    ).group_by("outward_code")
    return postcode_counts, synchronize_table(session, PostcodeDistrict, districts)
