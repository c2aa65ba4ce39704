from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from portico.core.geography import Nation
from portico.hours.resolution import resolve_opening_rules
from portico.hours.rules import OpeningRules
from portico.hours.seasons import do_seasons_overlap, is_date_in_season
from tests.support.factories import build_daily_hours

DAILY_HOURS = build_daily_hours("10:00-17:00")
BANK_HOLIDAY_HOURS = {"closed": False, "open": "12:00", "close": "14:00"}
CHRISTMAS_CLOSURE = {"start": "12-24", "end": "12-26", "hours": []}


def build_season(start, end, time_range="11:00-15:00"):
    return {"start": start, "end": end, "hours": build_daily_hours(time_range)}


def resolve_day(day, nation=Nation.ENGLAND, **rules):
    opening_rules = OpeningRules.model_validate({"hours": DAILY_HOURS} | rules)
    return resolve_opening_rules(opening_rules, nation, [date.fromisoformat(day)])


def list_ranges(day, nation=Nation.ENGLAND, **rules):
    return [f"{item.open}-{item.close}" for item in resolve_day(day, nation, **rules).intervals]


def test_split_day_has_two_intervals_in_order():
    hours = build_daily_hours("14:00-17:00", "10:00-13:00")

    assert list_ranges("2027-01-13", hours=hours) == ["10:00-13:00", "14:00-17:00"]


def test_adjacent_intervals_are_merged():
    hours = build_daily_hours("10:00-13:00", "13:00-17:00")

    assert list_ranges("2027-01-13", hours=hours) == ["10:00-17:00"]


def test_closed_all_day_overrides_its_times():
    hours = [{"weekday": 2, "closedAllDay": True, "open": "10:00", "close": "17:00"}]

    assert list_ranges("2027-01-13", hours=hours) == []


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("2027-01-10", "11:00-15:00"),
        ("2027-03-31", "11:00-15:00"),
        ("2027-04-01", "10:00-17:00"),
        ("2027-11-01", "11:00-15:00"),
    ],
)
def test_season_spans_new_year(day, expected):
    assert list_ranges(day, seasons=[build_season("11-01", "03-31")]) == [expected]


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("2027-03-25", []),
        ("2027-03-26", ["11:00-15:00"]),
        ("2028-04-13", []),
        ("2028-04-14", ["11:00-15:00"]),
    ],
)
def test_easter_season_starts_on_good_friday(day, expected):
    assert list_ranges(day, hours=[], seasons=[build_season("easter", "10-31")]) == expected


def test_easter_season_is_empty_in_a_year_when_easter_follows_its_end():
    assert list_ranges("2028-06-01", hours=[], seasons=[build_season("easter", "04-10")]) == []


@pytest.mark.parametrize(
    ("nation", "expected"), [(Nation.WALES, []), (Nation.SCOTLAND, ["10:00-17:00"])]
)
def test_bank_holidays_depend_on_the_nation(nation, expected):
    assert list_ranges("2027-03-29", nation, bankHolidays={"closed": True}) == expected


def test_bank_holiday_takes_precedence_over_season():
    ranges = list_ranges(
        "2027-05-03",
        seasons=[build_season("04-01", "09-30")],
        bankHolidays=BANK_HOLIDAY_HOURS,
    )

    assert ranges == ["12:00-14:00"]


@pytest.mark.parametrize(
    "rules",
    [
        pytest.param({"hours": [], "seasons": [build_season("easter", "10-31")]}, id="open season"),
        pytest.param({"seasons": [CHRISTMAS_CLOSURE]}, id="closed season"),
    ],
)
def test_bank_holiday_hours_do_not_apply_out_of_season(rules):
    assert list_ranges("2027-12-25", bankHolidays=BANK_HOLIDAY_HOURS, **rules) == []


def test_venue_can_open_on_bank_holidays_only():
    assert list_ranges("2027-05-03", hours=[], bankHolidays=BANK_HOLIDAY_HOURS) == ["12:00-14:00"]


def test_exception_takes_precedence_over_bank_holiday():
    ranges = list_ranges(
        "2027-05-03",
        bankHolidays={"closed": True},
        exceptions=[{"date": "2027-05-03", "closed": False, "open": "09:00", "close": "12:00"}],
    )

    assert ranges == ["09:00-12:00"]


def test_single_day_exception_takes_precedence_over_range():
    exceptions = [
        {"date": "2027-07-31", "endDate": "2027-08-31", "closed": True},
        {"date": "2027-08-14", "closed": False, "open": "09:00", "close": "12:00"},
    ]

    assert list_ranges("2027-08-14", exceptions=exceptions) == ["09:00-12:00"]


@pytest.mark.parametrize(("day", "expected"), [("2027-01-13", True), ("2027-06-01", False)])
def test_seasonal_venue_is_closed_for_the_season_outside_it(day, expected):
    resolved = resolve_day(day, hours=[], seasons=[build_season("easter", "10-31")])

    assert resolved.is_closed_for_season is expected


@pytest.mark.parametrize("day", ["2027-11-01", "2028-03-31"])
def test_seasonal_closure_includes_its_first_and_last_day(day):
    assert resolve_day(day, hours=[], seasons=[build_season("04-01", "10-31")]).is_closed_for_season


def test_christmas_closure_is_not_a_seasonal_closure():
    assert not resolve_day("2027-12-25", seasons=[CHRISTMAS_CLOSURE]).is_closed_for_season


dates = st.dates(date(2027, 1, 1), date(2060, 12, 31))
month_days = dates.map(lambda day: f"{day:%m-%d}")
season_bounds = st.tuples(month_days | st.just("easter"), month_days)


@given(season_bounds, season_bounds, dates)
def test_seasons_that_share_a_date_overlap(first, second, day):
    is_shared_date = is_date_in_season(day, first) and is_date_in_season(day, second)

    assert do_seasons_overlap(first, second) or not is_shared_date
