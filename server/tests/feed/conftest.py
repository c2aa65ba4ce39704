import pytest
from sqlmodel import select

from portico.feed.fan_out import process_outbox_entry
from portico.feed.models import OutboxEntry
from tests.support.factories import create_owner, create_venue
from tests.support.feed import build_event_body, build_message_body, create_follower


@pytest.fixture
def venue(session):
    return create_venue(session)


@pytest.fixture
def follower(session, venue):
    return create_follower(session, venue)


@pytest.fixture
def owner_headers(session, sign_in, venue):
    return sign_in(create_owner(session, venue))


@pytest.fixture
def post_message(client, venue, owner_headers):
    return lambda **fields: client.post(
        f"/venues/{venue.id}/messages", json=build_message_body(**fields), headers=owner_headers
    )


@pytest.fixture
def post_event(client, venue, owner_headers):
    return lambda **fields: client.post(
        f"/venues/{venue.id}/events", json=build_event_body(**fields), headers=owner_headers
    ).raise_for_status()


@pytest.fixture
def process_outbox(context, session):
    def process_entries():
        for entry_id in session.exec(select(OutboxEntry.id)).all():
            process_outbox_entry(context, entry_id)

    return process_entries


@pytest.fixture
def get_feed(client, sign_in, process_outbox):
    """Return a function that completes every fan-out, then fetches a page of a user's feed."""

    def get_page(user, **params):
        process_outbox()
        return client.get("/feed", params=params, headers=sign_in(user)).raise_for_status().json()

    return get_page


@pytest.fixture
def register_token(client, sign_in):
    """Return a function that registers a push token in a new session, and returns its headers."""

    def register_in_new_session(user, token="phone"):
        headers = sign_in(user)
        client.post("/me/push-tokens", json={"token": token}, headers=headers).raise_for_status()
        return headers

    return register_in_new_session
