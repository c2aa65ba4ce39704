from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID

from sqlmodel import Session, col, select

from portico.core.context import Context
from portico.core.tables import Visibility
from portico.editor.writes import enforce_item_limit, find_retried_row, lock_row, lock_venue_item
from portico.media.renditions import Rendition
from portico.media.signatures import get_signed_url
from portico.media.store import MediaStore
from portico.photos.schemas import MAX_PHOTO_COUNT, EditorPhoto
from portico.venues.models import Venue, VenuePhoto


def list_photos(session: Session, venue_id: UUID) -> Sequence[VenuePhoto]:
    statement = select(VenuePhoto).where(VenuePhoto.venue_id == venue_id)
    return session.exec(statement.order_by(col(VenuePhoto.sort_index))).all()


def build_editor_photos(
    context: Context, venue: Venue, photos: Sequence[VenuePhoto]
) -> list[EditorPhoto]:
    def get_url(photo: VenuePhoto, rendition: Rendition) -> str:
        if Visibility.HIDDEN in (photo.status, venue.status):
            return get_signed_url(context, photo.image_id, rendition)
        return context.media.get_url(photo.image_id, rendition)

    cover = next((photo for photo in photos if photo.status == Visibility.ACTIVE), None)
    return [
        EditorPhoto(
            id=photo.id,
            url=get_url(photo, Rendition.HERO),
            thumbnail_url=get_url(photo, Rendition.ROW),
            visibility=photo.status,
            is_cover=photo is cover,
        )
        for photo in photos
    ]


def add_photo(
    session: Session, context: Context, *, venue: Venue, photo_id: UUID, file: BinaryIO
) -> EditorPhoto:
    """Hidden photos count towards the limit, since a moderator can restore them."""
    lock_row(session, venue)
    photos = list(list_photos(session, venue.id))
    if find_retried_row(session, VenuePhoto, photo_id, scope={"venue_id": venue.id}) is None:
        enforce_item_limit(
            session, VenuePhoto, venue=venue, max_count=MAX_PHOTO_COUNT, added_count=1
        )
        sort_index = photos[-1].sort_index + 1 if photos else 0
        image_id = context.media.save_image(file)
        photo = VenuePhoto(id=photo_id, venue_id=venue.id, image_id=image_id, sort_index=sort_index)
        session.add(photo)
        session.commit()
        photos.append(photo)
    return next(item for item in build_editor_photos(context, venue, photos) if item.id == photo_id)


def reorder_photos(
    session: Session, *, venue: Venue, photo_ids: Sequence[UUID]
) -> list[VenuePhoto]:
    lock_row(session, venue)
    indexes = {photo_id: index for index, photo_id in enumerate(photo_ids)}
    photos = sorted(
        list_photos(session, venue.id), key=lambda photo: indexes.get(photo.id, len(photo_ids))
    )
    for sort_index, photo in enumerate(photos):
        photo.sort_index = sort_index
    session.commit()
    return photos


def delete_photo(session: Session, media: MediaStore, *, venue: Venue, photo_id: UUID) -> None:
    photo = lock_venue_item(session, VenuePhoto, venue=venue, item_id=photo_id)
    session.delete(photo)
    session.commit()
    media.delete_image(photo.image_id)
