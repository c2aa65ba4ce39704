"""Finds places by name. Every `name` and `region` argument is normalised search text."""

from typing import Any

from sqlalchemy import ColumnElement, Select, case, literal, or_, select, union_all
from sqlmodel import Session, col, func

from portico.places.models import Place, PlaceName
from portico.places.prefixes import MAX_RESULT_COUNT, has_prefix
from portico.places.schemas import PlaceKind, PlaceResponse

# A hamlet's complete name outranks the start of a town's name, but not that of a city's.
EXACT_MATCH_FACTOR = 1000.0
# Alternate names include foreign spellings: "ka" must not offer Cardiff for "Kardif".
MIN_ALTERNATE_PREFIX_LENGTH = 5
CHARACTERS_PER_TYPING_ERROR = 4
MAX_TYPING_ERROR_COUNT = 2

SEARCH_NAME = col(PlaceName.search_name)
WEIGHT = col(PlaceName.weight)


def select_matches(score: ColumnElement[Any], region: str = "") -> Select[int, float]:
    statement = select(col(PlaceName.place_id), score.label("score")).limit(MAX_RESULT_COUNT)
    if region:
        is_in_region = literal(" ").concat(Place.search_region).contains(f" {region}")
        return statement.join(Place).where(is_in_region)
    return statement


def fetch_places(session: Session, *match_statements: Select[int, float]) -> list[PlaceResponse]:
    matches = union_all(*match_statements).subquery()
    statement = (
        select(col(Place.name), col(Place.region), col(Place.lat), col(Place.lng))
        .join(matches, matches.c.place_id == Place.id)
        .order_by(matches.c.score.desc(), col(Place.name), col(Place.id))
    )
    # Rows with the same label and region would be indistinguishable in a list.
    places: dict[tuple[str, str], PlaceResponse] = {}
    for name, region, lat, lng in session.connection().execute(statement):
        place = PlaceResponse(label=name, region=region, kind=PlaceKind.PLACE, lat=lat, lng=lng)
        places.setdefault((name, region), place)
    return list(places.values())[:MAX_RESULT_COUNT]


def search_by_prefix(session: Session, name: str, region: str = "") -> list[PlaceResponse]:
    exact_matches = select_matches(WEIGHT * EXACT_MATCH_FACTOR, region).where(
        col(PlaceName.search_name) == name
    )
    completions = select_matches(WEIGHT * 1.0, region).where(
        col(PlaceName.initial) == name[0], has_prefix(SEARCH_NAME, name)
    )
    if len(name) < MIN_ALTERNATE_PREFIX_LENGTH:
        completions = completions.where(col(PlaceName.is_primary))
    return fetch_places(
        session, exact_matches.order_by(WEIGHT.desc()), completions.order_by(WEIGHT.desc())
    )


def list_transpositions(name: str) -> list[str]:
    return [
        name[:index] + name[index + 1] + name[index] + name[index + 2 :]
        for index in range(len(name) - 1)
    ]


def search_misspelt_towns(session: Session, name: str) -> list[PlaceResponse]:
    max_error_count = min(len(name) // CHARACTERS_PER_TYPING_ERROR, MAX_TYPING_ERROR_COUNT)
    # Levenshtein distance counts two exchanged letters as two errors.
    is_transposition = SEARCH_NAME.in_(list_transpositions(name))
    edit_distance = func.levenshtein_less_equal(SEARCH_NAME, name, max_error_count)
    error_count = case((is_transposition, 1), else_=edit_distance)
    score = WEIGHT / func.power(EXACT_MATCH_FACTOR, error_count)
    matches = select_matches(score).where(
        col(PlaceName.is_town_name),
        func.length(SEARCH_NAME).between(len(name) - max_error_count, len(name) + max_error_count),
        or_(is_transposition, edit_distance <= max_error_count),
    )
    return fetch_places(session, matches.order_by(score.desc()))
