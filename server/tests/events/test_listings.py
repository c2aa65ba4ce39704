from datetime import UTC, date, datetime

import pytest

from portico.features.models import Feature
from tests.support.events import create_event, create_organiser
from tests.support.factories import YORK, create_owner, create_venue, insert_row
from tests.support.queries import count_queries

YORK_PARAMETERS = YORK._asdict()


@pytest.fixture
def venue(session):
    return create_venue(session, address="1 Quay Street", postcode="YO1 7HH")


def list_titles(client, path, key="items"):
    return [item["title"] for item in client.get(path, params=YORK_PARAMETERS).json()[key]]


def test_latest_events_are_those_of_the_last_30_days(client, session, venue):
    for day in (13, 15):
        create_event(session, venue, f"Day {day}", created_at=datetime(2026, 12, day, tzinfo=UTC))

    assert list_titles(client, "/events/latest") == ["Day 15"]


def test_latest_events_are_listed_newest_first(client, session, venue):
    for day in (2, 3, 1):
        create_event(session, venue, f"Day {day}", created_at=datetime(2027, 1, day, tzinfo=UTC))

    assert list_titles(client, "/events/latest") == ["Day 3", "Day 2", "Day 1"]


@pytest.mark.parametrize("path", ["/events", "/events/latest"])
def test_range_applies_to_where_the_event_is_held(client, session, venue, path):
    distant_venue = create_venue(session, distance_miles=5.1)
    create_event(session, distant_venue, "Distant")
    create_event(session, distant_venue, "Visiting", location_text="Park", **YORK_PARAMETERS)
    create_event(session, venue, "Touring", location_text="London", lat=51.5, lng=-0.1)

    assert list_titles(client, path) == ["Visiting"]


@pytest.mark.parametrize("path", ["/events", "/events/latest"])
def test_point_outside_the_uk_is_refused(client, path):
    assert client.get(path, params={"lat": 48.86, "lng": 2.35}).json()["code"] == "outside_uk"


def test_area_lists_a_running_event_posted_long_ago(client, session, venue):
    created_at = datetime(2026, 10, 1, tzinfo=UTC)
    create_event(session, venue, "Exhibition", start_date=date(2026, 11, 1), created_at=created_at)

    assert list_titles(client, "/events") == ["Exhibition"]


def test_area_counts_the_events_beyond_the_limit(client, session, venue):
    for _ in range(3):
        create_event(session, venue)

    body = client.get("/events", params=YORK_PARAMETERS | {"limit": 2}).json()

    assert (len(body["items"]), body["totalCount"]) == (2, 3)


@pytest.mark.parametrize(
    ("path", "key"), [("/events/latest", "items"), ("/venues/{}", "upcomingEvents")]
)
def test_list_holds_at_most_20_events(client, session, venue, path, key):
    for _ in range(21):
        create_event(session, venue)

    assert len(list_titles(client, path.format(venue.id), key)) == 20


@pytest.mark.parametrize("path", ["/events", "/events/latest", "/venues/{}"])
def test_query_count_does_not_grow_with_events(client, context, session, venue, path):
    def send_request():
        client.get(path.format(venue.id), params=YORK_PARAMETERS).raise_for_status()

    expected_count = count_queries(context.engine, send_request)
    for _ in range(3):
        create_event(session, venue)

    assert count_queries(context.engine, send_request) == expected_count


def test_organiser_lists_its_own_events_by_start_date(client, session, venue):
    organiser = create_organiser(session, venue)
    create_event(session, venue, "Unrelated")
    for day in (22, 20, 21):
        create_event(
            session, venue, f"Day {day}", organiser_id=organiser.id, start_date=date(2027, 1, day)
        )

    assert list_titles(client, f"/organisers/{organiser.id}/events") == [
        "Day 20",
        "Day 21",
        "Day 22",
    ]


def test_event_page_gives_the_address_of_its_venue(client, session, venue):
    event = create_event(session, venue)

    assert client.get(f"/events/{event.id}").json()["address"] == "1 Quay Street, York, YO1 7HH"


def test_ended_event_is_not_found(client, session, venue):
    event = create_event(session, venue, end_date=date(2027, 1, 12))

    assert client.get(f"/events/{event.id}").status_code == 404


@pytest.mark.parametrize(("is_verified", "expected_titles"), [(True, ["Current"]), (False, [])])
def test_only_a_verified_venue_shows_its_current_features(
    client, session, venue, is_verified, expected_titles
):
    if is_verified:
        create_owner(session, venue)
    for fields in (
        {"title": "Current"},
        {"title": "Ended", "end_date": date(2027, 1, 12)},
        {"title": "Hidden", "visibility": "hidden"},
    ):
        insert_row(session, Feature(venue_id=venue.id, kind="tour", **fields))

    assert list_titles(client, f"/venues/{venue.id}", "features") == expected_titles
