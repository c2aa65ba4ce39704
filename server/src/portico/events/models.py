from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from portico.core.geography import create_location_column
from portico.core.tables import Entity, Visibility, create_enum_type
from portico.hours.models import TIME_OF_DAY_TYPE


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


class Event(Entity, table=True):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("end_date >= start_date", name="dates_are_ordered"),
        CheckConstraint("daily_end > daily_start", name="times_are_ordered"),
        CheckConstraint("venue_id = posted_by_venue_id", name="venue_is_the_posting_venue"),
        CheckConstraint(
            "num_nonnulls(lat, lng, location_text) = CASE WHEN venue_id IS NULL THEN 3 ELSE 0 END",
            name="has_venue_or_own_location",
        ),
        # Lists for an area read only the recent or the current events, never the history.
        Index(None, "created_at"),
        Index(None, "end_date"),
        Index(None, "posted_by_venue_id", "end_date"),
        Index(None, "venue_id", "end_date"),
        Index(None, "organiser_id", "end_date"),
        Index("ix_events_hidden", "id", postgresql_where=text("visibility = 'hidden'")),
    )

    posted_by_venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE")
    created_by_user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    organiser_id: UUID = Field(foreign_key="organisers.id")

    title: str
    description: str = ""
    image_id: UUID | None = Field(default=None, index=True)
    booking_url: str | None = None

    start_date: date
    end_date: date
    # 0 is Monday. NULL is every day of the range.
    weekdays: list[int] | None = Field(default=None, sa_type=ARRAY(SmallInteger))
    daily_start: str | None = Field(default=None, sa_type=TIME_OF_DAY_TYPE)
    daily_end: str | None = Field(default=None, sa_type=TIME_OF_DAY_TYPE)

    # An event at the venue stores no location, so it follows the venue's name and point.
    # Read an event's location through the columns of `summaries.py`.
    venue_id: UUID | None = Field(default=None, foreign_key="venues.id", ondelete="CASCADE")
    location_text: str | None = None
    lat: float | None = None
    lng: float | None = None
    location: Any = Field(default=None, sa_column=create_location_column())

    status: EventStatus = Field(
        default=EventStatus.SCHEDULED, sa_type=create_enum_type(EventStatus)
    )
    visibility: Visibility = Field(default=Visibility.ACTIVE, sa_type=create_enum_type(Visibility))
    version: int = 1
