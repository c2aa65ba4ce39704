"""Venue search: one SQL statement, whose result is the response's JSON.

A statement is compiled once for each combination of filters, because that takes longer than
executing it. Its parameters then go to psycopg unconverted, so each constant is a plain value.
"""

from datetime import date, timedelta
from functools import cache
from typing import NamedTuple

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    Dialect,
    Double,
    Integer,
    Select,
    Subquery,
    Text,
    all_,
    and_,
    any_,
    bindparam,
    exists,
    select,
    text,
    true,
)
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func

from portico.core.clock import get_uk_now
from portico.core.errors import InvalidRequestError
from portico.core.geography import PointExpression, build_distance_miles, is_within_miles
from portico.core.tables import Visibility
from portico.core.text import normalize_search_text
from portico.hours.models import OpeningInterval, VenueHours
from portico.hours.service import SEARCHABLE_DAY_COUNT
from portico.media.store import MediaStore
from portico.places.boundary import OutsideUkError, is_inside_uk
from portico.venues.enums import Admission, Availability
from portico.venues.models import Venue
from portico.venues.schemas import OpenFilter, VenueSearchQuery, VenueSort
from portico.venues.summaries import select_summary_columns

ORIGIN = PointExpression(bindparam("lat", type_=Double), bindparam("lng", type_=Double))
TODAY = bindparam("today", type_=Date)
START_DATE = bindparam("start_date", type_=Date)
TIME_OF_DAY = bindparam("time_of_day", type_=Text)

IS_IN_RANGE = is_within_miles(Venue.location, ORIGIN, bindparam("miles", type_=Double))
# Each condition applies unless the parameter that its key names is empty or false.
VENUE_FILTERS = {
    "name_patterns": col(Venue.search_name).like(
        all_(bindparam("name_patterns", type_=ARRAY(Text)))
    ),
    "name_symbols": func.strpos(Venue.name, bindparam("name_symbols", type_=Text)) > 0,
    "type": col(Venue.type) == any_(bindparam("type", type_=ARRAY(Text))),
    "subject": col(Venue.subject) == any_(bindparam("subject", type_=ARRAY(Text))),
    "free_admission": col(Venue.admission) == Admission.FREE.value,
    "step_free": col(Venue.step_free) == Availability.YES.value,
}


class StatementKey(NamedTuple):
    filter_names: tuple[str, ...]
    open_filter: OpenFilter
    has_open_date: bool
    sort: VenueSort


def has_interval(day: ColumnElement[date], *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(
        col(OpeningInterval.venue_id) == Venue.id, col(OpeningInterval.date) == day, *conditions
    )


def build_hours_conditions(key: StatementKey) -> list[ColumnElement[bool]]:
    conditions = [has_interval(START_DATE)] if key.has_open_date else []
    if key.open_filter == OpenFilter.ANY:
        return conditions

    has_opened = col(OpeningInterval.open) <= TIME_OF_DAY
    is_open_now = has_interval(TODAY, has_opened, col(OpeningInterval.close) > TIME_OF_DAY)
    if key.open_filter == OpenFilter.NOW:
        return [*conditions, is_open_now]
    return [*conditions, ~is_open_now, has_interval(TODAY, ~has_opened)]


def select_candidates(key: StatementKey) -> Subquery:
    """Select the venues that pass every filter but those on hours, and number them in order."""
    is_match = and_(true(), *build_hours_conditions(key))
    distance_miles = build_distance_miles(Venue.location, ORIGIN)
    by_name = (col(Venue.name), col(Venue.id))
    sort_key = (distance_miles, *by_name) if key.sort == VenueSort.DISTANCE else by_name
    return (
        select(
            Venue,
            VenueHours,
            is_match.label("is_match"),
            distance_miles.label("distance_miles"),
            func.row_number().over(partition_by=[is_match], order_by=sort_key).label("row_number"),
        )
        .outerjoin_from(Venue, VenueHours)
        .where(col(Venue.status) == Visibility.ACTIVE.value, IS_IN_RANGE)
        .where(*(VENUE_FILTERS[name] for name in key.filter_names))
        .subquery()
    )


def build_search_statement(media: MediaStore, key: StatementKey) -> Select[bool, bytes]:
    candidates = select_candidates(key)
    summary = (
        select_summary_columns(
            media,
            aliased(Venue, candidates),
            aliased(VenueHours, candidates),
            start_date=START_DATE,
            distance_miles=func.round(candidates.c.distance_miles * 10, type_=Double) / 10,
        )
        .correlate(candidates)
        .lateral()
    )
    # The aggregate receives the rows in the window's order, and builds only the summaries it keeps.
    items = func.json_agg(summary.table_valued()).filter(
        candidates.c.is_match, candidates.c.row_number <= bindparam("limit", type_=Integer)
    )
    response = func.json_build_object(
        *("items", func.coalesce(items, text("'[]'"))),
        *("totalCount", func.count().filter(candidates.c.is_match)),
        *("unknownHoursCount", func.count().filter(~summary.c.hasOpeningHours)),
    )
    return select(is_inside_uk(ORIGIN), response).join_from(candidates, summary, true())


@cache
def compile_search_statement(
    dialect: Dialect, media: MediaStore, key: StatementKey
) -> tuple[str, dict[str, object]]:
    """Return the SQL, and its parameters in order, each with its constant value if it has one."""
    compiled = build_search_statement(media, key).compile(dialect=dialect)
    constants = compiled.params
    return compiled.string, {name: constants[name] for name in compiled.positiontup or ()}


def validate_open_date(open_date: date, today: date) -> None:
    last_date = today + timedelta(days=SEARCHABLE_DAY_COUNT)
    if not today <= open_date <= last_date:
        raise InvalidRequestError(
            f"openDate must be between {today} and {last_date}, got {open_date}",
            field_errors={"openDate": "Choose a date in the next year."},
        )


def search_venues_as_json(session: Session, media: MediaStore, query: VenueSearchQuery) -> bytes:
    """Return a serialized `VenueSearchResponse`. `session` belongs to the `SearchPool`.

    PostgreSQL builds the JSON: validating each row in Pydantic is many times slower.
    """
    now = get_uk_now()
    start_date = query.open_date or now.date()
    validate_open_date(start_date, now.date())
    words = normalize_search_text(query.q).split()
    parameters = query.model_dump(mode="json", by_alias=False) | {
        "name_patterns": [f"%{word}%" for word in words],
        "name_symbols": "" if words else query.q,
        "start_date": start_date,
        "today": now.date(),
        "time_of_day": f"{now:%H:%M}",
    }
    filter_names = tuple(name for name in VENUE_FILTERS if parameters[name])
    key = StatementKey(filter_names, query.open, query.open_date is not None, query.sort)

    connection = session.connection()
    sql, constants = compile_search_statement(connection.dialect, media, key)
    values = tuple(parameters.get(name, constant) for name, constant in constants.items())
    is_uk_point, response_json = connection.exec_driver_sql(sql, values).one()
    if not is_uk_point:
        raise OutsideUkError
    return bytes(response_json)
