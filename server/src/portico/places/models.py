from typing import Any

from geoalchemy2 import Geography, Geometry
from sqlalchemy import Column, Computed, Index, Text, false, text
from sqlmodel import Field, SQLModel

from portico.core.geography import WGS84_SRID, Nation, create_location_column
from portico.core.tables import create_enum_type

# Byte order lets a B-tree index answer a prefix query.
SEARCH_KEY_TYPE = Text(collation="C")


class BoundaryPart(SQLModel, table=True):
    """A piece of the UK's outline, small enough for the spatial index to be selective."""

    __tablename__ = "boundary_parts"

    id: int | None = Field(default=None, primary_key=True)
    area: Any = Field(sa_column=Column(Geography(srid=WGS84_SRID), nullable=False))


class Place(SQLModel, table=True):
    __tablename__ = "places"

    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    name: str
    region: str
    search_region: str
    nation: Nation = Field(sa_type=create_enum_type(Nation))
    population: int
    # False for a neighbourhood, county or landmark, which is searchable but never labels a point.
    is_settlement: bool
    is_landmark: bool = Field(sa_column_kwargs={"server_default": false()})
    lat: float
    lng: float
    location: Any = Field(default=None, sa_column=create_location_column())
    # Estimated radius of the built-up area. Null where the population is not known.
    radius_metres: float | None
    # Bounding box of that circle. The divisors are the UK's fewest metres per degree.
    extent: Any = Field(
        default=None,
        sa_column=Column(
            Geometry("POLYGON", srid=WGS84_SRID),
            Computed(
                f"st_expand(st_point(lng, lat, {WGS84_SRID}),"
                " (radius_metres / (53000)::double precision),"
                " (radius_metres / (111000)::double precision))",
                persisted=True,
            ),
        ),
    )


class PlaceName(SQLModel, table=True):
    """A normalised primary or alternate name of a place."""

    __tablename__ = "place_names"
    __table_args__ = (
        Index("ix_place_names_town_names", "search_name", postgresql_where=text("is_town_name")),
        Index("ix_place_names_initial_weight", "initial", "weight"),
    )

    search_name: str = Field(sa_type=SEARCH_KEY_TYPE, primary_key=True)
    place_id: int = Field(foreign_key="places.id", ondelete="CASCADE", primary_key=True, index=True)
    # First character of `search_name`: its index serves short prefixes in `weight` order.
    initial: str
    weight: int
    is_primary: bool
    # The primary name of a place with a known population.
    is_town_name: bool


class ForeignCity(SQLModel, table=True):
    """The largest city outside the UK that has this name."""

    __tablename__ = "foreign_cities"

    search_name: str = Field(sa_type=SEARCH_KEY_TYPE, primary_key=True)
    population: int


class PostalPoint(SQLModel):
    code: str = Field(sa_type=SEARCH_KEY_TYPE, primary_key=True)
    lat: float
    lng: float


class Postcode(PostalPoint, table=True):
    __tablename__ = "postcodes"


class PostcodeDistrict(PostalPoint, table=True):
    """An outward code, such as YO1, at the median point of its postcodes."""

    __tablename__ = "postcode_districts"
