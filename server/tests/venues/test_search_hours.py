import pytest

from portico.hours.service import refresh_all_opening_intervals
from tests.support.factories import build_daily_hours, create_venue
from tests.support.search import search_venue_names, search_venues


def list_matching_open_filters(client):
    return [value for value in ("now", "later") if search_venue_names(client, open=value)]


@pytest.mark.parametrize(
    ("time_ranges", "instant", "expected_filters"),
    [
        (["11:00-17:00"], "2027-01-13T10:00:00Z", ["later"]),
        (["11:00-17:00"], "2027-01-13T11:00:00Z", ["now"]),
        (["11:00-17:00"], "2027-01-13T17:00:00Z", []),
        (["10:00-13:00", "14:00-17:00"], "2027-01-13T12:00:00Z", ["now"]),
        (["10:00-13:00", "14:00-17:00"], "2027-01-13T13:30:00Z", ["later"]),
        (["10:00-17:00"], "2027-03-28T09:30:00Z", ["now"]),
        (["10:00-17:00"], "2027-10-31T09:30:00Z", ["later"]),
        (["10:00-17:00"], "2027-07-01T16:30:00Z", []),
        (["18:00-24:00"], "2027-01-13T23:59:00Z", ["now"]),
        (["18:00-24:00"], "2027-01-14T09:00:00Z", ["later"]),
    ],
)
def test_open_filters_follow_uk_time(
    client, session, clock, time_ranges, instant, expected_filters
):
    create_venue(session, rules={"hours": build_daily_hours(*time_ranges)})
    clock.move_to(instant)

    assert list_matching_open_filters(client) == expected_filters


def test_open_now_applies_the_season(client, session, clock):
    season = {"start": "09-01", "end": "09-30", "hours": build_daily_hours("10:00-21:00")}
    create_venue(session, rules={"hours": build_daily_hours("10:00-17:00"), "seasons": [season]})
    clock.move_to("2027-09-12T17:00:00Z")

    assert list_matching_open_filters(client) == ["now"]


def test_open_now_counts_unknown_hours_without_listing_them(client, session):
    create_venue(session)

    body = search_venues(client, open="now").json()

    assert body == {"items": [], "totalCount": 0, "unknownHoursCount": 1}


def test_summary_has_intervals_for_seven_days(client, session):
    create_venue(session, rules={"hours": build_daily_hours("10:00-17:00")})

    intervals = search_venues(client).json()["items"][0]["openingIntervals"]

    assert [item["date"] for item in intervals] == [f"2027-01-{day}" for day in range(13, 20)]


def test_next_opening_skips_a_closure(client, session, clock):
    closure = {"date": "2027-07-31", "endDate": "2027-08-31", "closed": True}
    hours = build_daily_hours("10:00-17:00")
    create_venue(session, rules={"hours": hours, "exceptions": [closure]})
    clock.move_to("2027-08-25T12:00:00Z")

    next_opening = search_venues(client).json()["items"][0]["nextOpening"]

    assert next_opening == {"date": "2027-09-01", "open": "10:00", "close": "17:00"}


def test_open_date_keeps_venues_that_open_on_that_date(client, session):
    for name, weekday in [("Saturdays", 5), ("Sundays", 6)]:
        hours = [{"weekday": weekday, "open": "10:00", "close": "16:00"}]
        create_venue(session, name, rules={"hours": hours})

    assert search_venue_names(client, openDate="2027-06-05") == ["Saturdays"]


def test_open_date_starts_the_intervals_on_that_date(client, session):
    create_venue(session, rules={"hours": build_daily_hours("10:00-17:00")})

    summary = search_venues(client, openDate="2028-01-13").json()["items"][0]

    assert summary["intervalsStartDate"] == summary["openingIntervals"][0]["date"] == "2028-01-13"


def test_summary_before_the_nightly_refresh_equals_the_one_after_it(client, session, clock):
    create_venue(session, rules={"hours": build_daily_hours("10:00-13:00", "14:00-17:00")})
    clock.move_to("2027-01-14T00:00:00Z")
    response_before_refresh = search_venues(client).json()

    refresh_all_opening_intervals(session)

    assert search_venues(client).json() == response_before_refresh


def test_limit_counts_only_the_open_venues(client, session):
    create_venue(session, "Closed", rules={"hours": build_daily_hours("14:00-17:00")})
    for distance_miles, name in enumerate(("Near", "Far"), start=1):
        rules = {"hours": build_daily_hours("09:00-17:00")}
        create_venue(session, name, distance_miles=distance_miles, rules=rules)

    assert search_venue_names(client, open="now", limit=1) == ["Near"]
