"""Wikidata's museums. They include closed ones, so an item never adds a venue."""

from functools import cached_property
from io import BytesIO
from typing import BinaryIO
from urllib.parse import unquote

from portico.core.geography import Point
from portico.importers.context import FormatError
from portico.importers.csv_records import Coordinate, CsvRecord, read_csv_records
from portico.importers.names import Name, parse_names

FILE_NAME = "wikidata_museums.csv"


class WikidataItem(CsvRecord):
    name: str
    lat: Coordinate
    lng: Coordinate
    website: str
    wikipedia_url: str

    @cached_property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @cached_property
    def names(self) -> list[Name]:
        article_title = unquote(self.wikipedia_url.rpartition("/wiki/")[2]).replace("_", " ")
        return parse_names(self.name, article_title)


def read_wikidata_items(file: BinaryIO) -> list[WikidataItem]:
    """Sort the rows, whose order the query service does not define."""
    content = file.read()
    # On a timeout the service has already sent status 200, and appends the query and a stack trace.
    if b"SPARQL-QUERY: queryStr=" in content:
        raise FormatError("the query service timed out and returned a partial result")
    items = read_csv_records(BytesIO(content), WikidataItem)
    return sorted(items, key=lambda item: (item.name, item.website, item.lat, item.lng))
