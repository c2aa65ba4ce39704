from datetime import date, datetime
from uuid import UUID

from portico.core.schemas import ApiModel, TimeOfDay
from portico.events.models import EventStatus
from portico.venues.enums import Subject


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
