"""Changes to a venue's columns, shared by the editor, merges and imports."""

from collections.abc import Mapping
from typing import Any

from sqlmodel import Session

from portico.core.clock import get_utc_now
from portico.editor.writes import update_row
from portico.organisers.defaults import get_default_organiser_values, sync_default_organiser
from portico.venues.models import Venue

MISSING_VALUES = (None, "", "unknown")


def mark_fields_edited(venue: Venue, field_names: set[str]) -> None:
    """Exclude `field_names` from later imports."""
    venue.edited_fields = sorted({*venue.edited_fields, *field_names})
    venue.updated_at = get_utc_now()


def update_venue_row(
    session: Session, venue: Venue, values: Mapping[str, Any], expected_version: int | None = None
) -> set[str]:
    """Apply `values` to the locked `venue`, and return the names of those that differed."""
    previous_organiser_values = get_default_organiser_values(venue)
    changed_names = update_row(venue, values, expected_version)
    if changed_names:
        venue.updated_at = get_utc_now()
        sync_default_organiser(session, venue, previous_values=previous_organiser_values)
    return changed_names
