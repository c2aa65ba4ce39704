"""A cursor names the last item of a page: `<microseconds since the epoch>_<id in hex>`."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

CURSOR_PATTERN = r"^[0-9]{1,16}_[0-9a-f]{32}$"
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


def encode_cursor(created_at: datetime, item_id: UUID) -> str:
    return f"{(created_at - EPOCH) // MICROSECOND}_{item_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, item_id = cursor.split("_")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(item_id)
