"""Merges a duplicate venue into the surviving one."""

from typing import Any

from sqlalchemy import case
from sqlmodel import Session, col, delete, select, update

from portico.claims.models import Claim, ClaimState
from portico.core.clock import get_utc_now
from portico.core.tables import Visibility
from portico.corrections.merge_values import merge_details, merge_hours
from portico.corrections.models import Correction, CorrectionState, VenueAlias
from portico.events.models import Event
from portico.features.models import Feature
from portico.feed.models import FeedItem, OutboxEntry
from portico.hours.models import VenueHours
from portico.importers.models import VenueSource
from portico.messages.models import Message
from portico.organisers.models import Organiser
from portico.photos.schemas import MAX_PHOTO_COUNT
from portico.photos.service import list_photos
from portico.saves.models import Save
from portico.venues.models import Venue, VenueOwner, VenuePhoto

# Deleting the duplicate cascades, so every foreign key to `venues` is in one of these two tuples.
REASSIGNED_COLUMNS: tuple[Any, ...] = (
    Claim.venue_id,
    Correction.duplicate_of_venue_id,
    Correction.venue_id,
    Feature.venue_id,
    Message.venue_id,
    Organiser.venue_id,
    OutboxEntry.venue_id,
    Save.venue_id,
    VenueAlias.venue_id,
    VenueOwner.venue_id,
    VenueSource.venue_id,
    # After `OutboxEntry`, whose update waits for a fan-out in progress to insert its items.
    FeedItem.venue_id,
)
SEPARATELY_MERGED_COLUMNS: tuple[Any, ...] = (
    Event.posted_by_venue_id,
    Event.venue_id,
    VenueHours.venue_id,
    VenuePhoto.venue_id,
)


def delete_conflicting_rows(session: Session, *, duplicate: Venue, survivor: Venue) -> None:
    """A user has at most one save, one ownership and one pending claim for a venue."""
    filters_by_model: dict[type[Save | VenueOwner | Claim], dict[str, ClaimState]] = {
        Save: {},
        VenueOwner: {},
        Claim: {"state": ClaimState.PENDING},
    }
    for model, filters in filters_by_model.items():
        user_ids = select(model.user_id).filter_by(venue_id=survivor.id, **filters)
        statement = delete(model).filter_by(venue_id=duplicate.id, **filters)
        session.exec(statement.where(col(model.user_id).in_(user_ids)))


def move_events(session: Session, *, duplicate: Venue, survivor: Venue) -> None:
    # A check constraint requires both columns to change in one statement.
    venue_id = case((col(Event.venue_id).is_not(None), survivor.id))
    session.exec(
        update(Event)
        .filter_by(posted_by_venue_id=duplicate.id)
        .values(posted_by_venue_id=survivor.id, venue_id=venue_id)
    )


def move_photos(session: Session, *, duplicate: Venue, survivor: Venue) -> None:
    photos = [*list_photos(session, survivor.id), *list_photos(session, duplicate.id)]
    for sort_index, photo in enumerate(photos):
        photo.venue_id, photo.sort_index = survivor.id, sort_index
    visible_photos = [photo for photo in photos if photo.status == Visibility.ACTIVE]
    for photo in visible_photos[MAX_PHOTO_COUNT:]:
        photo.status = Visibility.HIDDEN


def mark_same_merge_applied(session: Session, survivor: Venue) -> None:
    """Other suggestions of this merge, in either direction, now name `survivor` twice."""
    session.exec(
        update(Correction)
        .filter_by(venue_id=survivor.id, duplicate_of_venue_id=survivor.id, decided_at=None)
        .values(state=CorrectionState.APPLIED, decided_at=get_utc_now())
    )


def merge_venues(session: Session, *, duplicate: Venue, survivor: Venue) -> None:
    """Delete `duplicate` after moving its rows, and commit the caller's pending changes too."""
    # FOR UPDATE also blocks the insertion of rows that refer to either venue.
    session.refresh(duplicate, with_for_update=True)
    session.refresh(survivor, with_for_update=True)

    merge_details(session, duplicate=duplicate, survivor=survivor)
    merge_hours(session, duplicate=duplicate, survivor=survivor)
    move_events(session, duplicate=duplicate, survivor=survivor)
    move_photos(session, duplicate=duplicate, survivor=survivor)
    delete_conflicting_rows(session, duplicate=duplicate, survivor=survivor)
    for column in REASSIGNED_COLUMNS:
        statement = update(column.class_).where(column == duplicate.id)
        session.exec(statement.values({column: survivor.id}))
    mark_same_merge_applied(session, survivor)

    session.add(VenueAlias(id=duplicate.id, venue_id=survivor.id))
    session.delete(duplicate)
    session.commit()
