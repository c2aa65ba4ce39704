import pytest

from tests.support.places import search_labels, search_places, search_regions

pytestmark = pytest.mark.usefixtures("gazetteer")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("le52el", ["LE5 2EL"]),
        (" wc1r  5bh ", ["WC1R 5BH"]),
        ("M1", ["M1", "M11"]),
        ("M11", ["M11", "M1 1AE"]),
        ("M1 1", ["M1 1AE"]),
        ("SW1", ["SW1A", "SW10"]),
        ("SW1A 1", ["SW1A 1AA", "SW1A 1BA"]),
        ("Y062 7TT", ["YO62 7TT"]),
        ("Deangate, York YO1 7HH, UK", ["YO1 7HH"]),
    ],
)
def test_search_completes_postcode(client, text, expected):
    assert search_labels(client, text) == expected


def test_unknown_postcode_offers_its_district(client):
    assert search_places(client, "YO1 7ZZ")["items"] == [
        {
            "label": "YO1",
            "region": "York, England",
            "kind": "district",
            "lat": 53.962,
            "lng": -1.082,
        }
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("BT11 9DT", "Belfast, Northern Ireland"),
        ("YO62 7TT", "Rievaulx, England"),
        ("YO62", "Helmsley, England"),
    ],
)
def test_postcode_region_names_its_town(client, text, expected):
    assert search_regions(client, text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("saint albans", "St Albans"),
        ("St. Albans", "St Albans"),
        ("kings lynn", "King's Lynn"),
        ("King’s Lynn", "King's Lynn"),
        ("stoke on trent", "Stoke-on-Trent"),
        ("Caerdydd", "Cardiff"),
        ("Londonderry", "Derry"),
        ("l", "London"),
        ("York, UK", "York"),
        ("York, North Yorkshire", "York"),
        ("Helmsley York", "Helmsley"),
        ("near York", "York"),
        ("Manchester city centre", "Manchester"),
        ("Yrok", "York"),
        ("Manchestr", "Manchester"),
        ("Cardif, Wales", "Cardiff"),
    ],
)
def test_search_lists_town_first(client, text, expected):
    assert search_labels(client, text)[0] == expected


def test_namesakes_are_listed_largest_first_with_regions(client):
    assert search_regions(client, "Newport") == [
        "Wales",
        "Isle of Wight, England",
        "Essex, England",
        "Milton Keynes, England",
    ]


@pytest.mark.parametrize(
    "text", ["Newport, Isle of Wight", "newport isle of w", "Newport, Isle of Wight, England, UK"]
)
def test_region_selects_one_namesake(client, text):
    assert search_regions(client, text) == ["Isle of Wight, England"]


def test_short_prefix_ignores_alternate_names(client):
    assert search_labels(client, "ka") == []


@pytest.mark.parametrize(
    "text",
    [
        "Paris",
        "Dublin",
        "Dublin city centre",
        "IM1 1AD",
        "JE2 3NF",
        "Venice",
        "France",
        "Perth, Australia",
    ],
)
def test_foreign_place_is_outside_uk(client, text):
    assert search_places(client, text)["outsideUk"] is True


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Perth", "Perth"),
        ("Boston", "Boston"),
        ("Camberwell", "Camberwell"),
        ("Glencoe", "Glencoe"),
        ("Man", "Manchester"),
        ("Dublin, Suffolk", "Dublin"),
    ],
)
def test_uk_namesake_of_foreign_city_is_not_outside_uk(client, text, expected):
    body = search_places(client, text)

    assert (body["items"][0]["label"], body["outsideUk"]) == (expected, False)


@pytest.mark.parametrize("text", ["", "%", "_", "'", "\\", ",", "🏰", "㎯" * 200, "張" * 200])
def test_text_without_a_name_matches_nothing(client, text):
    assert search_places(client, text) == {"items": [], "outsideUk": False}


def test_nul_byte_is_rejected(client):
    assert client.get("/places", params={"q": "York\x00"}).status_code == 422


def test_foreign_city_before_a_uk_name_does_not_select_its_namesake(client):
    assert search_labels(client, "Dublin Castle") == []


def test_names_of_two_distant_places_match_nothing(client):
    assert search_labels(client, "Rievaulx Croydon") == []
