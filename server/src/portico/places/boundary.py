from sqlalchemy import ColumnElement, exists, insert
from sqlmodel import Session, delete, func, select

from portico.core.errors import InvalidRequestError
from portico.core.geography import METRES_PER_MILE, Point, PointExpression, is_within_miles
from portico.places.models import BoundaryPart

# The outline excludes tidal water, where piers and museum ships lie.
COASTAL_MARGIN_MILES = 2000 / METRES_PER_MILE
MAX_VERTICES_PER_PART = 64


class OutsideUkError(InvalidRequestError):
    code = "outside_uk"

    def __init__(self) -> None:
        super().__init__(
            "lat and lng are outside the UK", field_errors={"lat": "Only UK places are covered."}
        )


def is_inside_uk(point: Point | PointExpression) -> ColumnElement[bool]:
    return exists().where(is_within_miles(BoundaryPart.area, point, COASTAL_MARGIN_MILES))


def require_uk_point(session: Session, point: Point) -> None:
    if not session.exec(select(is_inside_uk(point))).one():
        raise OutsideUkError


def replace_boundary(session: Session, geometry_json: str) -> None:
    """Store the GeoJSON geometry `geometry_json` as the outline, in the caller's transaction."""
    outline = func.ST_MakeValid(func.ST_GeomFromGeoJSON(geometry_json))
    parts = select(func.geography(func.ST_Subdivide(outline, MAX_VERTICES_PER_PART)))
    session.exec(delete(BoundaryPart))
    session.exec(insert(BoundaryPart).from_select(["area"], parts))
