import pytest


@pytest.mark.usefixtures("gazetteer")
@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(53.962, -1.07, "York", id="city over a nearer hamlet"),
        pytest.param(54.008, -1.07, "Haxby", id="town beside a city"),
        pytest.param(51.376, -0.098, "Croydon", id="town inside a city"),
        pytest.param(54.27, -1.13, "Rievaulx", id="countryside"),
        pytest.param(54.28, -1.14, "Rievaulx", id="hamlet over a nearer landmark"),
    ],
)
def test_nearest_place_names_the_settlement(client, lat, lng, expected):
    response = client.get("/places/nearest", params={"lat": lat, "lng": lng})

    assert response.json()["label"] == expected


def test_point_outside_uk_is_rejected(client):
    response = client.get("/places/nearest", params={"lat": 48.86, "lng": 2.35})

    assert (response.status_code, response.json()["code"]) == (422, "outside_uk")


def test_empty_gazetteer_has_no_nearest_place(client):
    assert client.get("/places/nearest", params={"lat": 54, "lng": -1}).status_code == 404
