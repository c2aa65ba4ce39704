from functools import partial

import pytest

from tests.support.clients import create_client_at
from tests.support.datasets import invoke_import, write_datasets
from tests.support.factories import create_user, create_venue


@pytest.fixture
def venue(session):
    return create_venue(session, website="https://www.museum.example")


@pytest.fixture
def moderator_client(app, session, sign_in):
    """A second client, so that `client` stays signed out."""
    client = create_client_at(app, "127.0.0.1")
    client.headers.update(sign_in(create_user(session, is_moderator=True)))
    return client


@pytest.fixture
def run_import(context, tmp_path):
    write_datasets(tmp_path)
    return partial(invoke_import, context.settings.database_url, tmp_path)
