import math
from uuid import uuid4

from portico.accounts.models import User
from portico.core.geography import Nation, Point
from portico.hours.models import HoursSource, VenueHours
from portico.hours.rules import OpeningRules
from portico.hours.service import refresh_opening_intervals, set_opening_rules
from portico.venues.enums import Subject, VenueType
from portico.venues.models import Venue, VenueOwner

YORK = Point(53.959, -1.082)
EARTH_RADIUS_MILES = 3958.7613


def get_latitude_north_of_york(miles):
    return YORK.lat + math.degrees(miles / EARTH_RADIUS_MILES)


def insert_row(session, row):
    session.add(row)
    session.commit()
    return row


def create_user(session, **overrides):
    return insert_row(session, User(**{"email": f"{uuid4().hex}@example.com"} | overrides))


def create_owner(session, venue, **overrides):
    user = create_user(session, **overrides)
    insert_row(session, VenueOwner(venue_id=venue.id, user_id=user.id))
    return user


def create_venue(session, name="Test Museum", *, distance_miles=0.0, rules=None, **overrides):
    """Insert a venue `distance_miles` north of `YORK`. `rules` is an `OpeningRules` dictionary."""
    defaults = {
        "type": VenueType.MUSEUM,
        "subject": Subject.GENERAL,
        "lat": get_latitude_north_of_york(distance_miles),
        "lng": YORK.lng,
        "town": "York",
        "nation": Nation.ENGLAND,
    }
    venue = insert_row(session, Venue(name=name, **defaults | overrides))
    if rules is not None:
        opening_rules = OpeningRules.model_validate(rules)
        set_opening_rules(session, venue_id=venue.id, rules=opening_rules, source=HoursSource.OWNER)
        session.commit()
    return venue


def import_hours(session, venue, expression):
    source = HoursSource.OPEN_STREET_MAP
    session.add(VenueHours(venue_id=venue.id, source=source, expression=expression))
    refresh_opening_intervals(session, [venue.id])
    session.commit()


def build_daily_hours(*time_ranges):
    """Return a week with the same "HH:MM-HH:MM" ranges on every day."""
    return [
        {"weekday": weekday, "open": time_range[:5], "close": time_range[6:]}
        for weekday in range(7)
        for time_range in time_ranges
    ]
