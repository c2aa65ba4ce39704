from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Field, SQLModel

from portico.core.tables import create_enum_type


class Source(StrEnum):
    MAPPING_MUSEUMS = "mappingMuseums"
    OPEN_STREET_MAP = "openStreetMap"


class SourceKey(NamedTuple):
    source: Source
    source_id: str


class VenueSource(SQLModel, table=True):
    """Links a publisher's record to its venue, so that the venue keeps its id across imports."""

    __tablename__ = "venue_sources"

    source: Source = Field(sa_type=create_enum_type(Source), primary_key=True)
    source_id: str = Field(primary_key=True)
    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", index=True)
    # The venue that an import chose. A moderator's merge changes only `venue_id`.
    matched_venue_id: UUID | None = None

    @property
    def is_merged(self) -> bool:
        return self.venue_id != self.matched_venue_id


class ImportedFile(SQLModel, table=True):
    """A dataset file as the last successful import read it."""

    __tablename__ = "imported_files"

    file_name: str = Field(primary_key=True)
    record_count: int
    sha256: str
