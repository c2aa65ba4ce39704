from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from portico.core.dependencies import Media
from portico.core.errors import NotFoundError
from portico.media.renditions import Rendition

router = APIRouter(include_in_schema=False)


@router.get("/media/{image_id}/{rendition}.jpg")
def get_image(media: Media, image_id: UUID, rendition: Rendition) -> FileResponse:
    path = media.get_path(image_id, rendition)
    if not path.is_file():
        raise NotFoundError(f"image {image_id} does not exist")
    return FileResponse(path, headers={"Cache-Control": "public, max-age=31536000, immutable"})
