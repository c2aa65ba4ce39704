from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from portico.core.tables import Entity, create_enum_type


class ClaimState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Claim(Entity, table=True):
    __tablename__ = "claims"
    __table_args__ = (
        Index(None, "venue_id", "user_id", unique=True, postgresql_where=text("state = 'pending'")),
        CheckConstraint("(state = 'rejected') = (reason IS NOT NULL)", name="rejection_has_reason"),
    )

    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", index=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    role: str
    work_email: str
    phone: str = ""
    note: str = ""
    state: ClaimState = Field(default=ClaimState.PENDING, sa_type=create_enum_type(ClaimState))
    reason: str | None = None
    decided_at: datetime | None = None
