from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from portico.core.tables import create_enum_type


class Source(StrEnum):
    MAPPING_MUSEUMS = "mappingMuseums"


class VenueSource(SQLModel, table=True):
    """Links a publisher's record to its venue, so that the venue keeps its id across imports."""

    __tablename__ = "venue_sources"

    source: Source = Field(sa_type=create_enum_type(Source), primary_key=True)
    source_id: str = Field(primary_key=True)
    venue_id: UUID = Field(foreign_key="venues.id", ondelete="CASCADE", index=True)


class ImportedFile(SQLModel, table=True):
    """A dataset file as the last successful import read it."""

    __tablename__ = "imported_files"

    file_name: str = Field(primary_key=True)
    record_count: int
    sha256: str
