"""The opening rules that an owner or moderator enters."""

import datetime as dt
from collections.abc import Sequence
from itertools import combinations
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from portico.core.errors import UserInputError
from portico.core.schemas import RequestModel, TimeOfDay
from portico.hours.seasons import EASTER, do_seasons_overlap, validate_month_day

MAX_SEASON_COUNT = 6

MonthDay = Annotated[str, Field(pattern=r"^[0-9]{2}-[0-9]{2}$"), AfterValidator(validate_month_day)]


def validate_closing_time(
    close: str | None, *, open_time: str | None, is_closed: bool | None
) -> str | None:
    if is_closed:
        return None
    if open_time is None or close is None:
        raise UserInputError("Enter an opening time and a closing time.")
    if close <= open_time:
        raise UserInputError("Closing time must be after opening time.")
    return close


class OpeningHours(RequestModel):
    """One interval of a weekday. A weekday can have several, and is closed if it has none."""

    weekday: int = Field(ge=0, le=6)
    """0 is Monday."""
    closed_all_day: bool = False
    open: TimeOfDay | None = None
    close: TimeOfDay | None = Field(default=None, validate_default=True)

    @field_validator("close")
    @classmethod
    def validate_close(cls, close: str | None, info: ValidationInfo) -> str | None:
        is_closed = info.data.get("closed_all_day")
        return validate_closing_time(close, open_time=info.data.get("open"), is_closed=is_closed)


class DayHours(RequestModel):
    """Replaces the usual hours of a day."""

    closed: bool
    open: TimeOfDay | None = None
    close: TimeOfDay | None = Field(default=None, validate_default=True)

    @field_validator("close")
    @classmethod
    def validate_close(cls, close: str | None, info: ValidationInfo) -> str | None:
        is_closed = info.data.get("closed")
        return validate_closing_time(close, open_time=info.data.get("open"), is_closed=is_closed)


def list_time_ranges(entries: Sequence[OpeningHours | DayHours]) -> list[tuple[str, str]]:
    """Return the sorted (open, close) pairs. Validation clears `close` of a closed entry."""
    return sorted((entry.open, entry.close) for entry in entries if entry.open and entry.close)


def validate_week(week: list[OpeningHours]) -> list[OpeningHours]:
    for weekday in range(7):
        time_ranges = list_time_ranges([entry for entry in week if entry.weekday == weekday])
        if any(later[0] < earlier[1] for earlier, later in combinations(time_ranges, 2)):
            raise UserInputError("Opening times on the same day must not overlap.")
    return week


Week = Annotated[list[OpeningHours], Field(max_length=28), AfterValidator(validate_week)]


class Season(RequestModel):
    """A yearly period, both ends included, whose week replaces the usual one."""

    name: str = Field(default="", max_length=60)
    start: MonthDay | Literal["easter"]
    """`MM-DD`, or `easter` for Good Friday."""
    end: MonthDay
    hours: Week

    @field_validator("start", mode="before")
    @classmethod
    def validate_start(cls, start: object) -> object:
        """Validate outside the union, which would append its members to the `fieldErrors` path."""
        if isinstance(start, str) and start != EASTER:
            return validate_month_day(start.strip())
        return start


class HoursException(DayHours):
    date: dt.date
    end_date: dt.date | None = None
    """The last day of a range, included. Null for a single day."""

    @field_validator("end_date")
    @classmethod
    def validate_end_date(cls, end_date: dt.date | None, info: ValidationInfo) -> dt.date | None:
        if end_date is not None and end_date < info.data.get("date", end_date):
            raise UserInputError("The end date must not be before the start date.")
        return end_date

    @property
    def last_date(self) -> dt.date:
        return self.end_date or self.date


class OpeningRules(RequestModel):
    """Precedence: exception, bank holiday, season, week."""

    hours: Week
    seasons: list[Season] = Field(default=[], max_length=MAX_SEASON_COUNT)
    bank_holidays: DayHours | None = None
    """Null keeps the usual hours. Ignored while a venue with seasons has no open weekday."""
    exceptions: list[HoursException] = Field(default=[], max_length=100)
    """Where several cover a date, the shortest applies."""
    last_entry_minutes: int | None = Field(default=None, ge=5, le=240)
    """Minutes before closing."""

    @field_validator("seasons")
    @classmethod
    def reject_overlapping_seasons(cls, seasons: list[Season]) -> list[Season]:
        for first, second in combinations(seasons, 2):
            if do_seasons_overlap((first.start, first.end), (second.start, second.end)):
                raise UserInputError("Seasons must not overlap.")
        return seasons

    @field_validator("exceptions")
    @classmethod
    def reject_repeated_dates(cls, exceptions: list[HoursException]) -> list[HoursException]:
        if len({(item.date, item.last_date) for item in exceptions}) < len(exceptions):
            raise UserInputError("Each special date can be listed only once.")
        return exceptions
