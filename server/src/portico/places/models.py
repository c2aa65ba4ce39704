from typing import Any

from geoalchemy2 import Geography
from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from portico.core.geography import WGS84_SRID


class BoundaryPart(SQLModel, table=True):
    """A piece of the UK's outline, small enough for the spatial index to be selective."""

    __tablename__ = "boundary_parts"

    id: int | None = Field(default=None, primary_key=True)
    area: Any = Field(sa_column=Column(Geography(srid=WGS84_SRID), nullable=False))
