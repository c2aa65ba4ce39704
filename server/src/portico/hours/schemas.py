import datetime as dt

from portico.core.schemas import ApiModel, TimeOfDay
from portico.hours.models import HoursSource
from portico.hours.rules import OpeningRules


class OpeningIntervalResponse(ApiModel):
    date: dt.date
    open: TimeOfDay
    close: TimeOfDay


class HoursDetails(ApiModel):
    source: HoursSource
    updated_at: dt.datetime
    note: str | None
    last_entry_minutes: int | None


class VenueHoursResponse(ApiModel):
    opening_rules: OpeningRules | None
    """Null until an owner or a moderator has entered hours."""
    imported_rules: OpeningRules | None
    """Imported hours as rules. Null for other hours, and for those that rules cannot hold."""
