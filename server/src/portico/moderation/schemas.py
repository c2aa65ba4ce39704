from enum import StrEnum
from typing import Generic
from uuid import UUID

from portico.core.schemas import ApiModel, ItemList, ItemT, RequestModel


class QueueList(ItemList[ItemT], Generic[ItemT]):
    total_count: int
    """The length of the whole queue. `items` holds its first 200."""


class ModerationCounts(ApiModel):
    claim_count: int
    correction_count: int
    """Includes reports."""
    feedback_count: int
    hidden_count: int


class OwnerResponse(ApiModel):
    user_id: UUID
    email: str


class OwnerList(ItemList[OwnerResponse]):
    pass


class ContentType(StrEnum):
    VENUE = "venue"
    EVENT = "event"
    PHOTO = "photo"
    FEATURE = "feature"
    MESSAGE = "message"


class ContentTarget(RequestModel):
    target_type: ContentType
    target_id: UUID


class ContentSummary(ApiModel):
    target_type: ContentType
    target_id: UUID
    venue_id: UUID
    venue_name: str
    venue_town: str
    title: str | None
    """Null for a photo and a message."""
    text: str | None
    """A message, or the start of a description. Null for a photo."""
    image_url: str | None
    """Signed, so that it serves a hidden image too, until the end of the next day."""


class ContentList(ItemList[ContentSummary]):
    pass
