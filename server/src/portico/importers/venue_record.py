from datetime import datetime
from typing import NamedTuple

from pydantic import BaseModel, Field

from portico.core.geography import Nation, Point
from portico.importers.models import SourceKey
from portico.venues.enums import Admission, Availability, Subject, VenueType


class ImportedHours(NamedTuple):
    expression: str
    checked_at: datetime | None


class VisitorDetails(BaseModel):
    """The fields that a source may lack."""

    website: str | None = None
    admission: Admission = Admission.UNKNOWN
    step_free: Availability = Availability.UNKNOWN
    accessible_toilet: Availability = Availability.UNKNOWN
    hearing_loop: Availability = Availability.UNKNOWN


class VenueRecord(BaseModel):
    """Each dumped field, and each of `details`, goes to the `Venue` attribute of the same name."""

    source_keys: list[SourceKey] = Field(exclude=True)
    details: VisitorDetails = Field(default_factory=VisitorDetails, exclude=True)
    hours: ImportedHours | None = Field(default=None, exclude=True)
    name: str
    type: VenueType
    subject: Subject
    description: str
    prominence: int = 0
    is_shop: bool = False
    lat: float
    lng: float
    address: str
    town: str
    postcode: str
    nation: Nation

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
