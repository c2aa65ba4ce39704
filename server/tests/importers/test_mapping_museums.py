from io import BytesIO

import pytest

from portico.importers.mapping_museums import Museum, format_address, read_museums
from portico.importers.museum_subjects import classify_subject_matter
from portico.importers.spelling import correct_name_case, parse_town
from tests.support.datasets import MUSEUM, format_museums

CSV_VARIANTS = {
    "byte order mark": "\ufeff" + format_museums(),
    "CRLF": format_museums().replace("\n", "\r\n"),
    "semicolons and decimal commas": format_museums(delimiter=";").replace("53.9", "53,9"),
    "NUL padding": format_museums().replace("Keels", "Keels\x00"),
    "tabs": format_museums(delimiter="\t"),
    "empty rows": format_museums().replace("\n", "\n,,,\n\n"),
    "title row": "Museums\n\n" + format_museums(),
    "padded cells": format_museums().replace(",large,", ", large ,"),
}


@pytest.mark.parametrize("variant", CSV_VARIANTS)
def test_spreadsheet_variant_reads_the_same(variant):
    expected = read_museums(BytesIO(format_museums().encode()))

    assert read_museums(BytesIO(CSV_VARIANTS[variant].encode())) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("V&a Museum Of Keels", "V&A Museum of Keels"),
        ("Steam: The Museum Of The Mill", "Steam: The Museum of the Mill"),
        ("Mclean Fc Museum", "McLean FC Museum"),
        ("F.e. Smith Gallery", "F.E. Smith Gallery"),
        ("Life In A Mill", "Life in a Mill"),
        ("On The Wing", "On The Wing"),
    ],
)
def test_correct_name_case(name, expected):
    assert correct_name_case(name) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Nr. Westbury", ("near", "Westbury")),
        ("by Oban", ("near", "Oban")),
        ("Byfleet", ("in", "Byfleet")),
        ("Haxby, nr York", ("in", "Haxby, near York")),
    ],
)
def test_parse_town(text, expected):
    assert parse_town(text) == expected


@pytest.mark.parametrize(
    ("subject_matter", "expected"),
    [
        ("Buildings-Houses-Large_houses", ("houses", "historicHouse")),
        ("Arts-Fine_and_decorative_arts", ("art", "gallery")),
        ("Transport-Canals", ("transport", "museum")),
        ("Other", ("general", "museum")),
    ],
)
def test_classify_subject_matter(subject_matter, expected):
    classification = classify_subject_matter(subject_matter)

    assert (classification.subject, classification.type) == expected


def test_address_omits_a_repeated_street():
    row = MUSEUM | {"Address_line_1": "Town Hall, Quay St", "Address_line_2": "Quay St"}

    assert format_address(Museum.model_validate(row)) == "Town Hall, Quay St"
