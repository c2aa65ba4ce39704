"""The response models of the moderators' queue of corrections."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from portico.core.schemas import ApiModel
from portico.hours.rules import OpeningRules
from portico.moderation.schemas import ContentSummary, QueueList
from portico.venues.enums import Subject, VenueType
from portico.venues.schemas import VenueSummary


class PendingFields(ApiModel):
    id: UUID
    text: str
    created_at: datetime


class PendingHours(PendingFields):
    kind: Literal["hours"]
    venue: VenueSummary
    before: OpeningRules | None
    """Null for unknown hours, and for imported ones that rules cannot hold."""
    after: OpeningRules


class PendingWebsite(PendingFields):
    kind: Literal["website"]
    venue: VenueSummary
    before: str | None
    after: str


class PendingClosure(PendingFields):
    kind: Literal["closed"]
    venue: VenueSummary


class PendingDuplicate(PendingFields):
    kind: Literal["duplicate"]
    venue: VenueSummary
    duplicate_of: VenueSummary
    """The venue that remains after the merge."""


class PendingOther(PendingFields):
    kind: Literal["other"]
    venue: VenueSummary


class SuggestedVenue(ApiModel):
    name: str
    type: VenueType
    subject: Subject
    address: str
    town: str
    postcode: str
    lat: float
    lng: float
    website: str | None


class PendingMissingVenue(PendingFields):
    kind: Literal["missingVenue"]
    after: SuggestedVenue


class PendingReport(PendingFields):
    kind: Literal["report"]
    target: ContentSummary


PendingItem = (
    PendingHours
    | PendingWebsite
    | PendingClosure
    | PendingDuplicate
    | PendingOther
    | PendingMissingVenue
    | PendingReport
)


class PendingCorrection(RootModel[Annotated[PendingItem, Field(discriminator="kind")]]):
    pass


class PendingCorrectionList(QueueList[PendingCorrection]):
    pass


class AppliedCorrection(ApiModel):
    venue_id: UUID
    """The venue that was corrected or added, or that remains after a merge."""
