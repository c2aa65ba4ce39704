"""Where each dataset is published, and how to validate a download."""

import fnmatch
from collections.abc import Callable
from functools import partial
from typing import BinaryIO, NamedTuple
from zipfile import ZipFile

from portico.importers import (
    boundary,
    geonames,
    mapping_museums,
    open_street_map,
    postcodes,
    wikidata,
)
from portico.importers.csv_records import read_csv_records

OVERPASS_TIMEOUT_SECONDS = 180
OVERPASS_QUERY = f"""
[out:json][timeout:{OVERPASS_TIMEOUT_SECONDS}];
area["ISO3166-1"="GB"][admin_level=2]->.uk;
(nwr[tourism=museum](area.uk); nwr[tourism=gallery](area.uk););
out center tags;
"""
WIKIDATA_QUERY = """
SELECT DISTINCT ?name ?lat ?lng ?website ?wikipedia_url WHERE {
  ?item wdt:P31/wdt:P279* wd:Q33506; wdt:P17 wd:Q145; rdfs:label ?name;
    p:P625/psv:P625 [wikibase:geoLatitude ?lat; wikibase:geoLongitude ?lng].
  FILTER(LANG(?name) IN ("en", "mul"))
  OPTIONAL { ?item wdt:P856 ?website }
  OPTIONAL { ?wikipedia_url schema:about ?item; schema:isPartOf <https://en.wikipedia.org/> }
}
"""
GITHUB_URL = "https://raw.githubusercontent.com"


class Publication(NamedTuple):
    file_name: str
    url: str
    count_records: Callable[[BinaryIO], int]
    """Reads the whole file, and raises if it is malformed."""
    form: dict[str, str] | None = None
    """A query, which is sent by POST."""
    media_type: str = "*/*"


def count_archive_lines(member_pattern: str, file: BinaryIO) -> int:
    """Reading a member verifies its checksum."""
    with ZipFile(file) as archive:
        member_names = fnmatch.filter(archive.namelist(), member_pattern)
        return sum(archive.read(name).count(b"\n") for name in member_names)


PUBLICATIONS = (
    Publication(
        mapping_museums.FILE_NAME,
        "https://researchdata.bbk.ac.uk/id/eprint/171/1/MappingMuseumsData2021_09_30.csv",
        lambda file: len(mapping_museums.read_museums(file)),
    ),
    Publication(
        open_street_map.FILE_NAME,
        "https://overpass-api.de/api/interpreter",
        lambda file: len(open_street_map.read_map_objects(file)),
        form={"data": OVERPASS_QUERY},
    ),
    Publication(
        wikidata.FILE_NAME,
        "https://query.wikidata.org/sparql",
        lambda file: len(wikidata.read_wikidata_items(file)),
        form={"query": WIKIDATA_QUERY},
        media_type="text/csv",
    ),
    Publication(
        postcodes.CODE_POINT_FILE_NAME,
        "https://api.os.uk/downloads/v1/products/CodePointOpen/downloads?area=GB&format=CSV&redirect",
        partial(count_archive_lines, postcodes.CODE_POINT_MEMBER_PATTERN),
    ),
    Publication(
        postcodes.NORTHERN_IRELAND_FILE_NAME,
        f"{GITHUB_URL}/osm-uk/NI-Postcodes/347f13055271e38ad21cfa78e262f29230241695"
        "/data/NI-postcodes.csv",
        lambda file: len(list(read_csv_records(file, postcodes.NorthernIrelandRecord))),
    ),
    Publication(
        geonames.PLACES_FILE_NAME,
        "https://download.geonames.org/export/dump/GB.zip",
        partial(count_archive_lines, "GB.txt"),
    ),
    Publication(
        geonames.CITIES_FILE_NAME,
        "https://download.geonames.org/export/dump/cities15000.zip",
        partial(count_archive_lines, "cities15000.txt"),
    ),
    Publication(
        boundary.FILE_NAME,
        f"{GITHUB_URL}/ONSvisual/geo-scripts/c1bcd2109e2a0200333dc18e95968169b955f206"
        "/input/boundaries/uk22_bgc.json.gz",
        lambda file: len(boundary.read_outline(file).coordinates),
    ),
)
