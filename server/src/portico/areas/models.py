from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from portico.core.geography import MAX_RADIUS_MILES, MIN_RADIUS_MILES, create_location_column
from portico.core.tables import Entity


class Area(Entity, table=True):
    __tablename__ = "areas"
    __table_args__ = (
        CheckConstraint(
            f"radius_miles BETWEEN {MIN_RADIUS_MILES} AND {MAX_RADIUS_MILES}", name="radius_range"
        ),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    label: str
    lat: float
    lng: float
    location: Any = Field(default=None, sa_column=create_location_column())
    radius_miles: float
