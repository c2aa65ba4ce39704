"""Recognises searches for places outside the UK."""

import re
from functools import cache
from importlib.resources import files

from sqlmodel import Session, col, func, select

from portico.core.text import normalize_search_text
from portico.places.models import ForeignCity, Place, PlaceName
from portico.places.postcode_format import PostcodePrefix
from portico.places.prefixes import has_prefix

MAJOR_CITY_POPULATION = 1_000_000
# "Man" is a city in Ivory Coast, but far more often the start of "Manchester".
UK_COMPLETION_FACTOR = 10
INFORMAL_COUNTRY_NAMES = {"america", "usa", "republic of ireland"}


@cache
def load_country_names() -> frozenset[str]:
    """Return the normalised names of all other countries, from tzdata's ISO 3166 table."""
    table = files("tzdata.zoneinfo").joinpath("iso3166.tab").read_text(encoding="utf-8")
    names = re.findall(r"^(?!GB)[A-Z]{2}\t([^(\n]+)", table, re.MULTILINE)
    return frozenset(map(normalize_search_text, names)) | INFORMAL_COUNTRY_NAMES


def is_foreign_postcode(prefix: PostcodePrefix) -> bool:
    """Return whether `prefix` is in Guernsey, Gibraltar, the Isle of Man or Jersey."""
    return prefix.outward.startswith(("GY", "GX", "IM", "JE"))


def is_foreign_name(session: Session, name: str) -> bool:
    """Return whether the normalised `name` more probably means a place abroad than a UK one."""
    is_country = name in load_country_names()
    city = session.get(ForeignCity, name)
    if city is None and not is_country:
        return False

    search_name = col(PlaceName.search_name)
    max_population = func.max(Place.population)
    namesake_population, completion_population = session.exec(
        select(max_population.filter(search_name == name), func.coalesce(max_population, 0))
        .join_from(PlaceName, Place)
        .where(has_prefix(search_name, name), col(PlaceName.is_primary) | (search_name == name))
    ).one()
    if is_country or city is None or city.population > MAJOR_CITY_POPULATION:
        return not namesake_population
    is_dominant = city.population > UK_COMPLETION_FACTOR * completion_population
    return namesake_population is None and is_dominant
