import pytest

from dev.directory_import import import_directory_once
from tests.support.datasets import write_datasets


@pytest.fixture
def import_directory(session, settings, tmp_path):
    settings = settings.model_copy(update={"dataset_directory": tmp_path})
    return lambda: import_directory_once(session, settings)


def test_directory_is_imported_once(import_directory, tmp_path):
    write_datasets(tmp_path)

    assert import_directory() == "Imported the real directory."
    assert import_directory() == "The real directory is already imported."


def test_empty_dataset_directory_leaves_the_demo_data(import_directory):
    assert import_directory().startswith("Serving the demo data")
