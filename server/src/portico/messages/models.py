from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from portico.core.tables import Entity, Visibility, create_enum_type

MAX_MESSAGE_LENGTH = 280


class Message(Entity, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint(
            f"char_length(text) BETWEEN 1 AND {MAX_MESSAGE_LENGTH}", name="text_length"
        ),
        Index(None, "venue_id", "created_at"),
    )

    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE")
    created_by_user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    text: str
    link: str | None = None
    visibility: Visibility = Field(default=Visibility.ACTIVE, sa_type=create_enum_type(Visibility))
