from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from portico.core.tables import Entity


class Organiser(Entity, table=True):
    """Only the editors of `venue_id` can use or edit an organiser."""

    __tablename__ = "organisers"
    __table_args__ = (CheckConstraint("name <> ''", name="name_is_present"),)

    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", index=True)
    name: str
    about: str = ""
    website: str | None = None
    version: int = 1
