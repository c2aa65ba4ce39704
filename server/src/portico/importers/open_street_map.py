"""OpenStreetMap's museums and galleries, as Overpass `out center tags` JSON."""

import re
from functools import cached_property
from typing import Annotated, BinaryIO

from pydantic import AfterValidator, AliasChoices, AliasPath, BaseModel, Field

from portico.core.geography import Latitude, Longitude, Point
from portico.importers.context import FormatError
from portico.importers.csv_records import normalize_cell
from portico.importers.models import Source, SourceKey
from portico.importers.names import Name, parse_names

FILE_NAME = "osm_venues.json"
NAME_KEYS = ("name", "name:en", "name:cy", "official_name", "alt_name", "old_name")
CLOSED_TAGS = {("disused", "yes"), ("abandoned", "yes"), ("access", "no"), ("access", "private")}
CLOSED_NAME_PATTERN = re.compile(
    r"^(former|proposed|site of) |[(\[-] ?(now |permanently )?(closed|disused|former)\b", re.I
)

Tags = dict[str, Annotated[str, AfterValidator(normalize_cell)]]


class MapObject(BaseModel):
    type: str
    id: int
    lat: Latitude = Field(0, validation_alias=AliasChoices("lat", AliasPath("center", "lat")))
    lng: Longitude = Field(0, validation_alias=AliasChoices("lon", AliasPath("center", "lon")))
    """A relation without members has no centre, and is skipped as outside the UK."""
    tags: Tags = {}

    @cached_property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def source_key(self) -> SourceKey:
        return SourceKey(Source.OPEN_STREET_MAP, f"{self.type}/{self.id}")

    @property
    def name(self) -> str:
        return self.tags.get("name:en") or self.tags.get("name", "")

    @cached_property
    def names(self) -> list[Name]:
        return parse_names(self.name, *(self.tags.get(key, "") for key in NAME_KEYS))

    @property
    def is_gallery(self) -> bool:
        return self.tags.get("tourism") == "gallery"

    @property
    def is_closed(self) -> bool:
        return bool(CLOSED_TAGS & self.tags.items() or CLOSED_NAME_PATTERN.search(self.name))


class OverpassResponse(BaseModel):
    elements: list[MapObject]
    remark: str = ""


def read_map_objects(file: BinaryIO) -> list[MapObject]:
    response = OverpassResponse.model_validate_json(file.read().decode("utf-8-sig"))
    # Overpass reports a timeout with status 200, after the elements that it had already sent.
    if "error" in response.remark:
        raise FormatError(f"Overpass returned a partial result: {response.remark}")
    objects = {item.source_key: item for item in response.elements}
    return [objects[key] for key in sorted(objects)]
