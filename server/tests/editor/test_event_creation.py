from uuid import uuid4

import pytest

from portico.core.rate_limits import RateLimit
from tests.support.clients import send_concurrently
from tests.support.events import create_organiser
from tests.support.factories import create_owner, create_venue

EVENT_ID = "00000000-0000-4000-8000-000000000001"
# From a Wednesday to a Friday.
MINIMAL_BODY = {
    "id": EVENT_ID,
    "title": "Late Opening",
    "description": "Until nine.",
    "startDate": "2027-08-25",
    "endDate": "2027-08-27",
}


@pytest.fixture
def post_event(owner_client, venue):
    def send_request(headers=None, **overrides):
        return owner_client.post(
            f"/venues/{venue.id}/events", json=MINIMAL_BODY | overrides, headers=headers
        )

    return send_request


def list_upcoming_titles(client, venue):
    return [item["title"] for item in client.get(f"/venues/{venue.id}").json()["upcomingEvents"]]


def test_location_defaults_to_the_venue(client, post_event):
    post_event()

    page = client.get(f"/events/{EVENT_ID}").json()
    assert (page["locationText"], page["lat"]) == ("Test Museum", 53.959)


def test_organiser_defaults_to_the_venue(client, post_event):
    post_event()

    assert client.get(f"/events/{EVENT_ID}").json()["organiser"]["name"] == "Test Museum"


def test_event_held_elsewhere_has_no_venue_id(post_event):
    event = post_event(locationText="Village hall", lat=54.1, lng=-1.2).json()

    assert (event["venueId"], event["locationText"], event["lat"]) == (None, "Village hall", 54.1)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"endDate": "2027-08-24"}, "endDate"),
        ({"title": " ab "}, "title"),
        ({"title": "🎨" * 121}, "title"),
        ({"description": "a\x00"}, "description"),
        ({"bookingUrl": "javascript:alert(1)"}, "bookingUrl"),
        ({"bookingUrl": "http://example.org"}, "bookingUrl"),
        ({"weekdays": [4, 5]}, "weekdays"),
        ({"weekdays": []}, "weekdays"),
        ({"dailyEnd": "10:00"}, "dailyStart"),
        ({"dailyStart": "10:00", "dailyEnd": "10:00"}, "dailyEnd"),
        ({"lat": 54, "lng": -1}, "locationText"),
        ({"locationText": "Village hall"}, "lat"),
        ({"locationText": "Paris", "lat": 48.86, "lng": 2.35}, "lat"),
        ({"imageSourceEventId": EVENT_ID}, "imageSourceEventId"),
    ],
)
def test_invalid_event_gets_a_field_error(post_event, overrides, expected_field):
    response = post_event(**overrides)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [expected_field])


def test_title_limit_counts_code_points(post_event):
    assert post_event(title="🎨" * 120).status_code == 201


def test_weekdays_are_sorted_and_unique(post_event):
    assert post_event(weekdays=[4, 2, 4]).json()["weekdays"] == [2, 4]


def test_organiser_of_another_venue_is_refused(session, post_event):
    organiser = create_organiser(session, create_venue(session))

    assert list(post_event(organiserId=str(organiser.id)).json()["fieldErrors"]) == ["organiserId"]


def test_edited_retry_is_applied(client, venue, post_event):
    post_event()
    post_event(title="Later Opening")

    assert list_upcoming_titles(client, venue) == ["Later Opening"]


def test_concurrent_retries_create_one_event(client, venue, post_event):
    assert send_concurrently(lambda: post_event(), 4) == [201, 201, 201, 201]
    assert list_upcoming_titles(client, venue) == ["Late Opening"]


def test_id_of_another_caller_is_a_conflict(session, sign_in, venue, post_event):
    post_event()

    assert post_event(headers=sign_in(create_owner(session, venue))).status_code == 409


def test_rate_limit_counts_events_but_not_retries(post_event, monkeypatch):
    monkeypatch.setattr("portico.events.service.EVENT_CREATION_LIMIT", RateLimit("test", "2/hour"))
    event_ids = [EVENT_ID, EVENT_ID, str(uuid4()), str(uuid4()), EVENT_ID]

    assert [post_event(id=event_id).status_code for event_id in event_ids] == [
        201,
        201,
        201,
        429,
        201,
    ]
