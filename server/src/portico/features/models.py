from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from portico.core.tables import Entity, Visibility, create_enum_type


class FeatureKind(StrEnum):
    TOUR = "tour"
    EXHIBITION = "exhibition"


class Feature(Entity, table=True):
    __tablename__ = "features"
    __table_args__ = (CheckConstraint("end_date >= start_date", name="dates_are_ordered"),)

    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", index=True)
    kind: FeatureKind = Field(sa_type=create_enum_type(FeatureKind))
    title: str
    description: str = ""
    start_date: date | None = None
    end_date: date | None = None
    visibility: Visibility = Field(default=Visibility.ACTIVE, sa_type=create_enum_type(Visibility))
    version: int = 1
