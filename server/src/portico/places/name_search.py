"""Finds places by name. Every `name` and `region` argument is normalised search text.

The statements are built once, because building one takes longer than executing it.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    Text,
    bindparam,
    case,
    literal,
    select,
    union_all,
)
from sqlmodel import Session, col, func

from portico.places.models import Place, PlaceName
from portico.places.prefixes import MAX_RESULT_COUNT, RESULT_LIMIT, has_prefix
from portico.places.schemas import PlaceKind, PlaceResponse
from portico.places.storage import HAMLET_WEIGHT

# A hamlet's complete name outranks the start of a small town's name, but not of a large one's.
EXACT_MATCH_FACTOR = 200.0
# Alternate names include foreign spellings: "ka" must not offer Cardiff for "Kardif".
MIN_ALTERNATE_PREFIX_LENGTH = 5
# One typing error is tolerated for each of these lengths that the name reaches.
TYPING_ERROR_LENGTHS = (4, 7, 10)

SEARCH_NAME = col(PlaceName.search_name)
WEIGHT = col(PlaceName.weight)
NAME_PARAMETER = bindparam("name", type_=Text)
REGION_PARAMETER = bindparam("region", type_=Text)
IS_EXACT_MATCH = col(PlaceName.search_name) == NAME_PARAMETER
HAS_SAME_INITIAL = col(PlaceName.initial) == func.left(NAME_PARAMETER, 1)

PlaceStatement = Select[str, str, bool, float, float]


def select_matches(score: ColumnElement[Any], *, has_region: bool = False) -> Select[int, float]:
    statement = select(col(PlaceName.place_id), score.label("score")).limit(RESULT_LIMIT)
    if has_region:
        is_in_region = literal(" ").concat(Place.search_region).contains(" " + REGION_PARAMETER)
        return statement.join(Place).where(is_in_region)
    return statement


def select_places(*match_statements: Select[int, float]) -> PlaceStatement:
    matches = union_all(*match_statements).subquery()
    return (
        select(
            col(Place.name),
            col(Place.region),
            col(Place.is_landmark),
            col(Place.lat),
            col(Place.lng),
        )
        .join(matches, matches.c.place_id == Place.id)
        .order_by(matches.c.score.desc(), col(Place.name), col(Place.id))
    )


def select_exact_matches(*, has_region: bool) -> Select[int, float]:
    matches = select_matches(WEIGHT * EXACT_MATCH_FACTOR, has_region=has_region)
    return matches.where(IS_EXACT_MATCH).order_by(WEIGHT.desc())


@cache
def select_full_name_matches(*, has_region: bool) -> PlaceStatement:
    return select_places(select_exact_matches(has_region=has_region))


@cache
def select_prefix_matches(*, has_region: bool, completes_alternates: bool) -> PlaceStatement:
    completions = select_matches(WEIGHT * 1.0, has_region=has_region).where(
        HAS_SAME_INITIAL, has_prefix(SEARCH_NAME, NAME_PARAMETER)
    )
    if not completes_alternates:
        completions = completions.where(col(PlaceName.is_primary))
    return select_places(
        select_exact_matches(has_region=has_region), completions.order_by(WEIGHT.desc())
    )


@cache
def select_similar_names() -> PlaceStatement:
    max_error_count = bindparam("max_error_count", type_=Integer)
    # Levenshtein distance counts two exchanged letters as two errors.
    error_count = case(
        (SEARCH_NAME.in_(bindparam("transpositions")), 1),
        else_=func.levenshtein_less_equal(SEARCH_NAME, NAME_PARAMETER, max_error_count),
    )
    score = WEIGHT / func.power(EXACT_MATCH_FACTOR, error_count)
    matches = select_matches(score).where(
        col(PlaceName.is_primary),
        WEIGHT > HAMLET_WEIGHT,
        # A typing error is rarely in the first letter.
        HAS_SAME_INITIAL,
        error_count <= max_error_count,
    )
    return select_places(matches.order_by(score.desc()))


def fetch_places(
    session: Session, statement: PlaceStatement, **parameters: object
) -> list[PlaceResponse]:
    # Rows with the same label and region would be indistinguishable in a list.
    places: dict[tuple[str, str], PlaceResponse] = {}
    for name, region, is_landmark, lat, lng in session.connection().execute(statement, parameters):
        kind = PlaceKind.LANDMARK if is_landmark else PlaceKind.PLACE
        place = PlaceResponse(label=name, region=region, kind=kind, lat=lat, lng=lng)
        places.setdefault((name, region), place)
    return list(places.values())[:MAX_RESULT_COUNT]


def search_by_prefix(session: Session, name: str, region: str = "") -> list[PlaceResponse]:
    statement = select_prefix_matches(
        has_region=bool(region), completes_alternates=len(name) >= MIN_ALTERNATE_PREFIX_LENGTH
    )
    return fetch_places(session, statement, name=name, region=region)


def search_by_full_name(session: Session, name: str, region: str = "") -> list[PlaceResponse]:
    statement = select_full_name_matches(has_region=bool(region))
    return fetch_places(session, statement, name=name, region=region)


def search_misspelt_names(session: Session, name: str) -> list[PlaceResponse]:
    return fetch_places(
        session,
        select_similar_names(),
        name=name,
        max_error_count=sum(len(name) >= length for length in TYPING_ERROR_LENGTHS),
        transpositions=[
            name[:index] + name[index + 1] + name[index] + name[index + 2 :]
            for index in range(len(name) - 1)
        ],
    )
