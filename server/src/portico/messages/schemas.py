from datetime import datetime
from uuid import UUID

from pydantic import Field

from portico.core.schemas import ApiModel, ItemList, OptionalHttpsUrl, RequestModel
from portico.core.tables import Visibility
from portico.messages.models import MAX_MESSAGE_LENGTH


class MessageCreate(RequestModel):
    id: UUID
    text: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    """Its length is counted in code points, without leading and trailing white space."""
    link: OptionalHttpsUrl = None


class MessageResponse(ApiModel):
    id: UUID
    venue_id: UUID
    text: str
    link: str | None
    visibility: Visibility
    created_at: datetime


class VenueMessageList(ItemList[MessageResponse]):
    follower_count: int
    daily_limit: int
    """Messages per venue per calendar day in Europe/London."""
    remaining_count: int
