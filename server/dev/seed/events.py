"""Seeds organisers, events and features, whose records give dates as offsets from today."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlmodel import Session, col, update

from dev.seed.demo_files import DemoImages, read_demo_records
from portico.core.clock import get_uk_today, get_utc_now
from portico.events.models import Event
from portico.features.models import Feature
from portico.media.store import MediaStore
from portico.organisers.models import Organiser

UNEDITED_VERSION = 1


def resolve_day_offset(day_offset: int | None) -> date | None:
    return None if day_offset is None else get_uk_today() + timedelta(days=day_offset)


def resolve_dates(record: dict[str, Any]) -> dict[str, date | None]:
    return {
        "start_date": resolve_day_offset(record.get("startDayOffset")),
        "end_date": resolve_day_offset(record.get("endDayOffset")),
        "created_at": get_utc_now() + timedelta(days=record.get("createdDayOffset", 0)),
    }


def convert_record(record: dict[str, Any]) -> dict[str, Any]:
    return {to_snake(key): value for key, value in record.items()} | resolve_dates(record)


def seed_events(session: Session, media: MediaStore, images: DemoImages) -> None:
    for model, file_name in ((Organiser, "organisers.json"), (Feature, "features.json")):
        records = read_demo_records(file_name)
        session.add_all(model.model_validate(convert_record(record)) for record in records)
    session.flush()

    image_ids: dict[str, UUID] = {}
    for record in read_demo_records("events.json"):
        event = Event.model_validate(convert_record(record))
        if record["image"] in image_ids:
            event.image_id = media.copy_image(image_ids[record["image"]])
        elif record["image"]:
            event.image_id = image_ids[record["image"]] = images.save_image(record["image"])
        session.add(event)


def refresh_demo_dates(session: Session) -> None:
    """Move the unedited demo events and features to their offsets from today."""
    for model, file_name in ((Event, "events.json"), (Feature, "features.json")):
        for record in read_demo_records(file_name):
            session.exec(
                update(model)
                .where(col(model.id) == UUID(record["id"]), col(model.version) == UNEDITED_VERSION)
                .values(resolve_dates(record))
            )
    session.commit()
