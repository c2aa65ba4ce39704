from datetime import date
from io import BytesIO

import pytest
from PIL import Image

from portico.sharing.covers import PALETTES
from portico.venues.enums import Subject
from tests.support.events import create_event
from tests.support.factories import build_daily_hours, create_venue
from tests.support.moderation import create_photo

MARKUP = '"><script>alert(1)</script>'
ESCAPED_MARKUP = "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt;"


@pytest.mark.parametrize("path", ["/v/{venue.id}", "/e/{event.id}"])
def test_markup_stays_text(client, session, path):
    venue = create_venue(session, MARKUP, description=MARKUP, address=MARKUP)
    event = create_event(session, venue, MARKUP, description=MARKUP)

    html = client.get(path.format(venue=venue, event=event)).text

    assert "<script>" not in html
    assert f'<meta property="og:title" content="{ESCAPED_MARKUP}">' in html


def test_venue_page_links_to_the_app(client, session):
    venue = create_venue(session)

    assert f'href="portico://v/{venue.id}"' in client.get(f"/v/{venue.id}").text


def test_venue_page_lists_the_week_from_today(client, session):
    venue = create_venue(
        session, rules={"hours": [{"weekday": 2, "open": "10:00", "close": "16:00"}]}
    )

    html = client.get(f"/v/{venue.id}").text

    assert "<dt>Today</dt><dd>10am – 4pm</dd>" in html
    assert "<dt>Thursday</dt><dd>Closed</dd>" in html


@pytest.mark.parametrize(
    ("time_ranges", "expected"),
    [
        (["09:05-12:00", "14:00-16:30"], "9.05am – 12pm<br>2pm – 4.30pm"),
        (["00:30-24:00"], "12.30am – midnight"),
        (["00:00-24:00"], "24 hours"),
    ],
)
def test_times_are_written_as_in_the_app(client, session, time_ranges, expected):
    venue = create_venue(session, rules={"hours": build_daily_hours(*time_ranges)})

    assert f"<dd>{expected}</dd>" in client.get(f"/v/{venue.id}").text


def test_venue_closed_all_week_names_its_next_opening(client, session):
    season = {"start": "04-01", "end": "10-31", "hours": build_daily_hours("10:00-17:00")}
    venue = create_venue(session, rules={"hours": [], "seasons": [season]})

    assert "Closed this week. Opens Thu 1 Apr 2027." in client.get(f"/v/{venue.id}").text


def test_unknown_hours_are_not_shown_as_closed(client, session):
    html = client.get(f"/v/{create_venue(session).id}").text

    assert "Hours not known" in html
    assert "Closed" not in html


def test_preview_image_is_the_cover_photo(client, session):
    photo = create_photo(session, create_venue(session))

    html = client.get(f"/v/{photo.venue_id}").text

    assert f'"og:image" content="https://portico.example/media/{photo.image_id}/card.jpg"' in html


def test_preview_image_defaults_to_the_subject_cover(client, session):
    html = client.get(f"/v/{create_venue(session, subject='railways').id}").text

    assert '"og:image" content="https://portico.example/covers/railways.png"' in html


def test_cover_has_the_open_graph_size(client):
    assert Image.open(BytesIO(client.get("/covers/art.png").content)).size == (1200, 630)


def test_every_subject_has_a_palette():
    assert set(PALETTES) == set(Subject)


def test_one_day_event_shows_one_date(client, session):
    venue = create_venue(session)
    event = create_event(session, venue, end_date=date(2027, 1, 20), daily_start="19:00")

    assert "<p>Wed 20 Jan 2027<br>7pm</p>" in client.get(f"/e/{event.id}").text


def test_event_page_shows_dates_and_times(client, session):
    times = {"weekdays": [5, 6], "daily_start": "10:00", "daily_end": "12:00"}
    event = create_event(session, create_venue(session), **times)

    html = client.get(f"/e/{event.id}").text

    assert "Wed 20 Jan – Wed 27 Jan 2027<br>Sat, Sun, 10am – 12pm" in html


@pytest.mark.parametrize(("status", "expected"), [("scheduled", True), ("cancelled", False)])
def test_only_a_scheduled_event_has_a_booking_link(client, session, status, expected):
    venue = create_venue(session)
    event = create_event(session, venue, status=status, booking_url="https://tickets.example")

    assert ("https://tickets.example" in client.get(f"/e/{event.id}").text) is expected


@pytest.mark.parametrize("prefix", ["/v", "/e"])
@pytest.mark.parametrize("row_id", ["6513270e", "6513270e-269e-4d37-b2a7-4de452e6b438"])
def test_unknown_link_gets_an_html_page(client, prefix, row_id):
    response = client.get(f"{prefix}/{row_id}")

    assert response.status_code == 404
    assert "<h1>We can’t find this" in response.text
