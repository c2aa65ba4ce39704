import datetime as dt

from portico.core.schemas import ApiModel, TimeOfDay
from portico.hours.models import HoursSource


class OpeningIntervalResponse(ApiModel):
    date: dt.date
    open: TimeOfDay
    close: TimeOfDay


class HoursDetails(ApiModel):
    source: HoursSource
    updated_at: dt.datetime
    note: str | None
    last_entry_minutes: int | None
