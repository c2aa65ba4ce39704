from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from portico.core.schemas import ApiModel, ItemList, RequestModel
from portico.events.schemas import EventSummary
from portico.feed.cursors import CURSOR_PATTERN
from portico.feed.models import FeedItemKind, FeedReason
from portico.venues.enums import Subject

MAX_MARKED_ITEM_COUNT = 500


class FeedQuery(RequestModel):
    cursor: str | None = Field(default=None, pattern=CURSOR_PATTERN)
    """The `nextCursor` of the previous page."""


class FeedMessage(ApiModel):
    text: str
    link: str | None


class FeedItemResponse(ApiModel):
    id: UUID
    kind: FeedItemKind
    ref_id: UUID
    """The id of the event or of the message."""
    venue_id: UUID
    """The posting venue."""
    read: bool
    created_at: datetime
    reason: FeedReason
    area_label: str | None
    """Set if `reason` is `savedArea`."""
    venue_name: str
    venue_subject: Subject
    venue_thumbnail_url: str | None
    event: EventSummary | None
    """Set unless `kind` is `message`."""
    message: FeedMessage | None


class FeedPage(ItemList[FeedItemResponse]):
    next_cursor: str | None
    unread_count: int
    """In the whole feed."""


class FeedReadRequest(RequestModel):
    # A misspelt `ids` would otherwise mark everything.
    model_config = ConfigDict(extra="forbid")

    ids: list[UUID] | None = Field(default=None, max_length=MAX_MARKED_ITEM_COUNT)
    """Omitted or null: every item."""


class FeedReadResponse(ApiModel):
    unread_count: int
