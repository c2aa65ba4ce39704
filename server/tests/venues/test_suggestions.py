import pytest

from portico.core.tables import Visibility
from tests.support.factories import create_venue

MAJOR_NAMES = [
    "British Museum",
    "British Golf Museum",
    "Kelvingrove Art Gallery & Museum",
    "Sir John Soanes Museum",
    "Tate Modern",
    "V&A Dundee",
    "Victoria & Albert Museum",
]
MINOR_NAMES = ["Tate Hut", "Estate Museum", "European Castle Museum", "Royal Albert Museum"]


@pytest.fixture
def directory(session):
    for name in MAJOR_NAMES + MINOR_NAMES:
        create_venue(session, name, prominence=int(name in MAJOR_NAMES))


def suggest_names(client, text):
    response = client.get("/venues/suggestions", params={"q": text})
    return [item["name"] for item in response.json()["items"]]


@pytest.mark.usefixtures("directory")
@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("soane's", "Sir John Soanes Museum"),
        ("victoria and albert", "Victoria & Albert Museum"),
        ("v&a", "Victoria & Albert Museum"),
        ("kelvingrve", "Kelvingrove Art Gallery & Museum"),
        ("k", "Kelvingrove Art Gallery & Museum"),
        ("the british museum", "British Museum"),
        ("britsh musuem", "British Museum"),
        ("british g", "British Golf Museum"),
        ("golf museum york", "British Golf Museum"),
        ("golf museum in York, UK", "British Golf Museum"),
        ("kel gallery", "Kelvingrove Art Gallery & Museum"),
        ("B.G.M.", "British Golf Museum"),
        ("bgm", "British Golf Museum"),
        ("KAGM York", "Kelvingrove Art Gallery & Museum"),
    ],
)
def test_suggestions_list_the_venue_first(client, text, expected):
    assert suggest_names(client, text)[0] == expected


@pytest.mark.usefixtures("directory")
def test_major_museum_precedes_an_equal_match(client):
    assert suggest_names(client, "tate") == ["Tate Modern", "Tate Hut"]


@pytest.mark.usefixtures("directory")
@pytest.mark.parametrize("text", ["", "%", "_", "'", "&", "🏰", "zzzzz museum"])
def test_text_without_a_name_suggests_nothing(client, text):
    assert suggest_names(client, text) == []


@pytest.mark.usefixtures("directory")
def test_minor_venue_is_not_suggested_by_its_initials(client):
    assert suggest_names(client, "ecm") == []


def test_word_of_the_address_selects_a_namesake(client, session):
    create_venue(session, "The Tank Museum", address="Camp Road, Bovington")
    create_venue(session, "Norfolk Tank Museum")

    assert suggest_names(client, "tank museum bovington") == ["The Tank Museum"]


def test_hidden_venue_is_not_suggested(client, session):
    create_venue(session, "Keel Museum", status=Visibility.HIDDEN)

    assert suggest_names(client, "keel") == []


def test_suggestions_are_limited_to_ten(client, session):
    for index in range(11):
        create_venue(session, f"Mill {index}")

    assert len(suggest_names(client, "mill")) == 10
