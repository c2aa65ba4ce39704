import pytest

from portico.core.geography import Nation
from portico.places.storage import (
    PlaceRecord,
    replace_foreign_cities,
    replace_places,
    replace_postcodes,
)

ENGLAND, SCOTLAND, WALES, NORTHERN_IRELAND = Nation
PLACES = [
    ("York", [], "York", ENGLAND, 150_000, 53.96, -1.08),
    ("Layerthorpe", [], "York", ENGLAND, 0, 53.962, -1.07),
    ("Haxby", [], "York", ENGLAND, 8_000, 54.01, -1.07),
    ("Helmsley", [], "North Yorkshire", ENGLAND, 1_500, 54.25, -1.06),
    ("Rievaulx", [], "North Yorkshire", ENGLAND, 0, 54.26, -1.12),
    ("London", [], "Greater London", ENGLAND, 9_000_000, 51.51, -0.13),
    ("Croydon", [], "Greater London", ENGLAND, 170_000, 51.38, -0.10),
    ("Camberwell", [], "Greater London", ENGLAND, 0, 51.47, -0.09),
    ("Manchester", [], "Manchester", ENGLAND, 550_000, 53.48, -2.24),
    ("St Albans", [], "Hertfordshire", ENGLAND, 80_000, 51.75, -0.33),
    ("King's Lynn", [], "Norfolk", ENGLAND, 45_000, 52.75, 0.40),
    ("Stoke-on-Trent", [], None, ENGLAND, 250_000, 53.0, -2.18),
    ("Cardiff", ["Caerdydd", "Kardif"], "Cardiff", WALES, 370_000, 51.48, -3.18),
    ("Derry", ["Londonderry"], None, NORTHERN_IRELAND, 85_000, 55.0, -7.31),
    ("Londonderry", [], "North Yorkshire", ENGLAND, 0, 54.28, -1.53),
    ("Belfast", [], "Belfast", NORTHERN_IRELAND, 350_000, 54.6, -5.93),
    ("Newport", [], "Isle of Wight", ENGLAND, 25_000, 50.7, -1.29),
    ("Newport", [], "Newport", WALES, 160_000, 51.59, -3.0),
    ("Newport", [], "Essex", ENGLAND, 2_000, 51.98, 0.21),
    ("Newport Pagnell", [], "Milton Keynes", ENGLAND, 15_000, 52.09, -0.72),
    ("Dublin", [], "Suffolk", ENGLAND, 0, 52.28, 1.17),
    ("Castle", [], "Suffolk", ENGLAND, 0, 52.2, 1.3),
    ("Perth", [], "Perth and Kinross", SCOTLAND, 47_000, 56.4, -3.43),
    ("Boston", [], "Lincolnshire", ENGLAND, 45_000, 52.98, -0.03),
    ("Glencoe", [], "Highland", SCOTLAND, 0, 56.68, -5.1),
]
LANDMARK = PlaceRecord(
    100, "Rye Moor", [], None, ENGLAND, 0, 54.28, -1.14, is_settlement=False, is_landmark=True
)
FOREIGN_CITIES = {
    "Paris": 2_100_000,
    "Dublin": 1_020_000,
    "Perth": 2_300_000,
    "Boston": 650_000,
    "Camberwell": 22_000,
    "Glencoe": 17_000,
    "Man": 140_000,
    "Venice": 51_000,
}
POSTCODES = [
    ("LE5 2EL", 52.64, -1.06),
    ("WC1R 5BH", 51.52, -0.11),
    ("M1 1AE", 53.48, -2.23),
    ("M11 1AA", 53.48, -2.18),
    ("YO62 7TT", 54.26, -1.11),
    ("YO1 7HH", 53.962, -1.082),
    ("BT11 9DT", 54.575, -5.98),
    ("SW10 0AA", 51.48, -0.18),
    ("SW1A 1AA", 51.501, -0.142),
    ("SW1A 1BA", 51.504, -0.139),
    ("SW1A 2AA", 51.503, -0.128),
]


@pytest.fixture
def gazetteer(session):
    places = [PlaceRecord(index, *place) for index, place in enumerate(PLACES)]
    replace_places(session, [*places, LANDMARK])
    replace_foreign_cities(session, FOREIGN_CITIES.items())
    replace_postcodes(session, POSTCODES)
    session.commit()
