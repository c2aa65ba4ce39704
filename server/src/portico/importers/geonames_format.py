"""Reads a GeoNames archive, whose rows are tab-separated and have no header."""

import unicodedata
from collections.abc import Iterator
from zipfile import ZipFile

from pydantic import BaseModel, NonNegativeInt

from portico.core.geography import Latitude, Longitude, Nation
from portico.importers.context import FormatError, ImportContext

COLUMN_NAMES = (
    *("id", "name", "ascii_name", "alternate_names", "lat", "lng", "feature_class"),
    *("feature_code", "country_code", "cc2", "admin1", "admin2", "admin3", "admin4"),
    *("population", "elevation", "dem", "time_zone", "modification_date"),
)
NATIONS = {
    "ENG": Nation.ENGLAND,
    "SCT": Nation.SCOTLAND,
    "WLS": Nation.WALES,
    "NIR": Nation.NORTHERN_IRELAND,
}


class GeoName(BaseModel):
    id: int
    name: str
    alternate_names: str
    lat: Latitude
    lng: Longitude
    feature_class: str
    feature_code: str
    country_code: str
    admin1: str
    admin2: str
    population: NonNegativeInt


def read_geonames(context: ImportContext, file_name: str, member_name: str) -> Iterator[GeoName]:
    with context.open_file(file_name) as file, ZipFile(file) as archive:
        if member_name not in archive.namelist():
            raise FormatError(f"the archive has no {member_name}")
        for line_number, line in enumerate(archive.open(member_name), start=1):
            values = line.decode().split("\t")
            if len(values) != len(COLUMN_NAMES):
                raise FormatError(
                    f"line {line_number} has {len(values)} fields, expected {len(COLUMN_NAMES)}"
                )
            yield GeoName.model_validate(dict(zip(COLUMN_NAMES, values, strict=True)))


def list_alternate_names(geoname: GeoName) -> list[str]:
    """Omit other scripts, their lower-case transliterations, and airport codes."""
    return [
        name
        for name in geoname.alternate_names.split(",")
        if name and unicodedata.name(name[0], "").startswith("LATIN CAPITAL") and not name.isupper()
    ]
