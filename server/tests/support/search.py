from tests.support.factories import YORK


def search_venues(client, **parameters):
    return client.get("/venues", params=YORK._asdict() | parameters)


def search_venue_names(client, **parameters):
    return [item["name"] for item in search_venues(client, **parameters).json()["items"]]
