from datetime import date
from uuid import uuid4

import pytest

from tests.support.clients import get_error, send_concurrently
from tests.support.events import create_event, create_organiser
from tests.support.factories import create_venue

ITEM_ID = "00000000-0000-4000-8000-000000000001"
BODIES = {
    "features": {"id": ITEM_ID, "kind": "tour", "title": "Roof Tour", "startDate": "2027-02-01"},
    "organisers": {"id": ITEM_ID, "name": "Friends"},
}
EDITS = {"features": {"title": "Cellar Tour"}, "organisers": {"name": "Patrons"}}


@pytest.mark.parametrize("collection", BODIES)
def test_retry_creates_no_duplicate(owner_client, venue, collection):
    status_codes = send_concurrently(
        lambda: owner_client.post(f"/venues/{venue.id}/{collection}", json=BODIES[collection]), 4
    )

    items = owner_client.get(f"/venues/{venue.id}/editor").json()[collection]
    assert (status_codes, len(items)) == ([201] * 4, 1)


@pytest.mark.parametrize("collection", BODIES)
@pytest.mark.parametrize(("version", "expected_status"), [(1, 200), (2, 409)])
def test_update_checks_the_version(owner_client, venue, collection, version, expected_status):
    path = f"/venues/{venue.id}/{collection}"
    owner_client.post(path, json=BODIES[collection])
    body = EDITS[collection] | {"expectedVersion": version}

    assert owner_client.patch(f"{path}/{ITEM_ID}", json=body).status_code == expected_status


@pytest.mark.parametrize("collection", BODIES)
def test_deleted_item_leaves_the_editor(owner_client, venue, collection):
    owner_client.post(f"/venues/{venue.id}/{collection}", json=BODIES[collection])

    assert owner_client.delete(f"/venues/{venue.id}/{collection}/{ITEM_ID}").status_code == 204
    assert owner_client.get(f"/venues/{venue.id}/editor").json()[collection] == []


def test_feature_cannot_end_before_its_stored_start(owner_client, venue):
    path = f"/venues/{venue.id}/features"
    owner_client.post(path, json=BODIES["features"])

    response = owner_client.patch(f"{path}/{ITEM_ID}", json={"endDate": "2027-01-31"})

    assert list(response.json()["fieldErrors"]) == ["endDate"]


def test_organiser_of_another_venue_is_not_found(owner_client, session, venue):
    organiser = create_organiser(session, create_venue(session))

    assert owner_client.delete(f"/venues/{venue.id}/organisers/{organiser.id}").status_code == 404


def test_organiser_of_a_current_event_cannot_be_deleted(owner_client, session, venue):
    event = create_event(session, venue, end_date=date(2027, 1, 13))

    response = owner_client.delete(f"/venues/{venue.id}/organisers/{event.organiser_id}")

    assert get_error(response) == (409, "organiser_in_use")


def test_ended_event_of_a_deleted_organiser_gets_the_default_one(owner_client, session, venue):
    event = create_event(session, venue, end_date=date(2027, 1, 12))

    owner_client.delete(f"/venues/{venue.id}/organisers/{event.organiser_id}")

    editor = owner_client.get(f"/venues/{venue.id}/editor").json()
    names = {organiser["id"]: organiser["name"] for organiser in editor["organisers"]}
    assert names == {editor["events"][0]["organiserId"]: "Test Museum"}


@pytest.mark.parametrize(
    ("collection", "constant_name"),
    [("features", "MAX_FEATURE_COUNT"), ("organisers", "MAX_ORGANISER_COUNT")],
)
def test_item_beyond_the_maximum_is_refused(
    owner_client, monkeypatch, venue, collection, constant_name
):
    monkeypatch.setattr(f"portico.{collection}.service.{constant_name}", 1)
    path = f"/venues/{venue.id}/{collection}"
    owner_client.post(path, json=BODIES[collection]).raise_for_status()

    response = owner_client.post(path, json=BODIES[collection] | {"id": str(uuid4())})

    assert get_error(response) == (409, "limit_reached")
