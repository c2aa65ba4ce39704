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
    conflicts: list[str] = field(default_factory=list)
    """One line for each disagreement between sources, for a moderator to resolve."""


def describe_validation_error(error: ValidationError) -> str:
    detail = error.errors()[0]
    message = detail["msg"].removeprefix("Value error, ")
    if not detail["loc"]:
        return message
    location = ".".join(map(str, detail["loc"]))
    value = f" is {detail['input'][:60]!r}" if isinstance(detail["input"], str) else ""
    return f"{location}{value}: {message}"


@contextmanager
def convert_read_errors(location: Path | str) -> Iterator[None]:
    """Convert a failure to read the file or URL `location` into a `DatasetError`."""
    try:
        yield
    except (BadZipFile, EOFError, zlib.error) as error:
        raise DatasetError(f"{location}: truncated or not an archive ({error})") from error
    except OSError as error:
        raise DatasetError(f"{location}: {error.strerror or error}") from error
    except UnicodeDecodeError as error:
        raise DatasetError(f"{location}: the encoding is not UTF-8; save it as UTF-8") from error
    except ValidationError as error:
        raise DatasetError(f"{location}: {describe_validation_error(error)}") from error
    except (FormatError, csv.Error) as error:
        raise DatasetError(f"{location}: {error}") from error


def check_record_count(location: Path | str, record_count: int, previous_count: int) -> None:
    """A file cut at a line end is detectable only by its shrinkage."""
    if record_count == 0:
        raise DatasetError(f"{location}: holds no usable record")
    if record_count < previous_count * (1 - MAX_SHRINK_RATIO):
        raise DatasetError(
            f"{location}: has {record_count:,} records, but had {previous_count:,} before;"
            " if it is not truncated, pass --allow-shrink"
        )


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
            with convert_read_errors(path), self.progress.open(path, "rb", task_id=task_id) as file:
                yield file
        finally:
            self.progress.remove_task(task_id)

    def compute_sha256(self, file_name: str) -> str:
        with self.open_file(file_name) as file:
            return hashlib.sha256(file.read()).hexdigest()

    def is_file_unchanged(self, file_name: str) -> bool:
        previous = self.session.get(ImportedFile, file_name)
        return previous is not None and previous.sha256 == self.compute_sha256(file_name)

    def register_file(self, file_name: str, record_count: int) -> None:
        previous = None if self.allow_shrink else self.session.get(ImportedFile, file_name)
        previous_count = previous.record_count if previous else 0
        check_record_count(self.directory / file_name, record_count, previous_count)
        sha256 = self.compute_sha256(file_name)
        self.session.merge(
            ImportedFile(file_name=file_name, record_count=record_count, sha256=sha256)
        )
