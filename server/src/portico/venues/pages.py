"""Builds the Venue page's response, which is the same for every caller."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case
from sqlmodel import Session, col, select

from portico.core.clock import get_uk_today
from portico.core.errors import NotFoundError
from portico.core.tables import Visibility
from portico.events.listings import get_upcoming_events
from portico.features.service import get_current_features
from portico.hours.interval_json import build_reopening_week_json
from portico.hours.models import VenueHours
from portico.hours.service import get_hours_details
from portico.media.renditions import Rendition
from portico.media.store import MediaStore
from portico.venues.access import resolve_venue_id
from portico.venues.models import Venue, VenuePhoto
from portico.venues.schemas import VenueResponse
from portico.venues.summaries import select_venue_summaries

DETAIL_COLUMNS = (
    col(Venue.description),
    col(Venue.address),
    col(Venue.postcode),
    col(Venue.website),
    col(Venue.price_note),
    col(Venue.accessible_toilet),
    col(Venue.hearing_loop),
    col(Venue.blue_badge_parking),
    col(Venue.updated_at),
)


def get_photo_urls(
    session: Session, media: MediaStore, venue_ids: Sequence[UUID]
) -> defaultdict[UUID, list[str]]:
    photos = session.exec(
        select(VenuePhoto)
        .where(col(VenuePhoto.venue_id).in_(venue_ids), VenuePhoto.status == Visibility.ACTIVE)
        .order_by(col(VenuePhoto.sort_index))
    )
    photo_urls = defaultdict(list)
    for photo in photos:
        photo_urls[photo.venue_id].append(media.get_url(photo.image_id, Rendition.HERO))
    return photo_urls


def list_venue_pages(
    session: Session, media: MediaStore, venue_ids: Sequence[UUID]
) -> list[VenueResponse]:
    """Return the pages of the visible venues among `venue_ids`, in a fixed number of queries."""
    today = get_uk_today()
    reopening_intervals = case(
        (col(VenueHours.is_closed_for_season), build_reopening_week_json(col(Venue.id), today))
    )
    statement = (
        select_venue_summaries(media, start_date=today)
        .add_columns(*DETAIL_COLUMNS, reopening_intervals.label("reopening_intervals"))
        .where(col(Venue.id).in_(venue_ids))
    )
    photo_urls = get_photo_urls(session, media, venue_ids)
    hours_details = get_hours_details(session, venue_ids)
    upcoming_events = get_upcoming_events(session, media, venue_ids)
    features = get_current_features(session, venue_ids)
    return [
        VenueResponse(
            **row._asdict(),
            photos=photo_urls[row.id],
            hours_details=hours_details.get(row.id),
            upcoming_events=upcoming_events[row.id],
            features=features[row.id] if row.verified else [],
        )
        for row in session.connection().execute(statement)
    ]


def get_venue_page(session: Session, media: MediaStore, venue_id: UUID) -> VenueResponse:
    pages = list_venue_pages(session, media, [resolve_venue_id(session, venue_id)])
    if not pages:
        raise NotFoundError(f"venue {venue_id} does not exist")
    return pages[0]
