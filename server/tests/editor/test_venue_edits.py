from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from tests.support.clients import send_concurrently
from tests.support.events import create_event, create_organiser
from tests.support.factories import build_daily_hours, create_venue
from tests.support.search import search_venue_names

EDINBURGH = {"lat": 55.953, "lng": -3.188}
NEW_VENUE = {"name": "New Gallery", "type": "gallery", "town": "York", "lat": 53.96, "lng": -1.08}
DAILY_RULES = {"hours": build_daily_hours("09:00-17:00")}


def test_owner_lists_only_owned_venues(owner_client, session):
    create_venue(session, "Another Museum")

    assert [item["name"] for item in owner_client.get("/me/venues").json()["items"]] == [
        "Test Museum"
    ]


def test_editor_lists_hidden_and_recently_ended_events(owner_client, session, venue, venue_path):
    create_event(session, venue, "Old", end_date=date(2026, 1, 1))
    create_event(session, venue, "Ended", end_date=date(2027, 1, 1))
    create_event(session, venue, "Hidden", visibility="hidden")

    events = owner_client.get(f"{venue_path}/editor").json()["events"]

    assert [(item["title"], item["visibility"]) for item in events] == [
        ("Ended", "active"),
        ("Hidden", "hidden"),
    ]


def test_editor_counts_followers(owner_client, venue, venue_path):
    owner_client.post("/saves", json={"targetType": "venue", "targetId": str(venue.id)})

    assert owner_client.get(f"{venue_path}/editor").json()["followerCount"] == 1


def test_edit_renews_updated_at(moderator_client, session):
    venue = create_venue(session, updated_at=datetime(2026, 1, 1, tzinfo=UTC))

    response = moderator_client.patch(f"/venues/{venue.id}", json={"stepFree": "yes"})

    assert response.json()["updatedAt"] == "2027-01-13T10:00:00Z"


def test_only_changed_fields_are_marked_edited(owner_client, session, venue, venue_path):
    owner_client.patch(venue_path, json={"name": "Test Museum", "stepFree": "yes", "website": ""})

    session.refresh(venue)
    assert venue.edited_fields == ["step_free"]


@pytest.mark.parametrize("field_name", ["name", "address", "town"])
def test_pasted_whitespace_is_collapsed(owner_client, venue_path, field_name):
    response = owner_client.patch(venue_path, json={field_name: " Old  Corn\tMill\r\n\u00a0Yard"})

    assert response.json()[field_name] == "Old Corn Mill Yard"


def test_postcode_is_normalized(owner_client, venue_path):
    assert (
        owner_client.patch(venue_path, json={"postcode": " le52el"}).json()["postcode"] == "LE5 2EL"
    )


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"town": None}, "town"),
        ({"postcode": "YO1"}, "postcode"),
        ({"website": "http://example.org"}, "website"),
        ({"lng": -1.5}, "lat"),
        ({"lat": 48.86, "lng": 2.35}, "lat"),
    ],
)
def test_invalid_details_get_a_field_error(owner_client, venue_path, body, expected_field):
    assert list(owner_client.patch(venue_path, json=body).json()["fieldErrors"]) == [expected_field]


def test_one_of_several_concurrent_edits_is_saved(owner_client, venue_path):
    def send_edit():
        return owner_client.patch(venue_path, json={"name": uuid4().hex, "expectedVersion": 1})

    assert send_concurrently(send_edit, 4) == [200, 409, 409, 409]


@pytest.mark.parametrize(
    ("method", "suffix", "fields"),
    [("PATCH", "", {"name": "Renamed"}), ("PUT", "/hours", DAILY_RULES)],
)
def test_retry_is_not_a_version_conflict(owner_client, venue_path, method, suffix, fields):
    body = fields | {"expectedVersion": 1}
    owner_client.request(method, venue_path + suffix, json=body)

    assert owner_client.request(method, venue_path + suffix, json=body).json()["version"] == 2


@pytest.mark.usefixtures("demo_gazetteer")
def test_moved_venue_takes_the_bank_holidays_of_its_nation(owner_client, venue_path):
    owner_client.put(f"{venue_path}/hours", json=DAILY_RULES | {"bankHolidays": {"closed": True}})

    owner_client.patch(venue_path, json=EDINBURGH)

    assert search_venue_names(owner_client, **EDINBURGH, openDate="2027-03-29") == ["Test Museum"]


@pytest.mark.usefixtures("demo_gazetteer")
def test_event_follows_its_venue(owner_client, session, venue, venue_path):
    create_event(session, venue)

    owner_client.patch(venue_path, json=EDINBURGH | {"name": "Renamed"})

    [event] = owner_client.get("/events/latest", params=EDINBURGH).json()["items"]
    assert (event["locationText"], event["lat"]) == ("Renamed", 55.953)


def test_default_organiser_follows_the_venue_except_where_edited(
    owner_client, session, venue, venue_path
):
    create_organiser(session, venue, "Test Museum", about="Edited")

    editor = owner_client.patch(venue_path, json={"name": "Renamed", "description": "New"}).json()

    assert [(item["name"], item["about"]) for item in editor["organisers"]] == [
        ("Renamed", "Edited")
    ]


@pytest.mark.usefixtures("demo_gazetteer")
def test_edited_retry_of_a_new_venue_is_applied(moderator_client):
    body = NEW_VENUE | {"id": str(uuid4())}
    moderator_client.post("/venues", json=body)
    moderator_client.post("/venues", json=body | {"name": "Newer Gallery"})

    assert search_venue_names(moderator_client, q="newer") == ["Newer Gallery"]


def test_new_venue_cannot_overwrite_an_imported_one(moderator_client, venue):
    assert (
        moderator_client.post("/venues", json=NEW_VENUE | {"id": str(venue.id)}).status_code == 409
    )
