from typing import BinaryIO
from uuid import UUID

from sqlmodel import Session

from portico.accounts.models import User
from portico.core.context import Context
from portico.core.rate_limits import RateLimit
from portico.editor.fields import InvalidFieldError
from portico.editor.writes import lock_row, update_row, upsert_row
from portico.events.models import Event, EventStatus
from portico.events.schemas import EventCreate, EventFields, EventUpdate
from portico.events.validation import resolve_event_values
from portico.feed.models import FeedItemKind
from portico.feed.outbox import add_outbox_entry, enqueue_fan_out
from portico.media.store import MediaStore
from portico.venues.models import Venue

EVENT_CREATION_LIMIT = RateLimit("event-creation", "60/hour")


def get_source_image_id(session: Session, venue: Venue, event_id: UUID | None) -> UUID | None:
    if event_id is None:
        return None
    source_event = session.get(Event, event_id)
    if source_event is None or source_event.posted_by_venue_id != venue.id:
        raise InvalidFieldError(
            "imageSourceEventId",
            f"{event_id} is not an event of venue {venue.id}",
            user_message="Choose the image again.",
        )
    # The lock keeps the image from being deleted before it is copied.
    lock_row(session, source_event)
    return source_event.image_id


def create_event(
    session: Session, context: Context, *, venue: Venue, user: User, body: EventCreate
) -> None:
    lock_row(session, venue)
    values = resolve_event_values(session, venue, body)
    source_image_id = get_source_image_id(session, venue, body.image_source_event_id)
    scope = {"posted_by_venue_id": venue.id, "created_by_user_id": user.id}
    event, is_new = upsert_row(session, Event, body.id, scope=scope, values=values)
    entry = None
    if is_new:
        # Runs once per event, in its transaction, and never for a retry.
        context.rate_limiter.record_attempt(EVENT_CREATION_LIMIT, str(user.id))
        entry = add_outbox_entry(session, FeedItemKind.NEW_EVENT, event.id, venue_id=venue.id)

    if source_image_id and event.image_id is None:
        event.image_id = context.media.copy_image(source_image_id)
    session.commit()
    if entry:
        enqueue_fan_out(context, entry.id)


def update_event(session: Session, *, event: Event, body: EventUpdate) -> None:
    venue = session.get_one(Venue, event.posted_by_venue_id)
    lock_row(session, venue)
    lock_row(session, event)
    fields = EventFields.model_validate(event).model_copy(update=body.get_values(EventFields))
    update_row(event, resolve_event_values(session, venue, fields), body.expected_version)
    session.commit()


def cancel_event(session: Session, context: Context, *, event: Event) -> None:
    lock_row(session, event)
    if not update_row(event, {"status": EventStatus.CANCELLED}):
        return
    entry = add_outbox_entry(
        session, FeedItemKind.EVENT_CANCELLED, event.id, venue_id=event.posted_by_venue_id
    )
    session.commit()
    enqueue_fan_out(context, entry.id)


def replace_event_image(
    session: Session, media: MediaStore, *, event: Event, file: BinaryIO | None
) -> None:
    """A `file` of None removes the image. `version` covers the form's fields, and is unchanged."""
    image_id = media.save_image(file) if file else None
    lock_row(session, event)
    previous_image_id, event.image_id = event.image_id, image_id
    session.commit()
    if previous_image_id:
        media.delete_image(previous_image_id)
