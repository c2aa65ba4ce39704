"""Gives the surviving venue those details and hours of its duplicate that outrank its own."""

from sqlmodel import Session

from portico.editor.venue_values import MISSING_VALUES, mark_fields_edited, update_venue_row
from portico.hours.models import VenueHours
from portico.hours.service import refresh_opening_intervals
from portico.venues.models import Venue

OPTIONAL_FIELD_NAMES = (
    *("description", "website", "address", "postcode", "admission", "price_note"),
    *("step_free", "accessible_toilet", "hearing_loop", "blue_badge_parking"),
)


def is_duplicate_value_preferred(field_name: str, *, duplicate: Venue, survivor: Venue) -> bool:
    """An entered value outranks an imported one, which outranks a missing one."""
    if field_name in survivor.edited_fields or getattr(duplicate, field_name) in MISSING_VALUES:
        return False
    return field_name in duplicate.edited_fields or getattr(survivor, field_name) in MISSING_VALUES


def merge_details(session: Session, *, duplicate: Venue, survivor: Venue) -> None:
    values = {
        name: getattr(duplicate, name)
        for name in OPTIONAL_FIELD_NAMES
        if is_duplicate_value_preferred(name, duplicate=duplicate, survivor=survivor)
    }
    update_venue_row(session, survivor, values)
    # Imported values stay unmarked, so that later imports update them.
    mark_fields_edited(survivor, values.keys() & duplicate.edited_fields)


def rank_hours(hours: VenueHours | None) -> tuple[bool, ...]:
    """Entered hours outrank imported ones, which outrank a note, which outranks no row."""
    return () if hours is None else (hours.rules is not None, hours.is_known)


def merge_hours(session: Session, *, duplicate: Venue, survivor: Venue) -> None:
    candidates = [session.get(VenueHours, venue.id) for venue in (survivor, duplicate)]
    hours = max(candidates, key=rank_hours)
    if hours is None or hours.venue_id == survivor.id:
        return
    session.merge(VenueHours.model_validate(hours.model_dump() | {"venue_id": survivor.id}))
    refresh_opening_intervals(session, [survivor.id])
    survivor.version += 1
    if hours.rules is not None:
        mark_fields_edited(survivor, {"hours"})
