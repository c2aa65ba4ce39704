"""The text of the share pages."""

from calendar import day_abbr
from datetime import date, timedelta

from portico.events.schemas import EventSummary
from portico.hours.interval_json import SUMMARY_DAY_COUNT
from portico.venues.enums import VenueType
from portico.venues.schemas import VenueSummary

VENUE_TYPE_LABELS = {
    VenueType.MUSEUM: "Museum",
    VenueType.GALLERY: "Gallery",
    VenueType.HISTORIC_HOUSE: "Historic house",
    VenueType.OTHER: "Place to visit",
}


def format_date(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b %Y}"


def format_week(venue: VenueSummary) -> list[tuple[str, list[str]]]:
    """Return each day's name and time ranges, from today. A closed day has no range."""
    week = []
    for offset in range(SUMMARY_DAY_COUNT):
        day = venue.intervals_start_date + timedelta(days=offset)
        intervals = [interval for interval in venue.opening_intervals if interval.date == day]
        time_ranges = [f"{interval.open}–{interval.close}" for interval in intervals]
        week.append((f"{day:%A}" if offset else "Today", time_ranges))
    return week


def format_event_dates(event: EventSummary) -> str:
    if event.start_date == event.end_date:
        return format_date(event.start_date)
    start_text = format_date(event.start_date).removesuffix(f" {event.end_date.year}")
    return f"{start_text} – {format_date(event.end_date)}"


def format_event_times(event: EventSummary) -> str:
    parts = [day_abbr[weekday] for weekday in event.weekdays or []]
    if event.daily_start and event.daily_end:
        parts.append(f"{event.daily_start}–{event.daily_end}")
    elif event.daily_start:
        parts.append(event.daily_start)
    return ", ".join(parts)
