"""Finds the usual week and the yearly seasons of an OpenStreetMap expression."""

import re
from collections import defaultdict
from datetime import date, timedelta
from functools import lru_cache
from itertools import groupby
from statistics import mode
from typing import NamedTuple

from portico.hours.expressions import MONTH, ONE_DAY, evaluate_usual_days, prepare_expression
from portico.hours.resolution import merge_adjacent_intervals
from portico.hours.rules import MAX_SEASON_COUNT, OpeningHours, OpeningRules, Season
from portico.hours.seasons import EARLIEST_GOOD_FRIDAY, EASTER, LEAP_YEAR

# Each date falls on every weekday once in these years. They are far enough ahead that a rule for
# a single year, which is not a season, does not apply.
SAMPLE_YEARS = (2090, 2091, 2093, 2094, 2095, 2097, 2098)
YEAR_DATES = [date(SAMPLE_YEARS[0], 1, 1) + timedelta(days=offset) for offset in range(365)]
# A monthly rule, such as "Sa[1]", changes the week at least this often.
MAX_MONTHLY_PERIOD_DAY_COUNT = 27
EASTER_START_PATTERN = re.compile(rf"easter(?: -2 days)?(?= ?- ?{MONTH})")

WeekIntervals = frozenset[tuple[int, str, str]]
"""Each item is (weekday, open, close)."""


class Period(NamedTuple):
    start: str
    """As in `Season`."""
    previous_end: str
    day_count: int
    week: WeekIntervals


def evaluate_weeks(expression: str) -> dict[date, WeekIntervals]:
    """Return the week in effect on each of `YEAR_DATES`."""
    weeks = defaultdict(set)
    for year in SAMPLE_YEARS:
        intervals = evaluate_usual_days(expression, date(year, 1, 1), date(year, 12, 31))
        for day, open_time, close_time in merge_adjacent_intervals(intervals):
            weeks[day.month, day.day].add((day.weekday(), open_time, close_time))
    return {day: frozenset(weeks[day.month, day.day]) for day in YEAR_DATES}


@lru_cache(maxsize=256)
def list_periods(expression: str) -> list[Period]:
    """Divide the year into the longest periods that have a constant week."""
    # A range from Easter is evaluated from `EARLIEST_GOOD_FRIDAY`, so that it is one period.
    expression, easter_count = EASTER_START_PATTERN.subn("Mar 20", prepare_expression(expression))
    weeks = evaluate_weeks(expression)
    periods = []
    for week, group in groupby(weeks, key=lambda day: weeks[day]):
        dates = list(group)
        start = f"{dates[0]:%m-%d}"
        if easter_count and start == EARLIEST_GOOD_FRIDAY:
            start = EASTER
        previous_end = f"{dates[0].replace(year=LEAP_YEAR) - ONE_DAY:%m-%d}"
        periods.append(Period(start, previous_end, len(dates), week))
    return periods


def build_week(week: WeekIntervals) -> list[OpeningHours]:
    return [
        OpeningHours(weekday=weekday, open=open_time, close=close_time)
        for weekday, open_time, close_time in sorted(week)
    ]


def build_seasons(periods: list[Period], usual_week: WeekIntervals) -> list[Season]:
    """A season lasts until the next of `periods` that has another week, also past New Year."""
    changes = [item for index, item in enumerate(periods) if item.week != periods[index - 1].week]
    return [
        Season(start=period.start, end=next_period.previous_end, hours=build_week(period.week))
        for period, next_period in zip(changes, changes[1:] + changes[:1], strict=True)
        if period.week != usual_week
    ]


def build_seasonal_rules(expression: str) -> OpeningRules:
    """Omit the short periods if there would otherwise be over `MAX_SEASON_COUNT` seasons."""
    periods = list_periods(expression)
    # A season can start at Easter, and cannot end there.
    usual_week = mode(
        period.week for period in periods if period.start != EASTER for _ in range(period.day_count)
    )
    seasons = build_seasons(periods, usual_week)
    if len(seasons) > MAX_SEASON_COUNT:
        long_periods = [item for item in periods if item.day_count > MAX_MONTHLY_PERIOD_DAY_COUNT]
        seasons = build_seasons(long_periods, usual_week)
    return OpeningRules(hours=build_week(usual_week), seasons=seasons)
