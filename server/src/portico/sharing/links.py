from uuid import UUID

from portico.core.settings import Settings
from portico.venues.enums import Subject


def get_venue_url(settings: Settings, venue_id: UUID) -> str:
    return f"{settings.public_base_url}/v/{venue_id}"


def get_event_url(settings: Settings, event_id: UUID) -> str:
    return f"{settings.public_base_url}/e/{event_id}"


def get_cover_url(settings: Settings, subject: Subject) -> str:
    return f"{settings.public_base_url}/covers/{subject}.png"
