from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from portico.core.schemas import ApiModel, ItemList, SearchText
from portico.events.schemas import EventSummary
from portico.features.schemas import FeatureResponse
from portico.hours.schemas import HoursDetails, OpeningIntervalResponse
from portico.places.schemas import RangeQuery
from portico.venues.enums import Admission, Availability, Subject, VenueType

MAX_SEARCH_RESULT_COUNT = 2000


class OpenFilter(StrEnum):
    ANY = "any"
    NOW = "now"
    LATER = "later"


class VenueSort(StrEnum):
    DISTANCE = "distance"
    NAME = "name"


class VenueSearchQuery(RangeQuery):
    q: SearchText = ""
    """Keeps the venues whose name contains every word."""
    type: list[VenueType] = Field(default=[], max_length=20)
    subject: list[Subject] = Field(default=[], max_length=40)
    open: OpenFilter = OpenFilter.ANY
    open_date: date | None = None
    """Keeps the venues that open on this date, within the next year."""
    free_admission: bool = False
    step_free: bool = False
    sort: VenueSort = VenueSort.DISTANCE
    limit: int = Field(default=MAX_SEARCH_RESULT_COUNT, ge=1, le=MAX_SEARCH_RESULT_COUNT)


class VenueSummary(ApiModel):
    id: UUID
    name: str
    type: VenueType
    subject: Subject
    town: str
    lat: float
    lng: float
    distance_miles: float | None
    """From the searched point, to one decimal. Null outside a search."""
    verified: bool
    prominence: int
    """By annual visits: 0 ordinary, 1 large, 2 huge."""
    is_shop: bool
    admission: Admission
    step_free: Availability
    thumbnail_url: str | None
    card_image_url: str | None
    has_opening_hours: bool
    intervals_start_date: date
    """Today, or the search's `openDate`."""
    opening_intervals: list[OpeningIntervalResponse]
    """Covers `intervalsStartDate` and the next six days."""
    next_opening: OpeningIntervalResponse | None
    """The first interval after `intervalsStartDate`."""
    is_closed_for_season: bool


class VenueSearchResponse(ItemList[VenueSummary]):
    total_count: int
    """The number of matches before `limit`."""
    unknown_hours_count: int
    """The venues with no recorded hours that match every filter but `open` and `openDate`."""


class VenueSummaryList(ItemList[VenueSummary]):
    pass


class VenueResponse(VenueSummary):
    description: str
    address: str
    postcode: str
    website: str | None
    photos: list[str]
    price_note: str | None
    accessible_toilet: Availability
    hearing_loop: Availability
    blue_badge_parking: Availability
    hours_details: HoursDetails | None
    reopening_intervals: list[OpeningIntervalResponse] | None = None
    """While `isClosedForSeason`, the intervals of the seven days from the next opening."""
    upcoming_events: list[EventSummary]
    """The first 20 current and upcoming events held at the venue, by start date."""
    features: list[FeatureResponse]
    """Tours and exhibitions that have not ended. Empty unless the venue is verified."""
    updated_at: datetime
