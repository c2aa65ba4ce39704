from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from portico.core.tables import Entity


class User(Entity, table=True):
    __tablename__ = "users"

    email: str = Field(unique=True)
    password_hash: str | None = None
    is_moderator: bool = False
    notifications_on: bool = True


class UserSession(Entity, table=True):
    """The row that a session token names. Deleting it revokes the token."""

    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime
