"""Seeds saves, areas and messages, and derives the feed from them with the real fan-out query."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, update

from dev.seed.demo_files import read_demo_records
from dev.seed.events import convert_record
from portico.accounts.models import User
from portico.areas.models import Area
from portico.core.clock import get_utc_now
from portico.events.models import Event, EventStatus
from portico.feed.models import FeedItem, FeedItemKind, OutboxEntry
from portico.feed.recipients import build_feed_item_insert
from portico.messages.models import Message
from portico.saves.models import Save

CANCELLATION_HOUR_OFFSET = -20
LAST_READ_HOUR_OFFSET = -22


def resolve_hour_offset(hour_offset: int) -> datetime:
    return get_utc_now() + timedelta(hours=hour_offset)


def build_message(record: dict[str, Any]) -> Message:
    created_at = resolve_hour_offset(record["createdHourOffset"])
    return Message.model_validate(convert_record(record) | {"created_at": created_at})


def build_entry(kind: FeedItemKind, post: Event | Message, created_at: datetime) -> OutboxEntry:
    venue_id = post.posted_by_venue_id if isinstance(post, Event) else post.venue_id
    return OutboxEntry(kind=kind, ref_id=post.id, venue_id=venue_id, created_at=created_at)


def list_demo_entries() -> list[OutboxEntry]:
    messages = map(build_message, read_demo_records("messages.json"))
    entries = [build_entry(FeedItemKind.MESSAGE, item, item.created_at) for item in messages]
    for record in read_demo_records("events.json"):
        event = Event.model_validate(convert_record(record))
        entries.append(build_entry(FeedItemKind.NEW_EVENT, event, event.created_at))
        if event.status == EventStatus.CANCELLED:
            cancelled_at = resolve_hour_offset(CANCELLATION_HOUR_OFFSET)
            entries.append(build_entry(FeedItemKind.EVENT_CANCELLED, event, cancelled_at))
    return entries


def seed_feed(session: Session, users: dict[str, User]) -> None:
    def convert_user_record(record: dict[str, Any]) -> dict[str, Any]:
        return convert_record(record) | {"user_id": users[record["userEmail"]].id}

    session.flush()
    for record in read_demo_records("saves.json"):
        target = {f"{record['targetType']}_id": record["targetId"]}
        session.add(Save.model_validate(convert_user_record(record) | target))
    for record in read_demo_records("areas.json"):
        session.add(Area.model_validate(convert_user_record(record)))
    session.add_all(map(build_message, read_demo_records("messages.json")))
    session.flush()

    for entry in list_demo_entries():
        session.exec(build_feed_item_insert(session, entry))
    last_read_at = resolve_hour_offset(LAST_READ_HOUR_OFFSET)
    session.exec(update(FeedItem).where(col(FeedItem.created_at) < last_read_at).values(read=True))


def refresh_demo_feed_dates(session: Session) -> None:
    """Move the demo messages and their feed items to their offsets from now."""
    for record in read_demo_records("messages.json"):
        session.exec(
            update(Message)
            .where(col(Message.id) == UUID(record["id"]))
            .values(created_at=resolve_hour_offset(record["createdHourOffset"]))
        )
    for entry in list_demo_entries():
        session.exec(
            update(FeedItem)
            .where(col(FeedItem.ref_id) == entry.ref_id, col(FeedItem.kind) == entry.kind)
            .values(created_at=entry.created_at)
        )
    session.commit()
