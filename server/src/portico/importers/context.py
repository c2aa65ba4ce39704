"""What every importer receives and returns."""

import csv
import hashlib
import zlib
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from typing import BinaryIO
from zipfile import BadZipFile

from pydantic import ValidationError
from rich.progress import Progress
from sqlmodel import Session

from portico.core.table_sync import RowCounts
from portico.importers.models import ImportedFile

MAX_SHRINK_RATIO = 0.05


class DatasetError(Exception):
    """Stops an import. Its text is one line for the operator."""


class FormatError(Exception):
    """Raised while a file is open. `ImportContext.open_file` adds the file's path."""


@dataclass
class ImportResult:
    label: str
    row_counts: RowCounts
    skip_counts: Counter[str] = field(default_factory=Counter)
    """The number of skipped records, by reason."""


def describe_validation_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    message = detail["msg"].removeprefix("Value error, ")
    if not detail["loc"]:
        return message
    location = ".".join(map(str, detail["loc"]))
    value = f" is {detail['input'][:60]!r}" if isinstance(detail["input"], str) else ""
    return f"{location}{value}: {message}"


@dataclass
class ImportContext:
    session: Session
    directory: Path
    progress: Progress
    allow_shrink: bool = False

    @contextmanager
    def open_file(self, file_name: str) -> Iterator[BinaryIO]:
        """Open a file with a progress bar, and convert failures to read it into `DatasetError`."""
        path = self.directory / file_name
        task_id = self.progress.add_task(f"  {file_name}")
        try:
            with self.progress.open(path, "rb", task_id=task_id) as file:
                yield file
        except (BadZipFile, EOFError, zlib.error) as error:
            raise DatasetError(f"{path}: truncated or not an archive ({error})") from error
        except OSError as error:
            raise DatasetError(f"{path}: {error.strerror or error}") from error
        except UnicodeDecodeError as error:
            raise DatasetError(f"{path}: the encoding is not UTF-8; save it as UTF-8") from error
        except ValidationError as error:
            raise DatasetError(f"{path}: {describe_validation_error(error)}") from error
        except (FormatError, csv.Error) as error:
            raise DatasetError(f"{path}: {error}") from error
        finally:
            self.progress.remove_task(task_id)

    def compute_sha256(self, file_name: str) -> str:
        with self.open_file(file_name) as file:
            return hashlib.sha256(file.read()).hexdigest()

    def is_file_unchanged(self, file_name: str) -> bool:
        previous = self.session.get(ImportedFile, file_name)
        return previous is not None and previous.sha256 == self.compute_sha256(file_name)

    def register_file(self, file_name: str, record_count: int) -> None:
        """Record the file's size. A file cut at a line end is detectable only by its shrinkage."""
        path = self.directory / file_name
        if record_count == 0:
            raise DatasetError(f"{path}: holds no usable record")
        previous = None if self.allow_shrink else self.session.get(ImportedFile, file_name)
        if previous and record_count < previous.record_count * (1 - MAX_SHRINK_RATIO):
            raise DatasetError(
                f"{path}: has {record_count:,} records, but had {previous.record_count:,} at the"
                " last import; if it is not truncated, pass --allow-shrink"
            )
        sha256 = self.compute_sha256(file_name)
        self.session.merge(
            ImportedFile(file_name=file_name, record_count=record_count, sha256=sha256)
        )
