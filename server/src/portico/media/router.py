from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from portico.core.dependencies import AppContext, DatabaseSession
from portico.core.errors import NotFoundError
from portico.media.renditions import Rendition
from portico.media.signatures import is_signature_valid
from portico.moderation.content import is_image_hidden

router = APIRouter(include_in_schema=False)


@router.get("/media/{image_id}/{rendition}.jpg")
def get_image(
    session: DatabaseSession,
    context: AppContext,
    image_id: UUID,
    rendition: Rendition,
    signature: str = "",
) -> FileResponse:
    path = context.media.get_path(image_id, rendition)
    is_signed = is_signature_valid(context.settings, image_id, signature)
    if not path.is_file() or (not is_signed and is_image_hidden(session, image_id)):
        raise NotFoundError(f"image {image_id} does not exist")
    cache_control = "private, no-store" if is_signed else "public, max-age=31536000, immutable"
    return FileResponse(path, headers={"Cache-Control": cache_control})
