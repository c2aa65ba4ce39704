from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from portico.core.tables import Entity


class Save(Entity, table=True):
    __tablename__ = "saves"
    __table_args__ = (
        CheckConstraint("num_nonnulls(venue_id, event_id) = 1", name="has_one_target"),
        # The target comes first, so that these indexes also find a target's followers.
        UniqueConstraint("venue_id", "user_id"),
        UniqueConstraint("event_id", "user_id"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    venue_id: UUID | None = Field(default=None, foreign_key="venues.id", ondelete="CASCADE")
    event_id: UUID | None = Field(default=None, foreign_key="events.id", ondelete="CASCADE")
