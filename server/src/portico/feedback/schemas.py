from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from portico.core.schemas import ApiModel, EmailAddress, RequestModel, convert_blank_to_none
from portico.feedback.models import MAX_FEEDBACK_LENGTH


class FeedbackCreate(RequestModel):
    text: str = Field(min_length=1, max_length=MAX_FEEDBACK_LENGTH)
    contact_ok: bool = False
    email: Annotated[EmailAddress | None, BeforeValidator(convert_blank_to_none)] = None
    """Stored only for a signed-out sender who sets `contactOk`."""


class FeedbackReceipt(ApiModel):
    id: UUID
