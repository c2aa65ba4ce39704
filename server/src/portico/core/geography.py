from enum import StrEnum
from typing import Annotated, Any, NamedTuple

from geoalchemy2 import Geography
from pydantic import Field
from sqlalchemy import (
    Boolean,
    Column,
    ColumnElement,
    Computed,
    Float,
    SQLColumnExpression,
    cast,
    func,
    select,
)

METRES_PER_MILE = 1609.344
MIN_RADIUS_MILES = 1
MAX_RADIUS_MILES = 50
DEFAULT_RADIUS_MILES = 5
WGS84_SRID = 4326

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
RadiusMiles = Annotated[float, Field(ge=MIN_RADIUS_MILES, le=MAX_RADIUS_MILES)]


class Nation(StrEnum):
    ENGLAND = "england"
    SCOTLAND = "scotland"
    WALES = "wales"
    NORTHERN_IRELAND = "northernIreland"


class Point(NamedTuple):
    lat: float
    lng: float


class PointExpression(NamedTuple):
    lat: ColumnElement[float]
    lng: ColumnElement[float]


def create_location_column() -> Column[Any]:
    """Return an indexed geography that PostgreSQL derives from the table's `lat` and `lng`."""
    return Column(
        Geography("POINT", srid=WGS84_SRID),
        Computed(f"(st_point(lng, lat, {WGS84_SRID}))::geography", persisted=True),
    )


def build_geography(point: Point | PointExpression) -> ColumnElement[Any]:
    lng, lat = cast(point.lng, Float), cast(point.lat, Float)
    geography = func.geography(func.ST_Point(lng, lat, WGS84_SRID))
    # A generic plan evaluates an expression of parameters for each row, and a subquery only once.
    return geography if isinstance(point, Point) else select(geography).scalar_subquery()


def build_distance_miles(
    location: SQLColumnExpression[Any], origin: Point | PointExpression
) -> ColumnElement[float]:
    """Return the haversine distance: `use_spheroid=False` measures on a sphere."""
    metres = func.ST_Distance(location, build_geography(origin), False, type_=Float)
    return metres / METRES_PER_MILE


def is_within_miles(
    location: SQLColumnExpression[Any],
    origin: Point | PointExpression,
    radius_miles: float | ColumnElement[float],
) -> ColumnElement[bool]:
    radius_metres = radius_miles * METRES_PER_MILE
    return func.ST_DWithin(location, build_geography(origin), radius_metres, False, type_=Boolean)
