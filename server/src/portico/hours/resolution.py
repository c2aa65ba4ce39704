"""Resolves opening rules into dated intervals."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import takewhile
from typing import NamedTuple

from portico.core.geography import Nation
from portico.hours.bank_holidays import get_bank_holidays
from portico.hours.rules import DayHours, OpeningHours, OpeningRules, list_time_ranges
from portico.hours.seasons import is_date_in_season

# Longer than the gap between two monthly openings.
MIN_SEASONAL_CLOSURE = timedelta(days=42)


class DatedInterval(NamedTuple):
    date: date
    open: str
    close: str


class ResolvedHours(NamedTuple):
    intervals: list[DatedInterval]
    is_closed_for_season: bool
    """Applies to the first of the resolved dates."""


def get_week_in_effect(rules: OpeningRules, day: date) -> list[OpeningHours]:
    for season in rules.seasons:
        if is_date_in_season(day, (season.start, season.end)):
            return season.hours
    return rules.hours


def is_out_of_season(rules: OpeningRules, day: date) -> bool:
    return bool(rules.seasons) and not list_time_ranges(get_week_in_effect(rules, day))


def count_days_out_of_season(rules: OpeningRules, first_day: date, *, step: int) -> int:
    """Count consecutive days from `first_day`, up to `MIN_SEASONAL_CLOSURE`. `step` is 1 or -1."""
    days = (first_day + timedelta(days=step * index) for index in range(MIN_SEASONAL_CLOSURE.days))
    return len(list(takewhile(lambda day: is_out_of_season(rules, day), days)))


def is_closed_for_season(rules: OpeningRules, day: date) -> bool:
    """Return False during a short yearly closure, such as 24–26 December."""
    day_count = sum(count_days_out_of_season(rules, day, step=step) for step in (-1, 1))
    return day_count > MIN_SEASONAL_CLOSURE.days


def is_bank_holiday_in_season(rules: OpeningRules, nation: Nation, day: date) -> bool:
    return day in get_bank_holidays(nation, day.year) and not is_out_of_season(rules, day)


def get_day_entries(
    rules: OpeningRules, nation: Nation, day: date
) -> Sequence[OpeningHours | DayHours]:
    exceptions = [item for item in rules.exceptions if item.date <= day <= item.last_date]
    if exceptions:
        return [min(exceptions, key=lambda item: item.last_date - item.date)]
    if rules.bank_holidays is not None and is_bank_holiday_in_season(rules, nation, day):
        return [rules.bank_holidays]
    return [entry for entry in get_week_in_effect(rules, day) if entry.weekday == day.weekday()]


def merge_adjacent_intervals(sorted_intervals: Sequence[DatedInterval]) -> list[DatedInterval]:
    """Join 10:00–13:00 and 13:00–17:00, so that no label announces a closing at 13:00."""
    merged: list[DatedInterval] = []
    for interval in sorted_intervals:
        if merged and (merged[-1].date, merged[-1].close) == (interval.date, interval.open):
            merged[-1] = merged[-1]._replace(close=interval.close)
        else:
            merged.append(interval)
    return merged


def resolve_opening_rules(
    rules: OpeningRules, nation: Nation, dates: Sequence[date]
) -> ResolvedHours:
    intervals = [
        DatedInterval(day, *time_range)
        for day in dates
        for time_range in list_time_ranges(get_day_entries(rules, nation, day))
    ]
    return ResolvedHours(
        merge_adjacent_intervals(intervals),
        is_closed_for_season=is_closed_for_season(rules, dates[0]),
    )
