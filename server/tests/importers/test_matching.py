import pytest

from portico.importers.mapping_museums import Museum
from portico.importers.matching import match_sources
from portico.importers.open_street_map import MapObject
from tests.support.datasets import MUSEUM, build_element


def build_museum(name, **overrides):
    return Museum.model_validate(MUSEUM | {"museum_id": name, "Name_of_museum": name} | overrides)


def list_venues(museums, *elements):
    """Return (museum name, object names) for each open cluster."""
    objects = [
        MapObject.model_validate(item | {"id": index}) for index, item in enumerate(elements)
    ]
    return [
        (cluster.museum and cluster.museum.name, [item.name for item in cluster.objects])
        for cluster in match_sources(museums, objects, []).clusters
        if not cluster.is_closed
    ]


@pytest.mark.parametrize(
    ("museum_name", "object_name", "metres"),
    [
        ("Keelmans Museum", "The Keelman’s Museum", 4000),
        ("Ouse Barge Museum", "Ouse Barge Museum", 20_000),
        ("Foss Watermill", "Foss Water Mill Museum", 900),
        ("Anatomy Museum, University Of York", "Anatomical Museum", 100),
        ("Keel Museum Of Rural Life", "Keel Museum", 300),
        ("The Queens Gallery", "The King’s Gallery", 150),
    ],
)
def test_name_variants_match(museum_name, object_name, metres):
    venues = list_venues([build_museum(museum_name)], build_element(object_name, metres))

    assert venues == [(museum_name, [object_name])]


def test_gallery_and_museum_named_after_their_town_stay_separate():
    gallery = build_element("York Gallery", 90, tourism="gallery")

    venues = list_venues([build_museum("York Museum")], gallery)

    assert venues == [("York Museum", []), (None, ["York Gallery"])]


def test_second_object_of_a_museum_does_not_match_its_neighbour():
    museums = [build_museum("Royal Keel Museum"), build_museum("Royal Keel Portrait Museum")]
    elements = [build_element("Royal Keel Museum"), build_element("Royal Keel Museum", 40)]

    assert [len(names) for _, names in list_venues(museums, *elements)] == [2, 0]


def test_neighbour_with_its_own_website_is_added():
    neighbour = build_element("Waxworks", 250, website="https://waxworks.example")

    assert list_venues([build_museum("Keel Museum")], neighbour)[1] == (None, ["Waxworks"])


def test_renamed_museum_is_not_added_again():
    renamed = build_element("River Story", 60, website="https://river.example")

    assert list_venues([build_museum("Keel Museum")], renamed) == [("Keel Museum", [])]


def test_buildings_of_an_open_air_museum_are_not_added():
    names = {"Folk Park": 0, "Tannery": 450, "Tollhouse": 550, "Smithy": 700}
    elements = [build_element(name, metres) for name, metres in names.items()]

    assert list_venues([build_museum("Folk Park")], *elements) == [("Folk Park", ["Folk Park"])]


def test_object_of_a_closed_museum_is_not_added():
    closed_museum = build_museum("Keel Museum", Year_closed="2015:2015")

    assert list_venues([closed_museum], build_element("The Keel Museum", 200)) == []


@pytest.mark.parametrize(
    ("year_closed", "expected"), [("2015:2015", []), ("1991:1991", [(None, ["River Story"])])]
)
def test_object_in_a_closed_museums_building_is_added_only_if_it_postdates_it(
    year_closed, expected
):
    closed_museum = build_museum("Keel Museum", Year_closed=year_closed)

    assert list_venues([closed_museum], build_element("River Story", 10)) == expected


def test_object_whose_website_has_the_former_name_matches_the_museum():
    renamed = build_element("River Story", 600, website="https://keelboats.example")

    assert list_venues([build_museum("Keelboat Museum")], renamed) == [
        ("Keelboat Museum", ["River Story"])
    ]


@pytest.mark.parametrize(
    ("museum_name", "website"),
    [
        pytest.param("York Museum", "https://yorkwaxworks.example", id="only the town's name"),
        pytest.param("Keel Museum", "https://keel.example/waxworks", id="not the home page"),
    ],
)
def test_website_does_not_match_the_museum(museum_name, website):
    neighbour = build_element("Waxworks", 600, website=website)

    assert list_venues([build_museum(museum_name)], neighbour)[1] == (None, ["Waxworks"])


@pytest.mark.parametrize("name", ["Discovery Centre, York Museum", "Workshop"])
def test_annex_of_a_museum_is_not_added(name):
    elements = [build_element("York Museum"), build_element(name, 250)]

    assert list_venues([build_museum("York Museum")], *elements) == [
        ("York Museum", ["York Museum"])
    ]


def test_former_gallery_is_not_added():
    assert list_venues([], build_element("Former Keel Gallery", tourism="gallery")) == []
