import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from portico.claims.models import ClaimState
from portico.core.errors import UserInputError
from portico.core.schemas import ApiModel, EmailAddress, ItemList, RequestModel
from portico.moderation.schemas import OwnerResponse, QueueList
from portico.venues.schemas import VenueSummary

MIN_PHONE_DIGIT_COUNT = 7


def validate_phone(text: str) -> str:
    """A moderator dials the number, so any notation is accepted, with or without an extension."""
    if text and len(re.findall(r"\d", text)) < MIN_PHONE_DIGIT_COUNT:
        raise UserInputError("Enter a phone number, like 01632 960123.")
    return text


class ClaimCreate(RequestModel):
    venue_id: UUID
    role: str = Field(min_length=1, max_length=120)
    work_email: EmailAddress
    phone: Annotated[str, Field(max_length=40), AfterValidator(validate_phone)] = ""
    note: str = Field(default="", max_length=2000)


class ClaimRejection(RequestModel):
    reason: str = Field(min_length=1, max_length=1000)
    """Shown and e-mailed to the claimant."""


class ClaimResponse(ApiModel):
    id: UUID
    venue_id: UUID
    role: str
    work_email: str
    phone: str
    note: str
    state: ClaimState
    reason: str | None
    created_at: datetime
    decided_at: datetime | None


class ClaimList(ItemList[ClaimResponse]):
    pass


class PendingClaim(ClaimResponse):
    venue: VenueSummary
    venue_website: str | None
    owners: list[OwnerResponse]
    claimant_email: str
    """The sign-in address, which a link has confirmed. `workEmail` is not confirmed."""
    email_matches_website: bool
    """Compares the domain of `claimantEmail` with that of `venueWebsite`."""


class PendingClaimList(QueueList[PendingClaim]):
    pass
