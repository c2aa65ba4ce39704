"""Recognises searches for places outside the UK."""

import re
from functools import cache
from importlib.resources import files

from sqlmodel import Session, col, func, select

from portico.core.text import normalize_search_text
from portico.places.models import ForeignCity, Place, PlaceName
from portico.places.name_search import IS_EXACT_MATCH, NAME_PARAMETER, SEARCH_NAME
from portico.places.postcode_format import PostcodePrefix
from portico.places.prefixes import has_prefix

MAJOR_CITY_POPULATION = 1_000_000
# "Pert" names Perth in Australia, but is far more often the start of a UK town's name.
MAX_UK_COMPLETION_POPULATION = 20_000
MIN_FOREIGN_NAME_LENGTH = 4
INFORMAL_COUNTRY_NAMES = {"america", "usa", "republic of ireland"}

UK_POPULATIONS_STATEMENT = (
    select(func.max(Place.population).filter(IS_EXACT_MATCH), func.max(Place.population))
    .join_from(PlaceName, Place)
    .where(IS_EXACT_MATCH | (col(PlaceName.is_town_name) & has_prefix(SEARCH_NAME, NAME_PARAMETER)))
)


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
    city = session.get(ForeignCity, name) if len(name) >= MIN_FOREIGN_NAME_LENGTH else None
    if city is None and not is_country:
        return False

    namesake_population, completion_population = session.exec(
        UK_POPULATIONS_STATEMENT, params={"name": name}
    ).one()
    if namesake_population is None:
        return (completion_population or 0) < MAX_UK_COMPLETION_POPULATION
    is_major_city = city is not None and city.population > MAJOR_CITY_POPULATION
    return namesake_population == 0 and (is_country or is_major_city)
