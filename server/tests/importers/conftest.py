from functools import partial

import pytest

from tests.support.datasets import invoke_import, write_datasets


@pytest.fixture
def dataset_directory(tmp_path):
    write_datasets(tmp_path)
    return tmp_path


@pytest.fixture
def run_import(context, dataset_directory):
    return partial(invoke_import, context.settings.database_url, dataset_directory)
