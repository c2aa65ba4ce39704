from functools import cache

from sqlalchemy import ColumnElement, Select, select
from sqlmodel import Session, col, func

from portico.core.geography import Nation
from portico.places.models import Place, Postcode, PostcodeDistrict
from portico.places.nearest import build_settlement_id
from portico.places.postcode_format import PostcodePrefix
from portico.places.prefixes import MAX_RESULT_COUNT, has_prefix
from portico.places.regions import format_region
from portico.places.schemas import PlaceKind, PlaceResponse

# A rural district is known by its town, not by the hamlet at its centre.
MIN_DISTRICT_TOWN_POPULATION = 500


@cache
def select_postal_points(kind: PlaceKind) -> Select[str, float, float, str, Nation]:
    is_district = kind is PlaceKind.DISTRICT
    model = PostcodeDistrict if is_district else Postcode
    code, lat, lng = col(model.code), col(model.lat), col(model.lng)
    town_id = build_settlement_id(
        lat, lng, min_population=MIN_DISTRICT_TOWN_POPULATION if is_district else 0
    )
    statement = select(code, lat, lng, col(Place.name), col(Place.nation)).outerjoin_from(
        model, Place, col(Place.id) == town_id
    )
    if is_district:
        # SW1A is part of SW1, so it precedes SW10.
        statement = statement.order_by(func.length(func.substring(code, "[0-9]+")))
    return statement.order_by(code).limit(MAX_RESULT_COUNT)


def fetch_postal_points(
    session: Session, kind: PlaceKind, condition: ColumnElement[bool]
) -> list[PlaceResponse]:
    rows = session.connection().execute(select_postal_points(kind).where(condition))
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
        condition = has_prefix(col(Postcode.code), str(prefix))
        return fetch_postal_points(session, PlaceKind.POSTCODE, condition)
    condition = has_prefix(col(PostcodeDistrict.code), prefix.outward)
    return fetch_postal_points(session, PlaceKind.DISTRICT, condition)


def search_postcodes(session: Session, prefixes: list[PostcodePrefix]) -> list[PlaceResponse]:
    """Return the completions of `prefixes` or, if there is none, their districts."""
    completions = [item for prefix in prefixes for item in fetch_completions(session, prefix)]
    is_district = col(PostcodeDistrict.code).in_([prefix.outward for prefix in prefixes])
    return completions[:MAX_RESULT_COUNT] or fetch_postal_points(
        session, PlaceKind.DISTRICT, is_district
    )
