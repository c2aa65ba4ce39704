"""Builds the editor's responses, which include hidden and ended items."""

from sqlalchemy import exists
from sqlmodel import Session, col, select

from portico.accounts.models import User
from portico.core.clock import get_uk_today
from portico.core.context import Context
from portico.editor.hours import get_venue_hours
from portico.editor.schemas import EditorVenue, EditorVenueDetails
from portico.events.details import list_editor_events
from portico.features.models import Feature
from portico.features.schemas import EditorFeature
from portico.features.service import FEATURE_ORDER
from portico.media.store import MediaStore
from portico.organisers.models import Organiser
from portico.organisers.schemas import EditorOrganiser
from portico.photos.service import build_editor_photos, list_photos
from portico.saves.service import count_followers
from portico.venues.models import Venue, VenueOwner
from portico.venues.schemas import VenueSummary
from portico.venues.summaries import fetch_venue_summaries, select_venue_summaries


def list_owned_venues(session: Session, media: MediaStore, user: User) -> list[VenueSummary]:
    owned_venue_ids = select(VenueOwner.venue_id).where(VenueOwner.user_id == user.id)
    statement = (
        select_venue_summaries(media, start_date=get_uk_today())
        .where(col(Venue.id).in_(owned_venue_ids))
        .order_by(col(Venue.name))
    )
    return fetch_venue_summaries(session, statement)


def get_venue_editor(session: Session, context: Context, venue: Venue) -> EditorVenue:
    features = select(Feature).where(Feature.venue_id == venue.id).order_by(*FEATURE_ORDER)
    organisers = select(Organiser).where(Organiser.venue_id == venue.id).order_by(Organiser.name)
    has_owner = exists().where(col(VenueOwner.venue_id) == venue.id)
    return EditorVenue(
        **EditorVenueDetails.model_validate(venue).model_dump(),
        **dict(get_venue_hours(session, venue)),
        verified=session.exec(select(has_owner)).one(),
        follower_count=count_followers(session, venue.id),
        photos=build_editor_photos(context, venue, list_photos(session, venue.id)),
        features=[EditorFeature.model_validate(row) for row in session.exec(features)],
        organisers=[EditorOrganiser.model_validate(row) for row in session.exec(organisers)],
        events=list_editor_events(session, context, venue.id),
    )
