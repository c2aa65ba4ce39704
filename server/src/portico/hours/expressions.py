"""Resolves OpenStreetMap `opening_hours` expressions into dated intervals."""

import re
from collections.abc import Iterator, Sequence
from datetime import date, datetime, time, timedelta

from opening_hours import OpeningHours, State, validate

from portico.core.geography import Nation
from portico.hours.bank_holidays import get_bank_holidays
from portico.hours.resolution import (
    MIN_SEASONAL_CLOSURE,
    DatedInterval,
    ResolvedHours,
    merge_adjacent_intervals,
)

MAX_EXPRESSION_LENGTH = 255
# A longer overnight interval, such as 10:00-05:00, was written with a 12-hour clock.
MAX_OVERNIGHT_DURATION = timedelta(hours=17)
ONE_DAY = timedelta(days=1)

WEEKDAY = "(?:Mo|Tu|We|Th|Fr|Sa|Su)"
MONTH = "(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|easter)"
COMMENT_PATTERN = re.compile(r'(open|closed|off)?\s*"([^"]*)"')
# The library substitutes fixed values for open ends, school holidays and solar events.
UNCERTAIN_PATTERN = re.compile(r":\d\d\s*\+|\bSH\b|PH\s*[+-]|sunrise|sunset|dawn|dusk", re.I)
# The library reads the "Mo" of "Jan-Dec Mo, We 10:00-17:00" as a rule of its own.
SPACED_LIST_PATTERN = re.compile(rf"({WEEKDAY}|PH|{MONTH}|\]), +")
HOLIDAY_PATTERN = re.compile(rf"PH(?: +({WEEKDAY}(?:[-,]{WEEKDAY})*))?")
WHOLE_DAY_PATTERN = re.compile(r"24/7|00:00 ?- ?(24|00):00")
MONTH_RANGE_PATTERN = re.compile(rf"- ?{MONTH}")
YEAR_PATTERN = re.compile(r"\d{4}")


class UnknownHoursError(Exception):
    """The expression does not determine the hours of every date."""


def extract_note(expression: str) -> str | None:
    comments = (comment.strip() for _, comment in COMMENT_PATTERN.findall(expression))
    return "; ".join(dict.fromkeys(filter(None, comments))) or None


def prepare_expression(expression: str) -> str:
    """Return `expression` without comments, in a form that the library reads as specified."""
    if len(expression) > MAX_EXPRESSION_LENGTH:
        raise UnknownHoursError(f"expression exceeds {MAX_EXPRESSION_LENGTH} characters")
    # By the specification such a rule is "unknown", but the library evaluates it as open.
    if any(not state for state, _ in COMMENT_PATTERN.findall(expression)):
        raise UnknownHoursError("a rule has a comment and no state")
    expression = COMMENT_PATTERN.sub(r"\1", expression)
    if UNCERTAIN_PATTERN.search(expression):
        raise UnknownHoursError("a time or a date is variable")
    return SPACED_LIST_PATTERN.sub(r"\1,", expression)


def split_at_midnight(start: datetime, end: datetime) -> Iterator[DatedInterval]:
    while start < end:
        midnight = datetime.combine(start.date() + ONE_DAY, time.min)
        close = "24:00" if end >= midnight else end.time().isoformat("minutes")
        yield DatedInterval(start.date(), start.time().isoformat("minutes"), close)
        start = midnight


def is_implausibly_long(start: datetime, end: datetime) -> bool:
    """A rule that names days but no times, such as "Apr-Oct", evaluates to whole days."""
    is_overnight = time.min < end.time() < start.time()
    return end - start >= (MAX_OVERNIGHT_DURATION if is_overnight else ONE_DAY)


def evaluate_expression(expression: str, first_date: date, last_date: date) -> list[DatedInterval]:
    """Return the intervals in local time. `PH` matches no date."""
    if not validate(expression):
        raise UnknownHoursError("the syntax is invalid")
    periods = OpeningHours(expression).intervals(
        datetime.combine(first_date, time.min), datetime.combine(last_date + ONE_DAY, time.min)
    )
    has_whole_days = WHOLE_DAY_PATTERN.search(expression)
    intervals: list[DatedInterval] = []
    for start, end, state, _ in periods:
        if state == State.CLOSED:
            continue
        if state == State.UNKNOWN or (is_implausibly_long(start, end) and not has_whole_days):
            raise UnknownHoursError(f"the hours of {start.date()} are not stated")
        intervals.extend(split_at_midnight(start, end))
    return intervals


def evaluate_usual_days(expression: str, first_date: date, last_date: date) -> list[DatedInterval]:
    """Return the intervals as if no date were a bank holiday."""
    return evaluate_expression(HOLIDAY_PATTERN.sub("PH", expression), first_date, last_date)


def evaluate_with_bank_holidays(
    expression: str, nation: Nation, first_date: date, last_date: date
) -> list[DatedInterval]:
    """Evaluate `PH` as no day, then as every day: the library has no calendar per nation."""
    usual = evaluate_usual_days(expression, first_date, last_date)
    if "PH" not in expression:
        return usual
    holiday_expression = HOLIDAY_PATTERN.sub(lambda match: match[1] or "Mo-Su", expression)
    special = evaluate_expression(holiday_expression, first_date, last_date)
    if any(item.open == "00:00" and item.close != "24:00" for item in {*usual} ^ {*special}):
        raise UnknownHoursError("an overnight interval depends on a bank holiday")
    years = range(first_date.year, last_date.year + 1)
    holidays = {day for year in years for day in get_bank_holidays(nation, year)}
    return sorted(
        [interval for interval in usual if interval.date not in holidays]
        + [interval for interval in special if interval.date in holidays]
    )


def resolve_opening_expression(
    expression: str, nation: Nation, dates: Sequence[date]
) -> ResolvedHours | None:
    """Return None unless `expression` determines every one of `dates`, and opens on one."""
    lookback_date = dates[0] - MIN_SEASONAL_CLOSURE
    try:
        expression = prepare_expression(expression)
        intervals = evaluate_with_bank_holidays(expression, nation, lookback_date, dates[-1])
    except UnknownHoursError:
        return None
    upcoming = [interval for interval in intervals if interval.date >= dates[0]]
    if not upcoming:
        return None

    past_dates = (interval.date for interval in intervals if interval.date <= dates[0])
    closure = upcoming[0].date - max(past_dates, default=lookback_date)
    is_yearly = bool(MONTH_RANGE_PATTERN.search(expression)) and not YEAR_PATTERN.search(expression)
    return ResolvedHours(
        merge_adjacent_intervals(upcoming),
        is_closed_for_season=is_yearly and closure > MIN_SEASONAL_CLOSURE,
    )
