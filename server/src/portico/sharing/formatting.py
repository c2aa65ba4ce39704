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


def format_time(time_of_day: str) -> str:
    """Convert "16:30" to "4.30pm", as the app does."""
    if time_of_day in ("00:00", "24:00"):
        return "midnight"
    hour, minute = map(int, time_of_day.split(":"))
    minute_text = f".{minute:02}" if minute else ""
    return f"{hour % 12 or 12}{minute_text}{'am' if hour < 12 else 'pm'}"


def format_time_range(start: str, end: str) -> str:
    if (start, end) == ("00:00", "24:00"):
        return "24 hours"
    return f"{format_time(start)} – {format_time(end)}"


def format_week(venue: VenueSummary) -> list[tuple[str, list[str]]]:
    """Return each day's name and time ranges, from today. A closed day has no range."""
    week = []
    for offset in range(SUMMARY_DAY_COUNT):
        day = venue.intervals_start_date + timedelta(days=offset)
        intervals = [interval for interval in venue.opening_intervals if interval.date == day]
        time_ranges = [format_time_range(interval.open, interval.close) for interval in intervals]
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
        parts.append(format_time_range(event.daily_start, event.daily_end))
    elif event.daily_start:
        parts.append(format_time(event.daily_start))
    return ", ".join(parts)
