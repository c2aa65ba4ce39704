"""Mapping Museums: every museum open in the UK at some time since 1960."""

import re
from typing import Annotated, BinaryIO, Self

from pydantic import AfterValidator, Field, model_validator

from portico.core.geography import Nation, Point
from portico.importers.context import FormatError
from portico.importers.csv_records import Coordinate, CsvRecord, read_csv_records
from portico.importers.models import Source, SourceKey
from portico.importers.museum_subjects import classify_subject_matter
from portico.importers.spatial_grid import is_in_uk_bounds
from portico.importers.spelling import correct_name_case, parse_town
from portico.importers.venue_record import VenueRecord
from portico.places.postcode_format import normalize_postcode
from portico.places.regions import NATION_NAMES

FILE_NAME = "mapping_museums.csv"
STILL_OPEN = "9999:9999"
SIZE_PROMINENCES = {"large": 1, "huge": 2}
TERRITORY_NATIONS: dict[str, Nation | None] = {
    **{name.lower(): nation for nation, name in NATION_NAMES.items()},
    "channel islands": None,
    "isle of man": None,
}
GOVERNANCE_PHRASES = {
    "government-cadw": "in the care of Cadw",
    "government-local_authority": "run by the local authority",
    "government-national": "run as a national museum",
    "independent-english_heritage": "in the care of English Heritage",
    "independent-historic_environment_scotland": "in the care of Historic Environment Scotland",
    "independent-national_trust": "in the care of the National Trust",
    "independent-national_trust_for_scotland": "in the care of the National Trust for Scotland",
    "independent-not_for_profit": "run by a not-for-profit organisation",
    "independent-private": "privately run",
    "independent-unknown": "independently run",
    "university": "run by a university",
}


def validate_year_range(text: str) -> str:
    if not re.fullmatch(r"[0-9]{4}:[0-9]{4}", text):
        raise ValueError(
            "expected a year range such as 9999:9999; a spreadsheet converts it to a duration"
            " unless the column is loaded as text"
        )
    return text


def parse_territory(admin_area: str) -> str:
    territory, _, _ = admin_area.lower().removeprefix("/").partition("/")
    if territory not in TERRITORY_NATIONS:
        raise ValueError("expected a path that starts with a UK nation or a Crown Dependency")
    return territory


YearRange = Annotated[str, AfterValidator(validate_year_range)]


class Museum(CsvRecord):
    museum_id: str = Field(min_length=1)
    name: str = Field(alias="Name_of_museum", min_length=1)
    address_line_1: str = Field(alias="Address_line_1")
    address_line_2: str = Field(alias="Address_line_2")
    town: str = Field(alias="Village,_Town_or_City")
    postcode: str = Field(alias="Postcode")
    lat: Coordinate = Field(alias="Latitude")
    lng: Coordinate = Field(alias="Longitude")
    territory: Annotated[str, AfterValidator(parse_territory)] = Field(alias="Admin_area")
    governance: str = Field(alias="Governance")
    size: str = Field(alias="Size")
    subject_matter: str = Field(alias="Subject_Matter")
    year_opened: YearRange = Field(alias="Year_opened")
    year_closed: YearRange = Field(alias="Year_closed")

    @model_validator(mode="after")
    def validate_point(self) -> Self:
        if self.is_open and self.nation and not is_in_uk_bounds(self.point):
            raise ValueError(f"Latitude {self.lat} and Longitude {self.lng} are outside the UK")
        return self

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @property
    def nation(self) -> Nation | None:
        return TERRITORY_NATIONS[self.territory]

    @property
    def is_open(self) -> bool:
        return self.year_closed == STILL_OPEN

    @property
    def latest_closing_year(self) -> int:
        return int(self.year_closed.split(":")[1])

    @property
    def source_key(self) -> SourceKey:
        return SourceKey(Source.MAPPING_MUSEUMS, self.museum_id)


def read_museums(file: BinaryIO) -> list[Museum]:
    """Return every museum, including the closed ones and those outside the UK."""
    museums: dict[str, Museum] = {}
    for museum in read_csv_records(file, Museum):
        if museums.setdefault(museum.museum_id, museum) != museum:
            raise FormatError(f"museum_id {museum.museum_id!r} identifies two different rows")
    return list(museums.values())


def compose_description(museum: Museum) -> str:
    description = classify_subject_matter(museum.subject_matter).noun_phrase
    if museum.town:
        preposition, town = parse_town(museum.town)
        description += f" {preposition} {town}"
    if governance := GOVERNANCE_PHRASES.get(museum.governance.lower()):
        description += f", {governance}"
    earliest_year, latest_year = museum.year_opened.split(":")
    if earliest_year == latest_year:
        description += f". It opened in {earliest_year}"
    return f"{description}."


def format_address(museum: Museum) -> str:
    """The second line sometimes repeats the end of the first."""
    parts = f"{museum.address_line_1},{museum.address_line_2}".split(",")
    return ", ".join(dict.fromkeys(filter(None, map(str.strip, parts))))


def build_venue_record(museum: Museum, nation: Nation) -> VenueRecord:
    classification = classify_subject_matter(museum.subject_matter)
    _, town = parse_town(museum.town)
    return VenueRecord(
        source_keys=[museum.source_key],
        name=correct_name_case(museum.name),
        type=classification.type,
        subject=classification.subject,
        description=compose_description(museum),
        prominence=SIZE_PROMINENCES.get(museum.size.lower(), 0),
        lat=museum.lat,
        lng=museum.lng,
        address=format_address(museum),
        town=town,
        postcode=normalize_postcode(museum.postcode) or "",
        nation=nation,
    )
