import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from portico.core.clock import get_utc_now
from portico.core.tables import create_enum_type

# `HH:MM` text sorts chronologically and, unlike `datetime.time`, can hold 24:00.
TIME_OF_DAY_TYPE = Text(collation="C")


class HoursSource(StrEnum):
    OWNER = "owner"
    MODERATOR = "moderator"
    OPEN_STREET_MAP = "openStreetMap"


class VenueHours(SQLModel, table=True):
    """A venue's hours as they were entered. `opening_intervals` holds their resolution."""

    __tablename__ = "venue_hours"

    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", primary_key=True)
    source: HoursSource = Field(sa_type=create_enum_type(HoursSource))
    # A serialized `OpeningRules`.
    rules: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    # An OpenStreetMap `opening_hours` value, in place of `rules`.
    expression: str | None = None
    note: str | None = None
    updated_at: dt.datetime = Field(default_factory=get_utc_now)

    # Set by `refresh_opening_intervals`.
    is_known: bool = False
    is_closed_for_season: bool = False
    # A venue summary's intervals as of `summary_date`, which save a search two scans for each row.
    summary_date: dt.date | None = None
    summary_week: Any = Field(default=None, sa_type=JSON(none_as_null=True), nullable=True)
    summary_next_opening: Any = Field(default=None, sa_type=JSON(none_as_null=True), nullable=True)


class OpeningInterval(SQLModel, table=True):
    __tablename__ = "opening_intervals"
    __table_args__ = (CheckConstraint("close > open", name="close_is_after_open"),)

    venue_id: UUID = Field(foreign_key="venue_hours.venue_id", ondelete="CASCADE", primary_key=True)
    date: dt.date = Field(primary_key=True)
    open: str = Field(primary_key=True, sa_type=TIME_OF_DAY_TYPE)
    close: str = Field(sa_type=TIME_OF_DAY_TYPE)
