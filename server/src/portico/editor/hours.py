"""Reads the rules that an opening hours form starts from."""

from sqlmodel import Session

from portico.core.clock import get_uk_today
from portico.core.geography import Nation
from portico.hours.conversion import convert_expression_to_rules
from portico.hours.models import VenueHours
from portico.hours.rules import OpeningRules
from portico.hours.schemas import VenueHoursResponse
from portico.hours.service import list_resolved_dates
from portico.venues.models import Venue


def get_entered_rules(hours: VenueHours | None) -> OpeningRules | None:
    return OpeningRules.model_validate(hours.rules) if hours and hours.rules else None


def build_imported_rules(hours: VenueHours | None, nation: Nation) -> OpeningRules | None:
    if hours is None or hours.expression is None:
        return None
    dates = list_resolved_dates(get_uk_today())
    return convert_expression_to_rules(hours.expression, nation, dates)


def get_venue_hours(session: Session, venue: Venue) -> VenueHoursResponse:
    hours = session.get(VenueHours, venue.id)
    return VenueHoursResponse(
        opening_rules=get_entered_rules(hours),
        imported_rules=build_imported_rules(hours, venue.nation),
    )
