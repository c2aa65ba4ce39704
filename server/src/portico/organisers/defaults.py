"""A venue's default organiser is the one that has the venue's name."""

from sqlmodel import Session, col, select

from portico.editor.writes import update_row
from portico.organisers.models import Organiser
from portico.venues.models import Venue

OrganiserValues = dict[str, str | None]


def get_default_organiser_values(venue: Venue) -> OrganiserValues:
    return {"name": venue.name, "about": venue.description, "website": venue.website}


def find_organiser(session: Session, venue: Venue, name: str | None) -> Organiser | None:
    return session.exec(
        select(Organiser)
        .where(Organiser.venue_id == venue.id, Organiser.name == name)
        .order_by(col(Organiser.created_at))
    ).first()


def get_or_create_default_organiser(session: Session, venue: Venue) -> Organiser:
    """The caller holds the lock on `venue`."""
    organiser = find_organiser(session, venue, venue.name)
    if organiser is None:
        organiser = Organiser.model_validate(
            get_default_organiser_values(venue), update={"venue_id": venue.id}
        )
        session.add(organiser)
        session.flush()
    return organiser


def sync_default_organiser(
    session: Session, venue: Venue, *, previous_values: OrganiserValues
) -> None:
    """Copy an edit of `venue` to its default organiser, except to fields edited separately."""
    if organiser := find_organiser(session, venue, previous_values["name"]):
        values = {
            name: value
            for name, value in get_default_organiser_values(venue).items()
            if getattr(organiser, name) == previous_values[name]
        }
        update_row(organiser, values)
