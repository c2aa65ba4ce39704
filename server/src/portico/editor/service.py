"""Edits of a venue's details and hours. Each commits the caller's pending changes with its own."""

from collections.abc import Mapping
from typing import Any

from sqlmodel import Session

from portico.accounts.models import User
from portico.core.errors import ServiceUnavailableError
from portico.core.geography import Nation, Point
from portico.editor.fields import InvalidFieldError
from portico.editor.hours import get_entered_rules
from portico.editor.schemas import VenueCreate, VenueUpdate
from portico.editor.venue_values import mark_fields_edited, update_venue_row
from portico.editor.writes import find_retried_row, increment_version, lock_row
from portico.hours.models import HoursSource, VenueHours
from portico.hours.rules import OpeningRules
from portico.hours.service import refresh_opening_intervals, set_opening_rules
from portico.places.boundary import require_uk_point
from portico.places.nearest import find_settlement
from portico.venues.access import is_venue_owner
from portico.venues.models import Venue

POINT_FIELD_NAMES = {"lat", "lng"}


def resolve_nation(session: Session, point: Point) -> Nation:
    require_uk_point(session, point)
    settlement = find_settlement(session, point)
    if settlement is None:
        raise ServiceUnavailableError("the gazetteer is empty: run `portico import-datasets`")
    return settlement.nation


def apply_entered_values(
    session: Session, venue: Venue, values: Mapping[str, Any], expected_version: int | None = None
) -> None:
    changed_names = update_venue_row(session, venue, values, expected_version)
    if changed_names & POINT_FIELD_NAMES:
        # An import must not combine its latitude or its nation with an edited longitude.
        changed_names |= {*POINT_FIELD_NAMES, "nation"}
        venue.nation = resolve_nation(session, Point(venue.lat, venue.lng))
        # Bank holidays differ by nation.
        refresh_opening_intervals(session, [venue.id])
    if changed_names:
        mark_fields_edited(venue, changed_names)


def create_venue(session: Session, *, moderator: User, body: VenueCreate) -> Venue:
    values = body.model_dump(by_alias=False)
    scope = {"created_by_user_id": moderator.id}
    venue = find_retried_row(session, Venue, body.id, scope=scope)
    if venue is None:
        nation = resolve_nation(session, Point(body.lat, body.lng))
        venue = Venue.model_validate({**values, **scope, "nation": nation})
        session.add(venue)
        mark_fields_edited(
            venue, set(body.model_dump(exclude={"id"}, exclude_defaults=True, by_alias=False))
        )
    else:
        apply_entered_values(session, venue, values)
    session.commit()
    return venue


def update_venue(session: Session, *, venue: Venue, body: VenueUpdate) -> None:
    values = body.get_values(VenueCreate)
    if len(POINT_FIELD_NAMES & values.keys()) == 1:
        raise InvalidFieldError(
            "lat",
            "and lng must be sent together",
            user_message="Enter a postcode, or move the pin.",
        )
    lock_row(session, venue)
    apply_entered_values(session, venue, values, body.expected_version)
    session.commit()


def update_venue_hours(
    session: Session,
    *,
    venue: Venue,
    user: User,
    rules: OpeningRules,
    expected_version: int | None = None,
) -> None:
    """Saving unchanged `rules` confirms them: it renews their date, and keeps the version."""
    lock_row(session, venue)
    stored_rules = get_entered_rules(session.get(VenueHours, venue.id))
    if stored_rules is None or stored_rules.model_dump() != rules.model_dump():
        increment_version(venue, expected_version)
    is_owner = is_venue_owner(session, venue_id=venue.id, user_id=user.id)
    source = HoursSource.OWNER if is_owner else HoursSource.MODERATOR
    set_opening_rules(session, venue_id=venue.id, rules=rules, source=source)
    mark_fields_edited(venue, {"hours"})
    session.commit()
