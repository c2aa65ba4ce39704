from uuid import uuid4

import pytest

from portico.core.tables import Visibility
from portico.saves.models import Save
from portico.venues.models import Venue
from tests.support.clients import get_error, send_concurrently
from tests.support.events import create_event
from tests.support.factories import create_user, create_venue
from tests.support.queries import count_queries


@pytest.fixture(autouse=True)
def user(client, session, sign_in):
    user = create_user(session)
    client.headers.update(sign_in(user))
    return user


def build_target(row):
    return {"targetType": type(row).__name__.lower(), "targetId": str(row.id)}


def post_save(client, row):
    return client.post("/saves", json=build_target(row))


def list_names(client, headers=None):
    items = client.get("/saves", headers=headers).json()["items"]
    return [item["venue"]["name"] if item["venue"] else item["event"]["title"] for item in items]


def hide_venue(session, venue):
    venue.status = Visibility.HIDDEN
    session.commit()


def test_saves_are_listed_newest_first(client, session, clock):
    venue = create_venue(session, "First")
    for row in (venue, create_event(session, venue, "Second"), create_venue(session, "Third")):
        post_save(client, row)
        clock.shift(1)

    assert list_names(client) == ["Third", "Second", "First"]


def test_event_save_names_its_target(client, session):
    event = create_event(session, create_venue(session))

    save = post_save(client, event).json()

    assert (save["targetType"], save["targetId"], save["venue"]) == ("event", str(event.id), None)


def test_concurrent_saves_create_one_row(client, session):
    venue = create_venue(session)

    assert send_concurrently(lambda: post_save(client, venue), 5) == [201] * 5
    assert list_names(client) == ["Test Museum"]


def test_removal_is_idempotent(client, session):
    venue = create_venue(session)
    post_save(client, venue)
    post_save(client, create_event(session, venue))

    statuses = [client.delete("/saves", params=build_target(venue)).status_code for _ in range(2)]

    assert (statuses, list_names(client)) == ([204, 204], ["Test Event"])


def test_another_user_cannot_list_the_save(client, session, sign_in):
    post_save(client, create_venue(session)).raise_for_status()

    assert list_names(client, sign_in(create_user(session))) == []


def test_another_user_cannot_remove_the_save(client, session, sign_in):
    venue = create_venue(session)
    post_save(client, venue)

    client.delete("/saves", params=build_target(venue), headers=sign_in(create_user(session)))

    assert list_names(client) == ["Test Museum"]


@pytest.mark.parametrize("target_type", ["venue", "event"])
def test_absent_target_is_not_found(client, target_type):
    response = client.post("/saves", json={"targetType": target_type, "targetId": str(uuid4())})

    assert get_error(response) == (404, "not_found")


def test_hidden_venue_is_not_found(client, session):
    assert post_save(client, create_venue(session, status=Visibility.HIDDEN)).status_code == 404


def test_hidden_venue_and_its_event_leave_the_list(client, session):
    venue = create_venue(session)
    post_save(client, venue)
    post_save(client, create_event(session, venue))

    hide_venue(session, venue)

    assert list_names(client) == []


def test_ended_event_leaves_the_list(client, session, clock):
    post_save(client, create_event(session, create_venue(session)))
    clock.move_to("2027-01-28T00:00:00Z")

    assert list_names(client) == []


def test_new_save_is_refused_at_the_maximum(client, session, monkeypatch):
    monkeypatch.setattr("portico.saves.service.MAX_SAVE_COUNT", 1)
    post_save(client, create_venue(session))

    assert get_error(post_save(client, create_venue(session))) == (409, "save_limit_reached")


def test_retry_is_accepted_at_the_maximum(client, session, monkeypatch):
    monkeypatch.setattr("portico.saves.service.MAX_SAVE_COUNT", 1)
    venue = create_venue(session)
    post_save(client, venue)

    assert post_save(client, venue).status_code == 201


def test_maximum_ignores_hidden_targets(client, session, monkeypatch):
    monkeypatch.setattr("portico.saves.service.MAX_SAVE_COUNT", 1)
    venue = create_venue(session)
    post_save(client, venue)
    hide_venue(session, venue)

    assert post_save(client, create_venue(session)).status_code == 201


def test_venue_pages_equal_the_saved_venues_pages(client, session):
    venue = create_venue(session)
    post_save(client, venue)
    post_save(client, create_event(session, create_venue(session, "Not saved")))

    pages = client.get("/saves/venue-pages").json()["items"]

    assert pages == [client.get(f"/venues/{venue.id}").json()]


@pytest.mark.parametrize("path", ["/saves", "/saves/venue-pages"])
def test_query_count_is_constant_at_1000_saves(client, context, session, user, path):
    venue = create_venue(session)
    post_save(client, venue)
    expected_count = count_queries(context.engine, lambda: client.get(path))
    venues = [Venue(**venue.model_dump(exclude={"id", "location"})) for _ in range(999)]
    session.add_all(venues)
    session.flush()
    session.add_all(Save(user_id=user.id, venue_id=venue.id) for venue in venues)
    session.commit()

    assert count_queries(context.engine, lambda: client.get(path)) == expected_count
    assert len(client.get(path).json()["items"]) == 1000


def test_long_list_is_compressed(client, session):
    for _ in range(10):
        post_save(client, create_venue(session))

    assert client.get("/saves").headers["Content-Encoding"] == "gzip"


def test_event_with_the_id_of_a_venue_does_not_replace_it(client, session):
    venue = create_venue(session)
    post_save(client, venue)

    post_save(client, create_event(session, venue, id=venue.id))

    assert sorted(list_names(client)) == ["Test Event", "Test Museum"]
