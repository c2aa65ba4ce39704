from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Text, event, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from portico.core.clock import get_utc_now
from portico.core.geography import Nation, create_location_column
from portico.core.tables import Entity, Visibility, create_enum_type
from portico.core.text import normalize_search_text
from portico.venues.enums import Admission, Availability, Subject, VenueType

AVAILABILITY_TYPE = create_enum_type(Availability)


class Venue(Entity, table=True):
    __tablename__ = "venues"
    __table_args__ = (
        CheckConstraint("name <> ''", name="name_is_present"),
        # Saves a search with these filters from reading the venues that fail them.
        Index(
            "ix_venues_location_filters",
            "location",
            "admission",
            "step_free",
            postgresql_using="gist",
        ),
        Index("ix_venues_hidden", "id", postgresql_where=text("status = 'hidden'")),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    name: str = Field(sa_type=Text(collation="en-GB-x-icu"))
    search_name: str = ""
    type: VenueType = Field(sa_type=create_enum_type(VenueType))
    subject: Subject = Field(sa_type=create_enum_type(Subject))
    description: str = ""
    website: str | None = None
    # By annual visits: 0 ordinary, 1 large, 2 huge.
    prominence: int = 0
    # A gallery that exists to sell art, or that no source shows to be anything more.
    is_shop: bool = False

    lat: float
    lng: float
    location: Any = Field(default=None, sa_column=create_location_column())
    address: str = ""
    town: str
    postcode: str = ""
    nation: Nation = Field(sa_type=create_enum_type(Nation))

    admission: Admission = Field(default=Admission.UNKNOWN, sa_type=create_enum_type(Admission))
    price_note: str | None = None
    step_free: Availability = Field(default=Availability.UNKNOWN, sa_type=AVAILABILITY_TYPE)
    accessible_toilet: Availability = Field(default=Availability.UNKNOWN, sa_type=AVAILABILITY_TYPE)
    hearing_loop: Availability = Field(default=Availability.UNKNOWN, sa_type=AVAILABILITY_TYPE)
    blue_badge_parking: Availability = Field(
        default=Availability.UNKNOWN, sa_type=AVAILABILITY_TYPE
    )

    status: Visibility = Field(default=Visibility.ACTIVE, sa_type=create_enum_type(Visibility))
    # Attribute names, and "hours", that an owner or moderator has set. An import skips them.
    edited_fields: list[str] = Field(default_factory=list, sa_type=ARRAY(Text))
    version: int = 1
    updated_at: datetime = Field(default_factory=get_utc_now)
    created_by_user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL"
    )


@event.listens_for(Venue, "before_insert")
@event.listens_for(Venue, "before_update")
def update_search_name(_mapper: object, _connection: object, venue: Venue) -> None:
    venue.search_name = normalize_search_text(venue.name)


class VenueOwner(SQLModel, table=True):
    """A venue is verified for as long as it has one of these rows."""

    __tablename__ = "venue_owners"

    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)


class VenuePhoto(Entity, table=True):
    __tablename__ = "venue_photos"
    __table_args__ = (Index(None, "venue_id", "sort_index"),)

    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE")
    image_id: UUID = Field(index=True)
    # The visible photo with the lowest index is the cover.
    sort_index: int
    status: Visibility = Field(default=Visibility.ACTIVE, sa_type=create_enum_type(Visibility))
