from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import ARRAY, Select, SQLColumnExpression, Text, any_, bindparam, select
from sqlmodel import Session, col, func

from portico.core.geography import Nation
from portico.places.models import Place, Postcode, PostcodeDistrict
from portico.places.nearest import build_settlement_id
from portico.places.postcode_format import PostcodePrefix
from portico.places.prefixes import MAX_RESULT_COUNT, RESULT_LIMIT, has_prefix
from portico.places.regions import format_region
from portico.places.schemas import PlaceKind, PlaceResponse

# A rural district is known by its town, not by the hamlet at its centre.
MIN_DISTRICT_TOWN_POPULATION = 500


def build_sort_key(
    kind: PlaceKind, code: SQLColumnExpression[str]
) -> list[SQLColumnExpression[Any]]:
    # SW1A is part of SW1, so it precedes SW10.
    digit_count = func.length(func.substring(code, "[0-9]+"))
    return [digit_count, code] if kind is PlaceKind.DISTRICT else [code]


@cache
def select_postal_points(
    kind: PlaceKind, *, is_prefix_search: bool
) -> Select[str, float, float, str, Nation]:
    is_district = kind is PlaceKind.DISTRICT
    model = PostcodeDistrict if is_district else Postcode
    code = col(model.code)
    condition = (
        has_prefix(code, bindparam("prefix", type_=Text))
        if is_prefix_search
        else code == any_(bindparam("codes", type_=ARRAY(Text)))
    )
    points = (
        select(code, col(model.lat), col(model.lng))
        .where(condition)
        .order_by(*build_sort_key(kind, code))
        .limit(RESULT_LIMIT)
        .subquery()
    )
    town_id = build_settlement_id(
        points.c.lat,
        points.c.lng,
        min_population=MIN_DISTRICT_TOWN_POPULATION if is_district else 0,
    )
    return (
        select(points.c.code, points.c.lat, points.c.lng, col(Place.name), col(Place.nation))
        .outerjoin_from(points, Place, col(Place.id) == town_id)
        .order_by(*build_sort_key(kind, points.c.code))
    )


def fetch_postal_points(
    session: Session, kind: PlaceKind, *, prefix: str = "", codes: Sequence[str] = ()
) -> list[PlaceResponse]:
    statement = select_postal_points(kind, is_prefix_search=bool(prefix))
    rows = session.connection().execute(statement, {"prefix": prefix, "codes": codes})
    return [
        PlaceResponse(
            label=code,
            region=format_region(town, nation) if town else "United Kingdom",
            kind=kind,
            lat=lat,
            lng=lng,
        )
        for code, lat, lng, town, nation in rows
    ]


def fetch_completions(session: Session, prefix: PostcodePrefix) -> list[PlaceResponse]:
    if prefix.inward:
        return fetch_postal_points(session, PlaceKind.POSTCODE, prefix=str(prefix))
    return fetch_postal_points(session, PlaceKind.DISTRICT, prefix=prefix.outward)


def search_postcodes(session: Session, prefixes: list[PostcodePrefix]) -> list[PlaceResponse]:
    """Return the completions of `prefixes` or, if there is none, their districts."""
    completions = [item for prefix in prefixes for item in fetch_completions(session, prefix)]
    return completions[:MAX_RESULT_COUNT] or fetch_postal_points(
        session, PlaceKind.DISTRICT, codes=[prefix.outward for prefix in prefixes]
    )
