"""The one definition of a venue summary, for search, suggestions, saves and the Venue page."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Numeric, Select, cast, false, null, select
from sqlmodel import Session, col, func

from portico.core.geography import Point, build_distance_miles
from portico.core.tables import Visibility
from portico.hours.models import OpeningInterval, VenueHours
from portico.media.renditions import Rendition
from portico.media.store import MediaStore
from portico.venues.models import Venue, VenueOwner, VenuePhoto
from portico.venues.schemas import VenueSummary

SUMMARY_DAY_COUNT = 7

SummaryStatement = Select[*tuple[Any, ...]]


def select_intervals_as_json(condition: ColumnElement[bool]) -> Select[Any]:
    interval_json = func.json_build_object(
        *("date", OpeningInterval.date),
        *("open", OpeningInterval.open),
        *("close", OpeningInterval.close),
    )
    return (
        select(interval_json)
        .where(col(OpeningInterval.venue_id) == Venue.id, condition)
        .order_by(col(OpeningInterval.date), col(OpeningInterval.open))
    )


def select_venue_summaries(
    media: MediaStore, *, start_date: date, origin: Point | None = None
) -> SummaryStatement:
    """Select the columns of `VenueSummary` for every visible venue."""
    end_date = start_date + timedelta(days=SUMMARY_DAY_COUNT - 1)
    week = select_intervals_as_json(col(OpeningInterval.date).between(start_date, end_date))
    next_opening = select_intervals_as_json(col(OpeningInterval.date) > start_date).limit(1)
    cover_image_id = (
        select(col(VenuePhoto.image_id))
        .where(col(VenuePhoto.venue_id) == Venue.id, col(VenuePhoto.status) == Visibility.ACTIVE)
        .order_by(col(VenuePhoto.sort_index))
        .limit(1)
        .scalar_subquery()
    )
    distance_miles = build_distance_miles(Venue.location, origin) if origin else null()
    return (
        select(
            col(Venue.id),
            col(Venue.name),
            col(Venue.type),
            col(Venue.subject),
            col(Venue.town),
            col(Venue.lat),
            col(Venue.lng),
            col(Venue.admission),
            col(Venue.prominence),
            col(Venue.is_shop).label("isShop"),
            func.round(cast(distance_miles, Numeric), 1).label("distanceMiles"),
            col(Venue.id).in_(select(col(VenueOwner.venue_id))).label("verified"),
            media.build_url_expression(cover_image_id, Rendition.ROW).label("thumbnailUrl"),
            media.build_url_expression(cover_image_id, Rendition.CARD).label("cardImageUrl"),
            func.coalesce(VenueHours.is_known, false()).label("hasOpeningHours"),
            func.date(start_date).label("intervalsStartDate"),
            func.to_json(func.array(week.scalar_subquery())).label("openingIntervals"),
            next_opening.scalar_subquery().label("nextOpening"),
            func.coalesce(VenueHours.is_closed_for_season, false()).label("isClosedForSeason"),
        )
        .outerjoin_from(Venue, VenueHours)
        .where(col(Venue.status) == Visibility.ACTIVE)
    )


def fetch_venue_summaries(session: Session, statement: SummaryStatement) -> list[VenueSummary]:
    rows = session.connection().execute(statement).mappings()
    return [VenueSummary.model_validate(row) for row in rows]
