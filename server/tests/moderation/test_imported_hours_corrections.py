"""A correction to OpenStreetMap hours, from a form that starts with `importedRules`."""

import pytest

from tests.support.factories import build_daily_hours, import_hours
from tests.support.moderation import apply_correction, list_items, post_correction
from tests.support.search import search_venue_names


@pytest.mark.parametrize(
    ("expression", "open_date", "expected_names"),
    [
        ("Apr-Oct 10:00-17:00", "2027-07-01", ["Test Museum"]),
        ("10:00-17:00; Aug off", "2027-08-10", []),
        ("10:00-17:00; PH off", "2027-05-03", []),
        ("10:00-17:00; Jan 14 off", "2027-01-21", ["Test Museum"]),
        ("Sa[3] 10:00-17:00", "2027-01-23", []),
    ],
)
def test_correction_keeps_the_hours_that_it_does_not_change(
    client, moderator_client, session, venue, expression, open_date, expected_names
):
    import_hours(session, venue, expression)
    rules = client.get(f"/venues/{venue.id}/hours").json()["importedRules"]

    apply_correction(
        moderator_client, "hours", venue, openingRules=rules | {"lastEntryMinutes": 30}
    )

    assert search_venue_names(client, openDate=open_date) == expected_names


def test_queue_shows_the_imported_season_that_a_correction_removes(
    client, moderator_client, session, venue
):
    import_hours(session, venue, "Apr-Oct 10:00-17:00")
    rules = {"hours": build_daily_hours("10:00-17:00")}
    post_correction(client, "hours", venue, openingRules=rules)

    [item] = list_items(moderator_client, "/moderation/corrections")

    assert item["before"]["seasons"] == [
        {"name": "", "start": "11-01", "end": "03-31", "hours": []}
    ]
