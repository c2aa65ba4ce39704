from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from portico.core.errors import UserInputError
from portico.core.geography import Latitude, Longitude
from portico.core.schemas import (
    ApiModel,
    OptionalHttpsUrl,
    RequestModel,
    convert_blank_to_none,
)
from portico.core.tables import Visibility
from portico.editor.fields import (
    Description,
    Name,
    PatchRequest,
    VersionedRequest,
    collapse_whitespace,
)
from portico.events.schemas import EditorEvent
from portico.features.schemas import EditorFeature
from portico.hours.rules import OpeningRules
from portico.hours.schemas import VenueHoursResponse
from portico.organisers.schemas import EditorOrganiser
from portico.photos.schemas import EditorPhoto
from portico.places.postcode_format import normalize_postcode
from portico.venues.enums import Admission, Availability, Subject, VenueType


def validate_postcode(text: str) -> str:
    postcode = normalize_postcode(text) if text else ""
    if postcode is None:
        raise UserInputError("Enter a full UK postcode, like YO1 7HH.")
    return postcode


Address = Annotated[str, Field(max_length=300), BeforeValidator(collapse_whitespace)]
PostcodeText = Annotated[str, Field(max_length=20), AfterValidator(validate_postcode)]
PriceNote = Annotated[
    Annotated[str, Field(max_length=200)] | None, BeforeValidator(convert_blank_to_none)
]


class VenueCreate(RequestModel):
    id: UUID
    name: Name
    type: VenueType
    subject: Subject = Subject.GENERAL
    description: Description = ""
    website: OptionalHttpsUrl = None
    address: Address = ""
    town: Name
    postcode: PostcodeText = ""
    lat: Latitude
    lng: Longitude
    admission: Admission = Admission.UNKNOWN
    price_note: PriceNote = None
    step_free: Availability = Availability.UNKNOWN
    accessible_toilet: Availability = Availability.UNKNOWN
    hearing_loop: Availability = Availability.UNKNOWN
    blue_badge_parking: Availability = Availability.UNKNOWN


class VenueUpdate(PatchRequest):
    """An omitted field is unchanged. Null resets an optional one."""

    name: Name | None = None
    type: VenueType | None = None
    subject: Subject | None = None
    description: Description | None = None
    website: OptionalHttpsUrl = None
    address: Address | None = None
    town: Name | None = None
    postcode: PostcodeText | None = None
    lat: Latitude | None = None
    """Sent together with `lng`."""
    lng: Longitude | None = None
    admission: Admission | None = None
    price_note: PriceNote = None
    step_free: Availability | None = None
    accessible_toilet: Availability | None = None
    hearing_loop: Availability | None = None
    blue_badge_parking: Availability | None = None


class VenueHoursUpdate(OpeningRules, VersionedRequest):
    pass


class EditorVenueDetails(ApiModel):
    id: UUID
    name: str
    type: VenueType
    subject: Subject
    description: str
    website: str | None
    address: str
    town: str
    postcode: str
    lat: float
    lng: float
    admission: Admission
    price_note: str | None
    step_free: Availability
    accessible_toilet: Availability
    hearing_loop: Availability
    blue_badge_parking: Availability
    status: Visibility
    version: int
    """Covers the details and the hours, as does `updatedAt`."""
    updated_at: datetime


class EditorVenue(EditorVenueDetails, VenueHoursResponse):
    verified: bool
    follower_count: int
    """The users who have saved the venue."""
    photos: list[EditorPhoto]
    features: list[EditorFeature]
    organisers: list[EditorOrganiser]
    events: list[EditorEvent]
    """By start date. Includes those that ended in the last 90 days."""
