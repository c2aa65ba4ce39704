import re
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, literal

from portico.core.errors import NotFoundError
from portico.media.renditions import Rendition, create_rendition, decode_image

JPEG_QUALITY = 82
IMAGE_URL_PATTERN = re.compile(r"/media/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/")


def parse_image_id(url: str) -> UUID:
    """Invert `MediaStore.get_url`."""
    match = IMAGE_URL_PATTERN.search(url)
    if match is None:
        raise NotFoundError("url does not name a stored image")
    return UUID(match[1])


@dataclass(frozen=True)
class MediaStore:
    """Stores each image as `<directory>/<image_id>/<rendition>.jpg`. Files never change.

    A caller keeps the files if its commit raises, because PostgreSQL may have completed it.
    """

    directory: Path
    public_base_url: str

    def save_image(self, file: BinaryIO) -> UUID:
        image = decode_image(file)
        with self._delete_on_error(uuid4()) as image_id:
            (self.directory / str(image_id)).mkdir(parents=True)
            for rendition in Rendition:
                create_rendition(image, rendition).save(
                    self.get_path(image_id, rendition), quality=JPEG_QUALITY, progressive=True
                )
        return image_id

    def copy_image(self, source_image_id: UUID) -> UUID:
        """Each row has its own files, so that deleting one row's image keeps the other's."""
        with self._delete_on_error(uuid4()) as image_id:
            shutil.copytree(self.directory / str(source_image_id), self.directory / str(image_id))
        return image_id

    @contextmanager
    def _delete_on_error(self, image_id: UUID) -> Iterator[UUID]:
        try:
            yield image_id
        except BaseException:
            self.delete_image(image_id)
            raise

    def delete_image(self, image_id: UUID) -> None:
        shutil.rmtree(self.directory / str(image_id), ignore_errors=True)

    def get_path(self, image_id: UUID, rendition: Rendition) -> Path:
        return self.directory / str(image_id) / f"{rendition}.jpg"

    def get_url(self, image_id: UUID, rendition: Rendition) -> str:
        return f"{self.public_base_url}/media/{image_id}/{rendition}.jpg"

    def build_url_expression(
        self, image_id: SQLColumnExpression[UUID | None], rendition: Rendition
    ) -> ColumnElement[str]:
        """Return the SQL form of `get_url`, which is NULL where `image_id` is."""
        prefix = literal(f"{self.public_base_url}/media/")
        return prefix + cast(image_id, Text) + f"/{rendition}.jpg"
