from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from portico.core.tables import Entity, create_enum_type


class CorrectionState(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    DISMISSED = "dismissed"


class Correction(Entity, table=True):
    __tablename__ = "corrections"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("state = 'pending'")),)

    # The client's id. An edited retry gets a new `id`, so a moderator cannot apply unseen values.
    request_id: UUID = Field(unique=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    # A serialized `CorrectionCreate`. A merge updates the columns below, not the ids in here.
    request: dict[str, Any] = Field(sa_type=JSONB)

    venue_id: UUID | None = Field(
        default=None, foreign_key="venues.id", ondelete="CASCADE", index=True
    )
    duplicate_of_venue_id: UUID | None = Field(
        default=None, foreign_key="venues.id", ondelete="CASCADE", index=True
    )
    # The event, photo or message of a report.
    target_id: UUID | None = None

    state: CorrectionState = Field(
        default=CorrectionState.PENDING, sa_type=create_enum_type(CorrectionState)
    )
    decided_at: datetime | None = None

    @property
    def venue_ids(self) -> set[UUID]:
        return {venue_id for venue_id in (self.venue_id, self.duplicate_of_venue_id) if venue_id}


class VenueAlias(SQLModel, table=True):
    """The id of a venue that was merged into `venue_id`. Phones and shared links still hold it."""

    __tablename__ = "venue_aliases"

    id: UUID = Field(primary_key=True)
    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", index=True)
