"""Small fictional datasets in the publishers' formats."""

import csv
import gzip
import io
import json
from zipfile import ZIP_DEFLATED, ZipFile

from typer.testing import CliRunner

from portico.cli import app

MUSEUM = {
    "museum_id": "mm.1",
    "Name_of_museum": "Brontë Museum Of Keels",
    "Address_line_1": "1 Quay Street",
    "Address_line_2": "",
    "Village,_Town_or_City": "nr York",
    "Postcode": "YO17HH",
    "Latitude": "53.961",
    "Longitude": "-1.081",
    "Admin_area": "/England/York (English UA)",
    "Governance": "University",
    "Size": "large",
    "Subject_Matter": "Sea_and_seafaring-Fishing",
    "Year_opened": "1984:1984",
    "Year_closed": "9999:9999",
    "Notes": "A researcher's remark",
}
MUSEUMS = [
    MUSEUM,
    MUSEUM | {"museum_id": "mm.2", "Year_closed": "2007:2017"},
    MUSEUM | {"museum_id": "mm.3", "Admin_area": "/Channel Islands", "Latitude": "99.9"},
]
WIKIDATA_HEADER = b"name,lat,lng,website,wikipedia_url\n"
CODE_POINT_CSV = '"YO1 7HH",10,460300,452200,"","","","","",""\r\n"YO1 9ZZ",90,0,0,,,,,,\r\n'


def format_museums(museums=MUSEUMS, delimiter=","):
    output = io.StringIO()
    writer = csv.DictWriter(output, list(MUSEUM), delimiter=delimiter, lineterminator="\n")
    writer.writeheader()
    writer.writerows(museums)
    return output.getvalue()


def write_museums(directory, **overrides):
    """Write `MUSEUMS`, with `overrides` applied to the open UK one."""
    text = format_museums([MUSEUM | overrides, *MUSEUMS[1:]])
    (directory / "mapping_museums.csv").write_bytes(text.encode())


def build_element(name, metres=0, *, node_id=1, **tags):
    """Return an Overpass node that is `metres` north of `MUSEUM`."""
    point = {"lat": 53.961 + metres / 111_195, "lon": -1.081}
    tags = {"tourism": "museum", "name": name} | tags
    return {"type": "node", "id": node_id, **point, "tags": tags}


def write_map_objects(directory, *elements):
    """Write `elements`, and an unnamed way that keeps the file from being empty."""
    way = {"type": "way", "id": 1, "center": {"lat": 52, "lon": -1}, "tags": {"tourism": "museum"}}
    (directory / "osm_venues.json").write_text(json.dumps({"elements": [way, *elements]}))


def format_geoname(geoname_id, name, feature, area="GB.ENG.Q5", population=0, alternate_names=""):
    country_code, admin1, admin2 = area.split(".")
    values = [geoname_id, name, name, alternate_names, 53.96, -1.08, *feature.split(".")]
    values += [country_code, "", admin1, admin2, "", "", population, "", 0, "UTC", "2026-01-01"]
    return "\t".join(map(str, values)) + "\n"


def build_archive(member_name, text):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(member_name, text)
    return output.getvalue()


def build_boundary(west_lng=-8):
    ring = [[west_lng, 50], [2, 50], [2, 61], [west_lng, 61], [west_lng, 50]]
    feature = {"type": "Feature", "geometry": {"type": "MultiPolygon", "coordinates": [[ring]]}}
    return gzip.compress(json.dumps(feature).encode())


def write_places(directory, *rows):
    """Write `rows` of `format_geoname`, and some places in and around York."""
    places = [
        format_geoname(1, "York", "P.PPLA2", population=150_000, alternate_names="Efrog,QQY,Йорк"),
        format_geoname(2, "Haxby", "P.PPL"),
        format_geoname(3, "Wharram", "P.PPLQ"),
        format_geoname(4, "City of York", "A.ADM2"),
        format_geoname(5, "Cornwall", "A.ADM2", "GB.ENG.C6"),
        *rows,
    ]
    (directory / "geonames_gb.zip").write_bytes(build_archive("GB.txt", "".join(places)))


def write_datasets(directory):
    cities = [
        format_geoname(6, "Köln", "P.PPL", "DE..", 1_020_000, "Cologne,Haxby"),
        format_geoname(7, "Cornwall", "P.PPL", "CA..", 47_000),
    ]
    contents = {
        "wikidata_museums.csv": WIKIDATA_HEADER + b"Unlisted Museum,52,-1,https://example.org,\n",
        "uk_boundary.json.gz": build_boundary(),
        "geonames_cities15000.zip": build_archive("cities15000.txt", "".join(cities)),
        "codepo_gb.zip": build_archive("Data/CSV/yo.csv", CODE_POINT_CSV),
        "ni_postcodes.csv": (
            b"postcode,lat,lon\nBT9 5AB,54.57,-5.94\nBT9 5AB,54.58,-5.94\nbt95ab,55.0,-7.3\n"
            b"BT4 7,54.6,-5.9\n"
        ),
    }
    for file_name, content in contents.items():
        (directory / file_name).write_bytes(content)
    write_places(directory)
    write_museums(directory)
    write_map_objects(directory)


def invoke_import(database_url, dataset_directory, *arguments):
    environment = {"DATABASE_URL": database_url, "DATASET_DIRECTORY": str(dataset_directory)}
    return CliRunner().invoke(
        app, ["import-datasets", *arguments], env=environment, catch_exceptions=False
    )
