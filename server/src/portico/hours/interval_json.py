"""SQL expressions that serialize the intervals of a venue summary."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select
from sqlalchemy.orm import aliased
from sqlmodel import col, func

from portico.hours.models import OpeningInterval

SUMMARY_DAY_COUNT = 7

INTERVAL_DATE = col(OpeningInterval.date)


def select_intervals_as_json(
    venue_id: SQLColumnExpression[UUID], condition: ColumnElement[bool]
) -> Select[Any]:
    intervals = (
        select(INTERVAL_DATE, col(OpeningInterval.open), col(OpeningInterval.close))
        .where(col(OpeningInterval.venue_id) == venue_id, condition)
        .order_by(INTERVAL_DATE, col(OpeningInterval.open))
        .correlate_except(OpeningInterval)
        .subquery()
    )
    return select(func.row_to_json(intervals.table_valued()))


def build_week_json(
    venue_id: SQLColumnExpression[UUID], start_date: ColumnElement[date]
) -> ColumnElement[Any]:
    is_in_week = INTERVAL_DATE.between(start_date, start_date + (SUMMARY_DAY_COUNT - 1))
    week = select_intervals_as_json(venue_id, is_in_week)
    return func.array_to_json(func.array(week.scalar_subquery()))


def build_next_opening_json(
    venue_id: SQLColumnExpression[UUID], start_date: ColumnElement[date]
) -> ColumnElement[Any]:
    return select_intervals_as_json(venue_id, start_date < INTERVAL_DATE).limit(1).scalar_subquery()


def build_reopening_week_json(
    venue_id: SQLColumnExpression[UUID], today: date
) -> ColumnElement[Any]:
    later = aliased(OpeningInterval)
    reopening_date = (
        select(func.min(later.date))
        .where(col(later.venue_id) == venue_id, col(later.date) >= today)
        .correlate_except(later)
        .scalar_subquery()
    )
    return build_week_json(venue_id, reopening_date)
