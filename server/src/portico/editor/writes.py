"""Idempotent creation and version-checked updates, in the caller's transaction.

A write that takes several locks takes the venue's first.
"""

from collections.abc import Mapping
from typing import Any, TypeVar
from uuid import UUID

from sqlmodel import Session, col, func, select

from portico.core.database import acquire_advisory_lock
from portico.core.errors import ConflictError, NotFoundError
from portico.core.tables import Entity
from portico.events.models import Event
from portico.features.models import Feature
from portico.organisers.models import Organiser
from portico.venues.models import Venue, VenuePhoto

VersionedRow = Venue | Event | Feature | Organiser
VenueItem = Feature | Organiser | VenuePhoto

EntityT = TypeVar("EntityT", bound=Entity)
VersionedRowT = TypeVar("VersionedRowT", Venue, Event, Feature, Organiser)
VenueItemT = TypeVar("VenueItemT", bound=VenueItem)


def lock_row(session: Session, row: Entity) -> None:
    """Block other writers of `row` until the transaction ends, and reload it."""
    model = type(row)
    # FOR NO KEY UPDATE, which does not block inserts that refer to the row.
    if not session.get(model, row.id, with_for_update={"key_share": True}, populate_existing=True):
        raise NotFoundError(f"{model.__name__} {row.id} does not exist")


def lock_venue_item(
    session: Session, model: type[VenueItemT], *, venue: Venue, item_id: UUID
) -> VenueItemT:
    """Lock `venue`, which guards its features, organisers and photos, and return one of them."""
    lock_row(session, venue)
    item = session.get(model, item_id, populate_existing=True)
    if item is None or item.venue_id != venue.id:
        raise NotFoundError(f"venue {venue.id} has no {model.__name__} {item_id}")
    return item


def increment_version(row: VersionedRow, expected_version: int | None) -> None:
    """The caller holds the lock that guards `row`."""
    if expected_version not in (None, row.version):
        raise ConflictError(
            f"expectedVersion is {expected_version}, but the stored version is {row.version}",
            code="version_conflict",
        )
    row.version += 1


def update_row(
    row: VersionedRow, values: Mapping[str, Any], expected_version: int | None = None
) -> set[str]:
    """Apply `values` to the locked `row`, and return the names of those that differed.

    An update that changes nothing, such as a retry, is not a version conflict.
    """
    changes = {name: value for name, value in values.items() if getattr(row, name) != value}
    if changes:
        increment_version(row, expected_version)
        row.sqlmodel_update(changes)
    return set(changes)


def find_retried_row(
    session: Session, model: type[EntityT], row_id: UUID, *, scope: Mapping[str, UUID]
) -> EntityT | None:
    """Return the locked row that an earlier attempt created with the client's `row_id`.

    `scope` holds the column values that identify the caller. A row with others is a conflict.
    """
    # A row that does not exist yet cannot be locked, so concurrent attempts queue on its id.
    acquire_advisory_lock(session, str(row_id))
    row = session.get(model, row_id)
    if row is None:
        return None
    if any(getattr(row, name) != value for name, value in scope.items()):
        raise ConflictError(f"id {row_id} belongs to another caller's {model.__name__}")
    lock_row(session, row)
    return row


def upsert_row(
    session: Session,
    model: type[VersionedRowT],
    row_id: UUID,
    *,
    scope: Mapping[str, UUID],
    values: Mapping[str, Any],
) -> tuple[VersionedRowT, bool]:
    """Create a row, or apply the caller's edited retry. Return it, and whether it is new."""
    if row := find_retried_row(session, model, row_id, scope=scope):
        update_row(row, values)
        return row, False
    new_row = model.model_validate({"id": row_id, **scope, **values})
    session.add(new_row)
    return new_row, True


def enforce_item_limit(
    session: Session, model: type[VenueItem], *, venue: Venue, max_count: int, added_count: int = 0
) -> None:
    """Refuse a write after which the locked `venue` would have over `max_count` of `model`."""
    row_count = session.exec(select(func.count()).where(col(model.venue_id) == venue.id)).one()
    if row_count + added_count > max_count:
        raise ConflictError(
            f"venue {venue.id} can have at most {max_count} of {model.__name__}",
            code="limit_reached",
        )
