import pytest
from fastapi.testclient import TestClient
from sqlmodel import func, select

from dev.database import create_temporary_database
from dev.entry import create_dev_app
from dev.seed.accounts import seed_accounts
from dev.seed.run import seed_demo_data
from dev.settings import DevSettings
from portico.core.database import open_session
from portico.core.errors import ConfigurationError
from portico.venues.models import Venue
from tests.support.accounts import post_password
from tests.support.factories import create_user


@pytest.fixture
def demo_app(tmp_path):
    with create_temporary_database("portico_test") as database_url:
        settings = DevSettings(database_url=database_url, media_directory=tmp_path)
        app = create_dev_app(settings)
        with open_session(app.state.context.engine) as session:
            seed_demo_data(session, app.state.context.media, settings)
        yield app


def test_second_seed_adds_no_venue(demo_app):
    context = demo_app.state.context
    with open_session(context.engine) as session:
        seed_demo_data(session, context.media, context.settings)

        assert session.exec(select(func.count(Venue.id))).one() == 40


def test_seed_refuses_unmarked_database_with_users(context, session, settings):
    create_user(session)

    with pytest.raises(ConfigurationError, match="DATABASE_URL has users"):
        seed_demo_data(session, context.media, settings)


def test_demo_account_signs_in_with_its_password(client, session):
    seed_accounts(session)
    session.commit()

    response = post_password(client, "moderator@example.com", "demo-moderator-password")

    assert response.json()["user"]["role"] == "moderator"


def test_demo_visitor_has_a_feed_with_every_kind_and_reason(demo_app):
    client = TestClient(demo_app)
    token = post_password(client, "visitor@example.com", "demo-visitor-password").json()["token"]

    page = client.get("/feed", headers={"Authorization": f"Bearer {token}"}).json()

    assert {(item["kind"], item["reason"], item["read"]) for item in page["items"]} == {
        ("newEvent", "savedVenue", False),
        ("newEvent", "savedVenue", True),
        ("newEvent", "savedArea", True),
        ("message", "savedVenue", False),
        ("message", "savedVenue", True),
        ("eventCancelled", "savedEvent", False),
    }
