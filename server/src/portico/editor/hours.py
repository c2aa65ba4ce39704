"""Reads the rules that an opening hours form starts from."""

from datetime import date, timedelta

from pydantic import ValidationError
from sqlmodel import Session, col, select

from portico.core.clock import get_uk_today
from portico.core.geography import Nation
from portico.hours.bank_holidays import get_bank_holidays
from portico.hours.models import OpeningInterval, VenueHours
from portico.hours.rules import OpeningHours, OpeningRules
from portico.hours.schemas import VenueHoursResponse
from portico.venues.models import Venue


def get_opening_rules(session: Session, venue: Venue) -> OpeningRules | None:
    hours = session.get(VenueHours, venue.id)
    return OpeningRules.model_validate(hours.rules) if hours and hours.rules else None


def skip_bank_holidays(day: date, nation: Nation) -> date:
    """Return the first date from `day` that has its weekday and is no bank holiday."""
    while day in get_bank_holidays(nation, day.year):
        day += timedelta(weeks=1)
    return day


def build_imported_rules(session: Session, venue: Venue) -> OpeningRules | None:
    today = get_uk_today()
    dates = [skip_bank_holidays(today + timedelta(days=index), venue.nation) for index in range(7)]
    intervals = session.exec(
        select(OpeningInterval)
        .where(OpeningInterval.venue_id == venue.id, col(OpeningInterval.date).in_(dates))
        .order_by(col(OpeningInterval.date), col(OpeningInterval.open))
    )
    week = [
        OpeningHours(weekday=interval.date.weekday(), open=interval.open, close=interval.close)
        for interval in intervals
    ]
    try:
        return OpeningRules(hours=week)
    except ValidationError:
        # An expression can have more intervals than `OpeningRules.hours` accepts.
        return None


def get_venue_hours(session: Session, venue: Venue) -> VenueHoursResponse:
    hours = session.get(VenueHours, venue.id)
    is_imported = hours is not None and hours.is_known and hours.expression is not None
    return VenueHoursResponse(
        opening_rules=get_opening_rules(session, venue),
        imported_rules=build_imported_rules(session, venue) if is_imported else None,
    )
