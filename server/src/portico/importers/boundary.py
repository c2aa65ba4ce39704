"""The Office for National Statistics' outline of the UK."""

import gzip
from typing import Annotated, BinaryIO, Literal

from pydantic import BaseModel, Field
from sqlmodel import select

from portico.core.geography import Latitude, Longitude, Point
from portico.core.table_sync import RowCounts
from portico.importers.context import FormatError, ImportContext, ImportResult
from portico.places.boundary import is_inside_uk, replace_boundary

FILE_NAME = "uk_boundary.json.gz"
LABEL = "UK boundary"
CAPITALS = {
    "Belfast": Point(54.6, -5.93),
    "Cardiff": Point(51.48, -3.18),
    "Edinburgh": Point(55.95, -3.19),
    "London": Point(51.51, -0.13),
}

LinearRing = Annotated[list[tuple[Longitude, Latitude]], Field(min_length=4, fail_fast=True)]


class MultiPolygon(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Annotated[list[LinearRing], Field(min_length=1)]]


class Feature(BaseModel):
    geometry: MultiPolygon


def read_outline(file: BinaryIO) -> MultiPolygon:
    return Feature.model_validate_json(gzip.decompress(file.read())).geometry


def import_boundary(context: ImportContext) -> list[ImportResult]:
    if context.is_file_unchanged(FILE_NAME):
        return [ImportResult(LABEL, RowCounts(unchanged=1))]

    with context.open_file(FILE_NAME) as file:
        geometry = read_outline(file)
        replace_boundary(context.session, geometry.model_dump_json())
        for name, point in CAPITALS.items():
            if not context.session.exec(select(is_inside_uk(point))).one():
                raise FormatError(f"not an outline of the UK: it excludes {name}")
    context.register_file(FILE_NAME, record_count=1)
    return [ImportResult(LABEL, RowCounts(added=1))]
