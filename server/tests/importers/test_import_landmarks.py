import pytest

from tests.support.datasets import format_geoname, write_places
from tests.support.places import search_labels, search_places

NOTABLE_NAMES = ",".join(f"translation {index}" for index in range(30))


@pytest.fixture
def import_landmark(run_import, dataset_directory):
    def import_row(name, feature, alternate_names=NOTABLE_NAMES):
        row = format_geoname(100, name, feature, alternate_names=alternate_names)
        write_places(dataset_directory, row)
        run_import()

    return import_row


@pytest.mark.parametrize(
    ("name", "feature", "text", "expected"),
    [
        ("Keel Square", "S.SQR", "Keel Square, York, UK", "Keel Square"),
        ("Keel Square", "S.SQR", "keel sqaure", "Keel Square"),
        ("York Railway Station", "S.RSTN", "york train station", "York station"),
        ("York Quay Road", "S.RSTN", "quay road tube", "York Quay Road station"),
        ("York Quay Road", "S.RSTN", "quay station", "York Quay Road station"),
        ("Haxby Spa Railway Station", "S.RSTN", "haxby station", "Haxby Spa station"),
        ("York Elvington Airport", "S.AIRP", "elvington", "York Elvington Airport"),
        ("York Elvington Airport", "S.AIRP", "york airport", "York Elvington Airport"),
        ("Fossmere", "H.LK", "Lake Fossmere", "Fossmere"),
        ("Island of Foss", "T.ISL", "Isle of Foss", "Island of Foss"),
        ("Ouse Moors National Park", "L.PRK", "the ouse moors", "Ouse Moors National Park"),
    ],
)
def test_search_finds_landmark(import_landmark, client, name, feature, text, expected):
    import_landmark(name, feature)

    items = search_places(client, text)["items"]

    assert [(item["label"], item["kind"]) for item in items] == [(expected, "landmark")]


@pytest.mark.parametrize(
    ("name", "feature", "alternate_names"),
    [
        pytest.param("Keel Lodge", "S.HTL", NOTABLE_NAMES, id="hotel"),
        pytest.param("Keel Church", "S.CH", "", id="church that is not notable"),
        pytest.param("Keel Road", "S.MTRO", "", id="tram stop"),
        pytest.param("Keel Park (historical)", "L.PRK", "", id="former park"),
    ],
)
def test_import_skips_feature(import_landmark, client, name, feature, alternate_names):
    import_landmark(name, feature, alternate_names=alternate_names)

    assert search_labels(client, "Keel") == []


def test_import_skips_region_that_repeats_a_county(import_landmark, client):
    import_landmark("Cornwall", "L.RGN")

    assert [item["kind"] for item in search_places(client, "Cornwall")["items"]] == ["place"]


@pytest.mark.parametrize("text", ["Yor", "York", "York, England"])
def test_town_precedes_landmark(import_landmark, client, text):
    import_landmark("York England Airport", "S.AIRP")

    assert search_labels(client, text)[0] == "York"


@pytest.mark.parametrize(
    ("alternate_names", "expected"),
    [(NOTABLE_NAMES, ["Haxby Park", "Haxby"]), ("", ["Haxby", "Haxby Park"])],
    ids=["notable", "not notable"],
)
def test_only_notable_landmark_precedes_hamlet(import_landmark, client, alternate_names, expected):
    import_landmark("Haxby Park", "L.PRK", alternate_names=alternate_names)

    assert search_labels(client, "Hax") == expected


def test_major_foreign_city_is_outside_uk_despite_a_landmark(import_landmark, client):
    import_landmark("Köln", "L.PRK")

    assert search_places(client, "Köln")["outsideUk"] is True


def test_next_import_adds_landmark(run_import, import_landmark, client):
    run_import()

    import_landmark("Keel Square", "S.SQR")

    assert search_labels(client, "Keel") == ["Keel Square"]


def test_inhabited_island_precedes_a_longer_name(run_import, dataset_directory, client):
    island = format_geoname(100, "Isle of Foss", "P.PPLL")
    write_places(dataset_directory, island, format_geoname(101, "Fossgate", "P.PPL"))

    run_import()

    assert search_labels(client, "Foss") == ["Isle of Foss", "Fossgate"]


def test_alternate_name_finds_station(import_landmark, client):
    import_landmark("Central Station", "S.RSTN", alternate_names="Haxby Central")

    assert search_labels(client, "haxby central station") == ["Central station"]
