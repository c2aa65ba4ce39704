from uuid import UUID

from portico.core.schemas import ApiModel, OptionalHttpsUrl, RequestModel
from portico.editor.fields import Description, Name, PatchRequest


class OrganiserResponse(ApiModel):
    id: UUID
    name: str
    about: str
    website: str | None


class EditorOrganiser(OrganiserResponse):
    version: int


class OrganiserCreate(RequestModel):
    id: UUID
    name: Name
    about: Description = ""
    website: OptionalHttpsUrl = None


class OrganiserUpdate(PatchRequest):
    name: Name | None = None
    about: Description | None = None
    website: OptionalHttpsUrl = None
