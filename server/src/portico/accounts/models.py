from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from portico.core.tables import Entity


class User(Entity, table=True):
    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_notifications_off", "id", postgresql_where=text("NOT notifications_on")),
    )

    email: str = Field(unique=True)
    password_hash: str | None = None
    is_moderator: bool = False
    notifications_on: bool = True


class UserSession(Entity, table=True):
    """The row that a session token names. Deleting it revokes the token."""

    __tablename__ = "user_sessions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class MagicLink(Entity, table=True):
    """Names an address, not a user: the account is created when its first link is redeemed."""

    __tablename__ = "magic_links"

    token_hash: str = Field(unique=True)
    email: str = Field(index=True)
    expires_at: datetime
    used_at: datetime | None = None
