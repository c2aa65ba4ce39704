"""Calendar arithmetic for yearly seasons, whose bounds are `MM-DD` strings."""

from datetime import date, timedelta

from dateutil.easter import easter

from portico.core.errors import UserInputError

EASTER = "easter"
EARLIEST_GOOD_FRIDAY = "03-20"
LEAP_YEAR = 2028

SeasonBounds = tuple[str, str]


def validate_month_day(month_day: str) -> str:
    try:
        date.fromisoformat(f"{LEAP_YEAR}-{month_day}")
    except ValueError as error:
        raise UserInputError("Choose a day that exists in that month.") from error
    return month_day


def is_month_day_in_range(month_day: str, start: str, end: str) -> bool:
    if start <= end:
        return start <= month_day <= end
    return month_day >= start or month_day <= end


def get_widest_bounds(bounds: SeasonBounds) -> SeasonBounds:
    start, end = bounds
    return (EARLIEST_GOOD_FRIDAY if start == EASTER else start, end)


def is_date_in_season(day: date, bounds: SeasonBounds) -> bool:
    month_day = f"{day:%m-%d}"
    if bounds[0] == EASTER:
        good_friday = easter(day.year) - timedelta(days=2)
        if month_day >= EARLIEST_GOOD_FRIDAY and day < good_friday:
            return False
    return is_month_day_in_range(month_day, *get_widest_bounds(bounds))


def do_seasons_overlap(first: SeasonBounds, second: SeasonBounds) -> bool:
    """Return whether the two seasons share a day in any year."""
    first, second = get_widest_bounds(first), get_widest_bounds(second)
    return is_month_day_in_range(first[0], *second) or is_month_day_in_range(second[0], *first)
