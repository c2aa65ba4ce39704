from uuid import uuid4

import pytest

from tests.support.clients import send_concurrently
from tests.support.events import create_event
from tests.support.images import upload_image


@pytest.fixture
def event_path(session, venue):
    return f"/events/{create_event(session, venue, description='Original').id}"


def test_omitted_fields_are_unchanged(owner_client, event_path):
    event = owner_client.patch(event_path, json={"title": "Renamed"}).json()

    assert (event["title"], event["description"]) == ("Renamed", "Original")


def test_edit_increments_the_version(owner_client, event_path):
    assert owner_client.patch(event_path, json={"title": "Renamed"}).json()["version"] == 2


def test_end_date_is_checked_against_the_stored_start_date(owner_client, event_path):
    response = owner_client.patch(event_path, json={"endDate": "2027-01-19"})

    assert list(response.json()["fieldErrors"]) == ["endDate"]


def test_null_title_gets_a_field_error(owner_client, event_path):
    response = owner_client.patch(event_path, json={"title": None})

    assert response.json()["fieldErrors"] == {"title": "Fill this in."}


def test_null_location_moves_the_event_to_the_venue(owner_client, session, venue):
    event = create_event(session, venue, lat=54.0, lng=-1.0, location_text="Village hall")
    body = {"locationText": None, "lat": None, "lng": None}

    assert owner_client.patch(f"/events/{event.id}", json=body).json()["venueId"] == str(venue.id)


def test_returning_the_response_changes_nothing(owner_client, event_path):
    page = owner_client.get(event_path).json()

    assert owner_client.patch(event_path, json=page).json()["version"] == 1


def test_one_of_several_concurrent_edits_is_saved(owner_client, event_path):
    def send_edit():
        return owner_client.patch(event_path, json={"title": uuid4().hex, "expectedVersion": 1})

    assert send_concurrently(send_edit, 4) == [200, 409, 409, 409]


def test_cancelled_event_stays_visible(owner_client, event_path):
    owner_client.post(f"{event_path}/cancel")

    assert owner_client.get(event_path).json()["status"] == "cancelled"


def test_new_image_replaces_the_previous_files(owner_client, event_path, count_stored_images):
    upload_image(owner_client, f"{event_path}/image")
    image_url = upload_image(owner_client, f"{event_path}/image").json()["image"]

    assert (count_stored_images(), owner_client.get(image_url).status_code) == (1, 200)


def test_duplicate_keeps_the_image_that_its_source_loses(owner_client, venue, event_path):
    source = upload_image(owner_client, f"{event_path}/image").json()
    body = source | {"id": str(uuid4()), "imageSourceEventId": source["id"]}
    duplicate = owner_client.post(f"/venues/{venue.id}/events", json=body).json()

    owner_client.delete(f"{event_path}/image")

    assert owner_client.get(source["image"]).status_code == 404
    assert owner_client.get(duplicate["image"]).status_code == 200
