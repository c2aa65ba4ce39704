"""Venue search: one SQL statement, whose result is the response's JSON."""

from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, Text, cast, exists, select, text
from sqlmodel import Session, col, func

from portico.core.clock import get_uk_now
from portico.core.errors import InvalidRequestError
from portico.core.geography import build_distance_miles, is_within_miles
from portico.core.tables import Visibility
from portico.core.text import normalize_search_text
from portico.hours.models import OpeningInterval, VenueHours
from portico.hours.service import SEARCHABLE_DAY_COUNT
from portico.media.store import MediaStore
from portico.places.boundary import OutsideUkError, is_inside_uk
from portico.venues.enums import Admission, Availability
from portico.venues.models import Venue
from portico.venues.schemas import OpenFilter, VenueSearchQuery, VenueSort
from portico.venues.summaries import select_venue_summaries


def build_name_conditions(search_text: str) -> list[ColumnElement[bool]]:
    words = normalize_search_text(search_text).split()
    if search_text and not words:
        return [col(Venue.name).contains(search_text, autoescape=True)]
    return [col(Venue.search_name).contains(word) for word in words]


def build_venue_conditions(query: VenueSearchQuery) -> list[ColumnElement[bool]]:
    conditions = [
        is_within_miles(Venue.location, query.point, query.miles),
        *build_name_conditions(query.q),
    ]
    if query.type:
        conditions.append(col(Venue.type).in_(query.type))
    if query.subject:
        conditions.append(col(Venue.subject).in_(query.subject))
    if query.free_admission:
        conditions.append(col(Venue.admission) == Admission.FREE)
    if query.step_free:
        conditions.append(col(Venue.step_free) == Availability.YES)
    return conditions


def has_interval(day: date, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(
        col(OpeningInterval.venue_id) == Venue.id, col(OpeningInterval.date) == day, *conditions
    )


def build_hours_conditions(query: VenueSearchQuery, now: datetime) -> list[ColumnElement[bool]]:
    conditions = [has_interval(query.open_date)] if query.open_date else []
    if query.open == OpenFilter.ANY:
        return conditions

    time_of_day = f"{now:%H:%M}"
    has_opened = col(OpeningInterval.open) <= time_of_day
    is_open_now = has_interval(now.date(), has_opened, col(OpeningInterval.close) > time_of_day)
    if query.open == OpenFilter.NOW:
        return [*conditions, is_open_now]
    return [*conditions, ~is_open_now, has_interval(now.date(), ~has_opened)]


def validate_open_date(open_date: date, today: date) -> None:
    last_date = today + timedelta(days=SEARCHABLE_DAY_COUNT)
    if not today <= open_date <= last_date:
        raise InvalidRequestError(
            f"openDate must be between {today} and {last_date}, got {open_date}",
            field_errors={"openDate": "Choose a date in the next year."},
        )


def search_venues_as_json(session: Session, media: MediaStore, query: VenueSearchQuery) -> str:
    """Return a serialized `VenueSearchResponse`.

    PostgreSQL builds the JSON: validating each row in Pydantic is many times slower.
    """
    now = get_uk_now()
    start_date = query.open_date or now.date()
    validate_open_date(start_date, now.date())
    venue_conditions = build_venue_conditions(query)
    hours_conditions = build_hours_conditions(query, now)

    summaries = select_venue_summaries(media, start_date=start_date, origin=query.point)
    if query.sort == VenueSort.DISTANCE:
        summaries = summaries.order_by(build_distance_miles(Venue.location, query.point))
    matches = (
        summaries.where(*venue_conditions, *hours_conditions)
        .order_by(col(Venue.name), col(Venue.id))
        .limit(query.limit)
        .subquery()
    )
    items = select(func.coalesce(func.json_agg(matches.table_valued()), text("'[]'")))
    response = func.json_build_object(
        *("items", items.scalar_subquery()),
        *("totalCount", func.count().filter(*hours_conditions)),
        *("unknownHoursCount", func.count().filter(col(VenueHours.is_known).is_not(True))),
    )
    statement = (
        select(is_inside_uk(query.point), cast(response, Text))
        .outerjoin_from(Venue, VenueHours)
        .where(col(Venue.status) == Visibility.ACTIVE, *venue_conditions)
    )

    is_uk_point, response_json = session.connection().execute(statement).one()
    if not is_uk_point:
        raise OutsideUkError
    return response_json
