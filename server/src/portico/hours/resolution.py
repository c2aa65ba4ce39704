"""Resolves opening rules into dated intervals."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from portico.core.geography import Nation
from portico.hours.bank_holidays import get_bank_holidays
from portico.hours.rules import DayHours, OpeningHours, OpeningRules, list_time_ranges
from portico.hours.seasons import is_date_in_season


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


def get_day_entries(
    rules: OpeningRules, nation: Nation, day: date
) -> Sequence[OpeningHours | DayHours]:
    exceptions = [item for item in rules.exceptions if item.date <= day <= item.last_date]
    if exceptions:
        return [min(exceptions, key=lambda item: item.last_date - item.date)]
    if rules.bank_holidays is not None and day in get_bank_holidays(nation, day.year):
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
    is_week_closed = not list_time_ranges(get_week_in_effect(rules, dates[0]))
    return ResolvedHours(
        merge_adjacent_intervals(intervals),
        is_closed_for_season=bool(rules.seasons) and is_week_closed,
    )
