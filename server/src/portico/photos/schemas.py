from uuid import UUID

from pydantic import Field

from portico.core.schemas import ApiModel, ItemList, RequestModel
from portico.core.tables import Visibility

MAX_PHOTO_COUNT = 12
# A merge of two venues keeps the photos beyond `MAX_PHOTO_COUNT` as hidden ones.
MAX_ORDERED_PHOTO_COUNT = 100


class EditorPhoto(ApiModel):
    id: UUID
    url: str
    thumbnail_url: str
    visibility: Visibility
    is_cover: bool
    """True for the first photo that is not hidden."""


class EditorPhotoList(ItemList[EditorPhoto]):
    pass


class PhotoOrder(RequestModel):
    photo_ids: list[UUID] = Field(min_length=1, max_length=MAX_ORDERED_PHOTO_COUNT)
    """These come first. Any other photo, such as a colleague's new one, follows in its order."""
