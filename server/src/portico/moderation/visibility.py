from sqlmodel import Session, func, select

from portico.core.errors import ConflictError, NotFoundError
from portico.core.tables import Visibility
from portico.editor.venue_values import mark_fields_edited
from portico.events.models import Event
from portico.features.models import Feature
from portico.messages.models import Message
from portico.moderation.queues import acquire_moderation_lock
from portico.moderation.schemas import ContentTarget, ContentType
from portico.photos.schemas import MAX_PHOTO_COUNT
from portico.venues.models import Venue, VenuePhoto

MODELS_BY_TYPE: dict[ContentType, type[Venue | Event | VenuePhoto | Feature | Message]] = {
    ContentType.VENUE: Venue,
    ContentType.EVENT: Event,
    ContentType.PHOTO: VenuePhoto,
    ContentType.FEATURE: Feature,
    ContentType.MESSAGE: Message,
}


def enforce_visible_photo_limit(session: Session, photo: VenuePhoto) -> None:
    """A merge can leave a venue with more photos than it may show."""
    statement = select(func.count()).where(
        VenuePhoto.venue_id == photo.venue_id, VenuePhoto.status == Visibility.ACTIVE
    )
    if session.exec(statement).one() > MAX_PHOTO_COUNT:
        raise ConflictError(
            f"venue {photo.venue_id} already shows {MAX_PHOTO_COUNT} photos", code="limit_reached"
        )


def set_visibility(session: Session, *, target: ContentTarget, visibility: Visibility) -> None:
    """Hide or restore `target`, and commit the caller's pending changes with it."""
    acquire_moderation_lock(session)
    row = session.get(
        MODELS_BY_TYPE[target.target_type],
        target.target_id,
        with_for_update={"key_share": True},
        populate_existing=True,
    )
    match row:
        case Venue():
            row.status = visibility
            mark_fields_edited(row, {"status"})
        case VenuePhoto():
            row.status = visibility
            enforce_visible_photo_limit(session, row)
        case Event() | Feature() | Message():
            row.visibility = visibility
        case _:
            raise NotFoundError(f"{target.target_type} {target.target_id} does not exist")
    session.commit()
