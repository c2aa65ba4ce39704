from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import BeforeValidator, Field

from portico.core.schemas import ApiModel, EmailAddress, RequestModel, convert_blank_to_none
from portico.feedback.models import MAX_FEEDBACK_LENGTH
from portico.moderation.schemas import QueueList


class FeedbackCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    """Makes a retry idempotent."""
    text: str = Field(min_length=1, max_length=MAX_FEEDBACK_LENGTH)
    contact_ok: bool = False
    email: Annotated[EmailAddress | None, BeforeValidator(convert_blank_to_none)] = None
    """Stored only for a signed-out sender who sets `contactOk`."""


class FeedbackReceipt(ApiModel):
    id: UUID


class FeedbackResponse(ApiModel):
    id: UUID
    text: str
    contact_ok: bool
    email: str | None
    """Null without the sender's consent, and after the sender's account is deleted."""
    created_at: datetime
    resolved_at: datetime | None


class FeedbackList(QueueList[FeedbackResponse]):
    pass
