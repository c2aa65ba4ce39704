from uuid import uuid4

import pytest

from portico.core.tables import Visibility
from portico.venues.models import VenuePhoto
from tests.support.factories import build_daily_hours, create_venue, insert_row


def test_page_names_the_source_of_its_hours(client, session):
    rules = {"hours": build_daily_hours("10:00-17:00"), "lastEntryMinutes": 30}
    venue = create_venue(session, rules=rules)

    assert client.get(f"/venues/{venue.id}").json()["hoursDetails"] == {
        "source": "owner",
        "updatedAt": "2027-01-13T10:00:00Z",
        "note": None,
        "lastEntryMinutes": 30,
    }


def test_page_lists_the_first_week_of_the_next_season(client, session):
    weekend = build_daily_hours("11:00-16:00")[5:]
    season = {"start": "04-01", "end": "10-31", "hours": weekend}
    venue = create_venue(session, rules={"hours": [], "seasons": [season]})
    create_venue(session, rules={"hours": weekend})

    assert client.get(f"/venues/{venue.id}").json()["reopeningIntervals"] == [
        {"date": "2027-04-03", "open": "11:00", "close": "16:00"},
        {"date": "2027-04-04", "open": "11:00", "close": "16:00"},
    ]


def test_page_of_a_venue_in_season_has_no_reopening(client, session):
    venue = create_venue(session, rules={"hours": build_daily_hours("10:00-17:00")})

    assert client.get(f"/venues/{venue.id}").json()["reopeningIntervals"] is None


def test_page_reports_unknown_hours(client, session):
    venue = create_venue(session)

    assert client.get(f"/venues/{venue.id}").json()["hasOpeningHours"] is False


def test_page_lists_visible_photos_in_order(client, session):
    venue = create_venue(session)
    second, _hidden, first = (
        insert_row(
            session,
            VenuePhoto(venue_id=venue.id, image_id=uuid4(), sort_index=index, status=status),
        )
        for index, status in [(2, "active"), (0, "hidden"), (1, "active")]
    )

    assert client.get(f"/venues/{venue.id}").json()["photos"] == [
        f"https://portico.example/media/{first.image_id}/hero.jpg",
        f"https://portico.example/media/{second.image_id}/hero.jpg",
    ]


def test_hidden_venue_is_not_found(client, session):
    venue = create_venue(session, status=Visibility.HIDDEN)

    assert client.get(f"/venues/{venue.id}").status_code == 404


@pytest.mark.parametrize("venue_id", ["00000000-0000-4000-8000-000000000000", "malformed"])
def test_unknown_id_is_not_found(client, venue_id):
    response = client.get(f"/venues/{venue_id}")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
