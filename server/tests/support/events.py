from datetime import date

from portico.events.models import Event
from portico.organisers.models import Organiser
from tests.support.factories import insert_row


def create_organiser(session, venue, name="Test Society", **overrides):
    return insert_row(session, Organiser(venue_id=venue.id, name=name, **overrides))


def create_event(session, venue, title="Test Event", **overrides):
    """Insert an event that `venue` posts. It is held there, unless `overrides` has `lat`."""
    defaults = {
        "posted_by_venue_id": venue.id,
        "venue_id": None if "lat" in overrides else venue.id,
        "organiser_id": overrides.get("organiser_id") or create_organiser(session, venue).id,
        "start_date": min(date(2027, 1, 20), overrides.get("end_date", date.max)),
        "end_date": max(date(2027, 1, 27), overrides.get("start_date", date.min)),
    }
    return insert_row(session, Event(title=title, **defaults | overrides))
