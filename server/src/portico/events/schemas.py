from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from portico.core.geography import Latitude, Longitude
from portico.core.schemas import (
    ApiModel,
    ItemList,
    OptionalHttpsUrl,
    RequestModel,
    TimeOfDay,
    convert_blank_to_none,
)
from portico.core.tables import Visibility
from portico.editor.fields import Description, Name, PatchRequest, Title
from portico.events.models import EventStatus
from portico.organisers.schemas import OrganiserResponse
from portico.places.schemas import RangeQuery
from portico.venues.enums import Subject

MAX_AREA_EVENT_COUNT = 500

Weekdays = Annotated[list[Annotated[int, Field(ge=0, le=6)]], Field(min_length=1, max_length=7)]
LocationText = Annotated[Name | None, BeforeValidator(convert_blank_to_none)]


class AreaEventsQuery(RangeQuery):
    limit: int = Field(default=MAX_AREA_EVENT_COUNT, ge=1, le=MAX_AREA_EVENT_COUNT)


class EventSummary(ApiModel):
    id: UUID
    title: str
    thumbnail_url: str | None
    card_image_url: str | None
    start_date: date
    end_date: date
    weekdays: list[int] | None
    """0 is Monday. Null is every day of the range."""
    daily_start: TimeOfDay | None
    daily_end: TimeOfDay | None
    status: EventStatus
    venue_id: UUID | None
    """Null for an event held elsewhere."""
    posted_by_venue_id: UUID
    location_text: str
    """The venue's name, or where an event held elsewhere is."""
    subject: Subject
    """The posting venue's, for cover art."""
    lat: float
    lng: float
    created_at: datetime


class EventSummaryList(ItemList[EventSummary]):
    pass


class AreaEventList(ItemList[EventSummary]):
    total_count: int
    """The number of events in range before `limit`."""


class EventDetails(EventSummary):
    description: str
    image: str | None
    """The URL of the largest rendition."""
    booking_url: str | None
    organiser_id: UUID


class EventResponse(EventDetails):
    address: str | None
    """The venue's postal address on one line. Null for an event held elsewhere."""
    posted_by_venue_name: str
    organiser: OrganiserResponse


class EditorEvent(EventDetails):
    visibility: Visibility
    version: int


class EventFields(RequestModel):
    title: Title
    description: Description = ""
    start_date: date
    end_date: date
    weekdays: Weekdays | None = None
    """0 is Monday. Null is every day of the range."""
    daily_start: TimeOfDay | None = None
    daily_end: TimeOfDay | None = None
    booking_url: OptionalHttpsUrl = None
    organiser_id: UUID | None = None
    """Null is the venue itself."""
    location_text: LocationText = None
    """With `lat` and `lng`, for an event held elsewhere. All three null is at the venue."""
    lat: Latitude | None = None
    lng: Longitude | None = None


class EventCreate(EventFields):
    id: UUID
    image_source_event_id: UUID | None = None
    """Copies the image of another event of this venue, for a duplicate."""


class EventUpdate(PatchRequest):
    """An omitted field is unchanged. Null has the meaning that it has in `EventCreate`."""

    title: Title | None = None
    description: Description | None = None
    start_date: date | None = None
    end_date: date | None = None
    weekdays: Weekdays | None = None
    daily_start: TimeOfDay | None = None
    daily_end: TimeOfDay | None = None
    booking_url: OptionalHttpsUrl = None
    organiser_id: UUID | None = None
    location_text: LocationText = None
    lat: Latitude | None = None
    lng: Longitude | None = None
