from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from portico.core.tables import Entity, create_enum_type


class FeedItemKind(StrEnum):
    NEW_EVENT = "newEvent"
    EVENT_CANCELLED = "eventCancelled"
    MESSAGE = "message"


class FeedReason(StrEnum):
    SAVED_VENUE = "savedVenue"
    SAVED_AREA = "savedArea"
    SAVED_EVENT = "savedEvent"


class FeedItem(Entity, table=True):
    __tablename__ = "feed_items"
    __table_args__ = (
        # `user_id` comes last, so that this index also lists a post's recipients in order.
        UniqueConstraint("ref_id", "kind", "user_id"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_feed_items_unread", "user_id", postgresql_where=text("NOT read")),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: FeedItemKind = Field(sa_type=create_enum_type(FeedItemKind))
    # The id of the event or of the message, by `kind`.
    ref_id: UUID
    # The posting venue. Reads join it, so a foreign key would only slow the fan-out.
    venue_id: UUID
    reason: FeedReason = Field(sa_type=create_enum_type(FeedReason))
    # A copy, so that the item keeps its reason after the area is removed.
    area_label: str | None = None
    read: bool = False


class OutboxEntry(Entity, table=True):
    """A pending fan-out. It commits with its post, and is deleted after the last notification."""

    __tablename__ = "outbox_entries"
    __table_args__ = (UniqueConstraint("ref_id", "kind"),)

    kind: FeedItemKind = Field(sa_type=create_enum_type(FeedItemKind))
    ref_id: UUID
    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE")
    has_feed_items: bool = False
    # Recipients are notified in order of id, so a repeated task resumes after this one.
    last_notified_user_id: UUID | None = None
