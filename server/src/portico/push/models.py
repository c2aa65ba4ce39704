from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class PushToken(SQLModel, table=True):
    """A device's address. It belongs to one session, and so to one account, at a time."""

    __tablename__ = "push_tokens"

    token: str = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", unique=True)
    # Copies of the session's constant values, which save the fan-out a join for each recipient.
    user_id: UUID = Field(index=True)
    expires_at: datetime
