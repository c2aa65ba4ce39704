from datetime import date
from uuid import UUID, uuid4

from pydantic import Field

from portico.core.schemas import ApiModel, RequestModel
from portico.core.tables import Visibility
from portico.editor.fields import Description, PatchRequest, Title
from portico.features.models import FeatureKind


class FeatureResponse(ApiModel):
    id: UUID
    venue_id: UUID
    kind: FeatureKind
    title: str
    description: str
    start_date: date | None
    end_date: date | None


class EditorFeature(FeatureResponse):
    visibility: Visibility
    version: int


class FeatureCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    """Makes a retry idempotent."""
    kind: FeatureKind
    title: Title
    description: Description = ""
    start_date: date | None = None
    end_date: date | None = None


class FeatureUpdate(PatchRequest):
    kind: FeatureKind | None = None
    title: Title | None = None
    description: Description | None = None
    start_date: date | None = None
    end_date: date | None = None
