"""The one definition of a venue summary, for search, suggestions, saves and the Venue page."""

from datetime import date
from functools import lru_cache
from typing import Any

from sqlalchemy import ColumnElement, Select, case, false, literal, null, select
from sqlmodel import Session, col, func

from portico.core.tables import Visibility
from portico.hours.interval_json import build_next_opening_json, build_week_json
from portico.hours.models import VenueHours
from portico.media.renditions import Rendition
from portico.media.store import MediaStore
from portico.venues.models import Venue, VenueOwner, VenuePhoto
from portico.venues.schemas import VenueSummary

SummaryStatement = Select[*tuple[Any, ...]]


def select_summary_columns(
    media: MediaStore,
    venue: type[Venue],
    hours: type[VenueHours],
    *,
    start_date: ColumnElement[date],
    distance_miles: ColumnElement[Any],
) -> SummaryStatement:
    """Select the columns of `VenueSummary`. `venue` and `hours` are the models or their aliases."""
    venue_id = col(venue.id)
    is_stored = col(hours.summary_date) == start_date
    week = case((is_stored, hours.summary_week), else_=build_week_json(venue_id, start_date))
    next_opening = case(
        (is_stored, hours.summary_next_opening), else_=build_next_opening_json(venue_id, start_date)
    )
    cover_image_id = (
        select(col(VenuePhoto.image_id))
        .where(
            col(VenuePhoto.venue_id) == venue_id, col(VenuePhoto.status) == Visibility.ACTIVE.value
        )
        .order_by(col(VenuePhoto.sort_index))
        .limit(1)
        .correlate_except(VenuePhoto)
        .scalar_subquery()
    )
    return select(
        venue_id,
        col(venue.name),
        col(venue.type),
        col(venue.subject),
        col(venue.town),
        col(venue.lat),
        col(venue.lng),
        col(venue.admission),
        col(venue.step_free).label("stepFree"),
        col(venue.prominence),
        col(venue.is_shop).label("isShop"),
        distance_miles.label("distanceMiles"),
        venue_id.in_(select(col(VenueOwner.venue_id))).label("verified"),
        media.build_url_expression(cover_image_id, Rendition.ROW).label("thumbnailUrl"),
        media.build_url_expression(cover_image_id, Rendition.CARD).label("cardImageUrl"),
        func.coalesce(hours.is_known, false()).label("hasOpeningHours"),
        start_date.label("intervalsStartDate"),
        week.label("openingIntervals"),
        next_opening.label("nextOpening"),
        func.coalesce(hours.is_closed_for_season, false()).label("isClosedForSeason"),
    )


@lru_cache(maxsize=1)
def select_venue_summaries(media: MediaStore, *, start_date: date) -> SummaryStatement:
    """Select the columns of `VenueSummary` for every visible venue."""
    columns = select_summary_columns(
        media, Venue, VenueHours, start_date=literal(start_date), distance_miles=null()
    )
    return columns.outerjoin_from(Venue, VenueHours).where(col(Venue.status) == Visibility.ACTIVE)


def fetch_venue_summaries(session: Session, statement: SummaryStatement) -> list[VenueSummary]:
    rows = session.connection().execute(statement)
    return [VenueSummary.model_validate(row._asdict()) for row in rows]
