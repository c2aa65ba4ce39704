"""One relation over every type of content that a moderator can hide."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    cast,
    exists,
    literal,
    null,
    or_,
    select,
    union_all,
)
from sqlmodel import Session, col, func

from portico.core.context import Context
from portico.core.tables import Visibility
from portico.events.models import Event
from portico.features.models import Feature
from portico.media.signatures import get_signed_url
from portico.messages.models import Message
from portico.moderation.schemas import ContentSummary, ContentType
from portico.venues.models import Venue, VenuePhoto

MAX_TEXT_LENGTH = 280

NO_IMAGE = cast(null(), Uuid)
COLUMN_NAMES = ("target_id", "venue_id", "visibility", "title", "text", "image_id")
COLUMNS_BY_TYPE: dict[ContentType, tuple[Any, ...]] = {
    ContentType.VENUE: (Venue.id, Venue.id, Venue.status, Venue.name, Venue.description, NO_IMAGE),
    ContentType.EVENT: (
        *(Event.id, Event.posted_by_venue_id, Event.visibility),
        *(Event.title, Event.description, Event.image_id),
    ),
    ContentType.PHOTO: (
        *(VenuePhoto.id, VenuePhoto.venue_id, VenuePhoto.status),
        *(null(), null(), VenuePhoto.image_id),
    ),
    ContentType.FEATURE: (
        *(Feature.id, Feature.venue_id, Feature.visibility),
        *(Feature.title, Feature.description, NO_IMAGE),
    ),
    ContentType.MESSAGE: (
        *(Message.id, Message.venue_id, Message.visibility),
        *(null(), Message.text, NO_IMAGE),
    ),
}


def select_content_of_type(content_type: ContentType) -> Select[*tuple[Any, ...]]:
    columns = zip(COLUMNS_BY_TYPE[content_type], COLUMN_NAMES, strict=True)
    return select(
        literal(content_type.value).label("target_type"),
        *(column.label(name) for column, name in columns),
    )


CONTENT = union_all(*map(select_content_of_type, ContentType)).subquery("content")
IS_CONTENT_VENUE = col(Venue.id) == CONTENT.c.venue_id
IS_HIDDEN = CONTENT.c.visibility == Visibility.HIDDEN


def list_content(
    session: Session, context: Context, condition: ColumnElement[bool]
) -> list[ContentSummary]:
    statement = (
        select(
            *CONTENT.c["target_type", "target_id", "venue_id", "title", "image_id"],
            func.left(CONTENT.c.text, MAX_TEXT_LENGTH).label("text"),
            col(Venue.name).label("venue_name"),
            col(Venue.town).label("venue_town"),
        )
        .join_from(CONTENT, Venue, IS_CONTENT_VENUE)
        .where(condition)
        .order_by(col(Venue.name), CONTENT.c.target_type, CONTENT.c.target_id)
    )
    return [
        ContentSummary(
            **row._asdict(), image_url=row.image_id and get_signed_url(context, row.image_id)
        )
        for row in session.connection().execute(statement)
    ]


def is_image_hidden(session: Session, image_id: UUID) -> bool:
    """An image is hidden with its photo or event, and with that row's venue."""
    is_hidden = or_(IS_HIDDEN, col(Venue.status) == Visibility.HIDDEN)
    has_hidden_row = exists().where(CONTENT.c.image_id == image_id, IS_CONTENT_VENUE, is_hidden)
    return bool(session.scalar(select(has_hidden_row)))
