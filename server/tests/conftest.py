from datetime import UTC, datetime

import hypothesis
import pytest
from fastapi.testclient import TestClient

from dev.database import create_temporary_database
from dev.entry import create_dev_app
from dev.fakes import DeliveryLog
from dev.settings import DevSettings
from portico.accounts.sessions import create_session_token
from portico.core.database import open_session
from portico.places.boundary import replace_boundary
from portico.tables import metadata
from tests.support.redis import clear_redis_namespace

# A Wednesday, when UK time equals UTC.
DEFAULT_NOW = datetime(2027, 1, 13, 10, 0, tzinfo=UTC)
RECTANGULAR_BOUNDARY = (
    '{"type": "Polygon", "coordinates": [[[-6, 50], [2, 50], [2, 61], [-6, 61], [-6, 50]]]}'
)

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Fix the time. A test changes it with `clock.move_to` or `clock.shift`."""
    time_machine.move_to(DEFAULT_NOW, tick=False)
    return time_machine


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("portico_test") as database_url:
        yield DevSettings(
            database_url=database_url,
            media_directory=tmp_path_factory.mktemp("media"),
            public_base_url="https://portico.example",
        )


@pytest.fixture(scope="session")
def app(settings):
    return create_dev_app(settings)


@pytest.fixture
def context(app):
    """Yield the app's context, then empty its database and its Redis namespace."""
    context = app.state.context
    with open_session(context.engine) as session:
        replace_boundary(session, RECTANGULAR_BOUNDARY)
        session.commit()
    yield context
    with context.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    clear_redis_namespace(context)


@pytest.fixture
def session(context):
    with open_session(context.engine) as session:
        yield session


@pytest.fixture
def client(app, context):
    """A signed-out caller."""
    with TestClient(app, client=("127.0.0.1", 50000)) as client:
        yield client


@pytest.fixture
def sign_in(session, settings):
    """Return a function that creates a session for a user, and returns its request headers."""

    def create_headers(user):
        return {"Authorization": f"Bearer {create_session_token(session, settings, user=user)}"}

    return create_headers


@pytest.fixture
def deliveries(context):
    return DeliveryLog(context.settings)
