from sqlmodel import Session, select

from portico.core.tables import Visibility
from portico.events.models import Event, EventStatus
from portico.events.summaries import IS_POSTING_VENUE, is_event_visible
from portico.feed.models import FeedItemKind, OutboxEntry
from portico.messages.models import Message
from portico.push.sender import PushPayload
from portico.venues.models import Venue


def build_message_payload(session: Session, entry: OutboxEntry) -> PushPayload | None:
    row = session.exec(
        select(Message, Venue.name)
        .join(Venue)
        .where(
            Message.id == entry.ref_id,
            Message.visibility == Visibility.ACTIVE,
            Venue.status == Visibility.ACTIVE,
        )
    ).first()
    if row is None:
        return None
    message, venue_name = row
    return PushPayload(
        title=venue_name,
        body=message.text,
        venue_id=entry.venue_id,
        event_id=None,
        link=message.link,
    )


def build_event_payload(session: Session, entry: OutboxEntry) -> PushPayload | None:
    is_cancellation = entry.kind == FeedItemKind.EVENT_CANCELLED
    status = EventStatus.CANCELLED if is_cancellation else EventStatus.SCHEDULED
    row = session.exec(
        select(Event, Venue.name)
        .join(Venue, IS_POSTING_VENUE)
        .where(Event.id == entry.ref_id, Event.status == status, is_event_visible())
    ).first()
    if row is None:
        return None
    event, venue_name = row
    new_event_title = f"New at {venue_name}" if event.venue_id else f"New from {venue_name}"
    return PushPayload(
        title=f"Cancelled by {venue_name}" if is_cancellation else new_event_title,
        body=event.title,
        venue_id=entry.venue_id,
        event_id=event.id,
        link=None,
    )


def build_push_payload(session: Session, entry: OutboxEntry) -> PushPayload | None:
    """Return None if the post has since been hidden, has ended or has been cancelled."""
    if entry.kind == FeedItemKind.MESSAGE:
        return build_message_payload(session, entry)
    return build_event_payload(session, entry)
