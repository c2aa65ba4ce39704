"""Downloads datasets one at a time, within the publishers' usage rules."""

import time
from collections.abc import Callable
from email.utils import parsedate_to_datetime
from importlib.metadata import version
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from portico.core.clock import get_utc_now
from portico.importers.context import DatasetError, check_record_count, convert_read_errors
from portico.importers.publishers import OVERPASS_TIMEOUT_SECONDS, Publication

MAX_ATTEMPT_COUNT = 3
# Overpass answers 429 to a client without a free slot, and 504 when it is overloaded.
RETRYABLE_STATUS_CODES = {429, 502, 503, 504}
DEFAULT_RETRY_SECONDS = 30
MAX_RETRY_SECONDS = 300
MAX_FILE_BYTES = 200_000_000
REQUEST_TIMEOUT = httpx.Timeout(OVERPASS_TIMEOUT_SECONDS + 60, connect=10)


def create_download_client(contact: str) -> httpx.Client:
    """Wikimedia blocks a User-Agent that lacks the client's name and its operator's contact."""
    user_agent = f"PorticoImportBot/{version('portico')} ({contact}) httpx/{httpx.__version__}"
    return httpx.Client(
        headers={"User-Agent": user_agent}, timeout=REQUEST_TIMEOUT, follow_redirects=True
    )


def get_retry_seconds(response: httpx.Response) -> float:
    """Read Retry-After, which is a number of seconds or a date."""
    value = response.headers.get("Retry-After", "")
    if value.isdecimal():
        return int(value)
    try:
        return max(0, parsedate_to_datetime(value).timestamp() - get_utc_now().timestamp())
    except ValueError:
        return DEFAULT_RETRY_SECONDS


def stream_to_file(client: httpx.Client, publication: Publication, path: Path) -> None:
    method = "POST" if publication.form else "GET"
    headers = {"Accept": publication.media_type}
    with (
        client.stream(method, publication.url, data=publication.form, headers=headers) as response,
        path.open("wb") as file,
    ):
        for chunk in response.raise_for_status().iter_bytes():
            file.write(chunk)
            if file.tell() > MAX_FILE_BYTES:
                raise DatasetError(f"{publication.url}: exceeds {MAX_FILE_BYTES:,} bytes")


def stream_with_retries(
    client: httpx.Client, publication: Publication, path: Path, sleep: Callable[[float], None]
) -> None:
    for attempt_number in range(1, MAX_ATTEMPT_COUNT + 1):
        try:
            stream_to_file(client, publication, path)
            return
        except httpx.HTTPStatusError as error:
            status_code = error.response.status_code
            message = f"{publication.url}: HTTP status {status_code}"
            if status_code not in RETRYABLE_STATUS_CODES:
                raise DatasetError(message) from error
            retry_seconds = get_retry_seconds(error.response)
            if attempt_number == MAX_ATTEMPT_COUNT or retry_seconds > MAX_RETRY_SECONDS:
                raise DatasetError(f"{message}; retry in {retry_seconds:.0f} s") from error
            sleep(retry_seconds)
        except httpx.HTTPError as error:
            raise DatasetError(f"{publication.url}: {type(error).__name__}: {error}") from error


def count_file_records(publication: Publication, path: Path) -> int:
    with convert_read_errors(publication.url), path.open("rb") as file:
        return publication.count_records(file)


def count_previous_records(publication: Publication, path: Path) -> int:
    try:
        return count_file_records(publication, path)
    except DatasetError:
        return 0


def download_dataset(
    client: httpx.Client,
    publication: Publication,
    output_directory: Path,
    *,
    allow_shrink: bool = False,
    sleep: Callable[[float], None] = time.sleep,
) -> int:
    """Replace the file atomically once the download is valid, and return its record count."""
    path = output_directory / publication.file_name
    with convert_read_errors(path):
        output_directory.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=output_directory, prefix=".download-") as temporary_directory:
            temporary_path = Path(temporary_directory, publication.file_name)
            stream_with_retries(client, publication, temporary_path, sleep)
            record_count = count_file_records(publication, temporary_path)
            previous_count = 0 if allow_shrink else count_previous_records(publication, path)
            check_record_count(publication.url, record_count, previous_count)
            temporary_path.replace(path)
    return record_count
