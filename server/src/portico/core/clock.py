from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

UK_TIME_ZONE = ZoneInfo("Europe/London")


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def get_uk_now() -> datetime:
    return datetime.now(UK_TIME_ZONE)


def get_uk_today() -> date:
    return get_uk_now().date()


def get_uk_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, UK_TIME_ZONE)
