from datetime import datetime
from enum import StrEnum
from uuid import UUID

from portico.core.schemas import ApiModel, ItemList, RequestModel
from portico.events.schemas import EventSummary
from portico.venues.schemas import VenueResponse, VenueSummary


class SaveTargetType(StrEnum):
    VENUE = "venue"
    EVENT = "event"


class SaveTarget(RequestModel):
    target_type: SaveTargetType
    target_id: UUID


class SaveResponse(ApiModel):
    id: UUID
    target_type: SaveTargetType
    target_id: UUID
    created_at: datetime
    venue: VenueSummary | None
    event: EventSummary | None


class SaveList(ItemList[SaveResponse]):
    pass


class VenuePageList(ItemList[VenueResponse]):
    pass
