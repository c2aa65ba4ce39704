"""Converts an OpenStreetMap expression to opening rules, which a form can edit."""

from collections.abc import Iterator, Sequence
from datetime import date
from itertools import groupby
from statistics import mode

from pydantic import ValidationError

from portico.core.geography import Nation
from portico.hours.expression_seasons import build_seasonal_rules
from portico.hours.expressions import UnknownHoursError, resolve_opening_expression
from portico.hours.resolution import ResolvedHours, is_bank_holiday_in_season, resolve_opening_rules
from portico.hours.rules import DayHours, HoursException, OpeningRules

TimeRanges = tuple[tuple[str, str], ...]
Calendar = dict[date, TimeRanges]


def build_calendar(resolved: ResolvedHours, dates: Sequence[date]) -> Calendar:
    calendar: Calendar = dict.fromkeys(dates, ())
    for interval in resolved.intervals:
        calendar[interval.date] += ((interval.open, interval.close),)
    return calendar


def find_differing_dates(rules: OpeningRules, nation: Nation, expected: Calendar) -> set[date]:
    dates = list(expected)
    actual = build_calendar(resolve_opening_rules(rules, nation, dates), dates)
    return {day for day in dates if actual[day] != expected[day]}


def build_day_hours(time_ranges: TimeRanges) -> DayHours:
    """`DayHours` holds only the first of `time_ranges`."""
    open_time, close_time = time_ranges[0] if time_ranges else (None, None)
    return DayHours(closed=not time_ranges, open=open_time, close=close_time)


def build_exceptions(expected: Calendar, differing_dates: set[date]) -> Iterator[HoursException]:
    """Consecutive dates with equal hours share one exception."""
    for time_ranges, group in groupby(expected, key=lambda day: expected[day]):
        if dates := [day for day in group if day in differing_dates]:
            end_date = dates[-1] if len(dates) > 1 else None
            yield HoursException(
                date=dates[0], end_date=end_date, **dict(build_day_hours(time_ranges))
            )


def convert_expression_to_rules(
    expression: str, nation: Nation, dates: Sequence[date]
) -> OpeningRules | None:
    """Return rules that equal `expression` on all `dates`, or None if rules cannot hold it."""
    resolved = resolve_opening_expression(expression, nation, dates)
    if resolved is None:
        return None
    expected = build_calendar(resolved, dates)
    try:
        rules = build_seasonal_rules(expression)
        holidays = [day for day in dates if is_bank_holiday_in_season(rules, nation, day)]
        if "PH" in expression and holidays:
            rules.bank_holidays = build_day_hours(mode(expected[day] for day in holidays))
        exceptions = build_exceptions(expected, find_differing_dates(rules, nation, expected))
        rules = OpeningRules.model_validate(dict(rules) | {"exceptions": list(exceptions)})
    except (UnknownHoursError, ValidationError):
        return None
    return None if find_differing_dates(rules, nation, expected) else rules
