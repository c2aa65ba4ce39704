import shutil

import pytest

from dev.seed.gazetteer import seed_gazetteer
from tests.support.factories import create_owner, create_user, create_venue


@pytest.fixture
def venue(session):
    return create_venue(session)


@pytest.fixture
def venue_path(venue):
    return f"/venues/{venue.id}"


@pytest.fixture
def owner_client(client, session, sign_in, venue):
    client.headers.update(sign_in(create_owner(session, venue)))
    return client


@pytest.fixture
def moderator_client(client, session, sign_in):
    client.headers.update(sign_in(create_user(session, is_moderator=True)))
    return client


@pytest.fixture
def demo_gazetteer(session):
    seed_gazetteer(session)
    session.commit()


@pytest.fixture
def count_stored_images(context):
    for path in context.media.directory.iterdir():
        shutil.rmtree(path)
    return lambda: len(list(context.media.directory.iterdir()))
