"""The one import of the real directory that `npm run dev` runs in the background."""

from pathlib import Path

from rich.progress import Progress
from sqlmodel import Session, select

from portico.core.settings import Settings
from portico.importers.context import DatasetError, ImportContext
from portico.importers.download import create_download_client, download_dataset
from portico.importers.models import ImportedFile
from portico.importers.publishers import PUBLICATIONS
from portico.importers.run import import_all_datasets

DOWNLOAD_DIRECTORY = Path(__file__).parents[1] / "var" / "datasets"


def download_missing_datasets(settings: Settings) -> Path:
    with create_download_client(settings.public_base_url) as client:
        for publication in PUBLICATIONS:
            if not (DOWNLOAD_DIRECTORY / publication.file_name).exists():
                download_dataset(client, publication, DOWNLOAD_DIRECTORY)
    return DOWNLOAD_DIRECTORY


def import_directory_once(session: Session, settings: Settings) -> str:
    """Return the outcome as one line. A failure leaves the demo data in place."""
    with session.begin():
        imported_names = set(session.exec(select(ImportedFile.file_name)))
    if imported_names >= {publication.file_name for publication in PUBLICATIONS}:
        return "The real directory is already imported."
    try:
        directory = settings.dataset_directory or download_missing_datasets(settings)
        import_all_datasets(ImportContext(session, directory, Progress(disable=True)))
    except DatasetError as error:
        return f"Serving the demo data, because the real directory was not imported: {error}"
    return "Imported the real directory."
