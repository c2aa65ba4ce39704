"""Names the settlement that a point belongs to."""

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, bindparam, literal_column
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, select

from portico.core.geography import WGS84_SRID, Point
from portico.places.models import Place

# Added to each distance, so that a small place never wins in the centre of a large one.
CENTRE_OFFSET_METRES = 500


def build_settlement_id(
    lat: SQLColumnExpression[float], lng: SQLColumnExpression[float], *, min_population: int = 0
) -> ColumnElement[int]:
    """Return the id of the town whose built-up area holds the point most centrally.

    Outside every town, it is the nearest settlement of at least `min_population` people.
    """
    place = aliased(Place)
    geometry = func.ST_Point(lng, lat, WGS84_SRID)
    distance_metres = col(place.location).op("<->", return_type=Double)(func.geography(geometry))
    # The limit is a literal for the same reason as `RESULT_LIMIT`.
    first_id = select(place.id).correlate_except(place).limit(literal_column("1"))
    enclosing_town = first_id.where(
        col(place.extent).bool_op("&&")(geometry), distance_metres <= place.radius_metres
    ).order_by((distance_metres + CENTRE_OFFSET_METRES) / place.radius_metres)
    nearest_settlement = first_id.where(
        place.is_settlement, place.population >= min_population
    ).order_by(distance_metres)
    return func.coalesce(enclosing_town.scalar_subquery(), nearest_settlement.scalar_subquery())


SETTLEMENT_STATEMENT = select(Place).where(
    Place.id == build_settlement_id(bindparam("lat", type_=Double), bindparam("lng", type_=Double))
)


def find_settlement(session: Session, point: Point) -> Place | None:
    """Return None only if the gazetteer is empty."""
    return session.exec(SETTLEMENT_STATEMENT, params=point._asdict()).first()
