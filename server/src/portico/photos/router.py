from http import HTTPStatus
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query

from portico.core.dependencies import AppContext, DatabaseSession, Media
from portico.editor.uploads import UploadedFile, UploadRoute
from portico.photos import service
from portico.photos.schemas import EditorPhoto, EditorPhotoList, PhotoOrder
from portico.venues.access import EditableVenue

router = APIRouter(tags=["photos"])


def upload_venue_photo(
    session: DatabaseSession,
    context: AppContext,
    venue: EditableVenue,
    file: UploadedFile,
    photo_id: Annotated[UUID | None, Query(alias="id")] = None,
) -> EditorPhoto:
    """Append a photo. `id` makes a retry idempotent. A 13th photo: 409, code `limit_reached`."""
    return service.add_photo(session, context, venue=venue, photo_id=photo_id or uuid4(), file=file)


router.add_api_route(
    "/venues/{venue_id}/photos",
    upload_venue_photo,
    methods=["POST"],
    status_code=HTTPStatus.CREATED,
    route_class_override=UploadRoute,
)


@router.put("/venues/{venue_id}/photos/order")
def reorder_venue_photos(
    session: DatabaseSession, context: AppContext, venue: EditableVenue, body: PhotoOrder
) -> EditorPhotoList:
    photos = service.reorder_photos(session, venue=venue, photo_ids=body.photo_ids)
    return EditorPhotoList(items=service.build_editor_photos(context, venue, photos))


@router.delete("/venues/{venue_id}/photos/{photo_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_venue_photo(
    session: DatabaseSession, media: Media, venue: EditableVenue, photo_id: UUID
) -> None:
    service.delete_photo(session, media, venue=venue, photo_id=photo_id)
