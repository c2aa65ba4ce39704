"""Fills the surviving venue's missing details and hours from its duplicate."""

from sqlmodel import Session

from portico.editor.service import apply_venue_values, mark_fields_edited
from portico.hours.models import VenueHours
from portico.hours.service import refresh_opening_intervals
from portico.venues.models import Venue

OPTIONAL_FIELD_NAMES = (
    *("description", "website", "address", "postcode", "admission", "price_note"),
    *("step_free", "accessible_toilet", "hearing_loop", "blue_badge_parking"),
)
MISSING_VALUES = (None, "", "unknown")


def merge_details(session: Session, *, duplicate: Venue, survivor: Venue) -> None:
    values = {
        name: getattr(duplicate, name)
        for name in OPTIONAL_FIELD_NAMES
        if getattr(survivor, name) in MISSING_VALUES
    }
    apply_venue_values(session, survivor, values)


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
