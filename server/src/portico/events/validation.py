"""Checks the rules that span an event's fields, and converts the fields to column values."""

from typing import Any
from uuid import UUID

from sqlmodel import Session

from portico.core.geography import Point
from portico.editor.fields import InvalidFieldError, validate_date_order
from portico.events.schemas import EventFields
from portico.organisers.defaults import get_or_create_default_organiser
from portico.organisers.models import Organiser
from portico.places.boundary import require_uk_point
from portico.venues.models import Venue

DAYS_PER_WEEK = 7


def validate_daily_times(daily_start: str | None, daily_end: str | None) -> None:
    if daily_start == "24:00" or (daily_end and not daily_start):
        raise InvalidFieldError(
            "dailyStart",
            f"must be a time before 24:00, got {daily_start}",
            user_message="Enter a start time.",
        )
    if daily_start and daily_end and daily_end <= daily_start:
        raise InvalidFieldError(
            "dailyEnd",
            f"{daily_end} is not after dailyStart {daily_start}",
            user_message="The end time must be after the start time.",
        )


def resolve_weekdays(fields: EventFields) -> list[int] | None:
    if fields.weekdays is None:
        return None
    weekdays = sorted(set(fields.weekdays))
    last_day_offset = (fields.end_date - fields.start_date).days
    for weekday in weekdays:
        if (weekday - fields.start_date.weekday()) % DAYS_PER_WEEK > last_day_offset:
            raise InvalidFieldError(
                "weekdays",
                f"has {weekday}, which does not occur from startDate to endDate",
                user_message="Choose only days that fall between the start and end dates.",
            )
    return weekdays if len(weekdays) < DAYS_PER_WEEK else None


def resolve_location(session: Session, venue: Venue, fields: EventFields) -> dict[str, Any]:
    location = (fields.location_text, fields.lat, fields.lng)
    # Responses give the venue's name and point for an event held there; a form may return them.
    if location in ((None, None, None), (venue.name, venue.lat, venue.lng)):
        return {"venue_id": venue.id, "location_text": None, "lat": None, "lng": None}
    if fields.location_text is None:
        raise InvalidFieldError(
            "locationText", "is required with lat and lng", user_message="Say where the event is."
        )
    if fields.lat is None or fields.lng is None:
        raise InvalidFieldError(
            "lat",
            "and lng are required with locationText",
            user_message="Enter a postcode, or move the pin.",
        )
    require_uk_point(session, Point(fields.lat, fields.lng))
    return {"venue_id": None}


def resolve_organiser_id(session: Session, venue: Venue, organiser_id: UUID | None) -> UUID:
    if organiser_id is None:
        return get_or_create_default_organiser(session, venue).id
    organiser = session.get(Organiser, organiser_id)
    if organiser is None or organiser.venue_id != venue.id:
        raise InvalidFieldError(
            "organiserId",
            f"{organiser_id} is not an organiser of venue {venue.id}",
            user_message="Choose one of this venue’s organisers.",
        )
    return organiser_id


def resolve_event_values(session: Session, venue: Venue, fields: EventFields) -> dict[str, Any]:
    """The caller holds the lock on `venue`, so the organiser cannot be deleted meanwhile."""
    validate_date_order(fields.start_date, fields.end_date)
    validate_daily_times(fields.daily_start, fields.daily_end)
    return {
        **fields.model_dump(include=set(EventFields.model_fields), by_alias=False),
        "weekdays": resolve_weekdays(fields),
        **resolve_location(session, venue, fields),
        "organiser_id": resolve_organiser_id(session, venue, fields.organiser_id),
    }
