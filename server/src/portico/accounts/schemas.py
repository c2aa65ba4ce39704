from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from portico.core.schemas import ApiModel, EmailAddress, RequestModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]


class Role(StrEnum):
    VISITOR = "visitor"
    OWNER = "owner"
    MODERATOR = "moderator"


class MagicLinkRequest(RequestModel):
    email: EmailAddress


class MagicLinkReceipt(ApiModel):
    expires_in_minutes: int


class MagicLinkToken(RequestModel):
    token: str


class MagicLinkAccount(ApiModel):
    email: str


class PasswordCredentials(RequestModel):
    email: EmailAddress
    password: Password = Field(min_length=1)


class PasswordUpdate(RequestModel):
    password: Password = Field(min_length=MIN_PASSWORD_LENGTH)


class UserUpdate(RequestModel):
    notifications_on: bool


class UserResponse(ApiModel):
    id: UUID
    email: str
    role: Role
    notifications_on: bool
    has_password: bool
    owned_venue_ids: list[UUID]
    created_at: datetime


class SessionResponse(ApiModel):
    token: str
    user: UserResponse
