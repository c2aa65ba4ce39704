import json
from pathlib import Path
from typing import Any
from uuid import UUID

from dev.settings import DEMO_DIRECTORY
from portico.core.errors import ConfigurationError
from portico.media.store import MediaStore

IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}


def read_demo_records(file_name: str) -> list[dict[str, Any]]:
    records: list[dict[str, Any]] = json.loads((DEMO_DIRECTORY / file_name).read_bytes())
    return records


class DemoImages:
    """Stores the images that the demo files name.

    A name that `image_directory` lacks takes that directory's next file, so any set of
    photographs can replace the illustrations.
    """

    def __init__(self, media: MediaStore, image_directory: Path) -> None:
        self._media = media
        self._directory = image_directory
        self._paths = sorted(
            path for path in image_directory.glob("*") if path.suffix.lower() in IMAGE_SUFFIXES
        )
        self._substitution_count = 0
        if not self._paths:
            raise ConfigurationError(f"DEMO_IMAGE_DIRECTORY ({image_directory}) holds no image.")

    def save_image(self, file_name: str) -> UUID:
        path = self._directory / file_name
        if path not in self._paths:
            path = self._paths[self._substitution_count % len(self._paths)]
            self._substitution_count += 1
        with path.open("rb") as file:
            return self._media.save_image(file)
